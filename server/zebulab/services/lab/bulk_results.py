"""Actions on all samples of an order. Each skips the samples that it must not change."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import SampleStatus
from zebulab.domain.order_status import get_result_entry_refusal
from zebulab.errors import InvalidFieldsError
from zebulab.models.samples import Sample
from zebulab.schemas.bulk_results import BulkOutcome, FillRemainingRequest, SkippedSamples
from zebulab.schemas.result_entry import ResultEntry
from zebulab.services.access import Actor
from zebulab.services.lab.analyte_sheet import filter_analyte_cells
from zebulab.services.lab.locking import lock_editable_order
from zebulab.services.lab.result_entry import save_results
from zebulab.services.lab.sample_status import finalise_complete_samples
from zebulab.services.lab.worksheet import Cell, load_order_cells, load_order_samples


def build_outcome(samples: Sequence[Sample], refusals: Mapping[UUID, str]) -> BulkOutcome:
    indexes_by_reason: defaultdict[str, list[int]] = defaultdict(list)
    for sample in samples:
        if sample.id in refusals:
            indexes_by_reason[refusals[sample.id]].append(sample.index)
    return BulkOutcome(
        changed_sample_ids=[sample.id for sample in samples if sample.id not in refusals],
        skipped=[
            SkippedSamples(sample_indexes=indexes, reason=reason)
            for reason, indexes in indexes_by_reason.items()
        ],
    )


async def finalise_order_samples(
    session: AsyncSession, *, actor: Actor, order_id: UUID
) -> BulkOutcome:
    """A sample that was already final is neither changed nor listed as skipped."""
    order = await lock_editable_order(session, actor=actor, order_id=order_id)
    order_samples = await load_order_samples(session, order_id=order_id)
    samples = [sample for sample in order_samples if sample.status != SampleStatus.FINAL]
    refusals = await finalise_complete_samples(session, actor=actor, order=order, samples=samples)
    return build_outcome(samples, refusals)


def get_fill_refusal(cell: Cell, confirmed_ids: Collection[UUID]) -> str | None:
    if refusal := get_result_entry_refusal(cell.sample.status):
        return refusal
    if cell.result:
        return "This sample already has a result."
    if cell.sample.id not in confirmed_ids:
        return "This sample changed after you opened the list."
    return None


async def fill_remaining_results(
    session: AsyncSession, *, actor: Actor, order_id: UUID, request: FillRemainingRequest
) -> BulkOutcome:
    await lock_editable_order(session, actor=actor, order_id=order_id)
    cells = filter_analyte_cells(await load_order_cells(session, order_id=order_id), request)
    analyte = cells[0].analyte
    if request.value not in [option.value for option in analyte.options]:
        raise InvalidFieldsError({"value": f"Choose one of the options of {analyte.name}."})

    confirmed_ids = set(request.sample_ids)
    refusals = {
        cell.sample.id: refusal
        for cell in cells
        if (refusal := get_fill_refusal(cell, confirmed_ids))
    }
    outcome = build_outcome([cell.sample for cell in cells], refusals)
    entries = [
        ResultEntry(
            sample_id=sample_id,
            analysis_code=request.analysis_code,
            analyte_code=request.analyte_code,
            version=None,
            value=request.value,
        )
        for sample_id in outcome.changed_sample_ids
    ]
    if entries:
        await save_results(session, actor=actor, order_id=order_id, entries=entries)
    return outcome
