"""Creates one record of every kind, for tests and benchmarks that call every route."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from daymark.auth.models import AuthSession
from daymark.clock import get_current_time
from daymark.database import db
from daymark.visits.models import Visit
from tests.factories.office_logs import OfficeLogFactory
from tests.factories.personal_tasks import TaskFactory
from tests.factories.photos import create_photo
from tests.factories.visits import VisitFactory
from tests.support.visit_steps import complete_visit


def create_records(employee, employee_client, admin_client):
    """Return the values of the API's path parameters. The records belong to `employee`."""
    completed_visit = VisitFactory(assignee=employee)
    series_body = {
        "siteIds": [completed_visit.site_id],
        "assigneeId": employee.id,
        "scheduledStart": (get_current_time() + timedelta(days=1)).isoformat(),
        "recurrence": {"frequency": "weekly"},
    }
    admin_client.post("/visit-series", json=series_body)
    series_visit = db.session.scalars(
        select(Visit).where(Visit.series_id.is_not(None)).order_by(Visit.scheduled_start).limit(1)
    ).one()
    return {
        "user_id": employee.id,
        "session_id": db.session.scalar(select(AuthSession.id).filter_by(user_id=employee.id)),
        "site_id": completed_visit.site_id,
        "template_id": completed_visit.template_id,
        "version": 1,
        "visit_id": series_visit.id,
        "completed_visit_id": completed_visit.id,
        "series_id": series_visit.series_id,
        "submission_id": UUID(complete_visit(employee_client, completed_visit).json["id"]),
        "photo_key": UUID(create_photo(employee)),
        "log_id": OfficeLogFactory(user_id=employee.id).id,
        "task_id": TaskFactory(user_id=employee.id).id,
    }
