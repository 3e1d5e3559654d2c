"""Distances between WGS 84 coordinates."""

from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_000


def calculate_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    """Return the great-circle distance in metres, by the haversine formula."""
    haversine = (
        sin(radians(to_lat - from_lat) / 2) ** 2
        + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ** 2
    )
    # Rounding can push the value for antipodal points above 1, outside the domain of asin.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))
