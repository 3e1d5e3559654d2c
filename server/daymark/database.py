"""The SQLAlchemy extension and the columns that models share."""

import json
import uuid
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar, TypeVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnClause,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    Text,
    any_,
    cast,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.sql.selectable import TableValuedAlias

from daymark.clock import get_current_time
from daymark.errors import NotFoundError

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


Model = TypeVar("Model", bound=Base)


class UuidPrimaryKey:
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-1)


class UpdatedAt:
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time, sort_order=1
    )


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a PostgreSQL enum type that stores the values of `enum_class`, not its names."""
    return Enum(enum_class, values_callable=lambda members: [member.value for member in members])


def match_any(column: Any, values: Iterable[Any]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but with one array parameter, so `values` may be very long."""
    condition: ColumnElement[bool] = column == any_(literal(list(values), ARRAY(column.type)))
    return condition


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_record(model: type[Model], record_id: uuid.UUID, not_found_message: str) -> Model:
    record = db.session.get(model, record_id)
    if record is None:
        raise NotFoundError(not_found_message)
    return record


def insert_rows(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert many `rows` with the same keys in one statement, sent as one JSON parameter.

    A column's Python default is evaluated once, so the rows must contain their own UUIDs.
    """
    if not rows:
        return
    source = create_row_table(model, rows)
    db.session.execute(insert(model).from_select(list(rows[0]), select(source)))


def update_rows(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Update many `rows` with the same keys, the primary key among them, in one statement."""
    if not rows:
        return
    source = create_row_table(model, rows)
    key_names = [column.name for column in model.__table__.primary_key]
    is_same_row = [model.__table__.c[name] == source.c[name] for name in key_names]
    values = {name: source.c[name] for name in rows[0] if name not in key_names}
    statement = update(model).where(*is_same_row).values(values)
    db.session.execute(statement, execution_options={"synchronize_session": False})


def create_row_table(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> TableValuedAlias:
    columns = [ColumnClause(name, model.__table__.c[name].type) for name in rows[0]]
    document = cast(literal(json.dumps(rows, default=str)), JSON)
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)
