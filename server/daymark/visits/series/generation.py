"""Brings the visits of many series into agreement with them, in a fixed number of statements."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Subquery,
    and_,
    case,
    exists,
    func,
    literal,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from daymark.checklists.models import ChecklistTemplate
from daymark.clock import get_current_time
from daymark.database import db, match_any
from daymark.push.events import notify_change
from daymark.users.models import User
from daymark.visits.history import TRACKED_FIELDS, compare_values, insert_events
from daymark.visits.models import Visit
from daymark.visits.series.models import VisitSeries
from daymark.visits.series.occurrences import HORIZON, create_occurrence_table, get_today

SKIP_SESSION_SYNC = {"synchronize_session": False}


def generate_visits(series_list: Sequence[VisitSeries]) -> None:
    """Create the missing visits from `generated_through` to the horizon, none before today."""
    if not series_list:
        return
    db.session.flush()
    today = get_today()
    occurrences = create_occurrence_table(series_list)
    now = literal(get_current_time(), DateTime(timezone=True))
    columns = {
        "id": func.gen_random_uuid(),
        "series_id": VisitSeries.id,
        "series_date": occurrences.c.series_date,
        "scheduled_start": occurrences.c.scheduled_start,
        "site_id": VisitSeries.site_id,
        "assignee_id": VisitSeries.assignee_id,
        "duration_minutes": VisitSeries.duration_minutes,
        "notes": VisitSeries.notes,
        "template_id": VisitSeries.template_id,
        "template_version": ChecklistTemplate.version,
        "created_by": VisitSeries.created_by,
        "created_at": now,
        "updated_at": now,
    }
    source = (
        select(*columns.values())
        .select_from(VisitSeries)
        .join(occurrences, occurrences.c.series_id == VisitSeries.id)
        .join(ChecklistTemplate, ChecklistTemplate.id == VisitSeries.template_id)
        .where(occurrences.c.series_date >= today)
    )
    db.session.execute(insert(Visit).from_select(list(columns), source).on_conflict_do_nothing())
    db.session.execute(
        update(VisitSeries)
        .where(match_any(VisitSeries.id, (series.id for series in series_list)))
        # Generation is no edit, so it must not make an admin's open form stale.
        .values(generated_through=today + HORIZON, updated_at=VisitSeries.updated_at),
        execution_options=SKIP_SESSION_SYNC,
    )
    notify_change("visits", (series.assignee_id for series in series_list))


def regenerate_visits(series_list: Sequence[VisitSeries], admin: User) -> None:
    """Apply edited series to their visits after `generated_through` that nobody has worked on."""
    if not series_list:
        return
    db.session.flush()
    occurrences = create_occurrence_table(series_list)
    is_affected = and_(
        match_any(VisitSeries.id, (series.id for series in series_list)),
        Visit.series_id == VisitSeries.id,
        Visit.series_date > VisitSeries.generated_through,
        Visit.status == "planned",
        Visit.incomplete_reason.is_(None),
        ~Visit.has_conflict,
    )
    is_occurrence = and_(
        occurrences.c.series_id == Visit.series_id, occurrences.c.series_date == Visit.series_date
    )
    # A visit's template never changes: the visit is withdrawn and generated again.
    has_template = Visit.is_series_exception | (Visit.template_id == VisitSeries.template_id)
    is_retained = exists().where(is_occurrence, has_template).correlate(Visit, VisitSeries)
    withdraw_visits(is_affected & ~is_retained, admin)
    update_visits(is_affected & is_occurrence & ~Visit.is_series_exception, occurrences, admin)
    generate_visits(series_list)


def withdraw_visits(condition: ColumnElement[bool], admin: User) -> None:
    statement = (
        update(Visit)
        .where(condition)
        .values(status="cancelled", is_withdrawn=True, series_date=None)
        .returning(Visit.id, Visit.assignee_id)
    )
    rows = db.session.execute(statement, execution_options=SKIP_SESSION_SYNC).all()
    insert_events(admin.id, ((row.id, "cancelled", {}) for row in rows))
    notify_change("visits", (row.assignee_id for row in rows))


def update_visits(condition: ColumnElement[bool], occurrences: Subquery, admin: User) -> None:
    values: dict[str, Any] = {
        "scheduled_start": occurrences.c.scheduled_start,
        "assignee_id": VisitSeries.assignee_id,
        "duration_minutes": VisitSeries.duration_minutes,
        "notes": VisitSeries.notes,
    }
    differs = or_(*(getattr(Visit, name).is_distinct_from(values[name]) for name in values))
    former_assignee_ids = case(
        (Visit.assignee_id == VisitSeries.assignee_id, Visit.former_assignee_ids),
        else_=func.array_append(Visit.former_assignee_ids, Visit.assignee_id),
    )
    # The self-join makes the values before the update available to RETURNING.
    previous = aliased(Visit)
    statement = (
        update(Visit)
        .where(condition, differs, previous.id == Visit.id)
        .values(**values, former_assignee_ids=former_assignee_ids)
        .returning(
            Visit.id,
            *(getattr(Visit, name) for name in TRACKED_FIELDS),
            *(getattr(previous, name).label(f"previous_{name}") for name in TRACKED_FIELDS),
        )
    )
    rows = db.session.execute(statement, execution_options=SKIP_SESSION_SYNC).mappings().all()
    events = []
    for row in rows:
        before = {name: row[f"previous_{name}"] for name in TRACKED_FIELDS}
        after = {name: row[name] for name in TRACKED_FIELDS}
        events += [(row["id"], kind, details) for kind, details in compare_values(before, after)]
    insert_events(admin.id, events)
    notify_change("visits", (row["previous_assignee_id"] for row in rows))
