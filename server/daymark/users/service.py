import uuid
from typing import Any

from flask import current_app
from sqlalchemy import select

from daymark.database import db
from daymark.errors import NotFoundError
from daymark.pagination import Page, fetch_page
from daymark.search import match_search
from daymark.users.models import User


def is_organization_address(email: str) -> bool:
    return email.rpartition("@")[2] in current_app.config["ORGANIZATION_EMAIL_DOMAINS"]


def get_user(user_id: uuid.UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError("This person no longer exists.")
    return user


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def list_users(query: dict[str, Any]) -> Page:
    statement = select(User).where(match_search(query.get("search"), User.name, User.email))
    if "role" in query:
        statement = statement.where(User.role == query["role"])
    if "active" in query:
        statement = statement.where(User.active == query["active"])
    return fetch_page(statement, [User.name, User.id], cursor=query["cursor"], limit=query["limit"])
