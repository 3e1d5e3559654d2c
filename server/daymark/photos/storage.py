"""Photo files under `PHOTO_DIRECTORY`."""

import logging
import os
from pathlib import Path
from uuid import UUID, uuid4

from flask import current_app
from werkzeug.utils import secure_filename

from daymark.errors import ApiError
from daymark.photos.images import LONG_EDGES

logger = logging.getLogger(__name__)


def get_photo_path(photo_key: UUID, size: str) -> Path:
    # 256 subdirectories keep each directory small.
    directory = Path(current_app.config["PHOTO_DIRECTORY"]) / photo_key.hex[:2]
    return directory / secure_filename(f"{photo_key}-{size}.jpg")


def has_files(photo_key: UUID) -> bool:
    return all(get_photo_path(photo_key, size).is_file() for size in LONG_EDGES)


def write_files(photo_key: UUID, renditions: dict[str, bytes]) -> None:
    try:
        for size, content in renditions.items():
            write_atomically(get_photo_path(photo_key, size), content)
    except OSError as error:
        logger.error("Cannot write to PHOTO_DIRECTORY: %s", error.strerror)
        message = "The server can’t store photos right now. This will be tried again."
        raise ApiError(503, "storage_unavailable", message) from error


def write_atomically(path: Path, content: bytes) -> None:
    """Flush to the disk first, because the device deletes its copy after the response."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def delete_files(photo_key: UUID) -> None:
    for size in LONG_EDGES:
        get_photo_path(photo_key, size).unlink(missing_ok=True)
