from datetime import timedelta

import pytest

from daymark.clock import get_current_time
from daymark.visits.bulk import reassign_open_visits
from daymark.visits.series.jobs import extend_visit_series
from tests.factories.checklists import TemplateFactory
from tests.factories.sites import SiteFactory
from tests.factories.users import UserFactory
from tests.support.visit_series import list_active_visits, list_local_starts
from tests.support.visit_steps import cancel_visit, complete_visit, edit_visit, verify_visit

WEDNESDAYS = ["03-04 09:00", "03-11 09:00", "03-18 09:00", "03-25 09:00"]


@pytest.fixture
def create_series(admin_client, employee):
    def create(start="2026-03-04T09:00:00-05:00", site_count=1, **recurrence):
        body = {
            "siteIds": [site.id for site in SiteFactory.create_batch(site_count)],
            "assigneeId": employee.id,
            "templateId": TemplateFactory().id,
            "scheduledStart": start,
            "recurrence": {"frequency": "weekly"} | recurrence,
        }
        return admin_client.post("/visit-series", json=body)

    return create


@pytest.fixture
def visits(create_series):
    create_series()
    return list_active_visits()


@pytest.fixture
def change_following(admin_client):
    def change(visit, method="PATCH", suffix="", **changes):
        body = {"updatedAt": visit.series.updated_at.isoformat(), "fromVisitId": visit.id}
        path = f"/visit-series/{visit.series_id}{suffix}"
        return admin_client.open(path, method=method, json=body | changes)

    return change


def run_job_after(time_machine, day_count):
    time_machine.shift(timedelta(day_count))
    extend_visit_series.delay()


def test_series_keeps_its_wall_clock_time_across_daylight_saving(visits):
    assert list_local_starts() == WEDNESDAYS
    assert visits[1].scheduled_start - visits[0].scheduled_start == timedelta(days=7, hours=-1)


@pytest.mark.parametrize(
    ("recurrence", "expected_dates"),
    [
        ({"interval": 2, "weekdays": [1, 3]}, ["03-04", "03-16", "03-18", "03-30"]),
        ({"endsOn": "2026-03-11"}, ["03-04", "03-11"]),
        ({"frequency": "monthly"}, ["03-04"]),
    ],
)
def test_recurrence_selects_the_dates(recurrence, expected_dates, create_series):
    create_series(**recurrence)

    assert [start[:5] for start in list_local_starts()] == expected_dates


def test_time_that_daylight_saving_skips_moves_forward(create_series):
    create_series("2026-03-07T02:30:00-05:00", weekdays=[7], endsOn="2026-03-15")

    assert list_local_starts() == ["03-08 03:30", "03-15 02:30"]


def test_round_of_sites_continues_past_midnight(create_series):
    create_series("2026-03-04T23:45:00-05:00", site_count=2, endsOn="2026-03-06")

    assert list_local_starts() == ["03-04 23:45", "03-05 00:15"]


def test_series_that_starts_in_the_past_creates_no_missed_visits(create_series):
    create_series("2026-02-04T09:00:00-05:00")

    assert list_local_starts() == WEDNESDAYS


def test_end_before_the_start_is_refused(create_series):
    assert "recurrence.endsOn" in create_series(endsOn="2026-03-03").json["fields"]


def test_daily_job_keeps_28_days_and_is_idempotent(visits, time_machine):
    updated_at = visits[0].series.updated_at

    run_job_after(time_machine, 1)
    run_job_after(time_machine, 0)

    assert list_local_starts() == [*WEDNESDAYS, "04-01 09:00"]
    assert visits[0].series.updated_at == updated_at


def test_daily_job_pauses_for_an_archived_site(visits, time_machine):
    visits[0].site.archived_at = get_current_time()
    starts = list_local_starts()

    run_job_after(time_machine, 7)

    assert list_local_starts() == starts


def test_following_visits_move_in_place(visits, change_following):
    change_following(visits[2], scheduledStart="2026-03-18T11:00:00-04:00")

    assert list_local_starts() == [*WEDNESDAYS[:2], "03-18 11:00", "03-25 11:00"]
    assert list_active_visits() == visits


def test_following_visits_move_to_another_weekday(visits, change_following, admin_client):
    change_following(visits[2], scheduledStart="2026-03-17T09:00:00-04:00")

    assert list_local_starts() == [*WEDNESDAYS[:2], "03-17 09:00", "03-24 09:00", "03-31 09:00"]
    assert len(admin_client.get("/visits").json["items"]) == 5


def test_new_interval_counts_from_the_chosen_visit(visits, change_following):
    change_following(visits[1], recurrence={"frequency": "weekly", "interval": 2})

    assert list_local_starts() == [*WEDNESDAYS[:2], WEDNESDAYS[3]]


def test_new_template_applies_to_the_following_visits(visits, change_following):
    old_id, new_id = visits[0].template_id, TemplateFactory().id

    change_following(visits[2], templateId=new_id)

    assert [visit.template_id for visit in list_active_visits()] == [old_id, old_id, new_id, new_id]


def test_worked_on_cancelled_and_edited_visits_keep_their_values(
    visits, change_following, employee_client, admin_client
):
    verify_visit(employee_client, visits[1])
    cancel_visit(admin_client, visits[2])
    edit_visit(admin_client, visits[3], notes="Bring the ladder")

    change_following(visits[0], scheduledStart="2026-03-04T11:00:00-05:00")

    assert list_local_starts() == ["03-04 11:00", WEDNESDAYS[1], WEDNESDAYS[3]]


def test_chosen_visit_changes_even_if_it_was_edited(visits, change_following, admin_client):
    edit_visit(admin_client, visits[0], notes="Bring the ladder")

    change_following(visits[0], durationMinutes=60)

    assert (visits[0].duration_minutes, visits[0].notes) == (60, "Bring the ladder")


def test_undone_edit_lets_the_visit_follow_the_series(visits, change_following, admin_client):
    edit_visit(admin_client, visits[1], durationMinutes=90)
    edit_visit(admin_client, visits[1], durationMinutes=30)

    change_following(visits[0], durationMinutes=60)

    assert visits[1].duration_minutes == 60


def test_former_assignee_of_a_series_still_uploads(visits, change_following, employee_client):
    change_following(visits[0], assigneeId=UserFactory().id)

    complete_visit(employee_client, visits[0])

    detail = employee_client.get(f"/visits/{visits[0].id}").json
    assert detail["conflict"]["kind"] == detail["history"][1]["kind"] == "reassigned"


def test_visit_with_conflicting_work_outlasts_its_series(visits, change_following, employee_client):
    change_following(visits[0], assigneeId=UserFactory().id)
    complete_visit(employee_client, visits[1])

    change_following(visits[0], "POST", "/end")

    assert list_local_starts() == [WEDNESDAYS[1]]


def test_stale_series_edit_is_refused(visits, change_following):
    response = change_following(visits[0], notes="x", updatedAt="2020-01-01T00:00:00Z")

    assert response.json["code"] == "stale_record"


def test_ending_removes_the_following_visits_for_good(visits, change_following, time_machine):
    change_following(visits[2], "POST", "/end")

    run_job_after(time_machine, 7)

    assert list_local_starts() == WEDNESDAYS[:2]


def test_offline_work_on_a_removed_visit_is_listed(visits, change_following, employee_client):
    change_following(visits[0], "POST", "/end")

    complete_visit(employee_client, visits[0])

    [row] = employee_client.get("/visits").json["items"]
    assert (row["status"], row["hasConflict"]) == ("cancelled", True)


def test_open_and_recurring_visits_pass_to_a_colleague(
    visits, employee, employee_client, admin, time_machine
):
    complete_visit(employee_client, visits[0])
    colleague = UserFactory()

    reassign_open_visits(employee.id, colleague.id, admin)
    assert [visit.assignee for visit in list_active_visits()] == [employee] + [colleague] * 3

    run_job_after(time_machine, 1)
    assert list_active_visits()[4].assignee == colleague


def test_list_filters_by_site(create_series, admin_client):
    series, _ = create_series(site_count=2).json["items"]

    result = admin_client.get(f"/visit-series?siteId={series['siteId']}").json

    assert [item["id"] for item in result["items"]] == [series["id"]]
