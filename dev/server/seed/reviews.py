"""Leaves only the recent problems in "Needs attention"."""

from datetime import datetime

from sqlalchemy import or_, select

from daymark.database import db
from daymark.users.models import User
from daymark.visits.models import Visit
from daymark.visits.review import FLAG_CONDITIONS, mark_reviewed
from dev.server.seed.content import ADMIN


def review_visits(before: datetime) -> None:
    admin = db.session.get_one(User, ADMIN.id)
    statement = select(Visit).where(Visit.scheduled_start < before, or_(*FLAG_CONDITIONS.values()))
    for visit in db.session.scalars(statement).all():
        mark_reviewed(visit, FLAG_CONDITIONS.keys(), admin)
