"""Parses the text of one cell. Each function raises CellError with a message for the admin."""

import re
from datetime import time
from textwrap import shorten

WEEKDAY_NAMES = (
    ("mondays", "montags"),
    ("tuesdays", "dienstags"),
    ("wednesdays", "mittwochs"),
    ("thursdays", "donnerstags"),
    ("fridays", "freitags"),
    ("saturdays", "samstags"),
    ("sundays", "sonntags"),
)

ASCII_PUNCTUATION = str.maketrans("−–－．，", "---.,")
NUMBER = r"\d+(?:[.,]\d+)?"
DEGREES = re.compile(
    rf"""(?P<prefix>[-+NSEW]?)\s*(?P<degrees>{NUMBER}(?:E[-+]?\d\d?)?|[.,]\d+)
    (?:\s*[°º]\s*(?:(?P<minutes>{NUMBER})\s*['′’]\s*(?:(?P<seconds>{NUMBER})\s*(?:["″”]|''))?)?)?
    \s*(?P<suffix>[NSEW]?)""",
    re.VERBOSE,
)
TIME = re.compile(
    r"(?P<hour>\d{1,2})(?:[:.h]?(?P<minute>\d{2})(?::\d{2})?)?\s*(?:(?P<period>[ap])\.?m\.?|h|uhr)?"
)


class CellError(ValueError):
    pass


def quote_cell(text: str) -> str:
    return f"“{shorten(text, 60, placeholder='…') if ' ' in text else text[:60]}”"


def parse_latitude(text: str) -> float:
    return parse_degrees(text, label="Latitude", limit=90, positive="N", negative="S")


def parse_longitude(text: str) -> float:
    if re.fullmatch(r"O[^A-Z]+|[^A-Z]+O", text.upper()):
        raise CellError(
            f"Longitude {quote_cell(text)} has an O, which means east in German but west in "
            "French and Spanish. Write E or W."
        )
    return parse_degrees(text, label="Longitude", limit=180, positive="E", negative="W")


def parse_degrees(text: str, *, label: str, limit: int, positive: str, negative: str) -> float:
    if not text:
        raise CellError(f"{label} is missing.")
    match = DEGREES.fullmatch(text.upper().lstrip("'").translate(ASCII_PUNCTUATION))
    if match:
        direction = match["prefix"] + match["suffix"]
        degrees, minutes, seconds = (
            float((match[name] or "0").replace(",", "."))
            for name in ("degrees", "minutes", "seconds")
        )
    if (
        not match
        or direction not in ("", "+", "-", negative, positive)
        or max(minutes, seconds) >= 60
    ):
        raise CellError(f"{label} {quote_cell(text)} is not a coordinate. Write it like 51.9607.")
    value = degrees + minutes / 60 + seconds / 3600
    if value > limit:
        raise CellError(
            f"{label} {text[:30]} is out of range. It must be between -{limit} and {limit}."
        )
    # Seven decimals are about 1 cm. Rounding makes CSV and .xlsx copies of one list equal.
    return round(-value if direction in ("-", negative) else value, 7)


def split_coordinates(text: str) -> tuple[str, str]:
    """Split "51.96, 7.62" into its latitude and longitude."""
    for separator in (";", r",\s+", ",", r"(?<=[NS])\s+", r"\s+"):
        parts = re.split(separator, text.strip("()[] "))
        # "51,96" is one number with a decimal comma, not the position 51 N, 96 E.
        if len(parts) == 2 and not all(part.strip("- ").isdigit() for part in parts):
            return parts[0].strip(), parts[1].strip()
    if not text:
        raise CellError("The coordinates are missing.")
    raise CellError(f"{quote_cell(text)} is not a position. Write it like 51.9607, 7.6261.")


def parse_radius(text: str, minimum: int, maximum: int) -> int:
    # No radius is as small as 1.500 m, so three digits after a separator are thousands.
    digits = re.sub(r"(?<=^\d)[.,\s'](?=\d{3}(?!\d))", "", text.casefold())
    match = re.fullmatch(rf"({NUMBER})\s*(?:m|met(?:er|re)s?)?", digits)
    if not match or not minimum <= (radius := float(match[1].replace(",", "."))) <= maximum:
        raise CellError(f"Radius {quote_cell(text)} must be {minimum} to {maximum:,} metres.")
    return round(radius)


def parse_duration(text: str, maximum: int) -> int:
    """Return the minutes of "45", "45 min" or "1:30"."""
    match = re.fullmatch(
        r"(?:(\d{1,2}):)?(\d{1,4})(?::00|[.,]0+)?\s*(?:min(?:ute)?s?\.?)?", text.casefold()
    )
    if not match or not 1 <= (minutes := int(match[1] or 0) * 60 + int(match[2])) <= maximum:
        raise CellError(f"Duration {quote_cell(text)} must be 1 to {maximum:,} minutes.")
    return minutes


def parse_time(text: str) -> time:
    if not text:
        raise CellError("The time is missing.")
    if match := TIME.fullmatch(text.casefold()):
        hour, minute, period = int(match["hour"]), int(match["minute"] or 0), match["period"]
        if minute < 60 and (1 <= hour <= 12 if period else hour < 24):
            return time(hour % 12 + (12 if period == "p" else 0) if period else hour, minute)
    raise CellError(f"Time {quote_cell(text)} is not a time of day. Write it like 14:30.")


def parse_weekdays(text: str) -> tuple[int, ...]:
    """Return the ISO weekdays (Monday is 1) of "Tuesday", "Mon, Thu" or "Mon-Fri"."""
    with_ranges = re.sub(r"\.?\s*(?:[-–]|\b(?:to|bis)\b)\s*", "-", text.casefold())
    terms = [term for term in re.split(r"[\s,;/&+|.]+|\b(?:and|und|every)\b", with_ranges) if term]
    if not terms:
        raise CellError("The weekday is missing.")
    weekdays: set[int] = set()
    for term in terms:
        indexes = [find_weekday_index(name, text) for name in term.split("-")]
        # Three or more names joined by hyphens are a list, not a range.
        if len(indexes) == 2:
            first, last = indexes
            indexes = [(first + offset) % 7 for offset in range((last - first) % 7 + 1)]
        weekdays.update(index + 1 for index in indexes)
    return tuple(sorted(weekdays))


def find_weekday_index(abbreviation: str, cell_text: str) -> int:
    # Numbers are refused because calendars disagree on whether 1 is Monday or Sunday.
    for index, names in enumerate(WEEKDAY_NAMES):
        if len(abbreviation) >= 2 and any(name.startswith(abbreviation) for name in names):
            return index
    raise CellError(f"Weekday {quote_cell(cell_text)} is not a day’s name. Write it like Mon, Thu.")
