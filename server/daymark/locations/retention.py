"""Deletes location data that is older than the organization keeps it."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from daymark.clock import get_current_time
from daymark.database import db
from daymark.locations.daily_distances import measure_outdated_days
from daymark.locations.models import DailyDistance, LiveLocation, LocationPing, SharingPeriod
from daymark.organization.models import Organization
from daymark.organization.working_hours import get_instant, get_local_date


def get_first_retained_day(organization: Organization) -> date:
    today = get_local_date(organization, get_current_time())
    return today - timedelta(days=organization.ping_retention_days)


def get_retention_start(organization: Organization) -> datetime:
    return get_instant(organization, get_first_retained_day(organization), time.min)


def list_tracked_user_ids() -> list[UUID]:
    return list(db.session.scalars(select(DailyDistance.user_id).distinct()))


def purge_user_history(organization: Organization, user_id: UUID) -> None:
    """Delete one user's expired pings, whole days at a time, after measuring those days."""
    first_day = get_first_retained_day(organization)
    retention_start = get_retention_start(organization)
    expired_days = (DailyDistance.user_id == user_id, DailyDistance.date < first_day)
    measure_outdated_days(*expired_days)
    db.session.execute(
        update(DailyDistance).where(*expired_days, ~DailyDistance.is_purged).values(is_purged=True)
    )
    db.session.execute(
        delete(LocationPing).where(
            LocationPing.user_id == user_id,
            # The margin covers pings that were dated in an earlier time zone.
            LocationPing.recorded_at < retention_start + timedelta(days=2),
            LocationPing.local_date < first_day,
        )
    )


def purge_sharing_state(organization: Organization) -> None:
    retention_start = get_retention_start(organization)
    db.session.execute(delete(LiveLocation).where(LiveLocation.recorded_at < retention_start))
    db.session.execute(delete(SharingPeriod).where(SharingPeriod.ended_at < retention_start))
