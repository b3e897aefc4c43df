"""Feeds the sockets of this process from one LISTEN connection.

The heartbeat query runs on that same connection. It thereby detects a half-open connection, and
a client receives heartbeats only while notifications can reach it.
"""

import asyncio
import logging
import time
from typing import cast

import psycopg
from sqlalchemy import ARRAY, Uuid, any_, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from stallbook.config import Settings
from stallbook.database import UNAVAILABLE_ERRORS, create_unpooled_engine
from stallbook.events import NOTIFICATION_CHANNEL, BusinessNotification, EventType
from stallbook.ledger.enums import MemberStatus
from stallbook.live.schemas import SocketEvent
from stallbook.live.subscriptions import Subscription, SubscriptionRegistry
from stallbook.models import businesses, members

APPLICATION_NAME = "stallbook-listener"
QUERY_TIMEOUT_SECONDS = 5.0
RECONNECT_DELAY_SECONDS = 1.0

SELECT_MEMBERS_WITH_VERSION = (
    select(members.c.business_id, members.c.user_id, businesses.c.version)
    .join_from(members, businesses)
    .where(members.c.business_id == any_(bindparam("business_ids", type_=ARRAY(Uuid))))
    .where(members.c.status == MemberStatus.ACTIVE)
)

logger = logging.getLogger(__name__)


async def run_listener(settings: Settings, registry: SubscriptionRegistry) -> None:
    """Relay events until cancelled, and reconnect after every failure."""
    engine = create_unpooled_engine(settings.database_url, APPLICATION_NAME)
    while True:
        try:
            async with engine.connect() as connection:
                try:
                    await _relay_events(connection, registry, settings.heartbeat_interval_seconds)
                finally:
                    # Closes without the rollback that would fail on a lost connection.
                    await connection.invalidate()
        except UNAVAILABLE_ERRORS as error:
            logger.warning("LISTEN connection failed: %s", str(error).partition("\n")[0])
        except TimeoutError:
            logger.warning("LISTEN connection did not answer in %s s", QUERY_TIMEOUT_SECONDS)
        except Exception:
            logger.exception("Event listener failed")
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _relay_events(
    connection: AsyncConnection, registry: SubscriptionRegistry, heartbeat_interval_seconds: float
) -> None:
    raw_connection = await connection.get_raw_connection()
    driver_connection = cast(psycopg.AsyncConnection, raw_connection.driver_connection)
    async with asyncio.timeout(QUERY_TIMEOUT_SECONDS):
        await connection.execute(text(f"LISTEN {NOTIFICATION_CHANNEL}"))
    while True:
        # The first heartbeat covers the notifications that were missed while disconnected.
        versions = await _revoke_non_members(connection, registry.list_all())
        for subscription, version in versions.items():
            subscription.enqueue_event(SocketEvent(type="heartbeat", version=version))

        next_heartbeat_time = time.monotonic() + heartbeat_interval_seconds
        while (timeout := next_heartbeat_time - time.monotonic()) > 0:
            # notifies() locks the connection, so it must finish before the next query.
            messages = driver_connection.notifies(timeout=timeout, stop_after=1)
            for payload in [message.payload async for message in messages]:
                await _relay_notification(connection, registry, payload)


async def _relay_notification(
    connection: AsyncConnection, registry: SubscriptionRegistry, payload: str
) -> None:
    notification = BusinessNotification.model_validate_json(payload)
    subscriptions = registry.list_for_business(notification.business_id)
    if subscriptions and notification.type is EventType.MEMBER_UPDATED:
        await _revoke_non_members(connection, subscriptions)
    event = SocketEvent(type=notification.type, version=notification.version)
    for subscription in subscriptions:
        subscription.enqueue_event(event)


async def _revoke_non_members(
    connection: AsyncConnection, subscriptions: list[Subscription]
) -> dict[Subscription, int]:
    """Return the business version of each subscription that remains, using one query."""
    business_ids = list({subscription.business_id for subscription in subscriptions})
    async with asyncio.timeout(QUERY_TIMEOUT_SECONDS):
        rows = await connection.execute(SELECT_MEMBERS_WITH_VERSION, {"business_ids": business_ids})
    version_by_member = {(row.business_id, row.user_id): row.version for row in rows}
    versions = {}
    for subscription in subscriptions:
        version = version_by_member.get((subscription.business_id, subscription.user_id))
        if version is None:
            subscription.revoked.set()
        else:
            versions[subscription] = version
    return versions
