from uuid import uuid4

import pytest

from tests.factories.checklists import TemplateFactory, build_item
from tests.factories.photos import create_photo
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.visit_steps import (
    SUBMITTED_AT,
    build_submission,
    complete_visit,
    post_concurrently,
    submit_checklist,
    verify_visit,
)

OPTIONS = {"options": ["Good", "Poor"]}


@pytest.fixture
def answer_item(employee, employee_client):
    """Complete a visit whose checklist has one required item, and return the response."""

    def answer(item_type, item_options=None, **answer_values):
        item = build_item("item", item_type, **{"required": True} | (item_options or {}))
        visit = VisitFactory(assignee=employee, checklist=TemplateFactory(items=[item]))
        return complete_visit(employee_client, visit, answers=[{"itemId": "item", **answer_values}])

    return answer


def test_submission_completes_the_visit_at_the_original_time(started_visit, employee_client):
    submission_id = str(uuid4())

    result = submit_checklist(employee_client, started_visit, id=submission_id).json

    assert result["id"] == result["visit"]["submission"]["id"] == submission_id
    assert (result["visit"]["status"], result["visit"]["completedAt"]) == (
        "completed",
        SUBMITTED_AT,
    )
    assert result["receivedAt"] > SUBMITTED_AT


def test_submission_needs_a_started_visit(visit, employee_client):
    verify_visit(employee_client, visit)

    assert submit_checklist(employee_client, visit).json["code"] == "not_started"


@pytest.mark.parametrize(
    ("item_type", "value"),
    [
        ("bool", False),
        ("number", 0),
        ("number", 12.5),
        ("text", "Café 東京"),
        ("text", "😀" * 5000),
        ("choice", "Poor"),
        ("signature", "M10 20L30.5 40M5 5L6 6"),
    ],
    ids=lambda value: str(value)[:12],
)
def test_valid_answer_is_stored(item_type, value, answer_item):
    response = answer_item(item_type, OPTIONS if item_type == "choice" else None, value=value)

    assert response.json["answers"] == [{"itemId": "item", "value": value, "isUnexpected": False}]


@pytest.mark.parametrize(
    ("item_type", "value"),
    [
        ("bool", None),
        ("bool", 1),
        ("number", "12"),
        ("number", True),
        ("number", float("nan")),
        ("number", float("inf")),
        ("number", 10**400),
        ("text", " \n\0 "),
        ("text", "x" * 5001),
        ("choice", "Fair"),
        ("choice", ["Good"]),
        ("signature", '"/><script>'),
        ("photo", "key"),
    ],
    ids=lambda value: repr(value)[:12],
)
def test_invalid_answer_names_its_item(item_type, value, answer_item):
    response = answer_item(item_type, OPTIONS if item_type == "choice" else None, value=value)

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["answers.item"]


@pytest.mark.parametrize("item_ids", [[], ["stocked", "unknown"], ["stocked", "stocked"]])
def test_missing_unknown_or_repeated_item_is_refused(item_ids, started_visit, employee_client):
    answers = [{"itemId": item_id, "value": True} for item_id in item_ids]

    assert submit_checklist(employee_client, started_visit, answers=answers).status_code == 422
    assert started_visit.status == "in_progress"


def test_blank_optional_answer_is_dropped(answer_item):
    assert answer_item("text", {"required": False}, value="  ").json["answers"] == []


@pytest.mark.parametrize(
    ("item_type", "item_options", "value", "is_unexpected"),
    [
        ("bool", {"expectedAnswer": True}, False, True),
        ("bool", {"expectedAnswer": False}, False, False),
        ("choice", OPTIONS | {"expectedAnswer": "Good"}, "Poor", True),
        ("number", {"min": 0, "max": 8}, -1, True),
        ("number", {"min": 0, "max": 8}, 8, False),
        ("number", {"max": 8}, 8.1, True),
    ],
)
def test_unexpected_answer_is_flagged_and_never_blocks(
    item_type, item_options, value, is_unexpected, answer_item
):
    result = answer_item(item_type, item_options, value=value, note="Door ajar").json

    assert result["visit"]["status"] == "completed"
    assert result["visit"]["unexpectedAnswer"] is is_unexpected
    assert result["answers"][0]["note"] == "Door ajar"


@pytest.mark.parametrize(("photo_count", "expected_status"), [(0, 422), (5, 201), (6, 422)])
def test_photo_item_takes_one_to_five_photos(photo_count, expected_status, answer_item, employee):
    photo_keys = [create_photo(employee) for _ in range(photo_count)]

    assert answer_item("photo", photoKeys=photo_keys).status_code == expected_status


def test_absent_and_foreign_photos_are_named_for_another_upload(answer_item, employee):
    absent_key, foreign_key = str(uuid4()), create_photo(UserFactory())

    response = answer_item("photo", photoKeys=[create_photo(employee), absent_key, foreign_key])

    assert (response.status_code, response.json["code"]) == (422, "photos_missing")
    assert set(response.json["fields"]) == {absent_key, foreign_key}


def test_concurrent_replays_store_one_submission(started_visit, employee_client, admin_client):
    body = build_submission(started_visit)

    statuses = post_concurrently(employee_client, "/submissions", lambda: {"json": body})

    assert set(statuses) == {201}
    assert len(admin_client.get(f"/visits/{started_visit.id}").json["submissions"]) == 1


def test_replay_with_a_very_large_number_succeeds(employee, employee_client):
    template = TemplateFactory(items=[build_item("count", "number")])
    visit = VisitFactory(assignee=employee, checklist=template)
    content = {"id": str(uuid4()), "answers": [{"itemId": "count", "value": 1e23}]}
    complete_visit(employee_client, visit, **content)

    assert submit_checklist(employee_client, visit, **content).status_code == 201


def test_same_id_with_a_changed_answer_keeps_the_first(started_visit, employee_client):
    submission_id = submit_checklist(employee_client, started_visit).json["id"]
    answers = [{"itemId": "stocked", "value": False}]

    response = submit_checklist(employee_client, started_visit, id=submission_id, answers=answers)

    assert response.status_code == 409
    assert employee_client.get(f"/submissions/{submission_id}").json["answers"][0]["value"] is True


def test_id_of_another_visits_submission_is_a_conflict(started_visit, employee, employee_client):
    submission_id = submit_checklist(employee_client, started_visit).json["id"]

    response = complete_visit(employee_client, VisitFactory(assignee=employee), id=submission_id)

    assert response.json["code"] == "id_conflict"


def test_answers_follow_the_visits_version_after_a_template_edit(
    employee, employee_client, admin_client
):
    template = TemplateFactory()
    visit = VisitFactory(assignee=employee, checklist=template)
    edit = {
        "name": "Renamed",
        "items": [build_item("other", required=True)],
        "updatedAt": template.updated_at.isoformat(),
    }
    assert admin_client.patch(f"/templates/{template.id}", json=edit).json["version"] == 2

    result = complete_visit(employee_client, visit).json

    assert result["answers"][0]["itemId"] == "stocked"
    assert result["visit"]["templateVersion"] == 1
    assert result["visit"]["templateName"] != "Renamed"


def test_draft_of_an_archived_template_submits(employee, employee_client):
    visit = VisitFactory(assignee=employee, checklist__archived_at=SUBMITTED_AT)

    assert complete_visit(employee_client, visit).status_code == 201
