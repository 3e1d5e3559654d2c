"""What a visit report says. Planning notes, access notes and coordinates stay internal."""

from dataclasses import dataclass
from datetime import datetime, tzinfo
from uuid import UUID

from daymark.checklists.models import ChecklistItem
from daymark.errors import ConflictError
from daymark.organization.service import get_organization
from daymark.reports.pdf.document import DANGER, SUCCESS, WARNING, Tone
from daymark.reports.wording import INCOMPLETE_REASON_LABELS
from daymark.visits.models import Visit
from daymark.visits.reading import describe_visit
from daymark.visits.steps.models import Answer, IncompleteReport, Submission, Verification


@dataclass(frozen=True)
class Callout:
    tone: Tone
    title: str
    text: str


@dataclass(frozen=True)
class VisitReport:
    visit_id: UUID
    organization_name: str
    time_zone: str
    site_name: str
    site_address: str
    date_text: str
    is_completed: bool
    # Values by label.
    details: dict[str, str]
    callouts: list[Callout]
    incomplete_photo_keys: list[str]
    checklist_name: str
    answers: list[tuple[ChecklistItem, Answer | None]]


@dataclass(frozen=True)
class TimeFormatter:
    zone: tzinfo
    clock_hours: int
    # Times on this instant's day are shown without a date.
    reference: datetime

    def format_date(self, instant: datetime) -> str:
        local_time = instant.astimezone(self.zone)
        return f"{local_time.day} {local_time:%B %Y}"

    def format_time(self, instant: datetime) -> str:
        local_time = instant.astimezone(self.zone)
        is_24_hour = self.clock_hours == 24
        text = f"{local_time:%H:%M}" if is_24_hour else f"{local_time:%I:%M %p}".removeprefix("0")
        date_text = self.format_date(instant)
        return text if date_text == self.format_date(self.reference) else f"{date_text}, {text}"


def format_distance(distance_m: float) -> str:
    return f"{distance_m:.0f} m" if round(distance_m) < 1000 else f"{distance_m / 1000:,.1f} km"


def format_duration(start: datetime, end: datetime) -> str:
    hours, minutes = divmod(round((end - start).total_seconds() / 60), 60)
    return f"{hours} h {minutes:02}" if hours else f"{minutes} min"


def join_lines(text: str) -> str:
    """Keep the text of a callout short enough for one page."""
    return " ".join(text.split())


def describe_verification(verification: Verification | None) -> Callout:
    if verification is None:
        return Callout(WARNING, "Location not verified", "No position was recorded for this visit.")
    if verification.distance_m is None or verification.accuracy_m is None:
        title, lines = "Location unavailable", ["The device couldn’t find its location."]
    else:
        title = "Location didn’t match" if verification.mismatch else "Location verified"
        lines = [
            f"On arrival the device was {format_distance(verification.distance_m)} from the site, "
            f"accurate to {format_distance(verification.accuracy_m)}. "
            f"The allowed radius was {format_distance(verification.site_radius_m)}."
        ]
    if verification.is_mocked:
        title = "Simulated location"
        lines.append("The device reported this position as simulated.")
    if verification.mismatch_remark:
        lines.append(f"Remark: {join_lines(verification.mismatch_remark)}")
    is_doubtful = verification.mismatch or verification.is_mocked
    return Callout(WARNING if is_doubtful else SUCCESS, title, "\n".join(lines))


def describe_incomplete_report(report: IncompleteReport) -> Callout:
    title = f"Not completed: {INCOMPLETE_REASON_LABELS[report.reason]}"
    return Callout(DANGER, title, join_lines(report.note or ""))


def pair_answers(
    items: list[ChecklistItem], submission: Submission
) -> list[tuple[ChecklistItem, Answer | None]]:
    answers_by_item_id = {answer["item_id"]: answer for answer in submission.answers}
    return [(item, answers_by_item_id.get(item["id"])) for item in items]


def load_visit_report(visit: Visit, clock_hours: int) -> VisitReport:
    """Describe the work of the visit's current assignee."""
    work = describe_visit(visit, visit.assignee)
    verification = work["verification"]
    submission = work["submission"] if visit.status == "completed" else None
    incomplete_report = work["incomplete_report"] if visit.incomplete_reason else None
    if submission:
        ended_at = submission.submitted_at
    elif incomplete_report:
        ended_at = incomplete_report.reported_at
    else:
        raise ConflictError("visit_unfinished", "The report is ready once the visit is finished.")

    organization = get_organization()
    formatter = TimeFormatter(organization.zone, clock_hours, visit.verified_at or ended_at)
    details = {
        "Visited by" if verification else "Assigned to": visit.assignee.name,
        "Date": formatter.format_date(formatter.reference),
        "Planned for": formatter.format_time(visit.scheduled_start),
    }
    if verification:
        details["Arrived"] = formatter.format_time(verification.verified_at)
    details["Completed" if submission else "Closed"] = formatter.format_time(ended_at)
    # A device's clock may have been set back during the visit.
    if verification and ended_at >= verification.verified_at:
        details["Time on site"] = format_duration(verification.verified_at, ended_at)

    callouts = [describe_verification(verification)]
    if incomplete_report:
        callouts.append(describe_incomplete_report(incomplete_report))
    photo_key = incomplete_report and incomplete_report.photo_key
    return VisitReport(
        visit_id=visit.id,
        organization_name=organization.name,
        time_zone=organization.time_zone.replace("_", " "),
        site_name=visit.site.name,
        site_address=visit.site.address,
        date_text=details["Date"],
        is_completed=submission is not None,
        details=details,
        callouts=callouts,
        incomplete_photo_keys=[str(photo_key)] if photo_key else [],
        checklist_name=visit.template.name,
        answers=pair_answers(visit.template.items, submission) if submission else [],
    )
