from io import BytesIO
from uuid import uuid4

from PIL import Image

from daymark.database import db
from daymark.photos.service import store_photo


def build_image(size=(40, 30), color="red", image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def create_photo(user):
    """Store a photo of `user` and return its key."""
    photo_key = uuid4()
    store_photo(photo_key, build_image(), user)
    db.session.commit()
    return str(photo_key)
