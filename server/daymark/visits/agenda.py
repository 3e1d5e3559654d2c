"""The Agenda: a page of people, each with their visits in a period."""

from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, String, and_, func, literal, select
from sqlalchemy.dialects.postgresql import JSON, aggregate_order_by

from daymark.database import db, match_any
from daymark.pagination import fetch_page
from daymark.search import match_search
from daymark.sites.models import Site
from daymark.users.models import Role, User
from daymark.visits.filters import match_site_or_assignee, match_status, match_statuses
from daymark.visits.models import Visit


def get_agenda(query: dict[str, Any]) -> dict[str, Any]:
    """Return the JSON of `AgendaSchema`, built without marshmallow because of its size."""
    is_shown = and_(
        Visit.scheduled_start >= query["start"],
        Visit.scheduled_start < query["end"],
        ~Visit.is_withdrawn,
        match_statuses(query["status"]) if query["status"] else Visit.status != "cancelled",
        match_site_or_assignee(query["search"]),
    )
    is_listed: ColumnElement[bool] = User.id.in_(select(Visit.assignee_id).where(is_shown))
    if not query["status"]:
        # Free employees are listed too, so that a visit can be planned for them.
        is_employee = User.active & (User.role == Role.EMPLOYEE)
        is_listed = (is_employee & match_search(query["search"], User.name)) | is_listed
    person_ids = db.session.scalars(select(User.id).where(is_listed)).all()

    page = fetch_page(
        select(User).where(match_any(User.id, person_ids)),
        [func.lower(User.name, type_=String), User.id],
        cursor=query["cursor"],
        limit=query["limit"],
    )
    visits = group_visits(is_shown & match_any(Visit.assignee_id, (user.id for user in page.items)))
    items = [
        {"id": user.id, "name": user.name, "active": user.active, "visits": visits.get(user.id, [])}
        for user in page.items
    ]
    return {"items": items, "nextCursor": page.next_cursor, "personCount": len(person_ids)}


def group_visits(condition: ColumnElement[bool]) -> dict[UUID, Any]:
    """Return the JSON of `AgendaVisitSchema` for the matching visits, by assignee."""
    columns = {
        "id": Visit.id,
        "siteName": Site.name,
        "scheduledStart": Visit.scheduled_start,
        "durationMinutes": Visit.duration_minutes,
        "status": Visit.status,
        "mismatch": Visit.mismatch,
        "isMissed": match_status("missed"),
        "incompleteReason": Visit.incomplete_reason,
        "seriesId": Visit.series_id,
        "updatedAt": Visit.updated_at,
    }
    arguments = chain.from_iterable((literal(key), column) for key, column in columns.items())
    ordered_json = aggregate_order_by(
        func.json_build_object(*arguments), Visit.scheduled_start, Visit.id
    )
    statement = (
        select(Visit.assignee_id, func.json_agg(ordered_json, type_=JSON))
        .join(Visit.site)
        .where(condition)
        .group_by(Visit.assignee_id)
    )
    return {row[0]: row[1] for row in db.session.execute(statement)}
