"""Fills the development database around the current time. Each run adds only what is missing."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select

from daymark.clock import get_current_time
from daymark.database import db
from daymark.organization.models import Organization
from daymark.organization.service import get_organization
from daymark.organization.working_hours import get_day_period, get_instant, get_local_date
from daymark.users.models import User
from daymark.visits.models import Visit
from dev.server.seed.catalog import seed_photos, seed_sites, seed_templates, seed_users
from dev.server.seed.content import TEAM
from dev.server.seed.office_work import seed_office_logs, seed_tasks
from dev.server.seed.pings import seed_pings
from dev.server.seed.reviews import review_visits
from dev.server.seed.shifts import SHIFT_HOURS, Shift, plan_shift
from dev.server.seed.visits import (
    ensure_next_visit,
    load_seeded_visits,
    seed_series,
    seed_visits,
    withdraw_stale_visits,
)

HISTORY_DAYS = 14
PLANNED_DAYS = 7
USUAL_START_HOUR = 8
USUAL_END_HOUR = 18
WEEKEND_TEAM_SIZE = 3
SATURDAY = 6


def choose_start_hour(organization: Organization, day: date, now: datetime) -> int:
    """Move today's shift as little as possible so that it is under way at `now`."""
    if day != get_local_date(organization, now):
        return USUAL_START_HOUR
    hour = now.astimezone(organization.zone).hour
    start_hour = max(hour - 4, min(USUAL_START_HOUR, hour - 3))
    return max(0, min(start_hour, 24 - SHIFT_HOURS))


def plan_day(
    organization: Organization, day: date, now: datetime, visits: dict[UUID, Visit]
) -> list[Shift]:
    today = get_local_date(organization, now)
    start = get_instant(organization, day, time(choose_start_hour(organization, day, now)))
    shifts = [plan_shift(person, day, start, today) for person in TEAM]
    stored_stops = [stop for shift in shifts for stop in shift.stops if stop.id in visits]
    # A day on which work is already recorded keeps the hours of the run that recorded it.
    if begun := next((stop for stop in stored_stops if visits[stop.id].verified_at), None):
        start += visits[begun.id].scheduled_start - begun.scheduled_start
        shifts = [plan_shift(person, day, start, today) for person in TEAM]

    has_full_team = day.isoweekday() < SATURDAY or day == today
    planned_people = {*TEAM[:WEEKEND_TEAM_SIZE], *(stop.person for stop in stored_stops)}
    return [shift for shift in shifts if has_full_team or shift.person in planned_people]


def extend_working_hours(organization: Organization, shifts: list[Shift], now: datetime) -> None:
    """Cover every shift and the next three hours, so that pings are accepted whenever this runs."""
    start_hours = [shift.stops[0].arrival.astimezone(organization.zone).hour for shift in shifts]
    current_hour = now.astimezone(organization.zone).hour
    start_hour = min(current_hour, *start_hours)
    end_hour = max(USUAL_END_HOUR, current_hour + 3, max(start_hours) + SHIFT_HOURS)
    organization.working_days = list(range(1, 8))
    organization.work_start = time(start_hour)
    organization.work_end = time(min(end_hour, start_hour + 24) % 24)


def seed_database() -> list[Shift]:
    """Seed and commit. Return today's shifts."""
    organization = get_organization()
    now = get_current_time()
    today = get_local_date(organization, now)
    seed_users()
    seed_sites()
    seed_templates()
    seed_photos()

    visits = load_seeded_visits()
    active_ids = set(db.session.scalars(select(User.id).where(User.active)))
    team = [person for person in TEAM if person.id in active_ids]
    shifts = [
        shift
        for offset in range(-HISTORY_DAYS, PLANNED_DAYS + 1)
        for shift in plan_day(organization, today + timedelta(days=offset), now, visits)
        if shift.person in team
    ]
    extend_working_hours(organization, shifts, now)
    seed_visits(shifts, visits, now)
    seed_series(today)
    withdraw_stale_visits(before=get_day_period(organization, today - timedelta(days=1)).start)
    ensure_next_visit(now, *get_day_period(organization, today))
    review_visits(before=get_day_period(organization, today - timedelta(days=1)).start)
    seed_office_logs(shifts, now)
    for person in team:
        seed_tasks(person, today, now)
        seed_pings(person, [shift for shift in shifts if shift.person == person], now)
    db.session.commit()
    return [shift for shift in shifts if shift.day == today]
