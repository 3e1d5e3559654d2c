"""Serves the web build in `WEB_DIRECTORY` from the same origin as the API."""

from flask import Flask, Response, abort, current_app, request, send_from_directory
from werkzeug.exceptions import NotFound

from daymark.api import API_PREFIX

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60


def register_web_app(app: Flask) -> None:
    if app.config["WEB_DIRECTORY"]:
        app.add_url_rule("/", view_func=send_web_file)
        app.add_url_rule("/<path:path>", view_func=send_web_file)


def send_web_file(path: str = "index.html") -> Response:
    directory = current_app.config["WEB_DIRECTORY"]
    if request.path.startswith(f"{API_PREFIX}/"):
        abort(404)
    if path.startswith("assets/"):
        # These file names contain a content hash.
        response = send_from_directory(directory, path, max_age=ONE_YEAR_SECONDS)
        response.cache_control.immutable = True
        return response
    try:
        return send_from_directory(directory, path)
    except NotFound:
        # Any other path is the URL of a screen.
        return send_from_directory(directory, "index.html")
