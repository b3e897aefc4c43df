"""The life of one event socket: authenticate, stream events, close."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from stallbook.auth.access_tokens import AccessClaims, decode_access_token
from stallbook.config import Settings
from stallbook.database import UNAVAILABLE_ERRORS
from stallbook.errors import InvalidTokenError, NotAMemberError
from stallbook.live.schemas import CloseCode, SocketCredentials, SocketEvent
from stallbook.live.subscriptions import Subscription, SubscriptionRegistry
from stallbook.transactions import Caller, read_business

CREDENTIALS_TIMEOUT_SECONDS = 10.0
CLOSE_TIMEOUT_SECONDS = 5.0


async def serve_socket(
    websocket: WebSocket,
    engine: AsyncEngine,
    settings: Settings,
    registry: SubscriptionRegistry,
    business_id: UUID,
) -> None:
    await websocket.accept()
    close_code = None
    try:
        claims = await _authenticate_client(websocket, settings)
        # Subscribing precedes the read, so that no commit falls between the two.
        with registry.open_subscription(business_id, claims.user_id) as subscription:
            async with read_business(Caller(engine, business_id, claims.user_id)) as read:
                ready_version = read.business.version
            # Each task ends only by raising, which cancels the others.
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(_send_events(websocket, subscription, ready_version))
                tasks.create_task(_raise_on_disconnect(websocket))
                tasks.create_task(_raise_on_removal(subscription))
                tasks.create_task(_raise_on_expiry(claims))
    except* UNAVAILABLE_ERRORS:
        close_code = CloseCode.TRY_AGAIN_LATER
    except* InvalidTokenError:
        close_code = CloseCode.INVALID_TOKEN
    except* NotAMemberError:
        close_code = CloseCode.NOT_A_MEMBER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(TimeoutError, WebSocketDisconnect):
            await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def _authenticate_client(websocket: WebSocket, settings: Settings) -> AccessClaims:
    try:
        text = await asyncio.wait_for(_receive_text(websocket), CREDENTIALS_TIMEOUT_SECONDS)
        credentials = SocketCredentials.model_validate_json(text)
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError("The first message has no accessToken") from error
    return decode_access_token(settings, credentials.access_token)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message, or empty text for a binary one."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _send_events(
    websocket: WebSocket, subscription: Subscription, ready_version: int
) -> None:
    await websocket.send_text(SocketEvent(type="ready", version=ready_version).model_dump_json())
    while True:
        event = await subscription.events.get()
        if event.type == "heartbeat" or event.version > ready_version:
            await websocket.send_text(event.model_dump_json())


async def _raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _raise_on_removal(subscription: Subscription) -> None:
    await subscription.revoked.wait()
    raise NotAMemberError(f"userId={subscription.user_id} was removed")


async def _raise_on_expiry(claims: AccessClaims) -> None:
    await asyncio.sleep((claims.expires_at - datetime.now(UTC)).total_seconds())
    raise InvalidTokenError("accessToken expired")
