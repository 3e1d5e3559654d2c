from typing import Any

from daymark.api import ApiBlueprint
from daymark.auth.links import service
from daymark.auth.links.models import LinkPurpose
from daymark.auth.links.schemas import (
    ConfirmationSchema,
    InvitationAcceptanceSchema,
    LinkCheckSchema,
    LinkSchema,
    PasswordResetSchema,
    ResetRequestSchema,
)
from daymark.auth.rate_limits import ADDRESS_LIMIT, RESET_MAIL_LIMIT, get_account_key, is_failure
from daymark.auth.responses import issue_first_tokens
from daymark.auth.schemas import TokensSchema
from daymark.auth.service import open_session, set_password
from daymark.extensions import limiter
from daymark.push.events import notify_change
from daymark.users.models import User

blueprint = ApiBlueprint("account_links", __name__)

limit_failed_codes = limiter.shared_limit(ADDRESS_LIMIT, scope="codes", deduct_when=is_failure)


@blueprint.post("/auth/forgot")
@limiter.limit(RESET_MAIL_LIMIT, key_func=get_account_key)
@limiter.limit(ADDRESS_LIMIT)
@blueprint.doc(security=[])
@blueprint.arguments(ResetRequestSchema)
@blueprint.response(200, ConfirmationSchema)
def request_password_reset(body: dict[str, str]) -> dict[str, str]:
    """Mail a reset link. The response is the same whether or not the account exists."""
    service.request_password_reset(body["email"])
    return {"message": "If this address has an account, a reset link is on its way."}


@blueprint.post("/auth/check-link")
@limit_failed_codes
@blueprint.doc(security=[])
@blueprint.arguments(LinkCheckSchema)
@blueprint.response(200, LinkSchema)
def check_link(body: dict[str, Any]) -> dict[str, Any]:
    """Describe a link without using it. The code is in the body to keep it out of proxy logs."""
    return service.describe_link(body["code"], body["purpose"])


@blueprint.post("/auth/reset")
@limit_failed_codes
@blueprint.doc(security=[])
@blueprint.arguments(PasswordResetSchema)
@blueprint.response(200, TokensSchema)
def reset_password(body: dict[str, Any]) -> dict[str, Any]:
    """Set a new password, revoke every session and open a new one."""
    user = service.redeem_link(body["code"], LinkPurpose.PASSWORD_RESET)
    return sign_in_with_new_password(user, body)


@blueprint.post("/auth/accept-invitation")
@limit_failed_codes
@blueprint.doc(security=[])
@blueprint.arguments(InvitationAcceptanceSchema)
@blueprint.response(200, TokensSchema)
def accept_invitation(body: dict[str, Any]) -> dict[str, Any]:
    """Set the first password, optionally correct the name, and open a session."""
    user = service.redeem_link(body["code"], LinkPurpose.INVITATION)
    user.name = body.get("name", user.name)
    return sign_in_with_new_password(user, body)


def sign_in_with_new_password(user: User, body: dict[str, Any]) -> dict[str, Any]:
    set_password(user, body["password"])
    notify_change("users")
    return issue_first_tokens(open_session(user, body.get("device", {})))
