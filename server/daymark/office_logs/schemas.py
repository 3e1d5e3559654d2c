from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from daymark.pagination import PageQuerySchema
from daymark.personal_records import PersonalRecordSchema
from daymark.schemas import BaseSchema, Text, Timestamp, check_year, create_list_schema

MAX_TITLE_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 1000


class LocalTimestamp(fields.AwareDateTime):
    """A timestamp that keeps its offset, which tells the device's calendar day."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(lambda value: check_year(value.year))


class OfficeLogSchema(PersonalRecordSchema):
    description = fields.String(required=True, allow_none=True)
    start = Timestamp(required=True)
    end = Timestamp(required=True)
    clock_difference_seconds = fields.Integer(
        allow_none=True,
        metadata={"description": "The time of receipt minus sentAt, when that exceeds 5 minutes."},
    )


OfficeLogListSchema = create_list_schema(OfficeLogSchema)


class OfficeLogQuerySchema(PageQuerySchema):
    range_start = Timestamp(data_key="from")
    range_end = Timestamp(data_key="to")
    user_id = fields.UUID()


class NewOfficeLogSchema(BaseSchema):
    id = fields.UUID()
    title = Text(1, MAX_TITLE_LENGTH, required=True)
    description = Text(0, MAX_DESCRIPTION_LENGTH, load_default=None)
    start = LocalTimestamp(required=True)
    end = LocalTimestamp(required=True)
    sent_at = Timestamp()


class EditTimeSchema(BaseSchema):
    edited_at = LocalTimestamp(
        load_default=None, metadata={"description": "When the user made the edit; now by default."}
    )
    sent_at = Timestamp()


class OfficeLogChangesSchema(EditTimeSchema):
    title = Text(1, MAX_TITLE_LENGTH)
    description = Text(0, MAX_DESCRIPTION_LENGTH, allow_none=True)
    start = LocalTimestamp()
    end = LocalTimestamp()

    @validates_schema
    def check_period_is_complete(self, values: dict[str, Any], **_: Any) -> None:
        if ("start" in values) != ("end" in values):
            raise ValidationError("Send start and end together.", "end")
