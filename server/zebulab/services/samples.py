"""Reads an order's samples and results. Callers check access to the order first."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.codes import format_sample_code
from zebulab.domain.enums import SampleStatus
from zebulab.models.reports import PublishedSample
from zebulab.models.samples import Result, Sample
from zebulab.schemas.samples import ResultDetail, SampleSummary
from zebulab.services.queries import AnySelect, Parameters, Row, fetch_rows


def select_sample_summaries(model: type[Sample | PublishedSample]) -> AnySelect:
    """Select the stored fields of SampleSummary, in tube order."""
    names = (name for name in SampleSummary.model_fields if name != "code")
    return select(*(getattr(model, name) for name in names)).order_by(model.index)


SELECT_WORKING_SAMPLES = (
    select_sample_summaries(Sample)
    .add_columns(Sample.withdrawal_reason)
    .where(Sample.order_id == bindparam("order_id"))
)
SELECT_PUBLISHED_SAMPLES = select_sample_summaries(PublishedSample).where(
    PublishedSample.revision_id == bindparam("revision_id")
)
SELECT_SAMPLES_WITH_RESULTS = SELECT_PUBLISHED_SAMPLES.add_columns(PublishedSample.results)
SELECT_FINAL_RESULTS = (
    select(
        Result.sample_id,
        *(getattr(Result, name) for name in ResultDetail.model_fields if name != "provisional"),
    )
    .join(Sample)
    .where(Sample.order_id == bindparam("order_id"), Sample.status == SampleStatus.FINAL)
    .order_by(func.array_position(Sample.analysis_codes, Result.analysis_code), Result.position)
)


async def fetch_sample_rows(
    session: AsyncSession, statement: AnySelect, parameters: Parameters, *, order_code: str
) -> list[Row]:
    """Execute a statement built on select_sample_summaries, and add each sample's code."""
    rows = await fetch_rows(session, statement, parameters)
    for row in rows:
        row["code"] = format_sample_code(order_code, row["index"])
    return rows


async def attach_final_results(
    session: AsyncSession, sample_rows: list[Row], *, order_id: UUID, is_provisional: bool
) -> None:
    """Set "results" on each row. A sample that is not final gets none."""
    results: dict[UUID, list[Row]] = defaultdict(list)
    for row in await fetch_rows(session, SELECT_FINAL_RESULTS, {"order_id": order_id}):
        results[row["sample_id"]].append({**row, "provisional": is_provisional})
    for row in sample_rows:
        row["results"] = results[row["id"]] if row["status"] == SampleStatus.FINAL else []
