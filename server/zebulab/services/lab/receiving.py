from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_now, get_today
from zebulab.domain.enums import OrderEventType, OrderStatus, SampleStatus
from zebulab.domain.order_status import get_receive_refusal
from zebulab.domain.working_days import add_working_days
from zebulab.errors import ConflictError
from zebulab.models.businesses import Business
from zebulab.services.access import Actor
from zebulab.services.lab.locking import load_samples
from zebulab.services.lab.sample_changes import change_samples
from zebulab.services.order_notifications import notify_samples_received
from zebulab.services.order_transitions import change_order_status, lock_order
from zebulab.settings import Settings


async def receive_samples(
    session: AsyncSession,
    *,
    settings: Settings,
    actor: Actor,
    order_id: UUID,
    sample_ids: Collection[UUID],
) -> list[UUID]:
    """Receive the samples that had not arrived, and return their IDs.

    That includes a late tube whose sample was closed as not tested, which reopens it.
    """
    order = await lock_order(session, actor=actor, order_id=order_id)
    samples = await load_samples(session, order=order, sample_ids=sample_ids)
    new_samples = [sample for sample in samples if sample.received_at is None]
    if not new_samples:
        return []
    business = await session.get_one(Business, order.business_id)
    if refusal := get_receive_refusal(order.work_status, business.name):
        raise ConflictError("order_not_receivable", refusal)

    order.due_date = add_working_days(get_today(settings.lab_time_zone), order.turnaround_days)
    if order.status == OrderStatus.PENDING:
        await change_order_status(
            session,
            actor=actor,
            order=order,
            status=OrderStatus.IN_PROGRESS,
            event_type=OrderEventType.STARTED,
        )
        await notify_samples_received(session, order=order)
    await change_samples(
        session,
        actor=actor,
        order=order,
        samples=new_samples,
        values={
            "status": SampleStatus.RECEIVED,
            "received_at": get_now(),
            "not_tested_reason": None,
        },
        event_type=OrderEventType.SAMPLES_RECEIVED,
    )
    return [sample.id for sample in new_samples]
