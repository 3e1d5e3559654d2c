from datetime import timedelta

import pytest
from sqlalchemy import select

from daymark.auth.links.jobs import delete_expired_links, send_pending_mail
from daymark.auth.links.models import AccountLink
from daymark.clock import get_current_time
from daymark.database import db
from tests.factories.users import PASSWORD, UserFactory
from tests.support.accounts import (
    NEW_PASSWORD,
    accept_invitation,
    post_login,
    read_code,
    refresh_session,
    request_reset,
    reset_password,
)
from tests.support.visit_steps import post_concurrently


@pytest.fixture
def code(client, employee, received_mail):
    request_reset(client, employee.email)
    return read_code(received_mail[0])


def check_link(client, code):
    return client.post("/auth/check-link", json={"code": code, "purpose": "password_reset"})


def test_acceptance_check_2_confirmation_is_neutral_and_only_a_valid_account_gets_mail(
    client, employee, received_mail
):
    other_emails = [
        "nobody@example.com",
        "someone@elsewhere.test",
        UserFactory(active=False).email,
        UserFactory(password_hash=None).email,
    ]

    responses = [request_reset(client, email) for email in [employee.email, *other_emails]]

    assert {(each.status_code, each.data) for each in responses} == {(200, responses[0].data)}
    assert [message["to"] for message in received_mail] == [employee.email]
    assert "https://daymark.example.com/reset-password?code=" in received_mail[0]["html"]


def test_request_does_the_same_work_for_an_unknown_address(
    client, employee, count_queries, monkeypatch
):
    enqueued_jobs = []
    monkeypatch.setattr(send_pending_mail, "delay", lambda: enqueued_jobs.append(()))
    emails = [employee.email, "nobody@example.com"]

    counts = [count_queries(lambda email=email: request_reset(client, email)) for email in emails]

    assert counts == [1, 1]
    assert len(enqueued_jobs) == 2


def test_request_for_an_unknown_address_leaves_no_row(client):
    request_reset(client, "nobody@example.com")

    assert db.session.scalar(select(AccountLink)) is None


@pytest.mark.parametrize("email", ["known@example.com", "nobody@example.com"])
def test_requests_are_limited_per_account(client, email):
    UserFactory(email="known@example.com")

    statuses = [request_reset(client, email).status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]
    assert request_reset(client, "colleague@example.com").status_code == 200


def test_requests_are_limited_per_address(client):
    for _ in range(500):
        client.post("/auth/forgot", json={"email": str(get_current_time())})

    assert request_reset(client, "colleague@example.com").status_code == 429


def test_reset_replaces_the_password_and_signs_in(client, employee, code):
    response = reset_password(client, code)

    assert response.json["user"]["id"] == str(employee.id)
    assert post_login(client, employee.email, PASSWORD).status_code == 401
    assert post_login(client, employee.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_earlier_sessions(client, employee_client, code):
    reset_password(client, code)

    assert refresh_session(employee_client).json["code"] == "session_expired"


def test_reset_revokes_other_reset_links(client, employee, code, received_mail):
    request_reset(client, employee.email)

    reset_password(client, read_code(received_mail[1]))

    assert reset_password(client, code).json["code"] == "link_expired"


def test_checking_a_link_does_not_use_it(client, employee, code):
    assert check_link(client, code).json["email"] == employee.email
    assert reset_password(client, code).status_code == 200


def test_link_works_once(client, code):
    reset_password(client, code)

    assert check_link(client, code).json["code"] == "link_used"
    assert reset_password(client, code).json["code"] == "link_used"


def test_concurrent_uses_of_a_link_succeed_once(client, code):
    body = {"code": code, "password": NEW_PASSWORD}

    statuses = post_concurrently(client, "/auth/reset", lambda: {"json": body})

    assert sorted(statuses) == [200, 410, 410, 410]


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (61, 410)])
def test_link_expires_after_an_hour(client, code, time_machine, minutes, expected_status):
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    assert reset_password(client, code).status_code == expected_status


def test_short_password_does_not_use_the_link(client, code):
    assert "password" in reset_password(client, code, "too short").json["fields"]
    assert check_link(client, code).status_code == 200


def test_reset_code_is_not_an_invitation_code(client, code):
    assert accept_invitation(client, code).status_code == 410


def test_daily_job_removes_only_expired_links(client, code, time_machine):
    time_machine.move_to(get_current_time() + timedelta(hours=2))
    colleague = UserFactory()
    request_reset(client, colleague.email)

    delete_expired_links.delay()

    assert db.session.scalars(select(AccountLink.user_id)).all() == [colleague.id]
    assert check_link(client, code).json["code"] == "link_expired"
