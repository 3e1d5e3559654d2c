"""Converts the organization's wall-clock days and working hours to UTC instants."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from daymark.organization.models import Organization

ONE_DAY = timedelta(days=1)


class Period(NamedTuple):
    """A half-open range of UTC instants."""

    start: datetime
    end: datetime


def get_local_date(organization: Organization, instant: datetime) -> date:
    return instant.astimezone(organization.zone).date()


def get_instant(organization: Organization, day: date, wall_time: time) -> datetime:
    return datetime.combine(day, wall_time, organization.zone).astimezone(UTC)


def get_day_period(organization: Organization, day: date) -> Period:
    """Return `day` from midnight to midnight, which is not always 24 hours."""
    return Period(
        get_instant(organization, day, time.min), get_instant(organization, day + ONE_DAY, time.min)
    )


def list_working_periods(
    organization: Organization, start: datetime, end: datetime
) -> list[Period]:
    """Return the whole working periods that contain any instant from `start` to `end`."""
    # An overnight period that contains `start` began on the previous day.
    first_day = get_local_date(organization, start) - ONE_DAY
    day_count = (get_local_date(organization, end) - first_day).days + 1
    days = (first_day + timedelta(days=offset) for offset in range(day_count))
    periods = (
        get_working_period(organization, day)
        for day in days
        if day.isoweekday() in organization.working_days
    )
    return [period for period in periods if period.end > start and period.start <= end]


def get_working_period(organization: Organization, day: date) -> Period:
    end_day = day + ONE_DAY if organization.work_end <= organization.work_start else day
    return Period(
        get_instant(organization, day, organization.work_start),
        get_instant(organization, end_day, organization.work_end),
    )
