from uuid import uuid4

import pytest
from sqlalchemy import select

from daymark.clock import get_current_time
from daymark.database import db
from daymark.sites.models import SiteVersion
from tests.factories.sites import SiteFactory

NEW_SITE = {"name": "Harbour Clinic", "address": "7 Quay Parade", "lat": 51.5, "lng": -0.1}


def patch_site(client, site, **changes):
    body = {"updatedAt": site.updated_at.isoformat(), **changes}
    return client.patch(f"/sites/{site.id}", json=body)


def list_names(client, **query):
    return [site["name"] for site in client.get("/sites", query_string=query).json["items"]]


def list_versions():
    columns = (SiteVersion.version, SiteVersion.lat, SiteVersion.radius_m)
    return db.session.execute(select(*columns).order_by(SiteVersion.version)).all()


def test_new_site_has_the_default_radius_and_a_first_version(admin_client, admin):
    response = admin_client.post("/sites", json=NEW_SITE)

    assert response.status_code == 201
    assert response.json.items() >= {**NEW_SITE, "createdBy": str(admin.id)}.items()
    assert list_versions() == [(1, 51.5, 150)]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "  "), ("lat", 91), ("lng", -181), ("radiusM", 9), ("radiusM", 5001)],
)
def test_invalid_value_is_reported_at_its_field(admin_client, field, value):
    response = admin_client.post("/sites", json={**NEW_SITE, field: value})

    assert response.status_code == 422
    assert list(response.json["fields"]) == [field]


def test_repeated_creation_stores_one_site(admin_client):
    body = {**NEW_SITE, "id": str(uuid4()), "externalId": "A-1"}

    responses = [admin_client.post("/sites", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert list_names(admin_client) == ["Harbour Clinic"]


def test_reused_id_with_other_content_is_a_conflict(admin_client):
    response = admin_client.post("/sites", json={**NEW_SITE, "id": str(SiteFactory().id)})

    assert response.status_code == 409


def test_external_id_is_unique_regardless_of_case(admin_client):
    SiteFactory(external_id="A-1")

    creation = admin_client.post("/sites", json={**NEW_SITE, "externalId": "a-1"})
    change = patch_site(admin_client, SiteFactory(), externalId="a-1")

    assert list(creation.json["fields"]) == list(change.json["fields"]) == ["externalId"]


def test_blank_external_id_is_stored_as_null(admin_client):
    response = admin_client.post("/sites", json={**NEW_SITE, "externalId": " "})

    assert response.json["externalId"] is None


def test_moving_the_pin_keeps_the_former_position_as_a_version(admin_client):
    response = patch_site(admin_client, SiteFactory(lat=40.7), lat=40.8, radiusM=300)

    assert response.json["version"] == 2
    assert list_versions() == [(1, 40.7, 150), (2, 40.8, 300)]


def test_renaming_keeps_the_version(admin_client):
    site = SiteFactory()

    response = patch_site(admin_client, site, name="Quay Fuel", lat=site.lat)

    assert (response.json["name"], response.json["version"]) == ("Quay Fuel", 1)


def test_edit_of_a_site_that_another_admin_changed_is_refused(admin_client):
    site = SiteFactory()
    stale_body = {"updatedAt": site.updated_at.isoformat(), "name": "Second"}
    patch_site(admin_client, site, name="First")

    response = admin_client.patch(f"/sites/{site.id}", json=stale_body)

    assert response.json["code"] == "stale_record"
    assert list_names(admin_client) == ["First"]


def test_archived_site_leaves_the_list_and_stays_readable(admin_client):
    site = SiteFactory(name="Quay Fuel")

    patch_site(admin_client, site, isArchived=True)

    assert list_names(admin_client) == []
    assert list_names(admin_client, isArchived="true") == ["Quay Fuel"]
    assert admin_client.get(f"/sites/{site.id}").json["archivedAt"] is not None


def test_restored_site_returns_to_the_list(admin_client):
    site = SiteFactory(name="Quay Fuel", archived_at=get_current_time())

    patch_site(admin_client, site, isArchived=False)

    assert list_names(admin_client) == ["Quay Fuel"]


def test_search_matches_words_of_the_name_and_address(employee_client):
    SiteFactory(name="Corner Grocer", address="3 Orchard Street")
    SiteFactory(name="Corner Grocer North", address="9 Mill Lane")

    assert list_names(employee_client, search="orchard GROCER") == ["Corner Grocer"]


def test_pages_follow_the_name_regardless_of_case(employee_client):
    for name in ("cedar", "Birch", "alder"):
        SiteFactory(name=name)

    first_page = employee_client.get("/sites?limit=2").json

    assert [site["name"] for site in first_page["items"]] == ["alder", "Birch"]
    assert list_names(employee_client, cursor=first_page["nextCursor"]) == ["cedar"]


def test_query_count_is_independent_of_the_site_count(admin_client, count_queries):
    SiteFactory()
    expected_count = count_queries(lambda: admin_client.get("/sites"))
    SiteFactory.create_batch(5)

    assert count_queries(lambda: admin_client.get("/sites")) == expected_count
