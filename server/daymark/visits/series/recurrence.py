"""The dates on which a series occurs."""

from datetime import date, datetime, time

from dateutil.rrule import MO, MONTHLY, WEEKLY, rrule

from daymark.visits.series.models import Frequency


def list_occurrence_dates(
    frequency: Frequency,
    interval: int,
    weekdays: tuple[int, ...],
    starts_on: date,
    first_day: date,
    last_day: date,
) -> tuple[date, ...]:
    """Return the dates from `first_day` to `last_day`, both included."""
    start = datetime.combine(starts_on, time.min)
    if frequency == "weekly":
        rule = rrule(WEEKLY, start, interval, wkst=MO, byweekday=[day - 1 for day in weekdays])
    else:
        # The earlier of the two days, so that the 31st becomes the last day of a shorter month.
        rule = rrule(MONTHLY, start, interval, bymonthday=(starts_on.day, -1), bysetpos=1)
    occurrences = rule.between(
        datetime.combine(first_day, time.min), datetime.combine(last_day, time.min), inc=True
    )
    return tuple(occurrence.date() for occurrence in occurrences)
