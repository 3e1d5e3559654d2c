"""Distance by person and day, from the same measurements as the Activity screen."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Select, exists, func, select

from daymark.locations.history import list_daily_distances, measure_outdated_days
from daymark.locations.models import DailyDistance
from daymark.pagination import Page, fetch_page
from daymark.reports.date_range import DateRange
from daymark.search import match_search
from daymark.users.models import USER_NAME_ORDER, User


def select_people(date_range: DateRange) -> Select[User]:
    """Select the people who shared their location on a day of the range."""
    return select(User).where(
        exists().where(DailyDistance.user_id == User.id, match_days(date_range))
    )


def match_days(date_range: DateRange) -> ColumnElement[bool]:
    return DailyDistance.date.between(date_range.first_day, date_range.last_day)


def list_person_distances(query: dict[str, Any]) -> Page:
    date_range = query["date_range"]
    statement = select_people(date_range).where(match_search(query["search"], User.name))
    sort_columns: list[Any] = [*USER_NAME_ORDER]
    if query["sort"].removeprefix("-") == "distanceM":
        # Only this order needs everyone measured. The name order measures one page.
        measure_outdated_days(match_days(date_range))
        total_m = func.sum(DailyDistance.distance_m, type_=BigInteger).label("total_m")
        totals = (
            select(DailyDistance.user_id, total_m)
            .where(match_days(date_range))
            .group_by(DailyDistance.user_id)
            .subquery()
        )
        statement = statement.join(totals, totals.c.user_id == User.id)
        sort_columns.insert(0, totals.c.total_m)
    page = fetch_page(
        statement,
        sort_columns,
        cursor=query["cursor"],
        limit=query["limit"],
        is_descending=query["sort"].startswith("-"),
    )
    return Page(describe_distances(page.items, date_range), page.next_cursor)


def describe_distances(people: Sequence[User], date_range: DateRange) -> list[dict[str, Any]]:
    """Return each person's total and days, oldest day first."""
    user_ids = [person.id for person in people]
    days_by_user_id = defaultdict(list)
    rows = list_daily_distances(date_range.first_day, date_range.last_day, user_ids)
    for user_id, day, distance_m in sorted(rows, key=lambda row: row.date):
        days_by_user_id[user_id].append({"date": day, "distance_m": distance_m})
    return [
        {
            "id": person.id,
            "name": person.name,
            "email": person.email,
            "distance_m": sum(day["distance_m"] for day in days_by_user_id[person.id]),
            "days": days_by_user_id[person.id],
        }
        for person in people
    ]
