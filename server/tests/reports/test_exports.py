from codecs import BOM_UTF8
from datetime import UTC
from itertools import count

import pytest

from daymark.reports.exports.csv_stream import CHUNK_LENGTH, escape_text, generate_chunks
from tests.factories.checklists import TemplateFactory, build_item
from tests.factories.photos import create_photo
from tests.factories.visits import VisitFactory
from tests.support.exports import read_export
from tests.support.locations import parse_time
from tests.support.visit_steps import complete_visit, report_incomplete, verify_visit

DAY = "2026-03-03"


@pytest.fixture
def create_visit(employee):
    def create(wall_time="09:00", **values):
        return VisitFactory(assignee=employee, scheduled_start=parse_time(wall_time, DAY), **values)

    return create


def build_answers(**values):
    return [{"itemId": item_id, "value": value} for item_id, value in values.items()]


def test_excel_shows_a_site_name_and_a_formula_as_typed(
    admin_client, employee_client, create_visit
):
    visit = create_visit(site__name="Café 東京")
    verify_visit(employee_client, visit, distance_m=2000, mismatchRemark="=1+1+1")

    response = admin_client.get("/exports/visits", query_string={"from": DAY, "to": DAY})

    assert response.content_type == "text/csv; charset=utf-8"
    assert response.data.startswith(BOM_UTF8)
    assert '"Café 東京"' in response.text
    assert '"\t=1+1+1"' in response.text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "\t=1+1"),
        ("+44 117", "\t+44 117"),
        ("-A1", "\t-A1"),
        ("@SUM(A1)", "\t@SUM(A1)"),
        ("\uff1d1", "\t\uff1d1"),
        ("a;=1+1", "a;\t=1+1"),
        ("a\n=1+1", "a\n\t=1+1"),
        ("007", "\t007"),
        ("1/2", "\t1/2"),
        ("48 Mill Lane", "48 Mill Lane"),
        ("a=b; c", "a=b; c"),
    ],
)
def test_text_that_excel_would_interpret_is_escaped(text, expected):
    assert escape_text(text) == expected


def test_a_chunk_is_sent_before_the_rows_end():
    endless_rows = ([index] for index in count())

    assert len(next(generate_chunks(endless_rows, UTC))) < 2 * CHUNK_LENGTH


def test_a_visit_row_has_local_times_and_the_verification(
    admin_client, employee_client, create_visit
):
    complete_visit(employee_client, create_visit())

    [row] = read_export(admin_client, "visits", DAY)

    expected = {
        "Planned start": "2026-03-03 09:00:00",
        "Completed": "2026-03-03 09:30:00",
        "Status": "Completed",
        "On time": "Yes",
        "Mismatch": "No",
        "Distance from site (m)": "80",
        "Accuracy (m)": "12",
    }
    assert {heading: row[heading] for heading in expected} == expected


def test_unfinished_visits_have_their_derived_status(admin_client, employee_client, create_visit):
    create_visit("09:00")
    report_incomplete(employee_client, create_visit("10:00"))
    create_visit("11:00", status="cancelled")
    create_visit("12:00", status="cancelled", is_withdrawn=True)

    rows = read_export(admin_client, "visits", DAY)

    assert [(row["Status"], row["Reason not completed"], row["On time"]) for row in rows] == [
        ("Missed", "", ""),
        ("Not completed", "Site closed", ""),
        ("Cancelled", "", ""),
    ]


def test_answers_share_a_column_by_item_id_across_versions(
    admin_client, employee_client, create_visit
):
    template = TemplateFactory(
        items=[build_item("door"), build_item("fridge", "number", label="Temp", unit="°F")]
    )
    old_visit = create_visit("09:00", checklist=template)
    items = [build_item("fridge", "number", label="Fridge", unit="°C"), build_item("mood", "text")]
    change = {"name": "Daily", "items": items, "updatedAt": template.updated_at.isoformat()}
    admin_client.patch(f"/templates/{template.id}", json=change)
    new_visit = create_visit("10:00", checklist=template)
    complete_visit(employee_client, old_visit, answers=build_answers(door=False, fridge=40))
    complete_visit(employee_client, new_visit, answers=build_answers(fridge=-2.5, mood="=1+1"))

    rows = read_export(admin_client, "answers", DAY)

    assert [(row["Fridge (°C)"], row["Question mood"], row["Question door"]) for row in rows] == [
        ("40 °F", "", "No"),
        ("-2.5", "\t=1+1", ""),
    ]


def test_two_templates_with_the_same_item_id_have_separate_columns(
    admin_client, employee_client, create_visit
):
    complete_visit(employee_client, create_visit("09:00", checklist__name="Shop"))
    complete_visit(employee_client, create_visit("10:00", checklist__name="Depot"))

    rows = read_export(admin_client, "answers", DAY)

    cells = [(row["Shop: Question stocked"], row["Depot: Question stocked"]) for row in rows]
    assert cells == [("Yes", ""), ("", "Yes")]


def test_photos_signatures_and_notes_are_described(
    admin_client, employee, employee_client, create_visit
):
    items = [build_item("shelf", "photo"), build_item("manager", "signature"), build_item("door")]
    answers = [
        {"itemId": "shelf", "photoKeys": [create_photo(employee), create_photo(employee)]},
        {"itemId": "manager", "value": "M0 0L9 9"},
        {"itemId": "door", "value": False, "note": "Jammed"},
    ]
    complete_visit(employee_client, create_visit(checklist__items=items), answers=answers)

    [row] = read_export(admin_client, "answers", DAY)

    cells = [row["Question shelf"], row["Question manager"], row["Notes"]]
    assert cells == ["2 photos", "Signed", "Question door: Jammed"]
