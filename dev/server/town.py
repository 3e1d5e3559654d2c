"""A generated town: a warped street grid with a river. The basemap and the seed both use it."""

import heapq
import math
from functools import cache
from typing import NamedTuple

CENTER_LAT = 52.2405
CENTER_LNG = -0.9027
METERS_PER_DEGREE = 111_195
BLOCK_SIZE_M = 180
GRID_ANGLE = math.radians(12)
GRID_RADIUS = 24
MAIN_ROAD_INTERVAL = 4
RIVER_HALF_WIDTH = 0.42
SIDE_STREET_COST = 1.35

Junction = tuple[int, int]


class Position(NamedTuple):
    lat: float
    lng: float


def offset_position(position: Position, east_m: float, north_m: float) -> Position:
    meters_per_lng_degree = METERS_PER_DEGREE * math.cos(math.radians(position.lat))
    return Position(
        round(position.lat + north_m / METERS_PER_DEGREE, 6),
        round(position.lng + east_m / meters_per_lng_degree, 6),
    )


def get_position(column: float, row: float) -> Position:
    """Convert grid coordinates, in which streets lie on whole numbers, to a position."""
    x = (column + 0.32 * math.sin(row / 3.1) + 0.12 * math.sin(column * 1.3)) * BLOCK_SIZE_M
    y = (row + 0.28 * math.sin(column / 3.7) + 0.1 * math.sin(row * 1.7)) * BLOCK_SIZE_M * 0.9
    return offset_position(
        Position(CENTER_LAT, CENTER_LNG),
        east_m=x * math.cos(GRID_ANGLE) - y * math.sin(GRID_ANGLE),
        north_m=x * math.sin(GRID_ANGLE) + y * math.cos(GRID_ANGLE),
    )


def get_river_row(column: float) -> float:
    return -2 + 1.15 * math.sin(column / 2.6 - 0.2) + 0.06 * column


def is_in_river(column: float, row: float, margin: float = 0) -> bool:
    return abs(row - get_river_row(column)) < RIVER_HALF_WIDTH + margin


def is_main_road(index: int) -> bool:
    return index % MAIN_ROAD_INTERVAL == 0


def get_street_cost(start: Junction, end: Junction) -> float:
    """Return the cost of driving between adjacent junctions. Only main roads have bridges."""
    if is_main_road(start[0] if start[0] == end[0] else start[1]):
        return 1
    middle = ((start[0] + end[0]) / 2, (start[1] + end[1]) / 2)
    if any(is_in_river(*point) for point in (start, middle, end)):
        return math.inf
    return SIDE_STREET_COST


@cache
def find_route(origin: Junction, destination: Junction) -> tuple[Junction, ...]:
    """Return the junctions of the cheapest route, both ends included (A* search)."""
    queue: list[tuple[float, float, tuple[Junction, ...]]] = [(0, 0, (origin,))]
    visited: set[Junction] = set()
    while queue:
        _, cost, route = heapq.heappop(queue)
        column, row = junction = route[-1]
        if junction == destination:
            return route
        if junction in visited:
            continue
        visited.add(junction)
        for step in ((column + 1, row), (column - 1, row), (column, row + 1), (column, row - 1)):
            step_cost = cost + get_street_cost(junction, step)
            if step_cost < math.inf and max(map(abs, step)) <= GRID_RADIUS:
                remaining = abs(step[0] - destination[0]) + abs(step[1] - destination[1])
                heapq.heappush(queue, (step_cost + remaining, step_cost, (*route, step)))
    raise ValueError(f"No street connects origin {origin} to destination {destination}")
