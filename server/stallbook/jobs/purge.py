"""Deletes the sign-in rows that no check reads any more."""

from datetime import UTC, datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncEngine

from stallbook.auth.rate_limits import COOLDOWN, SEND_WINDOW
from stallbook.models import refresh_tokens, sign_in_attempts, sign_in_codes


async def purge_expired_credentials(engine: AsyncEngine) -> None:
    now = datetime.now(UTC)
    statements = [
        # An expired code still counts towards the hourly limits until it leaves their window.
        delete(sign_in_codes).where(sign_in_codes.c.created_at < now - SEND_WINDOW),
        delete(sign_in_attempts).where(sign_in_attempts.c.last_failed_at < now - COOLDOWN),
        delete(refresh_tokens).where(refresh_tokens.c.expires_at < now),
    ]
    async with engine.begin() as connection:
        for statement in statements:
            await connection.execute(statement)
