from typing import Any, get_args

from marshmallow import ValidationError, fields, validate, validates_schema

from daymark.pagination import PageQuerySchema
from daymark.schemas import (
    BaseSchema,
    BoundedList,
    Latitude,
    Longitude,
    Text,
    Timestamp,
    create_list_schema,
)
from daymark.visits.steps.models import ConflictKind, IncompleteReason

MAX_NOTE_LENGTH = 500
MAX_PHOTOS_PER_ANSWER = 5
MAX_ANSWER_COUNT = 200


class UploadSchema(BaseSchema):
    """The base of every request that a device may have queued."""

    sent_at = Timestamp(load_default=None)


class VerificationInputSchema(UploadSchema):
    lat = Latitude(load_default=None)
    lng = Longitude(load_default=None)
    accuracy_m = fields.Float(load_default=None, validate=validate.Range(min=0))
    verified_at = Timestamp(required=True)
    mismatch_remark = Text(max_length=MAX_NOTE_LENGTH, load_default=None)
    is_mocked = fields.Boolean(load_default=False)
    site_version = fields.Integer(
        strict=True, load_default=None, validate=validate.Range(1, 2**31 - 1)
    )

    @validates_schema
    def check_fix(self, values: dict[str, Any], **_: Any) -> None:
        if len({values[name] is None for name in ("lat", "lng", "accuracy_m")}) > 1:
            raise ValidationError("Send lat, lng and accuracyM together, or none of them.", "lat")


class StartInputSchema(UploadSchema):
    started_at = Timestamp(required=True)


class IncompleteReportInputSchema(UploadSchema):
    reason = fields.String(required=True, validate=validate.OneOf(get_args(IncompleteReason)))
    note = Text(max_length=MAX_NOTE_LENGTH, load_default=None)
    photo_key = fields.UUID(load_default=None)
    reported_at = Timestamp(required=True)


class AnswerInputSchema(BaseSchema):
    item_id = Text(min_length=1, max_length=64, required=True)
    value = fields.Raw(
        allow_none=True,
        metadata={"description": "A boolean, a number, text, an option or a signature's SVG path."},
    )
    photo_keys = BoundedList(fields.UUID(), MAX_PHOTOS_PER_ANSWER)
    note = Text(max_length=MAX_NOTE_LENGTH, allow_none=True)


class SubmissionInputSchema(UploadSchema):
    id = fields.UUID(load_default=None)
    visit_id = fields.UUID(required=True)
    answers = BoundedList(fields.Nested(AnswerInputSchema), MAX_ANSWER_COUNT, required=True)
    submitted_at = Timestamp(required=True)


class VerificationSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)
    accuracy_m = fields.Float(allow_none=True)
    distance_m = fields.Integer(allow_none=True)
    mismatch = fields.Boolean(required=True)
    mismatch_remark = fields.String(allow_none=True)
    is_mocked = fields.Boolean()
    site_lat = fields.Float()
    site_lng = fields.Float()
    site_radius_m = fields.Integer()
    verified_at = Timestamp(required=True)
    started_at = Timestamp(allow_none=True)
    received_at = Timestamp()


class AnswerSchema(AnswerInputSchema):
    is_unexpected = fields.Boolean()


class SubmissionSchema(BaseSchema):
    id = fields.UUID(required=True)
    visit_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    answers = fields.List(fields.Nested(AnswerSchema), required=True)
    unexpected_answer = fields.Boolean()
    submitted_at = Timestamp(required=True)
    received_at = Timestamp()


SubmissionListSchema = create_list_schema(SubmissionSchema)


class SubmissionQuerySchema(PageQuerySchema):
    visit_id = fields.UUID()
    user_id = fields.UUID()


class IncompleteReportSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    reason = fields.String(required=True, validate=validate.OneOf(get_args(IncompleteReason)))
    note = fields.String(allow_none=True)
    photo_key = fields.UUID(allow_none=True)
    reported_at = Timestamp(required=True)
    received_at = Timestamp()


class VisitConflictSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    kind = fields.String(required=True, validate=validate.OneOf(get_args(ConflictKind)))
    created_at = Timestamp(required=True)
