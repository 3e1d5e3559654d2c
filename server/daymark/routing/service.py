import logging
import uuid
from dataclasses import dataclass
from itertools import pairwise

from flask import current_app
from sqlalchemy import select

from daymark.database import db
from daymark.errors import InvalidInputError
from daymark.routing import valhalla
from daymark.routing.legs import Leg, Point, estimate_leg
from daymark.sites.models import Site

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Route:
    is_estimate: bool
    legs: list[Leg]


def plan_route(origin: Point | None, site_ids: list[uuid.UUID]) -> Route:
    """Return the route from `origin`, or from the first site, through the sites in order."""
    points = ([origin] if origin else []) + list_site_points(site_ids)
    valhalla_url = current_app.config["VALHALLA_URL"]
    if valhalla_url:
        try:
            return Route(is_estimate=False, legs=valhalla.fetch_legs(valhalla_url, points))
        except valhalla.RouterError as error:
            logger.warning("Using the route estimate: %s", error)
    speed_kmh = current_app.config["AVERAGE_SPEED_KMH"]
    legs = [estimate_leg(start, end, speed_kmh) for start, end in pairwise(points)]
    return Route(is_estimate=True, legs=legs)


def list_site_points(site_ids: list[uuid.UUID]) -> list[Point]:
    rows = db.session.execute(select(Site.id, Site.lat, Site.lng).where(Site.id.in_(site_ids)))
    points_by_id = {site_id: Point(lat, lng) for site_id, lat, lng in rows}
    if len(points_by_id) < len(set(site_ids)):
        raise InvalidInputError(
            "A site on this route does not exist.", {"siteIds": "Unknown site."}
        )
    return [points_by_id[site_id] for site_id in site_ids]
