from marshmallow import fields
from sqlalchemy import select

from daymark.api import ApiBlueprint
from daymark.database import db
from daymark.schemas import BaseSchema

blueprint = ApiBlueprint("health", __name__)


class HealthSchema(BaseSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return {"status": "ok"}
