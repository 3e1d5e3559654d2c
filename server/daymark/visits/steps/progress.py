"""Derives a visit's status from its assignee's work, and conflicts from anyone else's."""

from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from daymark.database import db
from daymark.visits.models import Visit
from daymark.visits.steps.models import (
    ConflictKind,
    IncompleteReport,
    Submission,
    Verification,
    VisitConflict,
)


def find_submission(visit_id: UUID, user_id: UUID) -> Submission | None:
    return db.session.scalar(select(Submission).filter_by(visit_id=visit_id, user_id=user_id))


def update_progress(visit: Visit, user_id: UUID) -> None:
    """Account for work that `user_id` has just stored. An admin's earlier change stands."""
    kind = find_conflict_kind(visit, user_id)
    if kind is None:
        copy_assignee_work(visit)
        return
    db.session.merge(VisitConflict(visit_id=visit.id, user_id=user_id, kind=kind))
    visit.has_conflict = True
    visit.is_withdrawn = False
    # A review of the conflict did not cover this work.
    visit.reviewed_kinds = [name for name in visit.reviewed_kinds if name != "conflict"]


def find_conflict_kind(visit: Visit, user_id: UUID) -> ConflictKind | None:
    if user_id != visit.assignee_id:
        return "reassigned"
    if visit.replaced_by_id:
        replacement = db.session.get_one(Visit, visit.replaced_by_id)
        return "rescheduled" if replacement.assignee_id == user_id else "reassigned"
    if visit.status == "cancelled":
        return "cancelled"
    return "not_completed" if visit.incomplete_reason else None


def adopt_conflicting_work(visit: Visit) -> None:
    """Resolve the conflict of a former assignee who has been given the visit again."""
    conflict = db.session.get(VisitConflict, (visit.id, visit.assignee_id))
    if conflict is None:
        return
    db.session.delete(conflict)
    other_conflicts = exists().where(VisitConflict.visit_id == visit.id)
    visit.has_conflict = bool(db.session.scalar(select(other_conflicts)))
    copy_assignee_work(visit)


def copy_assignee_work(visit: Visit) -> None:
    verification = db.session.get(Verification, (visit.id, visit.assignee_id))
    submission = find_submission(visit.id, visit.assignee_id)
    report = db.session.get(IncompleteReport, (visit.id, visit.assignee_id))
    for name, value in summarize_work(verification, submission).items():
        setattr(visit, name, value)
    if submission:
        visit.status = "completed"
    elif verification:
        visit.status = "in_progress" if verification.started_at else "verified"
    if report and not submission:
        mark_incomplete(visit, report)


def mark_incomplete(visit: Visit, report: IncompleteReport) -> None:
    visit.incomplete_reason = report.reason
    visit.incomplete_reported_by = report.user_id


def summarize_work(
    verification: Verification | None, submission: Submission | None
) -> dict[str, Any]:
    """Return the columns of `Visit` that are copied from one person's work."""
    return {
        "verified_at": verification and verification.verified_at,
        "started_at": verification and verification.started_at,
        "mismatch": bool(verification and verification.mismatch),
        "location_unavailable": bool(verification and verification.distance_m is None),
        "is_mocked": bool(verification and verification.is_mocked),
        "completed_at": submission and submission.submitted_at,
        "unexpected_answer": bool(submission and submission.unexpected_answer),
    }
