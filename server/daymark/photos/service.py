from hashlib import sha256
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from daymark.clock import get_current_time
from daymark.config import MEGABYTE
from daymark.database import db
from daymark.errors import ApiError, ConflictError, NotFoundError
from daymark.photos.images import create_renditions
from daymark.photos.models import Photo
from daymark.photos.storage import has_files, write_files
from daymark.users.models import User

MAX_PHOTO_MEGABYTES = 15


def store_photo(photo_key: UUID, content: bytes, user: User) -> None:
    if len(content) > MAX_PHOTO_MEGABYTES * MEGABYTE:
        message = f"This photo is too large. The limit is {MAX_PHOTO_MEGABYTES} MB."
        raise ApiError(413, "too_large", message)
    digest = sha256(content).hexdigest()
    # The upsert locks the row, so that a concurrent replay waits until the files exist.
    statement = (
        insert(Photo)
        .values(id=photo_key, user_id=user.id, content_digest=digest)
        .on_conflict_do_update(
            index_elements=[Photo.id],
            set_={"received_at": get_current_time()},
            where=(Photo.user_id == user.id) & (Photo.content_digest == digest),
        )
        .returning(Photo.id)
    )
    if db.session.scalar(statement) is None:
        raise ConflictError("id_conflict", "A different photo was already saved under this ID.")
    write_files(photo_key, create_renditions(content))


def get_photo(photo_key: UUID) -> Photo:
    photo = db.session.get(Photo, photo_key)
    if photo is None or not has_files(photo_key):
        raise NotFoundError("This photo is not available.")
    return photo


def reference_photos(photo_keys: set[UUID], user: User) -> None:
    """Exempt photos of `user` from deletion. The error's `fields` are the keys to upload again."""
    if not photo_keys:
        return
    stored_keys = db.session.scalars(
        update(Photo)
        .where(Photo.id.in_(photo_keys), Photo.user_id == user.id)
        .values(is_referenced=True)
        .returning(Photo.id)
    )
    missing_keys = photo_keys - {key for key in stored_keys if has_files(key)}
    if missing_keys:
        fields = {str(key): "This photo has not arrived." for key in missing_keys}
        raise ApiError(422, "photos_missing", "Some photos have not arrived yet.", fields)
