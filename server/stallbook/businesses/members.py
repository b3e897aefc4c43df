"""Lists, updates and removes the members of a business."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from stallbook.businesses.schemas import Member, MemberUpdate
from stallbook.errors import LastOwnerError, NotFoundError
from stallbook.events import EventType
from stallbook.ledger.enums import MemberStatus, Role
from stallbook.models import businesses, members
from stallbook.transactions import BusinessWrite, Caller, read_business, write_business


async def list_members(caller: Caller) -> list[Member]:
    """Return the active and invited members, oldest first."""
    async with read_business(caller) as read:
        rows = await read.connection.execute(
            select(members)
            .where(members.c.business_id == read.business_id)
            .where(members.c.status != MemberStatus.REMOVED)
            .order_by(members.c.created_at)
        )
    return [Member.model_validate(row) for row in rows]


async def update_member(caller: Caller, member_id: UUID, request: MemberUpdate) -> Member:
    async with write_business(caller, EventType.MEMBER_UPDATED) as write:
        write.require_owner()
        if await _get_status(write, member_id) is MemberStatus.REMOVED:
            raise NotFoundError(f"memberId={member_id} was removed")
        member = await _save_member(write, member_id, **request.model_dump(exclude_none=True))
        await _ensure_active_owner(write)
        return member


async def remove_member(caller: Caller, member_id: UUID) -> None:
    """Remove a member or cancel an invite. The row stays, because it names past records' author."""
    async with write_business(caller, EventType.MEMBER_UPDATED) as write:
        write.require_owner()
        if await _get_status(write, member_id) is MemberStatus.REMOVED:
            write.set_rollback_only()
            return
        await _save_member(write, member_id, status=MemberStatus.REMOVED)
        await _ensure_active_owner(write)


async def list_active_owner_ids(write: BusinessWrite) -> Sequence[UUID]:
    """Return the user ids of the active Owners, oldest member first."""
    result = await write.connection.scalars(
        select(members.c.user_id)
        .where(
            members.c.business_id == write.business_id,
            members.c.role == Role.OWNER,
            members.c.status == MemberStatus.ACTIVE,
        )
        .order_by(members.c.created_at)
    )
    return result.all()


async def _get_status(write: BusinessWrite, member_id: UUID) -> MemberStatus:
    status: MemberStatus | None = await write.connection.scalar(
        select(members.c.status).where(
            members.c.business_id == write.business_id, members.c.id == member_id
        )
    )
    if status is None:
        raise NotFoundError(f"memberId={member_id} does not exist")
    return status


async def _save_member(write: BusinessWrite, member_id: UUID, **values: str) -> Member:
    result = await write.connection.execute(
        update(members)
        .where(members.c.business_id == write.business_id, members.c.id == member_id)
        .values(version=write.version, **values)
        .returning(members)
    )
    return Member.model_validate(result.one())


async def _ensure_active_owner(write: BusinessWrite) -> None:
    """Refuse a change that leaves no active Owner, and keep `owner_id` pointing at one."""
    owner_ids = await list_active_owner_ids(write)
    if not owner_ids:
        raise LastOwnerError(f"businessId={write.business_id} must keep one active Owner")
    await write.connection.execute(
        update(businesses)
        .where(businesses.c.id == write.business_id, businesses.c.owner_id.not_in(owner_ids))
        .values(owner_id=owner_ids[0])
    )
