"""The figures of the Overview. Visits belong to the period in which they are scheduled."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, exists, func, select

from daymark.checklists.models import ChecklistTemplate
from daymark.clock import get_current_time
from daymark.dashboard.staff import count_staff
from daymark.database import db
from daymark.organization.working_hours import Period
from daymark.sites.models import Site
from daymark.users.models import Role, User
from daymark.visits.filters import match_status
from daymark.visits.models import Visit
from daymark.visits.review import match_review_kind

PROGRESS_ROW_COUNT = 6


def get_summary(period: Period) -> dict[str, Any]:
    return {
        "counts": {**count_visits(period), **count_staff(period)},
        "progress": list_progress(period),
        "hours": list_hours(period),
        "setup": get_setup_state(),
    }


def match_period(period: Period) -> ColumnElement[bool]:
    return (Visit.scheduled_start >= period.start) & (Visit.scheduled_start < period.end)


def count_status(status: str) -> ColumnElement[int]:
    return func.count().filter(match_status(status))


def count_visits(period: Period) -> RowMapping:
    """Each count uses the condition of the `GET /visits` filter that lists its visits."""
    is_unreviewed = match_review_kind("mismatch") | match_review_kind("location_unavailable")
    statement = select(
        func.count().filter(Visit.status != "cancelled").label("total"),
        count_status("not_started").label("planned"),
        count_status("late").label("late"),
        count_status("missed").label("missed"),
        count_status("in_progress").label("in_progress"),
        func.min(Visit.started_at).filter(match_status("in_progress")).label("earliest_started_at"),
        count_status("completed").label("completed"),
        func.count().filter(Visit.mismatch).label("mismatches"),
        func.count().filter(is_unreviewed).label("unreviewed_mismatches"),
    )
    return db.session.execute(statement.where(match_period(period))).mappings().one()


def list_progress(period: Period) -> Sequence[RowMapping]:
    """Return the people with the most overdue visits first, then those with the least done."""
    is_overdue = Visit.is_open & (Visit.scheduled_start < get_current_time())
    totals = (
        select(
            Visit.assignee_id.label("user_id"),
            func.count().label("total"),
            count_status("completed").label("completed"),
            func.count().filter(is_overdue).label("overdue"),
        )
        .where(match_period(period), Visit.status != "cancelled")
        .group_by(Visit.assignee_id)
        .subquery()
    )
    statement = (
        select(totals, User.name)
        .join(User, User.id == totals.c.user_id)
        .order_by(totals.c.overdue.desc(), totals.c.completed / totals.c.total, User.name, User.id)
        .limit(PROGRESS_ROW_COUNT)
    )
    return db.session.execute(statement).mappings().all()


def list_hours(period: Period) -> Sequence[RowMapping]:
    """Return the hours that have visits. They count from `period.start`, so any offset works."""
    hour = func.date_bin(timedelta(hours=1), Visit.scheduled_start, period.start).label("start")
    statement = (
        select(
            hour,
            count_status("completed").label("completed"),
            count_status("not_completed").label("not_completed"),
            count_status("open").label("open"),
        )
        .where(match_period(period), Visit.status != "cancelled")
        .group_by(hour)
        .order_by(hour)
    )
    return db.session.execute(statement).mappings().all()


def get_setup_state() -> RowMapping:
    statement = select(
        exists().where(Site.archived_at.is_(None)).label("has_site"),
        exists().where(ChecklistTemplate.archived_at.is_(None)).label("has_template"),
        exists().where(User.role == Role.EMPLOYEE, User.active).label("has_employee"),
        exists().select_from(Visit).label("has_visit"),
    )
    return db.session.execute(statement).mappings().one()
