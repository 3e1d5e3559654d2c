from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.factories.office_logs import OfficeLogFactory

SAME_DAY = "2026-03-02T23:30:00-05:00"
NEXT_DAY = "2026-03-03T00:10:00-05:00"


def build_body(**overrides):
    return {
        "id": str(uuid4()),
        "title": "Weekly report",
        "start": "2026-03-02T08:00:00-05:00",
        "end": "2026-03-02T08:40:00-05:00",
    } | overrides


def list_titles(client, query=""):
    return [log["title"] for log in client.get(f"/office-logs?{query}").json["items"]]


@pytest.fixture
def body(employee_client):
    """The request body of a log that already exists."""
    body = build_body()
    employee_client.post("/office-logs", json=body)
    return body


@pytest.fixture
def path(body):
    return f"/office-logs/{body['id']}"


def test_replay_creates_no_second_log(employee_client, body):
    response = employee_client.post("/office-logs", json=body | {"sentAt": NEXT_DAY})

    assert response.json["id"] == body["id"]
    assert list_titles(employee_client) == ["Weekly report"]


def test_concurrent_replays_create_one_log(app, sign_in, employee, organization):
    clients = [sign_in(employee) for _ in range(4)]
    body = build_body()

    def post_log(client):
        with app.app_context():
            return client.post("/office-logs", json=body)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(post_log, clients))

    assert {response.status_code for response in responses} == {201}
    assert list_titles(clients[0]) == ["Weekly report"]


def test_same_id_with_different_content_is_a_conflict(employee_client, body):
    response = employee_client.post("/office-logs", json=body | {"title": "Other"})

    assert response.status_code == 409
    assert list_titles(employee_client) == ["Weekly report"]


def test_replay_keeps_an_edit_from_another_device(employee_client, body, path):
    employee_client.patch(path, json={"title": "Edited", "editedAt": SAME_DAY})

    assert employee_client.post("/office-logs", json=body).json["title"] == "Edited"


def test_id_of_another_users_log_reveals_nothing(admin_client, body):
    assert admin_client.post("/office-logs", json=body).status_code == 403


@pytest.mark.parametrize(
    ("start", "end"),
    [
        ("2026-03-02T09:00:00-05:00", "2026-03-02T08:00:00-05:00"),
        ("2026-03-02T09:00:00-05:00", "2026-03-02T09:00:00-05:00"),
        ("2026-03-02T23:00:00-05:00", "2026-03-03T00:01:00-05:00"),
        ("2026-03-02T00:00:00+12:00", "2026-03-02T23:00:00-12:00"),
    ],
    ids=["end before start", "empty", "past midnight", "longer than any day"],
)
def test_invalid_period_is_refused(employee_client, start, end):
    response = employee_client.post("/office-logs", json=build_body(start=start, end=end))

    assert (response.status_code, list(response.json["fields"])) == (422, ["end"])
    assert list_titles(employee_client) == []


@pytest.mark.parametrize(
    ("start", "end"),
    [
        ("2026-03-02T23:00:00-05:00", "2026-03-03T00:00:00-05:00"),
        ("2026-11-01T00:00:00-04:00", "2026-11-02T00:00:00-05:00"),
        ("2026-03-02T09:00:00+09:00", "2026-03-02T17:00:00+09:00"),
        ("2026-03-02T23:30:00Z", "2026-03-03T00:30:00Z"),
    ],
    ids=["ends at midnight", "25-hour day", "device's day", "organization's day"],
)
def test_period_within_one_day_is_accepted(employee_client, start, end):
    response = employee_client.post("/office-logs", json=build_body(start=start, end=end))

    assert response.status_code == 201


def test_overlapping_logs_are_allowed(employee_client, body):
    assert employee_client.post("/office-logs", json=build_body()).status_code == 201


def test_edit_made_on_the_day_is_accepted_later(employee_client, path):
    response = employee_client.patch(path, json={"title": "Edited", "editedAt": SAME_DAY})

    assert response.json["title"] == "Edited"


@pytest.mark.parametrize("edit_time", [{"editedAt": NEXT_DAY}, {}])
def test_edit_made_on_a_later_day_is_refused(employee_client, path, edit_time):
    response = employee_client.patch(path, json={"title": "Edited"} | edit_time)

    assert response.json["code"] == "office_log_locked"


def test_edit_cannot_put_the_end_before_the_start(employee_client, body, path):
    changes = {"start": body["end"], "end": body["start"], "editedAt": SAME_DAY}

    assert employee_client.patch(path, json=changes).status_code == 422


def test_deletion_made_on_a_later_day_is_refused(employee_client, path):
    assert employee_client.delete(f"{path}?editedAt={NEXT_DAY}").status_code == 409


def test_deletion_is_idempotent_and_wins_over_later_requests(employee_client, body, path):
    employee_client.delete(f"{path}?editedAt={SAME_DAY}")

    responses = [
        employee_client.delete(path),
        employee_client.patch(path, json={"title": "Edited"}),
        employee_client.post("/office-logs", json=body),
    ]

    assert [response.json["isDeleted"] for response in responses] == [True] * 3
    assert list_titles(employee_client) == []


def test_employee_lists_only_own_logs(employee_client, body):
    OfficeLogFactory(title="Someone else's")

    assert list_titles(employee_client) == ["Weekly report"]


def test_admin_lists_all_logs_in_a_half_open_range(admin_client):
    for start in ["01T23:59", "02T12:00", "02T00:00", "03T00:00"]:
        OfficeLogFactory(title=start, start=datetime.fromisoformat(f"2026-03-{start}Z"))

    titles = list_titles(admin_client, "from=2026-03-02T00:00:00Z&to=2026-03-03T00:00:00Z")

    assert titles == ["02T00:00", "02T12:00"]


def test_query_count_does_not_grow_with_logs(admin_client, count_queries):
    OfficeLogFactory()
    query_count = count_queries(lambda: list_titles(admin_client))
    OfficeLogFactory.create_batch(5)

    assert count_queries(lambda: list_titles(admin_client)) == query_count


@pytest.mark.parametrize(
    ("sent_at", "expected"),
    [("2026-03-02T09:00:00-05:00", 7200), ("2026-03-02T10:55:00-05:00", None)],
)
def test_admin_sees_a_clock_difference_over_five_minutes(
    sent_at, expected, employee, admin, sign_in, time_machine
):
    time_machine.move_to(datetime(2026, 3, 2, 16, tzinfo=UTC), tick=False)
    sign_in(employee).post("/office-logs", json=build_body(sentAt=sent_at))

    [log] = sign_in(admin).get("/office-logs").json["items"]

    assert log["clockDifferenceSeconds"] == expected
