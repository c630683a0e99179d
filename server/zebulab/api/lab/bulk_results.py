from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zebulab.api.dependencies import LabDep, SessionDep
from zebulab.schemas.bulk_results import (
    AnalyteKey,
    AnalyteSheet,
    BulkOutcome,
    FillRemainingRequest,
    OrderAnalytes,
)
from zebulab.services.lab import analyte_sheet, bulk_results

router = APIRouter()


@router.get("/orders/{id}/analytes")
async def list_order_analytes(id: UUID, session: SessionDep) -> OrderAnalytes:
    return await analyte_sheet.list_order_analytes(session, order_id=id)


@router.get("/orders/{id}/analyte-sheet")
async def get_analyte_sheet(
    id: UUID, key: Annotated[AnalyteKey, Query()], session: SessionDep
) -> AnalyteSheet:
    return await analyte_sheet.get_analyte_sheet(session, order_id=id, key=key)


@router.post("/orders/{id}/fill-remaining")
async def fill_remaining_results(
    id: UUID, body: FillRemainingRequest, actor: LabDep, session: SessionDep
) -> BulkOutcome:
    """Saves one option on the given samples that take results and have none for the analyte."""
    outcome = await bulk_results.fill_remaining_results(
        session, actor=actor, order_id=id, request=body
    )
    await session.commit()
    return outcome


@router.post("/orders/{id}/finalise")
async def finalise_order_samples(id: UUID, actor: LabDep, session: SessionDep) -> BulkOutcome:
    """Marks every complete sample final."""
    outcome = await bulk_results.finalise_order_samples(session, actor=actor, order_id=id)
    await session.commit()
    return outcome
