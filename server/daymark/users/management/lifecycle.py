"""Changes to a user's name, role and access."""

import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import select

from daymark.auth.links.service import revoke_unused_links
from daymark.auth.models import AuthSession
from daymark.auth.service import revoke_session, revoke_sessions
from daymark.concurrency import check_unchanged
from daymark.database import db
from daymark.errors import ConflictError, NotFoundError
from daymark.locations.sharing import end_sharing
from daymark.push.events import notify_change
from daymark.users.models import Role, User, UserState
from daymark.visits.bulk import BulkResult, reassign_open_visits


def lock_user(user: User, updated_at: datetime, *, removes_admin_access: bool) -> None:
    """Lock `user` for an edit, or refuse if it is stale or would leave no active admin."""
    # Locking every admin makes two concurrent removals run in turn, and the second sees the first.
    admin_ids = db.session.scalars(
        select(User.id)
        .where(User.role == Role.ADMIN, User.state == UserState.ACTIVE)
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    check_unchanged(user, updated_at)
    if user.deleted_at:
        raise NotFoundError("This account has been deleted.")
    if removes_admin_access and admin_ids == [user.id]:
        raise ConflictError(
            "last_admin", "Daymark needs one active admin. Make someone else an admin first."
        )


def notify_user_change(user: User) -> None:
    notify_change("users", [user.id])
    # The agenda and the dashboard list people, and their queries are keyed under visits.
    notify_change("visits")


def update_user(user: User, changes: dict[str, Any]) -> User:
    is_demotion = changes.get("role") == Role.EMPLOYEE
    lock_user(user, changes["updated_at"], removes_admin_access=is_demotion)
    user.name = changes.get("name", user.name)
    user.role = changes.get("role", user.role)
    db.session.flush()
    notify_user_change(user)
    return user


def deactivate_user(
    user: User, updated_at: datetime, assignee_id: uuid.UUID | None, admin: User
) -> BulkResult:
    """End the user's access. With `assignee_id`, give that person their open and future visits."""
    lock_user(user, updated_at, removes_admin_access=True)
    user.active = False
    revoke_sessions(user)
    revoke_unused_links(user.id)
    end_sharing(user.id)
    notify_user_change(user)
    return reassign_open_visits(user.id, assignee_id, admin) if assignee_id else BulkResult()


def reactivate_user(user: User, updated_at: datetime) -> User:
    lock_user(user, updated_at, removes_admin_access=False)
    if not user.active:
        # A sign-in that was concurrent with the deactivation can have left a session open.
        revoke_sessions(user)
        user.active = True
        db.session.flush()
        notify_user_change(user)
    return user


def sign_out_device(user: User, session_id: uuid.UUID) -> None:
    session = db.session.get(AuthSession, session_id)
    if session and session.user_id == user.id and session.is_open:
        revoke_session(session)
        notify_change("users", [user.id])
