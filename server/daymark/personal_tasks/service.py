from typing import Any
from uuid import UUID

from sqlalchemy import select

from daymark import personal_records
from daymark.clock import get_current_time
from daymark.pagination import Page, fetch_page
from daymark.personal_tasks.models import PersonalTask, TaskStatus
from daymark.push.events import emit_change, get_user_room


def list_tasks(query: dict[str, Any], user_id: UUID) -> Page:
    statement = select(PersonalTask).where(
        PersonalTask.user_id == user_id, ~PersonalTask.is_deleted
    )
    status = query.get("status")
    if status is TaskStatus.DONE:
        statement = statement.where(PersonalTask.completed_at.is_not(None))
    elif status is TaskStatus.PENDING:
        statement = statement.where(PersonalTask.completed_at.is_(None))
    sort_time = PersonalTask.completed_at if status is TaskStatus.DONE else PersonalTask.created_at
    return fetch_page(
        statement,
        [sort_time, PersonalTask.id],
        cursor=query["cursor"],
        limit=query["limit"],
        is_descending=True,
    )


def create_task(values: dict[str, Any], user_id: UUID) -> PersonalTask:
    completed_at = get_current_time() if values.pop("status", None) is TaskStatus.DONE else None
    notify_owner(user_id)
    return personal_records.create_record(PersonalTask, values, user_id, completed_at=completed_at)


def update_task(task_id: UUID, changes: dict[str, Any], user_id: UUID) -> PersonalTask:
    task = personal_records.get_own_record(PersonalTask, task_id, user_id)
    status = changes.pop("status", task.status)
    if status is not task.status:
        changes.setdefault(
            "completed_at", get_current_time() if status is TaskStatus.DONE else None
        )
    personal_records.update_record(task, changes)
    notify_owner(user_id)
    return task


def delete_task(task_id: UUID, user_id: UUID) -> None:
    task = personal_records.find_own_record(PersonalTask, task_id, user_id)
    if task:
        personal_records.delete_record(task, "notes")
        notify_owner(user_id)


def notify_owner(user_id: UUID) -> None:
    """Tasks are private, so admins do not learn even that one changed."""
    emit_change("tasks", [get_user_room(user_id)])
