"""The steps that every new record shares: balances, receipt number, row and audit event."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from stallbook.buyers.accounts import BuyerAccounts
from stallbook.ledger.balances import RecordAmounts, calculate_balance_change
from stallbook.ledger.enums import AuditAction
from stallbook.models import records
from stallbook.records.audit import insert_audit_event
from stallbook.records.requests import RecordCreate
from stallbook.records.schemas import AuditDetails
from stallbook.rows import TableRow, insert_row
from stallbook.transactions import BusinessWrite


@dataclass(frozen=True)
class Posting:
    """What a new record takes from outside its request."""

    write: BusinessWrite
    accounts: BuyerAccounts
    created_by: UUID
    created_at: datetime
    is_opening: bool = False


async def insert_record(
    posting: Posting,
    request: RecordCreate,
    buyer_id: UUID | None,
    amounts: RecordAmounts,
    **type_columns: object,
) -> TableRow:
    """Insert the record and apply it to its buyer's account, which the caller then saves."""
    balance_columns = await _apply_to_buyer(posting.accounts, buyer_id, amounts) if buyer_id else {}
    record = await insert_row(
        posting.write,
        records,
        id=request.client_id,
        receipt_no=posting.write.take_receipt_no(),
        provisional_no=request.provisional_no,
        buyer_id=buyer_id,
        note=request.note or None,
        is_opening=posting.is_opening,
        created_by=posting.created_by,
        created_at=posting.created_at,
        device_id=request.device_id,
        **vars(amounts),
        **balance_columns,
        **type_columns,
    )
    await insert_audit_event(
        posting.write,
        record.id,
        AuditAction.CREATED,
        request.device_id,
        AuditDetails(provisional_no=request.provisional_no),
        user_id=posting.created_by,
        occurred_at=posting.created_at,
    )
    return record


async def _apply_to_buyer(
    accounts: BuyerAccounts, buyer_id: UUID, amounts: RecordAmounts
) -> dict[str, int]:
    account = await accounts.load_account(buyer_id)
    debt_before = account.debt_balance
    account.apply_change(calculate_balance_change(amounts))
    return {
        "debt_before": debt_before,
        "debt_after": account.debt_balance,
        "deposit_after": account.deposit_balance,
    }
