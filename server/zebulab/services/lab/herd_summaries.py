"""The herd summaries of an order's working rows."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.adapters.render_pool import run_in_render_pool
from zebulab.domain.enums import SampleStatus
from zebulab.domain.herd_summaries import HerdSummary, build_herd_summary
from zebulab.domain.histograms import HerdResult
from zebulab.models.samples import Result, Sample
from zebulab.schemas.samples import SampleSummary
from zebulab.services.queries import Row, fetch_rows

SELECT_HERD_RESULTS = (
    select(
        Sample.species,
        *(getattr(Result, name) for name in HerdResult.model_fields if name != "species"),
    )
    .join_from(Result, Sample)
    .where(Sample.order_id == bindparam("order_id"), Sample.status == SampleStatus.FINAL)
    .order_by(Result.position, Sample.index)
)


def summarise_rows(herds: dict[str, list[SampleStatus]], rows: list[Row]) -> list[HerdSummary]:
    results = [HerdResult(**row) for row in rows]
    return [build_herd_summary(code, statuses, results) for code, statuses in herds.items()]


async def compute_herd_summaries(
    session: AsyncSession, *, order_id: UUID, samples: Sequence[SampleSummary]
) -> list[HerdSummary]:
    """Summarise each analysis that was ordered on more than one of `samples`."""
    statuses_by_analysis: dict[str, list[SampleStatus]] = {}
    for sample in samples:
        for code in sample.analysis_codes:
            statuses_by_analysis.setdefault(code, []).append(sample.status)
    herds = {code: items for code, items in statuses_by_analysis.items() if len(items) > 1}
    if not herds:
        return []
    rows = await fetch_rows(session, SELECT_HERD_RESULTS, {"order_id": order_id})
    # Thousands of results would stall the event loop for every other request.
    return await run_in_render_pool(summarise_rows, herds, rows)
