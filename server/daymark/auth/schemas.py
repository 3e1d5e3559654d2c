from typing import Any

from marshmallow import fields, validate

from daymark.schemas import UNSTORABLE_CHARACTERS, BaseSchema, EmailAddress, Text
from daymark.users.schemas import UserSchema

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128


class Password(fields.String):
    """A password as it was typed. It is never trimmed."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return UNSTORABLE_CHARACTERS.sub("", super()._deserialize(value, attr, data, **kwargs))


class NewPassword(Password):
    def __init__(self, **kwargs: Any) -> None:
        has_valid_length = validate.Length(
            MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH, error="Use {min} to {max} characters."
        )
        super().__init__(validate=has_valid_length, **kwargs)


class DeviceSchema(BaseSchema):
    platform = fields.String(required=True, validate=validate.OneOf(["ios", "android", "web"]))
    name = Text(allow_none=True)
    os_version = Text(allow_none=True)
    app_version = Text(allow_none=True)


class LoginSchema(BaseSchema):
    email = EmailAddress(required=True)
    password = Password(required=True)
    device = fields.Nested(DeviceSchema)


class PasswordChangeSchema(BaseSchema):
    current_password = Password(required=True)
    new_password = NewPassword(required=True)


class RefreshTokenSchema(BaseSchema):
    refresh_token = fields.String(metadata={"description": "Browsers send a cookie instead."})


class TokensSchema(BaseSchema):
    access_token = fields.String(required=True)
    refresh_token = fields.String(
        metadata={"description": "Only at sign-in, and not when device.platform is web."}
    )
    user = fields.Nested(UserSchema, required=True)
