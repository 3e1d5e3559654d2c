"""The bodies of the responses that carry tokens."""

from typing import Any

from daymark.auth.models import AuthSession
from daymark.auth.refresh_cookie import set_refresh_cookie
from daymark.auth.tokens import issue_access_token, issue_refresh_token


def issue_tokens(session: AuthSession) -> dict[str, Any]:
    """Return a new access token, and renew the refresh cookie of a browser."""
    if session.platform == "web":
        set_refresh_cookie(issue_refresh_token(session))
    return {"access_token": issue_access_token(session), "user": session.user}


def issue_first_tokens(session: AuthSession) -> dict[str, Any]:
    """Like `issue_tokens`, with the refresh token for a client that is not a browser."""
    if session.platform == "web":
        return issue_tokens(session)
    return issue_tokens(session) | {"refresh_token": issue_refresh_token(session)}
