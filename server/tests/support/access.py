"""Declares who may call a route. Each module of `tests/access/` has a `RULES` list of these."""

from collections.abc import Callable
from dataclasses import dataclass

EVERYONE = frozenset({"anonymous", "other_employee", "admin"})
SIGNED_IN = frozenset({"other_employee", "admin"})
ADMIN = frozenset({"admin"})
OWNER_ONLY = frozenset()


@dataclass(frozen=True)
class AccessRule:
    # The method and the Flask rule without the prefix: "GET /visits/<uuid:visit_id>".
    route: str
    allowed_callers: frozenset[str]
    # For a route on one person's record: takes the owner, creates the record, and returns the
    # request as {"path": ..., "json": ...}. Without it, the request has random IDs and no body.
    arrange: Callable | None = None
