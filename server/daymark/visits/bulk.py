"""Changes many visits at once. A visit that cannot change is reported and the rest proceed."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import selectinload

from daymark.clock import get_current_time
from daymark.database import db
from daymark.errors import ApiError, ConflictError, NotFoundError
from daymark.push.events import notify_change
from daymark.users.models import User
from daymark.visits.access import NOT_FOUND_MESSAGE
from daymark.visits.editing import (
    SCHEDULE_FIELDS,
    apply_cancellation,
    apply_changes,
    check_changeable,
    mark_series_exceptions,
)
from daymark.visits.models import Visit
from daymark.visits.references import (
    INACTIVE_ASSIGNEE_MESSAGE,
    check_assignee,
    find_active_user_ids,
    select_changes,
)
from daymark.visits.series.models import VisitSeries

BulkItem = dict[str, Any]


@dataclass
class BulkResult:
    changed_ids: list[UUID] = field(default_factory=list)
    failures: list[dict[str, Any]] = field(default_factory=list)
    undo: list[BulkItem] = field(default_factory=list)

    def add_failure(self, visit_id: UUID, visit: Visit | None, error: ApiError) -> None:
        self.failures.append(
            {
                "id": visit_id,
                "site_name": visit.site.name if visit else None,
                "scheduled_start": visit.scheduled_start if visit else None,
                "code": error.code,
                "message": error.message,
            }
        )


def change_visits(items: list[BulkItem], admin: User) -> BulkResult:
    """Give each visit its item's `scheduled_start` and `assignee_id`, where present."""
    result = BulkResult()
    active_ids = find_active_user_ids(
        {item["assignee_id"] for item in items if "assignee_id" in item}
    )
    changed_visits: list[tuple[Visit, dict[str, Any]]] = []
    for visit, item in lock_changeable_visits(items, result):
        changes = select_changes(
            visit, {name: item[name] for name in SCHEDULE_FIELDS & item.keys()}
        )
        if "assignee_id" in changes and changes["assignee_id"] not in active_ids:
            error = ConflictError("assignee_inactive", INACTIVE_ASSIGNEE_MESSAGE)
            result.add_failure(visit.id, visit, error)
            continue
        before = {name: getattr(visit, name) for name in SCHEDULE_FIELDS}
        changed_visits.append((apply_changes(visit, changes, admin), before))
        result.changed_ids.append(visit.id)

    with db.session.no_autoflush:
        mark_series_exceptions(visit for visit, _ in changed_visits)
    assignee_ids = set()
    for visit, before in changed_visits:
        # After a batched UPDATE, SQLAlchemy gives every object the first row's `onupdate` value.
        visit.updated_at = get_current_time()
        result.undo.append({"id": visit.id, "updated_at": visit.updated_at, **before})
        assignee_ids |= {visit.assignee_id, before["assignee_id"]}
    notify_change("visits", assignee_ids)
    return result


def cancel_visits(items: list[BulkItem], admin: User) -> BulkResult:
    result = BulkResult()
    assignee_ids = set()
    for visit, _ in lock_changeable_visits(items, result):
        apply_cancellation(visit, admin)
        result.changed_ids.append(visit.id)
        assignee_ids.add(visit.assignee_id)
    notify_change("visits", assignee_ids)
    return result


def reassign_open_visits(from_user_id: UUID, to_user_id: UUID, admin: User) -> BulkResult:
    """Give one person's series and open visits to another. Started visits are failures."""
    check_assignee(to_user_id)
    db.session.execute(
        update(VisitSeries)
        .where(VisitSeries.assignee_id == from_user_id)
        .values(assignee_id=to_user_id)
    )
    visit_ids = db.session.scalars(
        select(Visit.id)
        .where(Visit.assignee_id == from_user_id, Visit.is_open)
        .order_by(Visit.scheduled_start)
    )
    return change_visits([{"id": id_, "assignee_id": to_user_id} for id_ in visit_ids], admin)


def lock_changeable_visits(
    items: list[BulkItem], result: BulkResult
) -> Iterator[tuple[Visit, BulkItem]]:
    """Yield each visit that may change, with its item, and add the others to `result.failures`."""
    items_by_id = {item["id"]: item for item in items}
    statement = (
        select(Visit)
        .where(Visit.id.in_(items_by_id))
        .options(selectinload(Visit.site), selectinload(Visit.series))
        # One lock order for all requests prevents a deadlock between overlapping selections.
        .order_by(Visit.id)
        .with_for_update(key_share=True)
    )
    visits = {visit.id: visit for visit in db.session.scalars(statement)}
    for visit_id, item in items_by_id.items():
        visit = visits.get(visit_id)
        try:
            if visit is None:
                raise NotFoundError(NOT_FOUND_MESSAGE)
            check_changeable(visit, item.get("updated_at"))
        except ApiError as error:
            result.add_failure(visit_id, visit, error)
        else:
            yield visit, item
