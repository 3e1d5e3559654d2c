import pytest

from tests.factories.users import UserFactory
from tests.support.locations import SharingDevice, create_ping, parse_time


@pytest.fixture
def open_map(connect_socket):
    def connect_and_subscribe(client):
        socket = connect_socket(client)
        socket.emit("live:subscribe")
        return socket

    return connect_and_subscribe


def list_events(socket):
    return [event["args"][0] for event in socket.get_received() if event["name"] == "live"]


def test_changes_within_one_interval_arrive_as_one_event(
    device, admin_client, sign_in, open_map, publish_live_changes
):
    socket = open_map(admin_client)
    device.upload(create_ping("11:58"))
    device.upload(create_ping("11:59", lng=-73))
    SharingDevice(sign_in(UserFactory()), parse_time("09:00")).upload(create_ping("11:59"))

    publish_live_changes()

    [event] = list_events(socket)
    assert [position["lng"] for position in event["items"]] == [-73, -74]


def test_a_client_without_a_map_receives_nothing(
    device, admin_client, connect_socket, open_map, publish_live_changes
):
    never_subscribed_socket, closed_map_socket = (
        connect_socket(admin_client),
        open_map(admin_client),
    )
    closed_map_socket.emit("live:unsubscribe")
    device.upload(create_ping("11:59"))

    publish_live_changes()

    assert list_events(never_subscribed_socket) == list_events(closed_map_socket) == []


def test_a_pause_reaches_everyone_and_its_reason_only_admins(
    device, employee, admin_client, sign_in, open_map, publish_live_changes
):
    admin_socket, teammate_socket = open_map(admin_client), open_map(sign_in(UserFactory()))
    device.end_sharing("11:30")

    publish_live_changes()

    [admin_event], [teammate_event] = list_events(admin_socket), list_events(teammate_socket)
    assert admin_event["notSharing"][0]["reason"] == "paused"
    assert teammate_event["userIds"] == [str(employee.id)]
    assert (teammate_event["items"], teammate_event["notSharing"]) == ([], [])
