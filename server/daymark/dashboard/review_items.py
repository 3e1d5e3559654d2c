"""The "Needs attention" list: one item for each visit with an unreviewed problem."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, case, func, or_, select
from sqlalchemy.orm import selectinload

from daymark.database import db, match_any
from daymark.pagination import fetch_page
from daymark.users.models import User
from daymark.visits.models import ReviewKind, Visit
from daymark.visits.reading import Description, describe_visits
from daymark.visits.review import list_review_kinds, match_review_kind
from daymark.visits.steps.models import IncompleteReport, VisitConflict


def get_occurrence_time() -> ColumnElement[datetime]:
    """Return when the visit's most important flag arose; without a flag, its scheduled start."""
    conflict_time = select(func.max(VisitConflict.created_at)).filter_by(visit_id=Visit.id)
    report_time = select(func.max(IncompleteReport.reported_at)).filter_by(visit_id=Visit.id)
    flag_time = case(
        (Visit.has_conflict, conflict_time.scalar_subquery()),
        (Visit.incomplete_reason.is_not(None), report_time.scalar_subquery()),
        (Visit.unexpected_answer, Visit.completed_at),
        else_=Visit.verified_at,
    )
    return func.coalesce(flag_time, Visit.scheduled_start, type_=DateTime(timezone=True))


def list_review_items(query: dict[str, Any], admin: User) -> dict[str, Any]:
    """Return a page of items, newest first, and every request for data deletion."""
    kinds = [query["kind"]] if query["kind"] else get_args(ReviewKind)
    page = fetch_page(
        select(Visit.id).where(or_(*map(match_review_kind, kinds))),
        [get_occurrence_time(), Visit.id],
        cursor=query["cursor"],
        limit=query["limit"],
        is_descending=True,
    )
    return {
        "items": describe_items(page.items, admin),
        "next_cursor": page.next_cursor,
        "deletion_requests": list_deletion_requests(),
    }


def count_review_items() -> dict[str, Any]:
    """A visit counts once in the total, and once for each of its kinds."""
    conditions = {kind: match_review_kind(kind) for kind in get_args(ReviewKind)}
    columns = [func.count().filter(condition) for condition in conditions.values()]
    statement = select(func.count(), *columns).where(or_(*conditions.values()))
    visit_count, *kind_counts = db.session.execute(statement).one()
    return {
        "total_count": visit_count + len(list_deletion_requests()),
        "kind_counts": dict(zip(conditions, kind_counts, strict=True)),
    }


def list_deletion_requests() -> Sequence[User]:
    statement = select(User).where(User.deletion_requested_at.is_not(None))
    return db.session.scalars(statement.order_by(User.deletion_requested_at)).all()


def describe_items(visit_ids: list[UUID], admin: User) -> list[Description]:
    statement = (
        select(Visit, get_occurrence_time())
        .where(match_any(Visit.id, visit_ids))
        .options(selectinload(Visit.template))
    )
    occurrence_times = dict(db.session.execute(statement).all())
    visits = sorted(occurrence_times, key=lambda visit: visit_ids.index(visit.id))
    kinds = list_review_kinds(visit_ids)
    rows = describe_visits(visits, admin)
    user_ids = {conflict.user_id for row in rows for conflict in row["conflicts"]}
    users = select(User.id, User.name).where(match_any(User.id, user_ids))
    user_names = dict(db.session.execute(users).all())

    for visit, row in zip(visits, rows, strict=True):
        conflict = max(row["conflicts"], key=lambda item: item.created_at, default=None)
        row["kinds"] = kinds[visit.id]
        row["occurred_at"] = occurrence_times[visit]
        row["conflict_kind"] = conflict and conflict.kind
        row["conflict_user_name"] = conflict and user_names[conflict.user_id]
        row["unexpected_answers"] = list_unexpected_answers(visit, row)
    # A visit that another admin reviewed between the queries has no kinds.
    return [row for row in rows if row["kinds"]]


def list_unexpected_answers(visit: Visit, row: Description) -> list[dict[str, Any]]:
    answers = row["submission"].answers if row["submission"] else []
    items = {item["id"]: item for item in visit.template.items}
    return [
        {"item": items[answer["item_id"]], "value": answer["value"]}
        for answer in answers
        if answer["is_unexpected"]
    ]
