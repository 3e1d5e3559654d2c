from datetime import time

import pytest
from sqlalchemy import func, select

from daymark.database import db
from daymark.locations.models import LocationPing
from tests.support.locations import MONDAY, SharingDevice, create_ping, parse_time


def count_pings():
    return db.session.scalar(select(func.count()).select_from(LocationPing))


def get_dropped(response):
    return {reason: count for reason, count in response.json["dropped"].items() if count}


def test_a_batch_with_a_repeated_ping_sent_twice_stores_two_rows(device):
    batch = [create_ping("10:00"), create_ping("10:00"), create_ping("10:01")]

    first_response, second_response = device.upload(*batch), device.upload(*batch)

    assert count_pings() == 2
    assert (first_response.json["accepted"], get_dropped(first_response)) == (2, {"duplicate": 1})
    assert (second_response.json["accepted"], get_dropped(second_response)) == (0, {"duplicate": 3})


@pytest.mark.parametrize(
    ("ping", "expected_reason"),
    [
        (create_ping("10:01", lat=91), "invalid"),
        (create_ping("10:01", lng=-181), "invalid"),
        (create_ping("10:01", lat=0, lng=0), "invalid"),
        (create_ping("10:01", lat="NaN"), "invalid"),
        (create_ping("10:01", accuracyM=-1), "invalid"),
        (create_ping("10:01", accuracyM=100.1), "inaccurate"),
        (create_ping("12:05:01"), "future"),
        (create_ping("10:01", recordedAt="9999-12-31T23:59:59-12:00"), "future"),
        (create_ping("10:01", recordedAt="0001-01-01T00:00:00+12:00"), "expired"),
        (create_ping("10:01", day="2026-10-12"), "expired"),
        (create_ping("07:59:59"), "outsideHours"),
        (create_ping("18:00", day="2027-01-08"), "outsideHours"),
        (create_ping("10:00", day="2027-01-10"), "outsideHours"),
    ],
)
def test_a_bad_ping_is_dropped_without_failing_its_batch(device, ping, expected_reason):
    response = device.upload(create_ping("10:00"), ping)

    assert (count_pings(), get_dropped(response)) == (1, {expected_reason: 1})


def test_pings_at_the_limits_are_stored(device):
    pings = [create_ping("08:00"), create_ping("12:05"), create_ping("10:00", accuracyM=100)]

    assert device.upload(*pings).json["accepted"] == 3


def test_overnight_hours_accept_a_ping_after_midnight(device, organization):
    organization.work_start, organization.work_end = time(22), time(6)

    response = device.upload(create_ping("02:00", day="2027-01-09"), create_ping("10:00"))

    assert (count_pings(), get_dropped(response)) == (1, {"outsideHours": 1})


def test_nothing_is_stored_before_sharing_is_turned_on(employee_client):
    response = employee_client.post("/pings", json={"pings": [create_ping("10:00")]})

    assert (count_pings(), get_dropped(response)) == (0, {"notSharing": 1})


def test_a_backlog_keeps_only_the_pings_outside_a_pause(device):
    device.end_sharing("10:00")
    device.start_sharing(parse_time("11:00"))

    response = device.upload(create_ping("09:59"), create_ping("10:30"), create_ping("11:01"))

    assert (count_pings(), get_dropped(response)) == (2, {"notSharing": 1})


def test_a_backlog_keeps_only_the_pings_before_a_sign_out(device, employee, sign_in, clock):
    device.sign_out()
    clock.move_to(parse_time("13:00").timestamp())
    next_device = SharingDevice(sign_in(employee), parse_time("13:00"))

    response = next_device.upload(create_ping("11:59"), create_ping("12:30"))

    assert (count_pings(), get_dropped(response)) == (1, {"notSharing": 1})


def test_a_replayed_start_does_not_reopen_a_period(device):
    device.end_sharing("10:00")

    response = device.client.put(device.period_path, json=device.period)

    assert response.json["endReason"] == "paused"


def test_an_offline_pause_takes_effect_before_a_later_sign_out(device, employee, sign_in):
    device.sign_out()
    device.client = sign_in(employee)
    device.end_sharing("10:00")

    assert get_dropped(device.upload(create_ping("11:00"))) == {"notSharing": 1}


def test_an_end_without_a_reason_is_refused(device):
    body = device.period | {"endedAt": parse_time("10:00").isoformat()}

    assert device.client.put(device.period_path, json=body).status_code == 422


@pytest.mark.parametrize(
    "overrides",
    [{"lat": True}, {"lat": 10**400}, {"recordedAt": f"{MONDAY}T10:00"}, {"altitude": 3}],
    ids=["boolean", "huge integer", "no offset", "unknown key"],
)
def test_a_malformed_ping_is_refused_with_its_field(device, overrides):
    response = device.upload(create_ping("10:00") | overrides)

    assert list(response.json["fields"]) == [f"pings.0.{name}" for name in overrides]


def test_a_batch_over_the_limit_is_refused_with_the_limit(device):
    response = device.upload(*[create_ping("10:00")] * 1001)

    assert response.status_code == 422
    assert "1000" in response.json["fields"]["pings"]


def test_an_empty_batch_succeeds(device):
    assert device.upload().json["accepted"] == 0


def test_the_query_count_does_not_grow_with_the_batch(device, organization, count_queries):
    pings = [create_ping(f"10:{minute:02}") for minute in range(60)]

    small_count = count_queries(lambda: device.upload(pings[0]))

    assert count_queries(lambda: device.upload(*pings)) == small_count


def test_an_employee_pages_through_their_own_pings(device, employee):
    device.upload(create_ping("10:01", lng=-73), create_ping("10:00"))
    path = f"/users/{employee.id}/pings?date={MONDAY}&limit=1"

    first_page = device.client.get(path).json
    second_page = device.client.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert [ping["lng"] for ping in first_page["items"] + second_page["items"]] == [-74, -73]
