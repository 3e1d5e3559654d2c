from datetime import timedelta

import pytest
from sqlalchemy import select

from daymark.auth.jobs import delete_expired_sessions
from daymark.auth.models import AuthSession
from daymark.clock import get_current_time
from daymark.database import db
from daymark.users.models import Role
from tests.factories.users import PASSWORD


def post_refresh(client):
    return client.post("/auth/refresh", json={"refreshToken": client.refresh_token})


def test_access_token_expires_after_15_minutes(employee_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=15, seconds=1))

    assert employee_client.get("/users/me").status_code == 401


def test_refresh_returns_a_working_access_token(employee_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(hours=9))

    employee_client.access_token = post_refresh(employee_client).json["accessToken"]

    assert employee_client.get("/users/me").status_code == 200


def test_browser_refreshes_with_its_cookie(client, employee):
    credentials = {"email": employee.email, "password": PASSWORD}
    client.post("/auth/login", json={**credentials, "device": {"platform": "web"}})

    assert client.post("/auth/refresh", json={}).json["user"]["id"] == str(employee.id)


def test_session_expires_after_30_days_unused(employee_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=30, minutes=1))

    assert post_refresh(employee_client).json["code"] == "session_expired"


def test_refresh_extends_the_session(employee_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=29))
    post_refresh(employee_client)
    time_machine.shift(timedelta(days=29))

    assert post_refresh(employee_client).status_code == 200


def test_refresh_does_not_count_as_an_edit_of_the_user(employee_client, employee):
    updated_at = employee.updated_at

    post_refresh(employee_client)

    assert employee.updated_at == updated_at


def test_sign_out_invalidates_both_tokens(employee_client):
    employee_client.post("/auth/logout", json={"refreshToken": employee_client.refresh_token})

    assert employee_client.get("/users/me").status_code == 401
    assert post_refresh(employee_client).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(employee_client, employee, sign_in):
    other_device = sign_in(employee)

    employee_client.post("/auth/logout", json={"refreshToken": employee_client.refresh_token})

    assert other_device.get("/users/me").status_code == 200


def test_deactivated_user_is_told_why_on_refresh(employee_client, employee):
    employee.active = False

    response = post_refresh(employee_client)

    assert (response.status_code, response.json["code"]) == (401, "account_deactivated")


def test_demotion_applies_to_an_existing_token(admin_client, admin):
    admin.role = Role.EMPLOYEE

    assert admin_client.get("/users").status_code == 403


def test_refresh_token_is_not_an_access_token(employee_client):
    employee_client.access_token = employee_client.refresh_token

    assert employee_client.get("/users/me").status_code == 401


@pytest.mark.parametrize("token", ["", "text", "a.b.c", "é", "\ud800"])
def test_malformed_token_is_401(client, token):
    assert client.post("/auth/refresh", json={"refreshToken": token}).status_code == 401


def test_job_deletes_only_expired_sessions(sign_in, admin, employee, time_machine):
    sign_in(admin)
    time_machine.move_to(get_current_time() + timedelta(days=31))
    sign_in(employee)

    delete_expired_sessions.delay()

    assert db.session.scalars(select(AuthSession.user_id)).all() == [employee.id]
