"""Loads what a lab action changes, under the order's row lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.order_status import get_edit_refusal
from zebulab.errors import ConflictError
from zebulab.models.orders import Order
from zebulab.models.samples import Sample
from zebulab.services.access import Actor
from zebulab.services.order_transitions import lock_order
from zebulab.services.queries import build_not_found_error


def require_editable_order(order: Order) -> None:
    if refusal := get_edit_refusal(order.work_status):
        raise ConflictError("order_not_editable", refusal)


async def lock_editable_order(session: AsyncSession, *, actor: Actor, order_id: UUID) -> Order:
    order = await lock_order(session, actor=actor, order_id=order_id)
    require_editable_order(order)
    return order


async def load_samples(
    session: AsyncSession, *, order: Order, sample_ids: Collection[UUID]
) -> list[Sample]:
    """Load samples of the locked `order`, in tube order. Raise when one is not in it."""
    samples = await session.scalars(
        select(Sample)
        .where(Sample.order_id == order.id, Sample.id.in_(sample_ids))
        .order_by(Sample.index)
        .execution_options(populate_existing=True)
    )
    sample_list = list(samples)
    if len(sample_list) != len(set(sample_ids)):
        raise build_not_found_error("sample")
    return sample_list


async def get_sample_order_id(session: AsyncSession, *, sample_id: UUID) -> UUID:
    order_id = await session.scalar(select(Sample.order_id).where(Sample.id == sample_id))
    if order_id is None:
        raise build_not_found_error("sample")
    return order_id


async def lock_editable_sample(
    session: AsyncSession, *, actor: Actor, sample_id: UUID
) -> tuple[Order, Sample]:
    order_id = await get_sample_order_id(session, sample_id=sample_id)
    order = await lock_editable_order(session, actor=actor, order_id=order_id)
    [sample] = await load_samples(session, order=order, sample_ids=[sample_id])
    return order, sample
