from typing import Any

from daymark.api import ApiBlueprint
from daymark.organization import service
from daymark.organization.models import Organization
from daymark.organization.schemas import (
    TIME_ZONE_NAMES,
    OrganizationChangesSchema,
    OrganizationSchema,
    TimeZoneListSchema,
)
from daymark.permissions import require_admin, require_user

blueprint = ApiBlueprint("organization", __name__)


@blueprint.get("/organization")
@require_user
@blueprint.response(200, OrganizationSchema)
def get_organization() -> Organization:
    """Read the settings, the coming working hours and the map token."""
    return service.get_organization()


@blueprint.patch("/organization")
@require_admin
@blueprint.arguments(OrganizationChangesSchema)
@blueprint.response(200, OrganizationSchema)
def update_organization(changes: dict[str, Any]) -> Organization:
    """Change the settings."""
    return service.update_organization(changes)


@blueprint.get("/organization/time-zones")
@require_admin
@blueprint.response(200, TimeZoneListSchema)
def list_time_zones() -> dict[str, list[str]]:
    """List the IANA names that timeZone accepts."""
    return {"items": TIME_ZONE_NAMES}
