"""Connections to PostgreSQL."""

from enum import IntEnum

import psycopg
from sqlalchemy import URL, NullPool, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5
SESSION_SETTINGS = {
    "timezone": "UTC",
    # Keeps the writers of one blocked business from occupying the pool indefinitely.
    "lock_timeout": "10s",
    # With these, PostgreSQL ends the session of an unreachable host and releases its locks.
    "tcp_keepalives_idle": "10s",
    "tcp_keepalives_interval": "5s",
    "tcp_keepalives_count": "3",
    "tcp_user_timeout": "20s",
}
CONNECT_ARGUMENTS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
    # Without these, the kernel takes from 15 minutes to 2 hours to notice an unreachable host.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
}

# PostgreSQL is unreachable or busy, so the same operation can succeed later.
UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError, psycopg.OperationalError)


class AdvisoryLock(IntEnum):
    """The first of the two keys of an advisory lock."""

    SIGN_IN_CONTACT = 1
    SIGN_IN_ADDRESS = 2
    JOB_RUNNER = 3


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    """Create the pool. One lost connection replaces all of them, so none is pinged before use."""
    return create_async_engine(
        build_driver_url(database_url),
        connect_args=CONNECT_ARGUMENTS | {"application_name": "stallbook"},
        # Bound parameters hold request bodies, which must not reach the logs.
        hide_parameters=True,
        pool_size=10,
        max_overflow=5,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_unpooled_engine(database_url: str, application_name: str) -> AsyncEngine:
    """Create an engine for a connection that holds session state, such as LISTEN or a lock."""
    return create_async_engine(
        build_driver_url(database_url),
        connect_args=CONNECT_ARGUMENTS | {"application_name": application_name},
        hide_parameters=True,
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
    )
