import pytest


def patch_settings(client, **changes):
    updated_at = client.get("/organization").json["updatedAt"]
    return client.patch("/organization", json={"updatedAt": updated_at, **changes})


def test_new_organization_works_weekdays_in_the_configured_zone(employee_client):
    body = employee_client.get("/organization").json

    assert body["timeZone"] == "America/New_York"
    assert body["workingDays"] == [1, 2, 3, 4, 5]
    assert (body["workStart"], body["workEnd"]) == ("08:00", "18:00")


def test_admin_changes_the_working_hours(admin_client):
    patch_settings(admin_client, workStart="22:00", workEnd="06:00")

    assert admin_client.get("/organization").json["workStart"] == "22:00"


def test_edit_from_an_outdated_copy_is_refused(admin_client):
    updated_at = admin_client.get("/organization").json["updatedAt"]
    patch_settings(admin_client, name="First")

    response = admin_client.patch("/organization", json={"updatedAt": updated_at, "name": "Second"})

    assert response.status_code == 409
    assert admin_client.get("/organization").json["name"] == "First"


@pytest.mark.parametrize(
    ("field", "value"),
    [("timeZone", "Mars/Base"), ("workingDays", []), ("pingRetentionDays", 0), ("name", "  ")],
)
def test_invalid_setting_is_named(admin_client, field, value):
    assert list(patch_settings(admin_client, **{field: value}).json["fields"]) == [field]


def test_unstorable_characters_are_removed(admin_client):
    assert patch_settings(admin_client, name=" A\x00cme\ud800 ").json["name"] == "Acme"


def test_length_counts_code_points(admin_client):
    assert patch_settings(admin_client, name="😀" * 120).status_code == 200
