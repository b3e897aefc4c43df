"""Creates, migrates and drops development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

DEFAULT_DATABASE_URL = "postgresql://stallbook:stallbook@127.0.0.1:5432/stallbook_dev"
SERVER_DIRECTORY = Path(__file__).parent.parent
SETUP_INSTRUCTIONS = """\
Start PostgreSQL and, once, create the role as a superuser:
  psql -d postgres -c "CREATE ROLE stallbook LOGIN CREATEDB PASSWORD 'stallbook'"
To use another server or role, set DATABASE_URL."""


class DatabaseSetupError(Exception):
    """The message names the fix, so it is shown without a stack trace."""


def get_database_url() -> str:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    try:
        scheme = make_url(database_url).drivername
    except (ArgumentError, ValueError):
        scheme = None
    if scheme not in ("postgres", "postgresql"):
        raise DatabaseSetupError(f"DATABASE_URL must have the form {DEFAULT_DATABASE_URL}")
    return database_url


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise DatabaseSetupError("DATABASE_URL has no database name; append /stallbook_dev")
    return name


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    maintenance_url = replace_database_name(database_url, "postgres")
    try:
        with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).partition("\n")[0]
        raise DatabaseSetupError(f"Cannot use PostgreSQL: {reason}\n{SETUP_INSTRUCTIONS}") from None
