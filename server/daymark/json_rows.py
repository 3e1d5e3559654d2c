"""Serializes long lists in PostgreSQL, which does it several times faster than marshmallow."""

from typing import Any

from marshmallow import Schema, fields
from sqlalchemy import JSON, Select, func, select

from daymark.database import db
from daymark.schemas import convert_to_camel_case


class JsonRows(fields.List[Any]):
    """Documents the rows of `fetch_json_rows` with `row_schema`, and dumps them unchanged."""

    def __init__(self, row_schema: type[Schema], **kwargs: Any) -> None:
        super().__init__(fields.Nested(row_schema), **kwargs)

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return value


def fetch_json_rows(statement: Select[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows as the API sends them: JSON values under camelCase keys."""
    json_rows: list[dict[str, Any]] = db.session.scalars(select_json_rows(statement)).one()
    return json_rows


def select_json_rows(statement: Select[*tuple[Any, ...]]) -> Select[Any]:
    """Select the rows, in their order, as one JSON array. It can be a column of another row."""
    columns = [
        column.label(convert_to_camel_case(name))
        for name, column in statement.selected_columns.items()
    ]
    rows = statement.with_only_columns(*columns, maintain_column_froms=True).subquery()
    json_array = func.json_agg(rows.table_valued())
    return select(func.coalesce(json_array, func.json_build_array(), type_=JSON))
