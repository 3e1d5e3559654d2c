from dataclasses import dataclass
from typing import NamedTuple

from daymark.geo import calculate_distance_m

# Roads are about this much longer than the straight line.
DETOUR_FACTOR = 1.5
DEPARTURE_MINUTES = 1


class Point(NamedTuple):
    lat: float
    lng: float


@dataclass(frozen=True)
class Leg:
    distance_m: float
    duration_minutes: float
    points: list[Point]


def estimate_leg(start: Point, end: Point, average_speed_kmh: float) -> Leg:
    distance_m = DETOUR_FACTOR * calculate_distance_m(*start, *end)
    duration_minutes = DEPARTURE_MINUTES + distance_m / 1000 * 60 / average_speed_kmh
    return Leg(distance_m, duration_minutes, [start, end])
