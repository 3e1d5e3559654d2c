from collections import Counter
from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import func, insert, select, update

from daymark.clock import get_current_time
from daymark.database import db
from daymark.errors import InvalidInputError
from daymark.site_imports.columns import find_missing_fields, guess_column_fields, order_columns
from daymark.site_imports.directory import Directory
from daymark.site_imports.matching import SiteValues, load_stored_sites, match_rows
from daymark.site_imports.rows import ImportRow, RowStatus, parse_row
from daymark.site_imports.spreadsheet import Sheet
from daymark.sites.models import DEFAULT_RADIUS_M, Site
from daymark.sites.service import VERSIONED_ATTRIBUTES, notify_site_changes, record_site_versions
from daymark.users.models import User
from daymark.visits.series.imports import SeriesPlan, save_imported_series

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

    def list_site_rows(self) -> list[ImportRow]:
        """Return the first accepted row of each site."""
        first_rows: dict[UUID | None, ImportRow] = {}
        for row in self.rows:
            if row.status not in SKIPPED_STATUSES:
                first_rows.setdefault(row.site_id, row)
        return list(first_rows.values())

    def list_series_plans(self) -> list[SeriesPlan]:
        return [
            SeriesPlan(site_id=row.site_id, **asdict(row.schedule))
            for row in self.rows
            if row.site_id and row.schedule and row.status not in SKIPPED_STATUSES
        ]


def plan_import(sheet: Sheet, options: dict[str, Any]) -> ImportPlan:
    column_fields = options.get("column_fields") or guess_column_fields(sheet.headers)
    if len(column_fields) != len(sheet.headers):
        raise InvalidInputError("The file's columns have changed. Choose the file again.")
    if missing_fields := find_missing_fields(column_fields):
        return ImportPlan(sheet, column_fields, missing_fields, rows=[], stored_sites={})
    directory = Directory(options.get("template_id"))
    columns = order_columns(sheet.headers, column_fields)
    rows = [parse_row(sheet_row, columns, directory) for sheet_row in sheet.rows]
    stored_sites = load_stored_sites()
    match_rows(rows, stored_sites)
    return ImportPlan(sheet, column_fields, [], rows, stored_sites)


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
    if series_plans := plan.list_series_plans():
        save_imported_series(series_plans, admin)
    return plan


def save_sites(plan: ImportPlan, created_by: UUID) -> None:
    now = get_current_time()
    new_sites = []
    changed_sites = []
    for row in plan.list_site_rows():
        values = {**row.values, "id": row.site_id, "updated_at": now}
        if row.status == RowStatus.NEW:
            new_sites.append({**NEW_SITE_DEFAULTS, **values, "created_by": created_by})
        elif row.status == RowStatus.UPDATED and row.site_id:
            stored_site = plan.stored_sites[row.site_id]
            # Every row gets the same keys, so that SQLAlchemy sends them as one batch.
            site = {**stored_site, **values}
            site["version"] += any(site[name] != stored_site[name] for name in VERSIONED_ATTRIBUTES)
            changed_sites.append(site)
    if new_sites:
        db.session.execute(insert(Site).execution_options(render_nulls=True), new_sites)
    if changed_sites:
        db.session.execute(update(Site), changed_sites)
    record_site_versions()
    notify_site_changes([site["id"] for site in changed_sites])


def summarize_plan(plan: ImportPlan) -> dict[str, Any]:
    counts = Counter(row.status for row in plan.list_site_rows())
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
        "series_count": len(plan.list_series_plans()),
        "rows": listed_rows,
    }


def list_samples(sheet: Sheet, column_index: int) -> list[str]:
    """Return the first different values of a column, by which the admin recognizes it."""
    cells = (row.cells[column_index] for row in sheet.rows[:100] if column_index < len(row.cells))
    return list(dict.fromkeys(" ".join(cell[:60].split()) for cell in cells if cell))[:SAMPLE_COUNT]
