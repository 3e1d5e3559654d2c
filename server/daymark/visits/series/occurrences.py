"""The occurrences of many series, as a table that SQL statements can join."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import ARRAY, Date, DateTime, Integer, Subquery, Uuid, func, literal, select
from sqlalchemy.sql.selectable import TableValuedAlias

from daymark.clock import get_current_time
from daymark.organization.service import get_organization
from daymark.organization.working_hours import ONE_DAY, get_instant, get_local_date
from daymark.visits.series.models import VisitSeries
from daymark.visits.series.recurrence import list_occurrence_dates

HORIZON = timedelta(days=28)


def get_today() -> date:
    return get_local_date(get_organization(), get_current_time())


def create_occurrence_table(series_list: Sequence[VisitSeries]) -> Subquery:
    """Return `(series_id, series_date, scheduled_start)` from `generated_through` to the horizon.

    Thousands of series share a few schedules, so each schedule is expanded and sent only once.
    """
    organization = get_organization()
    horizon = get_today() + HORIZON
    index_by_schedule: dict[tuple[Any, ...], int] = {}
    series_rows = []
    for series in series_list:
        rule = (series.frequency, series.interval, tuple(series.weekdays), series.starts_on)
        period = (series.generated_through + ONE_DAY, min(horizon, series.ends_on or horizon))
        schedule = (series.start_time, *rule, *period)
        index = index_by_schedule.setdefault(schedule, len(index_by_schedule))
        series_rows.append((index, series.id))
    date_rows = [
        (index, day, get_instant(organization, day, start_time))
        for (start_time, *arguments), index in index_by_schedule.items()
        for day in list_occurrence_dates(*arguments)
    ]

    ids = create_table(series_rows, schedule_index=Integer, series_id=Uuid)
    dates = create_table(
        date_rows, schedule_index=Integer, series_date=Date, scheduled_start=DateTime(timezone=True)
    )
    return (
        select(ids.c.series_id, dates.c.series_date, dates.c.scheduled_start)
        .join_from(ids, dates, ids.c.schedule_index == dates.c.schedule_index)
        .subquery()
    )


def create_table(rows: Sequence[tuple[Any, ...]], **column_types: Any) -> TableValuedAlias:
    arrays = [
        literal([row[index] for row in rows], ARRAY(column_type))
        for index, column_type in enumerate(column_types.values())
    ]
    return func.unnest(*arrays).table_valued(*column_types).render_derived()
