from datetime import UTC, datetime

import pytest

from tests.factories.visits import VisitFactory
from tests.support.visit_steps import start_visit, verify_visit

# Tuesday, 10:00 in New York. Daylight-saving time starts there on the following Sunday.
NOW = datetime(2026, 3, 3, 15, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine, organization):
    time_machine.move_to(NOW, tick=True)


@pytest.fixture
def visit(employee):
    return VisitFactory(assignee=employee)


@pytest.fixture
def started_visit(visit, employee_client):
    verify_visit(employee_client, visit)
    start_visit(employee_client, visit)
    return visit
