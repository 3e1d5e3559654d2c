from typing import Any
from uuid import UUID, uuid4

from flask import Response, request, send_file

from daymark.api import ApiBlueprint
from daymark.config import MEGABYTE
from daymark.errors import ForbiddenError
from daymark.permissions import get_current_user, require_user
from daymark.photos import schemas, service
from daymark.photos.storage import get_photo_path
from daymark.visits.steps.service import is_report_photo_visible

MULTIPART_OVERHEAD_BYTES = 64 * 1024

blueprint = ApiBlueprint("photos", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = service.MAX_PHOTO_MEGABYTES * MEGABYTE + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/photos")
@require_user
@blueprint.arguments(schemas.PhotoUploadSchema, location="files")
@blueprint.response(201, schemas.PhotoSchema)
def upload_photo(form: dict[str, Any]) -> dict[str, UUID]:
    """Store a photo. Its key equals `id`, so that a queued answer can name it in advance."""
    photo_key = form.get("id") or uuid4()
    service.store_photo(photo_key, form["file"].read(), get_current_user())
    return {"id": photo_key, "photo_key": photo_key}


@blueprint.get("/photos/<uuid:photo_key>")
@require_user
@blueprint.arguments(schemas.PhotoQuerySchema, location="query")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def download_photo(query: dict[str, Any], photo_key: UUID) -> Response:
    """Read a photo or its thumbnail."""
    user = get_current_user()
    is_owner = service.get_photo(photo_key).user_id == user.id
    if not (is_owner or user.is_admin or is_report_photo_visible(photo_key, user)):
        raise ForbiddenError()
    return send_file(get_photo_path(photo_key, query["size"]), mimetype="image/jpeg")
