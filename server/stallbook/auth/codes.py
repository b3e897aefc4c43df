"""Sends and verifies one-time sign-in codes."""

import asyncio
import logging
import secrets
import unicodedata
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from passlib.hash import pbkdf2_sha256
from sqlalchemy import func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from stallbook.auth import rate_limits
from stallbook.auth.contacts import is_email_address
from stallbook.auth.schemas import AuthSession
from stallbook.auth.sessions import start_session
from stallbook.config import CODE_TTL_MINUTES, Settings
from stallbook.database import AdvisoryLock
from stallbook.errors import CodeDeliveryFailedError, InvalidCodeError, SmsNotConfiguredError
from stallbook.gateways import DeliveryError, Gateways
from stallbook.models import sign_in_codes

INVALID_CODE_MESSAGE = "code is wrong, used or expired"
# The `code_hash` of a reserved row until its code is hashed. It matches no code.
PENDING_HASH = ""

logger = logging.getLogger(__name__)


async def request_code(
    engine: AsyncEngine, settings: Settings, gateways: Gateways, contact: str, client_address: str
) -> None:
    sender = gateways.email_sender if is_email_address(contact) else gateways.sms_sender
    if sender is None:
        raise SmsNotConfiguredError("SMS_WEBHOOK_URL is not set; sign in by e-mail")
    code_id = await _reserve_code(engine, settings, contact, client_address)
    # Hashing and sending are slow, so neither holds a lock or a connection.
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    async with engine.begin() as connection:
        await _update_code(connection, code_id, code_hash=code_hash)
    try:
        await sender.send_code(contact, code)
    except DeliveryError as error:
        logger.error("Code delivery failed: %s", error)
        async with engine.begin() as connection:
            await _update_code(connection, code_id, delivery_failed=True)
        raise CodeDeliveryFailedError("The sign-in code could not be sent") from error


async def verify_code(
    engine: AsyncEngine, settings: Settings, contact: str, code: str
) -> AuthSession:
    """Start a session if `code` is the latest code that was sent to `contact`."""
    async with engine.begin() as connection:
        await _acquire_lock(connection, AdvisoryLock.SIGN_IN_CONTACT, contact)
        now = datetime.now(UTC)
        await rate_limits.check_cooldown(connection, contact, now)
        result = await connection.execute(
            select(sign_in_codes)
            .where(sign_in_codes.c.contact == contact, ~sign_in_codes.c.delivery_failed)
            .order_by(sign_in_codes.c.created_at.desc())
            .limit(1)
        )
        stored_code = result.one_or_none()
        if stored_code is None:
            raise InvalidCodeError(INVALID_CODE_MESSAGE)

        is_expired = now >= stored_code.created_at + timedelta(minutes=CODE_TTL_MINUTES)
        if stored_code.used or is_expired or not await _matches_hash(code, stored_code.code_hash):
            await rate_limits.record_failure(connection, contact, now)
            # The exception would otherwise roll the failure back.
            await connection.commit()
            raise InvalidCodeError(INVALID_CODE_MESSAGE)

        await _update_code(connection, stored_code.id, used=True)
        await rate_limits.clear_failures(connection, contact)
        return await start_session(connection, settings, contact)


async def _reserve_code(
    engine: AsyncEngine, settings: Settings, contact: str, client_address: str
) -> UUID:
    """Check the rate limits, and insert the row that counts toward them."""
    code_id = uuid4()
    async with engine.begin() as connection:
        await _acquire_lock(connection, AdvisoryLock.SIGN_IN_CONTACT, contact)
        await _acquire_lock(connection, AdvisoryLock.SIGN_IN_ADDRESS, client_address)
        now = datetime.now(UTC)
        await rate_limits.check_cooldown(connection, contact, now)
        await rate_limits.check_send_limits(connection, settings, contact, client_address, now)
        await connection.execute(
            insert(sign_in_codes).values(
                id=code_id,
                contact=contact,
                client_address=client_address,
                code_hash=PENDING_HASH,
                created_at=now,
            )
        )
    return code_id


async def _update_code(connection: AsyncConnection, code_id: UUID, **values: bool | str) -> None:
    await connection.execute(
        update(sign_in_codes).where(sign_in_codes.c.id == code_id).values(values)
    )


async def _matches_hash(code: str, code_hash: str) -> bool:
    if code_hash == PENDING_HASH:
        return False
    ascii_code = unicodedata.normalize("NFKC", code)
    return await asyncio.to_thread(pbkdf2_sha256.verify, ascii_code, code_hash)


async def _acquire_lock(connection: AsyncConnection, lock: AdvisoryLock, key: str) -> None:
    """Serialize transactions on `key`, so that concurrent requests cannot exceed a limit."""
    await connection.execute(select(func.pg_advisory_xact_lock(lock.value, func.hashtext(key))))
