from typing import Any
from uuid import UUID

from daymark.api import ApiBlueprint
from daymark.pagination import Page
from daymark.permissions import get_current_user, require_admin
from daymark.visits.series import schemas, service
from daymark.visits.series.models import VisitSeries

blueprint = ApiBlueprint("visit_series", __name__)


@blueprint.get("/visit-series")
@require_admin
@blueprint.arguments(schemas.VisitSeriesQuerySchema, location="query")
@blueprint.response(200, schemas.VisitSeriesListSchema)
def list_series(query: dict[str, Any]) -> Page:
    """List recurring visits, ended ones included."""
    return service.list_series(query)


@blueprint.post("/visit-series")
@require_admin
@blueprint.arguments(schemas.VisitSeriesInputSchema)
@blueprint.response(201, schemas.VisitSeriesListSchema)
def create_series(values: dict[str, Any]) -> Page:
    """Plan a recurring visit to each site, one after another."""
    return Page(service.create_series(values, get_current_user()), None)


@blueprint.get("/visit-series/<uuid:series_id>")
@require_admin
@blueprint.response(200, schemas.VisitSeriesSchema)
def get_series(series_id: UUID) -> VisitSeries:
    """Read a recurring visit."""
    return service.get_series(series_id)


@blueprint.patch("/visit-series/<uuid:series_id>")
@require_admin
@blueprint.arguments(schemas.VisitSeriesChangeSchema)
@blueprint.response(200, schemas.VisitSeriesSchema)
def change_series(values: dict[str, Any], series_id: UUID) -> VisitSeries:
    """Change the visit `fromVisitId` and the following ones."""
    series = service.get_series(series_id)
    service.change_series(series, values, get_current_user())
    return series


@blueprint.post("/visit-series/<uuid:series_id>/end")
@require_admin
@blueprint.arguments(schemas.VisitSeriesEndSchema)
@blueprint.response(200, schemas.VisitSeriesSchema)
def end_series(values: dict[str, Any], series_id: UUID) -> VisitSeries:
    """Remove the visit `fromVisitId` and the following ones."""
    series = service.get_series(series_id)
    service.end_series(series, values, get_current_user())
    return series
