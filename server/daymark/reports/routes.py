from collections.abc import Callable, Iterable, Sequence
from io import BytesIO
from typing import Any
from uuid import UUID

from flask import Response, send_file

from daymark.api import ApiBlueprint
from daymark.pagination import Page
from daymark.permissions import check_owner_or_admin, require_admin, require_user
from daymark.reports import distances, rates, schemas
from daymark.reports.date_range import DateRange
from daymark.reports.exports.answers import generate_answer_rows
from daymark.reports.exports.csv_stream import create_csv_response
from daymark.reports.exports.distances import generate_distance_rows
from daymark.reports.exports.visits import generate_visit_rows
from daymark.reports.pdf.content import load_visit_report
from daymark.reports.pdf.layout import render_visit_report
from daymark.schemas import create_list_schema
from daymark.visits import access

blueprint = ApiBlueprint("reports", __name__)

NamedRatesListSchema = create_list_schema(schemas.NamedRatesSchema)


@blueprint.get("/reports/summary")
@require_admin
@blueprint.arguments(schemas.DateRangeQuerySchema, location="query")
@blueprint.response(200, schemas.ReportSummarySchema)
def get_summary(query: dict[str, Any]) -> dict[str, Any]:
    """Read the rates of a range of days, in total and by day."""
    return rates.summarize_rates(query["date_range"])


@blueprint.get("/reports/people")
@require_admin
@blueprint.arguments(schemas.RatesQuerySchema, location="query")
@blueprint.response(200, NamedRatesListSchema)
def list_person_rates(query: dict[str, Any]) -> Page:
    """Search, sort and page the rates by person."""
    return rates.list_person_rates(query)


@blueprint.get("/reports/sites")
@require_admin
@blueprint.arguments(schemas.RatesQuerySchema, location="query")
@blueprint.response(200, NamedRatesListSchema)
def list_site_rates(query: dict[str, Any]) -> Page:
    """Search, sort and page the rates by site."""
    return rates.list_site_rates(query)


@blueprint.get("/reports/distances")
@require_admin
@blueprint.arguments(schemas.DistancesQuerySchema, location="query")
@blueprint.response(200, create_list_schema(schemas.PersonDistanceSchema))
def list_person_distances(query: dict[str, Any]) -> Page:
    """Search, sort and page people with their daily distances."""
    return distances.list_person_distances(query)


def export_rows(
    name: str, generate_rows: Callable[[DateRange], Iterable[Sequence[Any]]], date_range: DateRange
) -> Response:
    file_name = f"{name}-{date_range.first_day}-to-{date_range.last_day}.csv"
    return create_csv_response(generate_rows(date_range), file_name)


@blueprint.get("/exports/visits")
@require_admin
@blueprint.arguments(schemas.DateRangeQuerySchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def export_visits(query: dict[str, Any]) -> Response:
    """Download one row for each visit."""
    return export_rows("visits", generate_visit_rows, query["date_range"])


@blueprint.get("/exports/answers")
@require_admin
@blueprint.arguments(schemas.DateRangeQuerySchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def export_answers(query: dict[str, Any]) -> Response:
    """Download one row for each submitted checklist."""
    return export_rows("answers", generate_answer_rows, query["date_range"])


@blueprint.get("/exports/distances")
@require_admin
@blueprint.arguments(schemas.DateRangeQuerySchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def export_distances(query: dict[str, Any]) -> Response:
    """Download one row for each person and day."""
    return export_rows("distances", generate_distance_rows, query["date_range"])


@blueprint.get("/visits/<uuid:visit_id>/report")
@require_user
@blueprint.arguments(schemas.VisitReportQuerySchema, location="query")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="application/pdf")
def download_visit_report(query: dict[str, Any], visit_id: UUID) -> Response:
    """Download the PDF report of a visit that is completed or closed as not completed."""
    visit = access.get_visit(visit_id)
    check_owner_or_admin(visit.assignee_id)
    content = render_visit_report(load_visit_report(visit, query["clock_hours"]))
    return send_file(
        BytesIO(content), "application/pdf", as_attachment=True, download_name="visit-report.pdf"
    )
