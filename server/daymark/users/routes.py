import uuid
from typing import Any

from daymark.api import ApiBlueprint
from daymark.pagination import Page
from daymark.permissions import get_current_user, require_admin, require_user
from daymark.users import service
from daymark.users.management import deletion
from daymark.users.models import User
from daymark.users.schemas import UserListSchema, UserQuerySchema, UserSchema

blueprint = ApiBlueprint("users", __name__)


@blueprint.get("/users")
@require_admin
@blueprint.arguments(UserQuerySchema, location="query")
@blueprint.response(200, UserListSchema)
def list_users(query: dict[str, Any]) -> Page:
    """List users by name."""
    return service.list_users(query)


@blueprint.get("/users/me")
@require_user
@blueprint.response(200, UserSchema)
def get_own_user() -> User:
    """Read the signed-in user."""
    return get_current_user()


@blueprint.put("/users/me/deletion-request")
@require_user
@blueprint.response(200, UserSchema)
def request_deletion() -> User:
    """Ask the admins to delete the caller's account."""
    return deletion.set_deletion_request(get_current_user(), is_requested=True)


@blueprint.delete("/users/me/deletion-request")
@require_user
@blueprint.response(200, UserSchema)
def withdraw_deletion_request() -> User:
    """Withdraw the caller's deletion request."""
    return deletion.set_deletion_request(get_current_user(), is_requested=False)


@blueprint.get("/users/<uuid:user_id>")
@require_admin
@blueprint.response(200, UserSchema)
def get_user(user_id: uuid.UUID) -> User:
    """Read a user."""
    return service.get_user(user_id)
