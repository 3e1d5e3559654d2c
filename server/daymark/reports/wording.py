"""The users' words for stored values, shared by the exports and the PDF."""

from typing import Any

from daymark.checklists.models import ChecklistItem

STATUS_LABELS = {
    "planned": "Planned",
    "verified": "Verified",
    "in_progress": "In progress",
    "completed": "Completed",
    "cancelled": "Cancelled",
    "missed": "Missed",
    "not_completed": "Not completed",
}
INCOMPLETE_REASON_LABELS = {
    "site_closed": "Site closed",
    "no_access": "No access",
    "contact_unavailable": "Contact not there",
    "unsafe": "Not safe",
    "out_of_time": "Out of time",
    "other": "Something else",
}


def format_boolean(value: bool) -> str:
    return "Yes" if value else "No"


def format_number(value: float) -> str:
    return str(value).removesuffix(".0")


def format_answer_value(item: ChecklistItem, value: Any) -> str:
    if item["type"] == "bool":
        return format_boolean(value)
    if item["type"] == "number":
        return f"{format_number(value)} {item['unit'] or ''}".rstrip()
    return str(value)
