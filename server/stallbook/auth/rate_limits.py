"""Limits on sending and guessing sign-in codes. The counters are rows, shared by all processes."""

import math
from datetime import datetime, timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from stallbook.config import Settings
from stallbook.errors import RateLimitedError
from stallbook.models import sign_in_attempts, sign_in_codes

MAX_FAILURE_COUNT = 5
COOLDOWN = timedelta(minutes=15)
SEND_WINDOW = timedelta(hours=1)
IPV6_PREFIX_LENGTH = 64


def normalize_client_address(host: str) -> str:
    """Reduce an IPv6 address to its network, in which one subscriber can use any address."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


async def check_cooldown(connection: AsyncConnection, contact: str, now: datetime) -> None:
    started_at = await connection.scalar(
        select(sign_in_attempts.c.last_failed_at).where(
            sign_in_attempts.c.contact == contact,
            sign_in_attempts.c.failure_count >= MAX_FAILURE_COUNT,
        )
    )
    if started_at is not None:
        _refuse_until(started_at + COOLDOWN, now)


async def check_send_limits(
    connection: AsyncConnection,
    settings: Settings,
    contact: str,
    client_address: str,
    now: datetime,
) -> None:
    # A failed delivery counts only for the address, so an outage does not lock the contact out.
    sent_to_contact = (sign_in_codes.c.contact == contact) & ~sign_in_codes.c.delivery_failed
    requested_by_address = sign_in_codes.c.client_address == client_address
    limits = [
        (sent_to_contact, 1, timedelta(seconds=settings.code_resend_interval_seconds)),
        (sent_to_contact, settings.codes_per_hour_per_contact, SEND_WINDOW),
        (requested_by_address, settings.codes_per_hour_per_address, SEND_WINDOW),
    ]
    allowed_at = now
    for condition, max_code_count, window in limits:
        window_start = await _find_window_start(connection, condition, max_code_count)
        if window_start is not None:
            allowed_at = max(allowed_at, window_start + window)
    _refuse_until(allowed_at, now)


async def record_failure(connection: AsyncConnection, contact: str, now: datetime) -> None:
    """Count a wrong code. The count restarts once the previous failure is `COOLDOWN` old."""
    await connection.execute(
        delete(sign_in_attempts).where(
            sign_in_attempts.c.contact == contact,
            sign_in_attempts.c.last_failed_at <= now - COOLDOWN,
        )
    )
    await connection.execute(
        insert(sign_in_attempts)
        .values(contact=contact, failure_count=1, last_failed_at=now)
        .on_conflict_do_update(
            index_elements=[sign_in_attempts.c.contact],
            set_={"failure_count": sign_in_attempts.c.failure_count + 1, "last_failed_at": now},
        )
    )


async def clear_failures(connection: AsyncConnection, contact: str) -> None:
    await connection.execute(delete(sign_in_attempts).where(sign_in_attempts.c.contact == contact))


async def _find_window_start(
    connection: AsyncConnection, condition: ColumnElement[bool], code_count: int
) -> datetime | None:
    """Return when the oldest of the last `code_count` codes was created, if there are that many."""
    created_at: datetime | None = await connection.scalar(
        select(sign_in_codes.c.created_at)
        .where(condition)
        .order_by(sign_in_codes.c.created_at.desc())
        .offset(code_count - 1)
        .limit(1)
    )
    return created_at


def _refuse_until(allowed_at: datetime, now: datetime) -> None:
    if allowed_at > now:
        raise RateLimitedError(math.ceil((allowed_at - now).total_seconds()))
