"""Streams rows as a CSV file that Excel reads correctly."""

import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime, tzinfo
from io import StringIO
from typing import Any

from flask import Response, stream_with_context

from daymark.organization.service import get_organization
from daymark.reports.wording import format_boolean, format_number

CHUNK_LENGTH = 64 * 1024
# Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_CHARACTERS = "=+-@\uff1d\uff0b\uff0d\uff20"
FORMULA_CHARACTER = re.compile(f"[{re.escape(FORMULA_CHARACTERS)}]")
# Where the list separator is ";", Excel also starts a cell after a ";" or a line break in a field.
FORMULA_START = re.compile(rf"(^|[;\r\n])(?=[ \"]*[{re.escape(FORMULA_CHARACTERS)}])")
# Text such as "007" or "1/2", which Excel would convert to a number or a date.
NUMERIC_TEXT = re.compile(r"\d[\d.,:/%Ee+-]*")


def escape_text(text: str) -> str:
    """Make Excel treat `text` as text. Unlike a leading apostrophe, the tab is not displayed."""
    if NUMERIC_TEXT.fullmatch(text):
        return f"\t{text}"
    # The search is much faster than the substitution, which few cells need.
    return FORMULA_START.sub("\\1\t", text) if FORMULA_CHARACTER.search(text) else text


def format_cell(value: Any, zone: tzinfo) -> Any:
    if isinstance(value, str):
        return escape_text(value)
    if isinstance(value, bool):
        return format_boolean(value)
    if isinstance(value, float):
        return format_number(value)
    if isinstance(value, datetime):
        return value.astimezone(zone).isoformat(" ", "seconds")[: len("yyyy-mm-dd hh:mm:ss")]
    return value


def generate_chunks(rows: Iterable[Sequence[Any]], zone: tzinfo) -> Iterator[str]:
    buffer = StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer, quoting=csv.QUOTE_ALL)
    for row in rows:
        writer.writerow(["" if value is None else format_cell(value, zone) for value in row])
        if buffer.tell() >= CHUNK_LENGTH:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def create_csv_response(rows: Iterable[Sequence[Any]], file_name: str) -> Response:
    """`rows` is consumed while the response is sent, after the request's commit."""
    chunks = generate_chunks(rows, get_organization().zone)
    response = Response(stream_with_context(chunks), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response
