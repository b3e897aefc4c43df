"""A user is a contact that has signed in."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from stallbook.auth.schemas import User
from stallbook.errors import InvalidTokenError
from stallbook.models import users


async def get_or_create_user(connection: AsyncConnection, contact: str) -> User:
    await connection.execute(
        insert(users)
        .values(id=uuid4(), contact=contact, created_at=datetime.now(UTC))
        .on_conflict_do_nothing()
    )
    result = await connection.execute(select(users).where(users.c.contact == contact))
    return User.model_validate(result.one())


async def get_user(connection: AsyncConnection, user_id: UUID) -> User:
    """Return the user that an access token names. A token can outlive its user in a restore."""
    result = await connection.execute(select(users).where(users.c.id == user_id))
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError(f"userId={user_id} does not exist")
    return User.model_validate(row)
