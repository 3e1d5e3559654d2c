from datetime import date, time
from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from daymark.database import Base, UpdatedAt, UuidPrimaryKey

Frequency = Literal["weekly", "monthly"]


class VisitSeries(UuidPrimaryKey, UpdatedAt, Base):
    """A recurring visit. Its dates and `start_time` are in the organization's time zone."""

    __tablename__ = "visit_series"
    __table_args__ = (
        CheckConstraint(f"frequency IN {get_args(Frequency)}", name="frequency_value"),
        CheckConstraint('"interval" >= 1', name="interval_range"),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    template_id: Mapped[UUID] = mapped_column(ForeignKey("checklist_templates.id"))
    start_time: Mapped[time]
    duration_minutes: Mapped[int]
    notes: Mapped[str | None]

    frequency: Mapped[Frequency] = mapped_column(Text)
    interval: Mapped[int] = mapped_column(default=1)
    # ISO weekdays, 1 for Monday. Empty for a monthly series.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    # The date from which `interval` counts, and the day of the month of a monthly series.
    starts_on: Mapped[date]
    ends_on: Mapped[date | None]
    # Visits up to this date agree with the series. Setting it back regenerates the later ones.
    generated_through: Mapped[date]

    # A repeated site import updates the series that an import created, and no others.
    is_imported: Mapped[bool] = mapped_column(default=False)
    # Digest of the creation request, which identifies a replay even after later edits.
    request_digest: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
