from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.factories.personal_tasks import TaskFactory

COMPLETED_AT = "2026-03-02T09:00:00+00:00"


def list_titles(client, query=""):
    return [task["title"] for task in client.get(f"/tasks?{query}").json["items"]]


@pytest.fixture
def path(employee):
    return f"/tasks/{TaskFactory(user_id=employee.id, notes='Private').id}"


def test_new_task_is_pending(employee_client):
    task = employee_client.post("/tasks", json={"title": " Call ", "dueDate": "2026-03-06"}).json

    assert (task["title"], task["status"], task["dueDate"]) == ("Call", "pending", "2026-03-06")


@pytest.mark.parametrize("title", [" ", "x" * 201])
def test_title_outside_its_limits_is_refused(employee_client, title):
    assert employee_client.post("/tasks", json={"title": title}).status_code == 422


def test_replay_creates_no_second_task(employee_client):
    body = {"id": str(uuid4()), "title": "Call", "status": "done"}

    statuses = [employee_client.post("/tasks", json=body).status_code for _ in range(2)]

    assert statuses == [201, 201]
    assert list_titles(employee_client, "status=done") == ["Call"]


def test_ticking_keeps_the_devices_time(employee_client, path):
    task = employee_client.patch(path, json={"status": "done", "completedAt": COMPLETED_AT}).json

    assert (task["status"], task["completedAt"]) == ("done", COMPLETED_AT)


def test_ticking_twice_without_a_time_keeps_the_first_time(employee_client, path):
    first, second = (employee_client.patch(path, json={"status": "done"}).json for _ in range(2))

    assert first["completedAt"] is not None
    assert second["completedAt"] == first["completedAt"]


def test_unticking_clears_the_completion_time(employee_client, path):
    employee_client.patch(path, json={"status": "done"})

    assert employee_client.patch(path, json={"status": "pending"}).json["completedAt"] is None


def test_pending_status_with_a_completion_time_is_refused(employee_client, path):
    response = employee_client.patch(path, json={"status": "pending", "completedAt": COMPLETED_AT})

    assert response.status_code == 422


def test_edits_to_different_fields_from_two_devices_merge(sign_in, employee, path):
    sign_in(employee).patch(path, json={"status": "done"})

    task = sign_in(employee).patch(path, json={"title": "Renamed"}).json

    assert (task["title"], task["status"]) == ("Renamed", "done")


def test_deletion_erases_the_text_and_wins_over_a_later_edit(employee_client, path):
    employee_client.delete(path)

    task = employee_client.patch(path, json={"title": "Renamed"}).json

    assert (task["isDeleted"], task["title"], task["notes"]) == (True, "", None)
    assert list_titles(employee_client) == []


def test_deleting_an_unknown_task_succeeds(employee_client):
    assert employee_client.delete(f"/tasks/{uuid4()}").json["isDeleted"] is True


def test_completed_tasks_are_paged_newest_first(employee_client, employee, path):
    for day in [2, 3, 1]:
        completed_at = datetime(2026, 3, day, tzinfo=UTC)
        TaskFactory(user_id=employee.id, title=str(day), completed_at=completed_at)

    page = employee_client.get("/tasks?status=done&limit=2").json

    assert [task["title"] for task in page["items"]] == ["3", "2"]
    assert list_titles(employee_client, f"status=done&cursor={page['nextCursor']}") == ["1"]


def test_pending_filter_leaves_out_completed_tasks(employee_client, path):
    employee_client.patch(path, json={"status": "done"})

    assert list_titles(employee_client, "status=pending") == []


def test_admin_cannot_list_an_employees_tasks(admin_client, path):
    assert list_titles(admin_client) == []


def test_only_the_owner_is_told_of_a_change(employee_client, admin_client, connect_socket, path):
    sockets = [connect_socket(employee_client), connect_socket(admin_client)]

    employee_client.patch(path, json={"status": "done"})

    assert [len(socket.get_received()) for socket in sockets] == [1, 0]


def test_query_count_does_not_grow_with_tasks(employee_client, employee, count_queries, path):
    query_count = count_queries(lambda: list_titles(employee_client))
    TaskFactory.create_batch(5, user_id=employee.id)

    assert count_queries(lambda: list_titles(employee_client)) == query_count
