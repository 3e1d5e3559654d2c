import uuid
from collections.abc import Iterable

from daymark.extensions import socketio
from daymark.transactions import run_after_commit

ADMINS_ROOM = "admins"
EVERYONE_ROOM = "everyone"


def get_user_room(user_id: uuid.UUID) -> str:
    return f"user:{user_id}"


def notify_change(resource: str, user_ids: Iterable[uuid.UUID] = ()) -> None:
    """After the commit, tell `user_ids` and all admins to refetch `resource`."""
    emit_change(resource, [ADMINS_ROOM, *map(get_user_room, set(user_ids))])


def notify_everyone(resource: str) -> None:
    """After the commit, tell every connected client to refetch `resource`."""
    emit_change(resource, [EVERYONE_ROOM])


def emit_change(resource: str, rooms: list[str]) -> None:
    """The event carries no data: clients read through the API, which authorizes them."""
    run_after_commit(lambda: socketio.emit("changed", {"resource": resource}, to=rooms))  # type: ignore[arg-type]
