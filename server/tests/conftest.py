import pytest
from flask_migrate import upgrade
from hypothesis import settings
from sqlalchemy import event, text

from daymark.app import create_app
from daymark.config import read_mail_config
from daymark.database import Base, db
from daymark.extensions import limiter, socketio
from daymark.locations.live_push import register_live_push
from daymark.organization.service import get_organization
from daymark.users.models import Role
from dev.server.mailbox import Mailbox
from tests.factories.users import PASSWORD, UserFactory
from tests.support.client import ApiClient
from tests.support.config import create_config, create_environ, create_temporary_database

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def environ(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield create_environ(database_url, tmp_path_factory.mktemp("photos"))


@pytest.fixture(scope="session")
def mailbox():
    return Mailbox()


@pytest.fixture
def received_mail(mailbox):
    """The messages that arrive over SMTP during the test."""
    mailbox.messages.clear()
    return mailbox.messages


@pytest.fixture(scope="session")
def app(environ, mailbox):
    app = create_app(create_config(environ) | read_mail_config(mailbox.start_server()))
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    """Run the test in an app context, then delete every row that it created."""
    with app.app_context():
        yield
        db.session.rollback()
        # Foreign keys are checked at the end of the statement, so the order does not matter.
        deletes = ", ".join(f"d_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables)
        db.session.execute(text(f"WITH {deletes} SELECT"))
        db.session.commit()
        limiter.reset()


@pytest.fixture(autouse=True)
def publish_live_changes(app):
    """Replace the live push timer, which would fire in a later test, with a function to call."""
    callbacks = []
    register_live_push(app, schedule=callbacks.append)
    return lambda: callbacks.pop()()


@pytest.fixture
def organization():
    organization = get_organization()
    db.session.commit()
    return organization


@pytest.fixture
def admin():
    return UserFactory(role=Role.ADMIN)


@pytest.fixture
def employee():
    return UserFactory()


@pytest.fixture
def client(app):
    return ApiClient(app)


@pytest.fixture
def sign_in(app):
    def create_signed_in_client(user):
        client = ApiClient(app)
        response = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
        client.access_token = response.json["accessToken"]
        client.refresh_token = response.json["refreshToken"]
        return client

    return create_signed_in_client


@pytest.fixture
def admin_client(sign_in, admin):
    return sign_in(admin)


@pytest.fixture
def employee_client(sign_in, employee):
    return sign_in(employee)


@pytest.fixture
def connect_socket(app):
    """Connect a Socket.IO test client with the access token of an `ApiClient`."""
    sockets = []

    def connect(client):
        with app.app_context():
            sockets.append(socketio.test_client(app, auth={"token": client.access_token}))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def count_queries():
    """Return a function that calls `action` and returns how many SQL statements it ran."""

    def count(action):
        db.session.commit()
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", record_statement)
        action()
        event.remove(db.engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count
