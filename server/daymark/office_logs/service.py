from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from daymark import personal_records
from daymark.clock import get_current_time
from daymark.errors import ConflictError, create_field_error
from daymark.office_logs.models import OfficeLog
from daymark.organization.service import get_organization
from daymark.pagination import Page, fetch_page
from daymark.push.events import notify_change

RESOURCE = "officeLogs"
# The length of the day on which daylight saving time ends.
LONGEST_DAY = timedelta(hours=25)


def list_office_logs(query: dict[str, Any]) -> Page:
    statement = select(OfficeLog).where(~OfficeLog.is_deleted)
    if "user_id" in query:
        statement = statement.where(OfficeLog.user_id == query["user_id"])
    if "range_start" in query:
        statement = statement.where(OfficeLog.start >= query["range_start"])
    if "range_end" in query:
        statement = statement.where(OfficeLog.start < query["range_end"])
    sort_columns = [OfficeLog.start, OfficeLog.id]
    return fetch_page(statement, sort_columns, cursor=query["cursor"], limit=query["limit"])


def create_office_log(values: dict[str, Any], user_id: UUID) -> OfficeLog:
    check_period(values["start"], values["end"])
    notify_change(RESOURCE, [user_id])
    sent_at = values.pop("sent_at", None)
    return personal_records.create_record(OfficeLog, values, user_id, sent_at=sent_at)


def update_office_log(
    log_id: UUID, changes: dict[str, Any], edited_at: datetime | None, user_id: UUID
) -> OfficeLog:
    log = personal_records.get_own_record(OfficeLog, log_id, user_id)
    if not log.is_deleted:
        check_editable(log, edited_at)
        if "start" in changes:
            check_period(changes["start"], changes["end"])
        personal_records.update_record(log, changes)
        notify_change(RESOURCE, [user_id])
    return log


def delete_office_log(log_id: UUID, edited_at: datetime | None, user_id: UUID) -> None:
    log = personal_records.find_own_record(OfficeLog, log_id, user_id)
    if log and not log.is_deleted:
        check_editable(log, edited_at)
        personal_records.delete_record(log, "description")
        notify_change(RESOURCE, [user_id])


def check_period(start: datetime, end: datetime) -> None:
    """A log must lie in one day, by the offsets that it came with or in the organization's zone."""
    if end <= start:
        raise create_field_error("end", "The end must be after the start.")
    # A log may end at midnight.
    last_instant = end - timedelta.resolution
    zone = get_organization().zone
    is_one_day = (
        start.date() == last_instant.date()
        or start.astimezone(zone).date() == last_instant.astimezone(zone).date()
    )
    if not is_one_day or end - start > LONGEST_DAY:
        raise create_field_error("end", "A log must end on the day that it starts.")


def check_editable(log: OfficeLog, edited_at: datetime | None) -> None:
    """An edit must be made on the log's day, however late it arrives."""
    zone = get_organization().zone
    edit_time = edited_at or get_current_time().astimezone(zone)
    if all(
        edit_time.astimezone(day_zone).date() > log.start.astimezone(day_zone).date()
        for day_zone in (zone, edit_time.tzinfo)
    ):
        raise ConflictError("office_log_locked", "A log can only be changed on its own day.")
