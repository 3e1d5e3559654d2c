from tests.factories.visits import SubmissionFactory
from tests.support.access import ADMIN, AccessRule


def arrange_report(owner):
    return {"path": f"/visits/{SubmissionFactory(visit__assignee=owner).visit_id}/report"}


RULES = [
    AccessRule("GET /reports/summary", ADMIN),
    AccessRule("GET /reports/people", ADMIN),
    AccessRule("GET /reports/sites", ADMIN),
    AccessRule("GET /reports/distances", ADMIN),
    AccessRule("GET /exports/visits", ADMIN),
    AccessRule("GET /exports/answers", ADMIN),
    AccessRule("GET /exports/distances", ADMIN),
    AccessRule("GET /visits/<uuid:visit_id>/report", ADMIN, arrange_report),
]
