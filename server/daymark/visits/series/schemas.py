from typing import get_args

from marshmallow import fields, validate

from daymark.pagination import PageQuerySchema
from daymark.schemas import BaseSchema, CalendarDate, Timestamp, WallTime, create_list_schema
from daymark.visits.input_schemas import VisitBatchInputSchema, VisitPlanSchema
from daymark.visits.series.models import Frequency

MAX_INTERVAL = 52


class RecurrenceSchema(BaseSchema):
    frequency = fields.String(required=True, validate=validate.OneOf(get_args(Frequency)))
    interval = fields.Integer(strict=True, load_default=1, validate=validate.Range(1, MAX_INTERVAL))
    weekdays = fields.List(
        fields.Integer(strict=True, validate=validate.Range(1, 7)),
        load_default=list,
        metadata={"description": "1 is Monday. Empty means the weekday of scheduledStart."},
    )
    ends_on = CalendarDate(load_default=None)


class VisitSeriesInputSchema(VisitBatchInputSchema):
    class Meta:
        exclude = ("follow_up_of_id",)

    recurrence = fields.Nested(RecurrenceSchema, required=True)


class VisitSeriesQuerySchema(PageQuerySchema):
    site_id = fields.UUID()
    assignee_id = fields.UUID()


class VisitSeriesEndSchema(BaseSchema):
    updated_at = Timestamp(required=True)
    from_visit_id = fields.UUID(required=True)


class VisitSeriesChangeSchema(VisitSeriesEndSchema, VisitPlanSchema):
    recurrence = fields.Nested(RecurrenceSchema)


class VisitSeriesSchema(RecurrenceSchema):
    id = fields.UUID(required=True)
    site_id = fields.UUID(required=True)
    assignee_id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)
    start_time = WallTime(required=True)
    duration_minutes = fields.Integer(required=True)
    notes = fields.String(allow_none=True)
    starts_on = CalendarDate(required=True)
    updated_at = Timestamp(required=True)


VisitSeriesListSchema = create_list_schema(VisitSeriesSchema)
