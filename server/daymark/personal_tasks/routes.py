from typing import Any
from uuid import UUID

from daymark.api import ApiBlueprint
from daymark.pagination import Page
from daymark.permissions import get_current_user, require_user
from daymark.personal_records import DeletionSchema
from daymark.personal_tasks import service
from daymark.personal_tasks.models import PersonalTask
from daymark.personal_tasks.schemas import (
    NewTaskSchema,
    TaskChangesSchema,
    TaskListSchema,
    TaskQuerySchema,
    TaskSchema,
)

blueprint = ApiBlueprint("personal_tasks", __name__)


@blueprint.get("/tasks")
@require_user
@blueprint.arguments(TaskQuerySchema, location="query")
@blueprint.response(200, TaskListSchema)
def list_tasks(query: dict[str, Any]) -> Page:
    """List the caller's tasks, newest first: by completion for `done`, otherwise by creation."""
    return service.list_tasks(query, get_current_user().id)


@blueprint.post("/tasks")
@require_user
@blueprint.arguments(NewTaskSchema)
@blueprint.response(201, TaskSchema)
def create_task(values: dict[str, Any]) -> PersonalTask:
    """Create a task."""
    values.pop("sent_at", None)
    return service.create_task(values, get_current_user().id)


@blueprint.patch("/tasks/<uuid:task_id>")
@require_user
@blueprint.arguments(TaskChangesSchema)
@blueprint.response(200, TaskSchema)
def update_task(changes: dict[str, Any], task_id: UUID) -> PersonalTask:
    """Change, tick or untick the caller's task. A deleted task is returned unchanged."""
    changes.pop("sent_at", None)
    return service.update_task(task_id, changes, get_current_user().id)


@blueprint.delete("/tasks/<uuid:task_id>")
@require_user
@blueprint.response(200, DeletionSchema)
def delete_task(task_id: UUID) -> dict[str, Any]:
    """Delete the caller's task. Succeeds also when it does not exist."""
    service.delete_task(task_id, get_current_user().id)
    return {"id": task_id, "is_deleted": True}
