import uuid
from typing import Any

from flask import current_app
from sqlalchemy import ColumnElement, and_, select

from daymark.database import db, get_record
from daymark.pagination import Page, fetch_page
from daymark.search import match_search
from daymark.users.models import USER_NAME_ORDER, User


def is_organization_address(email: str) -> bool:
    return email.rpartition("@")[2] in current_app.config["ORGANIZATION_EMAIL_DOMAINS"]


def get_user(user_id: uuid.UUID) -> User:
    return get_record(User, user_id, "This person no longer exists.")


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def match_users(query: dict[str, Any], *filter_names: str) -> ColumnElement[bool]:
    """Match the `search` of `query` and its `filter_names`. Deleted users never match."""
    return and_(
        User.deleted_at.is_(None),
        match_search(query.get("search"), User.name, User.email),
        *(getattr(User, name) == query[name] for name in filter_names if name in query),
    )


def list_users(query: dict[str, Any]) -> Page:
    statement = select(User).where(match_users(query, "role", "active", "state"))
    return fetch_page(statement, USER_NAME_ORDER, cursor=query["cursor"], limit=query["limit"])
