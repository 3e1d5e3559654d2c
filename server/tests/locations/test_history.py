from datetime import time

import pytest
from sqlalchemy import delete, func, select

from daymark.database import db
from daymark.locations.daily_distances import measure_outdated_days
from daymark.locations.jobs import delete_expired_pings, measure_daily_distances
from daymark.locations.models import DailyDistance, LiveLocation, LocationPing, SharingPeriod
from daymark.locations.sharing import delete_location_data
from tests.support.locations import MONDAY, create_ping, parse_time

FRIDAY = "2027-01-08"
THURSDAY = "2027-01-07"
EMPTY_PATH = {"distanceM": 0, "segments": [], "stops": [], "gaps": [], "isPurged": False}


@pytest.fixture
def get_path(device, employee):
    return lambda day=MONDAY: device.client.get(f"/users/{employee.id}/path?date={day}").json


def get_distances():
    measure_outdated_days()
    rows = db.session.execute(select(DailyDistance.date, DailyDistance.distance_m))
    return {row.date.isoformat(): row.distance_m for row in rows}


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_pings_uploaded_out_of_order_make_an_ordered_path(device, get_path):
    pings = [create_ping("10:00"), create_ping("10:01", 300), create_ping("10:02", 500)]
    for index in (2, 0, 1):
        device.upload(pings[index])

    path = get_path()

    assert [point["lat"] for point in path["segments"][0]] == [ping["lat"] for ping in pings]
    assert path["distanceM"] == 500


def test_a_day_without_pings_has_an_empty_path(get_path):
    assert get_path() == EMPTY_PATH


def test_line_and_distance_split_at_the_same_midnight(device, organization, get_path):
    organization.work_start, organization.work_end = time(22), time(6)
    device.upload(
        create_ping("23:50", 0, THURSDAY),
        create_ping("23:59:59", 1000, THURSDAY),
        create_ping("00:00", 1050, FRIDAY),
        create_ping("00:10", 1750, FRIDAY),
    )

    paths = [get_path(THURSDAY), get_path(FRIDAY)]

    assert [(len(path["segments"][0]), path["distanceM"]) for path in paths] == [
        (2, 1000),
        (2, 700),
    ]
    assert get_distances() == {THURSDAY: 1000, FRIDAY: 700}


def test_a_late_upload_updates_the_stored_distance(device, get_path):
    device.upload(create_ping("10:00"), create_ping("10:01", 300))
    measure_daily_distances()

    device.upload(create_ping("10:02", 900))

    assert get_distances() == {MONDAY: get_path()["distanceM"]} == {MONDAY: 900}


def test_a_ping_before_the_checkpoint_updates_the_stored_distance(device):
    device.upload(create_ping("10:01", 300), create_ping("10:02", 900))
    measure_daily_distances()

    device.upload(create_ping("10:00"))

    assert get_distances() == {MONDAY: 900}


def test_a_new_ping_is_measured_without_the_pings_before_the_checkpoint(device):
    device.upload(create_ping("10:00"), create_ping("10:01", 300))
    measure_daily_distances()
    db.session.execute(delete(LocationPing).where(LocationPing.recorded_at < parse_time("10:01")))

    device.upload(create_ping("10:02", 900))

    assert get_distances() == {MONDAY: 900}


def test_the_periodic_job_stores_the_distance(device):
    device.upload(create_ping("10:00"), create_ping("10:01", 300))

    measure_daily_distances()

    assert db.session.scalar(select(DailyDistance.distance_m)) == 300


def test_a_change_of_time_zone_keeps_path_and_distance_equal(device, organization, get_path):
    device.upload(create_ping("10:00", 0, FRIDAY), create_ping("10:01", 300, FRIDAY))

    organization.time_zone = "Pacific/Auckland"

    assert get_distances() == {FRIDAY: get_path(FRIDAY)["distanceM"]} == {FRIDAY: 300}


def test_retention_deletes_old_pings_and_keeps_their_distance(device, organization, get_path):
    for day in (THURSDAY, FRIDAY):
        device.upload(create_ping("10:00", 0, day), create_ping("10:01", 300, day))
    organization.ping_retention_days = 3
    db.session.commit()

    delete_expired_pings()

    assert count_rows(LocationPing) == 2
    assert get_path(THURSDAY) == EMPTY_PATH | {"distanceM": 300, "isPurged": True}
    assert get_distances() == {THURSDAY: 300, FRIDAY: 300}


def test_deleting_a_users_location_data_leaves_no_row(device, employee):
    device.upload(create_ping("10:00"))

    delete_location_data(employee.id)

    models = (LocationPing, LiveLocation, SharingPeriod, DailyDistance)
    assert [count_rows(model) for model in models] == [0, 0, 0, 0]
