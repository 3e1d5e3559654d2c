import hashlib
import uuid
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.clock import get_current_time
from daymark.database import Base, UuidPrimaryKey, create_enum_type
from daymark.users.models import User


class LinkPurpose(StrEnum):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"


class LinkStatus(StrEnum):
    PENDING = "pending"
    UNDELIVERABLE = "undeliverable"
    VALID = "valid"
    USED = "used"
    EXPIRED = "expired"


LIFETIMES = {
    LinkPurpose.INVITATION: timedelta(days=7),
    LinkPurpose.PASSWORD_RESET: timedelta(hours=1),
}


class AccountLink(UuidPrimaryKey, Base):
    """Until it has a `code_hash`, the row is a mail that is waiting to be sent."""

    __tablename__ = "account_links"

    purpose: Mapped[LinkPurpose] = mapped_column(create_enum_type(LinkPurpose))
    # NULL for a reset that was requested for an address without an account.
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    invited_by: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    is_undeliverable: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Counted from the moment of sending, so that an SMTP outage does not shorten the lifetime.
    expires_at: Mapped[datetime | None]
    used_at: Mapped[datetime | None]

    user: Mapped[User | None] = relationship(foreign_keys=[user_id])
    inviter: Mapped[User | None] = relationship(foreign_keys=[invited_by])

    @property
    def status(self) -> LinkStatus:
        if self.expires_at is None:
            return LinkStatus.UNDELIVERABLE if self.is_undeliverable else LinkStatus.PENDING
        if self.used_at:
            return LinkStatus.USED
        return LinkStatus.VALID if self.expires_at > get_current_time() else LinkStatus.EXPIRED


def hash_code(code: str) -> str:
    """A code has 256 random bits, so it needs neither a salt nor a slow hash."""
    return hashlib.sha256(code.encode()).hexdigest()
