"""Production entry point of the push process, which runs on gunicorn's gevent worker."""

import os

from socketio import RedisManager

from daymark.app import create_app
from daymark.config import read_config
from daymark.push.connections import start_connection_checks
from daymark.request_log import configure_logging

configure_logging()
config = read_config(os.environ)
config["SOCKETIO"] = {"async_mode": "gevent", "client_manager": RedisManager(config["REDIS_URL"])}
app = create_app(config)
start_connection_checks(app)
