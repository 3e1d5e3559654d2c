from datetime import timedelta

from daymark.clock import get_current_time
from daymark.database import db
from daymark.push.connections import disconnect_outdated_sockets
from daymark.push.events import notify_change
from daymark.transactions import commit_transaction
from daymark.users.models import Role
from tests.factories.users import UserFactory


def test_socket_needs_a_valid_token(connect_socket, client):
    assert not connect_socket(client).is_connected()


def test_change_reaches_its_user_and_admins_only(connect_socket, sign_in, employee, admin):
    sockets = [connect_socket(sign_in(user)) for user in (employee, admin, UserFactory())]

    notify_change("visits", [employee.id])
    commit_transaction()

    assert [len(socket.get_received()) for socket in sockets] == [1, 1, 0]


def test_change_is_not_pushed_before_the_commit(connect_socket, admin_client):
    socket = connect_socket(admin_client)

    notify_change("visits")

    assert socket.get_received() == []


def test_socket_of_an_open_session_stays_connected(connect_socket, employee_client, time_machine):
    socket = connect_socket(employee_client)
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    disconnect_outdated_sockets()

    assert socket.is_connected()


def test_sign_out_disconnects_the_socket(connect_socket, employee_client):
    socket = connect_socket(employee_client)
    employee_client.post("/auth/logout", json={"refreshToken": employee_client.refresh_token})

    disconnect_outdated_sockets()

    assert not socket.is_connected()


def test_demotion_disconnects_the_socket(connect_socket, admin_client, admin):
    socket = connect_socket(admin_client)
    admin.role = Role.EMPLOYEE
    db.session.commit()

    disconnect_outdated_sockets()

    assert not socket.is_connected()
