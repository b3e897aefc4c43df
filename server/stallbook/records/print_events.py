"""Adds each printed receipt, with the number that it showed, to the audit trail."""

from uuid import UUID

from stallbook.errors import NotFoundError, ValidationFailedError
from stallbook.events import EventType
from stallbook.idempotency import CreateResult
from stallbook.ledger.enums import AuditAction
from stallbook.ledger.trading_days import clamp_client_time
from stallbook.models import audit_events, records, review_items
from stallbook.records.audit import insert_audit_event
from stallbook.records.requests import PrintEventCreate
from stallbook.records.schemas import AuditDetails, AuditEvent
from stallbook.rows import find_row, get_row
from stallbook.transactions import BusinessWrite, Caller, write_business


async def create_print_event(
    caller: Caller, record_id: UUID, request: PrintEventCreate
) -> CreateResult[AuditEvent]:
    async with write_business(caller, EventType.RECORD_UPDATED) as write:
        if event := await find_row(write, audit_events, request.client_id):
            if event.action is not AuditAction.PRINTED:
                raise ValidationFailedError(f"clientId={event.id} has action={event.action}")
            write.set_rollback_only()
            return CreateResult(AuditEvent.model_validate(event), is_new=False)

        await _require_record_or_review_item(write, record_id)
        await insert_audit_event(
            write,
            record_id,
            AuditAction.PRINTED,
            request.device_id,
            AuditDetails(printed_no=request.printed_no),
            id=request.client_id,
            occurred_at=clamp_client_time(request.printed_at, write.started_at),
        )
        event = await get_row(write, audit_events, request.client_id)
        return CreateResult(AuditEvent.model_validate(event), is_new=True)


async def _require_record_or_review_item(write: BusinessWrite, record_id: UUID) -> None:
    for table in (records, review_items):
        if await find_row(write, table, record_id):
            return
    raise NotFoundError(f"recordId={record_id} is neither a record nor a review item")
