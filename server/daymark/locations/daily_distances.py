"""Keeps each day's stored distance equal to the distance of that day's path."""

from collections.abc import Iterator
from datetime import date, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true

from daymark.database import db, match_any, update_rows
from daymark.locations.checkpoints import Checkpoint, advance_checkpoint, create_checkpoint
from daymark.locations.history import PING_COLUMNS, read_pings
from daymark.locations.models import DailyDistance, LocationPing
from daymark.locations.path import Ping

IS_OUTDATED = (
    DailyDistance.ping_count != DailyDistance.measured_ping_count
) & ~DailyDistance.is_purged
# The pings of one local date lie within this interval, even if the time zone changed.
MAX_DAY_LENGTH = timedelta(days=3)
# Bounds the memory when many pings have arrived since the checkpoints.
DAY_BATCH_SIZE = 250


class OutdatedDay(NamedTuple):
    user_id: UUID
    date: date
    ping_count: int
    checkpoint: Checkpoint
    # The pings from the checkpoint on, or none without a checkpoint.
    latest_pings: list[Ping]


def measure_outdated_days(*conditions: ColumnElement[bool]) -> None:
    """Measure the days that match `conditions` and gained pings since their last measurement.

    A ping that arrives meanwhile leaves the two counts different, so measuring needs no lock.
    """
    measurements = [measure_day(day) for day in read_outdated_days(*conditions)]
    if measurements:
        lock_days(measurements)
        update_rows(DailyDistance, measurements)


def read_outdated_days(*conditions: ColumnElement[bool]) -> Iterator[OutdatedDay]:
    ping_arrays = (
        select(*(func.array_agg(column).label(column.name) for column in PING_COLUMNS))
        .where(
            LocationPing.user_id == DailyDistance.user_id,
            LocationPing.recorded_at >= DailyDistance.checkpoint_at,
            LocationPing.recorded_at < DailyDistance.checkpoint_at + MAX_DAY_LENGTH,
            LocationPing.local_date == DailyDistance.date,
        )
        .lateral()
    )
    statement = (
        select(
            DailyDistance.user_id,
            DailyDistance.date,
            DailyDistance.ping_count,
            DailyDistance.checkpoint_at,
            DailyDistance.checkpoint_distance_m,
            DailyDistance.checkpoint_ping_count,
            ping_arrays,
        )
        .join_from(DailyDistance, ping_arrays, true())
        .where(IS_OUTDATED, *conditions)
        .execution_options(yield_per=DAY_BATCH_SIZE)
    )
    for row in db.session.execute(statement):
        checkpoint = Checkpoint(
            row.checkpoint_at, row.checkpoint_distance_m, row.checkpoint_ping_count
        )
        pings = map(Ping, row.lat, row.lng, row.accuracy_m, row.recorded_at) if row.lat else []
        yield OutdatedDay(row.user_id, row.date, row.ping_count, checkpoint, list(pings))


def measure_day(day: OutdatedDay) -> dict[str, Any]:
    ping_count = day.checkpoint.earlier_ping_count + len(day.latest_pings)
    # The counts differ when a late upload has added a ping before the checkpoint.
    can_continue = ping_count == day.ping_count
    checkpoint = advance_checkpoint(day.checkpoint, day.latest_pings) if can_continue else None
    if checkpoint is None:
        pings = read_pings(day.user_id, day.date)
        checkpoint, ping_count = create_checkpoint(pings), len(pings)
    return {
        "user_id": day.user_id,
        "date": day.date,
        "distance_m": round(checkpoint.distance_m),
        "measured_ping_count": ping_count,
        "checkpoint_at": checkpoint.recorded_at,
        "checkpoint_distance_m": checkpoint.distance_m,
        "checkpoint_ping_count": checkpoint.earlier_ping_count,
    }


def lock_days(measurements: list[dict[str, Any]]) -> None:
    """Lock in the order that uploads use. The update's own order could cause a deadlock."""
    db.session.execute(
        select(DailyDistance.date)
        .where(
            match_any(DailyDistance.user_id, {row["user_id"] for row in measurements}),
            match_any(DailyDistance.date, {row["date"] for row in measurements}),
        )
        .order_by(DailyDistance.user_id, DailyDistance.date)
        .with_for_update()
    )
