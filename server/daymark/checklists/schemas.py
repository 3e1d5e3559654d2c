from typing import Any, get_args

from marshmallow import ValidationError, fields, validate, validates_schema

from daymark.checklists.models import ItemType
from daymark.schemas import BaseSchema, BoundedList, Text, Timestamp, create_list_schema

MAX_NAME_LENGTH = 120
MAX_ITEM_COUNT = 200
MAX_OPTION_COUNT = 30


class ChecklistItemSchema(BaseSchema):
    id = Text(1, 64, metadata={"description": "Keep it across versions. Generated if omitted."})
    label = Text(1, 200, required=True)
    type = fields.String(required=True, validate=validate.OneOf(get_args(ItemType)))
    required = fields.Boolean(load_default=False)
    help_text = Text(0, 500, load_default=None)
    options = BoundedList(Text(1, 100), MAX_OPTION_COUNT, load_default=list)
    expected_answer = fields.Raw(
        load_default=None,
        metadata={"description": "A boolean for a bool item, or an option of a choice item."},
    )
    unit = Text(0, 20, load_default=None)
    min = fields.Float(load_default=None)
    max = fields.Float(load_default=None)

    @validates_schema
    def check_options(self, item: dict[str, Any], **_: Any) -> None:
        options = item["options"]
        if item["type"] != "choice":
            if options:
                raise ValidationError("Only a choice has options.", "options")
        elif len(options) < 2 or len(set(options)) < len(options):
            raise ValidationError("Enter at least two options, each once.", "options")

    @validates_schema
    def check_expected_answer(self, item: dict[str, Any], **_: Any) -> None:
        answer = item["expected_answer"]
        is_possible = (
            isinstance(answer, bool) if item["type"] == "bool" else answer in item["options"]
        )
        if answer is not None and not is_possible:
            raise ValidationError("This is not one of the possible answers.", "expected_answer")

    @validates_schema
    def check_range(self, item: dict[str, Any], **_: Any) -> None:
        bounds = [item[name] for name in ("min", "max") if item[name] is not None]
        if item["type"] != "number" and (bounds or item["unit"]):
            raise ValidationError("Only a number has a unit and a range.", "type")
        if bounds != sorted(bounds):
            raise ValidationError("The highest value can’t be below the lowest.", "max")


def check_item_ids(items: list[dict[str, Any]]) -> None:
    item_ids = [item["id"] for item in items if "id" in item]
    if len(set(item_ids)) < len(item_ids):
        raise ValidationError("Two items have the same ID.")


def create_items_field(**options: Any) -> fields.List[Any]:
    return BoundedList(
        fields.Nested(ChecklistItemSchema),
        MAX_ITEM_COUNT,
        min_length=1,
        error="Add {min} to {max} items.",
        validate=check_item_ids,
        **options,
    )


class TemplateVersionSchema(BaseSchema):
    template_id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    name = fields.String(required=True)
    items = create_items_field(required=True)
    created_at = Timestamp(required=True)


class TemplateSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True, attribute="current_version.name")
    version = fields.Integer(required=True)
    items = create_items_field(required=True, attribute="current_version.items")
    is_default = fields.Boolean(required=True)
    archived_at = Timestamp(required=True, allow_none=True)
    updated_at = Timestamp(required=True)


TemplateListSchema = create_list_schema(TemplateSchema)
TemplateVersionListSchema = create_list_schema(TemplateVersionSchema)


class TemplateQuerySchema(BaseSchema):
    is_archived = fields.Boolean(load_default=False)


class NewTemplateSchema(BaseSchema):
    id = fields.UUID()
    name = Text(1, MAX_NAME_LENGTH, required=True)
    items = create_items_field(required=True)


class TemplateChangesSchema(BaseSchema):
    name = Text(1, MAX_NAME_LENGTH)
    items = create_items_field()
    is_archived = fields.Boolean()
    is_default = fields.Boolean(
        validate=validate.Equal(True, error="Make another checklist the default instead.")
    )
    updated_at = Timestamp(required=True)
