"""Sessions. A refresh token is a JWT that names a row, which holds its expiry.

A refresh extends the row and returns the same token, so a lost response signs nobody out.
"""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from stallbook.auth.access_tokens import encode_access_token
from stallbook.auth.schemas import AuthSession, User
from stallbook.auth.signed_tokens import decode_token, encode_token
from stallbook.auth.users import get_or_create_user
from stallbook.config import Settings
from stallbook.errors import InvalidTokenError
from stallbook.models import refresh_tokens, users

REFRESH_AUDIENCE = "stallbook:refresh"
REFRESH_TOKEN_TTL = timedelta(days=90)


async def start_session(
    connection: AsyncConnection, settings: Settings, contact: str
) -> AuthSession:
    user = await get_or_create_user(connection, contact)
    token_id = uuid4()
    await connection.execute(
        insert(refresh_tokens).values(
            id=token_id, user_id=user.id, expires_at=datetime.now(UTC) + REFRESH_TOKEN_TTL
        )
    )
    return _build_session(settings, user, token_id)


async def refresh_session(
    engine: AsyncEngine, settings: Settings, refresh_token: str
) -> AuthSession:
    token_id = _decode_token_id(settings, refresh_token)
    now = datetime.now(UTC)
    async with engine.begin() as connection:
        result = await connection.execute(
            update(refresh_tokens)
            .where(
                refresh_tokens.c.id == token_id,
                refresh_tokens.c.expires_at > now,
                refresh_tokens.c.user_id == users.c.id,
            )
            .values(expires_at=now + REFRESH_TOKEN_TTL)
            .returning(users.c.id, users.c.contact)
        )
        user = result.one_or_none()
    if user is None:
        raise InvalidTokenError("refreshToken is revoked or expired")
    return _build_session(settings, User.model_validate(user), token_id)


async def sign_out(engine: AsyncEngine, settings: Settings, refresh_token: str) -> None:
    """Revoke `refresh_token`. An invalid token has nothing to revoke, so it is not an error."""
    try:
        token_id = _decode_token_id(settings, refresh_token)
    except InvalidTokenError:
        return
    async with engine.begin() as connection:
        await connection.execute(delete(refresh_tokens).where(refresh_tokens.c.id == token_id))


def _build_session(settings: Settings, user: User, token_id: UUID) -> AuthSession:
    return AuthSession(
        access_token=encode_access_token(settings, user.id),
        refresh_token=encode_token(settings, REFRESH_AUDIENCE, {"jti": str(token_id)}),
        user=user,
    )


def _decode_token_id(settings: Settings, refresh_token: str) -> UUID:
    claims = decode_token(settings, REFRESH_AUDIENCE, refresh_token)
    return UUID(claims["jti"])
