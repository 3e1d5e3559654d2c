import pytest

from tests.support.locations import SharingDevice, parse_time


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(parse_time("12:00").timestamp(), tick=False)
    return time_machine


@pytest.fixture
def device(employee_client):
    return SharingDevice(employee_client, parse_time("00:00", day="2026-01-01"))
