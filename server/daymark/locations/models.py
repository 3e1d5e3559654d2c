import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from daymark.database import Base, UuidPrimaryKey, create_enum_type


class EndReason(StrEnum):
    PAUSED = "paused"
    PERMISSION_NEEDED = "permission_needed"
    SIGNED_OUT = "signed_out"


class SharingPeriod(UuidPrimaryKey, Base):
    """An interval in which one device had sharing on. Only pings inside a period are stored.

    Periods belong to a device so that signing out of a browser does not stop a phone's sharing.
    """

    __tablename__ = "sharing_periods"
    __table_args__ = (
        CheckConstraint("(ended_at IS NULL) = (end_reason IS NULL)", name="end_has_reason"),
        Index("ix_sharing_periods_user_id_ended_at", "user_id", "ended_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # No foreign key: a backlog is still judged by its period after the session row is deleted.
    session_id: Mapped[UUID]
    started_at: Mapped[dt.datetime]
    ended_at: Mapped[dt.datetime | None]
    end_reason: Mapped[EndReason | None] = mapped_column(create_enum_type(EndReason))


class LocationPing(Base):
    """The primary key is the only index: it serves deduplication, paths and retention."""

    __tablename__ = "location_pings"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    recorded_at: Mapped[dt.datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    # Fixed on arrival, so that a later change of time zone cannot move distance between days.
    local_date: Mapped[dt.date]


class LiveLocation(Base):
    __tablename__ = "live_locations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    sharing_period_id: Mapped[UUID] = mapped_column(
        ForeignKey("sharing_periods.id", ondelete="CASCADE")
    )
    lat: Mapped[float]
    lng: Mapped[float]
    recorded_at: Mapped[dt.datetime]
    is_office_work: Mapped[bool]


class DailyDistance(Base):
    """One row for each user and day with a ping. It outlives the pings.

    `distance_m` is current while `measured_ping_count` equals `ping_count`.
    """

    __tablename__ = "daily_distances"
    __table_args__ = (Index("ix_daily_distances_date", "date"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    distance_m: Mapped[int] = mapped_column(server_default=text("0"))
    ping_count: Mapped[int]
    measured_ping_count: Mapped[int] = mapped_column(server_default=text("0"))
    # The fields of the `Checkpoint` from which the next measurement continues.
    checkpoint_at: Mapped[dt.datetime | None]
    checkpoint_distance_m: Mapped[float] = mapped_column(server_default=text("0"))
    checkpoint_ping_count: Mapped[int] = mapped_column(server_default=text("0"))
    # Set when retention deletes the day's pings; `distance_m` is final from then on.
    is_purged: Mapped[bool] = mapped_column(server_default=text("false"))
