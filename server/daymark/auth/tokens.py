from typing import Literal

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from daymark.auth.models import AuthSession
from daymark.database import db
from daymark.errors import UnauthorizedError
from daymark.prepared_statements import PREPARED
from daymark.users.models import User


def issue_access_token(session: AuthSession) -> str:
    claims = {"sid": str(session.id), "userId": str(session.user_id), "role": session.user.role}
    return str(create_access_token(str(session.user_id), additional_claims=claims))


def issue_refresh_token(session: AuthSession) -> str:
    claims = {"sid": str(session.id)}
    return str(create_refresh_token(str(session.user_id), additional_claims=claims))


def authenticate_token(token: str, token_type: Literal["access", "refresh"]) -> AuthSession:
    """Return the open session of an active user that `token` belongs to, or raise a 401 error."""
    invalid_token_error = UnauthorizedError("invalid_token", "Sign in to continue.")
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise invalid_token_error from None
    if claims["type"] != token_type:
        raise invalid_token_error

    session = db.session.get(AuthSession, claims["sid"], execution_options=PREPARED)
    # Deleting an account deletes its sessions and keeps the user's row.
    user = session.user if session else db.session.get(User, claims["sub"])
    if user and user.deleted_at:
        raise UnauthorizedError("account_deleted", "Your account has been deleted.")
    if user and not user.active:
        raise UnauthorizedError("account_deactivated", "Your account has been deactivated.")
    if session is None or not session.is_open:
        raise UnauthorizedError("session_expired", "Your session has ended. Sign in again.")
    return session
