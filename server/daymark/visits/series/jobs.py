from celery import shared_task
from sqlalchemy import select

from daymark.database import db
from daymark.sites.models import Site
from daymark.users.models import User
from daymark.visits.series.generation import generate_visits
from daymark.visits.series.models import VisitSeries
from daymark.visits.series.occurrences import HORIZON, get_today


@shared_task
def extend_visit_series() -> None:
    """Keep every series generated. One with an archived site or inactive assignee is paused."""
    statement = (
        select(VisitSeries)
        .join(Site, Site.id == VisitSeries.site_id)
        .join(User, User.id == VisitSeries.assignee_id)
        .where(
            VisitSeries.generated_through < get_today() + HORIZON,
            VisitSeries.ends_on.is_(None) | (VisitSeries.ends_on > VisitSeries.generated_through),
            Site.archived_at.is_(None),
            User.active,
        )
        .order_by(VisitSeries.id)
        .with_for_update(of=VisitSeries, key_share=True)
    )
    generate_visits(db.session.scalars(statement).all())
