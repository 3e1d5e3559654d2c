"""Sends the valid and invalid requests that Schemathesis generates from `openapi.json`."""

import os
from datetime import timedelta
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from daymark.clock import get_current_time
from daymark.database import Base, db
from daymark.extensions import limiter
from tests.factories.photos import build_image
from tests.support.records import create_records

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "12"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
TABLES_BY_RESOURCE = {
    "organization": "organization",
    "sites": "sites",
    "templates": "checklist_templates",
    "users": "users",
    "visit-series": "visit_series",
    "visits": "visits",
}


@pytest.fixture
def records(organization, employee, employee_client, admin_client):
    values = create_records(employee, employee_client, admin_client)
    return {name: str(value) for name, value in values.items()}


def read_updated_at(case):
    """Return the `updatedAt` with which an edit passes the concurrency check."""
    table_name = TABLES_BY_RESOURCE.get(case.path.split("/")[2])
    if table_name is None or not isinstance(case.body, dict) or "updatedAt" not in case.body:
        return get_current_time().isoformat()
    table = Base.metadata.tables[table_name]
    record_ids = list(case.path_parameters.values())[:1]
    statement = table.select().where(*(table.c.id == record_id for record_id in record_ids))
    return db.session.execute(statement).one().updated_at.isoformat()


def build_references(case, records):
    """Return by JSON key the values that random generation would never find."""
    now = get_current_time()
    period = (now - timedelta(hours=1), now + timedelta(hours=46))
    is_report = case.path.startswith(("/api/reports", "/api/exports"))
    start, end = (str(instant.date()) if is_report else instant.isoformat() for instant in period)
    return {
        "assigneeId": records["user_id"],
        "cursor": "",
        "defaultTemplateId": records["template_id"],
        "email": "someone@example.com",
        "end": "2027-01-11T10:00:00-05:00",
        "file": build_image() if case.path == "/api/photos" else b"Name,Lat,Lng\nA,1.5,2.5",
        "followUpOfId": records["completed_visit_id"],
        "from": start,
        "fromVisitId": records["visit_id"],
        "photoKey": records["photo_key"],
        "siteId": records["site_id"],
        "siteIds": [records["site_id"]],
        "start": "2027-01-11T09:00:00-05:00",
        "templateId": records["template_id"],
        "to": end,
        "updatedAt": read_updated_at(case),
        "userId": records["user_id"],
        "visitId": records["visit_id"],
        "visits": [{"id": records["visit_id"]}],
    }


def insert_references(case, records):
    case.path_parameters = {
        name: records.get(name, value) for name, value in case.path_parameters.items()
    }
    if case.path.endswith("/report"):
        case.path_parameters["visit_id"] = records["completed_visit_id"]
    references = build_references(case, records)
    for values in (case.query, case.body):
        if isinstance(values, dict):
            values.update({name: references[name] for name in values.keys() & references.keys()})


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_match_the_schema_and_none_is_a_server_error(
    operation, app, records, admin_client, employee_client
):
    valid_cases = operation.as_strategy()
    invalid_cases = operation.as_strategy(GenerationMode.NEGATIVE)

    @given(valid_cases | invalid_cases, st.sampled_from([True, True, True, False]))
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    def send_request(case, has_references):
        if has_references:
            insert_references(case, records)
        db.session.commit()
        limiter.reset()
        for client in (employee_client, admin_client):
            headers = {"Authorization": f"Bearer {client.access_token}"}
            with app.app_context():
                case.call_and_validate(app=app, headers=headers, checks=CHECKS)

    send_request()
