from tests.factories.locations import SharingPeriodFactory
from tests.support.access import ADMIN, OWNER_ONLY, SIGNED_IN, AccessRule


def arrange_sharing_period(owner):
    period = SharingPeriodFactory(user_id=owner.id)
    return {"path": f"/sharing-periods/{period.id}", "json": {"startedAt": "2027-01-11T09:00:00Z"}}


RULES = [
    AccessRule("PUT /sharing-periods/<uuid:period_id>", OWNER_ONLY, arrange_sharing_period),
    AccessRule("POST /pings", SIGNED_IN),
    AccessRule("GET /live", SIGNED_IN),
    AccessRule(
        "GET /users/<uuid:user_id>/path",
        ADMIN,
        lambda owner: {"path": f"/users/{owner.id}/path?date=2027-01-11"},
    ),
    AccessRule(
        "GET /users/<uuid:user_id>/pings",
        ADMIN,
        lambda owner: {"path": f"/users/{owner.id}/pings?date=2027-01-11"},
    ),
]
