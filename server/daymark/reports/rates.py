"""Completion, on-time and mismatch rates. Cancelled visits count in none of them."""

from typing import Any

from sqlalchemy import (
    ARRAY,
    DateTime,
    Double,
    Select,
    String,
    Subquery,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.orm import Bundle

from daymark.database import db
from daymark.organization.service import get_organization
from daymark.organization.working_hours import get_day_period
from daymark.pagination import Page, fetch_page
from daymark.reports.date_range import DateRange
from daymark.search import match_search
from daymark.sites.models import Site
from daymark.users.models import User
from daymark.visits.filters import LATE_THRESHOLD, get_start_of_today
from daymark.visits.models import Visit

# The numerator and the denominator of each rate.
RATE_TERMS = {
    "completion_rate": ("completed_count", "due_count"),
    "on_time_rate": ("on_time_count", "verified_count"),
    "mismatch_rate": ("mismatch_count", "verified_count"),
}
SORTED_RATES = {
    "completionRate": "completion_rate",
    "onTimeRate": "on_time_rate",
    "mismatchRate": "mismatch_rate",
}


def count_visits(date_range: DateRange, group_column: Any) -> Subquery:
    """Return the visit counts for each value of `group_column`, which is named `group_key`."""
    # An open visit does not lower the completion rate until its day is over.
    upcoming_count = func.count().filter(
        Visit.scheduled_start >= get_start_of_today(), Visit.is_open
    )
    is_on_time = Visit.verified_at <= Visit.scheduled_start + LATE_THRESHOLD
    return (
        select(
            group_column.label("group_key"),
            (func.count() - upcoming_count).label("due_count"),
            func.count(Visit.completed_at).label("completed_count"),
            upcoming_count.label("upcoming_count"),
            func.count(Visit.verified_at).label("verified_count"),
            func.count().filter(is_on_time).label("on_time_count"),
            func.count().filter(Visit.mismatch).label("mismatch_count"),
        )
        .where(date_range.match_visits(), Visit.status != "cancelled")
        .group_by("group_key")
        .subquery()
    )


def add_rates(counts: dict[str, Any]) -> dict[str, Any]:
    return counts | {
        name: counts[numerator] / counts[denominator] if counts[denominator] else None
        for name, (numerator, denominator) in RATE_TERMS.items()
    }


def summarize_rates(date_range: DateRange) -> dict[str, Any]:
    """Return the rates of the whole range and of each of its days."""
    organization, days = get_organization(), date_range.list_days()
    day_starts = [get_day_period(organization, day).start for day in days]
    # A binary search, which is much faster than converting each visit's time to the local date.
    day_number = func.width_bucket(
        Visit.scheduled_start, literal(day_starts, ARRAY(DateTime(timezone=True)))
    )
    counts = count_visits(date_range, day_number)
    results = db.session.execute(select(counts)).mappings()
    rows = {days[row["group_key"] - 1]: dict(row) for row in results}
    zeros = {column.name: 0 for column in counts.c if column is not counts.c.group_key}
    return {
        "totals": add_rates({name: sum(row[name] for row in rows.values()) for name in zeros}),
        "days": [add_rates(rows.get(day, zeros)) | {"date": day} for day in days],
    }


def list_person_rates(query: dict[str, Any]) -> Page:
    return list_rates(query, User, Visit.assignee_id, [User.name])


def list_site_rates(query: dict[str, Any]) -> Page:
    return list_rates(query, Site, Visit.site_id, [Site.name, Site.address])


def list_rates(
    query: dict[str, Any], model: type[User | Site], group_column: Any, text_columns: list[Any]
) -> Page:
    """Return a page of the `model` records that have visits in the range, with their rates."""
    counts = count_visits(query["date_range"], group_column)
    statement: Select[Any] = (
        select(Bundle("row", model.id, *text_columns, *counts.c))
        .join_from(counts, model, model.id == counts.c.group_key)
        .where(match_search(query["search"], *text_columns))
    )
    page = fetch_page(
        statement,
        [*list_sort_columns(query["sort"], counts), func.lower(model.name, type_=String), model.id],
        cursor=query["cursor"],
        limit=query["limit"],
        is_descending=query["sort"].startswith("-"),
    )
    return Page([add_rates(row._asdict()) for row in page.items], page.next_cursor)


def list_sort_columns(sort: str, counts: Subquery) -> list[Any]:
    """Return the sort columns that precede the name."""
    sort_key = sort.removeprefix("-")
    if sort_key == "name":
        return []
    if sort_key == "dueCount":
        return [counts.c.due_count]
    numerator, denominator = (counts.c[name] for name in RATE_TERMS[SORTED_RATES[sort_key]])
    # A value outside 0 to 1 sorts an undefined rate last in either direction.
    undefined_rate = -1 if sort.startswith("-") else 2
    rate = cast(numerator, Double) / func.nullif(cast(denominator, Double), 0, type_=Double)
    return [func.coalesce(rate, undefined_rate, type_=Double)]
