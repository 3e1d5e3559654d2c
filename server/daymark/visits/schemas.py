"""Response schemas. The request schemas are in `input_schemas.py`."""

from typing import get_args

from marshmallow import fields, validate

from daymark.schemas import BaseSchema, Timestamp
from daymark.sites.schemas import SiteSchema
from daymark.visits.input_schemas import BulkChangeItemSchema, ReviewKindField
from daymark.visits.models import EventKind, VisitStatus
from daymark.visits.series.schemas import VisitSeriesSchema
from daymark.visits.steps.schemas import (
    IncompleteReportSchema,
    SubmissionSchema,
    VerificationSchema,
    VisitConflictSchema,
)


class AgendaVisitSchema(BaseSchema):
    id = fields.UUID(required=True)
    site_name = fields.String()
    scheduled_start = Timestamp(required=True)
    duration_minutes = fields.Integer(required=True)
    status = fields.String(required=True, validate=validate.OneOf(get_args(VisitStatus)))
    mismatch = fields.Boolean()
    is_missed = fields.Boolean()
    incomplete_reason = fields.String(allow_none=True)
    series_id = fields.UUID(allow_none=True)
    updated_at = Timestamp(required=True)


class AgendaPersonSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    active = fields.Boolean(required=True)
    visits = fields.List(fields.Nested(AgendaVisitSchema), required=True)


class AgendaSchema(BaseSchema):
    items = fields.List(fields.Nested(AgendaPersonSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    person_count = fields.Integer(required=True)


class VisitRowSchema(AgendaVisitSchema):
    site_id = fields.UUID(required=True)
    site_address = fields.String()
    site_lat = fields.Float()
    site_lng = fields.Float()
    assignee_id = fields.UUID(required=True)
    assignee_name = fields.String()
    notes = fields.String(allow_none=True)
    template_id = fields.UUID(required=True)
    template_version = fields.Integer(required=True)
    template_name = fields.String()
    verified_at = Timestamp(allow_none=True)
    started_at = Timestamp(allow_none=True)
    completed_at = Timestamp(allow_none=True)
    location_unavailable = fields.Boolean()
    is_mocked = fields.Boolean()
    unexpected_answer = fields.Boolean()
    has_conflict = fields.Boolean()
    follow_up_of_id = fields.UUID(allow_none=True)
    replaced_by_id = fields.UUID(allow_none=True)
    created_by = fields.UUID()


class LastVisitSchema(BaseSchema):
    id = fields.UUID(required=True)
    completed_at = Timestamp(required=True)
    unexpected_answer = fields.Boolean(required=True)


class VisitSchema(VisitRowSchema):
    """A visit with one person's work: the caller's own or, for an admin, the assignee's."""

    site = fields.Nested(SiteSchema, required=True)
    verify_lat = fields.Float(allow_none=True)
    verify_lng = fields.Float(allow_none=True)
    verify_distance_m = fields.Integer(allow_none=True)
    mismatch_remark = fields.String(allow_none=True)
    verification = fields.Nested(VerificationSchema, allow_none=True)
    submission = fields.Nested(SubmissionSchema, allow_none=True)
    incomplete_report = fields.Nested(IncompleteReportSchema, allow_none=True)
    conflict = fields.Nested(VisitConflictSchema, allow_none=True)
    last_visit = fields.Nested(LastVisitSchema, allow_none=True)


class VisitEventSchema(BaseSchema):
    kind = fields.String(required=True, validate=validate.OneOf(get_args(EventKind)))
    user_id = fields.UUID(required=True)
    user_name = fields.String(required=True)
    occurred_at = Timestamp(required=True)
    received_at = Timestamp(required=True)
    clock_difference_seconds = fields.Integer(
        allow_none=True,
        metadata={"description": "receivedAt minus sentAt, when that exceeds 5 minutes."},
    )
    details = fields.Dict(required=True)


class VisitDetailSchema(VisitSchema):
    """The lists hold everyone's work for an admin, and the caller's own for an employee."""

    history = fields.List(fields.Nested(VisitEventSchema))
    verifications = fields.List(fields.Nested(VerificationSchema))
    submissions = fields.List(fields.Nested(SubmissionSchema))
    incomplete_reports = fields.List(fields.Nested(IncompleteReportSchema))
    conflicts = fields.List(fields.Nested(VisitConflictSchema))
    series = fields.Nested(VisitSeriesSchema, allow_none=True)
    follow_up_id = fields.UUID(allow_none=True)
    review_kinds = fields.List(
        ReviewKindField(), metadata={"description": "The problems that await an admin's review."}
    )


class SubmissionResultSchema(SubmissionSchema):
    visit = fields.Nested(VisitSchema, required=True)


class BulkFailureSchema(BaseSchema):
    id = fields.UUID(required=True)
    site_name = fields.String(required=True, allow_none=True)
    scheduled_start = Timestamp(required=True, allow_none=True)
    code = fields.String(required=True)
    message = fields.String(required=True)


class BulkResultSchema(BaseSchema):
    changed_ids = fields.List(fields.UUID(), required=True)
    failures = fields.List(fields.Nested(BulkFailureSchema), required=True)
    undo = fields.List(
        fields.Nested(BulkChangeItemSchema),
        metadata={"description": "Post as `visits` to /visits/bulk-change to reverse the change."},
    )
