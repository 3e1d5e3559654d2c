from datetime import timedelta
from functools import partial

from celery import shared_task
from sqlalchemy import delete

from daymark.clock import get_current_time
from daymark.database import db
from daymark.photos.models import Photo
from daymark.photos.storage import delete_files
from daymark.transactions import run_after_commit

UNREFERENCED_RETENTION = timedelta(days=30)


@shared_task
def delete_unreferenced_photos() -> None:
    cutoff = get_current_time() - UNREFERENCED_RETENTION
    statement = delete(Photo).where(~Photo.is_referenced, Photo.received_at < cutoff)
    for photo_key in db.session.scalars(statement.returning(Photo.id)):
        run_after_commit(partial(delete_files, photo_key))
