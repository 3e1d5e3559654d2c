from marshmallow import fields

from daymark.auth.links.models import LinkStatus
from daymark.schemas import BaseSchema, BoundedList, Text, Timestamp, create_list_schema
from daymark.users.management.invitations import InvitationOutcome
from daymark.users.models import Role
from daymark.users.schemas import MAX_NAME_LENGTH, UserSchema

MAX_INVITEE_COUNT = 500


class InviteeSchema(BaseSchema):
    # Not an EmailAddress: one mistyped address is reported without refusing the list.
    email = Text(1, 1000, required=True)
    name = Text(0, MAX_NAME_LENGTH, allow_none=True)


class InvitationRequestSchema(BaseSchema):
    invitees = BoundedList(
        fields.Nested(InviteeSchema),
        MAX_INVITEE_COUNT,
        min_length=1,
        required=True,
        error="Invite {min} to {max} people.",
    )
    role = fields.Enum(Role, by_value=True, load_default=Role.EMPLOYEE)


class InvitationResultSchema(BaseSchema):
    email = fields.String(required=True)
    outcome = fields.Enum(InvitationOutcome, by_value=True, required=True)


InvitationResultListSchema = create_list_schema(InvitationResultSchema)


class InvitationSchema(BaseSchema):
    status = fields.Enum(LinkStatus, by_value=True, required=True)
    expires_at = Timestamp(required=True, allow_none=True)


class UserSummarySchema(UserSchema):
    invitation = fields.Nested(InvitationSchema, required=True, allow_none=True)


class StateCountsSchema(BaseSchema):
    invited = fields.Integer(required=True, dump_default=0)
    active = fields.Integer(required=True, dump_default=0)
    deactivated = fields.Integer(required=True, dump_default=0)


class UserSummaryListSchema(BaseSchema):
    items = fields.List(fields.Nested(UserSummarySchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    state_counts = fields.Nested(StateCountsSchema, required=True)


class SessionSchema(BaseSchema):
    id = fields.UUID(required=True)
    platform = fields.String(required=True, allow_none=True)
    device_name = fields.String(required=True, allow_none=True)
    os_version = fields.String(required=True, allow_none=True)
    app_version = fields.String(required=True, allow_none=True)
    last_used_at = Timestamp(required=True)


class AccountSchema(UserSummarySchema):
    sessions = fields.List(fields.Nested(SessionSchema), required=True)
    open_visit_count = fields.Integer(required=True)
    series_count = fields.Integer(required=True)


class ReactivationSchema(BaseSchema):
    updated_at = Timestamp(required=True)


class UserChangeSchema(BaseSchema):
    updated_at = Timestamp(required=True)
    name = Text(1, MAX_NAME_LENGTH)
    role = fields.Enum(Role, by_value=True)


class DeactivationSchema(BaseSchema):
    updated_at = Timestamp(required=True)
    assignee_id = fields.UUID(
        allow_none=True, metadata={"description": "Takes over the open and recurring visits."}
    )


class AccountDeletionSchema(DeactivationSchema):
    should_cancel_visits = fields.Boolean(
        load_default=False, metadata={"description": "Needed for open visits without assigneeId."}
    )
