"""The town as GeoJSON. `dev/standIns/townStyle.js` styles each feature by its `kind`."""

from collections.abc import Iterator
from functools import cache
from itertools import product
from random import Random
from typing import Any

from dev.server.town import (
    GRID_RADIUS,
    RIVER_HALF_WIDTH,
    get_position,
    get_river_row,
    is_in_river,
    is_main_road,
)

PARK_PROBABILITY = 0.07
BUILDING_PROBABILITY = 0.72
BUILDING_LOTS = tuple(product((0.3, 0.7), (0.3, 0.7)))

GridPoint = tuple[float, float]


def convert_points(points: list[GridPoint]) -> list[list[float]]:
    positions = (get_position(*point) for point in points)
    return [[position.lng, position.lat] for position in positions]


def create_feature(kind: str, geometry_type: str, coordinates: list[Any]) -> dict[str, Any]:
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "properties": {"kind": kind}, "geometry": geometry}


def create_polygon(kind: str, points: list[GridPoint]) -> dict[str, Any]:
    return create_feature(kind, "Polygon", [convert_points([*points, points[0]])])


def create_rectangle(kind: str, center: GridPoint, width: float, height: float) -> dict[str, Any]:
    corners = ((-0.5, -0.5), (0.5, -0.5), (0.5, 0.5), (-0.5, 0.5))
    return create_polygon(
        kind, [(center[0] + x * width, center[1] + y * height) for x, y in corners]
    )


def list_grid_steps(steps_per_block: int) -> list[float]:
    limit = GRID_RADIUS * steps_per_block
    return [index / steps_per_block for index in range(-limit, limit + 1)]


def generate_blocks() -> Iterator[dict[str, Any]]:
    random = Random(7)
    for column, row in product(range(-GRID_RADIUS, GRID_RADIUS), repeat=2):
        if random.random() < PARK_PROBABILITY:
            yield create_rectangle("park", (column + 0.5, row + 0.5), 1, 1)
            continue
        for x, y in BUILDING_LOTS:
            center = (
                column + x + random.uniform(-0.04, 0.04),
                row + y + random.uniform(-0.04, 0.04),
            )
            size = (random.uniform(0.16, 0.32), random.uniform(0.14, 0.3))
            if random.random() < BUILDING_PROBABILITY and not is_in_river(*center, margin=0.25):
                yield create_rectangle("building", center, *size)


def generate_streets() -> Iterator[dict[str, Any]]:
    steps = list_grid_steps(2)
    for index in range(-GRID_RADIUS, GRID_RADIUS + 1):
        kind = "road" if is_main_road(index) else "street"
        yield create_feature(kind, "LineString", convert_points([(index, step) for step in steps]))
        yield create_feature(kind, "LineString", convert_points([(step, index) for step in steps]))


def create_river() -> dict[str, Any]:
    columns = list_grid_steps(6)
    south_bank = [(column, get_river_row(column) - RIVER_HALF_WIDTH) for column in columns]
    north_bank = [(column, get_river_row(column) + RIVER_HALF_WIDTH) for column in columns]
    return create_polygon("river", south_bank + north_bank[::-1])


@cache
def create_basemap() -> dict[str, Any]:
    features = [*generate_blocks(), *generate_streets(), create_river()]
    return {"type": "FeatureCollection", "features": features}
