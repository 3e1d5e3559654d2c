"""Input far beyond a limit is refused before it is parsed. Each feature tests the boundary."""

import json
import tracemalloc
from io import BytesIO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from daymark.config import MEGABYTE
from tests.support.spreadsheets import create_workbook, upload_file

MAX_PEAK_BYTES = 16 * MEGABYTE
WORKSHEET_PATH = "xl/worksheets/sheet1.xml"


def measure_peak_bytes(action):
    """Return the result of `action` and the most memory that it held at once."""
    tracemalloc.start()
    try:
        return action(), tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


def post_chunked(client, path, stream, content_type):
    """Send `stream` as gunicorn hands on a chunked body: terminated, and of unknown length."""
    return client.post(
        path,
        input_stream=stream,
        content_type=content_type,
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )


def edit_worksheet(edit):
    """Return a small workbook whose worksheet XML has passed through `edit`."""
    workbook = create_workbook([["Name", "Lat", "Lng"], ["A", 1.5, 2.5]])
    output = BytesIO()
    with ZipFile(BytesIO(workbook)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            content = source.read(name)
            target.writestr(name, edit(content) if name == WORKSHEET_PATH else content)
    return output.getvalue()


@pytest.mark.parametrize(
    ("path", "key", "expected_limit"),
    [
        ("/pings", "pings", "1000"),
        ("/templates", "items", "200"),
        ("/submissions", "answers", "200"),
        ("/route", "siteIds", "50"),
        ("/visits/batch", "siteIds", "500"),
        ("/visits/bulk-change", "visits", "500"),
        ("/visits/bulk-cancellation", "visits", "500"),
        ("/auth/invite", "invitees", "500"),
        (f"/visits/{UUID(int=1)}/review", "kinds", "between 1 and"),
    ],
    ids=lambda value: value.rpartition("/")[2],
)
def test_overlong_list_is_refused_without_validating_its_items(
    path, key, expected_limit, admin_client
):
    body = json.dumps({key: [0] * 100_000})

    response, peak_bytes = measure_peak_bytes(
        lambda: admin_client.post(path, data=body, content_type="application/json")
    )

    assert expected_limit in response.json["fields"][key]
    assert peak_bytes < MAX_PEAK_BYTES


def test_chunked_json_within_the_limit_is_accepted(employee_client):
    stream = BytesIO(b'{"pings": []}')

    assert post_chunked(employee_client, "/pings", stream, "application/json").status_code == 200


@pytest.mark.parametrize("path", ["/pings", "/auth/login"])
def test_chunked_json_is_read_only_up_to_the_limit(path, employee_client):
    stream = BytesIO(json.dumps({"pings": "a" * 4 * MEGABYTE}).encode())

    response = post_chunked(employee_client, path, stream, "application/json")

    assert (response.status_code, stream.tell()) == (413, MEGABYTE)
    assert "1 MB" in response.json["message"]


@pytest.mark.parametrize(("path", "limit_megabytes"), [("/photos", 15), ("/site-imports", 10)])
def test_chunked_file_is_read_only_up_to_the_limit(path, limit_megabytes, admin_client):
    file = FileStorage(BytesIO(bytes(20 * MEGABYTE)), "file")
    boundary, body = encode_multipart({"file": file})
    stream = BytesIO(body)

    response, peak_bytes = measure_peak_bytes(
        lambda: post_chunked(
            admin_client, path, stream, f"multipart/form-data; boundary={boundary}"
        )
    )

    assert f"{limit_megabytes} MB" in response.json["message"]
    assert stream.tell() < (limit_megabytes + 1) * MEGABYTE
    assert peak_bytes < MAX_PEAK_BYTES


@pytest.mark.parametrize("path", ["/pings", "/auth/login"])
def test_deeply_nested_json_is_400(path, employee_client):
    response = employee_client.post(path, data="[" * 200_000, content_type="application/json")

    assert response.status_code == 400


def test_highly_compressed_workbook_is_refused_without_unpacking_it(admin_client):
    workbook = edit_worksheet(lambda xml: xml + b" " * 101 * MEGABYTE)

    response, peak_bytes = measure_peak_bytes(lambda: upload_file(admin_client, workbook))

    assert "100 MB" in response.json["message"]
    assert peak_bytes < MAX_PEAK_BYTES


def test_workbook_with_an_impossible_row_number_is_refused(admin_client):
    workbook = edit_worksheet(lambda xml: xml.replace(b'<row r="2"', b'<row r="2000000000"'))

    assert "CSV or .xlsx" in upload_file(admin_client, workbook).json["message"]
