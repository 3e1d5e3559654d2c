from contextlib import suppress
from typing import Any

from daymark.api import ApiBlueprint
from daymark.auth import service
from daymark.auth.models import AuthSession
from daymark.auth.rate_limits import ACCOUNT_LIMIT, ADDRESS_LIMIT, get_account_key, is_failure
from daymark.auth.refresh_cookie import clear_refresh_cookie, get_refresh_cookie
from daymark.auth.responses import issue_first_tokens, issue_tokens
from daymark.auth.schemas import LoginSchema, PasswordChangeSchema, RefreshTokenSchema, TokensSchema
from daymark.auth.tokens import authenticate_token
from daymark.errors import UnauthorizedError
from daymark.extensions import limiter
from daymark.permissions import get_current_session, get_current_user, require_user

blueprint = ApiBlueprint("auth", __name__)


@blueprint.post("/auth/login")
@limiter.limit(ACCOUNT_LIMIT, key_func=get_account_key, deduct_when=is_failure)
@limiter.limit(ADDRESS_LIMIT, deduct_when=is_failure)
@blueprint.doc(security=[])
@blueprint.arguments(LoginSchema)
@blueprint.response(200, TokensSchema)
def sign_in(body: dict[str, Any]) -> dict[str, Any]:
    """Open a session."""
    user = service.authenticate_password(body["email"], body["password"])
    return issue_first_tokens(service.open_session(user, body.get("device", {})))


@blueprint.post("/auth/refresh")
@blueprint.doc(security=[])
@blueprint.arguments(RefreshTokenSchema)
@blueprint.response(200, TokensSchema)
def refresh_access_token(body: dict[str, str]) -> dict[str, Any]:
    """Get a new access token and extend the session."""
    session = authenticate_refresh_token(body)
    service.record_session_use(session)
    return issue_tokens(session)


@blueprint.post("/auth/logout")
@blueprint.doc(security=[])
@blueprint.arguments(RefreshTokenSchema)
@blueprint.response(204)
def sign_out(body: dict[str, str]) -> None:
    """Revoke the session. Succeeds also when it has already ended."""
    with suppress(UnauthorizedError):
        service.revoke_session(authenticate_refresh_token(body))
    clear_refresh_cookie()


@blueprint.post("/auth/password")
@require_user
@limiter.limit(ACCOUNT_LIMIT, key_func=lambda: str(get_current_user().id), deduct_when=is_failure)
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(204)
def change_password(body: dict[str, str]) -> None:
    """Change the caller's password and revoke their other sessions."""
    service.change_password(get_current_session(), body["current_password"], body["new_password"])


def authenticate_refresh_token(body: dict[str, str]) -> AuthSession:
    return authenticate_token(body.get("refresh_token") or get_refresh_cookie() or "", "refresh")
