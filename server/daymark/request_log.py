"""Gives each request an ID and logs one line for it.

The line has the route's pattern, not its URL: paths and queries can contain codes and search text.
"""

import logging
import time
import uuid

from flask import Flask, Response, g, has_request_context, request

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"

logger = logging.getLogger(__name__)


def register_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)


def configure_logging(level: int = logging.INFO) -> None:
    """Write log records to stderr with their request ID. Process entry points call this."""
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(level=level, format=LOG_FORMAT, handlers=[handler])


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
