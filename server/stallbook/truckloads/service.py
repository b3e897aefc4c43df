"""Creates, updates, deletes, settles and reopens truckloads."""

from datetime import datetime
from uuid import UUID

from stallbook.errors import NetAmountChangedError, NotFoundError, TruckloadHasSalesError
from stallbook.events import EventType
from stallbook.idempotency import CreateResult
from stallbook.ledger.enums import TruckloadStatus
from stallbook.models import truckloads
from stallbook.reviews.reserved_ids import detect_repeat
from stallbook.rows import get_row, insert_row, update_row
from stallbook.transactions import BusinessWrite, Caller, write_business
from stallbook.truckloads.open_truckloads import mark_truckload_changed
from stallbook.truckloads.queries import load_truckload
from stallbook.truckloads.schemas import (
    Truckload,
    TruckloadCreate,
    TruckloadSettle,
    TruckloadUpdate,
)


async def create_truckload(caller: Caller, request: TruckloadCreate) -> CreateResult[Truckload]:
    async with write_business(caller, EventType.TRUCKLOAD_UPDATED) as write:
        is_new = not await detect_repeat(write, truckloads, request.client_id)
        if is_new:
            await insert_truckload(write, request, write.started_at)
        return CreateResult(await load_truckload(write, request.client_id), is_new)


async def insert_truckload(
    write: BusinessWrite, request: TruckloadCreate, created_at: datetime
) -> None:
    write.require_owner()
    await insert_row(
        write,
        truckloads,
        id=request.client_id,
        plate=request.plate,
        supplier=request.supplier,
        arrived_on=request.arrived_on,
        commission_basis_points=request.commission_basis_points,
        status=TruckloadStatus.OPEN,
        created_at=created_at,
    )


async def update_truckload(
    caller: Caller, truckload_id: UUID, request: TruckloadUpdate
) -> Truckload:
    async with write_business(caller, EventType.TRUCKLOAD_UPDATED) as write:
        write.require_owner()
        await mark_truckload_changed(write, truckload_id)
        values = request.model_dump(exclude_none=True)
        if "commission_basis_points" in request.model_fields_set:
            values["commission_basis_points"] = request.commission_basis_points
        await update_row(write, truckloads, truckload_id, **values)
        return await load_truckload(write, truckload_id)


async def delete_truckload(caller: Caller, truckload_id: UUID) -> None:
    async with write_business(caller, EventType.TRUCKLOAD_UPDATED) as write:
        write.require_owner()
        truckload = await get_row(write, truckloads, truckload_id)
        if truckload.deleted:
            write.set_rollback_only()
            return
        await mark_truckload_changed(write, truckload_id)
        if truckload.sale_count > 0:
            raise TruckloadHasSalesError(
                f"truckloadId={truckload_id} has saleCount={truckload.sale_count}"
            )
        await update_row(write, truckloads, truckload_id, deleted=True)


async def settle_truckload(
    caller: Caller, truckload_id: UUID, request: TruckloadSettle
) -> Truckload:
    async with write_business(caller, EventType.TRUCKLOAD_UPDATED) as write:
        write.require_owner()
        truckload = await _load_existing_truckload(write, truckload_id)
        if truckload.net_amount != request.expected_net_amount:
            raise NetAmountChangedError(
                f"expectedNetAmount={request.expected_net_amount} differs from "
                f"netAmount={truckload.net_amount}",
                {"netAmount": truckload.net_amount},
            )
        return await _set_status(write, truckload, TruckloadStatus.SETTLED)


async def reopen_truckload(caller: Caller, truckload_id: UUID) -> Truckload:
    async with write_business(caller, EventType.TRUCKLOAD_UPDATED) as write:
        write.require_owner()
        truckload = await _load_existing_truckload(write, truckload_id)
        return await _set_status(write, truckload, TruckloadStatus.OPEN)


async def _load_existing_truckload(write: BusinessWrite, truckload_id: UUID) -> Truckload:
    truckload = await load_truckload(write, truckload_id)
    if truckload.deleted:
        raise NotFoundError(f"truckloadId={truckload_id} is deleted")
    return truckload


async def _set_status(
    write: BusinessWrite, truckload: Truckload, status: TruckloadStatus
) -> Truckload:
    if truckload.status is status:
        write.set_rollback_only()
        return truckload
    settled_at = write.started_at if status is TruckloadStatus.SETTLED else None
    await update_row(write, truckloads, truckload.id, status=status, settled_at=settled_at)
    return await load_truckload(write, truckload.id)
