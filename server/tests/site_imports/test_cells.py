from contextlib import suppress
from datetime import time

import pytest
from hypothesis import given
from hypothesis import strategies as st

from daymark.site_imports import cells
from daymark.site_imports.cells import CellError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("52.5", 52.5),
        ("52,5", 52.5),
        ("-5E-05", -0.00005),
        ("−33.9", -33.9),
        ("+52.5°", 52.5),
        ("33.9 s", -33.9),
        ("N 52.5", 52.5),
        ("５２．５", 52.5),
        ("52°30'36\"N", 52.51),
        ("52° 30,6′ S", -52.51),
    ],
)
def test_latitude_is_read_in_its_usual_notations(text, expected):
    assert cells.parse_latitude(text) == expected


@pytest.mark.parametrize(
    "text", ["", "91", "nan", "52.535.955", "13.4 E", "-52.5 N", "52°61'", "north"]
)
def test_doubtful_latitude_is_refused(text):
    with pytest.raises(CellError, match="Latitude"):
        cells.parse_latitude(text)


@pytest.mark.parametrize("text", ["3.7038° O", "o 3,7"])
def test_longitude_with_the_ambiguous_letter_o_is_refused(text):
    with pytest.raises(CellError, match="Write E or W"):
        cells.parse_longitude(text)


@given(st.floats(-180, 180), st.sampled_from(".,"))
def test_longitude_survives_either_decimal_separator(lng, separator):
    text = f"{lng:.7f}"

    assert cells.parse_longitude(text.replace(".", separator)) == float(text)


@pytest.mark.parametrize(
    "text", ["52.5,13.4", "52,5; 13,4", "52,5, 13,4", "52,5 13,4", "(52.5 13.4)"]
)
def test_coordinate_pair_is_split(text):
    lat_text, lng_text = cells.split_coordinates(text)

    assert (cells.parse_latitude(lat_text), cells.parse_longitude(lng_text)) == (52.5, 13.4)


def test_one_number_with_a_decimal_comma_is_not_a_pair():
    with pytest.raises(CellError):
        cells.split_coordinates("52,53")


@pytest.mark.parametrize(
    ("text", "expected"),
    [("150", 150), ("150,0", 150), ("80 m", 80), ("1,500", 1500), ("1.500", 1500)],
)
def test_radius_is_read_in_metres(text, expected):
    assert cells.parse_radius(text, 10, 5000) == expected


@pytest.mark.parametrize("text", ["5", "5001", "1.5", "500 ft"])
def test_radius_outside_the_range_or_in_another_unit_is_refused(text):
    with pytest.raises(CellError, match="10 to 5,000 metres"):
        cells.parse_radius(text, 10, 5000)


@pytest.mark.parametrize(
    ("text", "expected"), [("45", 45), ("45 min", 45), ("1:30", 90), ("00:45:00", 45)]
)
def test_duration_is_read_in_minutes(text, expected):
    assert cells.parse_duration(text, 1440) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9", time(9)),
        ("09:30:00", time(9, 30)),
        ("0930", time(9, 30)),
        ("9.30", time(9, 30)),
        ("14h30", time(14, 30)),
        ("2:30 PM", time(14, 30)),
        ("12 a.m.", time(0)),
        ("12 pm", time(12)),
    ],
)
def test_time_is_read_on_either_clock(text, expected):
    assert cells.parse_time(text) == expected


@pytest.mark.parametrize("text", ["", "24:00", "9:60", "9.5", "0.375", "13 pm", "morning"])
def test_doubtful_time_is_refused(text):
    with pytest.raises(CellError):
        cells.parse_time(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("TUESDAY", (2,)),
        ("Thurs., Mon", (1, 4)),
        ("Mondays and Fridays", (1, 5)),
        ("Mon to Wed", (1, 2, 3)),
        ("Sat-Mon", (1, 6, 7)),
        ("Mon-Wed-Fri", (1, 3, 5)),
        ("Di/Do", (2, 4)),
    ],
)
def test_weekdays_are_read_as_names_lists_and_ranges(text, expected):
    assert cells.parse_weekdays(text) == expected


@pytest.mark.parametrize("text", ["", "1", "T", "Mon-", "someday"])
def test_doubtful_weekday_is_refused(text):
    with pytest.raises(CellError):
        cells.parse_weekdays(text)


@given(st.text() | st.text("0123456789.,:-°'\" NSEWhapm"))
def test_any_text_gives_a_value_in_range_or_a_cell_error(text):
    with suppress(CellError):
        assert -90 <= cells.parse_latitude(text) <= 90
    with suppress(CellError):
        assert 10 <= cells.parse_radius(text, 10, 5000) <= 5000
    with suppress(CellError):
        assert 1 <= cells.parse_duration(text, 1440) <= 1440
    with suppress(CellError):
        assert isinstance(cells.parse_time(text), time)
    with suppress(CellError):
        assert set(cells.parse_weekdays(text)) <= set(range(1, 8))
