"""Voids a record by reversing its stored effects."""

from uuid import UUID

from stallbook.buyers.accounts import BuyerAccounts
from stallbook.events import EventType
from stallbook.ledger.balances import calculate_balance_change
from stallbook.ledger.enums import AuditAction, RecordType
from stallbook.models import records
from stallbook.records.audit import insert_audit_event
from stallbook.records.credit_notes import reverse_credit_note
from stallbook.records.queries import build_record_amounts, load_record
from stallbook.records.repayments import reverse_repayment
from stallbook.records.requests import RecordVoid
from stallbook.records.sales import reverse_sale
from stallbook.records.schemas import AuditDetails, LedgerRecord
from stallbook.rows import TableRow, get_row, update_row
from stallbook.transactions import BusinessWrite, Caller, write_business


async def void_record(caller: Caller, record_id: UUID, request: RecordVoid) -> LedgerRecord:
    async with write_business(caller, EventType.RECORD_VOIDED) as write:
        write.require_owner()
        record = await get_row(write, records, record_id)
        if record.voided:
            write.set_rollback_only()
        else:
            accounts = BuyerAccounts(write)
            await reverse_record(write, accounts, record, request)
            await accounts.save_changes()
        return await load_record(write, record_id)


async def reverse_record(
    write: BusinessWrite, accounts: BuyerAccounts, record: TableRow, request: RecordVoid
) -> None:
    """Void a non-void record and reverse it in its buyer's account, which the caller then saves."""
    await update_row(
        write, records, record.id, voided=True, void_reason=request.reason, outstanding=0
    )
    match record.type:
        case RecordType.SALE:
            await reverse_sale(write, accounts, record)
        case RecordType.REPAYMENT:
            await reverse_repayment(write, record)
        case RecordType.CREDIT_NOTE:
            await reverse_credit_note(write, record)
    if record.buyer_id:
        account = await accounts.load_account(record.buyer_id)
        account.reverse_change(calculate_balance_change(build_record_amounts(record)))
    await insert_audit_event(
        write, record.id, AuditAction.VOIDED, request.device_id, AuditDetails(reason=request.reason)
    )
