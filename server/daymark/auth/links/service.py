import uuid
from collections.abc import Collection
from typing import Any

from sqlalchemy import delete, insert, select

from daymark.auth.links.jobs import send_pending_mail
from daymark.auth.links.models import AccountLink, LinkPurpose, LinkStatus, hash_code
from daymark.clock import get_current_time
from daymark.database import db
from daymark.errors import ApiError
from daymark.jobs import enqueue_after_commit
from daymark.organization.service import get_organization
from daymark.users.models import User, UserState
from daymark.users.service import is_organization_address


def request_password_reset(email: str) -> None:
    """Does the same work for every address, so that the response time reveals no account."""
    user_id = select(User.id).where(User.email == email, User.state == UserState.ACTIVE)
    db.session.execute(
        insert(AccountLink).values(
            purpose=LinkPurpose.PASSWORD_RESET,
            user_id=user_id.scalar_subquery() if is_organization_address(email) else None,
        )
    )
    enqueue_after_commit(send_pending_mail)


def send_invitations(user_ids: Collection[uuid.UUID], admin: User) -> None:
    """Queue an invitation for each user, in place of any earlier one."""
    db.session.execute(delete(AccountLink).where(AccountLink.user_id.in_(user_ids)))
    db.session.add_all(
        AccountLink(purpose=LinkPurpose.INVITATION, user_id=user_id, invited_by=admin.id)
        for user_id in user_ids
    )
    enqueue_after_commit(send_pending_mail)


def revoke_unused_links(user_id: uuid.UUID) -> None:
    db.session.execute(
        delete(AccountLink).where(AccountLink.user_id == user_id, AccountLink.used_at.is_(None))
    )


def get_valid_link(code: str, purpose: LinkPurpose) -> tuple[AccountLink, User]:
    """Return the link of `code` and its user. Revoked and removed links count as expired."""
    link = db.session.scalar(
        select(AccountLink)
        .where(AccountLink.code_hash == hash_code(code), AccountLink.purpose == purpose)
        .execution_options(populate_existing=True)
    )
    if link and link.status == LinkStatus.USED:
        raise ApiError(410, "link_used", "This link has already been used.")
    if not (link and link.status == LinkStatus.VALID and link.user and link.user.active):
        raise ApiError(410, "link_expired", "This link has expired.")
    return link, link.user


def describe_link(code: str, purpose: LinkPurpose) -> dict[str, Any]:
    _, user = get_valid_link(code, purpose)
    return {"name": user.name, "email": user.email, "organization_name": get_organization().name}


def redeem_link(code: str, purpose: LinkPurpose) -> User:
    """Mark a valid link as used and return its user."""
    _, user = get_valid_link(code, purpose)
    # Whatever uses or revokes a link locks its user first, so the second read is final.
    db.session.refresh(user, with_for_update={"key_share": True})
    link, _ = get_valid_link(code, purpose)
    link.used_at = get_current_time()
    return user
