from typing import Any
from uuid import UUID

from daymark.api import ApiBlueprint
from daymark.office_logs import service
from daymark.office_logs.models import OfficeLog
from daymark.office_logs.schemas import (
    EditTimeSchema,
    NewOfficeLogSchema,
    OfficeLogChangesSchema,
    OfficeLogListSchema,
    OfficeLogQuerySchema,
    OfficeLogSchema,
)
from daymark.pagination import Page
from daymark.permissions import check_owner_or_admin, get_current_user, require_user
from daymark.personal_records import DeletionSchema

blueprint = ApiBlueprint("office_logs", __name__)


@blueprint.get("/office-logs")
@require_user
@blueprint.arguments(OfficeLogQuerySchema, location="query")
@blueprint.response(200, OfficeLogListSchema)
def list_office_logs(query: dict[str, Any]) -> Page:
    """List the logs that start in a range: everyone's for an admin, otherwise the caller's."""
    user = get_current_user()
    if not user.is_admin:
        check_owner_or_admin(query.setdefault("user_id", user.id))
    return service.list_office_logs(query)


@blueprint.post("/office-logs")
@require_user
@blueprint.arguments(NewOfficeLogSchema)
@blueprint.response(201, OfficeLogSchema)
def create_office_log(values: dict[str, Any]) -> OfficeLog:
    """Create a log. Logs may overlap."""
    return service.create_office_log(values, get_current_user().id)


@blueprint.patch("/office-logs/<uuid:log_id>")
@require_user
@blueprint.arguments(OfficeLogChangesSchema)
@blueprint.response(200, OfficeLogSchema)
def update_office_log(changes: dict[str, Any], log_id: UUID) -> OfficeLog:
    """Change the caller's log on its own day. A deleted log is returned unchanged."""
    changes.pop("sent_at", None)
    edited_at = changes.pop("edited_at")
    return service.update_office_log(log_id, changes, edited_at, get_current_user().id)


@blueprint.delete("/office-logs/<uuid:log_id>")
@require_user
@blueprint.arguments(EditTimeSchema, location="query")
@blueprint.response(200, DeletionSchema)
def delete_office_log(query: dict[str, Any], log_id: UUID) -> dict[str, Any]:
    """Delete the caller's log on its own day. Succeeds also when it does not exist."""
    service.delete_office_log(log_id, query["edited_at"], get_current_user().id)
    return {"id": log_id, "is_deleted": True}
