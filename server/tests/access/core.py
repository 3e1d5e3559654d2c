from tests.support.access import ADMIN, EVERYONE, SIGNED_IN, AccessRule

RULES = [
    AccessRule("GET /health", EVERYONE),
    AccessRule("POST /auth/login", EVERYONE),
    AccessRule("POST /auth/logout", EVERYONE),
    # Only a refresh token opens this route; tests/auth/test_sessions.py covers that.
    AccessRule("POST /auth/refresh", frozenset()),
    AccessRule("GET /organization", SIGNED_IN),
    AccessRule("PATCH /organization", ADMIN),
    AccessRule("GET /organization/time-zones", ADMIN),
    AccessRule("GET /users", ADMIN),
    AccessRule("GET /users/me", SIGNED_IN),
    AccessRule("GET /users/<uuid:user_id>", ADMIN),
]
