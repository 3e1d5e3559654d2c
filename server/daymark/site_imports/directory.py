from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from daymark.checklists.service import list_templates
from daymark.database import db
from daymark.site_imports.cells import CellError, quote_cell
from daymark.users.models import User


def normalize_name(name: str) -> str:
    """Ignore case and word order, so that "OKAFOR, Maya" finds Maya Okafor."""
    return " ".join(sorted(name.casefold().replace(",", " ").split()))


class Directory:
    """The active people and checklists that rows may name, loaded once for a whole file."""

    def __init__(self, template_id: UUID | None) -> None:
        """`template_id` serves rows that name no checklist; None means the default template."""
        self._fallback_template_id: UUID | None = None
        self._person_ids: defaultdict[str, set[UUID]] = defaultdict(set)
        self._template_ids: defaultdict[str, set[UUID]] = defaultdict(set)
        people = db.session.execute(select(User.id, User.name, User.email).where(User.active))
        for user_id, name, email in people:
            self._person_ids[normalize_name(name)].add(user_id)
            self._person_ids[email].add(user_id)
        for template in list_templates(is_archived=False):
            self._template_ids[normalize_name(template.current_version.name)].add(template.id)
            if template.id == template_id or (template_id is None and template.is_default):
                self._fallback_template_id = template.id

    def find_person_id(self, text: str) -> UUID:
        if not text:
            raise CellError("The person is missing.")
        person_ids = self._person_ids[normalize_name(text)]
        if not person_ids:
            raise CellError(f"No active person has the name or e-mail {quote_cell(text)}.")
        if len(person_ids) > 1:
            raise CellError(f"Several people are called {quote_cell(text)}. Use their e-mail.")
        return next(iter(person_ids))

    def find_template_id(self, text: str) -> UUID:
        if not text:
            if self._fallback_template_id is None:
                raise CellError(
                    "Visits need a checklist. Choose one, or create one under Checklists."
                )
            return self._fallback_template_id
        template_ids = self._template_ids[normalize_name(text)]
        if not template_ids:
            raise CellError(f"No checklist is called {quote_cell(text)}.")
        if len(template_ids) > 1:
            raise CellError(f"Several checklists are called {quote_cell(text)}. Rename one.")
        return next(iter(template_ids))
