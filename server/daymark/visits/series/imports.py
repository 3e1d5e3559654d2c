"""Creates and updates the weekly series of a site import."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from itertools import zip_longest
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from daymark.clock import get_current_time
from daymark.database import db, insert_rows, match_any
from daymark.organization.service import get_organization
from daymark.organization.working_hours import ONE_DAY
from daymark.users.models import User
from daymark.visits.models import DEFAULT_DURATION_MINUTES
from daymark.visits.references import select_changes
from daymark.visits.series.generation import generate_visits, regenerate_visits
from daymark.visits.series.models import VisitSeries
from daymark.visits.series.occurrences import get_today


@dataclass(frozen=True)
class SeriesPlan:
    site_id: UUID
    assignee_id: UUID
    weekdays: tuple[int, ...]
    start_time: time
    template_id: UUID
    duration_minutes: int = DEFAULT_DURATION_MINUTES


def save_imported_series(plans: Sequence[SeriesPlan], admin: User) -> None:
    """Make `plans` the imported series of the sites that they name. Other sites keep theirs."""
    now = get_current_time().astimezone(get_organization().zone)
    plans_by_site = group_plans(plans)
    series_by_site = lock_imported_series(list(plans_by_site), now.date())

    created, updated = [], []
    for site_id, site_plans in plans_by_site.items():
        for series, columns in pair_changes(series_by_site[site_id], site_plans):
            if series is None:
                created.append(build_row(columns, now, admin))
            else:
                update_series(series, columns, now)
                updated.append(series)
    regenerate_visits(updated, admin)
    insert_rows(VisitSeries, created)
    generate_visits([VisitSeries(**row) for row in created])


def find_changed_site_ids(plans: Sequence[SeriesPlan]) -> set[UUID]:
    """Return the sites whose series `save_imported_series(plans)` would change."""
    plans_by_site = group_plans(plans)
    series_by_site = lock_imported_series(list(plans_by_site), get_today())
    return {
        site_id
        for site_id, site_plans in plans_by_site.items()
        if pair_changes(series_by_site[site_id], site_plans)
    }


def group_plans(plans: Sequence[SeriesPlan]) -> dict[UUID, list[dict[str, Any]]]:
    """Return each site's distinct plans as column values."""
    plans_by_site = defaultdict(list)
    for plan in dict.fromkeys(plans):
        plans_by_site[plan.site_id].append(vars(plan) | {"weekdays": sorted(set(plan.weekdays))})
    return plans_by_site


def lock_imported_series(site_ids: list[UUID], today: date) -> defaultdict[UUID, list[VisitSeries]]:
    statement = (
        select(VisitSeries)
        .where(
            match_any(VisitSeries.site_id, site_ids),
            VisitSeries.is_imported,
            VisitSeries.ends_on.is_(None) | (VisitSeries.ends_on > today),
        )
        .order_by(VisitSeries.id)
        .with_for_update(key_share=True)
    )
    series_by_site = defaultdict(list)
    for series in db.session.scalars(statement):
        series_by_site[series.site_id].append(series)
    return series_by_site


def pair_changes(
    series_list: list[VisitSeries], plans: list[dict[str, Any]]
) -> list[tuple[VisitSeries | None, Any]]:
    """Pair one site's series with its plans, omitting equal pairs. A surplus pairs with None."""
    unmatched_series = list(series_list)
    unmatched_plans = []
    for plan in plans:
        match = next((item for item in unmatched_series if not select_changes(item, plan)), None)
        if match:
            unmatched_series.remove(match)
        else:
            unmatched_plans.append(plan)
    unmatched_series.sort(key=lambda series: (series.weekdays, series.start_time))
    unmatched_plans.sort(key=lambda plan: (plan["weekdays"], plan["start_time"]))
    return list(zip_longest(unmatched_series, unmatched_plans))


def get_first_date(start_time: time, now: datetime) -> date:
    """Return today, or tomorrow when `start_time` has passed: an import creates no late visit."""
    return now.date() if start_time > now.time() else now.date() + ONE_DAY


def build_row(columns: dict[str, Any], now: datetime, admin: User) -> dict[str, Any]:
    first_date = get_first_date(columns["start_time"], now)
    return columns | {
        "id": uuid4(),
        "frequency": "weekly",
        "interval": 1,
        "starts_on": first_date,
        "generated_through": first_date - ONE_DAY,
        "is_imported": True,
        "created_by": admin.id,
    }


def update_series(series: VisitSeries, columns: dict[str, Any] | None, now: datetime) -> None:
    """Apply `columns` to `series`, or end it when they are None."""
    new_start_time = columns["start_time"] if columns else series.start_time
    last_unchanged_date = get_first_date(min(series.start_time, new_start_time), now) - ONE_DAY
    series.generated_through = last_unchanged_date
    changes = columns | {"frequency": "weekly"} if columns else {"ends_on": last_unchanged_date}
    for name, value in changes.items():
        setattr(series, name, value)
