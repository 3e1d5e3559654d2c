from datetime import timedelta
from zoneinfo import available_timezones

from flask import current_app
from marshmallow import ValidationError, fields, validate

from daymark.clock import get_current_time
from daymark.organization.models import Organization
from daymark.organization.working_hours import Period, list_working_periods
from daymark.schemas import BaseSchema, Text, Timestamp, WallTime

# How far ahead a device knows the working hours without a connection.
WORKING_PERIODS_HORIZON = timedelta(days=35)
MAX_RETENTION_DAYS = 3650
# "localtime" and "Factory" are files of the time zone database, not zones.
TIME_ZONE_NAMES = sorted(available_timezones() - {"localtime", "Factory"})


def check_time_zone(name: str) -> None:
    if name not in TIME_ZONE_NAMES:
        raise ValidationError("Choose a time zone from the list.")


class PeriodSchema(BaseSchema):
    start = Timestamp(required=True)
    end = Timestamp(required=True)


class OrganizationSchema(BaseSchema):
    name = fields.String(required=True)
    time_zone = fields.String(required=True)
    working_days = fields.List(fields.Integer(), required=True)
    work_start = WallTime(required=True)
    work_end = WallTime(required=True)
    ping_retention_days = fields.Integer(required=True)
    default_template_id = fields.UUID(required=True, allow_none=True)
    updated_at = Timestamp(required=True)
    working_periods = fields.List(
        fields.Nested(PeriodSchema),
        required=True,
        metadata={"description": "The working hours from yesterday until 35 days from now."},
    )
    mapbox_token = fields.String(required=True, allow_none=True)

    def get_attribute(self, obj: Organization, attr: str, default: object) -> object:
        if attr == "working_periods":
            return list_upcoming_periods(obj)
        if attr == "mapbox_token":
            return current_app.config["MAPBOX_TOKEN"]
        return super().get_attribute(obj, attr, default)


class OrganizationChangesSchema(BaseSchema):
    name = Text(1, 120)
    time_zone = fields.String(validate=check_time_zone)
    working_days = fields.List(
        fields.Integer(strict=True, validate=validate.Range(1, 7)),
        validate=validate.Length(1, 7, error="Choose at least one day."),
        metadata={"description": "ISO weekdays: 1 is Monday."},
    )
    work_start = WallTime()
    work_end = WallTime(metadata={"description": "At or before workStart means the next day."})
    ping_retention_days = fields.Integer(
        strict=True,
        validate=validate.Range(1, MAX_RETENTION_DAYS, error="Enter {min} to {max} days."),
    )
    updated_at = Timestamp(required=True)


class TimeZoneListSchema(BaseSchema):
    items = fields.List(fields.String(), required=True)


def list_upcoming_periods(organization: Organization) -> list[Period]:
    now = get_current_time()
    return list_working_periods(
        organization, now - timedelta(days=1), now + WORKING_PERIODS_HORIZON
    )
