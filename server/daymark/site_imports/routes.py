from io import BytesIO
from typing import Any

from flask import Response, request, send_file

from daymark.api import ApiBlueprint
from daymark.permissions import get_current_user, require_admin
from daymark.site_imports import service
from daymark.site_imports.example import create_example_file
from daymark.site_imports.schemas import ImportSummarySchema, ImportUploadSchema
from daymark.site_imports.spreadsheet import MAX_FILE_BYTES, read_sheet

MULTIPART_OVERHEAD_BYTES = 64 * 1024

blueprint = ApiBlueprint("site-imports", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/site-imports/preview")
@require_admin
@blueprint.arguments(ImportUploadSchema, location="files")
@blueprint.response(200, ImportSummarySchema)
def preview_import(form: dict[str, Any]) -> dict[str, Any]:
    """Report what importing a CSV or .xlsx file would do, without writing anything."""
    return service.summarize_plan(service.plan_import(read_sheet(form["file"].read()), form))


@blueprint.post("/site-imports")
@require_admin
@blueprint.arguments(ImportUploadSchema, location="files")
@blueprint.response(200, ImportSummarySchema)
def import_sites(form: dict[str, Any]) -> dict[str, Any]:
    """Create or update the sites and recurring visits of a file, skipping rows with errors."""
    sheet = read_sheet(form["file"].read())
    return service.summarize_plan(service.import_sites(sheet, form, get_current_user()))


@blueprint.get("/site-imports/example")
@require_admin
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def get_example_file() -> Response:
    """Download an example file."""
    content = BytesIO(create_example_file(get_current_user()))
    return send_file(content, "text/csv", as_attachment=True, download_name="sites-example.csv")
