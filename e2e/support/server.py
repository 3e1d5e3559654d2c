"""Serves the app on a temporary database, with routes under /api/test that control it.

Its arguments are a port and a JSON object of settings. It prints one line of JSON when it is ready,
and drops the database when its standard input closes.
"""

import json
import logging
import os
import signal
import sys
import threading
from datetime import time
from tempfile import TemporaryDirectory
from typing import Any

from flask import Blueprint, request
from flask_migrate import upgrade
from psycopg.errors import DeadlockDetected
from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from werkzeug.security import generate_password_hash

from daymark.database import Base, db
from daymark.extensions import limiter
from daymark.features import PERIODIC_JOBS
from daymark.organization.service import get_organization
from daymark.request_log import configure_logging
from daymark.users.models import Role, User
from dev.server.app import create_http_server, create_in_process_app, create_stand_in_blueprint
from dev.server.mailbox import Mailbox
from dev.server.seed.seeding import seed_database
from dev.server.teammates import start_teammates
from tests.support.config import create_environ, create_temporary_database

mailbox = Mailbox()
blueprint = Blueprint("test", __name__, url_prefix="/api/test")


def delete_all_rows() -> None:
    """Empty every table. Requests that the previous test left in flight finish first."""
    tables = ", ".join(Base.metadata.tables)
    deletes = ", ".join(f"d_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables)
    while True:
        try:
            db.session.execute(text(f"LOCK TABLE {tables} IN EXCLUSIVE MODE"))
            db.session.execute(text(f"WITH {deletes} SELECT"))
            return
        except OperationalError as error:
            if not isinstance(error.orig, DeadlockDetected):
                raise
            db.session.rollback()


@blueprint.post("/reset")
def reset_organization() -> dict[str, Any]:
    delete_all_rows()
    # Every hour is a working hour, so that tests do not depend on when they run.
    organization = get_organization()
    organization.working_days = list(range(1, 8))
    organization.work_start = organization.work_end = time.min
    db.session.commit()
    limiter.reset()
    mailbox.messages.clear()
    return {}


@blueprint.post("/users")
def create_users() -> list[str]:
    users = [
        User(
            name=values["name"],
            email=values["email"],
            role=Role(values["role"]),
            active=values.get("active", True),
            # One iteration keeps each sign-in fast.
            password_hash=generate_password_hash(values["password"], "pbkdf2:sha256:1"),
        )
        for values in request.get_json()
    ]
    db.session.add_all(users)
    db.session.flush()
    user_ids = [str(user.id) for user in users]
    db.session.commit()
    return user_ids


@blueprint.post("/town")
def seed_town() -> dict[str, Any]:
    start_teammates(f"{request.host_url}api", seed_database())
    return {}


@blueprint.post("/periodic-jobs")
def run_periodic_jobs() -> dict[str, Any]:
    for job in PERIODIC_JOBS:
        job.task.delay()
    return {}


@blueprint.get("/mail")
def list_mail() -> list[dict[str, str]]:
    return mailbox.messages


def run_server() -> None:
    configure_logging(logging.WARNING)
    # Ctrl-C reaches the whole process group. The parent's exit then closes standard input.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    port, settings = int(sys.argv[1]), json.loads(sys.argv[2])
    with create_temporary_database() as database_url, TemporaryDirectory() as photo_directory:
        app = create_in_process_app(
            create_environ(database_url, photo_directory) | settings, mailbox
        )
        app.register_blueprint(blueprint)
        app.register_blueprint(create_stand_in_blueprint(mailbox))
        with app.app_context():
            upgrade()
        server = create_http_server(app, port)
        app.config["PUBLIC_URL"] = f"http://{server.host}:{server.port}"
        threading.Thread(target=server.serve_forever, daemon=True).start()
        print(
            json.dumps({"url": app.config["PUBLIC_URL"], "databaseUrl": database_url}), flush=True
        )
        sys.stdin.read()
        server.shutdown()


if __name__ == "__main__":
    run_server()
    # Threads that still hold sockets open would keep the interpreter alive.
    os._exit(0)
