"""Records and reads who changed what."""

from collections.abc import Iterable, Iterator, Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from daymark.clock import calculate_clock_difference_seconds, get_current_time
from daymark.database import db, insert_rows
from daymark.schemas import convert_to_camel_case
from daymark.users.models import User
from daymark.visits.models import EventKind, Visit, VisitEvent

TRACKED_FIELDS = ("scheduled_start", "assignee_id", "duration_minutes", "notes")
# An employee reads these events only when they are their own.
RESTRICTED_KINDS = (
    "verified",
    "started",
    "submitted",
    "not_completed",
    "reviewed",
    "review_undone",
)


def record_event(
    visit_id: UUID,
    user_id: UUID,
    kind: EventKind,
    details: dict[str, Any] | None = None,
    *,
    occurred_at: datetime | None = None,
    sent_at: datetime | None = None,
) -> None:
    now = get_current_time()
    event = VisitEvent(visit_id=visit_id, user_id=user_id, kind=kind, details=details or {})
    event.occurred_at, event.received_at, event.sent_at = occurred_at or now, now, sent_at
    db.session.add(event)


def record_changes(
    visit_id: UUID, user_id: UUID, before: Mapping[str, Any], after: Mapping[str, Any]
) -> None:
    for kind, details in compare_values(before, after):
        record_event(visit_id, user_id, kind, details)


def insert_events(user_id: UUID, events: Iterable[tuple[UUID, EventKind, dict[str, Any]]]) -> None:
    """Record thousands of `(visit ID, kind, details)` in one statement."""
    now = get_current_time().isoformat()
    shared = {"user_id": str(user_id), "occurred_at": now, "received_at": now}
    rows = [
        {"visit_id": visit_id, "kind": kind, "details": details, **shared}
        for visit_id, kind, details in events
    ]
    insert_rows(VisitEvent, rows)


def compare_values(
    before: Mapping[str, Any], after: Mapping[str, Any]
) -> Iterator[tuple[EventKind, dict[str, Any]]]:
    """Yield an event for each difference. Both mappings have the keys of `TRACKED_FIELDS`."""
    old_start, new_start = before["scheduled_start"], after["scheduled_start"]
    if old_start != new_start:
        yield "moved", {"from": old_start.isoformat(), "to": new_start.isoformat()}
    old_user_id, new_user_id = before["assignee_id"], after["assignee_id"]
    if old_user_id != new_user_id:
        yield "reassigned", {"fromUserId": str(old_user_id), "toUserId": str(new_user_id)}
    edited_names = [name for name in ("duration_minutes", "notes") if before[name] != after[name]]
    if edited_names:
        yield "edited", {"fields": [convert_to_camel_case(name) for name in edited_names]}


def list_history(visit: Visit, reader: User) -> list[dict[str, Any]]:
    """Return the events in the order of arrival. An employee sees no colleague's steps."""
    statement = (
        select(VisitEvent)
        .where(VisitEvent.visit_id == visit.id)
        .order_by(VisitEvent.received_at, VisitEvent.id)
    )
    if not reader.is_admin:
        is_readable = (VisitEvent.user_id == reader.id) | VisitEvent.kind.not_in(RESTRICTED_KINDS)
        if reader.id == visit.assignee_id and visit.incomplete_reported_by:
            # The assignee also sees the report with which an admin closed the visit.
            is_readable |= (VisitEvent.kind == "not_completed") & (
                VisitEvent.user_id == visit.incomplete_reported_by
            )
        statement = statement.where(is_readable)
    creation = VisitEvent(kind="created", user_id=visit.created_by, details={})
    creation.occurred_at = creation.received_at = visit.created_at
    events = [creation, *db.session.scalars(statement)]

    user_ids = {visit.assignee_id, *visit.former_assignee_ids, *(event.user_id for event in events)}
    rows = db.session.execute(select(User.id, User.name).where(User.id.in_(user_ids)))
    names = {str(user_id): name for user_id, name in rows}
    return [describe_event(event, names) for event in events]


def describe_event(event: VisitEvent, names: Mapping[str, str]) -> dict[str, Any]:
    details = dict(event.details)
    if event.kind == "reassigned":
        details["fromUserName"] = names[details["fromUserId"]]
        details["toUserName"] = names[details["toUserId"]]
    return {
        "kind": event.kind,
        "user_id": event.user_id,
        "user_name": names[str(event.user_id)],
        "occurred_at": event.occurred_at,
        "received_at": event.received_at,
        "clock_difference_seconds": calculate_clock_difference_seconds(
            event.sent_at, event.received_at
        ),
        "details": details,
    }
