"""The visits table and the employee's own list."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, String, func, select, union

from daymark.clock import get_current_time
from daymark.database import db
from daymark.pagination import Page, fetch_page
from daymark.sites.models import Site
from daymark.users.models import USER_NAME_ORDER, User
from daymark.visits.filters import match_site_or_assignee, match_statuses
from daymark.visits.models import Visit
from daymark.visits.steps.models import IncompleteReport, VisitConflict

CONFLICT_VISIBILITY = timedelta(days=14)
MAX_EARLIER_VISIT_COUNT = 200

SORT_COLUMNS: dict[str, list[Any]] = {
    "scheduledStart": [],
    "siteName": [func.lower(Site.name, type_=String), Site.id],
    "assigneeName": [*USER_NAME_ORDER],
    "status": [Visit.status],
}


def list_visits(query: dict[str, Any], reader: User) -> Page:
    """Return a page of the visits that match `query`. An employee gets only their own."""
    sort_key = query["sort"].removeprefix("-")
    statement = select(Visit).where(~Visit.is_withdrawn, *create_conditions(query))
    if not reader.is_admin:
        statement = statement.where(Visit.assignee_id == reader.id)
    if sort_key == "siteName":
        statement = statement.join(Visit.site)
    if sort_key == "assigneeName":
        statement = statement.join(Visit.assignee)
    return fetch_page(
        statement,
        [*SORT_COLUMNS[sort_key], Visit.scheduled_start, Visit.id],
        cursor=query["cursor"],
        limit=query["limit"],
        is_descending=query["sort"].startswith("-"),
    )


def create_conditions(query: dict[str, Any]) -> list[ColumnElement[bool]]:
    conditions = [match_statuses(query["status"]), match_site_or_assignee(query["search"])]
    for name in ("assignee_id", "site_id", "mismatch"):
        if name in query:
            conditions.append(getattr(Visit, name) == query[name])
    if query["date_field"] == "scheduledStart":
        return conditions + match_period(Visit.scheduled_start, query)
    conditions += match_period(Visit.completed_at, query)
    if "start" not in query:
        return conditions
    # Otherwise the planner reads all earlier visits, in the sort order, to find the first match.
    completed = select(Visit.id).where(*conditions).cte().prefix_with("MATERIALIZED")
    return [Visit.id.in_(select(completed.c.id))]


def match_period(column: Any, query: dict[str, Any]) -> list[ColumnElement[bool]]:
    conditions = []
    if "start" in query:
        conditions.append(column >= query["start"])
    if "end" in query:
        conditions.append(column < query["end"])
    return conditions


def list_own_visits(user: User, start: datetime, end: datetime) -> list[Visit]:
    """Return everything that the device of `user` keeps for offline use."""
    own_ids = select(Visit.id).where(Visit.assignee_id == user.id)
    scheduled = own_ids.where(Visit.scheduled_start >= start, Visit.scheduled_start < end)
    unfinished = (
        own_ids.where(Visit.is_open, Visit.scheduled_start < start)
        .order_by(Visit.scheduled_start.desc())
        .limit(MAX_EARLIER_VISIT_COUNT)
    )
    # An earlier visit stays in the list on the day that it is finished.
    completed = own_ids.where(Visit.completed_at >= start, Visit.completed_at < end)
    reported = own_ids.join(IncompleteReport).where(
        IncompleteReport.user_id == user.id, IncompleteReport.reported_at >= start
    )
    conflicting = select(VisitConflict.visit_id).where(
        VisitConflict.user_id == user.id,
        VisitConflict.created_at >= get_current_time() - CONFLICT_VISIBILITY,
    )
    visit_ids = union(scheduled, unfinished, completed, reported, conflicting)
    statement = (
        select(Visit)
        .where(Visit.id.in_(visit_ids), ~Visit.is_withdrawn)
        .order_by(Visit.scheduled_start, Visit.id)
    )
    return list(db.session.scalars(statement))
