from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import any_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.analytes import AnalyteDefinition
from zebulab.domain.enums import Role
from zebulab.models.catalogue import Analysis, Analyte
from zebulab.schemas.catalogue import AnalysisDefinition, AnalysisSummary
from zebulab.schemas.common import Page, PageQuery
from zebulab.services.access import Actor
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import build_bulk_upsert, fetch_rows

SELECT_ANALYSES = select(*Analysis.__table__.columns)
SELECT_ACTIVE_ANALYSES = SELECT_ANALYSES.where(Analysis.active)
SELECT_ANALYSES_BY_CODE = SELECT_ANALYSES.where(Analysis.code == any_(bindparam("codes")))
SELECT_ANALYTES_BY_ANALYSIS = (
    select(*Analyte.__table__.columns)
    .where(Analyte.analysis_code == any_(bindparam("codes")))
    .order_by(Analyte.position)
)
ANALYSES_BY_NAME = Keyset(Analysis.name, Analysis.code)

AnalytesByAnalysis = dict[str, list[AnalyteDefinition]]


async def list_analyses(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[AnalysisSummary]:
    """Lab staff also see inactive analyses."""
    statement = SELECT_ANALYSES if actor.role == Role.LAB else SELECT_ACTIVE_ANALYSES
    return await fetch_page(
        session, statement, {}, keyset=ANALYSES_BY_NAME, query=query, item_type=AnalysisSummary
    )


async def load_analyses(
    session: AsyncSession, *, codes: Collection[str]
) -> dict[str, AnalysisSummary]:
    rows = await fetch_rows(session, SELECT_ANALYSES_BY_CODE, {"codes": list(codes)})
    return {row["code"]: AnalysisSummary(**row) for row in rows}


async def load_analytes(session: AsyncSession, *, codes: Collection[str]) -> AnalytesByAnalysis:
    """Return the analytes of each analysis code in display order, inactive ones included."""
    analytes: AnalytesByAnalysis = defaultdict(list)
    for row in await fetch_rows(session, SELECT_ANALYTES_BY_ANALYSIS, {"codes": list(codes)}):
        analytes[row["analysis_code"]].append(AnalyteDefinition.model_validate(row))
    return analytes


async def save_analysis(session: AsyncSession, *, definition: AnalysisDefinition) -> None:
    """Create or replace an analysis. An omitted analyte is deactivated, never deleted."""
    analysis_row = definition.model_dump(by_alias=False, exclude={"analytes"})
    analyte_rows = [
        {**analyte.model_dump(by_alias=False), "analysis_code": definition.code, "position": index}
        for index, analyte in enumerate(definition.analytes)
    ]
    await session.execute(build_bulk_upsert(Analysis), {"rows": [analysis_row]})
    await session.execute(
        update(Analyte).where(Analyte.analysis_code == definition.code).values(active=False)
    )
    await session.execute(build_bulk_upsert(Analyte), {"rows": analyte_rows})
