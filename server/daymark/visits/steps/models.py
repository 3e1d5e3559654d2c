"""Field work, stored per visit and user so that an admin's concurrent change never loses it."""

from datetime import datetime
from typing import Literal, NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from daymark.clock import get_current_time
from daymark.database import Base, UuidPrimaryKey

ConflictKind = Literal["cancelled", "reassigned", "rescheduled", "not_completed"]
IncompleteReason = Literal[
    "site_closed", "no_access", "contact_unavailable", "unsafe", "out_of_time", "other"
]


class Answer(TypedDict):
    item_id: str
    value: NotRequired[bool | float | str]
    photo_keys: NotRequired[list[str]]
    note: NotRequired[str]
    is_unexpected: bool


class VisitUserKey:
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


class Verification(VisitUserKey, Base):
    __tablename__ = "verifications"
    __table_args__ = (
        CheckConstraint("NOT mismatch OR mismatch_remark IS NOT NULL", name="mismatch_remark"),
        Index("ix_verifications_user_id", "user_id"),
    )

    # Null when the device had no fix. Deleting an account clears `lat` and `lng` only.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    distance_m: Mapped[int | None]
    mismatch: Mapped[bool]
    mismatch_remark: Mapped[str | None]
    is_mocked: Mapped[bool] = mapped_column(default=False)
    # The site's position and radius by which the fix was judged.
    site_lat: Mapped[float]
    site_lng: Mapped[float]
    site_radius_m: Mapped[int]
    verified_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Submission(UuidPrimaryKey, Base):
    __tablename__ = "submissions"
    __table_args__ = (
        UniqueConstraint("visit_id", "user_id"),
        Index(None, "received_at", "id"),
        Index(None, "user_id", "received_at"),
    )

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    answers: Mapped[list[Answer]] = mapped_column(JSONB)
    unexpected_answer: Mapped[bool] = mapped_column(default=False)
    submitted_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)


class IncompleteReport(VisitUserKey, Base):
    """The reason that a user gave under "Can't complete"."""

    __tablename__ = "incomplete_reports"
    __table_args__ = (Index("ix_incomplete_reports_user_reported", "user_id", "reported_at"),)

    reason: Mapped[IncompleteReason] = mapped_column(Text)
    note: Mapped[str | None]
    photo_key: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"), index=True)
    reported_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)


class VisitConflict(VisitUserKey, Base):
    """Work that arrived from `user_id` after an admin had changed the visit."""

    __tablename__ = "visit_conflicts"
    __table_args__ = (Index("ix_visit_conflicts_user_created", "user_id", "created_at"),)

    kind: Mapped[ConflictKind] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
