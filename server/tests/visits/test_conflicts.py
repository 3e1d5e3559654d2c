"""An admin changes a visit while its assignee works on it offline."""

import pytest

from tests.factories.users import UserFactory
from tests.support.visit_steps import (
    cancel_visit,
    complete_visit,
    edit_visit,
    report_incomplete,
    start_visit,
    submit_checklist,
    verify_visit,
)

NEW_START = "2026-03-05T14:00:00+00:00"
TODAY = {"from": "2026-03-03T05:00:00Z", "to": "2026-03-04T05:00:00Z"}


@pytest.fixture
def colleague():
    return UserFactory()


@pytest.fixture
def reassigned_visit(visit, admin_client, colleague):
    edit_visit(admin_client, visit, assigneeId=colleague.id)
    return visit


@pytest.mark.parametrize(
    ("change_visit", "expected_kind", "expected_status"),
    [
        (cancel_visit, "cancelled", "cancelled"),
        (report_incomplete, "not_completed", "planned"),
        (
            lambda client, visit: edit_visit(client, visit, assigneeId=UserFactory().id),
            "reassigned",
            "planned",
        ),
    ],
)
def test_work_is_stored_and_both_people_see_the_conflict(
    change_visit, expected_kind, expected_status, visit, admin_client, employee_client
):
    change_visit(admin_client, visit)

    submission_id = complete_visit(employee_client, visit).json["id"]

    [own_visit] = employee_client.get("/visits/mine", query_string=TODAY).json["items"]
    detail = admin_client.get(f"/visits/{visit.id}").json
    assert own_visit["conflict"]["kind"] == detail["conflicts"][0]["kind"] == expected_kind
    assert own_visit["submission"]["id"] == detail["submissions"][0]["id"] == submission_id
    assert (detail["status"], detail["hasConflict"]) == (expected_status, True)


def test_visit_that_was_only_moved_completes(visit, admin_client, employee_client):
    edit_visit(admin_client, visit, scheduledStart=NEW_START)

    result = complete_visit(employee_client, visit).json["visit"]

    assert (result["status"], result["conflict"]) == ("completed", None)


@pytest.mark.parametrize("expected_kind", ["rescheduled", "reassigned"])
def test_work_on_a_replaced_visit_names_the_change(
    expected_kind, visit, admin_client, employee_client, colleague
):
    changes = {
        "rescheduled": {"scheduledStart": NEW_START},
        "reassigned": {"assigneeId": colleague.id},
    }
    verify_visit(employee_client, visit)
    edit_visit(admin_client, visit, **changes[expected_kind])

    start_visit(employee_client, visit)
    result = submit_checklist(employee_client, visit).json["visit"]

    assert (result["status"], result["conflict"]["kind"]) == ("cancelled", expected_kind)


def test_both_assignees_keep_their_own_submission(
    reassigned_visit, employee_client, admin_client, sign_in, colleague
):
    complete_visit(employee_client, reassigned_visit)
    submission_id = complete_visit(sign_in(colleague), reassigned_visit).json["id"]

    detail = admin_client.get(f"/visits/{reassigned_visit.id}").json

    assert (detail["status"], detail["submission"]["id"]) == ("completed", submission_id)
    assert len(detail["submissions"]) == len(detail["verifications"]) == 2


def test_former_assignee_reads_nothing_of_the_colleagues_work(
    reassigned_visit, employee_client, sign_in, colleague
):
    verify_visit(sign_in(colleague), reassigned_visit, distance_m=900, mismatchRemark="Private")

    detail = employee_client.get(f"/visits/{reassigned_visit.id}").json

    assert (detail["verifyLat"], detail["verifications"], detail["mismatch"]) == (None, [], False)
    assert "verified" not in [event["kind"] for event in detail["history"]]


def test_former_assignee_does_not_read_the_colleagues_incomplete_reason(
    reassigned_visit, employee_client, sign_in, colleague
):
    report_incomplete(sign_in(colleague), reassigned_visit, reason="unsafe")

    response = employee_client.get(f"/visits/{reassigned_visit.id}")

    assert response.status_code == 200
    assert "unsafe" not in response.text


def test_assignee_does_not_read_the_former_assignees_incomplete_reason(
    reassigned_visit, employee_client, sign_in, colleague
):
    report_incomplete(employee_client, reassigned_visit, reason="unsafe")

    response = sign_in(colleague).get(f"/visits/{reassigned_visit.id}")

    assert response.status_code == 200
    assert "unsafe" not in response.text


def test_assignee_sees_in_the_history_that_an_admin_closed_the_visit(
    visit, admin_client, employee_client
):
    report_incomplete(admin_client, visit)

    history = employee_client.get(f"/visits/{visit.id}").json["history"]

    assert history[-1]["kind"] == "not_completed"


def test_reassigned_visit_without_work_leaves_the_list(reassigned_visit, employee_client):
    assert employee_client.get("/visits/mine", query_string=TODAY).json["items"] == []


def test_former_assignees_report_is_stored_and_leaves_the_visit_open(
    reassigned_visit, employee_client
):
    result = report_incomplete(employee_client, reassigned_visit, note="Shut").json

    assert (result["incompleteReport"]["note"], result["conflict"]["kind"]) == (
        "Shut",
        "reassigned",
    )
    assert reassigned_visit.is_open


def test_giving_the_visit_back_adopts_the_stored_work(
    reassigned_visit, employee, employee_client, admin_client
):
    complete_visit(employee_client, reassigned_visit)

    result = edit_visit(admin_client, reassigned_visit, assigneeId=employee.id).json

    assert (result["status"], result["hasConflict"]) == ("completed", False)
