from typing import Any
from uuid import UUID

from daymark.api import ApiBlueprint
from daymark.pagination import Page
from daymark.permissions import get_current_user, require_admin, require_user
from daymark.sites import service, summaries
from daymark.sites.models import Site
from daymark.sites.schemas import (
    NewSiteSchema,
    SiteChangesSchema,
    SiteFilterSchema,
    SiteListSchema,
    SitePinListSchema,
    SiteQuerySchema,
    SiteSchema,
    SiteSummaryListSchema,
)

blueprint = ApiBlueprint("sites", __name__)


@blueprint.get("/sites")
@require_user
@blueprint.arguments(SiteQuerySchema, location="query")
@blueprint.response(200, SiteListSchema)
def list_sites(query: dict[str, Any]) -> Page:
    """List sites by name."""
    return service.list_sites(query)


@blueprint.post("/sites")
@require_admin
@blueprint.arguments(NewSiteSchema)
@blueprint.response(201, SiteSchema)
def create_site(values: dict[str, Any]) -> Site:
    """Create a site."""
    return service.create_site(values, get_current_user().id)


@blueprint.get("/sites/<uuid:site_id>")
@require_user
@blueprint.response(200, SiteSchema)
def get_site(site_id: UUID) -> Site:
    """Read a site, archived or not."""
    return service.get_site(site_id)


@blueprint.patch("/sites/<uuid:site_id>")
@require_admin
@blueprint.arguments(SiteChangesSchema)
@blueprint.response(200, SiteSchema)
def update_site(changes: dict[str, Any], site_id: UUID) -> Site:
    """Change, archive or restore a site. A new position or radius increments its version."""
    return service.update_site(service.get_site(site_id), changes)


@blueprint.get("/site-summaries")
@require_admin
@blueprint.arguments(SiteQuerySchema, location="query")
@blueprint.response(200, SiteSummaryListSchema)
def list_site_summaries(query: dict[str, Any]) -> dict[str, Any]:
    """List sites by name, each with its last completed visit and its next open one."""
    return summaries.list_site_summaries(query)


@blueprint.get("/site-pins")
@require_admin
@blueprint.arguments(SiteFilterSchema, location="query")
@blueprint.response(200, SitePinListSchema)
def list_site_pins(query: dict[str, Any]) -> Page:
    """List the position of every matching site."""
    return Page(summaries.list_site_pins(query), None)
