import os
import secrets
import uuid
from contextlib import contextmanager

from dotenv import dotenv_values, find_dotenv
from sqlalchemy import create_engine, make_url, text

from daymark.config import read_core_config

IN_PROCESS_SERVICES = {
    "CELERY": {"task_always_eager": True, "task_eager_propagates": True},
    "SOCKETIO": {"async_mode": "threading"},
    "RATELIMIT_STORAGE_URI": "memory://",
}


def get_server_url():
    """Return the address of the PostgreSQL server on which temporary databases are created."""
    settings = dotenv_values(find_dotenv()) | os.environ
    url = settings.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432")
    return make_url(url).set(drivername="postgresql+psycopg", database="postgres")


@contextmanager
def create_temporary_database(options="TEMPLATE template0 ENCODING 'UTF8'"):
    name = f"daymark_test_{uuid.uuid4().hex[:12]}"
    engine = create_engine(get_server_url(), isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} {options}"))
    try:
        yield engine.url.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
        engine.dispose()


def create_environ(database_url, photo_directory):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": "https://daymark.example.com",
        "ORGANIZATION_EMAIL_DOMAINS": "example.com",
        "ORGANIZATION_TIME_ZONE": "America/New_York",
        "PHOTO_DIRECTORY": str(photo_directory),
    }


def create_config(environ):
    return read_core_config(environ) | IN_PROCESS_SERVICES
