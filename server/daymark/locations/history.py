"""Reads a user's recorded pings, paths and daily distances."""

from collections.abc import Collection, Sequence
from datetime import UTC, date, datetime, time
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, select, update

from daymark.database import db
from daymark.locations.models import DailyDistance, LocationPing
from daymark.locations.path import Path, Ping, build_path, measure_path_distance_m
from daymark.organization.working_hours import ONE_DAY
from daymark.pagination import Page, fetch_page


def list_pings(user_id: UUID, day: date, *, cursor: str | None, limit: int) -> Page:
    statement = select(LocationPing).where(*match_day(user_id, day))
    return fetch_page(statement, [LocationPing.recorded_at], cursor=cursor, limit=limit)


def get_daily_path(user_id: UUID, day: date) -> Path:
    stored_day = db.session.get(DailyDistance, (user_id, day))
    if stored_day is not None and stored_day.is_purged:
        return Path(stored_day.distance_m, segments=[], stops=[], gaps=[], is_purged=True)
    return build_path(read_pings(user_id, day))


def list_daily_distances(
    first_day: date, last_day: date, user_ids: Collection[UUID] | None = None
) -> Sequence[Row[UUID, date, int]]:
    """Return `(user_id, date, distance_m)` for each day with pings, equal to that day's path."""
    conditions = [DailyDistance.date.between(first_day, last_day)]
    if user_ids is not None:
        conditions.append(DailyDistance.user_id.in_(user_ids))
    measure_outdated_days(*conditions)
    columns = (DailyDistance.user_id, DailyDistance.date, DailyDistance.distance_m)
    return db.session.execute(select(*columns).where(*conditions)).all()


def measure_outdated_days(*conditions: ColumnElement[bool]) -> None:
    """Measure the days that match `conditions` and gained pings since their last measurement.

    A ping that arrives meanwhile leaves the two counts different, so no lock is needed.
    """
    outdated_days = db.session.execute(
        select(DailyDistance.user_id, DailyDistance.date)
        .where(DailyDistance.ping_count != DailyDistance.measured_ping_count)
        .where(~DailyDistance.is_purged, *conditions)
        .order_by(DailyDistance.user_id, DailyDistance.date)
    ).all()
    measurements = [measure_day(user_id, day) for user_id, day in outdated_days]
    if measurements:
        db.session.execute(update(DailyDistance), measurements)


def measure_day(user_id: UUID, day: date) -> dict[str, Any]:
    pings = read_pings(user_id, day)
    return {
        "user_id": user_id,
        "date": day,
        "distance_m": measure_path_distance_m(pings),
        "measured_ping_count": len(pings),
    }


def read_pings(user_id: UUID, day: date) -> list[Ping]:
    statement = select(
        LocationPing.lat, LocationPing.lng, LocationPing.accuracy_m, LocationPing.recorded_at
    ).where(*match_day(user_id, day))
    return [Ping(*row) for row in db.session.execute(statement)]


def match_day(user_id: UUID, day: date) -> list[ColumnElement[bool]]:
    # The range contains `day` in every time zone, and lets the query use the primary key.
    utc_midnight = datetime.combine(day, time.min, UTC)
    return [
        LocationPing.user_id == user_id,
        LocationPing.recorded_at.between(utc_midnight - ONE_DAY, utc_midnight + 2 * ONE_DAY),
        LocationPing.local_date == day,
    ]
