"""Filters and stores uploaded pings."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from importlib.resources import files
from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import text

from daymark.clock import get_current_time
from daymark.database import db
from daymark.locations.live_push import announce_live_change
from daymark.locations.path import MAX_ACCURACY_M, Ping
from daymark.locations.retention import get_retention_start
from daymark.organization.models import Organization
from daymark.organization.service import get_organization
from daymark.organization.working_hours import Period, get_local_date, list_working_periods
from daymark.prepared_statements import PREPARED

MAX_CLOCK_LEAD = timedelta(minutes=5)
STORE_PINGS = text(files(__package__).joinpath("store_pings.sql").read_text())

DropReason = Literal[
    "invalid", "inaccurate", "future", "expired", "outside_hours", "not_sharing", "duplicate"
]
DROP_REASONS: tuple[DropReason, ...] = get_args(DropReason)


@dataclass(frozen=True)
class PingReceipt:
    accepted: int
    dropped: dict[DropReason, int]


def store_pings(
    user_id: UUID, session_id: UUID, pings: Sequence[Ping], *, is_office_work: bool = False
) -> PingReceipt:
    """Store the acceptable `pings` and count the others. No ping fails the batch."""
    organization = get_organization()
    candidates, dropped = filter_pings(organization, pings)
    result = db.session.execute(
        STORE_PINGS,
        {
            "user_id": user_id,
            "session_id": session_id,
            "is_office_work": is_office_work,
            "recorded_ats": [ping.recorded_at for ping in candidates],
            "lats": [float(ping.lat) for ping in candidates],
            "lngs": [float(ping.lng) for ping in candidates],
            "accuracies_m": [float(ping.accuracy_m) for ping in candidates],
            "local_dates": [get_local_date(organization, ping.recorded_at) for ping in candidates],
        },
        execution_options=PREPARED,
    ).one()
    if result.has_moved:
        announce_live_change(user_id)
    dropped["not_sharing"] = len(candidates) - result.shared_count
    dropped["duplicate"] = result.shared_count - result.inserted_count
    return PingReceipt(result.inserted_count, {reason: dropped[reason] for reason in DROP_REASONS})


def filter_pings(
    organization: Organization, pings: Sequence[Ping]
) -> tuple[list[Ping], Counter[DropReason]]:
    accepted_period = Period(get_retention_start(organization), get_current_time() + MAX_CLOCK_LEAD)
    dropped: Counter[DropReason] = Counter()
    plausible_pings = []
    for ping in pings:
        if reason := find_drop_reason(ping, accepted_period):
            dropped[reason] += 1
        else:
            plausible_pings.append(ping)

    candidates = keep_working_hours(organization, plausible_pings)
    dropped["outside_hours"] = len(plausible_pings) - len(candidates)
    return candidates, dropped


def find_drop_reason(ping: Ping, accepted_period: Period) -> DropReason | None:
    # NaN fails every comparison, so it counts as out of range.
    is_in_range = abs(ping.lat) <= 90 and abs(ping.lng) <= 180 and ping.accuracy_m >= 0
    if not is_in_range or (ping.lat, ping.lng) == (0, 0):
        return "invalid"
    if ping.accuracy_m > MAX_ACCURACY_M:
        return "inaccurate"
    if ping.recorded_at > accepted_period.end:
        return "future"
    if ping.recorded_at < accepted_period.start:
        return "expired"
    return None


def keep_working_hours(organization: Organization, pings: list[Ping]) -> list[Ping]:
    if not pings:
        return []
    times = [ping.recorded_at for ping in pings]
    periods = list_working_periods(organization, min(times), max(times))
    return [
        ping for ping in pings if any(start <= ping.recorded_at < end for start, end in periods)
    ]
