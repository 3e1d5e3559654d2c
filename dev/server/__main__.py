"""Prepares the development database and serves the API: `python -m dev.server`."""

import logging
import sys
from contextlib import suppress

from flask_migrate import upgrade

from daymark.features import PERIODIC_JOBS
from daymark.request_log import configure_logging
from dev.server.app import (
    HOST,
    create_http_server,
    create_in_process_app,
    create_stand_in_blueprint,
)
from dev.server.database import DatabaseUnavailableError, create_missing_database
from dev.server.mailbox import Mailbox
from dev.server.seed.seeding import seed_database
from dev.server.settings import read_environ
from dev.server.teammates import start_teammates


def run_server() -> None:
    environ = read_environ()
    try:
        create_missing_database(environ["DATABASE_URL"])
    except DatabaseUnavailableError as error:
        sys.exit(f"{error}. Set DATABASE_URL in the environment or in .env.")

    configure_logging(logging.WARNING)
    mailbox = Mailbox()
    app = create_in_process_app(environ, mailbox)
    app.register_blueprint(create_stand_in_blueprint(mailbox))
    server = create_http_server(app, int(environ["API_PORT"]))
    with app.app_context():
        upgrade()
        start_teammates(f"http://{HOST}:{server.port}/api", seed_database())
    for job in PERIODIC_JOBS:
        job.task.delay()

    # dev/run.mjs waits for this line.
    print("API ready", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        run_server()
