from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from random import Random

from sqlalchemy import func, select

from daymark.auth.service import open_session
from daymark.database import db
from daymark.locations.ingest import store_pings
from daymark.locations.models import EndReason, LocationPing
from daymark.locations.path import Ping
from daymark.locations.sharing import save_sharing_period
from daymark.users.models import User
from dev.server.seed.content import FIRST_EMPLOYEE, PAUSED_EMPLOYEE, Person, create_seed_id
from dev.server.seed.progress import get_sharing_cutoff
from dev.server.seed.shifts import MINUTE, Shift

MOVING_INTERVAL = timedelta(seconds=60)
STATIONARY_INTERVAL = 5 * MINUTE
SIGNAL_LOSS_PROBABILITY = 0.3
SIGNAL_LOSS_DURATION = 12 * MINUTE


def generate_pings(shift: Shift, until: datetime) -> Iterator[Ping]:
    random = Random(f"{shift.person.name} {shift.day}")
    has_signal_loss = random.random() < SIGNAL_LOSS_PROBABILITY
    loss_start = shift.stops[1].departure + 6 * MINUTE
    instant = shift.stops[0].arrival
    while instant <= min(until, shift.stops[-1].departure):
        if not (has_signal_loss and loss_start < instant < loss_start + SIGNAL_LOSS_DURATION):
            yield Ping(*shift.get_position(instant), random.randint(5, 12), instant)
        is_stationary = shift.find_stop(instant) and shift.find_stop(instant + STATIONARY_INTERVAL)
        instant += STATIONARY_INTERVAL if is_stationary else MOVING_INTERVAL


def seed_pings(person: Person, shifts: Sequence[Shift], now: datetime) -> None:
    """Store the pings of `shifts` that are newer than the person's latest one."""
    latest = db.session.scalar(
        select(func.max(LocationPing.recorded_at)).where(LocationPing.user_id == person.id)
    )
    pings = [
        ping
        for shift in shifts
        for ping in generate_pings(shift, get_sharing_cutoff(shift, now))
        if latest is None or ping.recorded_at > latest
    ]
    if not pings:
        return
    period_id = create_seed_id("sharing", person.name, now)
    period: dict[str, object] = {"started_at": pings[0].recorded_at}
    if person in (FIRST_EMPLOYEE, PAUSED_EMPLOYEE):
        end = pings[-1].recorded_at + timedelta(seconds=1)
        period |= {"ended_at": end, "end_reason": EndReason.PAUSED}
    # A position is live only while the session that shared it is open.
    session = open_session(db.session.get_one(User, person.id), {})
    db.session.flush()
    save_sharing_period(person.id, session.id, period_id, period)
    store_pings(person.id, session.id, pings)
