import pytest

from tests.support.locations import parse_time


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Noon on Wednesday 13 January 2027 in New York."""
    time_machine.move_to(parse_time("12:00", "2027-01-13").timestamp(), tick=False)
