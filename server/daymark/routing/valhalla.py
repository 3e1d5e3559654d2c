"""A client for the route service of a self-hosted Valhalla server."""

from typing import Any

import requests

from daymark.routing.legs import Leg, Point

TIMEOUT_SECONDS = 2
# Valhalla's default service_limits.auto.max_locations.
MAX_LOCATION_COUNT = 20
# By default Valhalla moves a point up to 35 km to reach a road, which hides that distance.
MAX_ROAD_DISTANCE_M = 1000


class RouterError(Exception):
    """Its message never contains coordinates, so it can be logged."""


def fetch_legs(base_url: str, points: list[Point]) -> list[Leg]:
    """Return the road leg between each pair of consecutive `points`."""
    return [
        leg
        for index in range(0, len(points) - 1, MAX_LOCATION_COUNT - 1)
        for leg in request_route(base_url, points[index : index + MAX_LOCATION_COUNT])
    ]


def request_route(base_url: str, points: list[Point]) -> list[Leg]:
    body: dict[str, Any] = {
        "locations": [
            {"lat": point.lat, "lon": point.lng, "search_cutoff": MAX_ROAD_DISTANCE_M}
            for point in points
        ],
        "costing": "auto",
        "format": "osrm",
        "shape_format": "geojson",
    }
    try:
        response = requests.post(f"{base_url}/route", json=body, timeout=TIMEOUT_SECONDS)
        response.raise_for_status()
        return [parse_leg(leg) for leg in response.json()["routes"][0]["legs"]]
    except (requests.RequestException, LookupError, TypeError) as error:
        raise RouterError(f"Valhalla request failed with {type(error).__name__}") from error


def parse_leg(leg: dict[str, Any]) -> Leg:
    points = [
        Point(lat, lng) for step in leg["steps"] for lng, lat in step["geometry"]["coordinates"]
    ]
    return Leg(leg["distance"], leg["duration"] / 60, points)
