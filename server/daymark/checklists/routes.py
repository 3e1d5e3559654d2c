from typing import Any
from uuid import UUID

from daymark.api import ApiBlueprint
from daymark.checklists import service
from daymark.checklists.models import ChecklistTemplate, ChecklistTemplateVersion
from daymark.checklists.schemas import (
    NewTemplateSchema,
    TemplateChangesSchema,
    TemplateListSchema,
    TemplateQuerySchema,
    TemplateSchema,
    TemplateVersionListSchema,
    TemplateVersionSchema,
)
from daymark.pagination import Page, PageQuerySchema
from daymark.permissions import require_admin, require_user

blueprint = ApiBlueprint("templates", __name__)


@blueprint.get("/templates")
@require_user
@blueprint.arguments(TemplateQuerySchema, location="query")
@blueprint.response(200, TemplateListSchema)
def list_templates(query: dict[str, Any]) -> Page:
    """List all checklist templates by name, each at its newest version."""
    return Page(service.list_templates(is_archived=query["is_archived"]), None)


@blueprint.post("/templates")
@require_admin
@blueprint.arguments(NewTemplateSchema)
@blueprint.response(201, TemplateSchema)
def create_template(values: dict[str, Any]) -> ChecklistTemplate:
    """Create a checklist template."""
    return service.create_template(values)


@blueprint.get("/templates/<uuid:template_id>")
@require_user
@blueprint.response(200, TemplateSchema)
def get_template(template_id: UUID) -> ChecklistTemplate:
    """Read a template at its newest version."""
    return service.get_template(template_id)


@blueprint.patch("/templates/<uuid:template_id>")
@require_admin
@blueprint.arguments(TemplateChangesSchema)
@blueprint.response(200, TemplateSchema)
def update_template(changes: dict[str, Any], template_id: UUID) -> ChecklistTemplate:
    """Save a new version of a template, archive or restore it, or make it the default."""
    return service.update_template(service.get_template(template_id), changes)


@blueprint.get("/templates/<uuid:template_id>/versions")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, TemplateVersionListSchema)
def list_template_versions(query: dict[str, Any], template_id: UUID) -> Page:
    """List the versions of a template, newest first."""
    return service.list_template_versions(service.get_template(template_id), query)


@blueprint.get("/templates/<uuid:template_id>/versions/<int:version>")
@require_user
@blueprint.response(200, TemplateVersionSchema)
def get_template_version(template_id: UUID, version: int) -> ChecklistTemplateVersion:
    """Read one immutable version of a template."""
    return service.get_template_version(template_id, version)
