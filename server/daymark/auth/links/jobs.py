import logging
import secrets
import uuid

from celery import shared_task
from sqlalchemy import delete, func, select, update

from daymark.auth.links.content import build_mail_content
from daymark.auth.links.models import LIFETIMES, AccountLink, LinkPurpose, LinkStatus, hash_code
from daymark.clock import get_current_time
from daymark.database import db
from daymark.mail.messages import render_message
from daymark.mail.smtp import MessageRefusedError, send_message
from daymark.push.events import notify_change
from daymark.transactions import commit_transaction

logger = logging.getLogger(__name__)


@shared_task(autoretry_for=(OSError,), max_retries=3, retry_backoff=10)
def send_pending_mail() -> None:
    """Send each pending link in its own transaction. An SMTP outage ends the run."""
    link_ids = db.session.scalars(
        select(AccountLink.id)
        .where(AccountLink.code_hash.is_(None), ~AccountLink.is_undeliverable)
        # Someone is waiting for a reset, so it does not queue behind a long list of invitations.
        .order_by(AccountLink.purpose == LinkPurpose.INVITATION, AccountLink.created_at)
    ).all()
    for link_id in link_ids:
        link = claim_pending_link(link_id)
        if link:
            send_link(link)
        commit_transaction()


def claim_pending_link(link_id: uuid.UUID) -> AccountLink | None:
    """Return the link unless another worker has it or has sent it.

    A row lock would make a request that replaces the link wait for the SMTP server.
    """
    lock_key = int.from_bytes(link_id.bytes[:8], signed=True)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return None
    link = db.session.get(AccountLink, link_id)
    return link if link and link.status == LinkStatus.PENDING else None


def send_link(link: AccountLink) -> None:
    is_this_link = AccountLink.id == link.id
    if link.user is None:
        db.session.execute(delete(AccountLink).where(is_this_link))
        return

    code = secrets.token_urlsafe(32)
    try:
        send_message(render_message(link.user.email, build_mail_content(link, link.user, code)))
    except MessageRefusedError as error:
        logger.warning("Link %s was not sent: %s", link.id, error)
        changes: dict[str, object] = {"is_undeliverable": error.is_permanent}
    else:
        expires_at = get_current_time() + LIFETIMES[link.purpose]
        changes = {"code_hash": hash_code(code), "expires_at": expires_at}
    # Matches no row if the link was revoked during the SMTP exchange.
    db.session.execute(update(AccountLink).where(is_this_link).values(changes))
    if link.purpose == LinkPurpose.INVITATION:
        notify_change("users")


@shared_task
def delete_expired_links() -> None:
    """Also drop resets that could not be sent in time. Unsent invitations are kept."""
    now = get_current_time()
    is_stale_reset = (
        (AccountLink.purpose == LinkPurpose.PASSWORD_RESET)
        & AccountLink.expires_at.is_(None)
        & (AccountLink.created_at <= now - LIFETIMES[LinkPurpose.PASSWORD_RESET])
    )
    db.session.execute(delete(AccountLink).where((AccountLink.expires_at <= now) | is_stale_reset))
