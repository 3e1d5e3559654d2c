from collections import Counter
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from daymark.clock import get_current_time
from daymark.database import db, insert_rows, update_rows
from daymark.errors import InvalidInputError
from daymark.site_imports.columns import find_missing_fields, guess_column_fields, order_columns
from daymark.site_imports.directory import Directory
from daymark.site_imports.matching import SiteValues, load_stored_sites, match_rows
from daymark.site_imports.rows import ImportRow, RowStatus, parse_row
from daymark.site_imports.spreadsheet import Sheet
from daymark.sites.models import DEFAULT_RADIUS_M, Site
from daymark.sites.service import VERSIONED_ATTRIBUTES, notify_site_changes, record_site_versions
from daymark.users.models import User
from daymark.visits.series.imports import SeriesPlan, find_changed_site_ids, save_imported_series

IMPORT_LOCK_NAME = "site_import"
SKIPPED_STATUSES = (RowStatus.DUPLICATE, RowStatus.ERROR)
# A wrong column can invalidate every row; the counts stay complete when the list is cut.
MAX_LISTED_ROWS_PER_STATUS = 1000
SAMPLE_COUNT = 3
NEW_SITE_DEFAULTS = {
    "address": "",
    "radius_m": DEFAULT_RADIUS_M,
    "contact_name": None,
    "contact_phone": None,
    "access_notes": None,
    "external_id": None,
}


@dataclass(frozen=True)
class ImportPlan:
    """What importing a file would do. Building it writes nothing."""

    sheet: Sheet
    column_fields: list[str | None]
    missing_fields: list[str]
    rows: list[ImportRow]
    stored_sites: dict[UUID, SiteValues]

    @cached_property
    def site_rows(self) -> dict[UUID, ImportRow]:
        """The first accepted row of each site."""
        first_rows: dict[UUID, ImportRow] = {}
        for row in self.rows:
            if row.site_id and row.status not in SKIPPED_STATUSES:
                first_rows.setdefault(row.site_id, row)
        return first_rows

    @cached_property
    def series_plans(self) -> list[SeriesPlan]:
        return [
            SeriesPlan(site_id=row.site_id, **vars(row.schedule))
            for row in self.rows
            if row.site_id and row.schedule and row.status not in SKIPPED_STATUSES
        ]


def plan_import(sheet: Sheet, options: dict[str, Any]) -> ImportPlan:
    column_fields = options.get("column_fields") or guess_column_fields(sheet.headers)
    if len(column_fields) != len(sheet.headers):
        raise InvalidInputError("The file’s columns have changed. Choose the file again.")
    if missing_fields := find_missing_fields(column_fields):
        return ImportPlan(sheet, column_fields, missing_fields, rows=[], stored_sites={})
    directory = Directory(options.get("template_id"))
    columns = order_columns(sheet.headers, column_fields)
    rows = [parse_row(sheet_row, columns, directory) for sheet_row in sheet.rows]
    stored_sites = load_stored_sites()
    match_rows(rows, stored_sites)
    plan = ImportPlan(sheet, column_fields, [], rows, stored_sites)
    mark_changed_series(plan)
    return plan


def mark_changed_series(plan: ImportPlan) -> None:
    """A stored site whose weekly visits change counts as updated, even if the site does not."""
    site_ids = find_changed_site_ids(
        [series for series in plan.series_plans if series.site_id in plan.stored_sites]
    )
    for row in plan.rows:
        if row.site_id in site_ids and row.status == RowStatus.UNCHANGED:
            row.status = RowStatus.UPDATED
    for site_id in site_ids:
        plan.site_rows[site_id].messages.append("Changes the site’s weekly visits.")


def import_sites(sheet: Sheet, options: dict[str, Any], admin: User) -> ImportPlan:
    """Save every accepted row of `sheet`, and return the plan that was carried out."""
    # Two concurrent imports of one file would each find no match and create every site.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(IMPORT_LOCK_NAME))))
    # Waits for edits in progress, so that none is overwritten with a value read before it.
    db.session.execute(select(Site.id).with_for_update(key_share=True))
    plan = plan_import(sheet, options)
    if plan.missing_fields:
        raise InvalidInputError(
            "Choose a column for each required field.",
            dict.fromkeys(plan.missing_fields, "Choose a column."),
        )
    save_sites(plan, admin.id)
    save_imported_series(plan.series_plans, admin)
    return plan


def save_sites(plan: ImportPlan, created_by: UUID) -> None:
    new_sites: list[dict[str, Any]] = []
    changed_sites: list[dict[str, Any]] = []
    for site_id, row in plan.site_rows.items():
        stored_site = plan.stored_sites.get(site_id)
        if stored_site is None:
            new_sites.append(
                NEW_SITE_DEFAULTS | row.values | {"id": site_id, "created_by": created_by}
            )
        elif (site := {**stored_site, **row.values}) != stored_site:
            site["version"] += any(site[name] != stored_site[name] for name in VERSIONED_ATTRIBUTES)
            changed_sites.append(site | {"updated_at": get_current_time()})
    insert_rows(Site, new_sites)
    update_rows(Site, changed_sites)
    record_site_versions([site["id"] for site in new_sites + changed_sites])
    notify_site_changes([site["id"] for site in changed_sites])


def summarize_plan(plan: ImportPlan) -> dict[str, Any]:
    counts = Counter(row.status for row in plan.site_rows.values())
    counts.update(row.status for row in plan.rows if row.status in SKIPPED_STATUSES)
    listed_counts: Counter[RowStatus] = Counter()
    listed_rows = []
    for row in plan.rows:
        listed_counts[row.status] += 1
        if listed_counts[row.status] <= MAX_LISTED_ROWS_PER_STATUS:
            listed_rows.append(row)
    return {
        "columns": [
            {"header": header, "field": field, "samples": list_samples(plan.sheet, index)}
            for index, (header, field) in enumerate(
                zip(plan.sheet.headers, plan.column_fields, strict=True)
            )
        ],
        "missing_fields": plan.missing_fields,
        "row_count": len(plan.sheet.rows),
        "counts": {status.value: counts[status] for status in RowStatus},
        "series_count": len(plan.series_plans),
        "rows": listed_rows,
    }


def list_samples(sheet: Sheet, column_index: int) -> list[str]:
    """Return the first different values of a column, by which the admin recognizes it."""
    cells = (row.cells[column_index] for row in sheet.rows[:100] if column_index < len(row.cells))
    return list(dict.fromkeys(" ".join(cell[:60].split()) for cell in cells if cell))[:SAMPLE_COUNT]
