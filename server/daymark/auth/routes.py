from contextlib import suppress
from typing import Any

from daymark.api import ApiBlueprint
from daymark.auth import service
from daymark.auth.models import AuthSession
from daymark.auth.rate_limits import ACCOUNT_LIMIT, ADDRESS_LIMIT, get_account_key, is_failure
from daymark.auth.refresh_cookie import clear_refresh_cookie, get_refresh_cookie, set_refresh_cookie
from daymark.auth.schemas import LoginSchema, RefreshTokenSchema, TokensSchema
from daymark.auth.tokens import authenticate_token, issue_access_token, issue_refresh_token
from daymark.errors import UnauthorizedError
from daymark.extensions import limiter
from daymark.locations.sharing import end_sharing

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
    session = service.open_session(user, body.get("device", {}))
    if session.platform == "web":
        return issue_tokens(session)
    return issue_tokens(session) | {"refresh_token": issue_refresh_token(session)}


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
        session = authenticate_refresh_token(body)
        service.revoke_session(session)
        end_sharing(session.user_id, session.id)
    clear_refresh_cookie()


def authenticate_refresh_token(body: dict[str, str]) -> AuthSession:
    return authenticate_token(body.get("refresh_token") or get_refresh_cookie() or "", "refresh")


def issue_tokens(session: AuthSession) -> dict[str, Any]:
    """Return a new access token, and renew the refresh cookie of a browser."""
    if session.platform == "web":
        set_refresh_cookie(issue_refresh_token(session))
    return {"access_token": issue_access_token(session), "user": session.user}
