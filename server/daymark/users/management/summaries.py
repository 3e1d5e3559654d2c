"""What the admin's People table and a person's page show."""

from typing import Any

from sqlalchemy import func, select

from daymark.auth.links.models import AccountLink, LinkStatus
from daymark.auth.service import list_open_sessions
from daymark.database import db
from daymark.users.models import User, UserState
from daymark.users.schemas import UserSchema
from daymark.users.service import list_users, match_users
from daymark.visits.models import Visit
from daymark.visits.series.models import VisitSeries
from daymark.visits.series.occurrences import get_today

# The daily job removes the row of an expired link.
REMOVED_INVITATION = {"status": LinkStatus.EXPIRED, "expires_at": None}


def list_user_summaries(query: dict[str, Any]) -> dict[str, Any]:
    page = list_users(query)
    states = select(User.state.label("state")).where(match_users(query, "role")).subquery()
    counts = db.session.execute(select(states.c.state, func.count()).group_by(states.c.state))
    return {
        "items": summarize_users(page.items),
        "next_cursor": page.next_cursor,
        "state_counts": dict(counts.all()),
    }


def summarize_users(users: list[User]) -> list[dict[str, Any]]:
    invitations: dict[Any, Any] = {
        user.id: REMOVED_INVITATION for user in users if user.state == UserState.INVITED
    }
    # An invited user has no link but the latest invitation.
    links = db.session.scalars(select(AccountLink).where(AccountLink.user_id.in_(invitations)))
    invitations |= {link.user_id: link for link in links}
    field_names = UserSchema().fields
    return [
        {name: getattr(user, name) for name in field_names}
        | {"invitation": invitations.get(user.id)}
        for user in users
    ]


def describe_account(user: User) -> dict[str, Any]:
    open_visit_count = select(func.count()).where(Visit.assignee_id == user.id, Visit.is_open)
    series_count = select(func.count()).where(
        VisitSeries.assignee_id == user.id,
        VisitSeries.ends_on.is_(None) | (VisitSeries.ends_on >= get_today()),
    )
    return summarize_users([user])[0] | {
        "sessions": list_open_sessions(user),
        "open_visit_count": db.session.scalar(open_visit_count),
        "series_count": db.session.scalar(series_count),
    }
