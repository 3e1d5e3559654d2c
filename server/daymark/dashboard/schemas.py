from typing import get_args

from marshmallow import fields, validate

from daymark.checklists.schemas import ChecklistItemSchema
from daymark.pagination import PageQuerySchema
from daymark.schemas import BaseSchema, Text, Timestamp
from daymark.visits.input_schemas import PeriodQuerySchema, ReviewKindField
from daymark.visits.schemas import VisitRowSchema
from daymark.visits.steps.models import ConflictKind
from daymark.visits.steps.schemas import IncompleteReportSchema, VerificationSchema


class DayQuerySchema(PeriodQuerySchema):
    # The day on which daylight saving ends is longer than 24 hours.
    max_day_count = 2


class ActiveStaffQuerySchema(DayQuerySchema, PageQuerySchema):
    search = Text(load_default="")


class ReviewItemQuerySchema(PageQuerySchema):
    kind = ReviewKindField(load_default=None)


class DashboardCountsSchema(BaseSchema):
    total = fields.Integer(required=True, metadata={"description": "All but cancelled visits."})
    planned = fields.Integer(required=True, metadata={"description": "Includes verified visits."})
    late = fields.Integer(required=True)
    missed = fields.Integer(required=True)
    in_progress = fields.Integer(required=True)
    earliest_started_at = Timestamp(
        required=True, allow_none=True, metadata={"description": "Of the visits in progress."}
    )
    completed = fields.Integer(required=True)
    mismatches = fields.Integer(required=True)
    unreviewed_mismatches = fields.Integer(required=True)
    active_staff = fields.Integer(required=True)
    staff = fields.Integer(required=True)


class PersonProgressSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    name = fields.String(required=True)
    completed = fields.Integer(required=True)
    total = fields.Integer(required=True)


class HourCountsSchema(BaseSchema):
    start = Timestamp(required=True)
    completed = fields.Integer(required=True)
    not_completed = fields.Integer(required=True)
    open = fields.Integer(required=True)


class SetupStateSchema(BaseSchema):
    has_site = fields.Boolean(required=True)
    has_template = fields.Boolean(required=True)
    has_employee = fields.Boolean(required=True)
    has_visit = fields.Boolean(required=True)


class DashboardSchema(BaseSchema):
    counts = fields.Nested(DashboardCountsSchema, required=True)
    progress = fields.List(fields.Nested(PersonProgressSchema), required=True)
    hours = fields.List(fields.Nested(HourCountsSchema), required=True)
    setup = fields.Nested(SetupStateSchema, required=True)


class StaffMemberSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)


class DeletionRequestSchema(StaffMemberSchema):
    deletion_requested_at = Timestamp(required=True)


class UnexpectedAnswerSchema(BaseSchema):
    item = fields.Nested(ChecklistItemSchema, required=True)
    value = fields.Raw(required=True)


class ReviewItemSchema(VisitRowSchema):
    """A visit with its unreviewed problems and the work that explains them."""

    kinds = fields.List(ReviewKindField(), required=True)
    occurred_at = Timestamp(required=True)
    verification = fields.Nested(VerificationSchema, allow_none=True)
    incomplete_report = fields.Nested(IncompleteReportSchema, allow_none=True)
    unexpected_answers = fields.List(fields.Nested(UnexpectedAnswerSchema))
    conflict_kind = fields.String(
        allow_none=True, validate=validate.OneOf([*get_args(ConflictKind), None])
    )
    conflict_user_name = fields.String(allow_none=True)


class ReviewItemListSchema(BaseSchema):
    items = fields.List(fields.Nested(ReviewItemSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    deletion_requests = fields.List(fields.Nested(DeletionRequestSchema), required=True)


class ReviewItemCountsSchema(BaseSchema):
    total_count = fields.Integer(required=True)
    kind_counts = fields.Dict(keys=ReviewKindField(), values=fields.Integer(), required=True)
