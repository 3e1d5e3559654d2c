from marshmallow import fields

from daymark.pagination import PageQuerySchema
from daymark.schemas import BaseSchema, Text, Timestamp, create_list_schema
from daymark.users.models import Role, UserState

MAX_NAME_LENGTH = 120


class UserSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    email = fields.String(required=True)
    role = fields.Enum(Role, by_value=True, required=True)
    active = fields.Boolean(required=True)
    state = fields.Enum(UserState, by_value=True, required=True)
    deletion_requested_at = Timestamp(required=True, allow_none=True)
    last_seen_at = Timestamp(required=True, allow_none=True)
    created_at = Timestamp(required=True)
    updated_at = Timestamp(required=True)


UserListSchema = create_list_schema(UserSchema)


class UserQuerySchema(PageQuerySchema):
    search = Text()
    role = fields.Enum(Role, by_value=True)
    active = fields.Boolean()
    state = fields.Enum(UserState, by_value=True)
