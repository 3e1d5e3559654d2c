from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from daymark.pagination import PageQuerySchema
from daymark.personal_records import PersonalRecordSchema
from daymark.personal_tasks.models import TaskStatus
from daymark.schemas import BaseSchema, CalendarDate, Text, Timestamp, create_list_schema

MAX_TITLE_LENGTH = 200
MAX_NOTES_LENGTH = 2000


class TaskSchema(PersonalRecordSchema):
    notes = fields.String(required=True, allow_none=True)
    status = fields.Enum(TaskStatus, by_value=True, required=True)
    due_date = CalendarDate(required=True, allow_none=True)
    completed_at = Timestamp(required=True, allow_none=True)
    created_at = Timestamp(required=True)


TaskListSchema = create_list_schema(TaskSchema)


class TaskQuerySchema(PageQuerySchema):
    status = fields.Enum(TaskStatus, by_value=True)


class TaskChangesSchema(BaseSchema):
    title = Text(1, MAX_TITLE_LENGTH)
    notes = Text(0, MAX_NOTES_LENGTH, allow_none=True)
    due_date = CalendarDate(allow_none=True)
    status = fields.Enum(
        TaskStatus,
        by_value=True,
        metadata={"description": "Without completedAt, `done` completes the task now."},
    )
    completed_at = Timestamp(allow_none=True)
    sent_at = Timestamp()

    @validates_schema
    def check_status_matches(self, values: dict[str, Any], **_: Any) -> None:
        if "status" not in values or "completed_at" not in values:
            return
        if (values["status"] is TaskStatus.DONE) != (values["completed_at"] is not None):
            raise ValidationError("Only a done task has a completion time.", "completedAt")


class NewTaskSchema(TaskChangesSchema):
    id = fields.UUID()
    title = Text(1, MAX_TITLE_LENGTH, required=True)
    created_at = Timestamp()
