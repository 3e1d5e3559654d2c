from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, validate
from webargs.fields import DelimitedList

from daymark.schemas import BaseSchema
from daymark.site_imports.columns import IMPORT_FIELDS, MULTI_COLUMN_FIELD
from daymark.site_imports.rows import RowStatus


def check_single_columns(column_fields: list[str | None]) -> None:
    single_fields = [name for name in column_fields if name not in (None, MULTI_COLUMN_FIELD)]
    if len(set(single_fields)) < len(single_fields):
        raise ValidationError("Only the address can come from several columns.")


class ImportUploadSchema(BaseSchema):
    file = Upload(required=True)
    column_fields = DelimitedList(
        fields.String(
            allow_none=True,
            pre_load=lambda name: name or None,
            validate=validate.OneOf(IMPORT_FIELDS),
        ),
        validate=check_single_columns,
        metadata={
            "description": "The field of each column, comma-separated; empty to leave a column out."
            " Guessed from the headers if omitted."
        },
    )
    template_id = fields.UUID(
        metadata={"description": "For rows that name no checklist. Defaults to the default one."}
    )


class ImportColumnSchema(BaseSchema):
    header = fields.String(required=True)
    field = fields.String(required=True, allow_none=True, validate=validate.OneOf(IMPORT_FIELDS))
    samples = fields.List(fields.String(), required=True)


class ImportRowSchema(BaseSchema):
    number = fields.Integer(required=True)
    status = fields.Enum(RowStatus, by_value=True, required=True)
    messages = fields.List(fields.String(), required=True)
    name = fields.String(attribute="values.name")
    address = fields.String(attribute="values.address")
    lat = fields.Float(attribute="values.lat")
    lng = fields.Float(attribute="values.lng")
    schedule_text = fields.String(required=True, allow_none=True)


class ImportCountsSchema(BaseSchema):
    """Sites that are new, updated or unchanged, and rows that are skipped."""

    new = fields.Integer(required=True)
    updated = fields.Integer(required=True)
    unchanged = fields.Integer(required=True)
    duplicate = fields.Integer(required=True)
    error = fields.Integer(required=True)


class ImportSummarySchema(BaseSchema):
    columns = fields.List(fields.Nested(ImportColumnSchema), required=True)
    missing_fields = fields.List(fields.String(), required=True)
    row_count = fields.Integer(required=True)
    counts = fields.Nested(ImportCountsSchema, required=True)
    series_count = fields.Integer(required=True)
    rows = fields.List(
        fields.Nested(ImportRowSchema),
        required=True,
        metadata={"description": "The first 1,000 rows of each status."},
    )
