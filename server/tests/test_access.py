import re
import uuid
from importlib import import_module
from pathlib import Path

import pytest

from daymark.api import API_PREFIX
from daymark.users.models import Role
from tests.factories.users import UserFactory
from tests.support.access import EVERYONE

RULES = [
    rule
    for path in sorted((Path(__file__).parent / "access").glob("*.py"))
    for rule in import_module(f"tests.access.{path.stem}").RULES
]
ROLES_BY_CALLER = {"other_employee": Role.EMPLOYEE, "admin": Role.ADMIN}


def build_request(rule):
    method, pattern = rule.route.split()
    if rule.arrange:
        return {"method": method, **rule.arrange(UserFactory())}
    path = re.sub(r"<.+?>", str(uuid.uuid4()), re.sub(r"<int:.+?>", "1", pattern))
    return {"method": method, "path": path}


def test_every_route_has_an_access_rule(app):
    routes = {
        f"{method} {url_rule.rule.removeprefix(API_PREFIX)}"
        for url_rule in app.url_map.iter_rules()
        for method in url_rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {rule.route for rule in RULES}


@pytest.mark.parametrize("caller", sorted(EVERYONE))
@pytest.mark.parametrize("rule", RULES, ids=lambda rule: rule.route)
def test_route_admits_only_its_allowed_callers(rule, caller, client, sign_in):
    request = build_request(rule)
    if caller != "anonymous":
        client = sign_in(UserFactory(role=ROLES_BY_CALLER[caller]))

    status = client.open(**request).status_code

    # A 404 for a record that exists hides it from the caller.
    is_refused = status in (401, 403) or (status == 404 and rule.arrange is not None)
    assert status < 500
    assert is_refused == (caller not in rule.allowed_callers)
