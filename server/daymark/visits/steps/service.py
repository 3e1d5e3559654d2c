"""The steps that a device uploads. Each takes a locked visit, which serializes replays."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from daymark.database import db, get_record
from daymark.errors import ConflictError
from daymark.pagination import Page, fetch_page
from daymark.photos.service import reference_photos
from daymark.push.events import notify_change
from daymark.users.models import User
from daymark.visits.access import is_participant
from daymark.visits.editing import check_open
from daymark.visits.history import record_event
from daymark.visits.models import EventKind, Visit
from daymark.visits.references import select_changes
from daymark.visits.steps.answers import parse_answers
from daymark.visits.steps.models import IncompleteReport, Submission, Verification
from daymark.visits.steps.progress import find_submission, mark_incomplete, update_progress
from daymark.visits.steps.verification import judge_fix

VERIFICATION_FIELDS = ("lat", "lng", "accuracy_m", "verified_at", "mismatch_remark", "is_mocked")
REPORT_FIELDS = ("reason", "note", "photo_key", "reported_at")


def verify_visit(visit: Visit, values: dict[str, Any], user: User) -> None:
    values["mismatch_remark"] = values["mismatch_remark"] or None
    content = {name: values[name] for name in VERIFICATION_FIELDS}
    stored = db.session.get(Verification, (visit.id, user.id))
    if stored:
        if select_changes(stored, content):
            raise ConflictError("already_verified", "You have already verified this visit.")
        return

    judgement = judge_fix(visit, values)
    db.session.add(Verification(visit_id=visit.id, user_id=user.id, **content, **judgement))
    update_progress(visit, user.id)
    details = {"mismatch": judgement["mismatch"]}
    record_step(visit, user, "verified", values["verified_at"], values["sent_at"], details)


def start_visit(visit: Visit, values: dict[str, Any], user: User) -> None:
    """The first start stands. A later one has nothing to lose, so it succeeds as a replay."""
    verification = get_verification(visit, user)
    if verification.started_at:
        return
    verification.started_at = values["started_at"]
    update_progress(visit, user.id)
    record_step(visit, user, "started", values["started_at"], values["sent_at"])


def submit_checklist(visit: Visit, values: dict[str, Any], user: User) -> Submission:
    items = visit.template.items
    answers = parse_answers(items, values["answers"])
    stored = find_submission(visit.id, user.id)
    if stored:
        is_replay = (
            values["id"] in (None, stored.id)
            and values["submitted_at"] == stored.submitted_at
            # JSONB returns a large float as an integer, so the stored answers are parsed too.
            and answers == parse_answers(items, stored.answers)
        )
        if not is_replay:
            raise ConflictError("already_submitted", "This checklist was already submitted.")
        return stored

    if get_verification(visit, user).started_at is None:
        raise ConflictError("not_started", "Start the visit before you submit its checklist.")
    photo_keys = {UUID(key) for answer in answers for key in answer.get("photo_keys", [])}
    reference_photos(photo_keys, user)
    statement = insert(Submission).values(
        id=values["id"] or uuid4(),
        visit_id=visit.id,
        user_id=user.id,
        answers=answers,
        unexpected_answer=any(answer["is_unexpected"] for answer in answers),
        submitted_at=values["submitted_at"],
    )
    submission = db.session.scalar(statement.on_conflict_do_nothing().returning(Submission))
    if submission is None:
        raise ConflictError("id_conflict", "Another checklist was already saved under this ID.")
    update_progress(visit, user.id)
    record_step(visit, user, "submitted", values["submitted_at"], values["sent_at"])
    return submission


def report_incomplete(visit: Visit, values: dict[str, Any], user: User) -> None:
    values["note"] = values["note"] or None
    content = {name: values[name] for name in REPORT_FIELDS}
    stored = db.session.get(IncompleteReport, (visit.id, user.id))
    if stored:
        if select_changes(stored, content):
            raise ConflictError("already_reported", "You have already reported on this visit.")
        return
    if find_submission(visit.id, user.id):
        raise ConflictError("visit_completed", "You have already completed this visit.")

    report = IncompleteReport(visit_id=visit.id, user_id=user.id, **content)
    reference_photos({report.photo_key} if report.photo_key else set(), user)
    db.session.add(report)
    if user.id == visit.assignee_id or (is_participant(visit, user) and not user.is_admin):
        update_progress(visit, user.id)
    else:
        # An admin works online, so a closed visit is an error here and not a conflict.
        check_open(visit)
        mark_incomplete(visit, report)
    details = {"reason": report.reason}
    record_step(visit, user, "not_completed", values["reported_at"], values["sent_at"], details)


def list_submissions(query: dict[str, Any]) -> Page:
    filters = {name: query[name] for name in ("visit_id", "user_id") if name in query}
    return fetch_page(
        select(Submission).filter_by(**filters),
        [Submission.received_at, Submission.id],
        cursor=query["cursor"],
        limit=query["limit"],
        is_descending=True,
    )


def get_submission(submission_id: UUID) -> Submission:
    return get_record(Submission, submission_id, "This submission does not exist.")


def is_report_photo_visible(photo_key: UUID, user: User) -> bool:
    """Return whether the photo belongs to the report that closed a visit of `user`."""
    statement = (
        select(Visit.id)
        .join(IncompleteReport)
        .where(
            IncompleteReport.photo_key == photo_key,
            IncompleteReport.user_id == Visit.incomplete_reported_by,
            Visit.assignee_id == user.id,
        )
    )
    return db.session.scalar(statement) is not None


def get_verification(visit: Visit, user: User) -> Verification:
    verification = db.session.get(Verification, (visit.id, user.id))
    if verification is None:
        raise ConflictError("not_verified", "Verify your location first.")
    return verification


def record_step(
    visit: Visit,
    user: User,
    kind: EventKind,
    occurred_at: datetime,
    sent_at: datetime | None,
    details: dict[str, Any] | None = None,
) -> None:
    record_event(visit.id, user.id, kind, details, occurred_at=occurred_at, sent_at=sent_at)
    notify_change("visits", [user.id, visit.assignee_id])
