"""Assembles visits for the response schemas, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from daymark.checklists.models import ChecklistTemplateVersion
from daymark.database import db, match_any
from daymark.sites.models import Site
from daymark.users.models import User
from daymark.visits.filters import match_status
from daymark.visits.history import list_history
from daymark.visits.models import Visit
from daymark.visits.review import list_review_kinds
from daymark.visits.steps.models import IncompleteReport, Submission, Verification, VisitConflict
from daymark.visits.steps.progress import summarize_work

Description = dict[str, Any]

WORK_MODELS: dict[str, Any] = {
    "verifications": Verification,
    "submissions": Submission,
    "incomplete_reports": IncompleteReport,
    "conflicts": VisitConflict,
}


def describe_rows(visits: Sequence[Visit]) -> list[Description]:
    """Return the values of `VisitRowSchema`, in the order of `visits`."""
    statement = (
        select(
            *Visit.__table__.columns,
            Site.name.label("site_name"),
            Site.address.label("site_address"),
            Site.lat.label("site_lat"),
            Site.lng.label("site_lng"),
            User.name.label("assignee_name"),
            ChecklistTemplateVersion.name.label("template_name"),
            match_status("missed").label("is_missed"),
        )
        .join(Visit.site)
        .join(Visit.assignee)
        .join(Visit.template)
        .where(match_any(Visit.id, (visit.id for visit in visits)))
    )
    rows = {row["id"]: dict(row) for row in db.session.execute(statement).mappings()}
    return [rows[visit.id] for visit in visits]


def describe_visits(visits: Sequence[Visit], reader: User) -> list[Description]:
    """Return the values of `VisitSchema`, and the lists of work that `reader` may see."""
    rows = describe_rows(visits)
    visit_ids = [visit.id for visit in visits]
    site_statement = select(Site).where(match_any(Site.id, {visit.site_id for visit in visits}))
    sites = {site.id: site for site in db.session.scalars(site_statement)}
    work = {name: load_work(model, visit_ids) for name, model in WORK_MODELS.items()}
    last_visits = find_last_visits(visit_ids, reader)
    for row in rows:
        row["site"] = sites[row["site_id"]]
        row["last_visit"] = last_visits.get(row["id"])
        row |= describe_work(row, {name: work[name][row["id"]] for name in work}, reader)
    return rows


def describe_visit(visit: Visit, reader: User) -> Description:
    return describe_visits([visit], reader)[0]


def describe_visit_detail(visit: Visit, reader: User) -> Description:
    follow_up = select(Visit.id).where(
        Visit.follow_up_of_id == visit.id, Visit.status != "cancelled"
    )
    return describe_visit(visit, reader) | {
        "history": list_history(visit, reader),
        "review_kinds": list_review_kinds([visit.id])[visit.id] if reader.is_admin else [],
        "series": visit.series,
        "follow_up_id": db.session.scalar(follow_up.order_by(Visit.created_at).limit(1)),
    }


def load_work(model: Any, visit_ids: list[UUID]) -> defaultdict[UUID, list[Any]]:
    records = defaultdict(list)
    for record in db.session.scalars(select(model).where(match_any(model.visit_id, visit_ids))):
        records[record.visit_id].append(record)
    return records


def describe_work(row: Description, work: dict[str, list[Any]], reader: User) -> Description:
    has_own_conflict = find_by_user(work["conflicts"], reader.id) is not None
    worker_id = row["assignee_id"] if reader.is_admin and not has_own_conflict else reader.id
    is_assignee = worker_id == row["assignee_id"]
    verification = find_by_user(work["verifications"], worker_id)
    submission = find_by_user(work["submissions"], worker_id)
    # The assignee also sees a report with which an admin closed the visit.
    closing_user_id = row["incomplete_reported_by"] if is_assignee else None
    report = find_by_user(work["incomplete_reports"], closing_user_id or worker_id)
    description = {
        "verification": verification,
        "verify_lat": verification and verification.lat,
        "verify_lng": verification and verification.lng,
        "verify_distance_m": verification and verification.distance_m,
        "mismatch_remark": verification and verification.mismatch_remark,
        "submission": submission,
        "incomplete_report": report,
        "conflict": find_by_user(work["conflicts"], worker_id),
    }
    for name, records in work.items():
        description[name] = [
            record for record in records if reader.is_admin or record.user_id == reader.id
        ]
    if not is_assignee and not reader.is_admin:
        # The visit's own columns summarize a colleague's work.
        description |= summarize_work(verification, submission) | {"incomplete_reason": None}
    return description


def find_by_user(records: list[Any], user_id: UUID) -> Any:
    return next((record for record in records if record.user_id == user_id), None)


def find_last_visits(visit_ids: list[UUID], reader: User) -> dict[UUID, Any]:
    """Return for each visit the previous one that the same person completed at its site."""
    previous = aliased(Visit)
    statement = (
        select(
            Visit.id.label("key"), previous.id, previous.completed_at, previous.unexpected_answer
        )
        .join(previous, previous.site_id == Visit.site_id)
        .where(
            match_any(Visit.id, visit_ids),
            previous.assignee_id == (Visit.assignee_id if reader.is_admin else reader.id),
            previous.completed_at.is_not(None),
            Visit.completed_at.is_(None) | (previous.completed_at < Visit.completed_at),
        )
        .ext(distinct_on(Visit.id))
        .order_by(Visit.id, previous.completed_at.desc())
    )
    return {row["key"]: row for row in db.session.execute(statement).mappings()}
