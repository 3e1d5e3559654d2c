from typing import get_args

from marshmallow import fields, validate

from daymark.checklists.models import ItemType
from daymark.schemas import BaseSchema, Text, Timestamp


class ChecklistItemSchema(BaseSchema):
    id = Text(min_length=1, max_length=64)
    label = Text(min_length=1, max_length=200, required=True)
    type = fields.String(required=True, validate=validate.OneOf(get_args(ItemType)))
    required = fields.Boolean(load_default=False)
    help_text = Text(max_length=500, load_default=None)
    options = fields.List(Text(min_length=1, max_length=100), load_default=list)
    expected_answer = fields.Raw(load_default=None)
    unit = Text(max_length=20, load_default=None)
    min = fields.Float(load_default=None)
    max = fields.Float(load_default=None)


class TemplateVersionSchema(BaseSchema):
    template_id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    name = fields.String(required=True)
    items = fields.List(fields.Nested(ChecklistItemSchema), required=True)
    created_at = Timestamp(required=True)
