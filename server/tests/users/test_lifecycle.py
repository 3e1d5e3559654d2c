from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import pytest
from flask.testing import FlaskClient
from sqlalchemy import func, select

from daymark.clock import get_current_time
from daymark.database import db
from daymark.locations.models import LiveLocation
from daymark.users.management import lifecycle
from daymark.users.models import Role, User
from tests.factories.users import PASSWORD, UserFactory
from tests.factories.visits import VisitFactory
from tests.support.accounts import change_account, edit_user, post_login, refresh_session
from tests.support.locations import SharingDevice, create_ping, parse_time

REMOVALS = {
    "demotion": lambda client, user: edit_user(client, user, role="employee"),
    "deactivation": lambda client, user: change_account(client, user, "deactivation"),
    "deletion": lambda client, user: change_account(client, user, "deletion"),
}


def test_new_role_applies_to_an_existing_token(admin_client, employee, employee_client):
    edit_user(admin_client, employee, role="admin")

    assert employee_client.get("/users").status_code == 200


def test_stale_edit_is_refused(admin_client, employee):
    stale_time = (employee.updated_at - timedelta(seconds=1)).isoformat()

    response = edit_user(admin_client, employee, name="Maya", updatedAt=stale_time)

    assert response.json["code"] == "stale_record"


@pytest.mark.parametrize("removal", REMOVALS)
def test_last_active_admin_cannot_be_removed(admin, admin_client, removal):
    UserFactory(role=Role.ADMIN, password_hash=None)
    UserFactory(role=Role.ADMIN, active=False)

    assert REMOVALS[removal](admin_client, admin).json["code"] == "last_admin"


@pytest.mark.parametrize("removal", REMOVALS)
def test_admin_can_step_down_when_another_remains(admin, admin_client, removal):
    UserFactory(role=Role.ADMIN)

    assert REMOVALS[removal](admin_client, admin).status_code == 200


def test_two_admins_demoting_each_other_leave_one(app, sign_in, monkeypatch):
    admins = UserFactory.create_batch(2, role=Role.ADMIN)
    requests = [
        {
            "path": f"/api/users/{target.id}",
            "json": {"role": "employee", "updatedAt": target.updated_at.isoformat()},
            "headers": {"Authorization": f"Bearer {sign_in(caller).access_token}"},
        }
        for caller, target in (admins, admins[::-1])
    ]
    db.session.commit()
    barrier, lock_user = Barrier(2, timeout=10), lifecycle.lock_user

    def lock_user_once_both_are_authorized(*args, **kwargs):
        barrier.wait()
        lock_user(*args, **kwargs)

    monkeypatch.setattr(lifecycle, "lock_user", lock_user_once_both_are_authorized)

    with ThreadPoolExecutor(2) as executor:
        responses = list(executor.map(lambda request: FlaskClient(app).patch(**request), requests))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert db.session.scalar(select(func.count()).where(User.role == Role.ADMIN)) == 1


def test_deactivated_user_is_told_why(admin_client, employee, employee_client):
    change_account(admin_client, employee, "deactivation")

    assert refresh_session(employee_client).json["code"] == "account_deactivated"


def test_deactivation_removes_the_live_position(admin, employee, sign_in, time_machine):
    time_machine.move_to(parse_time("12:00").timestamp())
    SharingDevice(sign_in(employee), parse_time("08:00")).upload(create_ping("11:59"))
    assert db.session.get(LiveLocation, employee.id) is not None

    change_account(sign_in(admin), employee, "deactivation")

    assert db.session.scalar(select(LiveLocation)) is None


def test_deactivation_reassigns_open_visits_and_reports_started_ones(admin_client, employee):
    colleague = UserFactory()
    planned_visit = VisitFactory(assignee=employee)
    started_visit = VisitFactory(assignee=employee, status="in_progress")

    result = change_account(admin_client, employee, "deactivation", assigneeId=colleague.id).json

    assert planned_visit.assignee_id == colleague.id
    assert [failure["id"] for failure in result["failures"]] == [str(started_visit.id)]


def test_reassigning_to_the_same_person_changes_nothing(admin_client, employee):
    response = change_account(admin_client, employee, "deactivation", assigneeId=employee.id)

    assert "assigneeId" in response.json["fields"]
    assert employee.active


def test_reactivation_allows_sign_in_but_restores_no_session(
    client, admin_client, employee, employee_client
):
    change_account(admin_client, employee, "deactivation")

    change_account(admin_client, employee, "reactivation")

    assert refresh_session(employee_client).json["code"] == "session_expired"
    assert post_login(client, employee.email, PASSWORD).status_code == 200


def test_signing_out_one_device_keeps_the_other(admin_client, employee, employee_client, sign_in):
    latest_client = sign_in(employee)
    latest_session, _ = admin_client.get(f"/users/{employee.id}/account").json["sessions"]

    admin_client.delete(f"/users/{employee.id}/sessions/{latest_session['id']}")

    assert refresh_session(latest_client).status_code == 401
    assert refresh_session(employee_client).status_code == 200
    assert len(admin_client.get(f"/users/{employee.id}/account").json["sessions"]) == 1


def test_account_counts_only_open_visits(admin_client, employee):
    VisitFactory(assignee=employee, scheduled_start=get_current_time() + timedelta(days=1))
    VisitFactory(assignee=employee, is_completed=True)

    assert admin_client.get(f"/users/{employee.id}/account").json["openVisitCount"] == 1
