"""Plans one person's day. The same arguments always give the same plan."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import Enum, auto
from random import Random
from uuid import UUID

from dev.server.seed.content import (
    FIRST_EMPLOYEE,
    OFFICE_JUNCTION,
    SITES,
    TEAM,
    UNREACHABLE_EMPLOYEE,
    Person,
    TownSite,
    create_seed_id,
)
from dev.server.town import Junction, Position, find_route, get_position

MINUTE = timedelta(minutes=1)
SHIFT_HOURS = 8
SLOT_COUNT = 5
SLOT_LENGTH = 90 * MINUTE
OFFICE_WORK_PROBABILITY = 0.45
INCIDENT_PROBABILITY = 0.03


class Outcome(Enum):
    COMPLETED = auto()
    MISMATCH = auto()
    UNEXPECTED_ANSWER = auto()
    INCOMPLETE = auto()
    NOT_ATTENDED = auto()
    NO_FIX = auto()
    MOCKED = auto()
    CONFLICT = auto()


PAST_INCIDENTS = (Outcome.MISMATCH, Outcome.UNEXPECTED_ANSWER, Outcome.INCOMPLETE)
# By days ago, person and slot, so that every kind of review item is always present.
RECENT_OUTCOMES = {
    (0, TEAM[1], 0): Outcome.MISMATCH,
    (0, TEAM[2], 1): Outcome.UNEXPECTED_ANSWER,
    (0, TEAM[3], 1): Outcome.INCOMPLETE,
    (0, TEAM[4], 1): Outcome.NOT_ATTENDED,
    (0, TEAM[5], 0): Outcome.NO_FIX,
    (0, TEAM[6], 1): Outcome.MOCKED,
    (0, TEAM[7], 0): Outcome.CONFLICT,
    (1, TEAM[1], 4): Outcome.NOT_ATTENDED,
}


@dataclass(frozen=True)
class Stop:
    """A visit, or office work when `site` is None."""

    id: UUID
    person: Person
    site: TownSite | None
    outcome: Outcome
    scheduled_start: datetime
    duration_minutes: int
    arrival: datetime
    departure: datetime

    @property
    def junction(self) -> Junction:
        return self.site.junction if self.site else OFFICE_JUNCTION


@dataclass(frozen=True)
class Shift:
    person: Person
    day: date
    stops: tuple[Stop, ...]

    def find_stop(self, instant: datetime) -> Stop | None:
        """Return where the person is at `instant`, or None while they travel."""
        if instant >= self.stops[-1].arrival:
            return self.stops[-1]
        if instant <= self.stops[0].departure:
            return self.stops[0]
        return next(
            (stop for stop in self.stops if stop.arrival <= instant <= stop.departure), None
        )

    def get_position(self, instant: datetime) -> Position:
        if stop := self.find_stop(instant):
            return get_position(*stop.junction)
        index = next(index for index, stop in enumerate(self.stops) if instant < stop.arrival)
        origin, destination = self.stops[index - 1], self.stops[index]
        route = find_route(origin.junction, destination.junction)
        fraction = (instant - origin.departure) / (destination.arrival - origin.departure)
        street_index, street_fraction = divmod(fraction * (len(route) - 1), 1)
        start, end = route[int(street_index)], route[int(street_index) + 1]
        return get_position(
            start[0] + (end[0] - start[0]) * street_fraction,
            start[1] + (end[1] - start[1]) * street_fraction,
        )


def choose_outcome(random: Random, days_ago: int, person: Person, slot: int) -> Outcome:
    incident = random.choice(PAST_INCIDENTS)
    has_incident = random.random() < INCIDENT_PROBABILITY and days_ago > 0
    default = incident if has_incident and person != FIRST_EMPLOYEE else Outcome.COMPLETED
    return RECENT_OUTCOMES.get((days_ago, person, slot), default)


def plan_shift(person: Person, day: date, shift_start: datetime, today: date) -> Shift:
    random = Random(f"{person.name} {day}")
    first_start = shift_start + TEAM.index(person) % 5 * 15 * MINUTE
    office_slot = random.choice((2, 3)) if random.random() < OFFICE_WORK_PROBABILITY else None
    if person in (FIRST_EMPLOYEE, UNREACHABLE_EMPLOYEE):
        office_slot = 0
    stops = []
    for slot, site in enumerate(random.sample(SITES, SLOT_COUNT)):
        scheduled_start = first_start + slot * SLOT_LENGTH
        duration_minutes = 45 if slot == SLOT_COUNT - 1 else random.choice((45, 60, 60))
        arrival = scheduled_start + random.randint(0, 8) * MINUTE
        stops.append(
            Stop(
                id=create_seed_id("stop", person.name, day, slot),
                person=person,
                site=None if slot == office_slot else site,
                outcome=choose_outcome(random, (today - day).days, person, slot),
                scheduled_start=scheduled_start,
                duration_minutes=duration_minutes,
                arrival=arrival,
                departure=arrival + (duration_minutes + random.randint(-10, 4)) * MINUTE,
            )
        )
    return Shift(person, day, tuple(stops))
