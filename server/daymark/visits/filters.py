"""SQL conditions for the derived states and the search."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select, true
from sqlalchemy.orm import Mapped

from daymark.clock import get_current_time
from daymark.database import db, match_any
from daymark.organization.service import get_organization
from daymark.organization.working_hours import get_day_period, get_local_date
from daymark.search import match_search
from daymark.sites.models import Site
from daymark.users.models import User
from daymark.visits.models import OPEN_STATUSES, Visit

LATE_THRESHOLD = timedelta(minutes=15)
MAX_INLINED_ID_COUNT = 500


def get_start_of_today() -> datetime:
    """Return the organization's last midnight. A planned visit before it is missed."""
    organization = get_organization()
    return get_day_period(organization, get_local_date(organization, get_current_time())).start


def match_status(status: str) -> ColumnElement[bool]:
    """Return the condition for one of `STATUS_FILTERS`."""
    if status == "open":
        return and_(Visit.is_open)
    if status == "not_started":
        return Visit.status.in_(("planned", "verified")) & Visit.incomplete_reason.is_(None)
    if status == "not_completed":
        return Visit.incomplete_reason.is_not(None)
    if status == "missed":
        return match_status("planned") & (Visit.scheduled_start < get_start_of_today())
    if status == "late":
        latest_start = get_current_time() - LATE_THRESHOLD
        return match_status("planned") & Visit.scheduled_start.between(
            get_start_of_today(), latest_start
        )
    if status in OPEN_STATUSES:
        return (Visit.status == status) & Visit.incomplete_reason.is_(None)
    return Visit.status == status


def match_statuses(statuses: Sequence[str]) -> ColumnElement[bool]:
    return or_(*map(match_status, set(statuses))) if statuses else true()


def match_site_or_assignee(search: str) -> ColumnElement[bool]:
    """Require each word of `search` in the site's name or address, or in the assignee's name."""
    conditions = []
    for word in set(search.split()):
        site_ids = select(Site.id).where(match_search(word, Site.name, Site.address))
        user_ids = select(User.id).where(match_search(word, User.name))
        conditions.append(
            match_ids(Visit.site_id, site_ids) | match_ids(Visit.assignee_id, user_ids)
        )
    return and_(true(), *conditions)


def match_ids(column: Mapped[UUID], ids: Select[UUID]) -> ColumnElement[bool]:
    """Inline a small result of `ids`: the planner uses no index for a subquery under OR."""
    found_ids = db.session.scalars(ids.limit(MAX_INLINED_ID_COUNT + 1)).all()
    if len(found_ids) > MAX_INLINED_ID_COUNT:
        # Unlike IN, EXISTS lets the planner choose between hashing `ids` and looking each one up.
        return ids.where(ids.selected_columns[0] == column).correlate(Visit).exists()
    return match_any(column, found_ids)
