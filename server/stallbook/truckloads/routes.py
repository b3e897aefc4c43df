from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from stallbook.dependencies import CallerDep
from stallbook.idempotency import describe_repeat_response
from stallbook.truckloads import lines, queries, service
from stallbook.truckloads.schemas import (
    SettlementLine,
    SettlementLineCreate,
    SettlementLineUpdate,
    Truckload,
    TruckloadCreate,
    TruckloadQuery,
    TruckloadSettle,
    TruckloadUpdate,
)

router = APIRouter(prefix="/truckloads", tags=["truckloads"])

TruckloadId = Annotated[UUID, Path(alias="truckloadId")]
LineId = Annotated[UUID, Path(alias="lineId")]


@router.get("")
async def list_truckloads(
    caller: CallerDep, query: Annotated[TruckloadQuery, Query()]
) -> list[Truckload]:
    return await queries.list_truckloads(caller, query)


@router.post("", status_code=201, responses=describe_repeat_response(Truckload))
async def create_truckload(
    caller: CallerDep, request: TruckloadCreate, response: Response
) -> Truckload:
    result = await service.create_truckload(caller, request)
    response.status_code = result.status_code
    return result.row


@router.get("/{truckloadId}")
async def get_truckload(caller: CallerDep, truckload_id: TruckloadId) -> Truckload:
    return await queries.get_truckload(caller, truckload_id)


@router.patch("/{truckloadId}")
async def update_truckload(
    caller: CallerDep, truckload_id: TruckloadId, request: TruckloadUpdate
) -> Truckload:
    return await service.update_truckload(caller, truckload_id, request)


@router.delete("/{truckloadId}", status_code=204)
async def delete_truckload(caller: CallerDep, truckload_id: TruckloadId) -> None:
    await service.delete_truckload(caller, truckload_id)


@router.post(
    "/{truckloadId}/settlement-lines",
    status_code=201,
    responses=describe_repeat_response(SettlementLine),
)
async def create_settlement_line(
    caller: CallerDep, truckload_id: TruckloadId, request: SettlementLineCreate, response: Response
) -> SettlementLine:
    result = await lines.create_settlement_line(caller, truckload_id, request)
    response.status_code = result.status_code
    return result.row


@router.patch("/{truckloadId}/settlement-lines/{lineId}")
async def update_settlement_line(
    caller: CallerDep, truckload_id: TruckloadId, line_id: LineId, request: SettlementLineUpdate
) -> SettlementLine:
    return await lines.update_settlement_line(caller, truckload_id, line_id, request)


@router.delete("/{truckloadId}/settlement-lines/{lineId}", status_code=204)
async def delete_settlement_line(
    caller: CallerDep, truckload_id: TruckloadId, line_id: LineId
) -> None:
    await lines.delete_settlement_line(caller, truckload_id, line_id)


@router.post("/{truckloadId}/settle")
async def settle_truckload(
    caller: CallerDep, truckload_id: TruckloadId, request: TruckloadSettle
) -> Truckload:
    return await service.settle_truckload(caller, truckload_id, request)


@router.post("/{truckloadId}/reopen")
async def reopen_truckload(caller: CallerDep, truckload_id: TruckloadId) -> Truckload:
    return await service.reopen_truckload(caller, truckload_id)
