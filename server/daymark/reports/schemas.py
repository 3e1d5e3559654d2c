from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from daymark.json_rows import JsonRows
from daymark.pagination import PageQuerySchema
from daymark.reports.date_range import DateRange
from daymark.schemas import BaseSchema, CalendarDate, Text, create_sort_field

MAX_DAY_COUNT = 366


class DateRangeQuerySchema(BaseSchema):
    first_day = CalendarDate(required=True, data_key="from")
    last_day = CalendarDate(required=True, data_key="to")

    @validates_schema
    def check_day_count(self, values: dict[str, Any], **_: Any) -> None:
        day_count = (values["last_day"] - values["first_day"]).days + 1
        if day_count < 1:
            raise ValidationError("The last day can’t be before the first.", "to")
        if day_count > MAX_DAY_COUNT:
            raise ValidationError(f"A report covers at most {MAX_DAY_COUNT} days.", "to")

    @post_load
    def add_date_range(self, values: dict[str, Any], **_: Any) -> dict[str, Any]:
        return values | {"date_range": DateRange(values["first_day"], values["last_day"])}


class TableQuerySchema(DateRangeQuerySchema, PageQuerySchema):
    search = Text(load_default="")


class RatesQuerySchema(TableQuerySchema):
    sort = create_sort_field("name", "dueCount", "completionRate", "onTimeRate", "mismatchRate")


class DistancesQuerySchema(TableQuerySchema):
    sort = create_sort_field("name", "distanceM")


class VisitReportQuerySchema(BaseSchema):
    clock_hours = fields.Integer(load_default=24, validate=validate.OneOf([12, 24]))


class RatesSchema(BaseSchema):
    """A rate is a fraction from 0 to 1, or null when its denominator is 0."""

    due_count = fields.Integer(required=True)
    completed_count = fields.Integer(required=True)
    upcoming_count = fields.Integer(required=True)
    verified_count = fields.Integer(required=True)
    on_time_count = fields.Integer(required=True)
    mismatch_count = fields.Integer(required=True)
    completion_rate = fields.Float(required=True, allow_none=True)
    on_time_rate = fields.Float(required=True, allow_none=True)
    mismatch_rate = fields.Float(required=True, allow_none=True)


class DayRatesSchema(RatesSchema):
    date = fields.Date(required=True)


class ReportSummarySchema(BaseSchema):
    totals = fields.Nested(RatesSchema, required=True)
    days = fields.List(fields.Nested(DayRatesSchema), required=True)


class NamedRatesSchema(RatesSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    address = fields.String(metadata={"description": "Sites only."})


class DayDistanceSchema(BaseSchema):
    date = fields.Date(required=True)
    distance_m = fields.Integer(required=True)


class PersonDistanceSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    distance_m = fields.Integer(required=True)
    days = JsonRows(DayDistanceSchema, required=True)
