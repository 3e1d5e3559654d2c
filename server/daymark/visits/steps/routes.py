from typing import Any
from uuid import UUID

from daymark.api import ApiBlueprint
from daymark.pagination import Page
from daymark.permissions import check_owner_or_admin, get_current_user, require_user
from daymark.visits.access import check_participant, check_participant_or_admin, lock_visit
from daymark.visits.models import Visit
from daymark.visits.reading import Description, describe_visit
from daymark.visits.schemas import SubmissionResultSchema, VisitSchema
from daymark.visits.steps import schemas, service
from daymark.visits.steps.models import Submission

blueprint = ApiBlueprint("visit_steps", __name__)


def lock_own_visit(visit_id: UUID) -> Visit:
    visit = lock_visit(visit_id)
    check_participant(visit, get_current_user())
    return visit


@blueprint.post("/visits/<uuid:visit_id>/verification")
@require_user
@blueprint.arguments(schemas.VerificationInputSchema)
@blueprint.response(200, VisitSchema)
def verify_visit(values: dict[str, Any], visit_id: UUID) -> Description:
    """Store the caller's position on arrival. A mismatch, or no position, needs a remark."""
    visit = lock_own_visit(visit_id)
    service.verify_visit(visit, values, get_current_user())
    return describe_visit(visit, get_current_user())


@blueprint.post("/visits/<uuid:visit_id>/start")
@require_user
@blueprint.arguments(schemas.StartInputSchema)
@blueprint.response(200, VisitSchema)
def start_visit(values: dict[str, Any], visit_id: UUID) -> Description:
    """Start a visit that the caller has verified."""
    visit = lock_own_visit(visit_id)
    service.start_visit(visit, values, get_current_user())
    return describe_visit(visit, get_current_user())


@blueprint.post("/visits/<uuid:visit_id>/incomplete-report")
@require_user
@blueprint.arguments(schemas.IncompleteReportInputSchema)
@blueprint.response(200, VisitSchema)
def report_incomplete(values: dict[str, Any], visit_id: UUID) -> Description:
    """Report that an unfinished visit cannot be completed."""
    visit = lock_visit(visit_id)
    check_participant_or_admin(visit, get_current_user())
    service.report_incomplete(visit, values, get_current_user())
    return describe_visit(visit, get_current_user())


@blueprint.post("/submissions")
@require_user
@blueprint.arguments(schemas.SubmissionInputSchema)
@blueprint.response(201, SubmissionResultSchema)
def submit_checklist(values: dict[str, Any]) -> Description:
    """Submit the checklist of a visit that the caller has started."""
    visit = lock_own_visit(values["visit_id"])
    submission = service.submit_checklist(visit, values, get_current_user())
    columns = {column.name: getattr(submission, column.name) for column in Submission.__table__.c}
    return columns | {"visit": describe_visit(visit, get_current_user())}


@blueprint.get("/submissions")
@require_user
@blueprint.arguments(schemas.SubmissionQuerySchema, location="query")
@blueprint.response(200, schemas.SubmissionListSchema)
def list_submissions(query: dict[str, Any]) -> Page:
    """List submissions, last received first: everyone's for an admin, otherwise the caller's."""
    user = get_current_user()
    if not user.is_admin:
        check_owner_or_admin(query.setdefault("user_id", user.id))
    return service.list_submissions(query)


@blueprint.get("/submissions/<uuid:submission_id>")
@require_user
@blueprint.response(200, schemas.SubmissionSchema)
def get_submission(submission_id: UUID) -> Submission:
    """Read a submission."""
    submission = service.get_submission(submission_id)
    check_owner_or_admin(submission.user_id)
    return submission
