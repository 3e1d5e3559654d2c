"""What the admin's table and map show about sites. Visit dates are not for employees."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from daymark.clock import get_current_time
from daymark.database import db
from daymark.json_rows import fetch_json_rows
from daymark.sites.models import Site
from daymark.sites.service import list_sites, match_sites
from daymark.visits.models import Visit


def list_site_summaries(query: dict[str, Any]) -> dict[str, Any]:
    page = list_sites(query)
    visit_dates = load_visit_dates([site.id for site in page.items])
    return {
        "items": [{"site": site, **visit_dates[site.id]} for site in page.items],
        "next_cursor": page.next_cursor,
        "total_count": db.session.scalar(select(func.count()).where(match_sites(query))),
    }


def load_visit_dates(site_ids: list[UUID]) -> dict[UUID, dict[str, datetime | None]]:
    """Each subquery reads one end of the index on (site_id, scheduled_start)."""
    last_visit_at = (
        select(Visit.completed_at)
        .where(Visit.site_id == Site.id, Visit.status == "completed")
        .order_by(Visit.scheduled_start.desc())
        .limit(1)
    )
    next_visit_at = (
        select(Visit.scheduled_start)
        .where(Visit.site_id == Site.id, Visit.is_open, Visit.scheduled_start >= get_current_time())
        .order_by(Visit.scheduled_start)
        .limit(1)
    )
    rows = db.session.execute(
        select(Site.id, last_visit_at.scalar_subquery(), next_visit_at.scalar_subquery()).where(
            Site.id.in_(site_ids)
        )
    )
    return {row[0]: {"last_visit_at": row[1], "next_visit_at": row[2]} for row in rows}


def list_site_pins(query: dict[str, Any]) -> list[dict[str, Any]]:
    return fetch_json_rows(select(Site.id, Site.lat, Site.lng).where(match_sites(query)))
