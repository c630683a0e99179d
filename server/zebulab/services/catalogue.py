from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.analyte_validation import find_violations
from zebulab.domain.analytes import AnalyteDefinition
from zebulab.domain.enums import Role
from zebulab.domain.versions import compute_version, is_stale_save
from zebulab.errors import ConflictError, InvalidFieldsError
from zebulab.models.catalogue import Analysis, Analyte
from zebulab.schemas.catalogue import (
    MAX_ANALYTE_COUNT,
    AnalysisDefinition,
    AnalysisSummary,
    AnalysisUpdate,
    SavedAnalysis,
)
from zebulab.schemas.common import Page, PageQuery
from zebulab.schemas.live_events import LiveEventType
from zebulab.services.access import Actor
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import (
    Row,
    build_bulk_insert,
    build_bulk_upsert,
    fetch_row,
    fetch_rows,
    get_table,
)
from zebulab.services.side_effects import queue_public_event

SELECT_ANALYSES = select(*Analysis.__table__.columns)
SELECT_ACTIVE_ANALYSES = SELECT_ANALYSES.where(Analysis.active)
SELECT_ANALYSES_BY_CODE = SELECT_ANALYSES.where(Analysis.code == any_(bindparam("codes")))
SELECT_ANALYTES_BY_ANALYSIS = (
    select(*Analyte.__table__.columns)
    .where(Analyte.analysis_code == any_(bindparam("codes")))
    .order_by(Analyte.position)
)
# FOR NO KEY UPDATE, which does not block rows that reference the analysis.
LOCK_ANALYSIS = (
    select(Analysis.code).where(Analysis.code == bindparam("code")).with_for_update(key_share=True)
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


async def get_analysis(session: AsyncSession, *, code: str) -> SavedAnalysis:
    row = await fetch_row(
        session, SELECT_ANALYSES_BY_CODE, {"codes": [code]}, object_name="analysis"
    )
    analytes = await load_analytes(session, codes=[code])
    definition = AnalysisDefinition(**row, analytes=analytes[code])
    return SavedAnalysis(**dict(definition), version=compute_version(definition))


async def create_analysis(session: AsyncSession, *, definition: AnalysisDefinition) -> None:
    inserted_code = await session.scalar(
        build_bulk_insert(Analysis).on_conflict_do_nothing().returning(get_table(Analysis).c.code),
        {"rows": [build_analysis_row(definition)]},
    )
    if inserted_code is None:
        raise ConflictError(
            "analysis_exists", f"Another analysis already has the code {definition.code}."
        )
    await save_analysis(session, definition=definition)


async def update_analysis(session: AsyncSession, *, code: str, update: AnalysisUpdate) -> None:
    await session.execute(LOCK_ANALYSIS, {"code": code})
    stored = await get_analysis(session, code=code)
    if update.code != code:
        raise InvalidFieldsError({"code": "The code of an analysis cannot be changed."})
    if is_stale_save(version=update.version, stored_version=stored.version, content=update):
        raise ConflictError(
            "analysis_changed", "A colleague changed this analysis while you were editing it."
        )
    await save_analysis(session, definition=update)


async def save_analysis(session: AsyncSession, *, definition: AnalysisDefinition) -> None:
    """Create or replace an analysis. An omitted analyte is deactivated, never deleted."""
    if violations := find_violations(definition.analytes):
        raise InvalidFieldsError(violations)

    # The upsert locks the analysis row, which serialises concurrent saves of its analytes.
    await session.execute(build_bulk_upsert(Analysis), {"rows": [build_analysis_row(definition)]})
    stored_analytes = await load_analytes(session, codes=[definition.code])
    codes = {analyte.code for analyte in definition.analytes}
    analytes = definition.analytes + [
        analyte.model_copy(update={"active": False})
        for analyte in stored_analytes[definition.code]
        if analyte.code not in codes
    ]
    if len(analytes) > MAX_ANALYTE_COUNT:
        raise InvalidFieldsError(
            {"analytes": f"Use at most {MAX_ANALYTE_COUNT} analytes, inactive ones included."}
        )

    analyte_rows = [
        {**analyte.model_dump(by_alias=False), "analysis_code": definition.code, "position": index}
        for index, analyte in enumerate(analytes)
    ]
    await session.execute(build_bulk_upsert(Analyte), {"rows": analyte_rows})
    queue_public_event(session, LiveEventType.CATALOGUE_CHANGED)


def build_analysis_row(definition: AnalysisDefinition) -> Row:
    return definition.model_dump(by_alias=False, exclude={"analytes", "version"})
