"""Authenticates sockets when they connect, and disconnects them when their access changes."""

import logging
import uuid
from typing import Any, NamedTuple

from flask import Flask, request
from flask_socketio import join_room
from sqlalchemy import select

from daymark.api import API_PREFIX
from daymark.auth.models import AuthSession
from daymark.auth.tokens import authenticate_token
from daymark.database import db
from daymark.errors import UnauthorizedError
from daymark.extensions import socketio
from daymark.push.events import ADMINS_ROOM, EVERYONE_ROOM, get_user_room
from daymark.users.models import Role, User

CHECK_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


class SocketAccess(NamedTuple):
    session_id: uuid.UUID
    role: Role


# The sockets that are connected to this process.
access_by_socket_id: dict[str, SocketAccess] = {}


def register_push(app: Flask) -> None:
    options = {"path": f"{API_PREFIX}/socket.io", "transports": ["websocket"]}
    socketio.init_app(app, **options | app.config["SOCKETIO"])


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


@socketio.on("connect")
def accept_connection(auth: Any = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(str(token), "access")
    except UnauthorizedError:
        return False
    access_by_socket_id[get_socket_id()] = SocketAccess(session.id, session.user.role)
    join_room(EVERYONE_ROOM)
    join_room(get_user_room(session.user_id))
    if session.user.is_admin:
        join_room(ADMINS_ROOM)
    return True


@socketio.on("disconnect")
def remove_connection(_reason: str) -> None:
    access_by_socket_id.pop(get_socket_id(), None)


def disconnect_outdated_sockets() -> None:
    """Disconnect each socket whose session ended or whose user's role or `active` changed."""
    sockets = dict(access_by_socket_id)
    if not sockets:
        return
    rows = db.session.execute(
        select(AuthSession.id, User.role)
        .join(AuthSession.user)
        .where(AuthSession.id.in_({access.session_id for access in sockets.values()}))
        .where(AuthSession.is_open, User.active)
    )
    current_access = {SocketAccess(*row) for row in rows}
    for socket_id, access in sockets.items():
        if access not in current_access:
            socketio.server.disconnect(socket_id, namespace="/", ignore_queue=True)  # type: ignore[attr-defined]


def start_connection_checks(app: Flask) -> None:
    """Run `disconnect_outdated_sockets` periodically. Call it in the process that holds sockets."""

    def check_periodically() -> None:
        while True:
            socketio.sleep(CHECK_INTERVAL_SECONDS)
            try:
                with app.app_context():
                    disconnect_outdated_sockets()
            except Exception as error:
                logger.warning("Socket check failed with %s", type(error).__name__)

    socketio.start_background_task(check_periodically)
