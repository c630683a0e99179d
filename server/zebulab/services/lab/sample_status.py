"""Finishes a sample, as final or as not tested, and reopens it."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderEventType, SampleStatus
from zebulab.domain.order_status import FINISHED_SAMPLE_STATUSES, get_result_entry_refusal
from zebulab.domain.wording import format_count
from zebulab.errors import ConflictError
from zebulab.models.orders import Order
from zebulab.models.samples import Result, Sample
from zebulab.services.access import Actor
from zebulab.services.lab.locking import lock_editable_sample
from zebulab.services.lab.sample_changes import change_samples
from zebulab.services.lab.worksheet import load_cells


async def load_finalise_refusals(
    session: AsyncSession, *, samples: Sequence[Sample]
) -> dict[UUID, str]:
    """Return the reason for each of `samples` that cannot become final."""
    cells = await load_cells(session, samples=samples)
    missing_counts = Counter(cell.sample.id for cell in cells if cell.is_missing)
    sample_ids_with_results = {cell.sample.id for cell in cells if cell.result}

    refusals: dict[UUID, str] = {}
    for sample in samples:
        if refusal := get_result_entry_refusal(sample.status):
            refusals[sample.id] = refusal
        elif missing_count := missing_counts[sample.id]:
            refusals[sample.id] = f"{format_count(missing_count, 'value')} still needed."
        elif sample.id not in sample_ids_with_results:
            refusals[sample.id] = "This sample has no result."
    return refusals


async def count_complete_samples(session: AsyncSession, *, order_id: UUID) -> int:
    result = await session.scalars(
        select(Sample).where(Sample.order_id == order_id, Sample.status == SampleStatus.PROCESSING)
    )
    samples = result.all()
    if not samples:
        return 0
    return len(samples) - len(await load_finalise_refusals(session, samples=samples))


async def finalise_complete_samples(
    session: AsyncSession, *, actor: Actor, order: Order, samples: Sequence[Sample]
) -> dict[UUID, str]:
    """Mark the complete samples of the locked `order` final. Return why each other was skipped."""
    refusals = await load_finalise_refusals(session, samples=samples)
    if complete_samples := [sample for sample in samples if sample.id not in refusals]:
        await change_samples(
            session,
            actor=actor,
            order=order,
            samples=complete_samples,
            values={"status": SampleStatus.FINAL, "withdrawal_reason": None},
            event_type=OrderEventType.SAMPLES_FINALISED,
        )
    return refusals


async def finalise_sample(session: AsyncSession, *, actor: Actor, sample_id: UUID) -> None:
    order, sample = await lock_editable_sample(session, actor=actor, sample_id=sample_id)
    refusals = await finalise_complete_samples(session, actor=actor, order=order, samples=[sample])
    if refusals:
        raise ConflictError("sample_not_finalisable", refusals[sample_id])


async def close_sample_as_not_tested(
    session: AsyncSession, *, actor: Actor, sample_id: UUID, reason: str
) -> None:
    """Any saved results are kept for a reopening, and appear in no report."""
    order, sample = await lock_editable_sample(session, actor=actor, sample_id=sample_id)
    if sample.status in FINISHED_SAMPLE_STATUSES:
        raise ConflictError("sample_finished", "This sample is already finished. Reopen it first.")
    await change_samples(
        session,
        actor=actor,
        order=order,
        samples=[sample],
        values={
            "status": SampleStatus.NOT_TESTED,
            "not_tested_reason": reason,
            "withdrawal_reason": None,
        },
        event_type=OrderEventType.SAMPLE_NOT_TESTED,
        reason=reason,
    )


async def reopen_sample(
    session: AsyncSession, *, actor: Actor, sample_id: UUID, reason: str
) -> None:
    order, sample = await lock_editable_sample(session, actor=actor, sample_id=sample_id)
    if sample.status not in FINISHED_SAMPLE_STATUSES:
        raise ConflictError("sample_open", "This sample is already open.")

    if sample.received_at is None:
        status = SampleStatus.EXPECTED
    elif await session.scalar(select(exists().where(Result.sample_id == sample.id))):
        status = SampleStatus.PROCESSING
    else:
        status = SampleStatus.RECEIVED
    withdrawal_reason = reason if sample.status == SampleStatus.FINAL else None
    await change_samples(
        session,
        actor=actor,
        order=order,
        samples=[sample],
        values={
            "status": status,
            "not_tested_reason": None,
            "withdrawal_reason": withdrawal_reason,
        },
        event_type=OrderEventType.SAMPLE_REOPENED,
        reason=reason,
    )
