from uuid import uuid4

from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory

NEW_START = "2026-03-05T14:00:00+00:00"


def post_bulk(client, visits, action="change", **changes):
    items = [{"id": visit.id, "updatedAt": visit.updated_at.isoformat()} for visit in visits]
    return client.post(
        f"/visits/bulk-{action}", json={"visits": [item | changes for item in items]}
    )


def test_undo_restores_each_time_and_person(admin_client):
    visits = VisitFactory.create_batch(2)
    original = [(visit.assignee_id, visit.scheduled_start) for visit in visits]
    colleague = UserFactory()

    result = post_bulk(admin_client, visits, assigneeId=colleague.id, scheduledStart=NEW_START).json
    assert {visit.assignee_id for visit in visits} == {colleague.id}
    admin_client.post("/visits/bulk-change", json={"visits": result["undo"]})

    assert [(visit.assignee_id, visit.scheduled_start) for visit in visits] == original


def test_undo_of_a_replaced_visit_moves_the_replacement_back(admin_client, employee):
    visit = VisitFactory(status="verified", assignee=employee)
    undo = post_bulk(admin_client, [visit], assigneeId=UserFactory().id).json["undo"]

    admin_client.post("/visits/bulk-change", json={"visits": undo})

    [row] = admin_client.get("/visits?status=planned").json["items"]
    assert (row["id"], row["assigneeId"]) == (str(visit.replaced_by_id), str(employee.id))


def test_each_visit_that_cannot_change_is_named_with_its_reason(admin_client):
    blocked_visits = {
        "visit_in_progress": VisitFactory(status="in_progress"),
        "visit_completed": VisitFactory(is_completed=True),
        "visit_cancelled": VisitFactory(status="cancelled"),
        "visit_not_completed": VisitFactory(incomplete_reason="unsafe"),
    }
    planned = VisitFactory()

    visits = [*blocked_visits.values(), planned]
    result = post_bulk(admin_client, visits, scheduledStart=NEW_START).json

    assert result["changedIds"] == [str(planned.id)]
    assert {failure["code"]: failure["siteName"] for failure in result["failures"]} == {
        code: visit.site.name for code, visit in blocked_visits.items()
    }


def test_stale_unknown_and_inactive_items_fail_singly(admin_client):
    items = [
        {"id": VisitFactory().id, "updatedAt": "2020-01-01T00:00:00Z"},
        {"id": uuid4()},
        {"id": VisitFactory().id, "assigneeId": UserFactory(active=False).id},
    ]

    result = admin_client.post("/visits/bulk-change", json={"visits": items}).json

    codes = [failure["code"] for failure in result["failures"]]
    assert codes == ["stale_record", "not_found", "assignee_inactive"]


def test_bulk_cancellation_skips_started_visits(admin_client):
    visits = [VisitFactory(), VisitFactory(status="in_progress")]

    result = post_bulk(admin_client, visits, "cancellation").json

    assert [visit.status for visit in visits] == ["cancelled", "in_progress"]
    assert [failure["id"] for failure in result["failures"]] == [str(visits[1].id)]


def test_more_than_500_visits_are_refused_with_the_limit(admin_client):
    items = [{"id": uuid4()} for _ in range(501)]

    response = admin_client.post("/visits/bulk-change", json={"visits": items})

    assert "500" in response.json["fields"]["visits"]


def test_query_count_does_not_grow_with_the_selection(admin_client, employee, count_queries):
    def count_reassignment_queries(visit_count):
        visits = VisitFactory.create_batch(visit_count)
        body = {"visits": [{"id": visit.id, "assigneeId": employee.id} for visit in visits]}
        return count_queries(lambda: admin_client.post("/visits/bulk-change", json=body))

    assert count_reassignment_queries(2) == count_reassignment_queries(8)
