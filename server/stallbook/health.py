from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from stallbook.dependencies import EngineDep
from stallbook.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(engine: EngineDep) -> Health:
    async with engine.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
