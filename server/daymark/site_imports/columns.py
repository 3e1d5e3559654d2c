"""Guesses from a column's header which field of a site or recurring visit it holds."""

import re
import unicodedata
from collections.abc import Sequence

LOCALITY_PATTERN = (
    "post(al)? ?code|zip( ?code)?|(plz|postleitzahl)( ort)?|code postal"
    "|city|town|ort|stadt|ville|ciudad|state|province|country"
)
# For each field, patterns of normalized headers, the most specific first.
HEADER_PATTERNS = {
    "externalId": ["(external|ref|reference) ?id", "id|uuid", "ref|reference|code|kundennummer"],
    "name": [
        "name|site|bezeichnung|nom|nombre|naam",
        "store|shop|customer|client|branch|outlet|filiale|kunde|title",
        "company|business|account|operator|betreiber|firma|location|standort|place",
    ],
    "address": [
        "((street|full|postal) ?)?(address|adresse|direccion|adres)( ?line)?( ?[1-3])?"
        "|street( name)?|stra?(ss)?e?|anschrift|rue|calle|(house|street) ?(number|no)"
        "|haus ?(nummer|nr)",
        LOCALITY_PATTERN,
    ],
    "lat": ["lat|latitude|latitud|breitengrad|(geographische )?breite", "y"],
    "lng": ["lng|lon|long|longitude|longitud|la?e?ngengrad|(geographische )?lae?nge", "x"],
    "coordinates": [
        "coordinates|coords|koordinaten|gps|position|lat(itude)? ?l(ng|on|ong|ongitude)"
    ],
    "radiusM": ["(allowed |geofence )?radius( ?m| metres| meters)?"],
    "contactName": ["contact( ?name| person)?|ansprechpartner(in)?|kontakt"],
    "contactPhone": ["(contact ?)?(phone|telephone|tel|mobile)( ?number)?|telefon(nummer)?"],
    "accessNotes": ["access( ?notes)?", "notes?|instructions|hinweise?|notizen"],
    "person": [
        "(person|employee|assignee|staff) ?e ?mail",
        "(person|employee|assignee|staff|technician|rep)( ?name)?|assigned to|mitarbeiter(in)?",
    ],
    "weekdays": ["(visit )?(week ?)?days?|day of (the )?week|wochentage?|tage?"],
    "time": ["(visit |start ?)?time|start|uhrzeit|zeit"],
    "duration": ["(visit )?duration( ?min(utes)?)?|minutes|dauer"],
    "checklist": ["checklist( ?name)?|template|checkliste"],
}
IMPORT_FIELDS = tuple(HEADER_PATTERNS)
# Any number of columns may hold a part of the address; every other field has one column.
MULTI_COLUMN_FIELD = "address"
SCHEDULE_FIELDS = ("person", "weekdays", "time")

# Radii are read as metres and durations as minutes, so "Duration (hours)" is neither.
FOREIGN_UNIT = re.compile(
    r"[(\[](in )?(h|hrs?|hours?|std|stunden|km|ft|feet|yd|yards|mi|miles)\.?[)\]]"
)

PREFIX = "((site|store|shop|customer|client|branch|location|gps|geo) ?)?"
COMPILED_PATTERNS = {
    field: [re.compile(f"{PREFIX}({pattern})") for pattern in patterns]
    for field, patterns in HEADER_PATTERNS.items()
}


def guess_column_fields(headers: Sequence[str]) -> list[str | None]:
    """Return the field of each column, or None for a column to leave out."""
    normalized_headers = [normalize_header(header) for header in headers]
    column_fields: list[str | None] = [None] * len(headers)
    for field, patterns in COMPILED_PATTERNS.items():
        indexes = [
            index
            for pattern in patterns
            for index, header in enumerate(normalized_headers)
            if column_fields[index] is None and pattern.fullmatch(header)
        ]
        for index in indexes if field == MULTI_COLUMN_FIELD else indexes[:1]:
            column_fields[index] = field

    unused_fields: set[str] = set()
    if {"lat", "lng"} <= set(column_fields):
        unused_fields.add("coordinates")
    # A lone "Time" or "Day" column is more likely opening hours than a plan.
    if len(set(SCHEDULE_FIELDS) & set(column_fields)) < 2:
        unused_fields.update(SCHEDULE_FIELDS, ("duration", "checklist"))
    return [None if field in unused_fields else field for field in column_fields]


def count_known_headers(cells: Sequence[str]) -> int:
    return sum(field is not None for field in guess_column_fields(cells))


def find_missing_fields(column_fields: Sequence[str | None]) -> list[str]:
    """Return the fields that need a column before any row can be read."""
    required_fields = ["name"]
    if "coordinates" not in column_fields:
        required_fields += ["lat", "lng"]
    if any(field in column_fields for field in SCHEDULE_FIELDS):
        required_fields += SCHEDULE_FIELDS
    return [field for field in required_fields if field not in column_fields]


def order_columns(
    headers: Sequence[str], column_fields: Sequence[str | None]
) -> dict[int, str | None]:
    """Return the field of each column index, ordered so that a street precedes its locality."""

    def is_locality(index: int) -> bool:
        return bool(re.fullmatch(f"{PREFIX}({LOCALITY_PATTERN})", normalize_header(headers[index])))

    return {index: column_fields[index] for index in sorted(range(len(headers)), key=is_locality)}


def normalize_header(header: str) -> str:
    """Drop case, accents, punctuation and bracketed units: "Längengrad [DG]" is "langengrad"."""
    text = header[:100].casefold()
    is_in_foreign_unit = re.search("radius|duration|dauer", text) and FOREIGN_UNIT.search(text)
    without_units = text if is_in_foreign_unit else re.sub(r"\(.*?\)|\[.*?\]", " ", text)
    letters = unicodedata.normalize("NFKD", without_units)
    unaccented = "".join(letter for letter in letters if not unicodedata.combining(letter))
    return " ".join(re.findall(r"[^\W_]+", unaccented))
