"""The problems of a visit that await an admin's review."""

from collections.abc import Collection, Iterable
from datetime import datetime
from typing import get_args
from uuid import UUID

from sqlalchemy import ColumnElement, Index, all_, exists, literal, or_, select, update

from daymark.database import db, match_any
from daymark.push.events import notify_change
from daymark.users.models import User
from daymark.visits.filters import match_status
from daymark.visits.history import record_event
from daymark.visits.models import ReviewKind, Visit

SCHEDULE_KINDS: tuple[ReviewKind, ...] = ("missed", "late")
FOLLOW_UPS = Visit.__table__.alias("follow_ups")
HAS_FOLLOW_UP = exists().where(
    FOLLOW_UPS.c.follow_up_of_id == Visit.id, FOLLOW_UPS.c.status != "cancelled"
)


def match_unreviewed(kind: ReviewKind) -> ColumnElement[bool]:
    return literal(kind) != all_(Visit.reviewed_kinds)


FLAG_CONDITIONS: dict[ReviewKind, ColumnElement[bool]] = {
    "conflict": Visit.has_conflict & match_unreviewed("conflict"),
    "not_completed": Visit.incomplete_reason.is_not(None) & match_unreviewed("not_completed"),
    "mock_location": Visit.is_mocked & match_unreviewed("mock_location"),
    "unexpected_answer": Visit.unexpected_answer & match_unreviewed("unexpected_answer"),
    "location_unavailable": Visit.location_unavailable & match_unreviewed("location_unavailable"),
    "mismatch": Visit.mismatch & ~Visit.location_unavailable & match_unreviewed("mismatch"),
}

# A reviewed visit leaves this index, so the list's cost does not grow with the history.
Index(
    "ix_visits_unreviewed", Visit.scheduled_start, postgresql_where=or_(*FLAG_CONDITIONS.values())
)


def match_review_kind(kind: ReviewKind) -> ColumnElement[bool]:
    """Return the condition that a visit has the problem `kind` and that it is unreviewed."""
    if kind in SCHEDULE_KINDS:
        is_moved = Visit.reviewed_start.is_distinct_from(Visit.scheduled_start)
        return match_status(kind) & (match_unreviewed(kind) | is_moved)
    if kind == "not_completed":
        return FLAG_CONDITIONS[kind] & ~HAS_FOLLOW_UP
    return FLAG_CONDITIONS[kind]


def list_review_kinds(visit_ids: Iterable[UUID]) -> dict[UUID, list[ReviewKind]]:
    """Return the unreviewed problems of each visit, the most important first."""
    kinds = get_args(ReviewKind)
    conditions = [match_review_kind(kind).label(kind) for kind in kinds]
    rows = db.session.execute(select(Visit.id, *conditions).where(match_any(Visit.id, visit_ids)))
    return {row["id"]: [kind for kind in kinds if row[kind]] for row in rows.mappings()}


def mark_reviewed(visit: Visit, kinds: Collection[ReviewKind], admin: User) -> None:
    """Review those of `kinds` that the locked `visit` has. A repeated request changes nothing."""
    new_kinds = [kind for kind in list_review_kinds([visit.id])[visit.id] if kind in kinds]
    if not new_kinds:
        return
    is_moved = visit.reviewed_start != visit.scheduled_start
    expired_kinds = SCHEDULE_KINDS if is_moved else ()
    kept_kinds = [kind for kind in visit.reviewed_kinds if kind not in expired_kinds]
    save_review(visit, kept_kinds + new_kinds, visit.scheduled_start)
    record_event(visit.id, admin.id, "reviewed", {"kinds": new_kinds})


def undo_review(visit: Visit, kinds: Collection[ReviewKind], admin: User) -> None:
    """Return those of `kinds` that were reviewed on the locked `visit` to the list."""
    undone_kinds = [kind for kind in visit.reviewed_kinds if kind in kinds]
    if not undone_kinds:
        return
    kept_kinds = [kind for kind in visit.reviewed_kinds if kind not in kinds]
    save_review(visit, kept_kinds, visit.reviewed_start)
    record_event(visit.id, admin.id, "review_undone", {"kinds": undone_kinds})


def save_review(visit: Visit, kinds: list[ReviewKind], start: datetime | None) -> None:
    # A review keeps `updated_at`, so that it does not make another admin's open form stale.
    values = {"reviewed_kinds": kinds, "reviewed_start": start, "updated_at": visit.updated_at}
    db.session.execute(update(Visit).where(Visit.id == visit.id).values(values))
    notify_change("visits")
