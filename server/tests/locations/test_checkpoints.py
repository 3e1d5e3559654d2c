from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from daymark.locations.checkpoints import Checkpoint, advance_checkpoint, create_checkpoint
from daymark.locations.path import Ping, build_path

START = datetime(2027, 1, 11, 9, tzinfo=UTC)
METRES_PER_DEGREE = 111_194.93

# The seconds since the previous ping and the position: jitter, travel, outliers and gaps.
STEPS = st.lists(
    st.tuples(st.sampled_from([5, 60, 601]), st.sampled_from([0, 20, 40, 300, 900, 50_000])),
    min_size=2,
    max_size=12,
)


def create_pings(steps):
    pings, recorded_at = [], START
    for elapsed_s, north_m in steps:
        recorded_at += timedelta(seconds=elapsed_s)
        pings.append(Ping(north_m / METRES_PER_DEGREE, 10, 10, recorded_at))
    return pings


@given(STEPS)
def test_a_checkpoint_has_the_distance_of_the_path(steps):
    pings = create_pings(steps)

    assert round(create_checkpoint(pings).distance_m) == build_path(pings).distance_m


@settings(max_examples=500)
@given(STEPS, st.data())
def test_advancing_a_checkpoint_equals_measuring_the_whole_day(steps, data):
    pings = create_pings(steps)
    checkpoint = create_checkpoint(pings[: data.draw(st.integers(1, len(pings) - 1))])
    expected = create_checkpoint(pings)

    advanced = advance_checkpoint(checkpoint, pings[checkpoint.earlier_ping_count :])

    assert advanced in (None, expected._replace(distance_m=pytest.approx(expected.distance_m)))


def test_a_checkpoint_advances_to_the_last_ping_that_moved():
    pings = create_pings([(60, 0), (60, 300), (60, 900), (60, 910)])

    advanced = advance_checkpoint(create_checkpoint(pings[:2]), pings[1:])

    assert advanced == Checkpoint(pings[2].recorded_at, pytest.approx(900), earlier_ping_count=2)


def test_a_checkpoint_does_not_advance_from_a_ping_that_became_an_outlier():
    pings = create_pings([(60, 50_000), (60, 0), (60, 300)])

    assert advance_checkpoint(create_checkpoint(pings[:1]), pings) is None
