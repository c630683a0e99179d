"""The analytes that a set of samples needs, with the results saved so far."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.analytes import AnalyteDefinition
from zebulab.models.orders import Order
from zebulab.models.samples import Result, Sample
from zebulab.services.catalogue import AnalytesByAnalysis, load_analytes
from zebulab.services.queries import Row, build_not_found_error, fetch_rows

# (sample_id, analysis_code, analyte_code)
ResultKey = tuple[UUID, str, str]


@dataclass(frozen=True)
class Cell:
    """One analyte of one sample."""

    sample: Sample
    analysis_code: str
    analyte: AnalyteDefinition
    position: int
    result: Row | None

    @property
    def key(self) -> ResultKey:
        return self.sample.id, self.analysis_code, self.analyte.code

    @property
    def is_missing(self) -> bool:
        return self.analyte.is_required and self.result is None


async def load_cells(session: AsyncSession, *, samples: Sequence[Sample]) -> list[Cell]:
    """Return the cells of `samples` in display order."""
    codes = {code for sample in samples for code in sample.analysis_codes}
    analytes = await load_analytes(session, codes=codes)
    rows = await fetch_rows(
        session,
        select(*Result.__table__.columns).where(
            Result.sample_id.in_([sample.id for sample in samples])
        ),
    )
    results = {(row["sample_id"], row["analysis_code"], row["analyte_code"]): row for row in rows}
    return [cell for sample in samples for cell in iterate_cells(sample, analytes, results)]


async def load_order(session: AsyncSession, *, order_id: UUID) -> Order:
    order = await session.get(Order, order_id)
    if order is None:
        raise build_not_found_error("order")
    return order


async def load_order_samples(session: AsyncSession, *, order_id: UUID) -> list[Sample]:
    samples = await session.scalars(
        select(Sample)
        .where(Sample.order_id == order_id)
        .order_by(Sample.index)
        .execution_options(populate_existing=True)
    )
    return list(samples)


async def load_order_cells(session: AsyncSession, *, order_id: UUID) -> list[Cell]:
    return await load_cells(session, samples=await load_order_samples(session, order_id=order_id))


def iterate_cells(
    sample: Sample, analytes: AnalytesByAnalysis, results: dict[ResultKey, Row]
) -> Iterator[Cell]:
    for analysis_code in sample.analysis_codes:
        for position, analyte in enumerate(analytes[analysis_code]):
            result = results.get((sample.id, analysis_code, analyte.code))
            # A result that was saved before its analyte was deactivated stays editable.
            if analyte.active or result:
                yield Cell(sample, analysis_code, analyte, position, result)
