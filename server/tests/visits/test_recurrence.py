from calendar import monthrange
from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from daymark.visits.series.recurrence import list_occurrence_dates

dates = st.dates(date(2024, 1, 1), date(2030, 12, 31))
intervals = st.integers(1, 6)
weekday_sets = st.sets(st.integers(1, 7), min_size=1).map(tuple)
offsets = st.integers(-30, 400).map(timedelta)


def list_days(first_day):
    return [first_day + timedelta(offset) for offset in range(90)]


@given(intervals, weekday_sets, dates, offsets)
def test_weekly_rule_has_the_weekdays_of_every_nth_week(interval, weekdays, starts_on, offset):
    days = list_days(starts_on + offset)
    first_monday = starts_on - timedelta(starts_on.weekday())

    occurrences = list_occurrence_dates("weekly", interval, weekdays, starts_on, days[0], days[-1])

    assert list(occurrences) == [
        day
        for day in days
        if day >= starts_on
        and day.isoweekday() in weekdays
        and (day - first_monday).days // 7 % interval == 0
    ]


@given(intervals, dates, offsets)
def test_monthly_rule_has_the_same_day_or_the_last_of_the_month(interval, starts_on, offset):
    days = list_days(starts_on + offset)

    occurrences = list_occurrence_dates("monthly", interval, (), starts_on, days[0], days[-1])

    assert list(occurrences) == [
        day
        for day in days
        if day >= starts_on
        and day.day == min(starts_on.day, monthrange(day.year, day.month)[1])
        and ((day.year - starts_on.year) * 12 + day.month - starts_on.month) % interval == 0
    ]


def test_monthly_rule_on_the_31st_occurs_in_february():
    start = date(2026, 1, 31)

    occurrences = list_occurrence_dates("monthly", 1, (), start, start, date(2026, 3, 31))

    assert occurrences == (start, date(2026, 2, 28), date(2026, 3, 31))
