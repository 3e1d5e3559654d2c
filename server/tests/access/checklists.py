from tests.factories.checklists import TemplateFactory
from tests.support.access import ADMIN, SIGNED_IN, AccessRule


def arrange_version(_owner):
    return {"path": f"/templates/{TemplateFactory().id}/versions/1"}


RULES = [
    AccessRule("GET /templates", SIGNED_IN),
    AccessRule("POST /templates", ADMIN),
    AccessRule("GET /templates/<uuid:template_id>", SIGNED_IN),
    AccessRule("PATCH /templates/<uuid:template_id>", ADMIN),
    AccessRule("GET /templates/<uuid:template_id>/versions", SIGNED_IN),
    AccessRule(
        "GET /templates/<uuid:template_id>/versions/<int:version>", SIGNED_IN, arrange_version
    ),
]
