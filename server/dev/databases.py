"""Creates, migrates and drops development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import LiteralString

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


def has_database(database_url: str) -> bool:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        return cursor.rowcount > 0


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    if not has_database(database_url):
        _execute_on_server("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'", database_url)
    command.upgrade(build_alembic_config(database_url), "head")


def copy_database(source_url: str, target_url: str) -> None:
    # The default strategy also writes every page to the write-ahead log.
    _execute_on_server("CREATE DATABASE {} TEMPLATE {} STRATEGY FILE_COPY", target_url, source_url)


def rename_database(source_url: str, target_url: str) -> None:
    _execute_on_server("ALTER DATABASE {} RENAME TO {}", source_url, target_url)


def drop_database(database_url: str) -> None:
    _execute_on_server("DROP DATABASE IF EXISTS {} WITH (FORCE)", database_url)


def _execute_on_server(statement: LiteralString, *database_urls: str) -> None:
    """Execute `statement` with each `{}` replaced by the database name of one URL."""
    names = [sql.Identifier(_get_database_name(url)) for url in database_urls]
    with _connect_to_server(database_urls[0]) as connection:
        connection.execute(sql.SQL(statement).format(*names))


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
