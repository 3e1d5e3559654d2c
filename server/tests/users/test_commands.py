import pytest

from tests.factories.users import PASSWORD


@pytest.fixture
def run_create(app):
    def run(email="first@example.com", password=PASSWORD):
        options = ["--email", email, "--name", "First Admin", "--password", password]
        return app.test_cli_runner().invoke(args=["users", "create", *options])

    return run


def test_created_admin_can_sign_in(run_create, client):
    run_create(email="First@Example.com")

    response = client.post("/auth/login", json={"email": "first@example.com", "password": PASSWORD})

    assert response.json["user"]["role"] == "admin"


def test_short_password_is_refused(run_create):
    assert "10 to 128" in run_create(password="short").output


def test_address_outside_the_organization_is_refused(run_create):
    assert "ORGANIZATION_EMAIL_DOMAINS" in run_create(email="first@other.org").output


def test_existing_address_is_refused(run_create, employee):
    assert "already exists" in run_create(email=employee.email).output
