from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ColumnElement, Index, Text, case, func
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from daymark.clock import get_current_time
from daymark.database import Base, UpdatedAt, UuidPrimaryKey, create_enum_type


class Role(StrEnum):
    EMPLOYEE = "employee"
    ADMIN = "admin"


class UserState(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"
    DELETED = "deleted"


class User(UuidPrimaryKey, UpdatedAt, Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_is_lower_case"),)

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    # NULL until the user has accepted the invitation.
    password_hash: Mapped[str | None]
    role: Mapped[Role] = mapped_column(create_enum_type(Role), default=Role.EMPLOYEE)
    # Also true while invited, so that visits can be planned before the first sign-in.
    active: Mapped[bool] = mapped_column(default=True)
    last_seen_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    # A deleted account keeps an anonymous, inactive row, because visits refer to it.
    deleted_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @hybrid_property
    def state(self) -> UserState:
        if not self.active:
            return UserState.DELETED if self.deleted_at else UserState.DEACTIVATED
        return UserState.ACTIVE if self.password_hash else UserState.INVITED

    @state.inplace.expression
    @classmethod
    def _state_expression(cls) -> ColumnElement[UserState]:
        return case(
            (cls.deleted_at.is_not(None), UserState.DELETED.value),
            (~cls.active, UserState.DEACTIVATED.value),
            (cls.password_hash.is_(None), UserState.INVITED.value),
            else_=UserState.ACTIVE.value,
        )


Index("ix_users_name_id", func.lower(User.name), User.id)


# The sort columns of every list of users.
USER_NAME_ORDER = (func.lower(User.name, type_=Text), User.id)
