from uuid import uuid4

from stallbook.live.schemas import SocketEvent
from stallbook.live.subscriptions import MAX_QUEUED_EVENT_COUNT, Subscription


def test_slow_client_keeps_only_the_newest_events():
    subscription = Subscription(uuid4(), uuid4())
    versions = list(range(1_000))

    for version in versions:
        subscription.enqueue_event(SocketEvent(type="record.created", version=version))

    queue = subscription.events
    queued_versions = [queue.get_nowait().version for _ in range(queue.qsize())]
    assert queued_versions == versions[-MAX_QUEUED_EVENT_COUNT:]
