from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from daymark.clock import get_current_time
from daymark.database import db
from daymark.site_imports.spreadsheet import MAX_FILE_BYTES
from daymark.sites.models import Site, SiteVersion
from tests.factories.sites import SiteFactory
from tests.support.spreadsheets import create_workbook, upload_file

HEADERS = ["Name", "Address", "Latitude", "Longitude"]
PHARMACY = ["Riverside Pharmacy", "48 Mill Lane", 51.45, -2.59]
CLINIC = ["Harbour Clinic", "7 Quay Parade", 51.44, -2.6]


def list_sites():
    return db.session.scalars(select(Site).order_by(Site.name, Site.address)).all()


def get_nonzero_counts(response):
    return {status: count for status, count in response.json["counts"].items() if count}


def get_messages(response):
    return {
        row["number"]: " ".join(row["messages"]) for row in response.json["rows"] if row["messages"]
    }


def test_preview_names_the_row_with_latitude_91_and_writes_nothing(admin_client):
    rows = [HEADERS, PHARMACY, ["Harbour Clinic", "7 Quay Parade", 91, -2.6]]

    response = upload_file(admin_client, rows, is_preview=True)

    assert get_messages(response) == {
        3: "Latitude 91 is out of range. It must be between -90 and 90."
    }
    assert get_nonzero_counts(response) == {"new": 1, "error": 1}
    assert list_sites() == []


def test_import_saves_valid_rows_with_a_first_version_and_skips_the_others(admin_client, admin):
    upload_file(admin_client, [HEADERS, PHARMACY, ["", "", 0, 0]])

    [site] = list_sites()
    assert [site.name, site.address, site.lat, site.lng] == PHARMACY
    assert (site.radius_m, site.created_by) == (150, admin.id)
    assert db.session.get_one(SiteVersion, (site.id, 1)).lat == 51.45


def test_row_lists_each_of_its_errors(admin_client):
    response = upload_file(admin_client, [[*HEADERS, "Radius"], ["", "", 51.4, "", 3]])

    assert len(response.json["rows"][0]["messages"]) == 3


def test_address_is_joined_from_several_columns(admin_client):
    headers = ["Name", "Straße", "Hausnummer", "PLZ", "Ort", "Lat", "Lng"]

    upload_file(admin_client, [headers, ["Laden", "Hafenweg", "7a", "48155", "Münster", 51.9, 7.6]])

    assert list_sites()[0].address == "Hafenweg 7a, 48155 Münster"


def test_street_comes_first_in_any_column_order(admin_client):
    headers = ["City", "Street", "Name", "Lat", "Lng"]

    upload_file(admin_client, [headers, ["Bristol", "48 Mill Lane", "Shop", 51.4, -2.5]])

    assert list_sites()[0].address == "48 Mill Lane, Bristol"


def test_unquoted_decimal_commas_are_an_error_and_not_another_position(admin_client):
    response = upload_file(admin_client, b"Name,Lat,Lng\nDepot,52,5,13,4\n")

    assert "more cells than the header" in get_messages(response)[2]


def test_unknown_headers_are_reported_as_missing_fields(admin_client):
    rows = [["Was", "Wo", "Latitude", "Longitude"], PHARMACY]

    preview = upload_file(admin_client, rows, is_preview=True).json

    assert preview["missingFields"] == ["name"]
    assert preview["columns"][0] == {"header": "Was", "field": None, "samples": [PHARMACY[0]]}
    assert upload_file(admin_client, rows).status_code == 422


def test_chosen_columns_replace_the_guess(admin_client):
    upload_file(admin_client, [HEADERS, PHARMACY], columnFields=",name,lng,lat")

    [site] = list_sites()
    assert (site.name, site.address, site.lat) == ("48 Mill Lane", "", -2.59)


def test_two_columns_for_one_field_are_refused(admin_client):
    response = upload_file(admin_client, [HEADERS, PHARMACY], columnFields="name,name,lat,lng")

    assert list(response.json["fields"]) == ["columnFields"]


def test_repeated_row_is_a_duplicate_and_a_repeated_name_is_not(admin_client):
    rows = [HEADERS, PHARMACY, ["RIVERSIDE PHARMACY", *PHARMACY[1:]], [PHARMACY[0], *CLINIC[1:]]]

    response = upload_file(admin_client, rows)

    assert get_messages(response) == {3: "Same as row 2."}
    assert get_nonzero_counts(response) == {"new": 2, "duplicate": 1}


def test_importing_the_list_again_as_a_workbook_changes_nothing(admin_client):
    upload_file(admin_client, [HEADERS, PHARMACY, CLINIC])

    response = upload_file(admin_client, create_workbook([HEADERS, PHARMACY, CLINIC]))

    assert get_nonzero_counts(response) == {"unchanged": 2}


def test_row_with_a_known_id_updates_that_site_and_adds_a_version(admin_client):
    site = SiteFactory(external_id="S-1", name="Old name", contact_name="Dana")

    response = upload_file(admin_client, [["ID", *HEADERS, "Contact"], ["S-1", *PHARMACY, ""]])

    assert get_messages(response) == {2: "Changes the name, address, position of “Old name”."}
    assert (site.name, site.version, site.contact_name) == ("Riverside Pharmacy", 2, "Dana")
    assert db.session.scalar(select(func.count()).select_from(SiteVersion)) == 2


def test_site_imported_without_an_id_gains_one_later(admin_client):
    upload_file(admin_client, [HEADERS, PHARMACY])

    upload_file(admin_client, [["ID", *HEADERS], ["S-1", *PHARMACY]])

    assert [site.external_id for site in list_sites()] == ["S-1"]


def test_different_ids_at_one_address_are_different_sites(admin_client):
    response = upload_file(admin_client, [["ID", *HEADERS], ["S-1", *PHARMACY], ["S-2", *PHARMACY]])

    assert get_nonzero_counts(response) == {"new": 2}


def test_one_id_for_two_different_sites_is_an_error(admin_client):
    response = upload_file(admin_client, [["ID", *HEADERS], ["S-1", *PHARMACY], ["S-1", *CLINIC]])

    assert get_messages(response) == {3: "Row 2 has the same ID but is a different site."}


def test_corrected_pin_survives_importing_the_same_file_again(admin_client):
    upload_file(admin_client, [HEADERS, PHARMACY])
    [site] = list_sites()
    changes = {"lat": 51.5, "updatedAt": site.updated_at.isoformat()}
    admin_client.patch(f"/sites/{site.id}", json=changes)

    upload_file(admin_client, [HEADERS, PHARMACY])

    assert [site.lat for site in list_sites()] == [51.5]


def test_archived_site_is_neither_restored_nor_duplicated(admin_client):
    SiteFactory(external_id="S-1", archived_at=get_current_time())

    response = upload_file(admin_client, [["ID", *HEADERS], ["S-1", *PHARMACY]])

    assert "is archived" in get_messages(response)[2]
    assert [site.archived_at is None for site in list_sites()] == [False]


def test_concurrent_imports_of_one_file_create_each_site_once(app, sign_in, admin):
    def import_list(client):
        with app.app_context():
            return upload_file(client, [HEADERS, PHARMACY, CLINIC]).json["counts"]["new"]

    with ThreadPoolExecutor() as executor:
        new_counts = list(executor.map(import_list, [sign_in(admin), sign_in(admin)]))

    assert sorted(new_counts) == [0, 2]


def test_file_over_the_limit_is_refused_naming_the_limit(admin_client):
    response = upload_file(admin_client, b"x" * (MAX_FILE_BYTES + 1))

    assert "10 MB" in response.json["message"]


@pytest.mark.usefixtures("organization")
def test_query_count_is_independent_of_the_row_count(admin_client, count_queries):
    def count_import_queries(prefix, row_count):
        rows = [[f"{prefix} {index}", "", 51.4, -2.5] for index in range(row_count)]
        return count_queries(lambda: upload_file(admin_client, [HEADERS, *rows]))

    assert count_import_queries("Few", 2) == count_import_queries("Many", 200)
