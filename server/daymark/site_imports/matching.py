"""Decides which site each row describes, and whether it is new, changed or a duplicate."""

from collections import defaultdict
from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from daymark.database import db
from daymark.site_imports.cells import quote_cell
from daymark.site_imports.rows import ImportRow, RowStatus
from daymark.sites.models import Site, SiteVersion

SiteValues = Mapping[str, Any]
Identity = tuple[str, str, float, float]

CHANGE_LABELS = {
    "name": "name",
    "address": "address",
    "lat": "position",
    "lng": "position",
    "radius_m": "radius",
    "contact_name": "contact",
    "contact_phone": "phone",
    "access_notes": "access notes",
    "external_id": "ID",
}


def load_stored_sites() -> dict[UUID, SiteValues]:
    sites = db.session.execute(select(Site.__table__).order_by(Site.archived_at.nulls_last()))
    return {site.id: site._asdict() for site in sites}


def match_rows(rows: list[ImportRow], stored_sites: dict[UUID, SiteValues]) -> None:
    """Set the `site_id`, `status` and `messages` of each row."""
    index = SiteIndex(stored_sites)
    rows_by_site: defaultdict[UUID, list[ImportRow]] = defaultdict(list)
    # Rows with an ID go first, so that a row without one cannot claim their site.
    for row in sorted(rows, key=lambda row: "external_id" not in row.values):
        row.site_id = index.assign_site_id(row.values)
        if row.site_id:
            rows_by_site[row.site_id].append(row)
    for site_id, site_rows in rows_by_site.items():
        classify_site_rows(site_rows, stored_sites.get(site_id))


def get_identity(values: SiteValues) -> Identity:
    # Six decimals are about 10 cm, and survive a spreadsheet's rounding of long numbers.
    return (
        values["name"].casefold(),
        # The order of the words depends on the order of the file's address columns.
        " ".join(sorted(values.get("address", "").casefold().replace(",", " ").split())),
        round(values["lat"], 6),
        round(values["lng"], 6),
    )


class SiteIndex:
    """Finds stored sites, and the sites of earlier rows, by external ID or by identity."""

    def __init__(self, stored_sites: dict[UUID, SiteValues]) -> None:
        self._stored_sites = stored_sites
        self._ids_by_external_id: dict[str, UUID] = {}
        self._ids_by_identity: dict[Identity, UUID] = {}
        self._ids_with_external_id: set[UUID] = set()
        # A pin corrected since the last import must not turn its row into a new site.
        former_positions = db.session.execute(
            select(SiteVersion.site_id, SiteVersion.lat, SiteVersion.lng)
            .join(Site)
            .where(SiteVersion.version < Site.version)
        )
        for site_id, lat, lng in former_positions:
            if site := stored_sites.get(site_id):
                self._add_site(site_id, {**site, "lat": lat, "lng": lng})
        for site_id, site in stored_sites.items():
            self._add_site(site_id, site)

    def _add_site(self, site_id: UUID, values: SiteValues) -> None:
        self._ids_by_identity[get_identity(values)] = site_id
        if external_id := values.get("external_id"):
            self._ids_by_external_id[external_id.casefold()] = site_id
            self._ids_with_external_id.add(site_id)

    def assign_site_id(self, values: dict[str, Any]) -> UUID | None:
        """Return the ID of the matching site or a new ID; None if `values` is too incomplete."""
        external_id = values.get("external_id", "").casefold()
        if external_id in self._ids_by_external_id:
            return self._ids_by_external_id[external_id]
        if "name" not in values or "lat" not in values:
            return None
        site_id = self._ids_by_identity.get(get_identity(values))
        if site_id is None or (external_id and site_id in self._ids_with_external_id):
            site_id = uuid4()
        self._add_site(site_id, values)
        if site := self._stored_sites.get(site_id):
            # The row may have matched a former position; the corrected pin stays.
            values.update(lat=site["lat"], lng=site["lng"])
        return site_id


def classify_site_rows(rows: list[ImportRow], stored_site: SiteValues | None) -> None:
    valid_rows = [row for row in rows if row.status != RowStatus.ERROR]
    if not valid_rows:
        return
    if blocking_message := find_blocking_message(rows, stored_site):
        for row in valid_rows:
            row.add_error(blocking_message)
        return

    first_row = valid_rows[0]
    if stored_site:
        describe_changes(first_row, stored_site)
    rows_by_schedule = {first_row.schedule: first_row}
    for row in valid_rows[1:]:
        earlier_row = rows_by_schedule.get(row.schedule) if row.schedule else first_row
        if get_identity(row.values) != get_identity(first_row.values):
            row.add_error(f"Row {first_row.number} has the same ID but is a different site.")
        elif earlier_row:
            row.status = RowStatus.DUPLICATE
            row.messages.append(f"Same as row {earlier_row.number}.")
        else:
            rows_by_schedule[row.schedule] = row
            row.status = first_row.status
            row.messages.append(f"Another weekly visit to the site in row {first_row.number}.")


def find_blocking_message(rows: list[ImportRow], stored_site: SiteValues | None) -> str | None:
    if stored_site and stored_site["archived_at"]:
        return f"{quote_cell(stored_site['name'])} is archived. Restore it to import this row."
    # A site's rows replace its imported weekly visits, so a partial set would end some of them.
    invalid_row = next((row for row in rows if row.status == RowStatus.ERROR), None)
    if stored_site and invalid_row and any(row.schedule for row in rows):
        return f"Row {invalid_row.number} for the same site has an error. Correct that row first."
    return None


def describe_changes(row: ImportRow, stored_site: SiteValues) -> None:
    labels = dict.fromkeys(
        CHANGE_LABELS[attribute]
        for attribute, value in row.values.items()
        if value != stored_site[attribute]
    )
    row.status = RowStatus.UPDATED if labels else RowStatus.UNCHANGED
    if labels:
        row.messages.append(
            f"Changes the {', '.join(labels)} of {quote_cell(stored_site['name'])}."
        )
