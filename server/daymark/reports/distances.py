"""Distance by person and day, from the same measurements as the Activity screen."""

from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, exists, func, select

from daymark.database import db, match_any
from daymark.json_rows import select_json_rows
from daymark.locations.daily_distances import measure_outdated_days
from daymark.locations.models import DailyDistance
from daymark.pagination import Page, fetch_page
from daymark.reports.date_range import DateRange
from daymark.search import match_search
from daymark.users.models import USER_NAME_ORDER, User


def match_days(date_range: DateRange) -> ColumnElement[bool]:
    return DailyDistance.date.between(date_range.first_day, date_range.last_day)


def list_person_distances(query: dict[str, Any]) -> Page:
    """Return a page of the people who shared their location on a day of the range."""
    is_in_range = match_days(query["date_range"])
    statement = select(User.id).where(match_search(query["search"], User.name))
    sort_columns: list[Any] = [*USER_NAME_ORDER]
    if query["sort"].removeprefix("-") == "distanceM":
        # Only this order needs everyone measured. The name order measures one page.
        measure_outdated_days(is_in_range)
        total_m = func.sum(DailyDistance.distance_m, type_=BigInteger).label("total_m")
        totals = (
            select(DailyDistance.user_id, total_m)
            .where(is_in_range)
            .group_by(DailyDistance.user_id)
            .subquery()
        )
        statement = statement.join(totals, totals.c.user_id == User.id)
        sort_columns.insert(0, totals.c.total_m)
    else:
        statement = statement.where(exists().where(DailyDistance.user_id == User.id, is_in_range))
    page = fetch_page(
        statement,
        sort_columns,
        cursor=query["cursor"],
        limit=query["limit"],
        is_descending=query["sort"].startswith("-"),
    )
    return Page(describe_distances(page.items, is_in_range), page.next_cursor)


def describe_distances(
    user_ids: list[UUID], is_in_range: ColumnElement[bool]
) -> list[dict[str, Any]]:
    """Return each person's total and days, oldest day first, in the order of `user_ids`."""
    measure_outdated_days(is_in_range, match_any(DailyDistance.user_id, user_ids))
    days = (
        select(DailyDistance.date, DailyDistance.distance_m)
        .where(DailyDistance.user_id == User.id, is_in_range)
        .correlate(User)
        .order_by(DailyDistance.date)
    )
    statement = select(User.id, User.name, select_json_rows(days).label("days"))
    rows = db.session.execute(statement.where(match_any(User.id, user_ids))).mappings()
    people = {
        row["id"]: {**row, "distance_m": sum(day["distanceM"] for day in row["days"])}
        for row in rows
    }
    return [people[user_id] for user_id in user_ids]
