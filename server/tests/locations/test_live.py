from datetime import datetime

import pytest
from sqlalchemy import select, update

from daymark.auth.models import AuthSession
from daymark.database import db
from daymark.locations.models import LiveLocation
from daymark.locations.sharing import end_sharing
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.locations import SharingDevice, create_ping, parse_time


def list_positions(client):
    return client.get("/live").json["items"]


def list_reasons(client):
    return [person["reason"] for person in client.get("/live").json["notSharing"]]


def test_a_teammate_sees_the_latest_position_and_the_server_time(device, employee, sign_in):
    ping = create_ping("11:59", north_m=200)
    device.upload(ping)

    live = sign_in(UserFactory()).get("/live").json

    [position] = live["items"]
    assert (position["name"], position["lat"]) == (employee.name, ping["lat"])
    assert position["state"] == "travelling"
    assert datetime.fromisoformat(live["serverTime"]) == parse_time("12:00")


def test_an_older_ping_does_not_replace_the_position(device):
    for wall_time in ("10:02", "10:00", "10:01"):
        device.upload(create_ping(wall_time))

    [position] = list_positions(device.client)

    assert datetime.fromisoformat(position["recordedAt"]) == parse_time("10:02")


def test_a_position_names_the_visit_in_progress(device, employee):
    visit = VisitFactory(assignee=employee, status="in_progress", verified_at=parse_time("11:45"))
    device.upload(create_ping("11:59"))

    [position] = list_positions(device.client)

    assert (position["state"], position["siteName"]) == ("on_site", visit.site.name)
    assert position["currentVisitId"] == str(visit.id)


def test_a_visit_left_unfinished_last_week_is_not_current(device, employee):
    verified_at = parse_time("11:45", day="2027-01-08")
    VisitFactory(assignee=employee, status="in_progress", verified_at=verified_at)
    device.upload(create_ping("11:59"))

    assert list_positions(device.client)[0]["siteName"] is None


def test_a_position_shows_office_work(device):
    device.upload(create_ping("11:59"), isOfficeWork=True)

    assert list_positions(device.client)[0]["state"] == "office_work"


@pytest.mark.parametrize("reason", ["paused", "permission_needed"])
def test_ending_a_period_removes_the_position_and_tells_admins_why(device, admin_client, reason):
    device.upload(create_ping("11:00"))

    device.end_sharing("11:30", reason)

    [person] = admin_client.get("/live").json["notSharing"]
    assert person["reason"] == reason
    assert datetime.fromisoformat(person["since"]) == parse_time("11:30")
    assert db.session.scalar(select(LiveLocation)) is None


def test_a_backlog_uploaded_after_a_pause_does_not_restore_the_position(device):
    device.end_sharing("11:30")

    device.upload(create_ping("11:29"))

    assert list_positions(device.client) == []


def test_signing_out_removes_the_position(device, admin_client):
    device.upload(create_ping("11:59"))

    device.sign_out()

    assert (list_positions(admin_client), list_reasons(admin_client)) == ([], ["signed_out"])


def test_signing_out_elsewhere_does_not_stop_this_device(device, employee, sign_in):
    SharingDevice(sign_in(employee), parse_time("11:00")).sign_out()

    device.upload(create_ping("12:01"))

    assert len(list_positions(device.client)) == 1


def test_a_revoked_session_hides_the_position(device, employee, admin_client):
    device.upload(create_ping("11:59"))

    revocation = update(AuthSession).values(revoked_at=parse_time("12:00"))
    db.session.execute(revocation.filter_by(user_id=employee.id))

    assert (list_positions(admin_client), list_reasons(admin_client)) == ([], ["signed_out"])


def test_deactivation_hides_the_person(device, employee, admin_client):
    device.upload(create_ping("11:59"))

    employee.active = False

    assert (list_positions(admin_client), list_reasons(admin_client)) == ([], [])


def test_ending_all_of_a_users_sharing_removes_the_position(device, employee):
    device.upload(create_ping("11:59"))

    end_sharing(employee.id)

    assert list_positions(device.client) == []


@pytest.mark.parametrize(
    ("now", "expected_reason"),
    [(parse_time("18:00"), "outside_hours"), (parse_time("08:00", "2027-01-12"), "no_position")],
)
def test_the_position_ends_with_the_working_day(
    device, admin, sign_in, clock, now, expected_reason
):
    device.upload(create_ping("11:59"))

    clock.move_to(now.timestamp())

    admin_client = sign_in(admin)
    assert (list_positions(admin_client), list_reasons(admin_client)) == ([], [expected_reason])


def test_admins_see_an_employee_who_never_turned_sharing_on(employee, admin_client):
    assert list_reasons(admin_client) == ["not_started"]


def test_employees_do_not_learn_who_is_not_sharing(device, sign_in):
    device.end_sharing("11:30")

    assert list_reasons(sign_in(UserFactory())) == []


def test_the_query_count_does_not_grow_with_the_team(device, admin_client, sign_in, count_queries):
    device.upload(create_ping("11:59"))
    small_count = count_queries(lambda: admin_client.get("/live"))
    for user in UserFactory.create_batch(3):
        SharingDevice(sign_in(user), parse_time("09:00")).upload(create_ping("11:59"))
    UserFactory.create_batch(3)

    assert count_queries(lambda: admin_client.get("/live")) == small_count
