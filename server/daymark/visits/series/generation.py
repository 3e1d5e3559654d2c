"""Brings the visits of many series into agreement with them, in a fixed number of statements."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    DateTime,
    Uuid,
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
from sqlalchemy.sql.selectable import TableValuedAlias

from daymark.checklists.models import ChecklistTemplate
from daymark.clock import get_current_time
from daymark.database import db, match_any
from daymark.organization.service import get_organization
from daymark.organization.working_hours import ONE_DAY, get_instant, get_local_date
from daymark.push.events import notify_change
from daymark.users.models import User
from daymark.visits.history import TRACKED_FIELDS, record_changes, record_event
from daymark.visits.models import Visit
from daymark.visits.series.models import VisitSeries
from daymark.visits.series.recurrence import list_occurrence_dates

HORIZON = timedelta(days=28)
SKIP_SESSION_SYNC = {"synchronize_session": False}


def get_today() -> date:
    return get_local_date(get_organization(), get_current_time())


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
    for row in rows:
        record_event(row.id, admin.id, "cancelled")
    notify_change("visits", (row.assignee_id for row in rows))


def update_visits(
    condition: ColumnElement[bool], occurrences: TableValuedAlias, admin: User
) -> None:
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
    for row in rows:
        before = {name: row[f"previous_{name}"] for name in TRACKED_FIELDS}
        record_changes(row["id"], admin.id, before, dict(row))
    notify_change("visits", (row["previous_assignee_id"] for row in rows))


def create_occurrence_table(series_list: Sequence[VisitSeries]) -> TableValuedAlias:
    """Return a table of the occurrences from `generated_through` to the horizon."""
    organization = get_organization()
    horizon = get_today() + HORIZON
    series_ids, dates, starts = [], [], []
    for series in series_list:
        for day in list_occurrence_dates(
            series.frequency,
            series.interval,
            tuple(series.weekdays),
            series.starts_on,
            series.generated_through + ONE_DAY,
            min(horizon, series.ends_on or horizon),
        ):
            series_ids.append(series.id)
            dates.append(day)
            starts.append(get_instant(organization, day, series.start_time))
    rows = func.unnest(
        literal(series_ids, ARRAY(Uuid)),
        literal(dates, ARRAY(Date)),
        literal(starts, ARRAY(DateTime(timezone=True))),
    )
    return rows.table_valued("series_id", "series_date", "scheduled_start").render_derived()
