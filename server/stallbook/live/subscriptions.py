"""The open sockets of this process, and the events that wait to be sent to each."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from stallbook.live.schemas import SocketEvent

MAX_QUEUED_EVENT_COUNT = 256


class Subscription:
    def __init__(self, business_id: UUID, user_id: UUID) -> None:
        self.business_id = business_id
        self.user_id = user_id
        self.events: asyncio.Queue[SocketEvent] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        self.revoked = asyncio.Event()

    def enqueue_event(self, event: SocketEvent) -> None:
        """Never blocks. A slow client loses its oldest event, which any later version covers."""
        if self.revoked.is_set():
            return
        if self.events.full():
            self.events.get_nowait()
        self.events.put_nowait(event)


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._by_business: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, business_id: UUID, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(business_id, user_id)
        subscriptions = self._by_business.setdefault(business_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._by_business[business_id]

    def list_for_business(self, business_id: UUID) -> list[Subscription]:
        return list(self._by_business.get(business_id, ()))

    def list_all(self) -> list[Subscription]:
        return [subscription for group in self._by_business.values() for subscription in group]
