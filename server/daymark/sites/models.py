from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from daymark.clock import get_current_time
from daymark.database import Base, UpdatedAt, UuidPrimaryKey

DEFAULT_RADIUS_M = 150
MIN_RADIUS_M = 10
MAX_RADIUS_M = 5000
MAX_TEXT_LENGTHS = {
    "name": 200,
    "address": 500,
    "contact_name": 200,
    "contact_phone": 50,
    "access_notes": 2000,
    "external_id": 100,
}


class Site(UuidPrimaryKey, UpdatedAt, Base):
    __tablename__ = "sites"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        CheckConstraint("lng BETWEEN -180 AND 180", name="lng_range"),
        CheckConstraint(f"radius_m BETWEEN {MIN_RADIUS_M} AND {MAX_RADIUS_M}", name="radius_range"),
    )

    name: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int] = mapped_column(default=DEFAULT_RADIUS_M)
    contact_name: Mapped[str | None]
    contact_phone: Mapped[str | None]
    access_notes: Mapped[str | None]
    # The organization's own identifier, by which a repeated import finds the site.
    external_id: Mapped[str | None]
    # The number of the SiteVersion that holds the current lat, lng and radius_m.
    version: Mapped[int] = mapped_column(default=1)
    archived_at: Mapped[datetime | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))


Index("ix_sites_name_id", func.lower(Site.name), Site.id)
Index("ix_sites_external_id", func.lower(Site.external_id), unique=True)


class SiteVersion(Base):
    """An immutable position and radius, against which an offline verification is judged."""

    __tablename__ = "site_versions"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
