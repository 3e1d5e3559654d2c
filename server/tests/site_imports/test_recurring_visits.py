import pytest
from sqlalchemy import select

from daymark.database import db
from daymark.site_imports import service
from daymark.sites.models import Site
from daymark.visits.models import Visit
from tests.factories.checklists import TemplateFactory
from tests.factories.users import UserFactory
from tests.support.spreadsheets import upload_file

HEADERS = ["Name", "Latitude", "Longitude", "Person", "Weekday", "Time", "Checklist"]
SITE = ["Riverside Pharmacy", 51.45, -2.59]


@pytest.fixture(autouse=True)
def default_template():
    return TemplateFactory(name="Store check")


@pytest.fixture(autouse=True)
def maya():
    return UserFactory(name="Maya Okafor")


@pytest.fixture
def list_weekly_visits(organization):
    zone = organization.zone

    def list_slots():
        visits = db.session.scalars(select(Visit).where(Visit.status == "planned"))
        return {
            f"{visit.assignee.name}, {visit.scheduled_start.astimezone(zone):%a %H:%M},"
            f" {visit.template.name}"
            for visit in visits
        }

    return list_slots


def test_rows_of_one_site_plan_several_weekly_visits(admin_client, maya, list_weekly_visits):
    TemplateFactory(name="Audit")
    rows = [
        [*SITE, "OKAFOR, Maya", "Mon, Thu", "9:00"],
        [*SITE, maya.email, "Fri", "2 pm", "audit"],
    ]

    summary = upload_file(admin_client, [HEADERS, *rows]).json

    assert (summary["counts"]["new"], summary["seriesCount"]) == (1, 2)
    assert list_weekly_visits() == {
        "Maya Okafor, Mon 09:00, Store check",
        "Maya Okafor, Thu 09:00, Store check",
        "Maya Okafor, Fri 14:00, Audit",
    }


def test_chosen_checklist_serves_rows_that_name_none(admin_client, list_weekly_visits):
    template_id = str(TemplateFactory(name="Audit").id)

    upload_file(admin_client, [HEADERS, [*SITE, "Maya Okafor", "Mon", "9"]], templateId=template_id)

    assert list_weekly_visits() == {"Maya Okafor, Mon 09:00, Audit"}


def test_importing_again_replaces_the_weekly_visit(admin_client, list_weekly_visits):
    UserFactory(name="Jonas Berg")
    upload_file(admin_client, [HEADERS, [*SITE, "Maya Okafor", "Mon", "9:00"]])

    upload_file(admin_client, [HEADERS, [*SITE, "Jonas Berg", "Tue", "10:00"]])

    assert list_weekly_visits() == {"Jonas Berg, Tue 10:00, Store check"}


@pytest.mark.parametrize(("weekday", "expected_status"), [("Mon", "unchanged"), ("Tue", "updated")])
def test_preview_reports_whether_the_weekly_visit_changes(admin_client, weekday, expected_status):
    upload_file(admin_client, [HEADERS, [*SITE, "Maya Okafor", "Mon", "9:00"]])

    rows = [HEADERS, [*SITE, "Maya Okafor", weekday, "9:00"]]
    preview = upload_file(admin_client, rows, is_preview=True).json

    assert preview["rows"][0]["status"] == expected_status


def test_importing_the_same_plan_again_keeps_its_visits(admin_client):
    rows = [HEADERS, [*SITE, "Maya Okafor", "Mon", "9:00"]]
    upload_file(admin_client, rows)
    expected_ids = set(db.session.scalars(select(Visit.id)))

    upload_file(admin_client, rows)

    assert set(db.session.scalars(select(Visit.id))) == expected_ids


def test_mistyped_row_ends_none_of_the_weekly_visits_of_its_site(admin_client, list_weekly_visits):
    monday = [*SITE, "Maya Okafor", "Mon", "9:00"]
    upload_file(admin_client, [HEADERS, monday, [*SITE, "Maya Okafor", "Fri", "9:00"]])

    response = upload_file(admin_client, [HEADERS, monday, [*SITE, "Maya Okafr", "Fri", "9:00"]])

    assert response.json["counts"]["error"] == 2
    assert len(list_weekly_visits()) == 2


def test_row_with_empty_plan_cells_imports_only_the_site(admin_client):
    summary = upload_file(admin_client, [HEADERS, SITE]).json

    assert (summary["counts"]["new"], summary["seriesCount"]) == (1, 0)


@pytest.mark.parametrize(
    ("plan_cells", "expected_message"),
    [
        (["Former Colleague", "Mon", "9"], "No active person"),
        (["Sam Reid", "Mon", "9"], "Several people"),
        (["Maya Okafor", "", "9"], "The weekday is missing"),
        (["Maya Okafor", "Mon", "9", "Stocktake"], "No checklist is called"),
    ],
)
def test_unusable_plan_is_an_error_of_its_row(admin_client, plan_cells, expected_message):
    UserFactory(name="Former Colleague", active=False)
    UserFactory.create_batch(2, name="Sam Reid")

    [row] = upload_file(admin_client, [HEADERS, SITE + plan_cells]).json["rows"]

    assert row["status"] == "error"
    assert expected_message in row["messages"][0]


def test_failure_while_planning_visits_saves_no_site(admin_client, monkeypatch):
    def raise_error(*_):
        raise RuntimeError("series could not be saved")

    monkeypatch.setattr(service, "save_imported_series", raise_error)

    response = upload_file(admin_client, [HEADERS, [*SITE, "Maya Okafor", "Mon", "9"]])

    assert response.status_code == 500
    assert db.session.scalars(select(Site)).all() == []


def test_example_file_imports_without_errors(admin_client):
    example = admin_client.get("/site-imports/example").data

    summary = upload_file(admin_client, example).json

    assert (summary["counts"]["new"], summary["seriesCount"]) == (3, 2)
    assert all(column["field"] for column in summary["columns"])
