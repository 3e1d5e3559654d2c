from tests.support.access import ADMIN, AccessRule

RULES = [
    AccessRule("GET /dashboard", ADMIN),
    AccessRule("GET /dashboard/active-staff", ADMIN),
    AccessRule("GET /review-items", ADMIN),
    AccessRule("GET /review-items/counts", ADMIN),
]
