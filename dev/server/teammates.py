"""Teammates who continue today's shifts through the HTTP API, as their phones would."""

import logging
import threading
import time
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import uuid4

import requests

from daymark.checklists.models import ChecklistItem
from daymark.clock import get_current_time
from dev.server.seed.answers import create_answers
from dev.server.seed.catalog import get_template_items, read_password
from dev.server.seed.content import (
    FIRST_EMPLOYEE,
    PAUSED_EMPLOYEE,
    TEMPLATE_ITEMS,
    UNREACHABLE_EMPLOYEE,
)
from dev.server.seed.shifts import MINUTE, Outcome, Shift, Stop
from dev.server.town import get_position

TICK_SECONDS = 20
REQUEST_TIMEOUT_SECONDS = 10
ACCURACY_M = 8

logger = logging.getLogger(__name__)


class Teammate:
    def __init__(
        self, api_url: str, shift: Shift, items_by_template: dict[str, list[ChecklistItem]]
    ) -> None:
        self.api_url = api_url
        self.shift = shift
        self.items_by_template = items_by_template
        self.session = requests.Session()
        # A proxy from the environment cannot reach the loopback interface.
        self.session.trust_env = False
        self.previous_tick = get_current_time()
        self.is_sharing = False

    def send(self, method: str, path: str, body: dict[str, Any]) -> Any:
        response = self.session.request(
            method, self.api_url + path, json=body, timeout=REQUEST_TIMEOUT_SECONDS
        )
        if response.status_code == requests.codes.unauthorized:
            self.session.headers.pop("Authorization", None)
        response.raise_for_status()
        return response.json()

    def sign_in(self) -> None:
        credentials = {"email": self.shift.person.email, "password": read_password()}
        device = {"platform": "android", "name": "Pixel 9", "osVersion": "16"}
        access_token = self.send("POST", "/auth/login", credentials | {"device": device})[
            "accessToken"
        ]
        self.session.headers["Authorization"] = f"Bearer {access_token}"
        self.is_sharing = False

    def send_ping(self, now: datetime) -> None:
        if not self.is_sharing:
            self.send("PUT", f"/sharing-periods/{uuid4()}", {"startedAt": now.isoformat()})
            self.is_sharing = True
        stop = self.shift.find_stop(now)
        position = self.shift.get_position(now)._asdict()
        ping = position | {"accuracyM": ACCURACY_M, "recordedAt": now.isoformat()}
        self.send("POST", "/pings", {"pings": [ping], "isOfficeWork": bool(stop and not stop.site)})

    def start_visit(self, stop: Stop) -> None:
        position = get_position(*stop.junction)._asdict()
        fix = position | {"accuracyM": ACCURACY_M, "verifiedAt": stop.arrival.isoformat()}
        self.send("POST", f"/visits/{stop.id}/verification", fix)
        started_at = (stop.arrival + MINUTE).isoformat()
        self.send("POST", f"/visits/{stop.id}/start", {"startedAt": started_at})

    def submit_checklist(self, stop: Stop, items: list[ChecklistItem]) -> None:
        answers = [
            {"itemId": answer["item_id"], "photoKeys": answer["photo_keys"]}
            if "photo_keys" in answer
            else {"itemId": answer["item_id"], "value": answer["value"]}
            for answer in create_answers(items, stop)
        ]
        submission = {
            "id": str(uuid4()),
            "visitId": str(stop.id),
            "submittedAt": stop.departure.isoformat(),
            "answers": answers,
        }
        self.send("POST", "/submissions", submission)

    def advance_shift(self) -> None:
        if "Authorization" not in self.session.headers:
            self.sign_in()
        now = get_current_time()
        if self.shift.person != PAUSED_EMPLOYEE:
            self.send_ping(now)
        previous_tick, self.previous_tick = self.previous_tick, now
        for stop in self.shift.stops:
            if stop.site is None or stop.outcome in (Outcome.NOT_ATTENDED, Outcome.INCOMPLETE):
                continue
            if previous_tick < stop.arrival + MINUTE <= now:
                self.start_visit(stop)
            if previous_tick < stop.departure <= now:
                self.submit_checklist(stop, self.items_by_template[stop.site.template_name])


def run_teammates(teammates: Sequence[Teammate]) -> None:
    while True:
        for teammate in teammates:
            try:
                teammate.advance_shift()
            except requests.RequestException as error:
                # Expected when a token expires or the developer changes the teammate's visits.
                logger.info("Simulating %s failed: %s", teammate.shift.person.name, error)
        time.sleep(TICK_SECONDS)


def start_teammates(api_url: str, shifts: Sequence[Shift]) -> None:
    """Simulate `shifts` in a daemon thread. Call it in an app context."""
    items_by_template = {name: get_template_items(name) for name in TEMPLATE_ITEMS}
    teammates = [
        Teammate(api_url, shift, items_by_template)
        for shift in shifts
        if shift.person not in (FIRST_EMPLOYEE, UNREACHABLE_EMPLOYEE)
    ]
    threading.Thread(target=run_teammates, args=(teammates,), daemon=True).start()
