import pytest
from sqlalchemy import select

from daymark.database import db
from daymark.office_logs.models import OfficeLog
from daymark.users.management.jobs import erase_late_uploads
from tests.factories.office_logs import OfficeLogFactory
from tests.factories.personal_tasks import TaskFactory
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.accounts import change_account, edit_user, refresh_session, request_reset
from tests.support.database import find_tables_containing
from tests.support.locations import SharingDevice, create_ping, parse_time
from tests.support.visit_steps import edit_visit, start_visit, submit_checklist, verify_visit


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(parse_time("12:00").timestamp())


@pytest.fixture
def employee():
    return UserFactory(name="Zuleika Quartermaine", email="zq.field@example.com")


@pytest.fixture
def completed_visit(admin_client, employee, employee_client):
    visit = VisitFactory()
    edit_visit(admin_client, visit, assigneeId=employee.id)
    position = {"lat": 12.3456789, "lng": 45.6789012}
    verify_visit(employee_client, visit, **position, mismatchRemark="Met at the depot")
    start_visit(employee_client, visit)
    submit_checklist(employee_client, visit)
    return visit


def test_no_table_keeps_the_name_address_positions_or_notes(
    admin_client, employee, employee_client, completed_visit
):
    device = SharingDevice(employee_client, parse_time("08:00"))
    device.upload(create_ping("11:59", lat=23.4567891, lng=56.7890123))
    TaskFactory(user_id=employee.id, title="Private task")
    OfficeLogFactory(user_id=employee.id, title="Private log")
    request_reset(employee_client, employee.email)
    employee_client.put("/users/me/deletion-request")
    values = ["Zuleika", "zq.field", "Private task", "Private log"]
    values += ["12.3456789", "45.6789012", "23.4567891", "56.7890123"]
    assert all(find_tables_containing(value) for value in values)

    change_account(admin_client, employee, "deletion")

    assert {value: find_tables_containing(value) for value in values} == {
        value: set() for value in values
    }
    assert find_tables_containing(str(employee.id)) == {
        "users",
        "visits",
        "visit_events",
        "verifications",
        "submissions",
    }


def test_visit_remains_under_deleted_user(admin_client, employee, completed_visit):
    change_account(admin_client, employee, "deletion")

    visit = admin_client.get(f"/visits/{completed_visit.id}").json

    assert (visit["assigneeName"], visit["status"]) == ("Deleted user", "completed")
    assert visit["submission"]["answers"]
    assert visit["verification"]["lat"] is None
    assert visit["history"][-1]["userName"] == "Deleted user"


def test_device_is_told_that_the_account_was_deleted(admin_client, employee, employee_client):
    change_account(admin_client, employee, "deletion")

    response = refresh_session(employee_client)

    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_records_of_a_colleague_remain(admin_client, employee):
    log_id = OfficeLogFactory(user_id=UserFactory().id).id

    change_account(admin_client, employee, "deletion")

    assert db.session.scalars(select(OfficeLog.id)).all() == [log_id]


def test_open_visits_block_the_deletion(admin_client, employee, employee_client):
    VisitFactory(assignee=employee)

    response = change_account(admin_client, employee, "deletion")

    assert response.json["code"] == "open_visits"
    assert employee_client.get("/users/me").json["state"] == "active"


def test_open_visits_can_be_reassigned(admin_client, employee):
    visit, colleague = VisitFactory(assignee=employee), UserFactory()

    change_account(admin_client, employee, "deletion", assigneeId=colleague.id)

    assert (visit.assignee_id, visit.status) == (colleague.id, "planned")


def test_open_visits_can_be_cancelled(admin_client, employee):
    visit = VisitFactory(assignee=employee)

    change_account(admin_client, employee, "deletion", shouldCancelVisits=True)

    assert (visit.status, employee.state) == ("cancelled", "deleted")


@pytest.mark.parametrize("path", ["/users", "/users?active=false", "/user-summaries"])
def test_deleted_user_is_in_no_list(admin_client, employee, path):
    change_account(admin_client, employee, "deletion")

    assert str(employee.id) not in admin_client.get(path).text


def test_deleted_user_cannot_be_restored(admin_client, employee):
    change_account(admin_client, employee, "deletion")

    assert change_account(admin_client, employee, "reactivation").status_code == 404
    assert edit_user(admin_client, employee, name="Zuleika").status_code == 404


def test_daily_job_erases_an_upload_that_raced_with_the_deletion(admin_client, employee):
    change_account(admin_client, employee, "deletion")
    OfficeLogFactory(user_id=employee.id)
    db.session.commit()

    erase_late_uploads.delay()

    assert db.session.scalar(select(OfficeLog)) is None


def test_repeated_deletion_request_keeps_its_first_time(employee_client):
    first_time = employee_client.put("/users/me/deletion-request").json["deletionRequestedAt"]

    second_time = employee_client.put("/users/me/deletion-request").json["deletionRequestedAt"]

    assert first_time is not None
    assert second_time == first_time


def test_deletion_request_can_be_withdrawn(employee, employee_client):
    employee_client.put("/users/me/deletion-request")

    employee_client.delete("/users/me/deletion-request")

    assert employee.deletion_requested_at is None
