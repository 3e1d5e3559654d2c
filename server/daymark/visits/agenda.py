"""The Agenda: a page of people, each with their visits in a period."""

from typing import Any

from sqlalchemy import ColumnElement, Text, and_, cast, func, literal, select

from daymark.database import db, match_any
from daymark.json_rows import select_json_rows
from daymark.pagination import Page, fetch_page
from daymark.search import match_search
from daymark.sites.models import Site
from daymark.users.models import USER_NAME_ORDER, Role, User
from daymark.visits.filters import match_site_or_assignee, match_status, match_statuses
from daymark.visits.models import Visit


def render_agenda(query: dict[str, Any]) -> str:
    """Return the JSON of `AgendaSchema`."""
    is_shown = and_(
        Visit.scheduled_start >= query["start"],
        Visit.scheduled_start < query["end"],
        ~Visit.is_withdrawn,
        match_statuses(query["status"]) if query["status"] else Visit.status != "cancelled",
        match_site_or_assignee(query["search"]),
    )
    person_ids = db.session.scalars(select(User.id).where(match_people(query, is_shown))).all()
    page = fetch_page(
        select(User.id).where(match_any(User.id, person_ids)),
        USER_NAME_ORDER,
        cursor=query["cursor"],
        limit=query["limit"],
    )
    return render_page(page, len(person_ids), is_shown)


def match_people(query: dict[str, Any], is_shown: ColumnElement[bool]) -> ColumnElement[bool]:
    """Without a status filter, free employees are listed too, so that they can be given visits."""
    assignee_ids = select(Visit.assignee_id).where(is_shown)
    if query["status"]:
        return User.id.in_(assignee_ids)
    is_employee = User.active & (User.role == Role.EMPLOYEE)
    if query["search"]:
        return (is_employee & match_search(query["search"], User.name)) | User.id.in_(assignee_ids)
    # Correlated, so that only the visits of the few people who are not employees are read.
    first_visit = assignee_ids.where(Visit.assignee_id == User.id).limit(1).scalar_subquery()
    return is_employee | first_visit.is_not(None)


def render_page(page: Page, person_count: int, is_shown: ColumnElement[bool]) -> str:
    """Serialize in PostgreSQL, which is several times faster than Python for 9,000 visits."""
    site_name = select(Site.name).where(Site.id == Visit.site_id).correlate(Visit)
    visits = (
        select(
            Visit.id,
            site_name.label("site_name"),
            Visit.scheduled_start,
            Visit.duration_minutes,
            Visit.status,
            Visit.mismatch,
            match_status("missed").label("is_missed"),
            Visit.incomplete_reason,
            Visit.series_id,
            Visit.updated_at,
        )
        .where(is_shown, Visit.assignee_id == User.id)
        .correlate(User)
        .order_by(Visit.scheduled_start, Visit.id)
    )
    people = (
        select(User.id, User.name, User.active, select_json_rows(visits).label("visits"))
        .where(match_any(User.id, page.items))
        .order_by(*USER_NAME_ORDER)
    )
    agenda = select(
        select_json_rows(people).label("items"),
        cast(literal(page.next_cursor), Text).label("nextCursor"),
        literal(person_count).label("personCount"),
    ).subquery()
    statement = select(cast(func.to_json(agenda.table_valued()), Text))
    return db.session.scalars(statement).one()
