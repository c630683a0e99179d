"""Returns samples that were received by mistake to `expected`."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderEventType, OrderStatus, SampleStatus
from zebulab.domain.working_days import add_working_days
from zebulab.errors import ConflictError
from zebulab.models.orders import Order
from zebulab.models.samples import Result, Sample
from zebulab.services.access import Actor
from zebulab.services.lab.locking import load_samples, require_editable_order
from zebulab.services.lab.sample_changes import change_samples
from zebulab.services.order_transitions import lock_order
from zebulab.settings import Settings


async def undo_receipt(
    session: AsyncSession,
    *,
    settings: Settings,
    actor: Actor,
    order_id: UUID,
    sample_ids: Collection[UUID],
) -> None:
    """All or nothing. A sample that is not received is skipped, so a retry is idempotent."""
    order = await lock_order(session, actor=actor, order_id=order_id)
    requested_samples = await load_samples(session, order=order, sample_ids=sample_ids)
    samples = [sample for sample in requested_samples if sample.received_at]
    if not samples:
        return
    await validate_undo(session, order=order, samples=samples)

    await change_samples(
        session,
        actor=actor,
        order=order,
        samples=samples,
        values={"status": SampleStatus.EXPECTED, "received_at": None},
        event_type=OrderEventType.RECEIPT_UNDONE,
    )
    last_receipt_time = await session.scalar(
        select(func.max(Sample.received_at)).where(Sample.order_id == order.id)
    )
    if last_receipt_time is None:
        await restore_pending_order(session, actor=actor, order=order)
    else:
        receipt_date = last_receipt_time.astimezone(settings.lab_time_zone).date()
        order.due_date = add_working_days(receipt_date, order.turnaround_days)
    await session.flush()


async def validate_undo(session: AsyncSession, *, order: Order, samples: Sequence[Sample]) -> None:
    require_editable_order(order)
    sample_ids_with_results = set(
        await session.scalars(
            select(Result.sample_id).where(Result.sample_id.in_([item.id for item in samples]))
        )
    )
    for sample in samples:
        if sample.id in sample_ids_with_results:
            raise ConflictError(
                "sample_has_results",
                f"S{sample.index} already has a result, so its receipt cannot be undone.",
            )
        if sample.status == SampleStatus.NOT_TESTED:
            raise ConflictError(
                "sample_finished", f"S{sample.index} is closed as not tested. Reopen it first."
            )


async def restore_pending_order(session: AsyncSession, *, actor: Actor, order: Order) -> None:
    """Also reopens the samples closed as not tested, since a pending order has none."""
    if order.amendment_reason is not None:
        raise ConflictError(
            "order_published", "This order has a published report, so it cannot be pending again."
        )
    closed_samples = await session.scalars(
        select(Sample).where(Sample.order_id == order.id, Sample.status == SampleStatus.NOT_TESTED)
    )
    if samples := closed_samples.all():
        await change_samples(
            session,
            actor=actor,
            order=order,
            samples=samples,
            values={"status": SampleStatus.EXPECTED, "not_tested_reason": None},
            event_type=OrderEventType.SAMPLE_REOPENED,
        )
    order.status = OrderStatus.PENDING
    order.due_date = order.dispatch_date
