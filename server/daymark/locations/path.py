"""The valid-ping rule, which turns one day's pings into a path. Pure functions."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from daymark.geo import calculate_distance_m

MAX_ACCURACY_M = 100
MAX_SPEED_M_PER_S = 70
MIN_MOVEMENT_M = 25
MAX_GAP = timedelta(minutes=10)
STOP_RADIUS_M = 75
MIN_STOP_DURATION = timedelta(minutes=5)


class Ping(NamedTuple):
    lat: float
    lng: float
    accuracy_m: float
    recorded_at: datetime


@dataclass(frozen=True)
class Stop:
    lat: float
    lng: float
    arrived_at: datetime
    left_at: datetime


class Gap(NamedTuple):
    start: datetime
    end: datetime


@dataclass(frozen=True)
class Path:
    distance_m: int
    segments: list[list[Ping]]
    stops: list[Stop]
    gaps: list[Gap]
    # True when retention has left only the distance.
    is_purged: bool = False


def build_path(pings: Iterable[Ping]) -> Path:
    runs = split_valid_pings(pings)
    segments = [remove_jitter(run) for run in runs]
    stops = [stop for run in runs for stop in find_stops(run)]
    gaps = [Gap(before[-1].recorded_at, after[0].recorded_at) for before, after in pairwise(runs)]
    return Path(round(sum_distance_m(segments)), segments, stops, gaps)


def build_segments(pings: Iterable[Ping]) -> list[list[Ping]]:
    """Return `build_path(pings).segments` without the cost of finding stops."""
    return [remove_jitter(run) for run in split_valid_pings(pings)]


def split_valid_pings(pings: Iterable[Ping]) -> list[list[Ping]]:
    """Return the accurate, plausible pings in time order, split at gaps over MAX_GAP."""
    accurate_pings = [ping for ping in pings if ping.accuracy_m <= MAX_ACCURACY_M]
    accurate_pings.sort(key=lambda ping: ping.recorded_at)
    runs: list[list[Ping]] = []
    for ping in remove_outliers(accurate_pings):
        if runs and ping.recorded_at - runs[-1][-1].recorded_at <= MAX_GAP:
            runs[-1].append(ping)
        else:
            runs.append([ping])
    return runs


def remove_outliers(pings: list[Ping]) -> list[Ping]:
    """Drop each ping that needs more than MAX_SPEED_M_PER_S from every neighbour it has."""
    if len(pings) < 2:
        return pings
    is_too_fast = [True, *(exceeds_max_speed(*pair) for pair in pairwise(pings)), True]
    return [
        ping
        for ping, adjacent_steps in zip(pings, pairwise(is_too_fast), strict=True)
        if not all(adjacent_steps)
    ]


def exceeds_max_speed(start: Ping, end: Ping) -> bool:
    elapsed_s = (end.recorded_at - start.recorded_at).total_seconds()
    return measure_step_m(start, end) > MAX_SPEED_M_PER_S * elapsed_s


def remove_jitter(run: list[Ping]) -> list[Ping]:
    """Keep the pings whose movement is larger than the error of the two fixes."""
    counted_pings = [run[0]]
    for ping in run[1:]:
        previous = counted_pings[-1]
        threshold_m = max(MIN_MOVEMENT_M, previous.accuracy_m + ping.accuracy_m)
        if measure_step_m(previous, ping) > threshold_m:
            counted_pings.append(ping)
    return counted_pings


def find_stops(run: list[Ping]) -> list[Stop]:
    clusters = [[run[0]]]
    for ping in run[1:]:
        if measure_step_m(clusters[-1][0], ping) <= STOP_RADIUS_M:
            clusters[-1].append(ping)
        else:
            clusters.append([ping])
    return [
        create_stop(cluster)
        for cluster in clusters
        if cluster[-1].recorded_at - cluster[0].recorded_at >= MIN_STOP_DURATION
    ]


def create_stop(cluster: list[Ping]) -> Stop:
    middle = cluster[len(cluster) // 2]
    return Stop(middle.lat, middle.lng, cluster[0].recorded_at, cluster[-1].recorded_at)


def sum_distance_m(segments: Iterable[Sequence[Ping]]) -> float:
    return sum(measure_step_m(*pair) for segment in segments for pair in pairwise(segment))


def measure_step_m(start: Ping, end: Ping) -> float:
    return calculate_distance_m(start.lat, start.lng, end.lat, end.lng)
