"""Lists review items and applies the Owner's decision to accept or discard one."""

from uuid import UUID

from sqlalchemy import select

from stallbook.buyers.creation import insert_buyers
from stallbook.buyers.schemas import BuyerCreate
from stallbook.errors import ReviewItemResolvedError, ValidationFailedError
from stallbook.events import EventType
from stallbook.ledger.enums import AuditAction, ReviewEntryType, ReviewStatus
from stallbook.models import review_items
from stallbook.records.audit import insert_audit_event
from stallbook.records.creation import post_record
from stallbook.records.requests import (
    DepositCreate,
    EditableRecordCreate,
    RepaymentCreate,
    SaleCreate,
)
from stallbook.reviews.schemas import (
    CorrectedRequest,
    ReviewItem,
    ReviewItemDiscard,
    SettlementLineCorrection,
)
from stallbook.rows import get_row, update_row
from stallbook.transactions import BusinessWrite, Caller, read_business, write_business
from stallbook.truckloads.lines import insert_settlement_line
from stallbook.truckloads.schemas import TruckloadCreate
from stallbook.truckloads.service import insert_truckload

RECENT_ITEM_COUNT = 200

ENTRY_TYPES = {
    SaleCreate: ReviewEntryType.SALE,
    RepaymentCreate: ReviewEntryType.REPAYMENT,
    DepositCreate: ReviewEntryType.DEPOSIT,
    BuyerCreate: ReviewEntryType.BUYER,
    TruckloadCreate: ReviewEntryType.TRUCKLOAD,
    SettlementLineCorrection: ReviewEntryType.SETTLEMENT_LINE,
}


async def list_review_items(caller: Caller) -> list[ReviewItem]:
    """List the most recently uploaded or resolved items, newest change first."""
    async with read_business(caller) as read:
        result = await read.connection.execute(
            select(review_items)
            .where(review_items.c.business_id == read.business_id)
            .order_by(review_items.c.version.desc())
            .limit(RECENT_ITEM_COUNT)
        )
        return [ReviewItem.model_validate(row) for row in result]


async def accept_review_item(
    caller: Caller, item_id: UUID, request: CorrectedRequest
) -> ReviewItem:
    async with write_business(caller, EventType.REVIEW_UPDATED) as write:
        write.require_owner()
        item = await _load_item(write, item_id)
        if item.status is ReviewStatus.ACCEPTED:
            write.set_rollback_only()
            return item
        _require_pending(item)
        _validate_correction(item, request)
        await _post_entry(write, item, request.model_copy(update={"client_id": item.id}))
        return await _resolve_item(write, item_id, ReviewStatus.ACCEPTED)


async def discard_review_item(
    caller: Caller, item_id: UUID, request: ReviewItemDiscard
) -> ReviewItem:
    async with write_business(caller, EventType.REVIEW_UPDATED) as write:
        write.require_owner()
        item = await _load_item(write, item_id)
        if item.status is ReviewStatus.DISCARDED:
            write.set_rollback_only()
            return item
        _require_pending(item)
        return await _resolve_item(write, item_id, ReviewStatus.DISCARDED, request.reason)


def _require_pending(item: ReviewItem) -> None:
    if item.status is not ReviewStatus.PENDING:
        raise ReviewItemResolvedError(f"reviewItemId={item.id} has status={item.status}")


def _validate_correction(item: ReviewItem, request: CorrectedRequest) -> None:
    entry_type = ENTRY_TYPES[type(request)]
    if entry_type is not item.entry_type:
        raise ValidationFailedError(
            f"The body has entryType={entry_type}; expected entryType={item.entry_type}"
        )
    if isinstance(request, EditableRecordCreate) and request.replaced_record:
        raise ValidationFailedError("replacedRecord is not allowed in a review correction")


async def _post_entry(write: BusinessWrite, item: ReviewItem, request: CorrectedRequest) -> None:
    match request:
        case BuyerCreate():
            await insert_buyers(write, [request], item.created_at)
        case TruckloadCreate():
            await insert_truckload(write, request, item.created_at)
        case SettlementLineCorrection():
            await insert_settlement_line(
                write, request.truckload_id, request, item.created_by, item.created_at
            )
        case SaleCreate() | RepaymentCreate() | DepositCreate():
            await post_record(write, request, item.created_by, item.created_at)
            # request.device_id names the author's device, not the Owner's.
            await insert_audit_event(write, item.id, AuditAction.ACCEPTED, device_id=None)


async def _resolve_item(
    write: BusinessWrite, item_id: UUID, status: ReviewStatus, discard_reason: str | None = None
) -> ReviewItem:
    await update_row(
        write,
        review_items,
        item_id,
        status=status,
        resolved_by=write.user_id,
        resolved_at=write.started_at,
        discard_reason=discard_reason,
    )
    return await _load_item(write, item_id)


async def _load_item(write: BusinessWrite, item_id: UUID) -> ReviewItem:
    return ReviewItem.model_validate(await get_row(write, review_items, item_id))
