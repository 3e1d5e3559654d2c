from tests.factories.personal_tasks import TaskFactory
from tests.support.access import OWNER_ONLY, SIGNED_IN, AccessRule


def arrange_task(owner):
    return {"path": f"/tasks/{TaskFactory(user_id=owner.id).id}", "json": {}}


RULES = [
    AccessRule("GET /tasks", SIGNED_IN),
    AccessRule("POST /tasks", SIGNED_IN),
    AccessRule("PATCH /tasks/<uuid:task_id>", OWNER_ONLY, arrange_task),
    AccessRule("DELETE /tasks/<uuid:task_id>", OWNER_ONLY, arrange_task),
]
