"""Creates buyers with their opening balances."""

from datetime import datetime
from typing import Any

from uuid_utils.compat import uuid7

from stallbook.buyers.schemas import Buyer, BuyerCreate
from stallbook.buyers.service import load_buyer
from stallbook.buyers.unique_names import require_unique_names
from stallbook.events import EventType
from stallbook.idempotency import CreateResult
from stallbook.ledger.enums import AuditAction, RecordType
from stallbook.ledger.names import normalize_name
from stallbook.ledger.trading_days import (
    clamp_client_time,
    get_trading_date,
    get_trading_day_start,
)
from stallbook.models import audit_events, buyers, records
from stallbook.records.audit import build_audit_event
from stallbook.reviews.reserved_ids import detect_repeat
from stallbook.rows import insert_rows
from stallbook.transactions import BusinessWrite, Caller, write_business


async def create_buyer(caller: Caller, request: BuyerCreate) -> CreateResult[Buyer]:
    async with write_business(caller, EventType.BUYER_UPDATED) as write:
        is_new = not await detect_repeat(write, buyers, request.client_id)
        if is_new:
            await insert_buyers(write, [request])
        return CreateResult(await load_buyer(write, request.client_id), is_new)


async def insert_buyers(
    write: BusinessWrite, requests: list[BuyerCreate], created_at: datetime | None = None
) -> None:
    """Insert buyers, opening records and audit events in at most four statements.

    Every `client_id` must be new. `created_at` defaults to the time of the write.
    """
    if any(request.opening_debt or request.opening_deposit for request in requests):
        write.require_owner()
    await require_unique_names(write, {request.client_id: request.name for request in requests})

    created_at = created_at or write.started_at
    opening_records = [
        record
        for request in requests
        for record in _build_opening_records(write, request, created_at)
    ]
    events = [
        build_audit_event(write, record["id"], AuditAction.CREATED) for record in opening_records
    ]
    await insert_rows(write, buyers, [_build_buyer(request, created_at) for request in requests])
    await insert_rows(write, records, opening_records)
    await insert_rows(write, audit_events, events)


def _build_buyer(request: BuyerCreate, created_at: datetime) -> dict[str, Any]:
    return {
        "id": request.client_id,
        "name": request.name,
        "normalized_name": normalize_name(request.name),
        "phone": request.phone or None,
        "note": request.note or None,
        "debt_balance": request.opening_debt,
        "deposit_balance": request.opening_deposit,
        "created_at": created_at,
    }


def _build_opening_records(
    write: BusinessWrite, request: BuyerCreate, buyer_created_at: datetime
) -> list[dict[str, Any]]:
    latest_date = get_trading_date(buyer_created_at, write.day_start_hour)
    opening_date = min(request.opening_debt_on or latest_date, latest_date)
    opened_at = get_trading_day_start(opening_date, write.day_start_hour)
    amounts = {RecordType.SALE: request.opening_debt, RecordType.DEPOSIT: request.opening_deposit}
    return [
        {
            "id": uuid7(),
            "type": record_type,
            "receipt_no": write.take_receipt_no(),
            "buyer_id": request.client_id,
            "is_opening": True,
            "amount": amount,
            "outstanding": amount if record_type is RecordType.SALE else 0,
            "debt_before": 0 if record_type is RecordType.SALE else request.opening_debt,
            "debt_after": request.opening_debt,
            "deposit_after": 0 if record_type is RecordType.SALE else amount,
            "created_by": write.user_id,
            "created_at": clamp_client_time(opened_at, write.started_at),
        }
        for record_type, amount in amounts.items()
        if amount > 0
    ]
