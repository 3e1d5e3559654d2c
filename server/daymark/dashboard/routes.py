from typing import Any

from daymark.api import ApiBlueprint
from daymark.dashboard import review_items, schemas, staff, summary
from daymark.organization.working_hours import Period
from daymark.pagination import Page
from daymark.permissions import get_current_user, require_admin
from daymark.schemas import create_list_schema

blueprint = ApiBlueprint("dashboard", __name__)


@blueprint.get("/dashboard")
@require_admin
@blueprint.arguments(schemas.DayQuerySchema, location="query")
@blueprint.response(200, schemas.DashboardSchema)
def get_dashboard(query: dict[str, Any]) -> dict[str, Any]:
    """Read a day's counts, progress by person and visits by hour."""
    return summary.get_summary(Period(query["start"], query["end"]))


@blueprint.get("/dashboard/active-staff")
@require_admin
@blueprint.arguments(schemas.ActiveStaffQuerySchema, location="query")
@blueprint.response(200, create_list_schema(schemas.StaffMemberSchema))
def list_active_staff(query: dict[str, Any]) -> Page:
    """List the employees with a ping, a visit step or an office log on a day."""
    return staff.list_active_staff(Period(query["start"], query["end"]), query)


@blueprint.get("/review-items")
@require_admin
@blueprint.arguments(schemas.ReviewItemQuerySchema, location="query")
@blueprint.response(200, schemas.ReviewItemListSchema)
def list_review_items(query: dict[str, Any]) -> dict[str, Any]:
    """List the visits with an unreviewed problem, and the requests for data deletion."""
    return review_items.list_review_items(query, get_current_user())


@blueprint.get("/review-items/counts")
@require_admin
@blueprint.response(200, schemas.ReviewItemCountsSchema)
def count_review_items() -> dict[str, Any]:
    """Count the review items, in total and by kind."""
    return review_items.count_review_items()
