"""Measures a growing day without reading all of its pings again. Pure functions.

The path up to a counted ping does not depend on later pings, provided that the ping itself stays
valid. A measurement can therefore continue from the last counted ping of the previous one.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from daymark.locations.path import Ping, build_segments, sum_distance_m


class Checkpoint(NamedTuple):
    # The time of the last counted ping, or None when no ping counts.
    recorded_at: datetime | None = None
    # The unrounded distance up to that ping.
    distance_m: float = 0
    # The number of stored pings before that ping.
    earlier_ping_count: int = 0


def create_checkpoint(pings: Sequence[Ping]) -> Checkpoint:
    """Measure all `pings` of a day."""
    return add_segments(Checkpoint(), build_segments(pings), pings)


def advance_checkpoint(checkpoint: Checkpoint, pings: Sequence[Ping]) -> Checkpoint | None:
    """Continue with the `pings` from `checkpoint.recorded_at` on, that ping included.

    Return None when the later pings make that ping an outlier, so the whole day must be measured.
    """
    segments = build_segments(pings)
    if not segments or segments[0][0].recorded_at != checkpoint.recorded_at:
        return None
    return add_segments(checkpoint, segments, pings)


def add_segments(
    checkpoint: Checkpoint, segments: list[list[Ping]], pings: Sequence[Ping]
) -> Checkpoint:
    if not segments:
        return checkpoint
    recorded_at = segments[-1][-1].recorded_at
    return Checkpoint(
        recorded_at,
        checkpoint.distance_m + sum_distance_m(segments),
        checkpoint.earlier_ping_count + sum(ping.recorded_at < recorded_at for ping in pings),
    )
