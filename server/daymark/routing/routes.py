from typing import Any

from daymark.api import ApiBlueprint
from daymark.permissions import require_user
from daymark.routing import service
from daymark.routing.legs import Point
from daymark.routing.schemas import RouteRequestSchema, RouteSchema

blueprint = ApiBlueprint("routing", __name__)


@blueprint.post("/route")
@require_user
@blueprint.arguments(RouteRequestSchema)
@blueprint.response(200, RouteSchema)
def plan_route(body: dict[str, Any]) -> service.Route:
    """Compute the legs through the sites in order. The origin is not stored."""
    origin = Point(**body["origin"]) if body["origin"] else None
    return service.plan_route(origin, body["site_ids"])
