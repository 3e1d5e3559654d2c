from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import Select, case, select

from daymark.checklists.models import ChecklistTemplateVersion
from daymark.database import db
from daymark.reports.date_range import DateRange
from daymark.reports.wording import INCOMPLETE_REASON_LABELS, STATUS_LABELS
from daymark.sites.models import Site
from daymark.users.models import User
from daymark.visits.filters import LATE_THRESHOLD, match_status
from daymark.visits.models import Visit
from daymark.visits.steps.models import IncompleteReport, Verification

BATCH_SIZE = 1000


def list_identifying_columns() -> dict[str, Any]:
    """Return the columns, by heading, with which the visit and answer exports begin."""
    status = case(
        (match_status("not_completed"), "not_completed"),
        (match_status("missed"), "missed"),
        else_=Visit.status,
    )
    return {
        "Planned start": Visit.scheduled_start,
        "Site": Site.name,
        "Site ID": Site.external_id,
        "Address": Site.address,
        "Person": User.name,
        "Status": case(STATUS_LABELS, value=status),
        "Checklist": ChecklistTemplateVersion.name,
        "Checklist version": Visit.template_version,
    }


def select_visits(date_range: DateRange, columns: Sequence[Any]) -> Select[Any]:
    """Select `columns` in batches from a server-side cursor. The caller joins `User`."""
    return (
        select(*columns)
        .select_from(Visit)
        .join(Visit.site)
        .join(Visit.template)
        .where(date_range.match_visits(), ~Visit.is_withdrawn)
        .order_by(Visit.scheduled_start, Visit.id)
        .execution_options(yield_per=BATCH_SIZE)
    )


def generate_visit_rows(date_range: DateRange) -> Iterator[Sequence[Any]]:
    is_verified = Visit.verified_at.is_not(None)
    columns = list_identifying_columns() | {
        "Planned minutes": Visit.duration_minutes,
        "Arrived": Visit.verified_at,
        "Started": Visit.started_at,
        "Completed": Visit.completed_at,
        "On time": Visit.verified_at <= Visit.scheduled_start + LATE_THRESHOLD,
        "Mismatch": case((is_verified, Visit.mismatch)),
        "Distance from site (m)": Verification.distance_m,
        "Accuracy (m)": Verification.accuracy_m,
        "Mismatch remark": Verification.mismatch_remark,
        "Simulated location": Verification.is_mocked,
        "Failed check": case((Visit.completed_at.is_not(None), Visit.unexpected_answer)),
        "Reason not completed": case(INCOMPLETE_REASON_LABELS, value=Visit.incomplete_reason),
        "Note on the reason": IncompleteReport.note,
        "Notes": Visit.notes,
        "Visit ID": Visit.id,
    }
    statement = (
        select_visits(date_range, list(columns.values()))
        .join(Visit.assignee)
        .outerjoin(
            Verification,
            (Verification.visit_id == Visit.id) & (Verification.user_id == Visit.assignee_id),
        )
        .outerjoin(
            IncompleteReport,
            (IncompleteReport.visit_id == Visit.id)
            & (IncompleteReport.user_id == Visit.incomplete_reported_by),
        )
    )
    yield list(columns)
    yield from db.session.execute(statement)
