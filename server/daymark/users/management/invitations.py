import re
from enum import StrEnum
from typing import Any

from marshmallow import ValidationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from daymark.auth.links.service import send_invitations
from daymark.database import db
from daymark.errors import ConflictError
from daymark.push.events import notify_change
from daymark.schemas import EmailAddress
from daymark.users.models import Role, User, UserState
from daymark.users.schemas import MAX_NAME_LENGTH
from daymark.users.service import is_organization_address

# Flask-Mail cannot send to a quoted or non-ASCII local part.
PLAIN_LOCAL_PART = re.compile(r"[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[^@]+")


class InvitationOutcome(StrEnum):
    INVITED = "invited"
    ALREADY_INVITED = "already_invited"
    ALREADY_ACTIVE = "already_active"
    DEACTIVATED = "deactivated"
    OUTSIDE_ORGANIZATION = "outside_organization"
    INVALID_ADDRESS = "invalid_address"


OUTCOMES_BY_STATE = {
    UserState.INVITED: InvitationOutcome.ALREADY_INVITED,
    UserState.ACTIVE: InvitationOutcome.ALREADY_ACTIVE,
    UserState.DEACTIVATED: InvitationOutcome.DEACTIVATED,
}


def invite_people(invitees: list[dict[str, Any]], role: Role, admin: User) -> list[dict[str, Any]]:
    """Return the outcome of each distinct address. A refused address does not stop the others."""
    names = {invitee["email"].lower(): invitee.get("name") for invitee in invitees}
    outcomes = {email: find_address_problem(email) for email in names}
    # One insertion order prevents a deadlock between overlapping lists.
    emails = sorted(email for email, problem in outcomes.items() if problem is None)
    if emails:
        rows = [
            {"email": email, "name": names[email] or derive_name(email), "role": role}
            for email in emails
        ]
        statement = insert(User).on_conflict_do_nothing().returning(User.id)
        new_ids = set(db.session.scalars(statement, rows))
        for user in db.session.scalars(select(User).where(User.email.in_(emails))):
            is_new = user.id in new_ids
            outcomes[user.email] = (
                InvitationOutcome.INVITED if is_new else OUTCOMES_BY_STATE[user.state]
            )
        send_invitations(new_ids, admin)
        notify_change("users")
        # The agenda has a row for each invited employee.
        notify_change("visits")
    return [{"email": email, "outcome": outcome} for email, outcome in outcomes.items()]


def find_address_problem(email: str) -> InvitationOutcome | None:
    try:
        EmailAddress().deserialize(email)
    except ValidationError:
        return InvitationOutcome.INVALID_ADDRESS
    if not PLAIN_LOCAL_PART.fullmatch(email):
        return InvitationOutcome.INVALID_ADDRESS
    return None if is_organization_address(email) else InvitationOutcome.OUTSIDE_ORGANIZATION


def derive_name(email: str) -> str:
    """Return "Maya Okafor" for maya.okafor@example.com. The invitee confirms or corrects it."""
    local_part = email.partition("@")[0]
    return (re.sub(r"[._]+", " ", local_part).strip().title() or email)[:MAX_NAME_LENGTH]


def resend_invitation(user: User, admin: User) -> None:
    db.session.refresh(user, with_for_update={"key_share": True})
    if user.state != UserState.INVITED:
        raise ConflictError("not_invited", "This person has no open invitation.")
    send_invitations([user.id], admin)
    notify_change("users")
