from datetime import date, datetime, time, timedelta

import pytest

from daymark.organization.working_hours import get_day_period, list_working_periods


def is_working_time(organization, timestamp):
    instant = datetime.fromisoformat(timestamp)
    return bool(list_working_periods(organization, instant, instant))


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-01-11T07:59-05:00", False),
        ("2027-01-11T08:00-05:00", True),
        ("2027-01-11T17:59-05:00", True),
        ("2027-01-11T18:00-05:00", False),
        ("2027-01-10T12:00-05:00", False),
        ("2027-07-12T08:00-04:00", True),
    ],
)
def test_working_time_follows_the_local_clock(organization, timestamp, expected):
    assert is_working_time(organization, timestamp) == expected


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [("2027-01-16T05:00-05:00", True), ("2027-01-11T05:00-05:00", False)],
    ids=["saturday morning", "monday morning"],
)
def test_overnight_period_belongs_to_the_day_it_starts(organization, timestamp, expected):
    organization.work_start, organization.work_end = time(22), time(6)

    assert is_working_time(organization, timestamp) == expected


def test_day_is_23_hours_when_daylight_saving_starts(organization):
    period = get_day_period(organization, date(2027, 3, 14))

    assert period.end - period.start == timedelta(hours=23)
