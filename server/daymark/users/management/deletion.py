import uuid
from typing import Any

from sqlalchemy import delete, select, update

from daymark.auth.links.models import AccountLink
from daymark.auth.models import AuthSession
from daymark.clock import get_current_time
from daymark.database import db
from daymark.errors import ConflictError
from daymark.locations.sharing import delete_location_data
from daymark.office_logs.models import OfficeLog
from daymark.personal_tasks.models import PersonalTask
from daymark.push.events import notify_change
from daymark.users.management.lifecycle import deactivate_user, notify_user_change
from daymark.users.models import User
from daymark.visits.bulk import BulkResult, cancel_visits
from daymark.visits.models import Visit
from daymark.visits.steps.models import Verification

DELETED_USER_NAME = "Deleted user"


def set_deletion_request(user: User, *, is_requested: bool) -> User:
    if is_requested != (user.deletion_requested_at is not None):
        user.deletion_requested_at = get_current_time() if is_requested else None
        db.session.flush()
        notify_user_change(user)
    return user


def delete_user(user: User, options: dict[str, Any], admin: User) -> BulkResult:
    """Anonymize the account and erase its personal data. Visits and submissions remain."""
    assignee_id = options.get("assignee_id")
    result = deactivate_user(user, options["updated_at"], assignee_id, admin)
    if assignee_id is None:
        result = cancel_open_visits(user, admin, is_confirmed=options["should_cancel_visits"])

    user.name = DELETED_USER_NAME
    # The column is unique, and the real address becomes free for a new invitation.
    user.email = f"{user.id}@deleted.invalid"
    user.password_hash = user.last_seen_at = user.deletion_requested_at = None
    user.deleted_at = get_current_time()
    db.session.flush()
    erase_personal_data(user.id)
    notify_change("officeLogs")
    return result


def cancel_open_visits(user: User, admin: User, *, is_confirmed: bool) -> BulkResult:
    statement = select(Visit.id).where(Visit.assignee_id == user.id, Visit.is_open)
    items = [{"id": visit_id} for visit_id in db.session.scalars(statement)]
    if items and not is_confirmed:
        raise ConflictError("open_visits", "Reassign or cancel this person’s open visits first.")
    return cancel_visits(items, admin)


def erase_personal_data(user_id: uuid.UUID) -> None:
    delete_location_data(user_id)
    for model in (AccountLink, AuthSession, OfficeLog, PersonalTask):
        db.session.execute(delete(model).filter_by(user_id=user_id))
    db.session.execute(
        update(AccountLink).where(AccountLink.invited_by == user_id).values(invited_by=None)
    )
    db.session.execute(
        update(Verification)
        .where(Verification.user_id == user_id, Verification.lat.is_not(None))
        .values(lat=None, lng=None)
    )
