import logging


def test_unknown_route_has_the_error_shape(client):
    assert set(client.get("/unknown").json) == {"code", "message", "fields"}


def test_malformed_json_is_400(client):
    response = client.post("/auth/login", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_nested_validation_error_has_a_dotted_path(client):
    body = {"email": "a@example.com", "password": "a", "device": {"platform": "tv"}}

    assert list(client.post("/auth/login", json=body).json["fields"]) == ["device.platform"]


def test_oversized_body_names_the_limit(client):
    response = client.post("/auth/refresh", json={"refreshToken": "a" * 2_000_000})

    assert response.status_code == 413
    assert "1 MB" in response.json["message"]


def test_api_data_is_not_cacheable(employee_client):
    assert employee_client.get("/users/me").headers["Cache-Control"] == "no-store"


def test_log_omits_the_query_string(admin_client, caplog):
    caplog.set_level(logging.INFO)

    admin_client.get("/users?search=confidential")

    assert "GET /api/users 200" in caplog.text
    assert "confidential" not in caplog.text
