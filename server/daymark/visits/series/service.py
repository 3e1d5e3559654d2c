from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from daymark.concurrency import check_unchanged
from daymark.database import db, get_record
from daymark.errors import create_field_error
from daymark.organization.service import get_organization
from daymark.organization.working_hours import ONE_DAY
from daymark.pagination import Page, fetch_page
from daymark.push.events import notify_change
from daymark.users.models import User
from daymark.visits.access import lock_visit
from daymark.visits.creation import resolve_plan, schedule_sites
from daymark.visits.editing import apply_changes, mark_series_exceptions
from daymark.visits.models import Visit
from daymark.visits.references import check_changed_references, check_sites, select_changes
from daymark.visits.replays import (
    calculate_request_digest,
    derive_record_ids,
    find_replayed_records,
)
from daymark.visits.series.generation import generate_visits, regenerate_visits
from daymark.visits.series.models import VisitSeries

SHARED_FIELDS = ("assignee_id", "template_id", "duration_minutes", "notes")


def get_series(series_id: UUID) -> VisitSeries:
    return get_record(VisitSeries, series_id, "This recurring visit does not exist.")


def list_series(query: dict[str, Any]) -> Page:
    filters = {name: query[name] for name in ("site_id", "assignee_id") if name in query}
    return fetch_page(
        select(VisitSeries).filter_by(**filters),
        [VisitSeries.id],
        cursor=query["cursor"],
        limit=query["limit"],
    )


def create_series(values: dict[str, Any], admin: User) -> list[VisitSeries]:
    """Create a series for each of `site_ids`, each starting when the previous one ends."""
    series_ids, digest = derive_record_ids(values), calculate_request_digest(values, admin)
    if replayed_series := find_replayed_records(VisitSeries, series_ids, digest):
        return replayed_series

    check_sites(values["site_ids"], "siteIds")
    plan = resolve_plan(values, admin)
    zone = get_organization().zone
    first_date = values["scheduled_start"].astimezone(zone).date()
    rule = resolve_rule(values["recurrence"], first_date)
    series_list = []
    for series_id, (site_id, start) in zip(series_ids, schedule_sites(values), strict=True):
        local_start = start.astimezone(zone)
        # A round that passes midnight continues on the following weekdays.
        day_offset = (local_start.date() - first_date).days
        weekdays = sorted((day + day_offset - 1) % 7 + 1 for day in rule["weekdays"])
        series_list.append(
            VisitSeries(
                **{name: plan[name] for name in SHARED_FIELDS},
                **rule | {"weekdays": weekdays},
                id=series_id,
                request_digest=digest,
                site_id=site_id,
                start_time=local_start.time(),
                starts_on=local_start.date(),
                generated_through=first_date - ONE_DAY,
                created_by=admin.id,
            )
        )
    db.session.add_all(series_list)
    generate_visits(series_list)
    return series_list


def change_series(series: VisitSeries, values: dict[str, Any], admin: User) -> None:
    """Apply `values` to the visit `from_visit_id` and the following ones."""
    check_unchanged(series, values["updated_at"])
    visit, series_date = lock_occurrence(series, values["from_visit_id"])
    plan = {name: values[name] for name in SHARED_FIELDS if name in values}
    changes = select_changes(series, plan)
    check_changed_references(changes)

    first_date = series_date
    if values.get("scheduled_start", visit.scheduled_start) != visit.scheduled_start:
        plan["scheduled_start"] = values["scheduled_start"]
        first_date, schedule = move_schedule(series, series_date, values["scheduled_start"])
        changes |= schedule
    if "recurrence" in values:
        changes |= select_changes(series, resolve_rule(values["recurrence"], first_date))
    is_new_rule = first_date != series_date or bool(changes.keys() & {"frequency", "interval"})
    if is_new_rule or first_date < series.starts_on:
        changes["starts_on"] = first_date

    for name, value in changes.items():
        setattr(series, name, value)
    series.generated_through = min(series_date, first_date) - ONE_DAY
    regenerate_visits([series], admin)

    # Regeneration skips exceptions, but the admin chose this visit explicitly.
    db.session.refresh(visit)
    if visit.is_series_exception and visit.is_open and visit.status == "planned":
        visit_changes = select_changes(visit, plan)
        check_changed_references(visit_changes)
        notify_change("visits", [visit.assignee_id])
        mark_series_exceptions([apply_changes(visit, visit_changes, admin)])


def end_series(series: VisitSeries, values: dict[str, Any], admin: User) -> None:
    """Remove the visit `from_visit_id` and the following ones."""
    check_unchanged(series, values["updated_at"])
    _, series_date = lock_occurrence(series, values["from_visit_id"])
    series.ends_on = min(series_date - ONE_DAY, series.ends_on or date.max)
    series.generated_through = series_date - ONE_DAY
    regenerate_visits([series], admin)


def lock_occurrence(series: VisitSeries, visit_id: UUID) -> tuple[Visit, date]:
    visit = lock_visit(visit_id)
    if visit.series_id != series.id or visit.series_date is None:
        raise create_field_error("fromVisitId", "This visit is not part of the recurring visit.")
    return visit, visit.series_date


def move_schedule(
    series: VisitSeries, series_date: date, start: datetime
) -> tuple[date, dict[str, Any]]:
    """Return the local date of `start`, and the columns that move `series_date` to `start`."""
    local_start = start.astimezone(get_organization().zone)
    columns: dict[str, Any] = {"start_time": local_start.time()}
    if series.frequency == "weekly":
        other_weekdays = set(series.weekdays) - {series_date.isoweekday()}
        columns["weekdays"] = sorted(other_weekdays | {local_start.isoweekday()})
    return local_start.date(), columns


def resolve_rule(recurrence: dict[str, Any], first_date: date) -> dict[str, Any]:
    if recurrence["ends_on"] and recurrence["ends_on"] < first_date:
        raise create_field_error("recurrence.endsOn", "The end can’t be before the first visit.")
    weekdays = sorted(set(recurrence["weekdays"])) or [first_date.isoweekday()]
    return recurrence | {"weekdays": weekdays if recurrence["frequency"] == "weekly" else []}
