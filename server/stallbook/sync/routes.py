from typing import Annotated

from fastapi import APIRouter, Query

from stallbook.dependencies import CallerDep
from stallbook.sync import service
from stallbook.sync.schemas import ChangeSet

router = APIRouter(tags=["sync"])


@router.get("/snapshot")
async def get_snapshot(caller: CallerDep) -> ChangeSet:
    return await service.get_snapshot(caller)


@router.get("/changes")
async def get_changes(caller: CallerDep, since: Annotated[int, Query(ge=0)]) -> ChangeSet:
    return await service.get_changes(caller, since)
