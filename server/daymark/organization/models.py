import uuid
from datetime import time
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from daymark.database import Base, UpdatedAt

ORGANIZATION_ID = 1


class Organization(UpdatedAt, Base):
    """The only row of its table."""

    __tablename__ = "organization"
    __table_args__ = (
        CheckConstraint(f"id = {ORGANIZATION_ID}", name="has_one_row"),
        CheckConstraint("ping_retention_days > 0", name="retention_is_positive"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    time_zone: Mapped[str]
    # ISO weekdays on which a working period starts: 1 is Monday.
    working_days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=[1, 2, 3, 4, 5])
    work_start: Mapped[time] = mapped_column(default=time(8))
    # At or before work_start, the period ends on the next day.
    work_end: Mapped[time] = mapped_column(default=time(18))
    ping_retention_days: Mapped[int] = mapped_column(default=90)
    default_template_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("checklist_templates.id")
    )

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)
