"""Routes the events of this process's one Redis subscription to its open WebSockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from zebulab.adapters.event_bus import EventBus
from zebulab.domain.enums import Role
from zebulab.schemas.live_events import AddressedEvent, LiveEvent, LiveEventType
from zebulab.services.access import Actor

MAX_QUEUED_EVENTS = 100
READY_EVENT = LiveEvent(type=LiveEventType.READY)

EventQueue = asyncio.Queue[LiveEvent]


class SocketRegistry:
    def __init__(self) -> None:
        self.queues: dict[UUID | Role, set[EventQueue]] = defaultdict(set)

    @contextmanager
    def subscribe(self, actor: Actor) -> Iterator[EventQueue]:
        queue = EventQueue(MAX_QUEUED_EVENTS)
        keys = (actor.id, actor.role)
        for key in keys:
            self.queues[key].add(queue)
        try:
            yield queue
        finally:
            for key in keys:
                self.queues[key].discard(queue)
                if not self.queues[key]:
                    del self.queues[key]

    def route_event(self, addressed_event: AddressedEvent) -> None:
        keys: list[UUID | Role] = [*addressed_event.user_ids, *addressed_event.roles]
        for queue in {queue for key in keys for queue in self.queues.get(key, ())}:
            if queue.full():
                # A slow reader refetches everything instead of replaying a backlog.
                while not queue.empty():
                    queue.get_nowait()
                queue.put_nowait(READY_EVENT)
            queue.put_nowait(addressed_event.event)

    async def forward_events(self, event_bus: EventBus) -> None:
        async for addressed_event in event_bus.receive_events():
            self.route_event(addressed_event or AddressedEvent(event=READY_EVENT, roles=list(Role)))
