from typing import Any

from flask import current_app
from sqlalchemy.dialects.postgresql import insert

from daymark.concurrency import check_unchanged
from daymark.database import db
from daymark.organization.models import ORGANIZATION_ID, Organization
from daymark.prepared_statements import PREPARED
from daymark.push.events import notify_everyone


def get_organization() -> Organization:
    """Return the organization. The first call creates it from the configuration."""
    stored = db.session.get(Organization, ORGANIZATION_ID, execution_options=PREPARED)
    organization = stored or create_organization()
    # The identity map holds weak references, so each call would otherwise repeat the query.
    db.session.info["organization"] = organization
    return organization


def create_organization() -> Organization:
    db.session.execute(
        insert(Organization)
        .values(
            id=ORGANIZATION_ID,
            name=current_app.config["ORGANIZATION_NAME"],
            time_zone=current_app.config["ORGANIZATION_TIME_ZONE"],
        )
        .on_conflict_do_nothing()
    )
    return db.session.get_one(Organization, ORGANIZATION_ID)


def update_organization(changes: dict[str, Any]) -> Organization:
    organization = get_organization()
    check_unchanged(organization, changes.pop("updated_at"))
    for name, value in changes.items():
        setattr(organization, name, value)
    db.session.flush()
    notify_everyone("organization")
    return organization
