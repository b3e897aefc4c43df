"""Changes a record's note or a sale's truckload in place."""

from uuid import UUID

from stallbook.errors import RecordAlreadyVoidError, ValidationFailedError
from stallbook.events import EventType
from stallbook.ledger.enums import AuditAction, RecordType
from stallbook.models import records, truckloads
from stallbook.records.audit import insert_audit_event
from stallbook.records.links import require_movable_sale
from stallbook.records.queries import load_record
from stallbook.records.requests import RecordUpdate
from stallbook.records.schemas import AuditDetails, LedgerRecord
from stallbook.rows import TableRow, get_row, update_row
from stallbook.transactions import BusinessWrite, Caller, write_business
from stallbook.truckloads.open_truckloads import link_sale, unlink_sale


async def update_record(caller: Caller, record_id: UUID, request: RecordUpdate) -> LedgerRecord:
    """Apply the changes. A clerk may change the truckload; only an Owner may change the note."""
    async with write_business(caller, EventType.RECORD_UPDATED) as write:
        record = await get_row(write, records, record_id)
        if record.voided:
            raise RecordAlreadyVoidError(f"recordId={record_id} is void")

        sent_fields = request.model_fields_set
        changes_note = "note" in sent_fields and (request.note or None) != record.note
        changes_truckload = (
            "truckload_id" in sent_fields and request.truckload_id != record.truckload_id
        )
        if changes_note:
            await _change_note(write, record, request)
        if changes_truckload:
            await _change_truckload(write, record, request)
        if not changes_note and not changes_truckload:
            write.set_rollback_only()
        return await load_record(write, record_id)


async def _change_note(write: BusinessWrite, record: TableRow, request: RecordUpdate) -> None:
    write.require_owner()
    note = request.note or None
    await update_row(write, records, record.id, note=note)
    details = AuditDetails(old_value=record.note, new_value=note)
    await insert_audit_event(write, record.id, AuditAction.NOTE_CHANGED, request.device_id, details)


async def _change_truckload(write: BusinessWrite, sale: TableRow, request: RecordUpdate) -> None:
    if sale.type is not RecordType.SALE or sale.is_opening:
        raise ValidationFailedError(
            f"truckloadId cannot change on type={sale.type} with isOpening={sale.is_opening}"
        )
    if sale.truckload_id:
        await unlink_sale(write, sale.truckload_id, sale.amount)
        await require_movable_sale(write, sale.id)
    if request.truckload_id:
        await link_sale(write, request.truckload_id, sale.amount)
    await update_row(write, records, sale.id, truckload_id=request.truckload_id)
    details = AuditDetails(
        old_value=await _get_plate(write, sale.truckload_id),
        new_value=await _get_plate(write, request.truckload_id),
    )
    await insert_audit_event(
        write, sale.id, AuditAction.TRUCKLOAD_CHANGED, request.device_id, details
    )


async def _get_plate(write: BusinessWrite, truckload_id: UUID | None) -> str | None:
    if truckload_id is None:
        return None
    truckload = await get_row(write, truckloads, truckload_id)
    return str(truckload.plate)
