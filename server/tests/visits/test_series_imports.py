from dataclasses import replace
from datetime import time

import pytest

from daymark.visits.series.imports import SeriesPlan, find_changed_site_ids, save_imported_series
from tests.factories.checklists import TemplateFactory
from tests.factories.sites import SiteFactory
from tests.factories.users import UserFactory
from tests.support.visit_series import list_active_visits, list_local_starts


@pytest.fixture
def plan(employee):
    return SeriesPlan(SiteFactory().id, employee.id, (3,), time(9), TemplateFactory().id)


def test_repeated_import_changes_nothing(plan, admin):
    save_imported_series([plan, plan], admin)
    visits = list_active_visits()

    save_imported_series([plan], admin)

    assert len(visits) == 4
    assert list_active_visits() == visits


def test_changed_plan_updates_the_series_and_its_visits(plan, admin):
    save_imported_series([plan], admin)
    colleague = UserFactory()

    save_imported_series([replace(plan, assignee_id=colleague.id, weekdays=(5,))], admin)

    assert list_local_starts() == ["03-06 09:00", "03-13 09:00", "03-20 09:00", "03-27 09:00"]
    assert {visit.assignee for visit in list_active_visits()} == {colleague}


def test_plan_that_a_site_no_longer_has_is_ended(plan, admin):
    save_imported_series([replace(plan, weekdays=(1,)), plan], admin)

    save_imported_series([plan], admin)

    assert list_local_starts() == ["03-04 09:00", "03-11 09:00", "03-18 09:00", "03-25 09:00"]
    assert find_changed_site_ids([plan]) == set()


@pytest.mark.parametrize(("hour", "expected_start"), [(9, "03-10 09:00"), (11, "03-03 11:00")])
def test_import_plans_today_only_for_a_time_still_ahead(hour, expected_start, plan, admin):
    save_imported_series([replace(plan, weekdays=(2,), start_time=time(hour))], admin)

    assert list_local_starts()[0] == expected_start


def test_query_count_does_not_grow_with_the_import(plan, admin, count_queries):
    def count_import_queries(site_count):
        plans = [replace(plan, site_id=site.id) for site in SiteFactory.create_batch(site_count)]
        moved_plans = [replace(plan, start_time=time(14)) for plan in plans]
        return count_queries(
            lambda: [save_imported_series(batch, admin) for batch in (plans, moved_plans)]
        )

    assert count_import_queries(2) == count_import_queries(10)
