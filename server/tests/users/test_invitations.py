from datetime import timedelta

import pytest

from daymark.auth.links.jobs import delete_expired_links
from daymark.clock import get_current_time
from daymark.users.service import find_user_by_email
from tests.factories.checklists import TemplateFactory
from tests.factories.sites import SiteFactory
from tests.factories.users import UserFactory
from tests.support.accounts import (
    NEW_PASSWORD,
    accept_invitation,
    change_account,
    invite_users,
    post_login,
    read_code,
)
from tests.support.visit_steps import post_concurrently

EMAIL = "maya.okafor@example.com"


@pytest.fixture
def invitee(admin_client, received_mail):
    invite_users(admin_client, EMAIL)
    return find_user_by_email(EMAIL)


def get_invitation_status(client, user):
    return client.get(f"/users/{user.id}/account").json["invitation"]["status"]


def test_each_address_of_a_list_has_its_own_outcome(admin_client, employee, received_mail):
    expected_outcomes = {
        EMAIL: "invited",
        employee.email: "already_active",
        UserFactory(password_hash=None).email: "already_invited",
        UserFactory(active=False).email: "deactivated",
        "someone@elsewhere.test": "outside_organization",
        "not an address": "invalid_address",
        "zoë@example.com": "invalid_address",
        "a@example.com\nbcc: b@example.com": "invalid_address",
    }

    items = invite_users(admin_client, *expected_outcomes, f" {EMAIL.upper()} ").json["items"]

    assert [(item["email"], item["outcome"]) for item in items] == [*expected_outcomes.items()]
    assert [message["to"] for message in received_mail] == [EMAIL]


def test_list_over_the_limit_is_refused(admin_client):
    response = invite_users(admin_client, *(f"user{index}@example.com" for index in range(501)))

    assert response.json["fields"] == {"invitees": "Invite 1 to 500 people."}


def test_concurrent_invitations_of_an_address_send_one_message(admin_client, received_mail):
    body = {"invitees": [{"email": EMAIL}]}

    statuses = post_concurrently(admin_client, "/auth/invite", lambda: {"json": body})

    assert statuses == [200] * 4
    assert len(received_mail) == 1


def test_name_is_derived_from_the_address(invitee):
    assert (invitee.name, invitee.state) == ("Maya Okafor", "invited")


def test_accepting_sets_the_name_and_password_and_keeps_the_role(
    client, admin_client, received_mail
):
    invite_users(admin_client, EMAIL, role="admin")

    user = accept_invitation(client, read_code(received_mail[0]), name="Maya Ọkafọ").json["user"]

    assert (user["name"], user["role"], user["state"]) == ("Maya Ọkafọ", "admin", "active")
    assert post_login(client, EMAIL, NEW_PASSWORD).status_code == 200


def test_invited_person_can_be_assigned_a_visit(admin_client, invitee):
    body = {
        "siteIds": [SiteFactory().id],
        "assigneeId": invitee.id,
        "templateId": TemplateFactory().id,
        "scheduledStart": get_current_time().isoformat(),
    }

    (visit,) = admin_client.post("/visits/batch", json=body).json["items"]

    assert visit["assigneeId"] == str(invitee.id)


@pytest.mark.parametrize(("hours", "expected_status"), [(167, 200), (169, 410)])
def test_invitation_expires_after_seven_days(
    client, invitee, received_mail, time_machine, hours, expected_status
):
    time_machine.move_to(get_current_time() + timedelta(hours=hours))

    assert accept_invitation(client, read_code(received_mail[0])).status_code == expected_status


def test_invitation_is_reported_as_expired_after_its_removal(admin, invitee, sign_in, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=8))

    delete_expired_links.delay()

    assert get_invitation_status(sign_in(admin), invitee) == "expired"


def test_resending_replaces_the_link(client, admin_client, invitee, received_mail):
    admin_client.post(f"/users/{invitee.id}/invitation")

    assert get_invitation_status(admin_client, invitee) == "valid"
    statuses = [accept_invitation(client, read_code(each)).status_code for each in received_mail]
    assert statuses == [410, 200]


def test_active_user_is_not_invited_again(admin_client, employee):
    assert admin_client.post(f"/users/{employee.id}/invitation").json["code"] == "not_invited"


def test_revoking_ends_the_link_and_frees_the_address(client, admin_client, invitee, received_mail):
    change_account(admin_client, invitee, "deletion")

    assert accept_invitation(client, read_code(received_mail[0])).status_code == 410
    assert invite_users(admin_client, EMAIL).json["items"][0]["outcome"] == "invited"
