"""How far each person has got in a shift."""

from datetime import datetime

from dev.server.seed.content import FIRST_EMPLOYEE, PAUSED_EMPLOYEE, UNREACHABLE_EMPLOYEE
from dev.server.seed.shifts import MINUTE, Shift


def get_work_cutoff(shift: Shift, now: datetime) -> datetime:
    """Return the instant up to which the person's visit steps are recorded."""
    if shift.person == UNREACHABLE_EMPLOYEE:
        return now - 22 * MINUTE
    stop = shift.find_stop(now)
    if shift.person == FIRST_EMPLOYEE and stop and stop.site and now < stop.departure:
        # The visit that she would be doing now is left for the developer.
        return min(now, stop.arrival)
    return now


def get_sharing_cutoff(shift: Shift, now: datetime) -> datetime:
    """Return the instant up to which the person's pings are recorded."""
    return now - 40 * MINUTE if shift.person == PAUSED_EMPLOYEE else get_work_cutoff(shift, now)
