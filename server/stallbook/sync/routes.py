from typing import Annotated

from fastapi import APIRouter, Query, Response

from stallbook.dependencies import CallerDep
from stallbook.sync import service
from stallbook.sync.schemas import ChangeSet

router = APIRouter(tags=["sync"])


@router.get("/snapshot", response_model=ChangeSet)
async def get_snapshot(caller: CallerDep) -> Response:
    return Response(await service.encode_snapshot(caller), media_type="application/json")


@router.get("/changes", response_model=ChangeSet)
async def get_changes(caller: CallerDep, since: Annotated[int, Query(ge=0)]) -> Response:
    return Response(await service.encode_changes(caller, since), media_type="application/json")
