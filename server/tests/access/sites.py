from tests.support.access import ADMIN, SIGNED_IN, AccessRule

RULES = [
    AccessRule("GET /sites", SIGNED_IN),
    AccessRule("POST /sites", ADMIN),
    AccessRule("GET /sites/<uuid:site_id>", SIGNED_IN),
    AccessRule("PATCH /sites/<uuid:site_id>", ADMIN),
]
