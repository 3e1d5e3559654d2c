"""Active staff: the employees with a ping, a visit step or an office log in a period."""

from typing import Any

from sqlalchemy import ColumnElement, RowMapping, func, or_, select

from daymark.database import db
from daymark.locations.models import DailyDistance, LocationPing
from daymark.office_logs.models import OfficeLog
from daymark.organization.service import get_organization
from daymark.organization.working_hours import Period, get_local_date
from daymark.pagination import Page, fetch_page
from daymark.search import match_search
from daymark.users.models import USER_NAME_ORDER, Role, User
from daymark.visits.models import STEP_KINDS, VisitEvent


def match_activity(period: Period) -> ColumnElement[bool]:
    start, end = period
    step_user_ids = select(VisitEvent.user_id).where(
        VisitEvent.kind.in_(STEP_KINDS),
        VisitEvent.occurred_at >= start,
        VisitEvent.occurred_at < end,
    )
    log_user_ids = select(OfficeLog.user_id).where(
        OfficeLog.start >= start, OfficeLog.start < end, ~OfficeLog.is_deleted
    )
    # After retention, only the daily row shows that there were pings.
    local_date = get_local_date(get_organization(), start + (end - start) / 2)
    purged_user_ids = select(DailyDistance.user_id).where(
        DailyDistance.date == local_date, DailyDistance.is_purged
    )
    # An aggregate forces one index probe for each user; EXISTS may be planned as a table scan.
    first_ping_time = select(func.min(LocationPing.recorded_at)).where(
        LocationPing.user_id == User.id, LocationPing.recorded_at >= start
    )
    return or_(
        User.id.in_(step_user_ids),
        User.id.in_(log_user_ids),
        User.id.in_(purged_user_ids),
        first_ping_time.scalar_subquery() < end,
    )


def count_staff(period: Period) -> RowMapping:
    """The total includes a person who worked in `period` and was deactivated afterwards."""
    has_activity = match_activity(period)
    statement = select(
        func.count().filter(has_activity).label("active_staff"),
        func.count().filter(User.active | has_activity).label("staff"),
    )
    return db.session.execute(statement.where(User.role == Role.EMPLOYEE)).mappings().one()


def list_active_staff(period: Period, query: dict[str, Any]) -> Page:
    statement = select(User).where(
        User.role == Role.EMPLOYEE, match_search(query["search"], User.name), match_activity(period)
    )
    return fetch_page(statement, USER_NAME_ORDER, cursor=query["cursor"], limit=query["limit"])
