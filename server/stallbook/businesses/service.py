"""Creates, lists and updates businesses."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from stallbook.auth.contacts import derive_display_name
from stallbook.auth.schemas import User
from stallbook.auth.users import get_user
from stallbook.businesses.schemas import BusinessCreate, BusinessUpdate, BusinessWithRole
from stallbook.events import EventType
from stallbook.idempotency import CreateResult
from stallbook.ledger.enums import MemberStatus, Role
from stallbook.ledger.trading_days import (
    MIN_STORED_INSTANT,
    get_trading_date,
    get_trading_day_start,
)
from stallbook.models import businesses, members, records
from stallbook.transactions import BusinessWrite, Caller, read_business, write_business


async def list_businesses(engine: AsyncEngine, user_id: UUID) -> list[BusinessWithRole]:
    async with engine.connect() as connection:
        rows = await connection.execute(
            select(businesses, members.c.role)
            .join(members)
            .where(members.c.user_id == user_id, members.c.status == MemberStatus.ACTIVE)
            .order_by(businesses.c.created_at)
        )
    return [BusinessWithRole.model_validate(row) for row in rows]


async def create_business(
    engine: AsyncEngine, user_id: UUID, request: BusinessCreate
) -> CreateResult[BusinessWithRole]:
    now = datetime.now(UTC)
    async with engine.begin() as connection:
        user = await get_user(connection, user_id)
        inserted_id = await connection.scalar(
            insert(businesses)
            .values(id=request.client_id, name=request.name, owner_id=user_id, created_at=now)
            .on_conflict_do_nothing()
            .returning(businesses.c.id)
        )
        is_new = inserted_id is not None
        if is_new:
            await _insert_owner(connection, user, request, now)
    # The membership check refuses a clientId that names somebody else's business.
    async with read_business(Caller(engine, request.client_id, user_id)) as read:
        return CreateResult(read.business, is_new)


async def update_business(caller: Caller, request: BusinessUpdate) -> BusinessWithRole:
    async with write_business(caller, EventType.BUSINESS_UPDATED) as write:
        write.require_owner()
        if request.day_start_hour is not None and request.day_start_hour != write.day_start_hour:
            await _shift_opening_records(write, request.day_start_hour)
        result = await write.connection.execute(
            update(businesses)
            .where(businesses.c.id == write.business_id)
            .values(version=write.version, **request.model_dump(exclude_none=True))
            .returning(businesses)
        )
        return BusinessWithRole(role=write.role, **result.mappings().one())


async def _shift_opening_records(write: BusinessWrite, new_start_hour: int) -> None:
    """Keep each opening record at the start of its trading day, and never in the future."""
    shifted_time = records.c.created_at + timedelta(hours=new_start_hour - write.day_start_hour)
    today = get_trading_date(write.started_at, new_start_hour)
    today_start = get_trading_day_start(today, new_start_hour)
    await write.connection.execute(
        update(records)
        .where(records.c.business_id == write.business_id, records.c.is_opening)
        .values(
            created_at=func.least(func.greatest(shifted_time, MIN_STORED_INSTANT), today_start),
            version=write.version,
        )
    )


async def _insert_owner(
    connection: AsyncConnection, user: User, request: BusinessCreate, now: datetime
) -> None:
    await connection.execute(
        insert(members).values(
            business_id=request.client_id,
            id=uuid4(),
            user_id=user.id,
            role=Role.OWNER,
            display_name=request.owner_display_name or derive_display_name(user.contact),
            status=MemberStatus.ACTIVE,
            invited_contact=user.contact,
            created_at=now,
            version=1,
        )
    )
