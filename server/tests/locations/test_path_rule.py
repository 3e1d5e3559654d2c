from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from daymark.locations.path import Ping, build_path

START = datetime(2027, 1, 11, 9, tzinfo=UTC)
METRES_PER_DEGREE = 111_194.93


def create_ping(minute, north_m, east_m=0, accuracy_m=10):
    return Ping(
        lat=north_m / METRES_PER_DEGREE,
        lng=10 + east_m / METRES_PER_DEGREE,
        accuracy_m=accuracy_m,
        recorded_at=START + timedelta(minutes=minute),
    )


def test_no_pings_make_an_empty_path():
    path = build_path([])

    assert (path.distance_m, path.segments, path.stops) == (0, [], [])


def test_pings_are_joined_in_time_order():
    first, second, third = create_ping(0, 0), create_ping(1, 300), create_ping(2, 700)

    path = build_path([third, first, second])

    assert path.segments == [[first, second, third]]
    assert path.distance_m == 700


@pytest.mark.parametrize(("gap_minutes", "expected_distance_m"), [(10, 1000), (10.01, 0)])
def test_only_gaps_up_to_ten_minutes_are_joined(gap_minutes, expected_distance_m):
    pings = [create_ping(0, 0), create_ping(gap_minutes, 1000)]

    assert build_path(pings).distance_m == expected_distance_m


def test_a_gap_begins_at_the_last_ping_even_if_it_did_not_move():
    pings = [create_ping(0, 0), create_ping(5, 0), create_ping(30, 1000)]

    assert build_path(pings).gaps == [(pings[1].recorded_at, pings[2].recorded_at)]


def test_standing_still_for_an_hour_is_not_a_gap():
    pings = [create_ping(minute, 0) for minute in range(60)] + [create_ping(60, 400)]

    path = build_path(pings)

    assert (len(path.segments), path.distance_m) == (1, 400)


@pytest.mark.parametrize(("accuracy_m", "expected_distance_m"), [(100, 500), (100.5, 0)])
def test_only_pings_accurate_to_100_metres_count(accuracy_m, expected_distance_m):
    pings = [create_ping(0, 0), create_ping(1, 500, accuracy_m=accuracy_m)]

    assert build_path(pings).distance_m == expected_distance_m


def test_movement_within_the_two_accuracies_adds_no_distance():
    pings = [create_ping(0, 0, accuracy_m=40), create_ping(1, 70, accuracy_m=40)]

    assert build_path(pings).distance_m == 0


def test_slow_movement_accumulates_from_the_last_counted_ping():
    pings = [create_ping(minute, minute * 10) for minute in range(10)]

    assert build_path(pings).distance_m == 90


@pytest.mark.parametrize("spike_minute", [0, 2, 4])
def test_a_spike_adds_no_distance_at_any_position(spike_minute):
    pings = [create_ping(minute, 5000 if minute == spike_minute else 0) for minute in range(5)]

    assert build_path(pings).distance_m == 0


def test_eight_hours_at_a_desk_with_one_spike_stay_under_100_metres():
    random = Random(1)
    pings = [
        create_ping(minute, random.gauss(0, 5), random.gauss(0, 5), accuracy_m=20)
        for minute in range(480)
    ]
    pings[200] = create_ping(200, 5000, accuracy_m=20)

    assert build_path(pings).distance_m < 100


def test_five_minutes_in_one_position_are_a_stop():
    north_by_minute = [0, 400, 800, 810, 800, 790, 800, 805, 1200, 1210, 1600]
    pings = [create_ping(minute, north_m) for minute, north_m in enumerate(north_by_minute)]

    [stop] = build_path(pings).stops

    assert (stop.arrived_at, stop.left_at) == (pings[2].recorded_at, pings[7].recorded_at)
