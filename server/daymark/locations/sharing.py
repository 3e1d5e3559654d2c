"""Records when each device had sharing on."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from daymark.clock import get_current_time
from daymark.database import db
from daymark.errors import NotFoundError
from daymark.locations.live_push import announce_live_change
from daymark.locations.models import (
    DailyDistance,
    EndReason,
    LiveLocation,
    LocationPing,
    SharingPeriod,
)


def save_sharing_period(
    user_id: UUID, session_id: UUID, period_id: UUID, values: Mapping[str, Any]
) -> SharingPeriod:
    """Create or update a period. The earliest end wins, so a replay never reopens one."""
    db.session.execute(
        insert(SharingPeriod)
        .values(id=period_id, user_id=user_id, session_id=session_id, **values)
        .on_conflict_do_nothing()
    )
    period = db.session.get_one(SharingPeriod, period_id, with_for_update=True)
    if period.user_id != user_id:
        raise NotFoundError()

    period.session_id = session_id
    period.started_at = min(period.started_at, values["started_at"])
    ended_at = values.get("ended_at")
    if ended_at is not None and (period.ended_at is None or ended_at < period.ended_at):
        period.ended_at, period.end_reason = ended_at, values["end_reason"]
    db.session.flush()
    remove_ended_position(user_id)
    return period


def end_sharing(user_id: UUID, session_id: UUID | None = None) -> None:
    """End the sharing of one session, or of all of the user's, and remove the live position.

    Call it on sign-out and deactivation.
    """
    statement = (
        update(SharingPeriod)
        .where(SharingPeriod.user_id == user_id, SharingPeriod.ended_at.is_(None))
        .values(ended_at=get_current_time(), end_reason=EndReason.SIGNED_OUT)
    )
    if session_id is not None:
        statement = statement.where(SharingPeriod.session_id == session_id)
    db.session.execute(statement)
    remove_ended_position(user_id)


def delete_location_data(user_id: UUID) -> None:
    """Delete the pings, live position, sharing history and distances of a user."""
    for model in (LiveLocation, SharingPeriod, LocationPing, DailyDistance):
        db.session.execute(delete(model).filter_by(user_id=user_id))
    announce_live_change(user_id)


def remove_ended_position(user_id: UUID) -> None:
    ended_period_ids = select(SharingPeriod.id).where(
        SharingPeriod.user_id == user_id, SharingPeriod.ended_at.is_not(None)
    )
    db.session.execute(
        delete(LiveLocation).where(
            LiveLocation.user_id == user_id, LiveLocation.sharing_period_id.in_(ended_period_ids)
        )
    )
    announce_live_change(user_id)
