from collections.abc import Sequence
from typing import Any, cast
from uuid import UUID, uuid4, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from daymark.checklists.models import ChecklistItem, ChecklistTemplate, ChecklistTemplateVersion
from daymark.clock import get_current_time
from daymark.concurrency import check_unchanged
from daymark.database import db, get_record
from daymark.errors import ConflictError, NotFoundError
from daymark.organization.service import get_organization
from daymark.pagination import Page, fetch_page
from daymark.push.events import notify_everyone


def get_template(template_id: UUID) -> ChecklistTemplate:
    return get_record(ChecklistTemplate, template_id, "This checklist does not exist.")


def get_template_version(template_id: UUID, version: int) -> ChecklistTemplateVersion:
    if not 1 <= version <= get_template(template_id).version:
        raise NotFoundError("This version of the checklist does not exist.")
    return db.session.get_one(ChecklistTemplateVersion, (template_id, version))


def list_templates(*, is_archived: bool) -> list[ChecklistTemplate]:
    archived_at = ChecklistTemplate.archived_at
    templates = db.session.scalars(
        select(ChecklistTemplate).where(
            archived_at.is_not(None) if is_archived else archived_at.is_(None)
        )
    )
    return sorted(templates, key=lambda template: template.current_version.name.casefold())


def list_template_versions(template: ChecklistTemplate, query: dict[str, Any]) -> Page:
    return fetch_page(
        select(ChecklistTemplateVersion).where(ChecklistTemplateVersion.template_id == template.id),
        [ChecklistTemplateVersion.version],
        cursor=query["cursor"],
        limit=query["limit"],
        is_descending=True,
    )


def create_template(values: dict[str, Any]) -> ChecklistTemplate:
    """Create a template. The organization's first template becomes its default."""
    template_id = values.get("id") or uuid4()
    items = assign_item_ids(values["items"], template_id, version=1)
    db.session.execute(insert(ChecklistTemplate).values(id=template_id).on_conflict_do_nothing())
    db.session.execute(
        insert(ChecklistTemplateVersion)
        .values(template_id=template_id, version=1, name=values["name"], items=items)
        .on_conflict_do_nothing()
    )
    first_version = get_template_version(template_id, 1)
    if (first_version.name, first_version.items) != (values["name"], items):
        raise ConflictError("id_conflict", "This checklist was already saved with other details.")

    template = get_template(template_id)
    if get_organization().default_template_id is None:
        set_default_template(template)
    return publish_template(template)


def update_template(template: ChecklistTemplate, changes: dict[str, Any]) -> ChecklistTemplate:
    """Apply `changes`. A different name or item list becomes a new version."""
    check_unchanged(template, changes["updated_at"])
    is_archived = changes.get("is_archived", template.archived_at is not None)
    if is_archived and changes.get("is_default", template.is_default):
        raise ConflictError(
            "default_template",
            "The default checklist can’t be archived. Make another checklist the default first.",
        )
    template.archived_at = (template.archived_at or get_current_time()) if is_archived else None

    current = template.current_version
    version = template.version + 1
    name = changes.get("name", current.name)
    items = assign_item_ids(changes.get("items", current.items), template.id, version)
    if (name, items) != (current.name, current.items):
        template.version = version
        db.session.add(
            ChecklistTemplateVersion(
                template_id=template.id, version=version, name=name, items=items
            )
        )
    if changes.get("is_default"):
        set_default_template(template)
    return publish_template(template)


def assign_item_ids(
    items: Sequence[dict[str, Any]], template_id: UUID, version: int
) -> list[ChecklistItem]:
    """Generated IDs are deterministic, so that a repeated request has the same content."""
    return [
        cast(ChecklistItem, {"id": str(uuid5(template_id, f"{version}.{index}")), **item})
        for index, item in enumerate(items)
    ]


def set_default_template(template: ChecklistTemplate) -> None:
    get_organization().default_template_id = template.id
    notify_everyone("organization")


def publish_template(template: ChecklistTemplate) -> ChecklistTemplate:
    """Flush, reload the read-only relationships of `template`, and notify clients."""
    db.session.flush()
    db.session.refresh(template)
    notify_everyone("templates")
    return template
