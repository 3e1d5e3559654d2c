"""Creates the people, sites, templates and photos that are missing."""

import json
from typing import Any
from uuid import UUID

from werkzeug.security import generate_password_hash

from daymark.checklists.models import ChecklistItem, ChecklistTemplate
from daymark.checklists.schemas import ChecklistItemSchema
from daymark.checklists.service import create_template, get_template_version
from daymark.clock import get_current_time
from daymark.database import db
from daymark.photos.models import Photo
from daymark.photos.service import reference_photos, store_photo
from daymark.sites.models import Site
from daymark.sites.service import create_site
from daymark.users.models import Role, User
from dev.server.photos import draw_shelf_photo
from dev.server.seed.content import (
    ADMIN,
    PAUSED_EMPLOYEE,
    SITES,
    TEAM,
    TEMPLATE_ITEMS,
    UNASSIGNED_EMPLOYEE,
    Person,
    create_seed_id,
)
from dev.server.settings import ROOT_DIRECTORY
from dev.server.town import get_position

PHOTOS_PER_PERSON = 2


def read_password() -> str:
    """Return the password of dev/accounts.json, which every seeded person shares."""
    return str(json.loads((ROOT_DIRECTORY / "dev" / "accounts.json").read_text())[0]["password"])


def get_template_id(name: str) -> UUID:
    return create_seed_id("template", name)


def get_template_items(name: str) -> list[ChecklistItem]:
    return get_template_version(get_template_id(name), 1).items


def list_photo_ids(person: Person) -> list[UUID]:
    return [create_seed_id("photo", person.name, index) for index in range(PHOTOS_PER_PERSON)]


def seed_users() -> None:
    password_hash = generate_password_hash(read_password())
    for person in (ADMIN, *TEAM, UNASSIGNED_EMPLOYEE):
        if db.session.get(User, person.id) is None:
            db.session.add(
                User(
                    id=person.id,
                    name=person.name,
                    email=person.email,
                    role=Role.ADMIN if person == ADMIN else Role.EMPLOYEE,
                    password_hash=password_hash,
                    deletion_requested_at=get_current_time() if person == PAUSED_EMPLOYEE else None,
                )
            )
    db.session.flush()


def seed_sites() -> None:
    for index, site in enumerate(SITES):
        if db.session.get(Site, site.id) is None:
            values: dict[str, Any] = {
                "id": site.id,
                "name": site.name,
                "address": site.address,
                "contact_name": site.contact_name,
                # This range is reserved for fiction.
                "contact_phone": site.contact_name and f"+44 1632 9601{index:02}",
                "access_notes": site.access_notes,
                "external_id": f"S-{101 + index}",
            }
            create_site(values | get_position(*site.junction)._asdict(), ADMIN.id)


def seed_templates() -> None:
    for name, items in TEMPLATE_ITEMS.items():
        template_id = get_template_id(name)
        if db.session.get(ChecklistTemplate, template_id) is None:
            loaded_items = ChecklistItemSchema(many=True).load(items)
            create_template({"id": template_id, "name": name, "items": loaded_items})


def seed_photos() -> None:
    for person in TEAM:
        user = db.session.get_one(User, person.id)
        for photo_id in list_photo_ids(person):
            if db.session.get(Photo, photo_id) is None:
                store_photo(photo_id, draw_shelf_photo(photo_id.int), user)
                reference_photos({photo_id}, user)
