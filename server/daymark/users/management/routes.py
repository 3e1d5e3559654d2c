import uuid
from typing import Any

from daymark.api import ApiBlueprint
from daymark.permissions import get_current_user, require_admin
from daymark.users.management import deletion, invitations, lifecycle, schemas, summaries
from daymark.users.models import User
from daymark.users.schemas import UserQuerySchema, UserSchema
from daymark.users.service import get_user
from daymark.visits.bulk import BulkResult
from daymark.visits.schemas import BulkResultSchema

blueprint = ApiBlueprint("user_management", __name__)


@blueprint.post("/auth/invite")
@require_admin
@blueprint.arguments(schemas.InvitationRequestSchema)
@blueprint.response(200, schemas.InvitationResultListSchema)
def invite_people(body: dict[str, Any]) -> dict[str, Any]:
    """Create an account and mail an invitation for each new address of the organization."""
    return {"items": invitations.invite_people(body["invitees"], body["role"], get_current_user())}


@blueprint.post("/users/<uuid:user_id>/invitation")
@require_admin
@blueprint.response(204)
def resend_invitation(user_id: uuid.UUID) -> None:
    """Mail a new invitation and revoke the earlier link."""
    invitations.resend_invitation(get_user(user_id), get_current_user())


@blueprint.get("/user-summaries")
@require_admin
@blueprint.arguments(UserQuerySchema, location="query")
@blueprint.response(200, schemas.UserSummaryListSchema)
def list_user_summaries(query: dict[str, Any]) -> dict[str, Any]:
    """List users with their invitations. `stateCounts` follows only `search` and `role`."""
    return summaries.list_user_summaries(query)


@blueprint.get("/users/<uuid:user_id>/account")
@require_admin
@blueprint.response(200, schemas.AccountSchema)
def get_account(user_id: uuid.UUID) -> dict[str, Any]:
    """Read a user with their invitation, open sessions and counts of remaining visits."""
    return summaries.describe_account(get_user(user_id))


@blueprint.patch("/users/<uuid:user_id>")
@require_admin
@blueprint.arguments(schemas.UserChangeSchema)
@blueprint.response(200, UserSchema)
def update_user(body: dict[str, Any], user_id: uuid.UUID) -> User:
    """Change a user's name or role."""
    return lifecycle.update_user(get_user(user_id), body)


@blueprint.post("/users/<uuid:user_id>/deactivation")
@require_admin
@blueprint.arguments(schemas.DeactivationSchema)
@blueprint.response(200, BulkResultSchema)
def deactivate_user(body: dict[str, Any], user_id: uuid.UUID) -> BulkResult:
    """End a user's access. The result describes the reassignment of their visits."""
    return lifecycle.deactivate_user(
        get_user(user_id), body["updated_at"], body.get("assignee_id"), get_current_user()
    )


@blueprint.post("/users/<uuid:user_id>/reactivation")
@require_admin
@blueprint.arguments(schemas.ReactivationSchema)
@blueprint.response(200, UserSchema)
def reactivate_user(body: dict[str, Any], user_id: uuid.UUID) -> User:
    """Let a deactivated user sign in again."""
    return lifecycle.reactivate_user(get_user(user_id), body["updated_at"])


@blueprint.post("/users/<uuid:user_id>/deletion")
@require_admin
@blueprint.arguments(schemas.AccountDeletionSchema)
@blueprint.response(200, BulkResultSchema)
def delete_user(body: dict[str, Any], user_id: uuid.UUID) -> BulkResult:
    """Delete an account or revoke an invitation. The result describes the open visits' change."""
    return deletion.delete_user(get_user(user_id), body, get_current_user())


@blueprint.delete("/users/<uuid:user_id>/sessions/<uuid:session_id>")
@require_admin
@blueprint.response(204)
def sign_out_device(user_id: uuid.UUID, session_id: uuid.UUID) -> None:
    """Revoke one session. Succeeds also when it has already ended."""
    lifecycle.sign_out_device(get_user(user_id), session_id)
