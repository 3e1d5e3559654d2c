import pytest

from tests.factories.checklists import TemplateFactory
from tests.factories.photos import create_photo
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.visit_steps import (
    cancel_visit,
    complete_visit,
    edit_visit,
    report_incomplete,
    verify_visit,
)

NEW_START = "2026-03-05T14:00:00+00:00"


def test_planned_visit_is_changed_in_place(visit, admin_client):
    colleague = UserFactory()

    result = edit_visit(admin_client, visit, scheduledStart=NEW_START, assigneeId=colleague.id).json

    assert (result["id"], result["scheduledStart"]) == (str(visit.id), NEW_START)
    assert result["assigneeName"] == colleague.name


def test_edit_from_a_stale_copy_is_refused(visit, admin_client):
    stale_updated_at = visit.updated_at.isoformat()
    edit_visit(admin_client, visit, notes="First")

    response = edit_visit(admin_client, visit, notes="Second", updatedAt=stale_updated_at)

    assert (response.json["code"], visit.notes) == ("stale_record", "First")


def test_moving_a_verified_visit_replaces_it(visit, employee_client, admin_client):
    verify_visit(employee_client, visit)

    result = edit_visit(admin_client, visit, scheduledStart=NEW_START).json

    assert (result["status"], result["verification"]) == ("planned", None)
    assert (visit.status, str(visit.replaced_by_id)) == ("cancelled", result["id"])


def test_unchanged_values_do_not_replace_a_verified_visit(visit, employee_client, admin_client):
    verify_visit(employee_client, visit)

    result = edit_visit(admin_client, visit, assigneeId=visit.assignee_id, notes="Ring twice").json

    assert (result["id"], result["status"]) == (str(visit.id), "verified")


def test_changing_the_template_replaces_the_visit(visit, admin_client):
    template = TemplateFactory()

    result = edit_visit(admin_client, visit, templateId=template.id).json

    assert (result["templateId"], visit.status) == (str(template.id), "cancelled")


def test_started_visit_takes_only_notes(started_visit, admin_client):
    assert edit_visit(admin_client, started_visit, notes="Call me").status_code == 200
    assert edit_visit(admin_client, started_visit, scheduledStart=NEW_START).status_code == 409


def test_completed_visit_is_read_only(admin_client):
    visit = VisitFactory(is_completed=True)

    assert edit_visit(admin_client, visit, notes="Late note").json["code"] == "visit_completed"


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("planned", "cancelled"),
        ("verified", "cancelled"),
        ("cancelled", "cancelled"),
        ("in_progress", None),
    ],
)
def test_only_a_visit_that_has_not_started_is_cancelled(status, expected_status, admin_client):
    assert cancel_visit(admin_client, VisitFactory(status=status)).json.get("status") == (
        expected_status
    )


def test_history_shows_who_changed_what_under_current_names(visit, admin, admin_client, employee):
    colleague = UserFactory()
    edit_visit(admin_client, visit, scheduledStart=NEW_START, assigneeId=colleague.id, notes="x")
    employee.name = "Deleted user"

    history = admin_client.get(f"/visits/{visit.id}").json["history"]

    assert [event["kind"] for event in history] == ["created", "moved", "reassigned", "edited"]
    assert (history[1]["userName"], history[1]["details"]["to"]) == (admin.name, NEW_START)
    assert history[2]["details"]["fromUserName"] == "Deleted user"


def test_reassignment_notifies_both_assignees_and_no_colleague(
    visit, admin_client, employee_client, sign_in, connect_socket
):
    colleague = UserFactory()
    clients = (employee_client, sign_in(colleague), sign_in(UserFactory()))
    sockets = [connect_socket(client) for client in clients]

    edit_visit(admin_client, visit, assigneeId=colleague.id)

    assert [len(socket.get_received()) for socket in sockets] == [1, 1, 0]


def test_incomplete_report_keeps_the_status(started_visit, employee, employee_client):
    photo_key = create_photo(employee)

    result = report_incomplete(employee_client, started_visit, note="Shut", photoKey=photo_key).json

    assert (result["status"], result["incompleteReason"]) == ("in_progress", "site_closed")
    assert result["incompleteReport"]["photoKey"] == photo_key
    assert employee_client.get("/visits?status=open").json["items"] == []


def test_incomplete_report_replays_but_does_not_change(visit, employee_client):
    report_incomplete(employee_client, visit)

    assert report_incomplete(employee_client, visit).json["conflict"] is None
    assert report_incomplete(employee_client, visit, reason="unsafe").status_code == 409


def test_assignee_reads_an_admins_report_and_its_photo(visit, admin, admin_client, employee_client):
    report_incomplete(admin_client, visit, photoKey=create_photo(admin))

    report = employee_client.get(f"/visits/{visit.id}").json["incompleteReport"]

    assert report["userId"] == str(admin.id)
    assert employee_client.get(f"/photos/{report['photoKey']}").status_code == 200


def test_completed_visit_takes_no_incomplete_report(visit, employee_client, admin_client):
    complete_visit(employee_client, visit)

    for client in (employee_client, admin_client):
        assert report_incomplete(client, visit).json["code"] == "visit_completed"
