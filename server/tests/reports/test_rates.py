from datetime import timedelta

import pytest

from tests.factories.sites import SiteFactory
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.locations import parse_time

WEEK = {"from": "2027-01-11", "to": "2027-01-17"}
MONDAY_MORNING = parse_time("09:00", "2027-01-11")


def create_visit(delay=None, scheduled_start=MONDAY_MORNING, **values):
    """With `delay`, the visit was verified that long after its start, and completed."""
    if delay is not None:
        values |= {"verified_at": scheduled_start + delay, "is_completed": True}
    return VisitFactory(scheduled_start=scheduled_start, **values)


def get_report(client, name, **query):
    return client.get(f"/reports/{name}", query_string=WEEK | query).json


def get_totals(client):
    return get_report(client, "summary")["totals"]


def test_completion_counts_missed_and_not_completed_visits_but_not_cancelled_ones(admin_client):
    create_visit(timedelta())
    create_visit()
    create_visit(status="in_progress")
    create_visit(incomplete_reason="no_access")
    create_visit(status="cancelled")

    totals = get_totals(admin_client)

    assert (totals["completedCount"], totals["dueCount"], totals["completionRate"]) == (1, 4, 0.25)


def test_an_open_visit_is_not_due_until_its_day_is_over(admin_client):
    this_morning = parse_time("08:00", "2027-01-13")
    create_visit(timedelta(), this_morning)
    create_visit(scheduled_start=this_morning)
    create_visit(scheduled_start=this_morning + timedelta(days=1))

    totals = get_totals(admin_client)

    assert (totals["completionRate"], totals["upcomingCount"]) == (1, 2)


def test_an_arrival_is_on_time_until_15_minutes_after_the_start(admin_client):
    for seconds in (-3600, 0, 900, 901):
        create_visit(timedelta(seconds=seconds))
    create_visit()

    assert get_totals(admin_client)["onTimeRate"] == 0.75


def test_the_mismatch_rate_is_a_share_of_arrivals(admin_client):
    create_visit(timedelta(), mismatch=True)
    create_visit(timedelta())
    create_visit()

    assert get_totals(admin_client)["mismatchRate"] == 0.5


def test_rates_without_visits_are_null(admin_client):
    totals = get_totals(admin_client)

    assert [totals[name] for name in ("completionRate", "onTimeRate", "mismatchRate")] == [None] * 3


def test_days_follow_the_organization_time_zone(admin_client):
    starts = [("23:59", "2027-01-10"), ("00:01", "2027-01-11"), ("23:30", "2027-01-11")]
    for wall_time, day in [*starts, ("23:59", "2027-01-17"), ("00:00", "2027-01-18")]:
        create_visit(timedelta(), parse_time(wall_time, day))

    days = get_report(admin_client, "summary")["days"]

    assert days[0]["date"] == "2027-01-11"
    assert [day["completedCount"] for day in days] == [2, 0, 0, 0, 0, 0, 1]


@pytest.mark.parametrize(
    ("last_day", "message"),
    [
        ("2027-01-10", "The last day can’t be before the first."),
        ("2028-01-12", "A report covers at most 366 days."),
    ],
)
def test_an_invalid_range_is_refused(admin_client, last_day, message):
    assert get_report(admin_client, "summary", to=last_day)["fields"] == {"to": message}


def test_a_range_of_366_days_is_accepted(admin_client):
    assert len(get_report(admin_client, "summary", to="2028-01-11")["days"]) == 366


def test_each_site_has_its_own_rates(admin_client):
    clinic = SiteFactory(name="Clinic")
    create_visit(timedelta(), site=clinic)
    create_visit(site=clinic)
    create_visit(site__name="bakery")
    SiteFactory(name="Unvisited")

    items = get_report(admin_client, "sites")["items"]

    assert [(item["name"], item["completionRate"]) for item in items] == [
        ("bakery", 0),
        ("Clinic", 0.5),
    ]


def test_sites_are_searched_by_address(admin_client):
    create_visit(site__name="Clinic", site__address="100% Quay")
    create_visit(site__address="1000 Quay")

    items = get_report(admin_client, "sites", search="100%")["items"]

    assert [(item["name"], item["address"]) for item in items] == [("Clinic", "100% Quay")]


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("onTimeRate", ["Ben", "Cy", "Ada", "Dee"]),
        ("-onTimeRate", ["Ada", "Cy", "Ben", "Dee"]),
        ("-dueCount", ["Cy", "Dee", "Ben", "Ada"]),
        ("-name", ["Dee", "Cy", "Ben", "Ada"]),
    ],
)
def test_people_are_paged_in_order_with_undefined_rates_last(admin_client, sort, expected_names):
    on_time, late = timedelta(), timedelta(hours=1)
    delays = {"Ada": [on_time], "Ben": [late], "Cy": [on_time, late, late], "Dee": [None]}
    for name, person_delays in delays.items():
        person = UserFactory(name=name)
        for delay in person_delays:
            create_visit(delay, assignee=person)

    names, cursor = [], None
    for _ in delays:
        page = get_report(admin_client, "people", sort=sort, limit=1, cursor=cursor)
        names += [item["name"] for item in page["items"]]
        cursor = page["nextCursor"]

    assert (names, cursor) == (expected_names, None)


@pytest.mark.parametrize(
    "path", ["/reports/summary", "/reports/people", "/reports/sites", "/exports/visits"]
)
def test_the_query_count_does_not_grow_with_visits(admin_client, count_queries, organization, path):
    def count_report_queries():
        return count_queries(lambda: admin_client.get(path, query_string=WEEK))

    create_visit()
    initial_count = count_report_queries()
    for _ in range(5):
        create_visit(timedelta())

    assert count_report_queries() == initial_count
