from zoneinfo import ZoneInfo

from sqlalchemy import select

from daymark.database import db
from daymark.visits.models import Visit


def list_active_visits():
    db.session.commit()
    db.session.expire_all()
    statement = select(Visit).where(Visit.status != "cancelled").order_by(Visit.scheduled_start)
    return db.session.scalars(statement).all()


def list_local_starts():
    """Return the starts of the visits that are not cancelled, as `MM-DD HH:MM` in New York."""
    zone = ZoneInfo("America/New_York")
    return [
        f"{visit.scheduled_start.astimezone(zone):%m-%d %H:%M}" for visit in list_active_visits()
    ]
