"""An invite is a member row with the status `invited`, addressed to a contact."""

from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from stallbook.auth.contacts import derive_display_name
from stallbook.auth.users import get_user
from stallbook.businesses.schemas import Invite, InviteCreate, Member
from stallbook.errors import NotFoundError
from stallbook.events import BusinessNotification, EventType
from stallbook.idempotency import CreateResult
from stallbook.ledger.enums import MemberStatus
from stallbook.models import businesses, members, users
from stallbook.transactions import LOCK_BUSINESS, Caller, notify_and_commit, write_business


async def create_invite(caller: Caller, request: InviteCreate) -> CreateResult[Member]:
    """Invite a contact. A removed member's row is reused; any other existing row is returned."""
    async with write_business(caller, EventType.MEMBER_UPDATED) as write:
        write.require_owner()
        result = await write.connection.execute(
            select(members).where(
                members.c.business_id == write.business_id,
                members.c.invited_contact == request.contact,
                members.c.status != MemberStatus.REMOVED,
            )
        )
        if existing_row := result.one_or_none():
            write.set_rollback_only()
            return CreateResult(Member.model_validate(existing_row), is_new=False)

        values = {
            "role": request.role,
            "display_name": request.display_name or derive_display_name(request.contact),
            "status": MemberStatus.INVITED,
            "invited_contact": request.contact,
            "created_at": write.started_at,
            "version": write.version,
        }
        result = await write.connection.execute(
            insert(members)
            .values(business_id=write.business_id, id=uuid4(), **values)
            .on_conflict_do_update(index_elements=["business_id", "invited_contact"], set_=values)
            .returning(members)
        )
        return CreateResult(Member.model_validate(result.one()), is_new=True)


async def list_invites(engine: AsyncEngine, user_id: UUID) -> list[Invite]:
    async with engine.connect() as connection:
        rows = await connection.execute(
            select(members, businesses.c.name.label("business_name"))
            .join_from(members, businesses)
            .join(users, users.c.contact == members.c.invited_contact)
            .where(users.c.id == user_id, members.c.status == MemberStatus.INVITED)
            .order_by(members.c.created_at)
        )
    return [Invite.model_validate(row) for row in rows]


async def accept_invite(engine: AsyncEngine, user_id: UUID, member_id: UUID) -> Member:
    """Take the steps of `write_business` for a caller who is not a member yet."""
    async with engine.connect() as connection:
        user = await get_user(connection, user_id)
        business_id = (await _get_invited_member(connection, member_id, user.contact)).business_id
        business = (await connection.execute(LOCK_BUSINESS, {"business_id": business_id})).one()
        # The invite may have been cancelled or accepted before the lock was granted.
        member = await _get_invited_member(connection, member_id, user.contact)
        if member.status is MemberStatus.ACTIVE:
            return member

        result = await connection.execute(
            update(members)
            .where(members.c.business_id == business_id, members.c.id == member_id)
            .values(user_id=user_id, status=MemberStatus.ACTIVE, version=business.version)
            .returning(members)
        )
        notification = BusinessNotification(
            business_id=business_id, type=EventType.MEMBER_UPDATED, version=business.version
        )
        await notify_and_commit(connection, notification, business.next_receipt_no)
        return Member.model_validate(result.one())


async def _get_invited_member(connection: AsyncConnection, member_id: UUID, contact: str) -> Member:
    result = await connection.execute(
        select(members).where(
            members.c.id == member_id,
            members.c.invited_contact == contact,
            members.c.status != MemberStatus.REMOVED,
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"memberId={member_id} is not an invite for the caller")
    return Member.model_validate(row)
