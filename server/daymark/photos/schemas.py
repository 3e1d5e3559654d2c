from flask_smorest.fields import Upload
from marshmallow import fields, validate

from daymark.schemas import BaseSchema, Timestamp


class PhotoUploadSchema(BaseSchema):
    id = fields.UUID()
    sent_at = Timestamp()
    file = Upload(required=True)


class PhotoQuerySchema(BaseSchema):
    size = fields.String(load_default="full", validate=validate.OneOf(["full", "thumbnail"]))


class PhotoSchema(BaseSchema):
    id = fields.UUID(required=True)
    photo_key = fields.UUID(required=True)
