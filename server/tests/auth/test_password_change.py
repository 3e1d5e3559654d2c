from tests.factories.users import PASSWORD
from tests.support.accounts import NEW_PASSWORD, post_login, refresh_session


def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/password", json=body)


def test_change_keeps_this_session_and_revokes_the_others(employee, employee_client, sign_in):
    other_client = sign_in(employee)

    change_password(employee_client)

    assert refresh_session(employee_client).status_code == 200
    assert refresh_session(other_client).status_code == 401


def test_new_password_is_not_trimmed(client, employee, employee_client):
    change_password(employee_client, new_password=f" {NEW_PASSWORD} ")

    assert post_login(client, employee.email, NEW_PASSWORD).status_code == 401
    assert post_login(client, employee.email, f" {NEW_PASSWORD} ").status_code == 200


def test_wrong_current_password_is_a_field_error(client, employee, employee_client):
    response = change_password(employee_client, "wrong password")

    assert list(response.json["fields"]) == ["currentPassword"]
    assert post_login(client, employee.email, PASSWORD).status_code == 200


def test_wrong_passwords_are_limited_per_account(employee_client, admin_client):
    for _ in range(10):
        change_password(employee_client, "wrong password")

    assert change_password(employee_client).status_code == 429
    assert change_password(admin_client).status_code == 204
