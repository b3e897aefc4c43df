"""Creates a record of any type. An edit is a create that names the record it replaces."""

from datetime import datetime
from uuid import UUID

from stallbook.buyers.accounts import BuyerAccounts
from stallbook.errors import RecordAlreadyVoidError, ValidationFailedError
from stallbook.events import EventType
from stallbook.idempotency import CreateResult
from stallbook.ledger.enums import AuditAction, RecordType
from stallbook.ledger.trading_days import clamp_client_time
from stallbook.models import records
from stallbook.records.audit import insert_audit_event
from stallbook.records.credit_notes import post_credit_note
from stallbook.records.deposits import post_deposit, post_deposit_refund
from stallbook.records.posting import Posting
from stallbook.records.queries import build_record
from stallbook.records.repayments import post_repayment
from stallbook.records.requests import (
    CreditNoteCreate,
    DepositCreate,
    DepositRefundCreate,
    EditableRecordCreate,
    RecordVoid,
    RepaymentCreate,
    ReplacedRecord,
    SaleCreate,
)
from stallbook.records.sales import post_sale
from stallbook.records.schemas import AuditDetails, LedgerRecord
from stallbook.records.voiding import reverse_record
from stallbook.reviews.reserved_ids import detect_repeat
from stallbook.rows import TableRow, get_row
from stallbook.transactions import BusinessWrite, Caller, write_business

RecordRequest = (
    SaleCreate | RepaymentCreate | DepositCreate | CreditNoteCreate | DepositRefundCreate
)

RECORD_TYPES = {
    SaleCreate: RecordType.SALE,
    RepaymentCreate: RecordType.REPAYMENT,
    DepositCreate: RecordType.DEPOSIT,
    CreditNoteCreate: RecordType.CREDIT_NOTE,
    DepositRefundCreate: RecordType.DEPOSIT_REFUND,
}


async def create_record(caller: Caller, request: RecordRequest) -> CreateResult[LedgerRecord]:
    async with write_business(caller, EventType.RECORD_CREATED) as write:
        is_repeat = await detect_repeat(write, records, request.client_id)
        if is_repeat:
            row = await _get_record_of_same_type(write, request.client_id, request)
        elif isinstance(request, EditableRecordCreate) and request.replaced_record:
            row = await _replace_record(write, request.replaced_record, request)
        else:
            created_at = clamp_client_time(request.created_at, write.started_at)
            row = await post_record(write, request, write.user_id, created_at)
        return CreateResult(await build_record(write, row), is_new=not is_repeat)


async def post_record(
    write: BusinessWrite, request: RecordRequest, created_by: UUID, created_at: datetime
) -> TableRow:
    """Post a record whose `client_id` is new and that replaces no other record."""
    accounts = BuyerAccounts(write)
    row = await _dispatch_request(Posting(write, accounts, created_by, created_at), request)
    await accounts.save_changes()
    return row


async def _replace_record(
    write: BusinessWrite, replaced: ReplacedRecord, request: RecordRequest
) -> TableRow:
    write.require_owner()
    original = await _get_record_of_same_type(write, replaced.id, request)
    if original.voided:
        raise RecordAlreadyVoidError(f"replacedRecord.id={original.id} is void")

    accounts = BuyerAccounts(write)
    void_request = RecordVoid(reason=replaced.reason, device_id=request.device_id)
    await reverse_record(write, accounts, original, void_request)
    posting = Posting(
        write, accounts, original.created_by, original.created_at, original.is_opening
    )
    replacement = await _dispatch_request(posting, request)
    await accounts.save_changes()

    for record, action, related_record in (
        (original, AuditAction.REPLACED_BY, replacement),
        (replacement, AuditAction.REPLACES, original),
    ):
        details = AuditDetails(
            reason=replaced.reason,
            related_record_id=related_record.id,
            related_receipt_no=related_record.receipt_no,
        )
        await insert_audit_event(write, record.id, action, request.device_id, details)
    return replacement


async def _dispatch_request(posting: Posting, request: RecordRequest) -> TableRow:
    match request:
        case SaleCreate():
            return await post_sale(posting, request)
        case RepaymentCreate():
            return await post_repayment(posting, request)
        case DepositCreate():
            return await post_deposit(posting, request)
        case CreditNoteCreate():
            return await post_credit_note(posting, request)
        case DepositRefundCreate():
            return await post_deposit_refund(posting, request)


async def _get_record_of_same_type(
    write: BusinessWrite, record_id: UUID, request: RecordRequest
) -> TableRow:
    record = await get_row(write, records, record_id)
    expected_type = RECORD_TYPES[type(request)]
    if record.type is not expected_type:
        raise ValidationFailedError(
            f"Record id={record_id} has type={record.type}; expected type={expected_type}"
        )
    return record
