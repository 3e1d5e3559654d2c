from contextlib import suppress
from datetime import time

import pytest
from hypothesis import given
from hypothesis import strategies as st

from daymark.errors import InvalidInputError
from daymark.site_imports.columns import guess_column_fields
from daymark.site_imports.spreadsheet import MAX_ROW_COUNT, SheetRow, read_sheet
from tests.support.spreadsheets import create_csv, create_workbook

HEADERS = ["Name", "Straße", "Latitude", "Longitude"]
CELLS = ["Bäckerei Müller", "Königstraße 5, Hinterhof", "51,96", "7,62"]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_separator_and_encoding_do_not_change_the_cells(delimiter, encoding):
    sheet = read_sheet(create_csv([HEADERS, CELLS], delimiter=delimiter, encoding=encoding))

    assert (sheet.headers, sheet.rows) == (HEADERS, [SheetRow(2, CELLS)])


@pytest.mark.parametrize("create_file", [create_csv, create_workbook])
def test_rows_keep_their_numbers_below_a_title_and_between_empty_rows(create_file):
    sheet = read_sheet(create_file([["Sites, spring round"], [], HEADERS, CELLS, ["", ""], CELLS]))

    assert sheet.headers == HEADERS
    assert [row.number for row in sheet.rows] == [4, 6]


def test_repeated_header_is_not_a_row():
    assert len(read_sheet(create_csv([HEADERS, CELLS, HEADERS, CELLS])).rows) == 2


def test_file_without_a_header_keeps_its_first_row():
    sheet = read_sheet(create_csv([CELLS, CELLS]))

    assert (sheet.headers, len(sheet.rows)) == (["", "", "", ""], 2)


def test_workbook_numbers_and_times_become_text():
    sheet = read_sheet(create_workbook([[*HEADERS, "Time"], ["A", 48143, 51.96, 7.0, time(9, 30)]]))

    assert sheet.rows[0].cells == ["A", "48143", "51.96", "7", "09:30"]


def test_worksheet_with_sites_is_chosen_over_a_cover_sheet():
    assert (
        read_sheet(create_workbook([["Read me"], ["Notes"]], [HEADERS, CELLS])).headers == HEADERS
    )


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "no sites"),
        (create_csv([HEADERS]), "no sites"),
        (b"PK\x03\x04 truncated", "CSV or .xlsx"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(500), "CSV or .xlsx"),
        (b'Name,Lat,Lng\nA,1.5,2.5\n"B,1.5,2.5\nC,1.5,2.5\n', "Row 3 has a quotation mark"),
        (b"Name,Lat,Lng\n" + b"A,1.5,2.5\n" * (MAX_ROW_COUNT + 1), "50,000 rows"),
    ],
    ids=["empty", "header only", "broken zip", "xls", "unclosed quote", "too many rows"],
)
def test_unusable_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(InvalidInputError) as raised:
        read_sheet(content)

    assert expected_message in raised.value.message


@given(
    names=st.lists(st.text('abcé東 ,;|"\n', min_size=1).map(lambda text: f"A{text}Z"), min_size=1),
    delimiter=st.sampled_from(",;\t|"),
)
def test_separators_and_line_breaks_inside_cells_survive(names, delimiter):
    rows = [[name, *CELLS[1:]] for name in names]

    sheet = read_sheet(create_csv([HEADERS, *rows], delimiter=delimiter))

    assert [row.cells for row in sheet.rows] == rows


@given(st.binary())
def test_any_bytes_give_storable_text_or_an_input_error(content):
    with suppress(InvalidInputError):
        assert all("\x00" not in cell for row in read_sheet(content).rows for cell in row.cells)


@pytest.mark.parametrize(
    ("headers", "expected_fields"),
    [
        (["SITE_NAME", "lon", "Lat."], ["name", "lng", "lat"]),
        (
            ["Betreiber", "Adresse", "Postleitzahl Ort", "Längengrad [DG]", "Breitengrad [DG]"],
            ["name", "address", "address", "lng", "lat"],
        ),
        (["Company", "Store name", "Store ID", "GPS"], [None, "name", "externalId", "coordinates"]),
        (["Name", "Contact name", "Öffnungszeiten", "Time"], ["name", "contactName", None, None]),
        (["Assigned to", "Day", "Start time"], ["person", "weekdays", "time"]),
        (["Radius (ft)", "Radius (m)"], [None, "radiusM"]),
        (["Person", "Day", "Duration (hours)"], ["person", "weekdays", None]),
    ],
)
def test_fields_are_guessed_from_headers(headers, expected_fields):
    assert guess_column_fields(headers) == expected_fields
