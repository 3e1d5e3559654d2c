from marshmallow import fields

from daymark.auth.links.models import LinkPurpose
from daymark.auth.schemas import DeviceSchema, NewPassword
from daymark.schemas import BaseSchema, EmailAddress, Text
from daymark.users.schemas import MAX_NAME_LENGTH


class ResetRequestSchema(BaseSchema):
    email = EmailAddress(required=True)


class ConfirmationSchema(BaseSchema):
    message = fields.String(required=True)


class LinkCheckSchema(BaseSchema):
    code = Text(required=True)
    purpose = fields.Enum(LinkPurpose, by_value=True, required=True)


class LinkSchema(BaseSchema):
    name = fields.String(required=True)
    email = fields.String(required=True)
    organization_name = fields.String(required=True)


class PasswordResetSchema(BaseSchema):
    code = Text(required=True)
    password = NewPassword(required=True)
    device = fields.Nested(DeviceSchema)


class InvitationAcceptanceSchema(PasswordResetSchema):
    name = Text(1, MAX_NAME_LENGTH)
