from celery import shared_task
from sqlalchemy import delete

from daymark.auth.models import AuthSession, get_idle_cutoff
from daymark.database import db


@shared_task
def delete_expired_sessions() -> None:
    """Revoked sessions stay until they expire, so that their devices can be told the reason."""
    db.session.execute(delete(AuthSession).where(AuthSession.last_used_at <= get_idle_cutoff()))
