from marshmallow import fields, validate

from daymark.schemas import BaseSchema, Latitude, Longitude, Text, Timestamp
from daymark.sites.models import MAX_RADIUS_M, MIN_RADIUS_M


class SiteInputSchema(BaseSchema):
    name = Text(min_length=1, max_length=200, required=True)
    address = Text(max_length=500)
    lat = Latitude(required=True)
    lng = Longitude(required=True)
    radius_m = fields.Integer(strict=True, validate=validate.Range(MIN_RADIUS_M, MAX_RADIUS_M))
    contact_name = Text(max_length=200, allow_none=True)
    contact_phone = Text(max_length=50, allow_none=True)
    access_notes = Text(max_length=2000, allow_none=True)
    external_id = Text(max_length=100, allow_none=True)


class SiteSchema(SiteInputSchema):
    id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    archived_at = Timestamp(allow_none=True)
    created_by = fields.UUID(allow_none=True)
    updated_at = Timestamp(required=True)
