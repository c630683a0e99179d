"""Hands committed side effects to Redis. When that fails, the outbox sweep makes up for it."""

import asyncio
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from zebulab.adapters.event_bus import EventBus
from zebulab.adapters.task_queue import TaskQueue
from zebulab.domain.enums import Role
from zebulab.schemas.live_events import AddressedEvent, LiveEvent, LiveEventType
from zebulab.services.access import SELECT_ORDER_AUDIENCE
from zebulab.services.side_effects import pop_committed_side_effects


@dataclass(frozen=True)
class Dispatcher:
    event_bus: EventBus
    task_queue: TaskQueue
    engine: AsyncEngine

    async def dispatch_side_effects(self, session: AsyncSession) -> None:
        for side_effects in pop_committed_side_effects(session):
            order_events = await address_order_events(self.engine, side_effects.changed_order_ids)
            await self.event_bus.publish_events([*side_effects.events, *order_events])
            if side_effects.outbox_message_ids:
                await asyncio.to_thread(
                    self.task_queue.request_deliveries, side_effects.outbox_message_ids
                )


async def address_order_events(
    engine: AsyncEngine, order_ids: Collection[UUID]
) -> list[AddressedEvent]:
    if not order_ids:
        return []
    async with engine.connect() as connection:
        result = await connection.execute(SELECT_ORDER_AUDIENCE, {"order_ids": list(order_ids)})
    return [
        AddressedEvent(
            event=LiveEvent(
                type=LiveEventType.ORDER_CHANGED,
                order_id=row["order_id"],
                report_id=row["report_id"],
            ),
            user_ids=[row["owner_user_id"], *(row["vet_user_ids"] or [])],
            roles=[Role.LAB],
        )
        for row in result.mappings()
    ]
