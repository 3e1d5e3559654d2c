from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from daymark.clock import calculate_clock_difference_seconds
from daymark.personal_records import PersonalRecord


class OfficeLog(PersonalRecord):
    __tablename__ = "office_logs"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="end_after_start"),
        Index(None, "user_id", "starts_at"),
        Index(None, "starts_at", "id"),
    )

    description: Mapped[str | None]
    # `end` is a reserved word in SQL.
    start: Mapped[datetime] = mapped_column("starts_at")
    end: Mapped[datetime] = mapped_column("ends_at")
    # The device's time when it sent the creation.
    sent_at: Mapped[datetime | None]

    @property
    def clock_difference_seconds(self) -> int | None:
        return calculate_clock_difference_seconds(self.sent_at, self.received_at)
