"""Creates single visits and batches."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from daymark.database import db
from daymark.errors import ConflictError, ForbiddenError, create_field_error
from daymark.push.events import notify_change
from daymark.users.models import User
from daymark.visits.models import Visit
from daymark.visits.references import check_assignee, check_sites, resolve_template
from daymark.visits.replays import (
    calculate_request_digest,
    derive_record_ids,
    find_replayed_records,
)


def create_visit(values: dict[str, Any], author: User) -> Visit:
    """Create one visit. A replay returns the stored visit, whatever has happened to it since."""
    visit_id = values.get("id") or uuid4()
    digest = calculate_request_digest(values, author)

    if db.session.get(Visit, visit_id) is None:
        is_self_planned = values.get("assignee_id", author.id) == author.id
        if not author.is_admin and (not is_self_planned or values.get("follow_up_of_id")):
            raise ForbiddenError("You can only plan visits for yourself.")
        # A device may have planned the visit offline, before the site or template was archived.
        check_sites([values["site_id"]], "siteId", allows_archived=is_self_planned)
        plan = resolve_plan(values, author, allows_archived=is_self_planned)
        statement = insert(Visit).values(
            id=visit_id, site_id=values["site_id"], request_digest=digest, **plan
        )
        db.session.execute(statement.on_conflict_do_nothing())
        notify_change("visits", [plan["assignee_id"]])

    visit = db.session.get_one(Visit, visit_id)
    if visit.request_digest != digest:
        raise ConflictError("id_conflict", "A different visit was already saved under this ID.")
    return visit


def create_visits(values: dict[str, Any], author: User) -> list[Visit]:
    """Create a visit for each of `site_ids`, each starting when the previous one ends."""
    visit_ids, digest = derive_record_ids(values), calculate_request_digest(values, author)
    if replayed_visits := find_replayed_records(Visit, visit_ids, digest):
        return replayed_visits

    check_sites(values["site_ids"], "siteIds")
    plan = resolve_plan(values, author)
    visits = [
        Visit(
            id=visit_id, site_id=site_id, request_digest=digest, **plan | {"scheduled_start": start}
        )
        for visit_id, (site_id, start) in zip(visit_ids, schedule_sites(values), strict=True)
    ]
    db.session.add_all(visits)
    db.session.flush()
    notify_change("visits", [plan["assignee_id"]])
    return visits


def schedule_sites(values: dict[str, Any]) -> list[tuple[UUID, datetime]]:
    duration = timedelta(minutes=values["duration_minutes"])
    return [
        (site_id, values["scheduled_start"] + index * duration)
        for index, site_id in enumerate(values["site_ids"])
    ]


def resolve_plan(
    values: dict[str, Any], author: User, allows_archived: bool = False
) -> dict[str, Any]:
    """Return the columns of a new visit except its site, with the defaults filled in."""
    assignee_id = values.get("assignee_id", author.id)
    check_assignee(assignee_id)
    template = resolve_template(values.get("template_id"), allows_archived)
    template_version = values.get("template_version", template.version)
    if template_version > template.version:
        raise create_field_error("templateVersion", "This checklist has no such version.")
    follow_up_of_id = values.get("follow_up_of_id")
    if follow_up_of_id and db.session.get(Visit, follow_up_of_id) is None:
        raise create_field_error("followUpOfId", "The visit to follow up does not exist.")
    return {
        "assignee_id": assignee_id,
        "scheduled_start": values["scheduled_start"],
        "duration_minutes": values["duration_minutes"],
        "notes": values.get("notes") or None,
        "template_id": template.id,
        "template_version": template_version,
        "follow_up_of_id": follow_up_of_id,
        "created_by": author.id,
    }
