from datetime import date, datetime
from typing import Any, Literal, get_args
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Text,
    Uuid,
    and_,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.checklists.models import ChecklistTemplateVersion
from daymark.clock import get_current_time
from daymark.database import Base, UpdatedAt, UuidPrimaryKey
from daymark.sites.models import Site
from daymark.users.models import User
from daymark.visits.series.models import VisitSeries

DEFAULT_DURATION_MINUTES = 30
MAX_DURATION_MINUTES = 24 * 60

VisitStatus = Literal["planned", "verified", "in_progress", "completed", "cancelled"]
EventKind = Literal[
    "created",
    "moved",
    "reassigned",
    "edited",
    "replaced",
    "cancelled",
    "verified",
    "started",
    "submitted",
    "not_completed",
    "reviewed",
    "review_undone",
]
# In the order of importance.
ReviewKind = Literal[
    "conflict",
    "not_completed",
    "mock_location",
    "unexpected_answer",
    "location_unavailable",
    "mismatch",
    "missed",
    "late",
]

STEP_KINDS = ("verified", "started", "submitted", "not_completed")
OPEN_STATUSES = ("planned", "verified", "in_progress")
OPEN_CONDITION = f"status IN {OPEN_STATUSES} AND incomplete_reason IS NULL"


def create_partial_index(name: str, condition: str, *columns: str) -> Index:
    return Index(f"ix_visits_{name}", *columns, postgresql_where=text(condition))


class Visit(UuidPrimaryKey, UpdatedAt, Base):
    """A visit is never deleted, because a device that is offline may still upload work for it."""

    __tablename__ = "visits"
    __table_args__ = (
        ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["checklist_template_versions.template_id", "checklist_template_versions.version"],
        ),
        CheckConstraint(f"status IN {get_args(VisitStatus)}", name="status_value"),
        CheckConstraint(
            f"duration_minutes BETWEEN 1 AND {MAX_DURATION_MINUTES}", name="duration_range"
        ),
        CheckConstraint("(status = 'completed') = (completed_at IS NOT NULL)", name="completion"),
        Index("ix_visits_start", "scheduled_start", "id"),
        Index("ix_visits_assignee_start", "assignee_id", "scheduled_start"),
        Index("ix_visits_site_start", "site_id", "scheduled_start"),
        Index("ix_visits_series_date", "series_id", "series_date", unique=True),
        Index("ix_visits_status_start", "status", "scheduled_start", "id"),
        create_partial_index("open", OPEN_CONDITION, "assignee_id", "scheduled_start"),
        create_partial_index(
            "completed", "completed_at IS NOT NULL", "assignee_id", "completed_at"
        ),
        create_partial_index("follow_up", "follow_up_of_id IS NOT NULL", "follow_up_of_id"),
        create_partial_index("mismatch", "mismatch", "scheduled_start"),
        create_partial_index("incomplete", "incomplete_reason IS NOT NULL", "scheduled_start"),
        # Lets the rate reports count visits without reading the table.
        Index(
            "ix_visits_rates",
            "scheduled_start",
            postgresql_include=[
                "site_id",
                "assignee_id",
                "status",
                "verified_at",
                "completed_at",
                "mismatch",
                "incomplete_reason",
            ],
        ),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Earlier assignees, who may still upload the work that they did offline.
    former_assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    scheduled_start: Mapped[datetime]
    duration_minutes: Mapped[int] = mapped_column(default=DEFAULT_DURATION_MINUTES)
    notes: Mapped[str | None]
    template_id: Mapped[UUID]
    template_version: Mapped[int]

    # Copied from the current assignee's work, so that lists and counts read one table.
    status: Mapped[VisitStatus] = mapped_column(Text, server_default="planned")
    verified_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    mismatch: Mapped[bool] = mapped_column(server_default=false())
    # Implies `mismatch`, whose index it shares.
    location_unavailable: Mapped[bool] = mapped_column(server_default=false())
    is_mocked: Mapped[bool] = mapped_column(server_default=false())
    unexpected_answer: Mapped[bool] = mapped_column(server_default=false())
    incomplete_reason: Mapped[str | None]
    incomplete_reported_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    has_conflict: Mapped[bool] = mapped_column(server_default=false())

    # The problems that an admin has marked as reviewed.
    reviewed_kinds: Mapped[list[ReviewKind]] = mapped_column(ARRAY(Text), server_default="{}")
    # A review of `late` or `missed` holds only while `scheduled_start` equals this value.
    reviewed_start: Mapped[datetime | None]

    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("visit_series.id"))
    # The occurrence that this visit stands for, which does not change when the visit is moved.
    series_date: Mapped[date | None]
    # Edited on its own, so that a change to the series does not overwrite it.
    is_series_exception: Mapped[bool] = mapped_column(server_default=false())
    # Cancelled because its series no longer has the occurrence. Lists omit it.
    is_withdrawn: Mapped[bool] = mapped_column(server_default=false())

    follow_up_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id"))
    replaced_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id"))
    # Digest of the creation request, which identifies a replay even after later edits.
    request_digest: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    site: Mapped[Site] = relationship()
    assignee: Mapped[User] = relationship(foreign_keys=[assignee_id])
    template: Mapped[ChecklistTemplateVersion] = relationship()
    series: Mapped[VisitSeries | None] = relationship()

    @hybrid_property
    def is_open(self) -> bool:
        """Whether work remains: the visit is not completed, cancelled or reported incomplete."""
        return self.status in OPEN_STATUSES and self.incomplete_reason is None

    @is_open.inplace.expression
    @classmethod
    def _is_open_expression(cls) -> ColumnElement[bool]:
        return and_(cls.status.in_(OPEN_STATUSES), cls.incomplete_reason.is_(None))


class VisitEvent(Base):
    """One entry of a visit's history. Creation has no row: the visit itself records it."""

    __tablename__ = "visit_events"
    __table_args__ = (
        Index(
            "ix_visit_events_steps",
            "occurred_at",
            "user_id",
            postgresql_where=text(f"kind IN {STEP_KINDS}"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[EventKind] = mapped_column(Text)
    # camelCase keys, as the API returns them. People appear as IDs, never as names.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB, server_default="{}")
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
