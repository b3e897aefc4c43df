from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, WebSocket

from stallbook.dependencies import EngineDep, SettingsDep
from stallbook.live.sockets import serve_socket

router = APIRouter()


@router.websocket("/businesses/{businessId}/events")
async def stream_events(
    websocket: WebSocket,
    business_id: Annotated[UUID, Path(alias="businessId")],
    engine: EngineDep,
    settings: SettingsDep,
) -> None:
    await serve_socket(websocket, engine, settings, websocket.app.state.subscriptions, business_id)
