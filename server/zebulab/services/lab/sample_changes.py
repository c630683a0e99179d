from collections.abc import Sequence
from typing import Any

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_now
from zebulab.domain.enums import OrderEventType
from zebulab.models.orders import Order
from zebulab.models.samples import Sample
from zebulab.services.access import Actor
from zebulab.services.order_transitions import record_order_event


async def change_samples(
    session: AsyncSession,
    *,
    actor: Actor,
    order: Order,
    samples: Sequence[Sample],
    values: dict[str, Any],
    event_type: OrderEventType,
    reason: str | None = None,
) -> None:
    """Write `values` to `samples` of the locked `order` in one UPDATE, and record the event."""
    # Customers read `updated_at`, and must not learn of an amendment before its publication.
    is_amending = order.amendment_reason is not None
    if not is_amending:
        order.updated_at = get_now()
    await session.execute(
        update(Sample).where(Sample.id.in_([sample.id for sample in samples])).values(values)
    )
    await record_order_event(
        session,
        actor=actor,
        order_id=order.id,
        event_type=event_type,
        sample_indexes=(sample.index for sample in samples),
        reason=reason,
        is_lab_only=is_amending,
    )
