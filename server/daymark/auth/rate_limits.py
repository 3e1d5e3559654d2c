import hashlib

from flask import Response, request

from daymark.schemas import clean_text

ACCOUNT_LIMIT = "10 per 15 minutes"
# Every request counts, because each one sends a message.
RESET_MAIL_LIMIT = "5 per 15 minutes"
# A whole office shares one address.
ADDRESS_LIMIT = "500 per 15 minutes"


def get_account_key() -> str:
    """Return the rate-limit key for the `email` in the body, which is not yet validated."""
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return hashlib.sha256(clean_text(str(email)).lower().encode()).hexdigest()


def is_failure(response: Response) -> bool:
    return 400 <= response.status_code < 429
