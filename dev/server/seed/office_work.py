from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import select

from daymark.database import db
from daymark.office_logs.models import OfficeLog
from daymark.personal_tasks.models import PersonalTask
from dev.server.seed.content import (
    COMPLETED_TASKS,
    OFFICE_WORK,
    PENDING_TASKS,
    Person,
    create_seed_id,
)
from dev.server.seed.shifts import Shift

TASK_AGE = timedelta(days=6)


def seed_office_logs(shifts: Sequence[Shift], now: datetime) -> None:
    stored_ids = set(db.session.scalars(select(OfficeLog.id)))
    for stop in (stop for shift in shifts for stop in shift.stops):
        if stop.site is None and stop.departure <= now and stop.id not in stored_ids:
            title, description = OFFICE_WORK[stop.id.int % len(OFFICE_WORK)]
            db.session.add(
                OfficeLog(
                    id=stop.id,
                    user_id=stop.person.id,
                    title=title,
                    description=description,
                    start=stop.arrival,
                    end=stop.departure,
                )
            )


def seed_tasks(person: Person, today: date, now: datetime) -> None:
    if db.session.scalar(select(PersonalTask.id).where(PersonalTask.user_id == person.id)):
        return
    pending_values = [
        {"title": title, "due_date": None if days is None else today + timedelta(days=days)}
        for title, days in PENDING_TASKS
    ]
    completed_values = [
        {"title": title, "completed_at": now - timedelta(days=days)}
        for title, days in COMPLETED_TASKS
    ]
    for values in pending_values + completed_values:
        task_id = create_seed_id("task", person.name, values["title"])
        db.session.add(
            PersonalTask(id=task_id, user_id=person.id, created_at=now - TASK_AGE, **values)
        )
