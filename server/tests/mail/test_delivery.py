import socket

import pytest

from daymark.auth.links import jobs
from daymark.auth.links.jobs import send_pending_mail
from daymark.features import PERIODIC_JOBS
from daymark.mail import smtp
from dev.server.mailbox import HOST
from tests.support.accounts import accept_invitation, invite_users, read_code
from tests.support.database import find_tables_containing

EMAIL = "maya@example.com"


def list_invitation_statuses(client):
    items = client.get("/user-summaries?state=invited").json["items"]
    return [item["invitation"]["status"] for item in items]


def raise_connection_error(*_arguments):
    raise ConnectionError


def test_invitation_outlasts_an_unresponsive_smtp_server(
    app, client, admin_client, received_mail, monkeypatch
):
    with socket.create_server((HOST, 0)) as silent_listener, monkeypatch.context() as patch:
        patch.setitem(app.config, "MAIL_PORT", silent_listener.getsockname()[1])
        patch.setattr(smtp, "SMTP_TIMEOUT_SECONDS", 0.05)
        assert invite_users(admin_client, EMAIL).status_code == 200
    assert list_invitation_statuses(admin_client) == ["pending"]

    send_pending_mail.delay()

    assert accept_invitation(client, read_code(received_mail[0])).status_code == 200


def test_periodic_job_sends_an_invitation_that_the_broker_lost(
    admin_client, received_mail, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(send_pending_mail, "delay", raise_connection_error)
        assert invite_users(admin_client, EMAIL).status_code == 200
    assert received_mail == []

    for job in PERIODIC_JOBS * 2:
        job.task.delay()

    assert [message["to"] for message in received_mail] == [EMAIL]


def test_job_retries_after_a_connection_error(app, admin_client, received_mail, monkeypatch):
    attempts = iter([raise_connection_error, smtp.send_message])
    monkeypatch.setattr(jobs, "send_message", lambda message: next(attempts)(message))
    monkeypatch.setitem(app.extensions["celery"].conf, "task_eager_propagates", False)

    invite_users(admin_client, EMAIL)

    assert len(received_mail) == 1


@pytest.mark.parametrize(
    ("reply", "expected_status"), [("550 No such user", "undeliverable"), ("451 Later", "pending")]
)
def test_refused_address_does_not_hold_back_the_others(
    admin_client, start_smtp_server, reply, expected_status
):
    start_smtp_server().replies["a@example.com"] = reply

    invite_users(admin_client, "a@example.com")
    invite_users(admin_client, "b@example.com")

    assert list_invitation_statuses(admin_client) == [expected_status, "valid"]


def test_code_is_stored_only_as_a_hash(admin_client, received_mail):
    invite_users(admin_client, EMAIL)

    assert find_tables_containing(read_code(received_mail[0])) == set()


def test_both_parts_link_to_the_web_app_and_the_phone_app(admin_client, received_mail):
    invite_users(admin_client, EMAIL)

    (message,) = received_mail
    path = f"accept-invitation?code={read_code(message)}"
    for body in (message["text"], message["html"]):
        assert f"https://daymark.example.com/{path}" in body
        assert f"daymark://{path}" in body


def test_names_stay_text_in_the_body_and_the_subject(
    admin, admin_client, organization, received_mail
):
    admin.name = "<b>Sam</b> {{ 7 * 7 }}"
    organization.name = "Café 東京 et Compagnie des Services de Terrain\r\nBcc: other@example.com"

    invite_users(admin_client, EMAIL)

    (message,) = received_mail
    assert message["to"] == EMAIL
    assert message["subject"] == (
        "Join Café 東京 et Compagnie des Services de Terrain Bcc: other@example.com on Daymark"
    )
    assert "&lt;b&gt;Sam&lt;/b&gt; {{ 7 * 7 }}" in message["html"]
    assert "<b>Sam</b> {{ 7 * 7 }}" in message["text"]
