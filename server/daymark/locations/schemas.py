from contextlib import suppress
from datetime import datetime
from typing import Any, get_args

from marshmallow import ValidationError, fields, validate, validates_schema

from daymark.json_rows import JsonRows
from daymark.locations.live import LiveState, NotSharingReason
from daymark.locations.models import EndReason
from daymark.locations.path import Ping
from daymark.organization.schemas import PeriodSchema
from daymark.pagination import PageQuerySchema
from daymark.schemas import BaseSchema, BoundedList, CalendarDate, Timestamp, create_list_schema

MAX_BATCH_SIZE = 1000


class SharingPeriodSchema(BaseSchema):
    id = fields.UUID(dump_only=True)
    started_at = Timestamp(required=True)
    ended_at = Timestamp(load_default=None)
    end_reason = fields.Enum(EndReason, by_value=True, load_default=None)

    @validates_schema
    def check_end(self, values: dict[str, Any], **_: Any) -> None:
        if (values["ended_at"] is None) != (values["end_reason"] is None):
            raise ValidationError("Send endedAt and endReason together.", "endReason")


class PingSchema(BaseSchema):
    """Values are not range-checked here: a bad ping is dropped and counted, not refused."""

    lat = fields.Float(required=True, allow_nan=True)
    lng = fields.Float(required=True, allow_nan=True)
    accuracy_m = fields.Float(required=True, allow_nan=True)
    recorded_at = fields.AwareDateTime(required=True)


class PingField(fields.Nested):
    """Converts a `Ping` directly. With hundreds a request, `PingSchema` takes half of the time."""

    def __init__(self) -> None:
        super().__init__(PingSchema)

    def _serialize(self, *args: Any, **kwargs: Any) -> Any:
        lat, lng, accuracy_m, recorded_at = args[0]
        return {
            "lat": lat,
            "lng": lng,
            "accuracyM": accuracy_m,
            "recordedAt": recorded_at.isoformat(),
        }

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Ping:
        """Leave anything unusual to `PingSchema`, which converts it or names the error."""
        with suppress(KeyError, TypeError, ValueError, OverflowError):
            numbers = (value["lat"], value["lng"], value["accuracyM"])
            recorded_at = datetime.fromisoformat(value["recordedAt"])
            has_numbers = {int, float}.issuperset(map(type, numbers))
            if has_numbers and recorded_at.tzinfo and len(value) == len(Ping._fields):
                lat, lng, accuracy_m = map(float, numbers)
                return Ping(lat, lng, accuracy_m, recorded_at)
        return Ping(**super()._deserialize(value, *args, **kwargs))


class PingBatchSchema(BaseSchema):
    pings = BoundedList(
        PingField(),
        MAX_BATCH_SIZE,
        required=True,
        error="Send at most {max} pings a batch.",
    )
    is_office_work = fields.Boolean(load_default=False)
    sent_at = Timestamp()


class DroppedCountsSchema(BaseSchema):
    invalid = fields.Integer(required=True)
    inaccurate = fields.Integer(required=True)
    future = fields.Integer(required=True)
    expired = fields.Integer(required=True)
    outside_hours = fields.Integer(required=True)
    not_sharing = fields.Integer(required=True)
    duplicate = fields.Integer(required=True)


class PingReceiptSchema(BaseSchema):
    accepted = fields.Integer(required=True)
    dropped = fields.Nested(DroppedCountsSchema, required=True)


class LiveLocationSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    name = fields.String(required=True)
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)
    recorded_at = Timestamp(required=True)
    state = fields.String(required=True, validate=validate.OneOf(get_args(LiveState)))
    current_visit_id = fields.UUID(required=True, allow_none=True)
    site_name = fields.String(required=True, allow_none=True)
    arrived_at = Timestamp(required=True, allow_none=True)


class NotSharingUserSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    name = fields.String(required=True)
    reason = fields.String(required=True, validate=validate.OneOf(get_args(NotSharingReason)))
    since = Timestamp(required=True, allow_none=True)


class LiveSnapshotSchema(BaseSchema):
    server_time = Timestamp(required=True)
    local_date = CalendarDate(
        required=True, metadata={"description": "Today in the organization's time zone."}
    )
    is_working_time = fields.Boolean(required=True)
    items = JsonRows(LiveLocationSchema, required=True)
    not_sharing = fields.Nested(
        NotSharingUserSchema,
        many=True,
        required=True,
        metadata={"description": "Always empty for employees."},
    )


class DayQuerySchema(BaseSchema):
    date = CalendarDate(
        required=True, metadata={"description": "A day in the organization's time zone."}
    )


class PingQuerySchema(DayQuerySchema, PageQuerySchema):
    pass


class StopSchema(BaseSchema):
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)
    arrived_at = Timestamp(required=True)
    left_at = Timestamp(required=True)


class PathSchema(BaseSchema):
    distance_m = fields.Integer(required=True)
    segments = fields.List(fields.List(PingField()), required=True)
    stops = fields.Nested(StopSchema, many=True, required=True)
    gaps = fields.Nested(PeriodSchema, many=True, required=True)
    is_purged = fields.Boolean(
        required=True, metadata={"description": "Retention left only the distance."}
    )


PingListSchema = create_list_schema(PingSchema)
