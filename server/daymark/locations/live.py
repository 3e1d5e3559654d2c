"""Who is sharing a position now, and why the others are not."""

from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from typing import Any, Literal, cast
from uuid import UUID

from sqlalchemy import Row, Subquery, and_, case, func, or_, select, true
from sqlalchemy.dialects.postgresql import distinct_on

from daymark.auth.models import AuthSession
from daymark.clock import get_current_time
from daymark.database import db, match_any
from daymark.json_rows import fetch_json_rows
from daymark.locations.models import LiveLocation, SharingPeriod
from daymark.organization.service import get_organization
from daymark.organization.working_hours import get_local_date, list_working_periods
from daymark.sites.models import Site
from daymark.users.models import USER_NAME_ORDER, Role, User
from daymark.visits.models import Visit

# A visit that was verified earlier than this and never finished is no longer where someone is.
MAX_CURRENT_VISIT_AGE = timedelta(hours=12)

AnyRow = Row[*tuple[Any, ...]]
LiveState = Literal["on_site", "office_work", "travelling"]
NotSharingReason = Literal[
    "not_started", "paused", "permission_needed", "signed_out", "outside_hours", "no_position"
]


@dataclass(frozen=True)
class NotSharingUser:
    user_id: UUID
    name: str
    reason: NotSharingReason
    since: datetime | None = None


@dataclass(frozen=True)
class LiveSnapshot:
    server_time: datetime
    local_date: date
    is_working_time: bool
    items: list[dict[str, Any]]
    not_sharing: list[NotSharingUser]


def read_live_snapshot(*, is_admin: bool, user_ids: Collection[UUID] | None = None) -> LiveSnapshot:
    """Return the state of `user_ids`, or of everyone. Only admins learn who is not sharing."""
    now = get_current_time()
    organization = get_organization()
    periods = list_working_periods(organization, now, now)
    items = list_positions(periods[0].start, user_ids) if periods else []
    snapshot = LiveSnapshot(
        now, get_local_date(organization, now), bool(periods), items, not_sharing=[]
    )
    if not is_admin:
        return snapshot
    return replace(snapshot, not_sharing=list_not_sharing(snapshot, user_ids))


def list_positions(since: datetime, user_ids: Collection[UUID] | None) -> list[dict[str, Any]]:
    visit = select_current_visits(user_ids)
    state = case(
        (visit.c.id.is_not(None), "on_site"),
        (LiveLocation.is_office_work, "office_work"),
        else_="travelling",
    )
    statement = (
        select(
            LiveLocation.user_id,
            User.name,
            LiveLocation.lat,
            LiveLocation.lng,
            LiveLocation.recorded_at,
            state.label("state"),
            visit.c.id.label("current_visit_id"),
            visit.c.site_name,
            visit.c.verified_at.label("arrived_at"),
        )
        .join(User, User.id == LiveLocation.user_id)
        .join(SharingPeriod, SharingPeriod.id == LiveLocation.sharing_period_id)
        .join(AuthSession, AuthSession.id == SharingPeriod.session_id)
        .outerjoin(visit, visit.c.assignee_id == User.id)
        .where(LiveLocation.recorded_at >= since, SharingPeriod.ended_at.is_(None))
        .where(User.active, AuthSession.is_open)
        .order_by(*USER_NAME_ORDER)
    )
    if user_ids is not None:
        statement = statement.where(User.id.in_(user_ids))
    return fetch_json_rows(statement)


def select_current_visits(user_ids: Collection[UUID] | None) -> Subquery:
    statement = (
        select(Visit.assignee_id, Visit.id, Visit.verified_at, Site.name.label("site_name"))
        .join(Visit.site)
        .where(Visit.status.in_(("verified", "in_progress")), Visit.incomplete_reason.is_(None))
        .where(Visit.verified_at > get_current_time() - MAX_CURRENT_VISIT_AGE)
        .ext(distinct_on(Visit.assignee_id))
        .order_by(Visit.assignee_id, Visit.verified_at.desc())
    )
    if user_ids is not None:
        statement = statement.where(Visit.assignee_id.in_(user_ids))
    return statement.subquery()


def list_not_sharing(
    snapshot: LiveSnapshot, user_ids: Collection[UUID] | None
) -> list[NotSharingUser]:
    sharing_ids = (UUID(item["userId"]) for item in snapshot.items)
    latest_period = (
        select(SharingPeriod.session_id, SharingPeriod.ended_at, SharingPeriod.end_reason)
        .where(SharingPeriod.user_id == User.id)
        .order_by(
            func.coalesce(SharingPeriod.ended_at, SharingPeriod.started_at).desc(),
            SharingPeriod.ended_at.is_not(None),
        )
        .limit(1)
        .lateral()
    )
    statement = (
        select(User.id, User.name, latest_period, AuthSession.id.label("open_session_id"))
        .select_from(User)
        .outerjoin(latest_period, true())
        .outerjoin(
            AuthSession, and_(AuthSession.id == latest_period.c.session_id, AuthSession.is_open)
        )
        .where(User.active, ~match_any(User.id, sharing_ids))
        .where(or_(User.role == Role.EMPLOYEE, latest_period.c.session_id.is_not(None)))
        .order_by(*USER_NAME_ORDER)
    )
    if user_ids is not None:
        statement = statement.where(User.id.in_(user_ids))
    return [
        NotSharingUser(row.id, row.name, get_reason(row, snapshot.is_working_time), row.ended_at)
        for row in db.session.execute(statement)
    ]


def get_reason(row: AnyRow, is_working_time: bool) -> NotSharingReason:
    if row.session_id is None:
        return "not_started"
    if row.end_reason is not None:
        return cast(NotSharingReason, row.end_reason.value)
    if row.open_session_id is None:
        return "signed_out"
    return "no_position" if is_working_time else "outside_hours"
