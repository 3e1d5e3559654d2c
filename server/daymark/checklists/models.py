from datetime import datetime
from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.clock import get_current_time
from daymark.database import Base, UpdatedAt, UuidPrimaryKey
from daymark.organization.models import Organization

ItemType = Literal["bool", "text", "number", "photo", "choice", "signature"]


class ChecklistItem(TypedDict):
    """One question. Every key is present; those that do not apply to `type` are empty."""

    id: str
    label: str
    type: ItemType
    required: bool
    help_text: str | None
    options: list[str]
    expected_answer: bool | str | None
    unit: str | None
    min: float | None
    max: float | None


class ChecklistTemplateVersion(Base):
    """An immutable revision of a template. A visit keeps the one in force when it was planned."""

    __tablename__ = "checklist_template_versions"

    template_id: Mapped[UUID] = mapped_column(
        ForeignKey("checklist_templates.id"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    items: Mapped[list[ChecklistItem]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ChecklistTemplate(UuidPrimaryKey, UpdatedAt, Base):
    __tablename__ = "checklist_templates"

    # The number of the newest ChecklistTemplateVersion.
    version: Mapped[int] = mapped_column(default=1)
    archived_at: Mapped[datetime | None]

    current_version: Mapped[ChecklistTemplateVersion] = relationship(
        primaryjoin=(
            "and_(ChecklistTemplate.id == foreign(ChecklistTemplateVersion.template_id),"
            " ChecklistTemplate.version == foreign(ChecklistTemplateVersion.version))"
        ),
        lazy="joined",
        innerjoin=True,
        viewonly=True,
    )
    # Present only for the organization's default template.
    default_of: Mapped[Organization | None] = relationship(lazy="joined", viewonly=True)

    @property
    def is_default(self) -> bool:
        return self.default_of is not None
