from typing import Any

from marshmallow import fields, validate

from daymark.json_rows import JsonRows
from daymark.pagination import PageQuerySchema
from daymark.schemas import BaseSchema, Latitude, Longitude, Text, Timestamp, create_list_schema
from daymark.sites.models import MAX_RADIUS_M, MAX_TEXT_LENGTHS, MIN_RADIUS_M


def create_optional_text(attribute: str) -> Text:
    """Return a field that loads blank text as None."""
    return Text(
        0, MAX_TEXT_LENGTHS[attribute], allow_none=True, post_load=lambda text: text or None
    )


def create_name_field(**options: Any) -> Text:
    return Text(1, MAX_TEXT_LENGTHS["name"], **options)


class SiteSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    address = fields.String(required=True)
    lat = Latitude(required=True)
    lng = Longitude(required=True)
    radius_m = fields.Integer(required=True)
    contact_name = fields.String(required=True, allow_none=True)
    contact_phone = fields.String(required=True, allow_none=True)
    access_notes = fields.String(required=True, allow_none=True)
    external_id = fields.String(required=True, allow_none=True)
    version = fields.Integer(required=True)
    archived_at = Timestamp(required=True, allow_none=True)
    created_by = fields.UUID(required=True, allow_none=True)
    updated_at = Timestamp(required=True)


SiteListSchema = create_list_schema(SiteSchema)


class SiteSummarySchema(BaseSchema):
    id = fields.UUID(required=True, attribute="site.id")
    name = fields.String(required=True, attribute="site.name")
    address = fields.String(required=True, attribute="site.address")
    external_id = fields.String(required=True, allow_none=True, attribute="site.external_id")
    last_visit_at = Timestamp(required=True, allow_none=True)
    next_visit_at = Timestamp(required=True, allow_none=True)


class SiteSummaryListSchema(BaseSchema):
    items = fields.List(fields.Nested(SiteSummarySchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    total_count = fields.Integer(required=True)


class SitePinSchema(BaseSchema):
    id = fields.UUID(required=True)
    lat = Latitude(required=True)
    lng = Longitude(required=True)


class SitePinListSchema(BaseSchema):
    items = JsonRows(SitePinSchema, required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class SiteFilterSchema(BaseSchema):
    search = Text(load_default="")
    is_archived = fields.Boolean(load_default=False)


class SiteQuerySchema(SiteFilterSchema, PageQuerySchema):
    pass


class SiteOptionalFieldsSchema(BaseSchema):
    address = Text(0, MAX_TEXT_LENGTHS["address"])
    radius_m = fields.Integer(
        strict=True,
        validate=validate.Range(MIN_RADIUS_M, MAX_RADIUS_M, error="Enter {min} to {max} metres."),
    )
    contact_name = create_optional_text("contact_name")
    contact_phone = create_optional_text("contact_phone")
    access_notes = create_optional_text("access_notes")
    external_id = create_optional_text("external_id")


class NewSiteSchema(SiteOptionalFieldsSchema):
    id = fields.UUID()
    name = create_name_field(required=True)
    lat = Latitude(required=True)
    lng = Longitude(required=True)


class SiteChangesSchema(SiteOptionalFieldsSchema):
    name = create_name_field()
    lat = Latitude()
    lng = Longitude()
    is_archived = fields.Boolean()
    updated_at = Timestamp(required=True)
