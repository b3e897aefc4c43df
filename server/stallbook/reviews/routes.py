from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from stallbook.dependencies import CallerDep, GatewaysDep
from stallbook.idempotency import describe_repeat_response
from stallbook.reviews import decisions, uploads
from stallbook.reviews.lenient_json import LenientJsonRoute
from stallbook.reviews.schemas import (
    CorrectedRequest,
    ReviewItem,
    ReviewItemCreate,
    ReviewItemDiscard,
    ReviewUploadResult,
)

router = APIRouter(prefix="/review-items", tags=["reviews"], route_class=LenientJsonRoute)

ReviewItemId = Annotated[UUID, Path(alias="reviewItemId")]


@router.get("")
async def list_review_items(caller: CallerDep) -> list[ReviewItem]:
    return await decisions.list_review_items(caller)


@router.post("", status_code=201, responses=describe_repeat_response(ReviewUploadResult))
async def create_review_item(
    caller: CallerDep, gateways: GatewaysDep, request: ReviewItemCreate, response: Response
) -> ReviewUploadResult:
    result = await uploads.create_review_item(caller, request, gateways.push_gateway)
    response.status_code = result.status_code
    return result.row


@router.post("/{reviewItemId}/accept")
async def accept_review_item(
    caller: CallerDep, item_id: ReviewItemId, request: CorrectedRequest
) -> ReviewItem:
    return await decisions.accept_review_item(caller, item_id, request)


@router.post("/{reviewItemId}/discard")
async def discard_review_item(
    caller: CallerDep, item_id: ReviewItemId, request: ReviewItemDiscard
) -> ReviewItem:
    return await decisions.discard_review_item(caller, item_id, request)
