"""Judges a position against a site. `test/vectors/verification.json` keeps the app in step."""

from typing import Any

from daymark.database import db
from daymark.errors import create_field_error
from daymark.geo import calculate_distance_m
from daymark.sites.models import SiteVersion
from daymark.visits.models import Visit

# Without this cap a coarse fix would verify from any distance that its accuracy covers.
MAX_ACCURACY_ALLOWANCE_M = 100
MIN_REMARK_LENGTH = 5


def is_within_range(distance_m: float, radius_m: int, accuracy_m: float) -> bool:
    return distance_m <= radius_m + min(accuracy_m, MAX_ACCURACY_ALLOWANCE_M)


def judge_fix(visit: Visit, values: dict[str, Any]) -> dict[str, Any]:
    """Return the computed columns of a `Verification`, by the site version that the device held."""
    version = values["site_version"] or visit.site.version
    site = db.session.get(SiteVersion, (visit.site_id, version))
    if site is None:
        raise create_field_error("siteVersion", "This site has no such version.")

    distance_m = None
    mismatch = True
    if values["lat"] is not None:
        distance_m = calculate_distance_m(values["lat"], values["lng"], site.lat, site.lng)
        mismatch = not is_within_range(distance_m, site.radius_m, values["accuracy_m"])
    if mismatch and len(values["mismatch_remark"] or "") < MIN_REMARK_LENGTH:
        raise create_field_error(
            "mismatchRemark",
            f"The location doesn’t match. Add a remark of at least {MIN_REMARK_LENGTH} characters.",
        )
    return {
        "distance_m": None if distance_m is None else round(distance_m),
        "mismatch": mismatch,
        "site_lat": site.lat,
        "site_lng": site.lng,
        "site_radius_m": site.radius_m,
    }
