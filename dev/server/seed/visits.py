"""Creates the planned visits and brings them up to date. A developer's own changes are kept."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import or_, select, update

from daymark.database import db
from daymark.visits.models import Visit, VisitEvent
from daymark.visits.series.models import VisitSeries
from dev.server.seed.catalog import get_template_id, get_template_items
from dev.server.seed.content import (
    ADMIN,
    FIRST_EMPLOYEE,
    SITES,
    TEAM,
    TEMPLATE_ITEMS,
    VISIT_NOTES,
    TownSite,
    create_seed_id,
)
from dev.server.seed.field_work import record_work
from dev.server.seed.progress import get_work_cutoff
from dev.server.seed.shifts import MINUTE, Shift

# Stored in `request_digest`, which distinguishes these visits from a developer's own.
SEED_DIGEST = "seed"
NOTE_PROBABILITY = 0.3
PLANNING_LEAD = timedelta(days=6)
SERIES_IDS = [create_seed_id("series", index) for index in range(3)]


def load_seeded_visits() -> dict[UUID, Visit]:
    visits = db.session.scalars(select(Visit).where(Visit.request_digest == SEED_DIGEST))
    return {visit.id: visit for visit in visits}


def add_visit(
    visit_id: UUID, assignee_id: UUID, site: TownSite, start: datetime, now: datetime
) -> Visit:
    random = Random(visit_id.int)
    visit = Visit(
        id=visit_id,
        site_id=site.id,
        assignee_id=assignee_id,
        scheduled_start=start,
        notes=random.choice(VISIT_NOTES) if random.random() < NOTE_PROBABILITY else None,
        template_id=get_template_id(site.template_name),
        template_version=1,
        status="planned",
        request_digest=SEED_DIGEST,
        created_by=ADMIN.id,
        created_at=min(start - PLANNING_LEAD, now),
    )
    db.session.add(visit)
    return visit


def seed_visits(shifts: Sequence[Shift], visits: dict[UUID, Visit], now: datetime) -> None:
    edited_ids = set(
        db.session.scalars(select(VisitEvent.visit_id).where(VisitEvent.user_id == ADMIN.id))
    )
    pending_work = []
    for shift in shifts:
        # A visit that the developer has begun as the first employee stays as it is.
        statuses = ("planned",) if shift.person == FIRST_EMPLOYEE else ("planned", "in_progress")
        for stop in shift.stops:
            if stop.site is None or stop.id in edited_ids:
                continue
            visit = visits.get(stop.id) or add_visit(
                stop.id, stop.person.id, stop.site, stop.scheduled_start, now
            )
            if visit.status in statuses and visit.incomplete_reason is None:
                visit.scheduled_start = stop.scheduled_start
                visit.duration_minutes = stop.duration_minutes
                pending_work.append((visit, stop, stop.site, get_work_cutoff(shift, now)))
    db.session.flush()

    items_by_template = {name: get_template_items(name) for name in TEMPLATE_ITEMS}
    for visit, stop, site, cutoff in pending_work:
        record_work(visit, stop, items_by_template[site.template_name], cutoff)
    db.session.flush()


def ensure_next_visit(now: datetime, day_start: datetime, day_end: datetime) -> None:
    """Leave the first employee a planned visit today that is not late."""
    start = now.replace(second=0, microsecond=0) + (15 - now.minute % 15) * MINUTE
    start = min(start, day_end - MINUTE)
    visit = db.session.scalar(
        select(Visit)
        .where(Visit.assignee_id == FIRST_EMPLOYEE.id, Visit.request_digest == SEED_DIGEST)
        .where(Visit.status == "planned", Visit.is_open)
        .where(Visit.scheduled_start >= day_start, Visit.scheduled_start < day_end)
        .order_by(Visit.scheduled_start)
    )
    if visit is None:
        add_visit(create_seed_id("visit", now), FIRST_EMPLOYEE.id, SITES[0], start, now)
    elif visit.scheduled_start < now:
        visit.scheduled_start, visit.duration_minutes = start, 30


def seed_series(today: date) -> None:
    """Create weekly series. The periodic job generates their visits."""
    for index, series_id in enumerate(SERIES_IDS):
        if db.session.get(VisitSeries, series_id) is None:
            db.session.add(
                VisitSeries(
                    id=series_id,
                    site_id=SITES[index].id,
                    assignee_id=TEAM[index].id,
                    template_id=get_template_id(SITES[index].template_name),
                    start_time=time(16),
                    duration_minutes=45,
                    frequency="weekly",
                    weekdays=[index + 1, index + 3],
                    starts_on=today + timedelta(days=1),
                    generated_through=today,
                    created_by=ADMIN.id,
                )
            )


def withdraw_stale_visits(before: datetime) -> None:
    """Remove what an earlier run planned for days on which nothing was simulated."""
    db.session.execute(
        update(Visit)
        .where(or_(Visit.request_digest == SEED_DIGEST, Visit.series_id.in_(SERIES_IDS)))
        .where(Visit.is_open, Visit.scheduled_start < before)
        .values(status="cancelled", is_withdrawn=True)
    )
