"""An admin's changes to a locked visit."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any

from daymark.concurrency import check_updated_at
from daymark.database import db
from daymark.errors import ConflictError
from daymark.organization.service import get_organization
from daymark.organization.working_hours import get_instant
from daymark.push.events import notify_change
from daymark.users.models import User
from daymark.visits.history import TRACKED_FIELDS, record_changes, record_event
from daymark.visits.models import Visit
from daymark.visits.references import check_changed_references, resolve_template, select_changes
from daymark.visits.steps.progress import adopt_conflicting_work

# A device judges and answers by these, so they never change on an existing visit.
IMMUTABLE_FIELDS = {"site_id", "template_id"}
SCHEDULE_FIELDS = {"scheduled_start", "assignee_id"}
INHERITED_FIELDS = (
    *TRACKED_FIELDS,
    *IMMUTABLE_FIELDS,
    "template_version",
    "series_id",
    "series_date",
    "follow_up_of_id",
)


def edit_visit(visit: Visit, values: dict[str, Any], admin: User) -> Visit:
    """Apply `values` and return the visit, or the planned visit that replaces it."""
    updated_at = values.pop("updated_at")
    changes = select_changes(visit, values)
    check_changeable(visit, updated_at, allows_started=changes.keys() <= {"notes"})
    check_changed_references(changes)
    previous_assignee_id = visit.assignee_id
    result = apply_changes(visit, changes, admin)
    mark_series_exceptions([result])
    db.session.flush()
    notify_change("visits", [previous_assignee_id, result.assignee_id])
    return result


def cancel_visit(visit: Visit, updated_at: datetime | None, admin: User) -> None:
    if visit.status == "cancelled":
        return
    check_changeable(visit, updated_at)
    apply_cancellation(visit, admin)
    db.session.flush()
    notify_change("visits", [visit.assignee_id])


def check_open(visit: Visit) -> None:
    if visit.status == "completed":
        raise ConflictError("visit_completed", "This visit is already completed.")
    if visit.status == "cancelled":
        raise ConflictError("visit_cancelled", "This visit is cancelled.")
    if visit.incomplete_reason:
        raise ConflictError("visit_not_completed", "This visit is marked as not completed.")


def check_changeable(
    visit: Visit, updated_at: datetime | None, allows_started: bool = False
) -> None:
    """Check the status before `updated_at`, because it gives the more useful reason."""
    check_open(visit)
    if visit.status == "in_progress" and not allows_started:
        raise ConflictError("visit_in_progress", "This visit has already started.")
    if updated_at:
        check_updated_at(visit, updated_at)


def apply_cancellation(visit: Visit, admin: User) -> None:
    visit.status = "cancelled"
    record_event(visit.id, admin.id, "cancelled")


def apply_changes(visit: Visit, changes: dict[str, Any], admin: User) -> Visit:
    is_verified = visit.status == "verified"
    if changes.keys() & IMMUTABLE_FIELDS or (is_verified and changes.keys() & SCHEDULE_FIELDS):
        return replace_visit(visit, changes, admin)

    before = {name: getattr(visit, name) for name in TRACKED_FIELDS}
    record_changes(visit.id, admin.id, before, before | changes)
    if "assignee_id" in changes:
        visit.former_assignee_ids = list({*visit.former_assignee_ids, visit.assignee_id})
    for name, value in changes.items():
        setattr(visit, name, value)
    if "assignee_id" in changes and visit.has_conflict:
        adopt_conflicting_work(visit)
    return visit


def replace_visit(visit: Visit, changes: dict[str, Any], admin: User) -> Visit:
    """Cancel `visit` and create a planned copy with `changes`, so that no status moves back."""
    values = {name: getattr(visit, name) for name in INHERITED_FIELDS} | changes
    if "template_id" in changes:
        values["template_version"] = resolve_template(changes["template_id"]).version
    visit.status = "cancelled"
    visit.series_date = None
    db.session.flush()

    replacement = Visit(**values, created_by=admin.id)
    db.session.add(replacement)
    db.session.flush()
    visit.replaced_by_id = replacement.id
    record_event(visit.id, admin.id, "replaced", {"replacementId": str(replacement.id)})
    return replacement


def mark_series_exceptions(visits: Iterable[Visit]) -> None:
    """Flag the visits that differ from their series. Undoing an edit clears the flag."""
    organization = get_organization()
    for visit in visits:
        if visit.series is None or visit.series_date is None:
            continue
        names = (*IMMUTABLE_FIELDS, "assignee_id", "duration_minutes", "notes")
        expected = {name: getattr(visit.series, name) for name in names}
        expected["scheduled_start"] = get_instant(
            organization, visit.series_date, visit.series.start_time
        )
        visit.is_series_exception = bool(select_changes(visit, expected))
