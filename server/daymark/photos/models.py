from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from daymark.clock import get_current_time
from daymark.database import Base, UuidPrimaryKey


class Photo(UuidPrimaryKey, Base):
    """An uploaded image. Its `id` is the `photoKey` of the API."""

    __tablename__ = "photos"
    __table_args__ = (
        Index("ix_photos_unreferenced", "received_at", postgresql_where=text("NOT is_referenced")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # SHA-256 of the uploaded bytes, which distinguishes a replay from a reused ID.
    content_digest: Mapped[str]
    # True once a submission or an incomplete report names the photo.
    is_referenced: Mapped[bool] = mapped_column(default=False)
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
