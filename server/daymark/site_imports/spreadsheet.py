"""Reads a CSV or .xlsx file into rows of text."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from itertools import islice
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import chardet
from openpyxl import load_workbook

from daymark.config import MEGABYTE
from daymark.errors import InvalidInputError
from daymark.site_imports.columns import count_known_headers

MAX_FILE_BYTES = 10 * MEGABYTE
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_UNPACKED_BYTES = 100 * MEGABYTE
# The last row of an Excel worksheet.
MAX_ROW_NUMBER = 1_048_576
# Titles and notes may precede the header, which is searched for in this many rows.
HEADER_SEARCH_ROW_COUNT = 30

DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
UNSUPPORTED_FILE_MESSAGE = "This file can’t be read. Save it as CSV or .xlsx and try again."
# Control characters other than tab and line feed, zero-width spaces and stray byte order marks.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff\ud800-\udfff]")
DECIMAL_NUMBER = re.compile(r"-?\d+[.,]\d+")


@dataclass(frozen=True)
class SheetRow:
    number: int  # As a spreadsheet program shows it: one-based, counting empty rows.
    cells: list[str]


@dataclass(frozen=True)
class Sheet:
    headers: list[str]
    rows: list[SheetRow]


def read_sheet(content: bytes) -> Sheet:
    if len(content) > MAX_FILE_BYTES:
        raise InvalidInputError("This file is larger than 10 MB. Split it and import each part.")
    rows = read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
    sheet = split_header(rows)
    if not sheet.rows:
        raise InvalidInputError("This file has no sites in it. Add one row for each site.")
    if len(sheet.rows) > MAX_ROW_COUNT:
        raise InvalidInputError(
            f"This file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part."
        )
    return sheet


def collect_rows(records: Iterable[Iterable[str]]) -> list[SheetRow]:
    """Return the non-empty rows, stopping once there are more than an import accepts."""
    rows = (
        SheetRow(number, [clean_cell(cell) for cell in islice(record, MAX_COLUMN_COUNT)])
        for number, record in enumerate(records, start=1)
    )
    filled_rows = (row for row in rows if any(row.cells))
    return list(islice(filled_rows, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))


def clean_cell(cell: str) -> str:
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", cell)).strip()


def score_header(rows: list[SheetRow]) -> tuple[int, int]:
    """Rank one reading of a file against another: known headers first, then the usual width."""
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    if not first_rows:
        return 0, 0
    widths = sorted(len(row.cells) for row in first_rows)
    return max(count_known_headers(row.cells) for row in first_rows), widths[len(widths) // 2]


def split_header(rows: list[SheetRow]) -> Sheet:
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    # The header precedes the first row with coordinates in it.
    data_index = next(
        (index for index, row in enumerate(first_rows) if has_decimal_numbers(row)), None
    )
    candidates = first_rows[:data_index]
    if not candidates:
        return Sheet([""] * max((len(row.cells) for row in first_rows), default=0), rows)
    header = max(
        candidates, key=lambda row: (count_known_headers(row.cells), sum(map(bool, row.cells)))
    )
    # Joined exports and printed lists repeat the header.
    data_rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    return Sheet(header.cells, data_rows)


def has_decimal_numbers(row: SheetRow) -> bool:
    return sum(bool(DECIMAL_NUMBER.fullmatch(cell)) for cell in row.cells) >= 2


def read_csv(content: bytes) -> list[SheetRow]:
    encoding = chardet.detect(content, max_bytes=len(content) or 1)["encoding"]
    if encoding is None:
        raise InvalidInputError(UNSUPPORTED_FILE_MESSAGE)
    text = content.decode(encoding, errors="replace")

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        # The sample is shorter than csv.field_size_limit(), so a lenient reader cannot fail on it.
        sample = io.StringIO(text[:50_000], newline=None)
        return score_header(collect_rows(csv.reader(sample, delimiter=delimiter)))

    return collect_rows(parse_records(text, max(DELIMITERS, key=score_delimiter)))


def parse_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quotation mark silently swallows the rows after it.
    reader = csv.reader(
        io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for record in reader:
            yield record
            row_number += 1
    except csv.Error as error:
        raise InvalidInputError(
            f'Row {row_number} has a quotation mark (") that is not closed. '
            "Correct it and try again."
        ) from error


def read_workbook(content: bytes) -> list[SheetRow]:
    """Return the visible worksheet that looks most like a list of sites."""
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
                raise InvalidInputError(
                    "This workbook holds more than 100 MB. Save its sites as CSV."
                )
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        sheets = (
            collect_rows(read_records(worksheet))
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible"
        )
        return max(sheets, key=score_header, default=[])
    except (BadZipFile, KeyError, OSError, ParseError, ValueError) as error:
        raise InvalidInputError(UNSUPPORTED_FILE_MESSAGE) from error


def read_records(worksheet: Any) -> Iterator[Iterable[str]]:
    # Some programs declare wrong dimensions, which would truncate the sheet.
    worksheet.reset_dimensions()
    # openpyxl yields an empty record for each row number that the file skips.
    for row_number, record in enumerate(worksheet.iter_rows(values_only=True), start=1):
        if row_number > MAX_ROW_NUMBER:
            raise InvalidInputError(UNSUPPORTED_FILE_MESSAGE)
        yield map(format_cell, record)


def format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case float():
            return f"{value:.12f}".rstrip("0").rstrip(".")
        case time() | datetime():
            return value.strftime("%H:%M" if isinstance(value, time) else "%Y-%m-%d %H:%M")
        case timedelta():
            return "{}:{:02}".format(*divmod(round(value.total_seconds() / 60), 60))
        case _:
            return str(value)
