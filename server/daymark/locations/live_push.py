"""Pushes changed live positions to the clients that have a map open.

Each API process collects the IDs of changed users and emits their rows once per interval, so the
event rate does not grow with the ping rate. With Redis, Socket.IO carries the events to the
process that holds the sockets.
"""

import logging
import threading
from collections.abc import Callable
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import join_room, leave_room

from daymark.extensions import socketio
from daymark.locations.live import read_live_snapshot
from daymark.locations.schemas import LiveSnapshotSchema
from daymark.push.connections import access_by_socket_id, get_socket_id
from daymark.transactions import run_after_commit
from daymark.users.models import Role

COALESCING_INTERVAL_SECONDS = 0.5
EXTENSION_NAME = "live_push"

Scheduler = Callable[[Callable[[], None]], None]

logger = logging.getLogger(__name__)


def start_timer(callback: Callable[[], None]) -> None:
    timer = threading.Timer(COALESCING_INTERVAL_SECONDS, callback)
    timer.daemon = True
    timer.start()


class LivePublisher:
    def __init__(self, app: Flask, schedule: Scheduler) -> None:
        self._app = app
        self._schedule = schedule
        self._lock = threading.Lock()
        self._changed_user_ids: set[UUID] = set()

    def add_change(self, user_id: UUID) -> None:
        with self._lock:
            is_first_change = not self._changed_user_ids
            self._changed_user_ids.add(user_id)
        if is_first_change:
            self._schedule(self._publish)

    def _publish(self) -> None:
        with self._lock:
            user_ids, self._changed_user_ids = self._changed_user_ids, set()
        try:
            with self._app.app_context():
                emit_changes(user_ids)
        except Exception as error:
            # Clients also poll, so a lost event only delays the change.
            logger.warning("Live push failed with %s", type(error).__name__)


def register_live_push(app: Flask, schedule: Scheduler = start_timer) -> None:
    app.extensions[EXTENSION_NAME] = LivePublisher(app, schedule)


def announce_live_change(user_id: UUID) -> None:
    """After the commit, include `user_id` in the next push."""
    publisher: LivePublisher = current_app.extensions[EXTENSION_NAME]
    run_after_commit(lambda: publisher.add_change(user_id))


def emit_changes(user_ids: set[UUID]) -> None:
    """An event is a `GET /live` response for `userIds`, and replaces what a client has of them."""
    snapshot = read_live_snapshot(is_admin=True, user_ids=user_ids)
    event = LiveSnapshotSchema().dump(snapshot) | {"userIds": list(map(str, user_ids))}
    socketio.emit("live", event, to=get_room(Role.ADMIN))
    socketio.emit("live", event | {"notSharing": []}, to=get_room(Role.EMPLOYEE))


def get_room(role: Role) -> str:
    return f"live:{role}"


@socketio.on("live:subscribe")
def subscribe_to_live_changes() -> None:
    join_room(get_room(access_by_socket_id[get_socket_id()].role))


@socketio.on("live:unsubscribe")
def unsubscribe_from_live_changes() -> None:
    leave_room(get_room(access_by_socket_id[get_socket_id()].role))
