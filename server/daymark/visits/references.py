"""Checks the sites, people and templates that a planning request names."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import select

from daymark.checklists.models import ChecklistTemplate
from daymark.database import db
from daymark.errors import create_field_error
from daymark.organization.service import get_organization
from daymark.sites.models import Site
from daymark.users.models import User

INACTIVE_ASSIGNEE_MESSAGE = "Choose a person with an active account."


def check_sites(site_ids: Collection[UUID], field_name: str, allows_archived: bool = False) -> None:
    sites = db.session.scalars(select(Site).where(Site.id.in_(site_ids))).all()
    if len(sites) < len(set(site_ids)):
        raise create_field_error(field_name, "Choose a site from the list.")
    for site in sites:
        if site.archived_at and not allows_archived:
            raise create_field_error(field_name, f"{site.name} is archived. Choose another site.")


def find_active_user_ids(user_ids: Collection[UUID]) -> set[UUID]:
    return set(db.session.scalars(select(User.id).where(User.id.in_(user_ids), User.active)))


def check_assignee(user_id: UUID) -> None:
    if not find_active_user_ids([user_id]):
        raise create_field_error("assigneeId", INACTIVE_ASSIGNEE_MESSAGE)


def resolve_template(template_id: UUID | None, allows_archived: bool = False) -> ChecklistTemplate:
    """Return the template, or the organization's default when `template_id` is None."""
    template_id = template_id or get_organization().default_template_id
    if template_id is None:
        raise create_field_error("templateId", "No default checklist has been chosen yet.")
    template = db.session.get(ChecklistTemplate, template_id)
    if template is None:
        raise create_field_error("templateId", "Choose a checklist from the list.")
    if template.archived_at and not allows_archived:
        raise create_field_error("templateId", "This checklist is archived. Choose another.")
    return template


def select_changes(record: object, values: dict[str, Any]) -> dict[str, Any]:
    """Return the entries of `values` that differ from the attributes of `record`."""
    return {name: value for name, value in values.items() if getattr(record, name) != value}


def check_changed_references(changes: dict[str, Any]) -> None:
    if "site_id" in changes:
        check_sites([changes["site_id"]], "siteId")
    if "assignee_id" in changes:
        check_assignee(changes["assignee_id"])
    if "template_id" in changes:
        resolve_template(changes["template_id"])
