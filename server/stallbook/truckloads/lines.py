"""Creates, updates and deletes the settlement lines of an open truckload."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import update

from stallbook.errors import NotFoundError, SettlementLineReadOnlyError
from stallbook.events import EventType
from stallbook.idempotency import CreateResult
from stallbook.models import settlement_lines
from stallbook.reviews.reserved_ids import detect_repeat
from stallbook.rows import TableRow, get_row, insert_row, update_row
from stallbook.transactions import BusinessWrite, Caller, write_business
from stallbook.truckloads.open_truckloads import mark_truckload_changed
from stallbook.truckloads.schemas import SettlementLine, SettlementLineCreate, SettlementLineUpdate

CREDIT_NOTE_LABEL = "credit_note"


async def create_settlement_line(
    caller: Caller, truckload_id: UUID, request: SettlementLineCreate
) -> CreateResult[SettlementLine]:
    async with write_business(caller, EventType.TRUCKLOAD_UPDATED) as write:
        is_new = not await detect_repeat(write, settlement_lines, request.client_id)
        if is_new:
            await insert_settlement_line(
                write, truckload_id, request, write.user_id, write.started_at
            )
        return CreateResult(await _load_line(write, request.client_id), is_new)


async def insert_settlement_line(
    write: BusinessWrite,
    truckload_id: UUID,
    request: SettlementLineCreate,
    created_by: UUID,
    created_at: datetime,
) -> None:
    write.require_owner()
    await mark_truckload_changed(write, truckload_id)
    await insert_row(
        write,
        settlement_lines,
        id=request.client_id,
        truckload_id=truckload_id,
        label=request.label,
        amount=request.amount,
        created_by=created_by,
        created_at=created_at,
    )


async def update_settlement_line(
    caller: Caller, truckload_id: UUID, line_id: UUID, request: SettlementLineUpdate
) -> SettlementLine:
    async with write_business(caller, EventType.TRUCKLOAD_UPDATED) as write:
        write.require_owner()
        line = await _get_editable_line(write, truckload_id, line_id)
        if line.deleted:
            raise NotFoundError(f"lineId={line_id} is deleted")
        await mark_truckload_changed(write, truckload_id)
        await update_row(write, settlement_lines, line_id, **request.model_dump(exclude_none=True))
        return await _load_line(write, line_id)


async def delete_settlement_line(caller: Caller, truckload_id: UUID, line_id: UUID) -> None:
    async with write_business(caller, EventType.TRUCKLOAD_UPDATED) as write:
        write.require_owner()
        line = await _get_editable_line(write, truckload_id, line_id)
        if line.deleted:
            write.set_rollback_only()
            return
        await mark_truckload_changed(write, truckload_id)
        await update_row(write, settlement_lines, line_id, deleted=True)


async def insert_credit_note_line(write: BusinessWrite, credit_note: TableRow) -> None:
    await mark_truckload_changed(write, credit_note.truckload_id)
    await insert_row(
        write,
        settlement_lines,
        id=uuid4(),
        truckload_id=credit_note.truckload_id,
        label=CREDIT_NOTE_LABEL,
        amount=-credit_note.amount,
        credit_note_id=credit_note.id,
        created_by=credit_note.created_by,
        created_at=credit_note.created_at,
    )


async def delete_credit_note_line(write: BusinessWrite, credit_note: TableRow) -> None:
    await mark_truckload_changed(write, credit_note.truckload_id)
    await write.connection.execute(
        update(settlement_lines)
        .where(
            settlement_lines.c.business_id == write.business_id,
            settlement_lines.c.truckload_id == credit_note.truckload_id,
            settlement_lines.c.credit_note_id == credit_note.id,
        )
        .values(deleted=True, version=write.version)
    )


async def _load_line(write: BusinessWrite, line_id: UUID) -> SettlementLine:
    return SettlementLine.model_validate(await get_row(write, settlement_lines, line_id))


async def _get_editable_line(write: BusinessWrite, truckload_id: UUID, line_id: UUID) -> TableRow:
    line = await get_row(write, settlement_lines, line_id)
    if line.truckload_id != truckload_id:
        raise NotFoundError(f"lineId={line_id} is not a line of truckloadId={truckload_id}")
    if line.credit_note_id:
        raise SettlementLineReadOnlyError(
            f"lineId={line_id} belongs to creditNoteId={line.credit_note_id}"
        )
    return line
