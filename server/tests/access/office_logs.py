from tests.factories.office_logs import OfficeLogFactory
from tests.support.access import ADMIN, OWNER_ONLY, SIGNED_IN, AccessRule


def arrange_log(owner):
    return {"path": f"/office-logs/{OfficeLogFactory(user_id=owner.id).id}", "json": {}}


RULES = [
    AccessRule(
        "GET /office-logs", ADMIN, lambda owner: {"path": f"/office-logs?userId={owner.id}"}
    ),
    AccessRule("POST /office-logs", SIGNED_IN),
    AccessRule("PATCH /office-logs/<uuid:log_id>", OWNER_ONLY, arrange_log),
    AccessRule("DELETE /office-logs/<uuid:log_id>", OWNER_ONLY, arrange_log),
]
