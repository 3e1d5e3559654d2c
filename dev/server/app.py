"""The real app with in-process jobs, push and rate limits in place of Redis."""

import logging
from collections.abc import Mapping

from flask import Blueprint, Flask, Response, jsonify, render_template
from werkzeug.serving import BaseWSGIServer, make_server

from daymark.app import create_app
from daymark.config import read_core_config, read_mail_config
from daymark.push.connections import start_connection_checks
from dev.server.basemap import create_basemap
from dev.server.mailbox import Mailbox
from dev.server.settings import IN_PROCESS_SERVICES

HOST = "127.0.0.1"


def create_in_process_app(environ: Mapping[str, str], mailbox: Mailbox) -> Flask:
    mail_config = read_mail_config(mailbox.start_server())
    return create_app(read_core_config(environ) | mail_config | IN_PROCESS_SERVICES)


def create_stand_in_blueprint(mailbox: Mailbox) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/api/dev", template_folder="templates")

    @blueprint.get("/town")
    def get_town() -> Response:
        return jsonify(create_basemap())

    @blueprint.get("/mail")
    def show_mail() -> str:
        return render_template("mailbox.html", messages=mailbox.messages)

    return blueprint


def create_http_server(app: Flask, port: int) -> BaseWSGIServer:
    """Bind `port` on the loopback interface. Port 0 selects a free one."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    start_connection_checks(app)
    return make_server(HOST, port, app, threaded=True)
