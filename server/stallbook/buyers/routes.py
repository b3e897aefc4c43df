from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from stallbook.buyers import creation, service
from stallbook.buyers.schemas import Buyer, BuyerCreate, BuyerUpdate
from stallbook.dependencies import CallerDep
from stallbook.idempotency import describe_repeat_response

router = APIRouter(prefix="/buyers", tags=["buyers"])

BuyerId = Annotated[UUID, Path(alias="buyerId")]


@router.get("")
async def list_buyers(caller: CallerDep) -> list[Buyer]:
    return await service.list_buyers(caller)


@router.post("", status_code=201, responses=describe_repeat_response(Buyer))
async def create_buyer(caller: CallerDep, request: BuyerCreate, response: Response) -> Buyer:
    result = await creation.create_buyer(caller, request)
    response.status_code = result.status_code
    return result.row


@router.get("/{buyerId}")
async def get_buyer(caller: CallerDep, buyer_id: BuyerId) -> Buyer:
    return await service.get_buyer(caller, buyer_id)


@router.patch("/{buyerId}")
async def update_buyer(caller: CallerDep, buyer_id: BuyerId, request: BuyerUpdate) -> Buyer:
    return await service.update_buyer(caller, buyer_id, request)


@router.delete("/{buyerId}", status_code=204)
async def delete_buyer(caller: CallerDep, buyer_id: BuyerId) -> None:
    await service.delete_buyer(caller, buyer_id)
