from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from daymark.clock import get_current_time
from daymark.personal_records import PersonalRecord


class TaskStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class PersonalTask(PersonalRecord):
    __tablename__ = "personal_tasks"
    __table_args__ = (Index(None, "user_id", "completed_at", "id"),)

    notes: Mapped[str | None]
    due_date: Mapped[date | None]
    completed_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def status(self) -> TaskStatus:
        return TaskStatus.DONE if self.completed_at else TaskStatus.PENDING
