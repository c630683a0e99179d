"""The steps that every change to an order shares: lock it, then record what happened."""

from collections.abc import Iterable
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_now
from zebulab.domain.enums import OrderEventType, OrderStatus, Role
from zebulab.domain.order_status import get_cancel_refusal, is_allowed_to_cancel
from zebulab.errors import ConflictError, ForbiddenError
from zebulab.models.orders import Order, OrderEvent
from zebulab.schemas.live_events import LiveEvent, LiveEventType
from zebulab.services.access import Actor, select_visible_orders
from zebulab.services.queries import AnySelect, build_not_found_error, get_table
from zebulab.services.side_effects import get_pending_side_effects, queue_lab_event

INSERT_ORDER_EVENT = insert(get_table(OrderEvent))


@cache
def select_order_for_update(role: Role) -> AnySelect:
    return (
        select_visible_orders(role, Order)
        .where(Order.id == bindparam("order_id"))
        .with_for_update(of=Order, key_share=True)
        # populate_existing reloads status after the row lock is acquired.
        .execution_options(populate_existing=True)
    )


async def lock_order(session: AsyncSession, *, actor: Actor, order_id: UUID) -> Order:
    """Lock the order until commit. The lock also guards its samples, results and report."""
    parameters = {"viewer_id": actor.id, "order_id": order_id}
    order: Order | None = await session.scalar(select_order_for_update(actor.role), parameters)
    if order is None:
        raise build_not_found_error("order")
    return order


async def record_order_event(
    session: AsyncSession,
    *,
    actor: Actor,
    order_id: UUID,
    event_type: OrderEventType,
    sample_indexes: Iterable[int] = (),
    reason: str | None = None,
    is_lab_only: bool = False,
) -> None:
    """With `is_lab_only`, customers get no live event."""
    if is_lab_only:
        queue_lab_event(session, LiveEvent(type=LiveEventType.ORDER_CHANGED, order_id=order_id))
    else:
        get_pending_side_effects(session).changed_order_ids.add(order_id)
    await session.execute(
        INSERT_ORDER_EVENT,
        {
            "order_id": order_id,
            "type": event_type,
            "actor_id": actor.id,
            "sample_indexes": sorted(sample_indexes),
            "reason": reason,
        },
    )


async def change_order_status(
    session: AsyncSession,
    *,
    actor: Actor,
    order: Order,
    status: OrderStatus,
    event_type: OrderEventType,
    reason: str | None = None,
) -> None:
    """`order` must come from lock_order."""
    order.status = status
    order.updated_at = get_now()
    await session.flush()
    await record_order_event(
        session, actor=actor, order_id=order.id, event_type=event_type, reason=reason
    )


async def mark_order_cancelled(
    session: AsyncSession, *, actor: Actor, order: Order, reason: str | None = None
) -> None:
    """The caller holds the order's lock, and has checked that it can be cancelled."""
    await change_order_status(
        session,
        actor=actor,
        order=order,
        status=OrderStatus.CANCELLED,
        event_type=OrderEventType.CANCELLED,
        reason=reason,
    )


async def cancel_order(session: AsyncSession, *, actor: Actor, order_id: UUID) -> None:
    order = await lock_order(session, actor=actor, order_id=order_id)
    if not is_allowed_to_cancel(actor.role, is_creator=order.created_by == actor.id):
        raise ForbiddenError("order_not_yours", "You can cancel only the orders that you placed.")
    if refusal := get_cancel_refusal(order.status):
        raise ConflictError("order_not_cancellable", refusal)
    await mark_order_cancelled(session, actor=actor, order=order)
