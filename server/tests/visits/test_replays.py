from uuid import uuid4

import pytest

from tests.factories.checklists import TemplateFactory
from tests.factories.sites import SiteFactory
from tests.support.visit_series import list_active_visits
from tests.support.visit_steps import post_concurrently

ONE_WEEK = {"frequency": "weekly", "endsOn": "2026-03-04"}

pytestmark = pytest.mark.parametrize(
    ("path", "extra_fields"),
    [("/visits/batch", {}), ("/visit-series", {"recurrence": ONE_WEEK})],
    ids=["batch", "series"],
)


@pytest.fixture
def body(employee, extra_fields):
    return extra_fields | {
        "id": str(uuid4()),
        "siteIds": [site.id for site in SiteFactory.create_batch(3)],
        "assigneeId": employee.id,
        "templateId": TemplateFactory().id,
        "scheduledStart": "2026-03-04T09:00:00-05:00",
    }


def test_replay_returns_the_first_records(path, body, admin_client):
    responses = [admin_client.post(path, json=body) for _ in range(2)]

    first_ids, second_ids = ([item["id"] for item in each.json["items"]] for each in responses)
    assert first_ids == second_ids
    assert len(list_active_visits()) == 3


def test_concurrent_replays_create_each_visit_once(path, body, admin_client):
    status_codes = post_concurrently(admin_client, path, lambda: {"json": body})

    assert set(status_codes) == {201}
    assert len(list_active_visits()) == 3


def test_same_id_with_other_content_is_a_conflict(path, body, admin_client):
    admin_client.post(path, json=body)

    response = admin_client.post(path, json=body | {"siteIds": body["siteIds"][:1]})

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")
