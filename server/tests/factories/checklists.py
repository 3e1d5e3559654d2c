from factory import LazyFunction, Sequence

from daymark.checklists.models import ChecklistTemplate
from daymark.checklists.schemas import NewTemplateSchema
from daymark.checklists.service import create_template
from daymark.database import db
from tests.factories.base import BaseFactory


def build_item(item_id="stocked", item_type="bool", **overrides):
    """Return an item as the API takes it, with camelCase keys."""
    return {"id": item_id, "label": f"Question {item_id}", "type": item_type, **overrides}


class TemplateFactory(BaseFactory):
    """Creates version 1 through the service, so the first template is the default."""

    class Meta:
        model = ChecklistTemplate

    name = Sequence(lambda index: f"Checklist {index:04}")
    items = LazyFunction(lambda: [build_item(required=True)])

    @classmethod
    def _create(cls, _model_class, *, archived_at=None, **values):
        template = create_template(NewTemplateSchema().load(values))
        template.archived_at = archived_at
        db.session.commit()
        return template
