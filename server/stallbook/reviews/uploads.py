"""Stores a rejected queue entry for the Owner's review."""

import json
from uuid import UUID

from sqlalchemy import select

from stallbook.businesses.members import list_active_owner_ids
from stallbook.errors import ValidationFailedError
from stallbook.events import EventType
from stallbook.gateways import PushGateway
from stallbook.idempotency import CreateResult
from stallbook.ledger.enums import ReviewStatus
from stallbook.ledger.trading_days import clamp_client_time
from stallbook.models import buyers, members, records, review_items, settlement_lines, truckloads
from stallbook.reviews.schemas import ReviewItemCreate, ReviewUploadResult
from stallbook.rows import find_row, insert_row
from stallbook.transactions import BusinessWrite, Caller, write_business

PUSH_MESSAGE = "有一条记录待老板处理"


async def create_review_item(
    caller: Caller, request: ReviewItemCreate, push_gateway: PushGateway
) -> CreateResult[ReviewUploadResult]:
    async with write_business(caller, EventType.REVIEW_UPDATED) as write:
        if stored_entry := await _find_stored_entry(write, request.client_id):
            write.set_rollback_only()
            return CreateResult(stored_entry, is_new=False)
        item = await insert_row(
            write,
            review_items,
            id=request.client_id,
            entry_type=request.entry_type,
            request=_encode_request(request.request),
            error_code=request.error_code,
            status=ReviewStatus.PENDING,
            created_by=await _resolve_author_id(write, request.created_by),
            created_at=clamp_client_time(request.created_at, write.started_at),
            uploaded_by=write.user_id,
        )
        owner_ids = await list_active_owner_ids(write)

    for owner_id in owner_ids:
        await push_gateway.notify(owner_id, PUSH_MESSAGE)
    return CreateResult(ReviewUploadResult.model_validate(item), is_new=True)


async def _find_stored_entry(write: BusinessWrite, client_id: UUID) -> ReviewUploadResult | None:
    if item := await find_row(write, review_items, client_id):
        return ReviewUploadResult.model_validate(item)
    for table in (records, buyers, truckloads, settlement_lines):
        if row := await find_row(write, table, client_id):
            return ReviewUploadResult(id=row.id, status=None, version=row.version)
    return None


def _encode_request(rejected_request: object) -> str:
    """Encode as ASCII, which escapes the NUL and lone surrogates that PostgreSQL refuses."""
    try:
        return json.dumps(rejected_request, ensure_ascii=True, separators=(",", ":"))
    except RecursionError as error:
        raise ValidationFailedError("request exceeds the maximum nesting depth") from error


async def _resolve_author_id(write: BusinessWrite, claimed_user_id: UUID | None) -> UUID:
    """Return `claimed_user_id` if that user is or was a member, or else the caller's id."""
    if claimed_user_id is None:
        return write.user_id
    member_id = await write.connection.scalar(
        select(members.c.id).where(
            members.c.business_id == write.business_id, members.c.user_id == claimed_user_id
        )
    )
    return claimed_user_id if member_id else write.user_id
