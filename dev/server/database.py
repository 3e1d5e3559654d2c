import psycopg
from psycopg import sql
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

CONNECT_TIMEOUT_SECONDS = 5


class DatabaseUnavailableError(Exception):
    pass


def create_missing_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    try:
        url = make_url(database_url).set(drivername="postgresql")
    except (ArgumentError, ValueError) as error:
        raise DatabaseUnavailableError("DATABASE_URL is not a valid URL") from error
    if not url.database:
        raise DatabaseUnavailableError("DATABASE_URL names no database")

    server_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        with psycopg.connect(
            server_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if connection.execute(query, [url.database]).fetchone() is None:
                statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
                connection.execute(statement.format(sql.Identifier(url.database)))
    except psycopg.Error as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise DatabaseUnavailableError(f"Cannot use PostgreSQL at {url} ({cause})") from error
