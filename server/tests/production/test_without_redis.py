"""The production API while Redis accepts connections but never answers."""

import socket

import pytest
import requests

from tests.factories.users import PASSWORD
from tests.support import processes


@pytest.fixture(scope="module")
def api_url(environ):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        redis_settings = {"REDIS_URL": f"redis://127.0.0.1:{silent_server.getsockname()[1]}"}
        port = processes.find_free_port()
        process = processes.start_api(
            environ | processes.UNUSED_MAIL_SETTINGS | redis_settings, port
        )
        yield f"http://127.0.0.1:{port}/api"
        processes.stop_process(process)


def post_login(api_url, user, password):
    return requests.post(f"{api_url}/auth/login", json={"email": user.email, "password": password})


def test_user_signs_in(api_url, employee):
    assert post_login(api_url, employee, PASSWORD).status_code == 200


def test_rate_limit_still_applies(api_url, employee):
    for _ in range(10):
        post_login(api_url, employee, "incorrect password")

    assert post_login(api_url, employee, PASSWORD).status_code == 429


def test_change_that_would_be_pushed_is_stored(api_url, admin_client):
    response = requests.patch(
        f"{api_url}/organization",
        json={"name": "Acme", "updatedAt": admin_client.get("/organization").json["updatedAt"]},
        headers={"Authorization": f"Bearer {admin_client.access_token}"},
    )

    assert response.status_code == 200
    assert admin_client.get("/organization").json["name"] == "Acme"
