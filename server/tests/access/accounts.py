from tests.support.access import ADMIN, EVERYONE, SIGNED_IN, AccessRule

RULES = [
    AccessRule("POST /auth/forgot", EVERYONE),
    AccessRule("POST /auth/check-link", EVERYONE),
    AccessRule("POST /auth/reset", EVERYONE),
    AccessRule("POST /auth/accept-invitation", EVERYONE),
    AccessRule("POST /auth/password", SIGNED_IN),
    AccessRule("POST /auth/invite", ADMIN),
    AccessRule("GET /user-summaries", ADMIN),
    AccessRule("PUT /users/me/deletion-request", SIGNED_IN),
    AccessRule("DELETE /users/me/deletion-request", SIGNED_IN),
    AccessRule("PATCH /users/<uuid:user_id>", ADMIN),
    AccessRule("GET /users/<uuid:user_id>/account", ADMIN),
    AccessRule("POST /users/<uuid:user_id>/invitation", ADMIN),
    AccessRule("POST /users/<uuid:user_id>/deactivation", ADMIN),
    AccessRule("POST /users/<uuid:user_id>/reactivation", ADMIN),
    AccessRule("POST /users/<uuid:user_id>/deletion", ADMIN),
    AccessRule("DELETE /users/<uuid:user_id>/sessions/<uuid:session_id>", ADMIN),
]
