"""Kills each production process under load. As root, in `server/`: `python -m pytest drills`."""

import errno
from contextlib import contextmanager
from datetime import datetime
from time import sleep
from uuid import UUID, uuid4

import pytest
import requests
from sqlalchemy import select

from benchmarks.deployment import API_URLS
from benchmarks.organizations import ADMIN_ID, create_token
from daymark.clock import get_current_time
from daymark.database import db
from daymark.locations.models import LocationPing
from daymark.photos.storage import has_files
from daymark.visits.models import Visit
from daymark.visits.steps.models import Submission
from tests.factories.users import PASSWORD
from tests.support.processes import TIMEOUT_SECONDS, wait_until

# `RestartSec` of the units.
RESTART_DELAY_SECONDS = 2
# The periodic mail job runs every two minutes.
MAIL_TIMEOUT_SECONDS = 150


def wait_for_visits(traffic):
    """Return once every device has begun and completed another visit."""
    initial_counts = traffic.count_visits()
    wait_until(
        lambda: all(
            count >= initial_count + 2
            for count, initial_count in zip(traffic.count_visits(), initial_counts, strict=True)
        )
    )


def wait_for_push(live_events):
    """Return once a position that was recorded after this call has been pushed."""
    start = get_current_time()

    def has_new_position():
        positions = live_events.get(timeout=TIMEOUT_SECONDS)["items"]
        return any(datetime.fromisoformat(item["recordedAt"]) > start for item in positions)

    wait_until(has_new_position)


def wait_for_mail(deployment, email):
    messages = deployment.mailbox.messages
    wait_until(lambda: any(message["to"] == email for message in messages), MAIL_TIMEOUT_SECONDS)


def invite_employee():
    email = f"{uuid4().hex}@example.com"
    requests.post(
        f"{API_URLS[1]}/auth/invite",
        json={"invitees": [{"email": email}]},
        headers={"Authorization": f"Bearer {create_token(ADMIN_ID)}"},
    ).raise_for_status()
    return email


def list_statuses(traffic):
    return {attempt.status for device in traffic.devices for attempt in device.attempts}


def assert_acknowledged_work_is_stored(traffic):
    traffic.stop_devices()
    db.session.close()
    for device in traffic.devices:
        ping_times = db.session.scalars(
            select(LocationPing.recorded_at).filter_by(user_id=device.user_id)
        )
        assert set(map(datetime.fromisoformat, device.acknowledged_ping_times)) <= set(ping_times)
        for ids in device.acknowledged_visits:
            submission = db.session.scalars(select(Submission).filter_by(visit_id=ids["visit"]))
            assert submission.one().id == UUID(ids["submission"])
            assert db.session.get_one(Visit, ids["visit"]).status == "completed"
            assert has_files(UUID(ids["photo"]))


@contextmanager
def cause_outage(deployment, name):
    deployment.kill_process(name)
    try:
        yield
        sleep(RESTART_DELAY_SECONDS)
    finally:
        deployment.start_process(name)


@contextmanager
def fill_disk(directory):
    filler_path = directory / "filler"
    no_space = pytest.raises(OSError, check=lambda error: error.errno == errno.ENOSPC)
    with filler_path.open("wb", buffering=0) as file, no_space:
        while True:
            file.write(bytes(1024 * 1024))
    try:
        yield
    finally:
        filler_path.unlink()


@pytest.mark.parametrize("name", ["api-1", "push", "worker", "redis"])
def test_work_continues_and_recovers_when_a_process_is_killed(
    name, deployment, traffic, live_events
):
    wait_for_visits(traffic)
    login = {"email": "person0@example.com", "password": PASSWORD}

    with cause_outage(deployment, name):
        invited_email = invite_employee()
        assert requests.post(f"{API_URLS[1]}/auth/login", json=login).status_code == 200
        wait_for_visits(traffic)

    wait_for_push(live_events)
    wait_for_visits(traffic)
    assert_acknowledged_work_is_stored(traffic)
    assert list_statuses(traffic) == ({200, 201, None} if name == "api-1" else {200, 201})
    wait_for_mail(deployment, invited_email)


def test_service_recovers_when_postgresql_is_killed(cluster, deployment, traffic, live_events):
    wait_for_visits(traffic)
    invited_email = invite_employee()
    db.session.close()

    cluster.kill_server()
    sleep(RESTART_DELAY_SECONDS)
    cluster.start_server()

    wait_for_push(live_events)
    wait_for_visits(traffic)
    assert_acknowledged_work_is_stored(traffic)
    assert list_statuses(traffic) == {200, 201, 503}
    wait_for_mail(deployment, invited_email)


def test_photo_uploads_are_retried_until_a_full_disk_has_space(photo_directory, traffic):
    with fill_disk(photo_directory):
        wait_until(lambda: 503 in list_statuses(traffic))

    wait_for_visits(traffic)
    assert_acknowledged_work_is_stored(traffic)
    assert list_statuses(traffic) == {200, 201, 503}
    assert list(photo_directory.rglob("*.tmp")) == []
