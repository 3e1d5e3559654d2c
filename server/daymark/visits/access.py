"""Loading a visit, and who may do what with it."""

from uuid import UUID

from daymark.database import db, get_record
from daymark.errors import ForbiddenError, NotFoundError
from daymark.users.models import User
from daymark.visits.models import Visit

NOT_FOUND_MESSAGE = "This visit does not exist."
# FOR NO KEY UPDATE, which does not block the insertion of rows that refer to the locked row.
ROW_LOCK = {"key_share": True}


def get_visit(visit_id: UUID) -> Visit:
    return get_record(Visit, visit_id, NOT_FOUND_MESSAGE)


def lock_visit(visit_id: UUID) -> Visit:
    """Return the visit, locked until the commit. Every write takes this lock before it reads."""
    visit = db.session.get(Visit, visit_id, with_for_update=ROW_LOCK, populate_existing=True)
    if visit is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return visit


def is_participant(visit: Visit, user: User) -> bool:
    return user.id == visit.assignee_id or user.id in visit.former_assignee_ids


def check_participant(visit: Visit, user: User) -> None:
    if not is_participant(visit, user):
        raise ForbiddenError("This visit is assigned to someone else.")


def check_participant_or_admin(visit: Visit, user: User) -> None:
    if not user.is_admin:
        check_participant(visit, user)
