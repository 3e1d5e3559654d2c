"""Authorization. Put these decorators directly under the route decorator, above `arguments`."""

import uuid
from functools import wraps
from typing import Any

from flask import g, request

from daymark.api import View
from daymark.auth.models import AuthSession
from daymark.auth.tokens import authenticate_token
from daymark.errors import ForbiddenError
from daymark.users.models import User


def require_user(view: View) -> View:
    @wraps(view)
    def run_as_user(*args: Any, **kwargs: Any) -> Any:
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        g.auth_session = authenticate_token(token, "access")
        return view(*args, **kwargs)

    return run_as_user


def require_admin(view: View) -> View:
    @wraps(view)
    def run_as_admin(*args: Any, **kwargs: Any) -> Any:
        if not get_current_user().is_admin:
            raise ForbiddenError("Only admins can do this.")
        return view(*args, **kwargs)

    return require_user(run_as_admin)


def get_current_session() -> AuthSession:
    session: AuthSession = g.auth_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def check_owner_or_admin(owner_id: uuid.UUID | None) -> None:
    user = get_current_user()
    if user.id != owner_id and not user.is_admin:
        raise ForbiddenError()
