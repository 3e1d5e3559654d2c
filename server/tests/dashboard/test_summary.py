from datetime import UTC, date, datetime, timedelta

import pytest

from daymark.database import db
from daymark.locations.models import DailyDistance, LocationPing
from tests.factories.checklists import TemplateFactory
from tests.factories.office_logs import OfficeLogFactory
from tests.factories.sites import SiteFactory
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.visit_steps import verify_visit

# Noon on 3 March in New York, the day of the steps in `visit_steps`.
NOW = datetime(2026, 3, 3, 17, tzinfo=UTC)
DAY = {"from": "2026-03-03T00:00:00-05:00", "to": "2026-03-04T00:00:00-05:00"}
HOUR = timedelta(hours=1)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def get_dashboard(client, period=DAY):
    return client.get("/dashboard", query_string=period).json


def add_ping(user, recorded_at):
    position = {"lat": 40.7, "lng": -74, "accuracy_m": 10, "local_date": recorded_at.date()}
    db.session.add(LocationPing(user_id=user.id, recorded_at=recorded_at, **position))


@pytest.fixture
def mixed_day():
    VisitFactory(scheduled_start=NOW - HOUR)
    VisitFactory(scheduled_start=NOW + HOUR)
    VisitFactory(status="verified", mismatch=True)
    VisitFactory(status="in_progress", started_at=NOW - HOUR)
    VisitFactory(is_completed=True, mismatch=True, reviewed_kinds=["mismatch"])
    VisitFactory(incomplete_reason="site_closed")
    VisitFactory(status="cancelled")
    VisitFactory(scheduled_start=NOW + 24 * HOUR)


@pytest.mark.usefixtures("mixed_day")
def test_counts_visits_by_state(admin_client):
    expected = {
        "total": 6,
        "planned": 3,
        "late": 1,
        "missed": 0,
        "inProgress": 1,
        "earliestStartedAt": (NOW - HOUR).isoformat(),
        "completed": 1,
        "mismatches": 2,
        "unreviewedMismatches": 1,
    }

    assert get_dashboard(admin_client)["counts"].items() >= expected.items()


@pytest.mark.usefixtures("mixed_day")
@pytest.mark.parametrize(
    ("name", "visit_filter"),
    [
        ("planned", {"status": "not_started"}),
        ("inProgress", {"status": "in_progress"}),
        ("completed", {"status": "completed"}),
        ("mismatches", {"mismatch": True}),
    ],
)
def test_count_equals_the_length_of_the_list_that_it_opens(admin_client, name, visit_filter):
    visits = admin_client.get("/visits", query_string=DAY | visit_filter).json["items"]

    assert get_dashboard(admin_client)["counts"][name] == len(visits)


def test_new_york_visits_at_00_01_and_23_30_are_on_that_day(admin_client):
    for start in ("03-02T23:59", "03-03T00:01", "03-03T23:30", "03-04T00:00"):
        VisitFactory(scheduled_start=datetime.fromisoformat(f"2026-{start}-05:00"))

    dashboard = get_dashboard(admin_client)

    assert dashboard["counts"]["planned"] == 2
    assert [hour["start"] for hour in dashboard["hours"]] == [
        "2026-03-03T05:00:00+00:00",
        "2026-03-04T04:00:00+00:00",
    ]


def test_a_25_hour_day_includes_its_last_hour(admin_client):
    VisitFactory(scheduled_start=datetime.fromisoformat("2026-11-01T23:30-05:00"))
    period = {"from": "2026-11-01T00:00:00-04:00", "to": "2026-11-02T00:00:00-05:00"}

    assert get_dashboard(admin_client, period)["counts"]["total"] == 1


def test_hours_follow_an_offset_of_half_an_hour(admin_client):
    start = datetime.fromisoformat("2026-03-03T09:00+05:30")
    VisitFactory(scheduled_start=start, is_completed=True)
    VisitFactory(scheduled_start=start + 0.9 * HOUR)
    VisitFactory(scheduled_start=start, incomplete_reason="unsafe")
    period = {"from": "2026-03-03T00:00:00+05:30", "to": "2026-03-04T00:00:00+05:30"}

    assert get_dashboard(admin_client, period)["hours"] == [
        {"start": "2026-03-03T03:30:00+00:00", "completed": 1, "notCompleted": 1, "open": 1}
    ]


def test_progress_lists_the_furthest_behind_first(admin_client):
    ahead, waiting, behind = (UserFactory(name=name) for name in ("Ahead", "Waiting", "Behind"))
    for user in (ahead, waiting, behind):
        VisitFactory(assignee=user, is_completed=user is not waiting, scheduled_start=NOW + HOUR)
    VisitFactory(assignee=behind, scheduled_start=NOW - HOUR)

    progress = get_dashboard(admin_client)["progress"]

    assert [(row["name"], row["completed"], row["total"]) for row in progress] == [
        ("Behind", 1, 2),
        ("Waiting", 0, 1),
        ("Ahead", 1, 1),
    ]


def test_a_ping_a_step_or_a_log_makes_a_person_active(admin_client, sign_in):
    pinging, visiting, logging, idle = (UserFactory(name=name) for name in "ABCD")
    add_ping(pinging, NOW)
    verify_visit(sign_in(visiting), VisitFactory(assignee=visiting))
    OfficeLogFactory(user_id=logging.id)
    add_ping(idle, NOW - 24 * HOUR)
    add_ping(idle, NOW + 24 * HOUR)
    OfficeLogFactory(user_id=idle.id, is_deleted=True)
    UserFactory(active=False)

    counts = get_dashboard(admin_client)["counts"]
    people = admin_client.get("/dashboard/active-staff", query_string=DAY).json["items"]

    assert (counts["activeStaff"], counts["staff"]) == (3, 4)
    assert [person["name"] for person in people] == ["A", "B", "C"]


def test_a_person_stays_active_on_a_day_whose_pings_expired(admin_client, employee):
    day = date(2026, 3, 3)
    db.session.add(DailyDistance(user_id=employee.id, date=day, ping_count=9, is_purged=True))

    assert get_dashboard(admin_client)["counts"]["activeStaff"] == 1


def test_setup_state_follows_the_first_records(admin_client):
    assert not any(get_dashboard(admin_client)["setup"].values())

    SiteFactory()
    TemplateFactory()
    UserFactory()

    assert get_dashboard(admin_client)["setup"] == {
        "hasSite": True,
        "hasTemplate": True,
        "hasEmployee": True,
        "hasVisit": False,
    }


def test_a_range_of_a_week_is_refused(admin_client):
    period = DAY | {"to": "2026-03-10T00:00:00-05:00"}

    assert admin_client.get("/dashboard", query_string=period).status_code == 422


@pytest.mark.parametrize("path", ["/dashboard", "/dashboard/active-staff"])
def test_query_count_does_not_depend_on_the_team_size(admin_client, count_queries, path):
    def count_after_adding(person_count):
        for visit in VisitFactory.create_batch(person_count):
            OfficeLogFactory(user_id=visit.assignee_id)
        return count_queries(lambda: admin_client.get(path, query_string=DAY))

    admin_client.get(path, query_string=DAY)

    assert count_after_adding(1) == count_after_adding(5)
