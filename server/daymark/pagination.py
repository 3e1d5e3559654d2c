"""Keyset pagination, whose cost does not grow with the page number."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import fields, validate
from sqlalchemy import Select, cast, literal, tuple_

from daymark.database import db
from daymark.errors import InvalidInputError
from daymark.schemas import BaseSchema

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 2000


class PageQuerySchema(BaseSchema):
    cursor = fields.String(load_default=None)
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


@dataclass(frozen=True)
class Page:
    items: list[Any]
    next_cursor: str | None


def fetch_page(
    statement: Select[Any],
    sort_columns: Sequence[Any],
    *,
    cursor: str | None,
    limit: int,
    is_descending: bool = False,
) -> Page:
    """Return the `limit` records of `statement` that follow `cursor`.

    `statement` selects one entity. `sort_columns` are typed expressions that are never NULL and
    are unique together, so they usually end with the primary key.
    """
    # The salt makes a cursor valid only for the sort order that produced it.
    salt = ",".join(map(str, sort_columns))
    serializer = URLSafeSerializer(current_app.config["SECRET_KEY"], salt=salt)
    if cursor:
        pairs = zip(decode_cursor(serializer, cursor), sort_columns, strict=True)
        last_key = tuple_(*(cast(literal(value), column.type) for value, column in pairs))
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < last_key if is_descending else sort_key > last_key)

    order = [column.desc() if is_descending else column for column in sort_columns]
    page_statement = statement.add_columns(*sort_columns).order_by(*order).limit(limit + 1)
    rows = db.session.execute(page_statement).all()
    items = [row[0] for row in rows[:limit]]
    if len(rows) <= limit:
        return Page(items, None)
    return Page(items, serializer.dumps([str(value) for value in rows[limit - 1][1:]]))


def decode_cursor(serializer: URLSafeSerializer, cursor: str) -> list[str]:
    try:
        return list(serializer.loads(cursor))
    except BadData:
        raise InvalidInputError(
            "This list has changed. Reload it.", {"cursor": "Not a cursor of this list."}
        ) from None
