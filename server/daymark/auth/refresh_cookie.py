"""The cookie that holds a browser's refresh token, out of reach of scripts."""

from datetime import timedelta

from flask import Response, after_this_request, current_app, request

from daymark.api import API_PREFIX
from daymark.auth.models import SESSION_IDLE_TIMEOUT

COOKIE_NAME = "daymark_refresh"


def get_refresh_cookie() -> str | None:
    return request.cookies.get(COOKIE_NAME)


def set_refresh_cookie(token: str, max_age: timedelta = SESSION_IDLE_TIMEOUT) -> None:
    @after_this_request
    def add_cookie(response: Response) -> Response:
        response.set_cookie(
            COOKIE_NAME,
            token,
            max_age=max_age,
            path=f"{API_PREFIX}/auth",
            secure=current_app.config["PUBLIC_URL"].startswith("https:"),
            httponly=True,
            samesite="Strict",
        )
        return response


def clear_refresh_cookie() -> None:
    set_refresh_cookie("", max_age=timedelta(0))
