from typing import Any
from uuid import UUID

from flask import Response

from daymark.api import ApiBlueprint
from daymark.pagination import Page
from daymark.permissions import get_current_user, require_admin, require_user
from daymark.schemas import create_list_schema
from daymark.visits import (
    access,
    agenda,
    bulk,
    creation,
    editing,
    input_schemas,
    listing,
    review,
    schemas,
)
from daymark.visits.reading import (
    Description,
    describe_rows,
    describe_visit,
    describe_visit_detail,
    describe_visits,
)

blueprint = ApiBlueprint("visits", __name__)

VisitListSchema = create_list_schema(schemas.VisitSchema)
VisitRowListSchema = create_list_schema(schemas.VisitRowSchema)


@blueprint.get("/visits")
@require_user
@blueprint.arguments(input_schemas.VisitQuerySchema, location="query")
@blueprint.response(200, VisitRowListSchema)
def list_visits(query: dict[str, Any]) -> Page:
    """Search, sort and page visits. Employees get their own."""
    page = listing.list_visits(query, get_current_user())
    return Page(describe_rows(page.items), page.next_cursor)


@blueprint.get("/visits/mine")
@require_user
@blueprint.arguments(input_schemas.PeriodQuerySchema, location="query")
@blueprint.response(200, VisitListSchema)
def list_own_visits(query: dict[str, Any]) -> Page:
    """List the caller's visits in a range, their unfinished earlier ones and their conflicts."""
    user = get_current_user()
    visits = listing.list_own_visits(user, query["start"], query["end"])
    return Page(describe_visits(visits, user), None)


@blueprint.get("/agenda")
@require_admin
@blueprint.arguments(input_schemas.AgendaQuerySchema, location="query")
@blueprint.response(200, schemas.AgendaSchema)
def get_agenda(query: dict[str, Any]) -> Response:
    """Page through people with their visits. Cancelled visits appear only when asked for."""
    return Response(agenda.render_agenda(query), mimetype="application/json")


@blueprint.post("/visits")
@require_user
@blueprint.arguments(input_schemas.VisitInputSchema)
@blueprint.response(201, schemas.VisitSchema)
def create_visit(values: dict[str, Any]) -> Description:
    """Plan a visit. Employees plan only for themselves."""
    user = get_current_user()
    return describe_visit(creation.create_visit(values, user), user)


@blueprint.post("/visits/batch")
@require_admin
@blueprint.arguments(input_schemas.VisitBatchInputSchema)
@blueprint.response(201, VisitRowListSchema)
def create_visits(values: dict[str, Any]) -> Page:
    """Plan visits to several sites, one after another."""
    return Page(describe_rows(creation.create_visits(values, get_current_user())), None)


@blueprint.get("/visits/<uuid:visit_id>")
@require_user
@blueprint.response(200, schemas.VisitDetailSchema)
def get_visit(visit_id: UUID) -> Description:
    """Read a visit with its history and its work."""
    user = get_current_user()
    visit = access.get_visit(visit_id)
    access.check_participant_or_admin(visit, user)
    return describe_visit_detail(visit, user)


@blueprint.patch("/visits/<uuid:visit_id>")
@require_admin
@blueprint.arguments(input_schemas.VisitChangeSchema)
@blueprint.response(200, schemas.VisitSchema)
def edit_visit(values: dict[str, Any], visit_id: UUID) -> Description:
    """Edit a visit. The response has another ID when the change required a replacement."""
    user = get_current_user()
    return describe_visit(editing.edit_visit(access.lock_visit(visit_id), values, user), user)


@blueprint.post("/visits/<uuid:visit_id>/cancellation")
@require_admin
@blueprint.arguments(input_schemas.CancellationSchema)
@blueprint.response(200, schemas.VisitSchema)
def cancel_visit(values: dict[str, Any], visit_id: UUID) -> Description:
    """Cancel a planned or verified visit."""
    user = get_current_user()
    visit = access.lock_visit(visit_id)
    editing.cancel_visit(visit, values.get("updated_at"), user)
    return describe_visit(visit, user)


@blueprint.post("/visits/<uuid:visit_id>/review")
@require_admin
@blueprint.arguments(input_schemas.ReviewSchema)
@blueprint.response(204)
def review_visit(values: dict[str, Any], visit_id: UUID) -> None:
    """Mark problems of a visit as reviewed, and record that in its history."""
    review.mark_reviewed(access.lock_visit(visit_id), values["kinds"], get_current_user())


@blueprint.post("/visits/<uuid:visit_id>/review/undo")
@require_admin
@blueprint.arguments(input_schemas.ReviewSchema)
@blueprint.response(204)
def undo_review(values: dict[str, Any], visit_id: UUID) -> None:
    """Return reviewed problems of a visit to the list of review items."""
    review.undo_review(access.lock_visit(visit_id), values["kinds"], get_current_user())


@blueprint.post("/visits/bulk-change")
@require_admin
@blueprint.arguments(input_schemas.BulkChangeSchema)
@blueprint.response(200, schemas.BulkResultSchema)
def change_visits(values: dict[str, Any]) -> bulk.BulkResult:
    """Move or reassign up to 500 visits."""
    return bulk.change_visits(values["visits"], get_current_user())


@blueprint.post("/visits/bulk-cancellation")
@require_admin
@blueprint.arguments(input_schemas.BulkCancellationSchema)
@blueprint.response(200, schemas.BulkResultSchema)
def cancel_visits(values: dict[str, Any]) -> bulk.BulkResult:
    """Cancel up to 500 visits."""
    return bulk.cancel_visits(values["visits"], get_current_user())
