import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from daymark.api import register_api
from daymark.config import read_config
from daymark.database import db
from daymark.error_handlers import register_error_handlers
from daymark.extensions import jwt, limiter, mail, migrate
from daymark.features import BLUEPRINTS, PERIODIC_JOBS
from daymark.jobs import register_jobs
from daymark.locations.live_push import register_live_push
from daymark.push.connections import register_push
from daymark.request_body import ApiRequest
from daymark.request_log import register_request_log
from daymark.response_headers import add_response_headers
from daymark.users.commands import user_commands
from daymark.web_app import register_web_app

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(config: Mapping[str, Any] | None = None) -> Flask:
    """Create the app from `config`, or from the environment when it is omitted."""
    app = Flask("daymark", static_folder=None)
    app.request_class = ApiRequest
    app.config.update(config or read_config(os.environ))
    app.json.sort_keys = False  # type: ignore[attr-defined]

    register_request_log(app)
    app.after_request(add_response_headers)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    register_jobs(app, PERIODIC_JOBS)
    register_push(app)
    register_live_push(app)
    register_api(app, BLUEPRINTS)
    register_web_app(app)
    register_error_handlers(app)
    app.cli.add_command(user_commands)

    proxy_count = app.config["PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
