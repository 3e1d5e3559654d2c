import json
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine
from sqlalchemy import func, select

from daymark.clock import get_current_time
from daymark.database import db
from daymark.organization.service import get_organization
from daymark.organization.working_hours import get_day_period, get_local_date, list_working_periods
from daymark.visits.models import Visit
from dev.server.seed.content import FIRST_EMPLOYEE, SITES, UNASSIGNED_EMPLOYEE
from dev.server.seed.seeding import seed_database
from dev.server.settings import ROOT_DIRECTORY
from dev.server.town import find_route, is_in_river

ZONE = ZoneInfo("America/New_York")
TUESDAY_MORNING = datetime(2027, 1, 12, 10, 24, tzinfo=ZONE)


@pytest.fixture
def seed_at():
    with time_machine.travel(TUESDAY_MORNING, tick=False) as traveller:

        def seed(instant):
            traveller.move_to(instant)
            seed_database()

        yield seed


def count_visits(*conditions):
    return db.session.scalar(select(func.count()).select_from(Visit).where(*conditions))


def assert_day_is_under_way():
    organization, now = get_organization(), get_current_time()
    day_end = get_day_period(organization, get_local_date(organization, now)).end
    assert list_working_periods(organization, now, now)
    assert count_visits(Visit.completed_at > now) == 0
    assert count_visits(Visit.is_open, Visit.scheduled_start < now - timedelta(days=2)) == 0
    assert count_visits(
        Visit.assignee_id == FIRST_EMPLOYEE.id,
        Visit.status == "planned",
        Visit.scheduled_start.between(now, day_end),
    )


@pytest.mark.parametrize(
    "instant",
    [datetime(2027, 1, 11, 0, 10, tzinfo=ZONE), datetime(2027, 3, 14, 23, 50, tzinfo=ZONE)],
)
def test_the_day_is_under_way_at_any_hour(seed_at, instant):
    seed_at(instant)

    assert_day_is_under_way()


@pytest.mark.parametrize("delay", [timedelta(hours=10), timedelta(days=1), timedelta(days=40)])
def test_a_later_run_keeps_completed_visits_and_continues(seed_at, delay):
    seed_at(TUESDAY_MORNING)
    select_completed = select(Visit.id, Visit.scheduled_start).where(Visit.status == "completed")
    completed_visits = set(db.session.execute(select_completed))

    seed_at(TUESDAY_MORNING + delay)

    assert completed_visits < set(db.session.execute(select_completed))
    assert_day_is_under_way()


def test_the_listed_accounts_sign_in_and_one_has_no_visits(seed_at, client):
    seed_at(TUESDAY_MORNING)

    for account in json.loads((ROOT_DIRECTORY / "dev" / "accounts.json").read_text()):
        credentials = {"email": account["email"], "password": account["password"]}
        assert client.post("/auth/login", json=credentials).json["user"]["role"] == account["role"]
    assert count_visits(Visit.assignee_id == UNASSIGNED_EMPLOYEE.id) == 0


@pytest.mark.parametrize("site", SITES, ids=lambda site: site.name)
def test_every_site_is_on_land_and_reachable_by_street(site):
    assert not is_in_river(*site.junction)
    assert find_route(SITES[0].junction, site.junction)[-1] == site.junction
