import uuid
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, ForeignKey, and_
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.clock import get_current_time
from daymark.database import Base, UuidPrimaryKey
from daymark.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=30)


class AuthSession(UuidPrimaryKey, Base):
    """One sign-in on one device. Access and refresh tokens are valid only while it is open."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[str | None]
    device_name: Mapped[str | None]
    os_version: Mapped[str | None]
    app_version: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @hybrid_property
    def is_open(self) -> bool:
        return self.revoked_at is None and self.last_used_at > get_idle_cutoff()

    @is_open.inplace.expression
    @classmethod
    def _is_open_expression(cls) -> ColumnElement[bool]:
        return and_(cls.revoked_at.is_(None), cls.last_used_at > get_idle_cutoff())


def get_idle_cutoff() -> datetime:
    """Return the time at or before which a session's last use makes it expired."""
    return get_current_time() - SESSION_IDLE_TIMEOUT
