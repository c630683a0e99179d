from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import LabDep, SessionDep
from zebulab.schemas.common import ReasonRequest
from zebulab.schemas.result_entry import ResultEntries, SampleSheet, SavedResult
from zebulab.services.lab import result_entry, sample_sheet, sample_status

router = APIRouter()


@router.get("/samples/{id}")
async def get_sample_sheet(id: UUID, session: SessionDep) -> SampleSheet:
    return await sample_sheet.get_sample_sheet(session, sample_id=id)


@router.put("/orders/{id}/results")
async def save_results(
    id: UUID, body: ResultEntries, actor: LabDep, session: SessionDep
) -> list[SavedResult]:
    """Saves all entries or none, and returns each saved result with its flag and new version."""
    results = await result_entry.save_results(
        session, actor=actor, order_id=id, entries=body.entries
    )
    await session.commit()
    return results


@router.post("/samples/{id}/finalise")
async def finalise_sample(id: UUID, actor: LabDep, session: SessionDep) -> SampleSheet:
    await sample_status.finalise_sample(session, actor=actor, sample_id=id)
    await session.commit()
    return await sample_sheet.get_sample_sheet(session, sample_id=id)


@router.post("/samples/{id}/not-tested")
async def close_sample_as_not_tested(
    id: UUID, body: ReasonRequest, actor: LabDep, session: SessionDep
) -> SampleSheet:
    await sample_status.close_sample_as_not_tested(
        session, actor=actor, sample_id=id, reason=body.reason
    )
    await session.commit()
    return await sample_sheet.get_sample_sheet(session, sample_id=id)


@router.post("/samples/{id}/reopen")
async def reopen_sample(
    id: UUID, body: ReasonRequest, actor: LabDep, session: SessionDep
) -> SampleSheet:
    await sample_status.reopen_sample(session, actor=actor, sample_id=id, reason=body.reason)
    await session.commit()
    return await sample_sheet.get_sample_sheet(session, sample_id=id)
