"""Builds location requests. Times are wall times in the organization's zone, on a Monday."""

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

MONDAY = "2027-01-11"
METRES_PER_DEGREE = 111_194.93


def parse_time(wall_time, day=MONDAY):
    return datetime.fromisoformat(f"{day}T{wall_time}").replace(tzinfo=ZoneInfo("America/New_York"))


def create_ping(wall_time, north_m=0, day=MONDAY, **overrides):
    return {
        "lat": 40 + north_m / METRES_PER_DEGREE,
        "lng": -74,
        "accuracyM": 10,
        "recordedAt": parse_time(wall_time, day).isoformat(),
    } | overrides


class SharingDevice:
    """A signed-in client that turned sharing on at `started_at`."""

    def __init__(self, client, started_at):
        self.client = client
        self.start_sharing(started_at)

    def start_sharing(self, started_at):
        self.period_path = f"/sharing-periods/{uuid4()}"
        self.period = {"startedAt": started_at.isoformat()}
        return self.client.put(self.period_path, json=self.period)

    def end_sharing(self, wall_time, reason="paused"):
        end = {"endedAt": parse_time(wall_time).isoformat(), "endReason": reason}
        return self.client.put(self.period_path, json=self.period | end)

    def upload(self, *pings, **fields):
        return self.client.post("/pings", json={"pings": pings, **fields})

    def sign_out(self):
        self.client.post("/auth/logout", json={"refreshToken": self.client.refresh_token})
