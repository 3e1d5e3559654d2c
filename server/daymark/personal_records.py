"""Records that only their owner writes, from any number of devices and often offline.

A change carries only the fields that the user edited, so edits to different fields merge and the
last one to arrive wins a field. A deleted record remains as an empty row, so that a late change or
a replayed creation cannot bring it back.
"""

import uuid
from datetime import datetime
from typing import Any, TypeVar

from marshmallow import fields
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from daymark.clock import get_current_time
from daymark.database import Base, UpdatedAt, UuidPrimaryKey, db
from daymark.errors import ConflictError, ForbiddenError, NotFoundError
from daymark.schemas import BaseSchema, Timestamp


class PersonalRecord(UuidPrimaryKey, UpdatedAt, Base):
    __abstract__ = True

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_edited: Mapped[bool] = mapped_column(default=False)
    is_deleted: Mapped[bool] = mapped_column(default=False)


class DeletionSchema(BaseSchema):
    id = fields.UUID(required=True)
    is_deleted = fields.Boolean(required=True)


class PersonalRecordSchema(DeletionSchema):
    user_id = fields.UUID(required=True)
    title = fields.String(required=True)
    updated_at = Timestamp(required=True)


Record = TypeVar("Record", bound=PersonalRecord)


def find_own_record(model: type[Record], record_id: uuid.UUID, user_id: uuid.UUID) -> Record | None:
    """Return the record, locked until the commit. It may be a deleted one."""
    record = db.session.get(model, record_id, with_for_update=True)
    if record is not None and record.user_id != user_id:
        raise ForbiddenError()
    return record


def get_own_record(model: type[Record], record_id: uuid.UUID, user_id: uuid.UUID) -> Record:
    record = find_own_record(model, record_id, user_id)
    if record is None:
        raise NotFoundError()
    return record


def create_record(
    model: type[Record], values: dict[str, Any], user_id: uuid.UUID, **defaults: Any
) -> Record:
    """Insert `values`, or return the record that an earlier request with their `id` created.

    `defaults` are values that a replay is not expected to match.
    """
    row = {"id": uuid.uuid4(), "user_id": user_id} | defaults | values
    db.session.execute(insert(model).values(row).on_conflict_do_nothing())
    record = get_own_record(model, row["id"], user_id)
    is_original = not (record.is_edited or record.is_deleted)
    if is_original and any(getattr(record, name) != value for name, value in values.items()):
        raise ConflictError("id_conflict", "Something different was already saved under this ID.")
    return record


def update_record(record: PersonalRecord, changes: dict[str, Any]) -> None:
    if record.is_deleted:
        return
    for name, value in changes.items():
        setattr(record, name, value)
    record.is_edited = True
    db.session.flush()


def delete_record(record: PersonalRecord, *text_columns: str) -> None:
    """Mark `record` as deleted, and erase its title and the nullable `text_columns`."""
    update_record(record, {"is_deleted": True, "title": ""} | dict.fromkeys(text_columns))
