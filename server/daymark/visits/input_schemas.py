from datetime import timedelta
from typing import Any, get_args

from marshmallow import ValidationError, fields, validate, validates_schema

from daymark.pagination import PageQuerySchema
from daymark.schemas import BaseSchema, BoundedList, Text, Timestamp, create_sort_field
from daymark.visits.models import (
    DEFAULT_DURATION_MINUTES,
    MAX_DURATION_MINUTES,
    ReviewKind,
    VisitStatus,
)
from daymark.visits.steps.schemas import UploadSchema

MAX_BULK_SIZE = 500
STATUS_FILTERS = (*get_args(VisitStatus), "open", "not_started", "late", "missed", "not_completed")
SORT_KEYS = ("scheduledStart", "siteName", "assigneeName", "status")

is_valid_duration = validate.Range(1, MAX_DURATION_MINUTES)


def create_bulk_field(item_field: fields.Field[Any]) -> BoundedList:
    error = "Choose {min} to {max} at a time."
    return BoundedList(item_field, MAX_BULK_SIZE, min_length=1, error=error, required=True)


class ReviewKindField(fields.String):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate.OneOf(get_args(ReviewKind)), **options)


class VisitPlanSchema(BaseSchema):
    """The values that a visit and a series have in common."""

    assignee_id = fields.UUID()
    scheduled_start = Timestamp()
    duration_minutes = fields.Integer(strict=True, validate=is_valid_duration)
    template_id = fields.UUID()
    notes = Text(max_length=2000, allow_none=True)


class NewVisitPlanSchema(VisitPlanSchema):
    """`assigneeId` defaults to the caller and `templateId` to the organization's default."""

    scheduled_start = Timestamp(required=True)
    duration_minutes = fields.Integer(
        strict=True, validate=is_valid_duration, load_default=DEFAULT_DURATION_MINUTES
    )


class VisitInputSchema(NewVisitPlanSchema, UploadSchema):
    id = fields.UUID()
    site_id = fields.UUID(required=True)
    template_version = fields.Integer(strict=True, validate=validate.Range(1, 2**31 - 1))
    follow_up_of_id = fields.UUID(allow_none=True)


class VisitBatchInputSchema(NewVisitPlanSchema):
    id = fields.UUID(
        metadata={"description": "Identifies the request, so that it can be repeated."}
    )
    site_ids = create_bulk_field(fields.UUID())
    follow_up_of_id = fields.UUID(allow_none=True)


class VisitChangeSchema(VisitPlanSchema):
    updated_at = Timestamp(required=True)
    site_id = fields.UUID()


class CancellationSchema(BaseSchema):
    updated_at = Timestamp()


class ReviewSchema(BaseSchema):
    kinds = BoundedList(
        ReviewKindField(),
        len(get_args(ReviewKind)),
        min_length=1,
        required=True,
        metadata={"description": "The problems that the admin saw. Any other is unaffected."},
    )


class BulkItemSchema(CancellationSchema):
    id = fields.UUID(required=True)


class BulkChangeItemSchema(BulkItemSchema):
    scheduled_start = Timestamp()
    assignee_id = fields.UUID()


class BulkChangeSchema(BaseSchema):
    visits = create_bulk_field(fields.Nested(BulkChangeItemSchema))


class BulkCancellationSchema(BaseSchema):
    visits = create_bulk_field(fields.Nested(BulkItemSchema))


class PeriodQuerySchema(BaseSchema):
    """A required half-open range."""

    max_day_count = 31

    start = Timestamp(required=True, data_key="from")
    end = Timestamp(required=True, data_key="to")

    @validates_schema
    def check_length(self, values: dict[str, Any], **_: Any) -> None:
        if not timedelta(0) < values["end"] - values["start"] <= timedelta(self.max_day_count):
            raise ValidationError(f"Choose a range of up to {self.max_day_count} days.", "to")


class VisitFilterSchema(PageQuerySchema):
    search = Text(load_default="")
    status = fields.List(fields.String(validate=validate.OneOf(STATUS_FILTERS)), load_default=list)


class AgendaQuerySchema(PeriodQuerySchema, VisitFilterSchema):
    # A week that contains a daylight-saving change is longer than 7 days.
    max_day_count = 8


class VisitQuerySchema(VisitFilterSchema):
    start = Timestamp(data_key="from")
    end = Timestamp(data_key="to")
    date_field = fields.String(
        load_default="scheduledStart", validate=validate.OneOf(["scheduledStart", "completedAt"])
    )
    assignee_id = fields.UUID()
    site_id = fields.UUID()
    mismatch = fields.Boolean()
    sort = create_sort_field(*SORT_KEYS)
