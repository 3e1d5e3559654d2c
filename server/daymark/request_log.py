"""Gives each request an ID and logs one line for it.

The line has the route's pattern, not its URL: paths and queries can contain codes and search text.
"""

import logging
import time
import traceback
import uuid
from typing import Any

from flask import Flask, Response, g, has_request_context, request

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"

logger = logging.getLogger(__name__)


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, which quote values: PostgreSQL's contain the whole failing row."""

    def format(self, record: logging.LogRecord) -> str:
        # Another handler may have cached the complete text.
        record.exc_text = None
        # Celery's records of a failed or retried job repeat the exception's message as `exc`.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = record.args | {"exc": "(message omitted)"}
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        _, error, error_traceback = exc_info
        frames = "".join(traceback.format_tb(error_traceback))
        cause = f" caused by {type(error.__cause__).__name__}" if error.__cause__ else ""
        return f"Traceback (most recent call last):\n{frames}{type(error).__name__}{cause}"


def register_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)


def configure_logging(level: int = logging.INFO) -> None:
    """Write log records to stderr with their request ID. Process entry points call this."""
    logging.basicConfig(level=level, handlers=[create_log_handler()])
    # It writes dozens of INFO lines for each visit report, which list the characters of its text.
    logging.getLogger("fontTools").setLevel(logging.WARNING)


def create_log_handler() -> logging.Handler:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    return handler


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


def start_request() -> None:
    g.request_id = uuid.uuid4().hex[:16]
    g.request_start = time.perf_counter()


def log_request(response: Response) -> Response:
    response.headers["X-Request-ID"] = g.request_id
    logger.info(
        "%s %s %s %d %.0f ms",
        request.remote_addr,
        request.method,
        request.url_rule or "(no route)",
        response.status_code,
        (time.perf_counter() - g.request_start) * 1000,
    )
    return response
