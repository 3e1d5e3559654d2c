from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from daymark.clock import get_current_time
from daymark.database import db
from daymark.users.management.deletion import erase_personal_data
from daymark.users.models import User

RECHECK_PERIOD = timedelta(days=7)


@shared_task
def erase_late_uploads() -> None:
    """Erase what a request that was in flight during an account's deletion stored after it."""
    statement = select(User.id).where(User.deleted_at > get_current_time() - RECHECK_PERIOD)
    for user_id in db.session.scalars(statement).all():
        erase_personal_data(user_id)
