"""The figures of the Overview. Visits belong to the period in which they are scheduled."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, exists, func, select, tuple_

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
COUNTED_STATUSES = ("open", "late", "missed", "in_progress", "completed", "not_completed")


def get_summary(period: Period) -> dict[str, Any]:
    rows = count_visits(period)
    [day_counts] = [row for row in rows if row["user_id"] is None and row["start"] is None]
    busy_rows = [row for row in rows if row["total"] > 0]
    return {
        "counts": {**day_counts, **count_staff(period)},
        "progress": list_progress([row for row in busy_rows if row["user_id"]]),
        "hours": [row for row in busy_rows if row["start"]],
        "setup": get_setup_state(),
    }


def count_status(status: str) -> ColumnElement[int]:
    return func.count().filter(match_status(status))


def count_visits(period: Period) -> Sequence[RowMapping]:
    """Return, from one scan, a row for each `user_id`, for each hour's `start`, and with neither.

    Each count uses the condition of the `GET /visits` filter that lists its visits.
    """
    # Hours count from `period.start`, so that they align in a zone with any offset.
    hour = func.date_bin(timedelta(hours=1), Visit.scheduled_start, period.start)
    is_overdue = Visit.is_open & (Visit.scheduled_start < get_current_time())
    is_unreviewed = match_review_kind("mismatch") | match_review_kind("location_unavailable")
    statement = (
        select(
            Visit.assignee_id.label("user_id"),
            hour.label("start"),
            func.count().filter(Visit.status != "cancelled").label("total"),
            count_status("not_started").label("planned"),
            *(count_status(status).label(status) for status in COUNTED_STATUSES),
            func.count().filter(is_overdue).label("overdue"),
            func.count().filter(Visit.mismatch).label("mismatches"),
            func.count().filter(is_unreviewed).label("unreviewed_mismatches"),
            func.min(Visit.started_at)
            .filter(match_status("in_progress"))
            .label("earliest_started_at"),
        )
        .where(Visit.scheduled_start >= period.start, Visit.scheduled_start < period.end)
        .group_by(func.grouping_sets(Visit.assignee_id, hour, tuple_()))
        .order_by(hour, Visit.assignee_id)
    )
    return db.session.execute(statement).mappings().all()


def list_progress(person_rows: list[RowMapping]) -> list[dict[str, Any]]:
    """Return the people with the most overdue visits first, then those with the least done."""
    ranked_rows = sorted(
        person_rows, key=lambda row: (-row["overdue"], row["completed"] / row["total"])
    )
    rows = ranked_rows[:PROGRESS_ROW_COUNT]
    users = select(User.id, User.name).where(User.id.in_(row["user_id"] for row in rows))
    names = dict(db.session.execute(users).all())
    return [{**row, "name": names[row["user_id"]]} for row in rows]


def get_setup_state() -> RowMapping:
    statement = select(
        exists().where(Site.archived_at.is_(None)).label("has_site"),
        exists().where(ChecklistTemplate.archived_at.is_(None)).label("has_template"),
        exists().where(User.role == Role.EMPLOYEE, User.active).label("has_employee"),
        exists().select_from(Visit).label("has_visit"),
    )
    return db.session.execute(statement).mappings().one()
