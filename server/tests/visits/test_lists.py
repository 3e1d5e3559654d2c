from datetime import datetime, timedelta

import pytest

from daymark.clock import get_current_time
from tests.factories.sites import SiteFactory
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.visit_steps import complete_visit, report_incomplete

TODAY = {"from": "2026-03-03T00:00:00-05:00", "to": "2026-03-04T00:00:00-05:00"}


def get_time_ago(**duration):
    return get_current_time() - timedelta(**duration)


def list_ids(client, path="/visits", **query):
    return [row["id"] for row in client.get(path, query_string=query).json["items"]]


def get_ids(*visits):
    return [str(visit.id) for visit in visits]


def get_agenda(client, **query):
    people = client.get("/agenda", query_string=TODAY | query).json["items"]
    return {person["name"]: [row["id"] for row in person["visits"]] for person in people}


def test_new_york_day_runs_from_midnight_to_midnight(employee, employee_client, admin_client):
    first, last, _next_day = (
        VisitFactory(assignee=employee, scheduled_start=datetime.fromisoformat(f"{start}-05:00"))
        for start in ("2026-03-03T00:01", "2026-03-03T23:30", "2026-03-04T00:00")
    )

    assert list_ids(employee_client, "/visits/mine", **TODAY) == get_ids(first, last)
    assert list_ids(admin_client, **TODAY) == get_ids(first, last)
    assert get_agenda(admin_client) == {employee.name: get_ids(first, last)}


def test_own_list_has_unfinished_earlier_visits_only(employee, employee_client):
    earlier = {"assignee": employee, "scheduled_start": get_time_ago(days=3)}
    missed = VisitFactory(**earlier)
    VisitFactory(**earlier, is_completed=True)
    VisitFactory(**earlier, incomplete_reason="unsafe")
    VisitFactory()

    [result] = employee_client.get("/visits/mine", query_string=TODAY).json["items"]

    assert (result["id"], result["isMissed"]) == (str(missed.id), True)


@pytest.mark.parametrize("finish_visit", [complete_visit, report_incomplete])
def test_earlier_visit_finished_today_stays_listed(finish_visit, employee, employee_client):
    visit = VisitFactory(assignee=employee, scheduled_start=get_time_ago(days=3))

    finish_visit(employee_client, visit)

    assert list_ids(employee_client, "/visits/mine", **TODAY) == get_ids(visit)


def test_own_list_carries_the_site_and_the_callers_last_visit(employee, employee_client):
    site = SiteFactory(contact_phone="555 0100", access_notes="Side door")
    completed = {"site": site, "is_completed": True}
    VisitFactory(**completed, assignee=employee, scheduled_start=get_time_ago(days=9))
    last = VisitFactory(**completed, assignee=employee, scheduled_start=get_time_ago(days=5))
    VisitFactory(**completed, scheduled_start=get_time_ago(days=2))
    VisitFactory(site=site, assignee=employee)

    [result] = employee_client.get("/visits/mine", query_string=TODAY).json["items"]

    assert result["lastVisit"]["id"] == str(last.id)
    assert (result["site"]["accessNotes"], result["site"]["version"]) == ("Side door", 1)


def test_employee_cannot_list_a_colleagues_visits(employee_client):
    visit = VisitFactory()

    assert (
        list_ids(employee_client) == list_ids(employee_client, assigneeId=visit.assignee_id) == []
    )


def test_status_filter_separates_the_derived_states(admin_client):
    missed = VisitFactory(scheduled_start=get_time_ago(hours=11))
    late = VisitFactory(scheduled_start=get_time_ago(minutes=16))
    due = VisitFactory(scheduled_start=get_time_ago(minutes=14))
    incomplete = VisitFactory(scheduled_start=get_time_ago(hours=1), incomplete_reason="unsafe")
    completed = VisitFactory(is_completed=True)

    assert list_ids(admin_client, status="missed") == get_ids(missed)
    assert list_ids(admin_client, status="late") == get_ids(late)
    assert list_ids(admin_client, status="planned") == get_ids(missed, late, due)
    assert list_ids(admin_client, status=["not_completed", "completed"]) == get_ids(
        incomplete, completed
    )


def test_table_filters_by_person_site_and_mismatch(admin_client):
    visit, _other = VisitFactory(mismatch=True), VisitFactory()

    for query in ({"assigneeId": visit.assignee_id}, {"siteId": visit.site_id}, {"mismatch": True}):
        assert list_ids(admin_client, **query) == get_ids(visit)


def test_table_filters_by_the_completion_time(admin_client):
    completed_today = {"status": "completed", "completed_at": get_current_time()}
    visit = VisitFactory(scheduled_start=get_time_ago(days=2), **completed_today)
    VisitFactory()

    assert list_ids(admin_client, dateField="completedAt", **TODAY) == get_ids(visit)


@pytest.mark.parametrize("search", ["café", "MAYA", "quay", "maya café", "100%"])
def test_search_matches_site_address_and_person(search, admin_client):
    visit = VisitFactory(site__name="Café 100%", site__address="7 Quay", assignee__name="Maya")
    VisitFactory(site__name="Depot 1000")

    assert list_ids(admin_client, search=search) == get_ids(visit)


@pytest.mark.parametrize("sort_key", ["scheduledStart", "siteName", "assigneeName", "status"])
@pytest.mark.parametrize("prefix", ["", "-"])
def test_pages_list_each_visit_once_in_order(sort_key, prefix, admin_client):
    for index, status in enumerate(["verified", "planned", "planned", "cancelled", "planned"]):
        VisitFactory(status=status, scheduled_start=f"2026-03-03T1{index % 2}:00Z")
    query = {"sort": prefix + sort_key, "limit": 2, "cursor": ""}

    rows = []
    while query["cursor"] is not None:
        page = admin_client.get("/visits", query_string=query).json
        rows += page["items"]
        query["cursor"] = page["nextCursor"]

    values = [row[sort_key] for row in rows]
    assert len({row["id"] for row in rows}) == len(rows) == 5
    assert values == sorted(values, reverse=bool(prefix))


def test_agenda_lists_free_employees_and_anyone_with_a_visit(admin_client):
    UserFactory(name="Free")
    UserFactory(name="Left", active=False)
    visit = VisitFactory(assignee__name="Away", assignee__active=False)
    VisitFactory(assignee=visit.assignee, status="cancelled")

    assert get_agenda(admin_client) == {"Away": get_ids(visit), "Free": []}


@pytest.mark.parametrize("query", [{"search": "harbour"}, {"status": "completed"}])
def test_agenda_filter_keeps_only_matching_people_and_visits(query, admin_client, employee):
    visit = VisitFactory(assignee=employee, site__name="Harbour", is_completed=True)
    VisitFactory(assignee=employee)
    VisitFactory()

    assert get_agenda(admin_client, **query) == {employee.name: get_ids(visit)}


def test_agenda_pages_by_person(admin_client):
    names = [user.name for user in UserFactory.create_batch(3)]

    page = admin_client.get("/agenda", query_string=TODAY | {"limit": 2}).json

    assert page["personCount"] == 3
    assert list(get_agenda(admin_client, cursor=page["nextCursor"])) == names[2:]


def test_agenda_visit_agrees_with_the_table_row(visit, admin_client):
    [person] = admin_client.get("/agenda", query_string=TODAY).json["items"]
    [row] = admin_client.get("/visits").json["items"]

    [agenda_visit] = person["visits"]
    for name in ("scheduledStart", "updatedAt"):
        assert datetime.fromisoformat(agenda_visit.pop(name)) == datetime.fromisoformat(row[name])
    assert agenda_visit.items() <= row.items()


def test_agenda_refuses_more_than_a_week(admin_client):
    response = admin_client.get("/agenda", query_string=TODAY | {"to": "2026-04-01T00:00:00Z"})

    assert "8 days" in response.json["fields"]["to"]


@pytest.mark.parametrize("path", ["/visits", "/visits/mine", "/agenda"])
def test_query_count_does_not_grow_with_the_list(path, admin, admin_client, count_queries):
    def count_list_queries():
        complete_visit(admin_client, VisitFactory(assignee=admin))
        VisitFactory.create_batch(2)
        return count_queries(lambda: admin_client.get(path, query_string=TODAY))

    assert count_list_queries() == count_list_queries()
