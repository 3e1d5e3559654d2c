"""Reads a user's recorded pings and paths."""

from datetime import UTC, date, datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, select

from daymark.database import db
from daymark.locations.models import DailyDistance, LocationPing
from daymark.locations.path import Path, Ping, build_path
from daymark.organization.working_hours import ONE_DAY
from daymark.pagination import Page, fetch_page

PING_COLUMNS = [LocationPing.__table__.c[name] for name in Ping._fields]


def list_pings(user_id: UUID, day: date, *, cursor: str | None, limit: int) -> Page:
    statement = select(LocationPing).where(*match_day(user_id, day))
    return fetch_page(statement, [LocationPing.recorded_at], cursor=cursor, limit=limit)


def get_daily_path(user_id: UUID, day: date) -> Path:
    stored_day = db.session.get(DailyDistance, (user_id, day))
    if stored_day is not None and stored_day.is_purged:
        return Path(stored_day.distance_m, segments=[], stops=[], gaps=[], is_purged=True)
    return build_path(read_pings(user_id, day))


def read_pings(user_id: UUID, day: date) -> list[Ping]:
    statement = select(*PING_COLUMNS).where(*match_day(user_id, day))
    return [Ping(*row) for row in db.session.execute(statement)]


def match_day(user_id: UUID, day: date) -> list[ColumnElement[bool]]:
    # The range contains `day` in every time zone, and lets the query use the primary key.
    utc_midnight = datetime.combine(day, time.min, UTC)
    return [
        LocationPing.user_id == user_id,
        LocationPing.recorded_at.between(utc_midnight - ONE_DAY, utc_midnight + 2 * ONE_DAY),
        LocationPing.local_date == day,
    ]
