from datetime import timedelta

import pytest

from daymark.clock import get_current_time
from tests.factories.sites import SiteFactory
from tests.factories.visits import VisitFactory


def get_time(days_from_now):
    return get_current_time() + timedelta(days=days_from_now)


def test_last_visit_is_the_latest_completed_one(admin_client):
    site = SiteFactory()
    earlier, expected = get_time(-9), get_time(-2)
    for start in (earlier, expected):
        VisitFactory(site=site, status="completed", scheduled_start=start, completed_at=start)
    VisitFactory(site=site, scheduled_start=get_time(-1))

    [summary] = admin_client.get("/site-summaries").json["items"]

    assert (summary["lastVisitAt"], summary["nextVisitAt"]) == (expected.isoformat(), None)


def test_next_visit_is_the_earliest_open_one(admin_client):
    site = SiteFactory()
    expected = get_time(2)
    VisitFactory(site=site, scheduled_start=get_time(1), status="cancelled")
    VisitFactory(site=site, scheduled_start=expected)
    VisitFactory(site=site, scheduled_start=get_time(3))

    [summary] = admin_client.get("/site-summaries").json["items"]

    assert summary["nextVisitAt"] == expected.isoformat()


def test_total_counts_matching_sites_beyond_the_page(admin_client):
    SiteFactory.create_batch(3, name="Kiosk")
    SiteFactory(name="Depot")

    page = admin_client.get("/site-summaries?search=kiosk&limit=2").json

    assert (len(page["items"]), page["totalCount"]) == (2, 3)


def test_pins_follow_the_search_and_omit_archived_sites(admin_client):
    site = SiteFactory(name="Kiosk")
    SiteFactory(name="Kiosk", archived_at=get_current_time())
    SiteFactory(name="Depot")

    pins = admin_client.get("/site-pins?search=kiosk").json["items"]

    assert pins == [{"id": str(site.id), "lat": site.lat, "lng": site.lng}]


def test_moved_pin_reaches_the_employee_due_at_the_site(
    admin_client, employee, employee_client, connect_socket
):
    site = VisitFactory(assignee=employee).site
    socket = connect_socket(employee_client)

    admin_client.patch(
        f"/sites/{site.id}", json={"lat": 41, "updatedAt": site.updated_at.isoformat()}
    )

    assert {"resource": "visits"} in [event["args"][0] for event in socket.get_received()]


@pytest.mark.parametrize("path", ["/site-summaries", "/site-pins"])
def test_query_count_is_independent_of_the_site_count(admin_client, count_queries, path):
    VisitFactory()
    expected_count = count_queries(lambda: admin_client.get(path))
    VisitFactory.create_batch(5)

    assert count_queries(lambda: admin_client.get(path)) == expected_count
