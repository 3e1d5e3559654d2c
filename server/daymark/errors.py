"""Errors that the API returns as `{code, message, fields}`.

`message` and the values of `fields` are shown to users.
"""

from collections.abc import Mapping


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, message: str, fields: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = dict(fields or {})


class UnauthorizedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(401, code, message)


class ForbiddenError(ApiError):
    def __init__(self, message: str = "You don’t have access to this.") -> None:
        super().__init__(403, "forbidden", message)


class NotFoundError(ApiError):
    def __init__(self, message: str = "This no longer exists.") -> None:
        super().__init__(404, "not_found", message)


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(409, code, message)


class InvalidInputError(ApiError):
    def __init__(self, message: str, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(422, "invalid_input", message, fields)


def create_field_error(field_name: str, message: str) -> InvalidInputError:
    return InvalidInputError(message, {field_name: message})
