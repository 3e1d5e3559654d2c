"""Writes the rows that a visit's steps leave behind. The API would take minutes for this many."""

from datetime import datetime
from random import Random
from typing import Any

from daymark.checklists.models import ChecklistItem
from daymark.database import db
from daymark.geo import calculate_distance_m
from daymark.visits.models import EventKind, Visit, VisitEvent
from daymark.visits.steps.models import IncompleteReport, Submission, Verification, VisitConflict
from dev.server.seed.answers import create_answers
from dev.server.seed.catalog import list_photo_ids
from dev.server.seed.content import ADMIN
from dev.server.seed.shifts import MINUTE, Outcome, Stop
from dev.server.town import get_position, offset_position

SITE_RADIUS_M = 150
MISMATCH_REMARKS = {
    Outcome.MISMATCH: "The pin is wrong. They moved to Bridge Street.",
    Outcome.NO_FIX: "No signal in the basement.",
}


def add_event(stop: Stop, kind: EventKind, instant: datetime, **details: object) -> None:
    db.session.add(
        VisitEvent(
            visit_id=stop.id,
            user_id=ADMIN.id if kind == "cancelled" else stop.person.id,
            kind=kind,
            details=details,
            occurred_at=instant,
            received_at=instant,
        )
    )


def create_fix(stop: Stop) -> dict[str, Any]:
    if stop.outcome is Outcome.NO_FIX:
        return {}
    random = Random(stop.id.int)
    site = get_position(*stop.junction)
    east_m = 900 if stop.outcome is Outcome.MISMATCH else random.uniform(-45, 45)
    position = offset_position(site, east_m, north_m=random.uniform(-45, 45))
    distance_m = round(calculate_distance_m(*position, *site))
    return position._asdict() | {"accuracy_m": random.randint(6, 20), "distance_m": distance_m}


def record_arrival(visit: Visit, stop: Stop) -> None:
    site = get_position(*stop.junction)
    visit.status = "in_progress"
    visit.verified_at, visit.started_at = stop.arrival, stop.arrival + MINUTE
    visit.mismatch = stop.outcome in MISMATCH_REMARKS
    visit.location_unavailable = stop.outcome is Outcome.NO_FIX
    visit.is_mocked = stop.outcome is Outcome.MOCKED
    db.session.add(
        Verification(
            visit_id=visit.id,
            user_id=stop.person.id,
            **create_fix(stop),
            mismatch=visit.mismatch,
            mismatch_remark=MISMATCH_REMARKS.get(stop.outcome),
            is_mocked=visit.is_mocked,
            site_lat=site.lat,
            site_lng=site.lng,
            site_radius_m=SITE_RADIUS_M,
            verified_at=visit.verified_at,
            started_at=visit.started_at,
            received_at=stop.arrival,
        )
    )
    add_event(stop, "verified", visit.verified_at, mismatch=visit.mismatch)
    add_event(stop, "started", visit.started_at)


def record_submission(visit: Visit, stop: Stop, items: list[ChecklistItem]) -> None:
    visit.unexpected_answer = stop.outcome is Outcome.UNEXPECTED_ANSWER
    db.session.add(
        Submission(
            visit_id=visit.id,
            user_id=stop.person.id,
            answers=create_answers(items, stop),
            unexpected_answer=visit.unexpected_answer,
            submitted_at=stop.departure,
            received_at=stop.departure,
        )
    )
    add_event(stop, "submitted", stop.departure)
    if stop.outcome is Outcome.CONFLICT:
        record_conflict(visit, stop)
    else:
        visit.status, visit.completed_at = "completed", stop.departure


def record_conflict(visit: Visit, stop: Stop) -> None:
    """The admin cancelled the visit while the employee was completing it offline."""
    visit.status, visit.has_conflict = "cancelled", True
    add_event(stop, "cancelled", stop.arrival - 10 * MINUTE)
    db.session.add(
        VisitConflict(
            visit_id=visit.id, user_id=stop.person.id, kind="cancelled", created_at=stop.departure
        )
    )


def record_incomplete_report(visit: Visit, stop: Stop) -> None:
    visit.incomplete_reason = "site_closed"
    db.session.add(
        IncompleteReport(
            visit_id=visit.id,
            user_id=stop.person.id,
            reason="site_closed",
            note="Closed for stocktaking until tomorrow.",
            photo_key=list_photo_ids(stop.person)[0],
            reported_at=stop.arrival,
            received_at=stop.arrival,
        )
    )
    add_event(stop, "not_completed", stop.arrival, reason="site_closed")


def record_work(visit: Visit, stop: Stop, items: list[ChecklistItem], until: datetime) -> None:
    """Record the steps of `stop` that happen before `until` and that `visit` still lacks."""
    if stop.arrival + MINUTE > until or stop.outcome is Outcome.NOT_ATTENDED:
        return
    if stop.outcome is Outcome.INCOMPLETE:
        record_incomplete_report(visit, stop)
        return
    if visit.status == "planned":
        record_arrival(visit, stop)
    if stop.departure <= until:
        record_submission(visit, stop, items)
