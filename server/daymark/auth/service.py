import secrets
from collections.abc import Mapping

from sqlalchemy import select, update
from werkzeug.security import check_password_hash, generate_password_hash

from daymark.auth.links.service import revoke_unused_links
from daymark.auth.models import AuthSession
from daymark.clock import get_current_time
from daymark.database import db
from daymark.errors import ApiError, UnauthorizedError, create_field_error
from daymark.locations.sharing import end_sharing
from daymark.users.models import User
from daymark.users.service import find_user_by_email, is_organization_address

# Checked when the account has no hash, so that the response time does not reveal who exists.
DUMMY_PASSWORD_HASH = generate_password_hash(secrets.token_urlsafe())


class AccountNotAuthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "account_not_authorized", "This account is not authorized")


def authenticate_password(email: str, password: str) -> User:
    if not is_organization_address(email):
        raise AccountNotAuthorizedError()
    user = find_user_by_email(email)
    password_hash = user.password_hash if user else None
    is_correct = check_password_hash(password_hash or DUMMY_PASSWORD_HASH, password)
    if user is None or not is_correct:
        raise UnauthorizedError("invalid_credentials", "Incorrect e-mail or password")
    if not user.active:
        raise AccountNotAuthorizedError()
    return user


def open_session(user: User, device: Mapping[str, str | None]) -> AuthSession:
    session = AuthSession(
        user=user,
        platform=device.get("platform"),
        device_name=device.get("name"),
        os_version=device.get("os_version"),
        app_version=device.get("app_version"),
    )
    db.session.add(session)
    record_session_use(session)
    return session


def record_session_use(session: AuthSession) -> None:
    session.last_used_at = get_current_time()
    # Keeping updated_at lets an admin edit a user who is using the app at that moment.
    db.session.execute(
        update(User)
        .where(User.id == session.user.id)
        .values(last_seen_at=session.last_used_at, updated_at=User.updated_at)
    )


def revoke_session(session: AuthSession) -> None:
    session.revoked_at = get_current_time()
    end_sharing(session.user_id, session.id)


def list_open_sessions(user: User) -> list[AuthSession]:
    statement = (
        select(AuthSession)
        .where(AuthSession.user_id == user.id, AuthSession.is_open)
        .order_by(AuthSession.last_used_at.desc())
    )
    return list(db.session.scalars(statement))


def revoke_sessions(user: User, kept_session: AuthSession | None = None) -> None:
    for session in list_open_sessions(user):
        if session is not kept_session:
            revoke_session(session)


def set_password(user: User, password: str, kept_session: AuthSession | None = None) -> None:
    """Store `password`, and revoke the user's links and every session except `kept_session`."""
    user.password_hash = generate_password_hash(password)
    db.session.flush()
    revoke_unused_links(user.id)
    revoke_sessions(user, kept_session)


def change_password(session: AuthSession, current_password: str, new_password: str) -> None:
    if not check_password_hash(session.user.password_hash or DUMMY_PASSWORD_HASH, current_password):
        # Not 401, which would make the client refresh its token and repeat the request.
        raise create_field_error("currentPassword", "This isn’t your current password.")
    set_password(session.user, new_password, kept_session=session)
