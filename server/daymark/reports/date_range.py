from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import ColumnElement

from daymark.organization.service import get_organization
from daymark.organization.working_hours import get_day_period
from daymark.visits.models import Visit


@dataclass(frozen=True)
class DateRange:
    """An inclusive range of days in the organization's time zone."""

    first_day: date
    last_day: date

    def list_days(self) -> list[date]:
        day_count = (self.last_day - self.first_day).days + 1
        return [self.first_day + timedelta(days=offset) for offset in range(day_count)]

    def match_visits(self) -> ColumnElement[bool]:
        """Return the condition for the visits that are scheduled in the range."""
        organization = get_organization()
        start = get_day_period(organization, self.first_day).start
        end = get_day_period(organization, self.last_day).end
        return (Visit.scheduled_start >= start) & (Visit.scheduled_start < end)
