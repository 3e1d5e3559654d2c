from datetime import UTC, datetime, timedelta

import pytest

from tests.factories.checklists import TemplateFactory, build_item
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support import visit_steps as steps

NOW = datetime(2026, 3, 3, 17, tzinfo=UTC)
HOUR = timedelta(hours=1)
MISMATCH = {"distance_m": 2000, "mismatchRemark": "The pin is wrong"}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def visit(employee):
    checklist = TemplateFactory(items=[build_item("stocked", "bool", expectedAnswer=True)])
    return VisitFactory(assignee=employee, checklist=checklist)


def get_page(client, **query):
    return client.get("/review-items", query_string=query).json


def list_kinds(client):
    return [item["kinds"] for item in get_page(client)["items"]]


def review_visit(client, visit, *kinds):
    return client.post(f"/visits/{visit.id}/review", json={"kinds": kinds})


def fail_check(client, visit):
    steps.start_visit(client, visit)
    steps.submit_checklist(client, visit, answers=[{"itemId": "stocked", "value": False}])


@pytest.mark.parametrize(
    ("kind", "values"),
    [
        ("mismatch", {"status": "verified", "mismatch": True}),
        (
            "location_unavailable",
            {"status": "verified", "mismatch": True, "location_unavailable": True},
        ),
        ("mock_location", {"status": "verified", "is_mocked": True}),
        ("unexpected_answer", {"is_completed": True, "unexpected_answer": True}),
        ("not_completed", {"incomplete_reason": "unsafe", "scheduled_start": NOW - HOUR}),
        ("late", {"scheduled_start": NOW - HOUR}),
        ("missed", {"scheduled_start": NOW - 24 * HOUR}),
        ("conflict", {"status": "cancelled", "has_conflict": True}),
    ],
)
def test_each_kind_is_listed_until_it_is_reviewed(admin_client, kind, values):
    visit = VisitFactory(**values)
    VisitFactory()
    VisitFactory(is_completed=True)
    assert list_kinds(admin_client) == [[kind]]

    assert review_visit(admin_client, visit, kind).status_code == 204

    assert list_kinds(admin_client) == []


def test_an_item_carries_the_work_that_explains_it(admin_client, employee_client, visit):
    steps.verify_visit(employee_client, visit, **MISMATCH)
    fail_check(employee_client, visit)

    [item] = get_page(admin_client)["items"]

    assert item["kinds"] == ["unexpected_answer", "mismatch"]
    assert item["occurredAt"] == steps.SUBMITTED_AT
    assert item["verification"]["distanceM"] == 2000
    [answer] = item["unexpectedAnswers"]
    assert (answer["item"]["expectedAnswer"], answer["value"]) == (True, False)


def test_a_conflict_names_the_former_assignee(admin_client, employee_client, employee, visit):
    steps.edit_visit(admin_client, visit, assigneeId=str(UserFactory().id))
    steps.verify_visit(employee_client, visit)

    [item] = get_page(admin_client)["items"]

    assert (item["conflictKind"], item["conflictUserName"]) == ("reassigned", employee.name)


def test_a_repeated_review_is_recorded_once(admin_client, admin, employee_client, visit):
    steps.verify_visit(employee_client, visit, **MISMATCH)

    review_visit(admin_client, visit, "mismatch")
    review_visit(admin_client, visit, "mismatch")

    history = admin_client.get(f"/visits/{visit.id}").json["history"]
    reviews = [(row["userName"], row["details"]) for row in history if row["kind"] == "reviewed"]
    assert reviews == [(admin.name, {"kinds": ["mismatch"]})]


def test_undo_lists_the_problem_again_and_is_recorded(admin_client):
    visit = VisitFactory(scheduled_start=NOW - HOUR)
    review_visit(admin_client, visit, "late")

    admin_client.post(f"/visits/{visit.id}/review/undo", json={"kinds": ["late"]})

    detail = admin_client.get(f"/visits/{visit.id}").json
    assert (detail["reviewKinds"], detail["history"][-1]["kind"]) == (["late"], "review_undone")


def test_an_employee_sees_no_review_state(admin_client, employee_client, visit):
    steps.verify_visit(employee_client, visit, isMocked=True, **MISMATCH)
    review_visit(admin_client, visit, "mismatch")

    detail = employee_client.get(f"/visits/{visit.id}").json

    assert detail["reviewKinds"] == []
    assert [event["kind"] for event in detail["history"]] == ["created", "verified"]


def test_a_review_keeps_updated_at(admin_client, time_machine):
    visit = VisitFactory(scheduled_start=NOW - HOUR)
    time_machine.shift(60)

    review_visit(admin_client, visit, "late")

    assert admin_client.get(f"/visits/{visit.id}").json["updatedAt"] == NOW.isoformat()


def test_a_review_does_not_cover_a_later_problem(admin_client, employee_client, visit):
    steps.verify_visit(employee_client, visit, **MISMATCH)
    review_visit(admin_client, visit, "mismatch", "unexpected_answer")

    fail_check(employee_client, visit)

    assert list_kinds(admin_client) == [["unexpected_answer"]]


def test_a_review_does_not_cover_a_problem_that_it_omits(admin_client, employee_client, visit):
    steps.verify_visit(employee_client, visit, **MISMATCH)
    fail_check(employee_client, visit)

    review_visit(admin_client, visit, "mismatch")

    assert list_kinds(admin_client) == [["unexpected_answer"]]


def test_a_moved_visit_can_be_late_again(admin_client):
    visit = VisitFactory(scheduled_start=NOW - 2 * HOUR)
    review_visit(admin_client, visit, "late")

    steps.edit_visit(admin_client, visit, scheduledStart=(NOW - HOUR).isoformat())

    assert list_kinds(admin_client) == [["late"]]


def test_more_conflicting_work_lists_the_visit_again(admin_client, employee_client, visit):
    steps.cancel_visit(admin_client, visit)
    steps.verify_visit(employee_client, visit)
    review_visit(admin_client, visit, "conflict")

    steps.start_visit(employee_client, visit)

    assert list_kinds(admin_client) == [["conflict"]]


def test_a_follow_up_resolves_an_incomplete_visit_unless_cancelled(admin_client):
    follow_up = VisitFactory(follow_up_of_id=VisitFactory(incomplete_reason="unsafe").id)
    assert list_kinds(admin_client) == []

    steps.cancel_visit(admin_client, follow_up)

    assert list_kinds(admin_client) == [["not_completed"]]


def test_pages_are_newest_first(admin_client):
    visits = [VisitFactory(scheduled_start=NOW - count * HOUR) for count in (1, 2, 3)]

    first_page = get_page(admin_client, limit=2)
    last_page = get_page(admin_client, limit=2, cursor=first_page["nextCursor"])

    items = first_page["items"] + last_page["items"]
    assert [item["id"] for item in items] == [str(visit.id) for visit in visits]
    assert last_page["nextCursor"] is None


def test_filters_by_kind(admin_client):
    VisitFactory(scheduled_start=NOW - HOUR)
    missed_visit = VisitFactory(scheduled_start=NOW - 24 * HOUR)

    page = get_page(admin_client, kind="missed")

    assert [item["id"] for item in page["items"]] == [str(missed_visit.id)]


def test_a_visit_with_two_problems_counts_once_in_the_total(admin_client):
    VisitFactory(is_completed=True, mismatch=True, unexpected_answer=True)

    counts = admin_client.get("/review-items/counts").json

    assert (counts["totalCount"], sum(counts["kindCounts"].values())) == (1, 2)


def test_a_deletion_request_needs_attention(admin_client):
    user = UserFactory(deletion_requested_at=NOW)

    page = get_page(admin_client)

    assert [request["id"] for request in page["deletionRequests"]] == [str(user.id)]
    assert admin_client.get("/review-items/counts").json["totalCount"] == 1


def test_query_count_does_not_depend_on_the_item_count(admin_client, count_queries):
    def count_after_adding(item_count):
        VisitFactory.create_batch(item_count, scheduled_start=NOW - HOUR)
        return count_queries(lambda: get_page(admin_client))

    get_page(admin_client)

    assert count_after_adding(1) == count_after_adding(5)
