"""Turns the cells of a row into a site and, optionally, its weekly visit."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import time
from enum import StrEnum
from itertools import pairwise
from typing import Any, TypeVar
from uuid import UUID

from daymark.site_imports import cells
from daymark.site_imports.cells import CellError
from daymark.site_imports.columns import SCHEDULE_FIELDS
from daymark.site_imports.directory import Directory
from daymark.site_imports.spreadsheet import SheetRow
from daymark.sites.models import MAX_RADIUS_M, MAX_TEXT_LENGTHS, MIN_RADIUS_M
from daymark.visits.models import DEFAULT_DURATION_MINUTES, MAX_DURATION_MINUTES

Parsed = TypeVar("Parsed")

# Import field: (attribute of Site, name in messages).
TEXT_FIELDS = {
    "name": ("name", "The name"),
    "address": ("address", "The address"),
    "externalId": ("external_id", "The ID"),
    "contactName": ("contact_name", "The contact’s name"),
    "contactPhone": ("contact_phone", "The phone number"),
    "accessNotes": ("access_notes", "The access note"),
}
HOUSE_NUMBER = re.compile(r"\d{1,3} ?[a-zA-Z]?")
POSTAL_CODE = re.compile(r"\d{4,6}")


class RowStatus(StrEnum):
    NEW = "new"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    DUPLICATE = "duplicate"
    ERROR = "error"


@dataclass(frozen=True)
class Schedule:
    assignee_id: UUID
    weekdays: tuple[int, ...]
    start_time: time
    duration_minutes: int
    template_id: UUID


@dataclass
class ImportRow:
    number: int
    # Attributes of Site. An empty or invalid cell has no key, so it never overwrites a value.
    values: dict[str, Any] = field(default_factory=dict)
    schedule: Schedule | None = None
    status: RowStatus = RowStatus.NEW
    messages: list[str] = field(default_factory=list)
    site_id: UUID | None = None
    # The person, weekdays and time as the file has them, for the preview.
    schedule_text: str | None = None

    def add_error(self, message: str) -> None:
        self.status = RowStatus.ERROR
        self.messages.append(message)

    def parse_cell(self, parse: Callable[..., Parsed], *arguments: object) -> Parsed | None:
        """Return `parse(*arguments)`, or record its error so that a row lists all of them."""
        try:
            return parse(*arguments)
        except CellError as error:
            self.add_error(str(error))
            return None


def parse_row(
    sheet_row: SheetRow, columns: dict[int, str | None], directory: Directory
) -> ImportRow:
    row = ImportRow(sheet_row.number)
    texts = get_field_texts(sheet_row.cells, columns)
    parse_text_fields(row, texts)
    if any(sheet_row.cells[len(columns) :]):
        # An unquoted "52,5" would otherwise be read as latitude 52 and longitude 5.
        row.add_error("This row has more cells than the header. Look for a stray separator.")
        return row
    parse_position(row, texts, has_own_columns={"lat", "lng"} <= set(columns.values()))
    if "radiusM" in texts:
        radius_m = row.parse_cell(cells.parse_radius, texts["radiusM"], MIN_RADIUS_M, MAX_RADIUS_M)
        if radius_m is not None:
            row.values["radius_m"] = radius_m
    if any(name in texts for name in SCHEDULE_FIELDS):
        row.schedule_text = " · ".join(
            texts[name][:60] for name in SCHEDULE_FIELDS if name in texts
        )
        row.schedule = parse_schedule(row, texts, directory)
    return row


def get_field_texts(row_cells: list[str], columns: dict[int, str | None]) -> dict[str, str]:
    """Return the text of each field whose cell is not empty."""
    texts: dict[str, str] = {}
    address_parts = []
    for index, name in columns.items():
        cell = row_cells[index] if index < len(row_cells) else ""
        if cell and name == "address":
            address_parts += [line.strip(" ,") for line in cell.splitlines() if line.strip(" ,")]
        elif cell and name:
            texts[name] = cell if name == "accessNotes" else " ".join(cell.split())
    if address_parts:
        texts["address"] = " ".join(join_address(address_parts).split())
    return texts


def join_address(parts: list[str]) -> str:
    """Join ["Quay Road", "7", "48143", "Münster"] as "Quay Road 7, 48143 Münster"."""
    address = parts[0]
    for previous_part, part in pairwise(parts):
        is_same_line = (
            HOUSE_NUMBER.fullmatch(part)
            or HOUSE_NUMBER.fullmatch(address)
            or POSTAL_CODE.fullmatch(previous_part)
        )
        address += f" {part}" if is_same_line else f", {part}"
    return address


def parse_text_fields(row: ImportRow, texts: dict[str, str]) -> None:
    if "name" not in texts:
        row.add_error("The name is missing.")
    for name, (attribute, label) in TEXT_FIELDS.items():
        if len(texts.get(name, "")) > MAX_TEXT_LENGTHS[attribute]:
            row.add_error(f"{label} is longer than {MAX_TEXT_LENGTHS[attribute]:,} characters.")
        elif name in texts:
            row.values[attribute] = texts[name]


def parse_position(row: ImportRow, texts: dict[str, str], *, has_own_columns: bool) -> None:
    pair = (
        (texts.get("lat", ""), texts.get("lng", ""))
        if has_own_columns
        else row.parse_cell(cells.split_coordinates, texts.get("coordinates", ""))
    )
    if pair is None:
        return
    lat = row.parse_cell(cells.parse_latitude, pair[0])
    lng = row.parse_cell(cells.parse_longitude, pair[1])
    if lat == 0 and lng == 0:
        row.add_error("The position 0, 0 is in the ocean. Enter the site’s coordinates.")
    elif lat is not None and lng is not None:
        row.values.update(lat=lat, lng=lng)


def parse_schedule(row: ImportRow, texts: dict[str, str], directory: Directory) -> Schedule | None:
    assignee_id = row.parse_cell(directory.find_person_id, texts.get("person", ""))
    weekdays = row.parse_cell(cells.parse_weekdays, texts.get("weekdays", ""))
    start_time = row.parse_cell(cells.parse_time, texts.get("time", ""))
    template_id = row.parse_cell(directory.find_template_id, texts.get("checklist", ""))
    duration_minutes = row.parse_cell(
        cells.parse_duration,
        texts.get("duration", str(DEFAULT_DURATION_MINUTES)),
        MAX_DURATION_MINUTES,
    )
    if assignee_id and weekdays and start_time and duration_minutes and template_id:
        return Schedule(assignee_id, weekdays, start_time, duration_minutes, template_id)
    return None
