from io import BytesIO
from uuid import UUID

import pytest
from pypdf import PdfReader

from daymark.photos.storage import delete_files
from daymark.reports.pdf.images import parse_strokes
from tests.factories.checklists import build_item
from tests.factories.photos import create_photo
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.fonts import create_font
from tests.support.locations import parse_time
from tests.support.visit_steps import (
    complete_visit,
    edit_visit,
    report_incomplete,
    start_visit,
    submit_checklist,
    verify_visit,
)


@pytest.fixture(autouse=True)
def font_directory(app, monkeypatch, tmp_path):
    """An empty directory, so that no test depends on the machine's fonts."""
    monkeypatch.setitem(app.config, "FONT_DIRECTORY", tmp_path)
    return tmp_path


@pytest.fixture
def create_visit(employee):
    def create(**values):
        scheduled_start = parse_time("09:15", "2026-03-03")
        return VisitFactory(assignee=employee, scheduled_start=scheduled_start, **values)

    return create


@pytest.fixture
def render_answers(create_visit, employee_client):
    def render(items, answers):
        visit = create_visit(checklist__items=items)
        complete_visit(employee_client, visit, answers=answers)
        return read_pages(employee_client, visit)

    return render


def read_pages(client, visit, **query):
    return PdfReader(
        BytesIO(client.get(f"/visits/{visit.id}/report", query_string=query).data)
    ).pages


def extract_text(pages):
    return " ".join(word for page in pages for word in page.extract_text().split())


def render_text_answer(render_answers, text):
    return render_answers([build_item("a", "text")], [{"itemId": "a", "value": text}])


def test_the_report_names_the_people_the_site_and_local_times(
    create_visit, admin_client, employee, employee_client, organization
):
    visit = create_visit(site__name="Harbour Clinic", notes="Chase the invoice")
    complete_visit(employee_client, visit)

    text = extract_text(read_pages(admin_client, visit, clockHours=12))

    expected_parts = [organization.name, "Harbour Clinic", employee.name, "3 March 2026"]
    expected_parts += ["Arrived 9:00 AM", "Completed 9:30 AM", "30 min", "Question stocked Yes"]
    assert [part for part in expected_parts if part not in text] == []
    assert "invoice" not in text


@pytest.mark.parametrize(
    ("fix", "expected"),
    [
        ({}, "Location verified On arrival the device was 80 m from the site, accurate to 12 m."),
        (
            {"distance_m": 2000, "mismatchRemark": "Wrong pin"},
            "Location didn’t match On arrival the device was 2.0 km from the site",
        ),
        (
            {"lat": None, "lng": None, "accuracyM": None, "mismatchRemark": "Basement"},
            "Location unavailable The device couldn’t find its location. Remark: Basement",
        ),
        ({"isMocked": True}, "Simulated location"),
    ],
)
def test_the_verification_is_stated_in_words(create_visit, employee_client, fix, expected):
    visit = create_visit()
    verify_visit(employee_client, visit, **fix)
    start_visit(employee_client, visit)
    submit_checklist(employee_client, visit)

    assert expected in extract_text(read_pages(employee_client, visit))


def test_a_visit_that_an_admin_closed_gives_the_reason(create_visit, admin, admin_client):
    visit = create_visit()
    report_incomplete(admin_client, visit, note="Shutters down", photoKey=create_photo(admin))

    pages = read_pages(admin_client, visit)

    assert "Not completed: Site closed Shutters down" in extract_text(pages)
    assert len(pages[0].images) == 1


def test_an_unfinished_visit_has_no_report(create_visit, admin_client):
    response = admin_client.get(f"/visits/{create_visit().id}/report")

    assert (response.status_code, response.json["code"]) == (409, "visit_unfinished")


def test_a_former_assignee_gets_no_report_of_a_colleagues_work(
    create_visit, admin_client, employee_client, sign_in
):
    visit, colleague = create_visit(), UserFactory()
    edit_visit(admin_client, visit, assigneeId=str(colleague.id))
    complete_visit(sign_in(colleague), visit)

    assert employee_client.get(f"/visits/{visit.id}/report").status_code == 403


def test_a_failed_check_shows_what_was_expected(render_answers):
    items = [build_item("fridge", "number", unit="°C", min=2, max=8), build_item("door")]

    pages = render_answers(items, [{"itemId": "fridge", "value": 11, "note": "Torn seal"}])

    expected = "11 °C Failed check: expected 2 to 8 °C Torn seal Question door Not answered"
    assert expected in extract_text(pages)


def test_a_lost_photo_file_is_marked_beside_the_others(create_visit, employee, employee_client):
    visit = create_visit(checklist__items=[build_item("shelf", "photo")])
    photo_keys = [create_photo(employee), create_photo(employee)]
    complete_visit(employee_client, visit, answers=[{"itemId": "shelf", "photoKeys": photo_keys}])
    delete_files(UUID(photo_keys[0]))

    [page] = read_pages(employee_client, visit)

    assert len(page.images) == 1
    assert "Photo unavailable" in page.extract_text()


def test_a_signature_is_drawn_as_lines(render_answers):
    def count_lines(path):
        [page] = render_answers([build_item("a", "signature")], [{"itemId": "a", "value": path}])
        return sum(operator == b"l" for _, operator in page.get_contents().operations)

    assert count_lines("M0 0L9 9L20 5M30 30L40 40") - count_lines("M0 0L9 9") == 2


def test_a_malformed_signature_stays_inside_its_box():
    assert parse_strokes("M-5,1.5L9999 9999 7M-.M3 4") == [[(0, 1.5), (600, 240)]]


def test_each_question_of_a_long_checklist_shares_a_page_with_its_answer(render_answers):
    item_ids = [f"n{index:02}" for index in range(60)]
    items = [build_item(item_id, "text") for item_id in item_ids]
    answers = [{"itemId": item_id, "value": f"Answer {item_id}"} for item_id in item_ids]

    page_texts = [extract_text([page]) for page in render_answers(items, answers)]

    assert f"Page 2 of {len(page_texts)}" in page_texts[1]
    for item_id in item_ids:
        assert any(f"Question {item_id} Answer {item_id}" in text for text in page_texts)


def test_a_long_answer_continues_on_the_next_page(render_answers):
    pages = render_text_answer(render_answers, "lorem " * 830)

    assert len(pages) == 2
    assert extract_text(pages).count("lorem") == 830


def test_users_text_is_never_markup(render_answers):
    text = "{nb} **bold** <b>Привет</b>"

    assert text in extract_text(render_text_answer(render_answers, text))


def test_only_the_fallback_fonts_that_the_text_needs_are_embedded(render_answers, font_directory):
    create_font(font_directory / "NotoSansAdlam-Regular.ttf", "กข")
    create_font(font_directory / "NotoSansThai-Regular.ttf", "กข")
    create_font(font_directory / "NotoSansTamil-Regular.ttf", "த")

    [page] = render_text_answer(render_answers, "Thai กข")

    font_names = [font["/BaseFont"] for font in page["/Resources"]["/Font"].values()]
    assert ["Thai" in name for name in font_names if "Noto" in name] == [True]
    assert "กข" in page.extract_text()


def test_characters_without_a_font_are_marked_and_explained(render_answers, caplog):
    text = extract_text(render_text_answer(render_answers, "Café 東京"))

    assert "Café □□" in text
    assert "Some characters couldn’t be shown" in text
    assert "no font for characters of these scripts: Han" in caplog.text
