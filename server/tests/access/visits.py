from tests.factories.photos import create_photo
from tests.factories.visits import SubmissionFactory, VisitFactory
from tests.support.access import ADMIN, OWNER_ONLY, SIGNED_IN, AccessRule
from tests.support.visit_steps import STARTED_AT, build_report, build_submission, build_verification


def arrange_visit(path, build_body=lambda _visit: None):
    def arrange(owner):
        visit = VisitFactory(assignee=owner)
        return {"path": path.format(visit.id), "json": build_body(visit)}

    return arrange


RULES = [
    AccessRule("GET /agenda", ADMIN),
    AccessRule("GET /visits", SIGNED_IN),
    AccessRule("GET /visits/mine", SIGNED_IN),
    AccessRule("POST /visits", SIGNED_IN),
    AccessRule("POST /visits/batch", ADMIN),
    AccessRule("POST /visits/bulk-change", ADMIN),
    AccessRule("POST /visits/bulk-cancellation", ADMIN),
    AccessRule("GET /visits/<uuid:visit_id>", ADMIN, arrange_visit("/visits/{}")),
    AccessRule("PATCH /visits/<uuid:visit_id>", ADMIN),
    AccessRule("POST /visits/<uuid:visit_id>/cancellation", ADMIN),
    AccessRule("POST /visits/<uuid:visit_id>/review", ADMIN),
    AccessRule("POST /visits/<uuid:visit_id>/review/undo", ADMIN),
    AccessRule(
        "POST /visits/<uuid:visit_id>/verification",
        OWNER_ONLY,
        arrange_visit("/visits/{}/verification", build_verification),
    ),
    AccessRule(
        "POST /visits/<uuid:visit_id>/start",
        OWNER_ONLY,
        arrange_visit("/visits/{}/start", lambda _visit: {"startedAt": STARTED_AT}),
    ),
    AccessRule(
        "POST /visits/<uuid:visit_id>/incomplete-report",
        ADMIN,
        arrange_visit("/visits/{}/incomplete-report", lambda _visit: build_report()),
    ),
    AccessRule("POST /submissions", OWNER_ONLY, arrange_visit("/submissions", build_submission)),
    AccessRule(
        "GET /submissions/<uuid:submission_id>",
        ADMIN,
        lambda owner: {"path": f"/submissions/{SubmissionFactory(visit__assignee=owner).id}"},
    ),
    AccessRule(
        "GET /submissions", ADMIN, lambda owner: {"path": f"/submissions?userId={owner.id}"}
    ),
    AccessRule("POST /photos", SIGNED_IN),
    AccessRule(
        "GET /photos/<uuid:photo_key>",
        ADMIN,
        lambda owner: {"path": f"/photos/{create_photo(owner)}"},
    ),
    AccessRule("GET /visit-series", ADMIN),
    AccessRule("POST /visit-series", ADMIN),
    AccessRule("GET /visit-series/<uuid:series_id>", ADMIN),
    AccessRule("PATCH /visit-series/<uuid:series_id>", ADMIN),
    AccessRule("POST /visit-series/<uuid:series_id>/end", ADMIN),
]
