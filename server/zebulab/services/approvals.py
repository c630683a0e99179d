"""The client's decision on an order that a veterinarian placed."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderEventType, OrderStatus
from zebulab.domain.order_status import get_approval_refusal
from zebulab.errors import ConflictError
from zebulab.models.orders import Order
from zebulab.models.reports import Report
from zebulab.services.access import Actor, select_visible_orders
from zebulab.services.order_transitions import change_order_status, lock_order
from zebulab.services.outbox import enqueue_user_email
from zebulab.services.queries import fetch_row
from zebulab.services.report_shares import insert_shares, lock_active_link


async def lock_unapproved_order(session: AsyncSession, *, actor: Actor, order_id: UUID) -> Order:
    order = await lock_order(session, actor=actor, order_id=order_id)
    if refusal := get_approval_refusal(order.status):
        raise ConflictError("order_not_awaiting_approval", refusal)
    return order


async def approve_order(
    session: AsyncSession, *, actor: Actor, order_id: UUID, share_results: bool
) -> None:
    statement = (
        select_visible_orders(actor.role, Order.business_id, Order.created_by, Report.id)
        .join(Report, Report.order_id == Order.id)
        .where(Order.id == order_id)
    )
    row = await fetch_row(session, statement, {"viewer_id": actor.id}, object_name="order")
    # Unlinking locks the link and then the order. The same sequence here prevents a deadlock.
    is_linked = await lock_active_link(
        session, business_id=row["business_id"], vet_user_id=row["created_by"]
    )
    order = await lock_unapproved_order(session, actor=actor, order_id=order_id)
    if share_results and is_linked:
        await insert_shares(session, report_id=row["id"], vet_user_ids=[order.created_by])
    await change_order_status(
        session,
        actor=actor,
        order=order,
        status=OrderStatus.PENDING,
        event_type=OrderEventType.APPROVED,
    )


async def reject_order(session: AsyncSession, *, actor: Actor, order_id: UUID, reason: str) -> None:
    order = await lock_unapproved_order(session, actor=actor, order_id=order_id)
    order.reject_reason = reason
    await change_order_status(
        session,
        actor=actor,
        order=order,
        status=OrderStatus.REJECTED,
        event_type=OrderEventType.REJECTED,
        reason=reason,
    )
    await enqueue_user_email(
        session,
        user_id=order.created_by,
        subject=f"Order rejected: {order.code}",
        paragraphs=[f"{actor.display_name} rejected your order {order.code}.", f"Reason: {reason}"],
    )
