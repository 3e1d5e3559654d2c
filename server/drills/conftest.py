import subprocess
from concurrent.futures import ThreadPoolExecutor
from queue import Queue
from tempfile import TemporaryDirectory
from threading import Event

import pytest
import socketio

from benchmarks.deployment import connect_socket, run_deployment
from benchmarks.device import Device
from benchmarks.organizations import ADMIN_ID, create_token, generate_organization, open_app
from drills import postgres
from tests.factories.photos import build_image

STAFF_COUNT = 8


@pytest.fixture(scope="session")
def cluster():
    with TemporaryDirectory(dir="/tmp") as directory:
        cluster = postgres.Cluster(directory)
        cluster.start_server()
        yield cluster
        cluster.stop_server()


@pytest.fixture(scope="session")
def app(cluster):
    with open_app(postgres.URL) as app:
        generate_organization(STAFF_COUNT)
        yield app


@pytest.fixture(scope="session")
def photo_directory(app):
    """A file system of its own, small enough to fill."""
    directory = app.config["PHOTO_DIRECTORY"]
    subprocess.run(["mount", "-t", "tmpfs", "-o", "size=64m", "tmpfs", directory], check=True)
    yield directory
    subprocess.run(["umount", directory], check=True)


@pytest.fixture(scope="session")
def deployment(app, photo_directory):
    with run_deployment(app.config["ENVIRON"]) as deployment:
        yield deployment


class Traffic:
    """Devices that ping, poll and complete visits without a pause."""

    def __init__(self, executor):
        self.devices = [Device(index, build_image()) for index in range(STAFF_COUNT)]
        self._is_stopping = Event()
        self._futures = [executor.submit(self._run_device, device) for device in self.devices]

    def _run_device(self, device):
        while not self._is_stopping.is_set():
            device.upload_ping()
            device.poll_positions()
            device.complete_visit()

    def count_visits(self):
        """Return each device's completed visits, or raise the error that stopped a device."""
        for future in self._futures:
            if future.done():
                future.result()
        return [len(device.acknowledged_visits) for device in self.devices]

    def stop_devices(self):
        self._is_stopping.set()
        for future in self._futures:
            future.result()


@pytest.fixture
def traffic(deployment):
    with ThreadPoolExecutor(STAFF_COUNT) as executor:
        traffic = Traffic(executor)
        yield traffic
        traffic.stop_devices()


@pytest.fixture
def live_events(deployment):
    """The events of an open map that reconnects and subscribes again, as the app does."""
    events = Queue()
    socket = socketio.Client(reconnection_delay=0.2, reconnection_delay_max=1)
    socket.on("connect", lambda: socket.emit("live:subscribe"))
    socket.on("live", events.put)
    connect_socket(socket, create_token(ADMIN_ID))
    yield events
    socket.shutdown()
