import pytest
from sqlalchemy import select
from werkzeug.security import generate_password_hash

from daymark.auth.models import AuthSession
from daymark.database import db
from tests.factories.users import PASSWORD, UserFactory


def post_login(client, email, password=PASSWORD, **body):
    return client.post("/auth/login", json={"email": email, "password": password, **body})


def test_sign_in_returns_tokens_and_the_user(client, employee):
    body = post_login(client, employee.email).json

    assert set(body) == {"accessToken", "refreshToken", "user"}
    assert body["user"]["id"] == str(employee.id)


def test_address_is_trimmed_and_lower_cased(client, employee):
    assert post_login(client, f" {employee.email.upper()} ").status_code == 200


def test_password_is_not_trimmed(client):
    user = UserFactory(password_hash=generate_password_hash(" padded secret ", "pbkdf2:sha256:1"))

    assert post_login(client, user.email, "padded secret").status_code == 401
    assert post_login(client, user.email, " padded secret ").status_code == 200


@pytest.mark.parametrize("email", ["a@other.org", "a@example.com.other.org", "a@notexample.com"])
def test_address_outside_the_organization_is_not_authorized(client, email):
    response = post_login(client, email)

    assert response.status_code == 403
    assert response.json["message"] == "This account is not authorized"


def test_unknown_account_and_wrong_password_get_the_same_response(client, employee):
    unknown = post_login(client, "unknown@example.com")
    wrong = post_login(client, employee.email, "incorrect password")

    assert unknown.status_code == wrong.status_code == 401
    assert unknown.json == wrong.json
    assert wrong.json["message"] == "Incorrect e-mail or password"


def test_invited_user_cannot_sign_in_without_a_password(client):
    assert post_login(client, UserFactory(password_hash=None).email, "").status_code == 401


def test_deactivation_is_revealed_only_after_the_correct_password(client):
    user = UserFactory(active=False)

    assert post_login(client, user.email, "incorrect password").status_code == 401
    assert post_login(client, user.email).status_code == 403


def test_session_stores_the_device(client, employee):
    post_login(client, employee.email, device={"platform": "ios", "name": "iPhone 17"})

    session = db.session.scalars(select(AuthSession)).one()
    assert (session.platform, session.device_name) == ("ios", "iPhone 17")


def test_browser_gets_the_refresh_token_only_as_a_protected_cookie(client, employee):
    response = post_login(client, employee.email, device={"platform": "web"})

    assert "refreshToken" not in response.json
    attributes = set(response.headers["Set-Cookie"].split("; "))
    assert {"HttpOnly", "Secure", "SameSite=Strict"} <= attributes


def test_ten_failures_block_the_account(client, employee):
    for _ in range(10):
        post_login(client, employee.email.upper(), "incorrect password")

    assert post_login(client, employee.email).status_code == 429


def test_blocked_account_does_not_block_colleagues_at_the_same_address(client, employee):
    for _ in range(11):
        post_login(client, employee.email, "incorrect password")

    assert post_login(client, UserFactory().email).status_code == 200


def test_successful_sign_ins_do_not_count_towards_the_limit(client, employee):
    statuses = {post_login(client, employee.email).status_code for _ in range(12)}

    assert statuses == {200}
