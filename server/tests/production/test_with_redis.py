"""Push and jobs across processes. These tests need a Redis server at REDIS_URL."""

import os
from datetime import timedelta
from uuid import uuid4

import pytest
import redis
import requests
import socketio
from sqlalchemy import func, select

from daymark.auth.jobs import delete_expired_sessions
from daymark.auth.models import AuthSession
from daymark.clock import get_current_time
from daymark.database import db
from tests.support import processes

pytestmark = pytest.mark.skipif("REDIS_URL" not in os.environ, reason="REDIS_URL is not set")


@pytest.fixture(scope="module")
def production_environ(environ):
    return environ | processes.UNUSED_MAIL_SETTINGS


@pytest.fixture(scope="module")
def api_url(production_environ):
    port = processes.find_free_port()
    process = processes.start_api(production_environ, port)
    yield f"http://127.0.0.1:{port}/api"
    processes.stop_process(process)


@pytest.fixture(scope="module")
def push_url(production_environ):
    port = processes.find_free_port()
    process = processes.start_push(production_environ, port)
    yield f"http://127.0.0.1:{port}"
    processes.stop_process(process)


@pytest.fixture
def worker(production_environ):
    process = processes.start_worker(production_environ)
    yield
    processes.stop_process(process)


@pytest.fixture
def employee_socket(push_url, employee_client):
    with socketio.SimpleClient(reconnection=False) as socket:
        socket.connect(
            push_url,
            auth={"token": employee_client.access_token},
            transports=["websocket"],
            socketio_path="/api/socket.io",
            wait_timeout=processes.TIMEOUT_SECONDS,
        )
        broker = redis.from_url(os.environ["REDIS_URL"])
        processes.wait_until(lambda: broker.pubsub_channels("socketio"))
        yield socket


def test_change_in_the_api_process_reaches_a_socket_of_the_push_process(
    api_url, employee_socket, admin_client
):
    requests.patch(
        f"{api_url}/organization",
        json={"name": "Acme", "updatedAt": admin_client.get("/organization").json["updatedAt"]},
        headers={"Authorization": f"Bearer {admin_client.access_token}"},
    )

    event = employee_socket.receive(processes.TIMEOUT_SECONDS)

    assert event == ["changed", {"resource": "organization"}]


def test_live_change_in_the_api_process_reaches_an_open_map(
    api_url, employee_socket, admin, admin_client
):
    employee_socket.call("live:subscribe")
    requests.put(
        f"{api_url}/sharing-periods/{uuid4()}",
        json={"startedAt": get_current_time().isoformat()},
        headers={"Authorization": f"Bearer {admin_client.access_token}"},
    )

    name, event = employee_socket.receive(processes.TIMEOUT_SECONDS)

    assert (name, event["userIds"]) == ("live", [str(admin.id)])


def test_push_process_disconnects_a_deactivated_user(employee_socket, employee):
    employee.active = False
    db.session.commit()

    assert processes.wait_until(lambda: not employee_socket.connected)


def test_worker_runs_a_job_from_another_process(production_environ, worker, employee):
    last_used_at = get_current_time() - timedelta(days=31)
    db.session.add(AuthSession(user=employee, last_used_at=last_used_at))
    db.session.commit()

    processes.start_python_module(
        production_environ, "celery", "--app", "wsgi:celery", "call", delete_expired_sessions.name
    ).wait()

    assert processes.wait_until(lambda: db.session.scalar(select(func.count(AuthSession.id))) == 0)
