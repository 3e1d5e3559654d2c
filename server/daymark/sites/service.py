from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Text, and_, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from daymark.clock import get_current_time
from daymark.concurrency import check_unchanged
from daymark.database import db, get_record, match_any
from daymark.errors import ConflictError, create_field_error
from daymark.pagination import Page, fetch_page
from daymark.push.events import notify_change, notify_everyone
from daymark.search import match_search
from daymark.sites.models import Site, SiteVersion
from daymark.visits.models import Visit

VERSIONED_ATTRIBUTES = ("lat", "lng", "radius_m")
EXTERNAL_ID_MESSAGE = "Another site already has this ID."


def get_site(site_id: UUID) -> Site:
    return get_record(Site, site_id, "This site does not exist.")


def match_sites(query: dict[str, Any]) -> ColumnElement[bool]:
    return and_(
        Site.archived_at.is_not(None) if query["is_archived"] else Site.archived_at.is_(None),
        match_search(query["search"], Site.name, Site.address, Site.external_id),
    )


def list_sites(query: dict[str, Any]) -> Page:
    return fetch_page(
        select(Site).where(match_sites(query)),
        [func.lower(Site.name, type_=Text), Site.id],
        cursor=query["cursor"],
        limit=query["limit"],
    )


def create_site(values: dict[str, Any], created_by: UUID) -> Site:
    """Create a site. Repeating a request that has an `id` returns the site that it created."""
    values = {"id": uuid4(), **values}
    db.session.execute(
        insert(Site).values(**values, created_by=created_by).on_conflict_do_nothing()
    )
    site = db.session.get(Site, values["id"])
    if site is None:
        raise create_field_error("externalId", EXTERNAL_ID_MESSAGE)
    if any(getattr(site, name) != value for name, value in values.items()):
        raise ConflictError("id_conflict", "This site was already saved with other details.")
    record_site_versions([site.id])
    notify_everyone("sites")
    return site


def update_site(site: Site, changes: dict[str, Any]) -> Site:
    check_unchanged(site, changes.pop("updated_at"))
    if "is_archived" in changes:
        is_archived = changes.pop("is_archived")
        site.archived_at = (site.archived_at or get_current_time()) if is_archived else None
    if any(changes[name] != getattr(site, name) for name in VERSIONED_ATTRIBUTES & changes.keys()):
        site.version += 1
    for name, value in changes.items():
        setattr(site, name, value)
    try:
        db.session.flush()
    except IntegrityError as error:
        # The schema enforces every other constraint of the table.
        raise create_field_error("externalId", EXTERNAL_ID_MESSAGE) from error
    record_site_versions([site.id])
    notify_site_changes([site.id])
    return site


def notify_site_changes(site_ids: list[UUID]) -> None:
    """A visit embeds its site, so the people due at these sites also refetch their visits."""
    is_at_site = match_any(Visit.site_id, site_ids)
    assignee_ids = select(Visit.assignee_id).where(is_at_site, Visit.is_open).distinct()
    notify_change("visits", db.session.scalars(assignee_ids))
    notify_everyone("sites")


def record_site_versions(site_ids: list[UUID]) -> None:
    """Store the current SiteVersion of each site that does not have it yet."""
    current_versions = select(
        Site.id, Site.version, Site.lat, Site.lng, Site.radius_m, literal(get_current_time())
    ).where(match_any(Site.id, site_ids))
    db.session.execute(
        insert(SiteVersion)
        .from_select(["site_id", "version", *VERSIONED_ATTRIBUTES, "created_at"], current_versions)
        .on_conflict_do_nothing()
    )
