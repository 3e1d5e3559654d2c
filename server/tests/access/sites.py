from tests.support.access import ADMIN, SIGNED_IN, AccessRule

RULES = [
    AccessRule("GET /sites", SIGNED_IN),
    AccessRule("POST /sites", ADMIN),
    AccessRule("GET /sites/<uuid:site_id>", SIGNED_IN),
    AccessRule("PATCH /sites/<uuid:site_id>", ADMIN),
    AccessRule("GET /site-summaries", ADMIN),
    AccessRule("GET /site-pins", ADMIN),
    AccessRule("POST /site-imports", ADMIN),
    AccessRule("POST /site-imports/preview", ADMIN),
    AccessRule("GET /site-imports/example", ADMIN),
]
