from typing import Any

from sqlalchemy import ColumnElement, and_, or_, true


def match_search(search: str | None, *columns: Any) -> ColumnElement[bool]:
    """Return a condition that holds when each word of `search` occurs in one of `columns`.

    Case is ignored, and `%` and `_` match only themselves.
    """
    conditions = [
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in (search or "").split()
    ]
    return and_(true(), *conditions)
