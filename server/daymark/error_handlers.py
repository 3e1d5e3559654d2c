"""Converts every exception to the API's error response."""

import logging
from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, jsonify, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from daymark.config import MEGABYTE
from daymark.errors import ApiError, InvalidInputError

logger = logging.getLogger(__name__)

MESSAGES_BY_STATUS = {
    400: "The request could not be read.",
    404: "This address does not exist.",
    429: "Too many attempts. Wait a few minutes and try again.",
    500: "Something went wrong on the server. Try again.",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, create_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)


def create_error_response(error: ApiError) -> Response:
    response = jsonify(code=error.code, message=error.message, fields=error.fields)
    response.status_code = error.status
    return response


def handle_http_exception(exception: HTTPException) -> Response:
    response = create_error_response(convert_http_exception(exception))
    for name, value in exception.get_headers():
        response.headers.setdefault(name, value)
    return response


def handle_database_outage(error: Exception) -> Response:
    logger.error("Database unavailable: %s", type(getattr(error, "orig", error)).__name__)
    return create_error_response(
        ApiError(503, "service_unavailable", "Daymark is unavailable right now. Try again shortly.")
    )


def convert_http_exception(exception: HTTPException) -> ApiError:
    status = exception.code or 500
    if status == 422:
        # webargs groups the validation messages by location, such as "json" or "query".
        locations = getattr(exception, "data", {}).get("messages", {}).values()
        fields = dict(pair for messages in locations for pair in flatten_messages(messages))
        return InvalidInputError("Some values are not valid. Check them and try again.", fields)
    if status == 413:
        limit = (request.max_content_length or 0) // MEGABYTE
        return ApiError(413, "too_large", f"This is too large to send. The limit is {limit} MB.")
    code = exception.name.lower().replace(" ", "_")
    return ApiError(status, code, MESSAGES_BY_STATUS.get(status, exception.name))


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield `(dotted path, first message)` for each field of marshmallow's nested messages."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(key)))
    elif isinstance(messages, list):
        yield from flatten_messages(messages[0], path)
    else:
        yield ".".join(path), str(messages)
