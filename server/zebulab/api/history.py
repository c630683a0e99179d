from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zebulab.api.dependencies import ActorDep, SessionDep
from zebulab.schemas.history import AnimalHistory, FarmTrend, FarmTrendQuery, PreviousValues
from zebulab.services import animal_history, farm_trend, previous_values

router = APIRouter(tags=["history"])


@router.get("/reports/{id}/previous-values")
async def get_previous_values(id: UUID, actor: ActorDep, session: SessionDep) -> PreviousValues:
    return await previous_values.get_previous_values(session, actor=actor, report_id=id)


@router.get("/animals/{id}/history")
async def get_animal_history(id: UUID, actor: ActorDep, session: SessionDep) -> AnimalHistory:
    return await animal_history.get_animal_history(session, actor=actor, animal_id=id)


@router.get("/farms/{id}/trend")
async def get_farm_trend(
    id: UUID, query: Annotated[FarmTrendQuery, Query()], actor: ActorDep, session: SessionDep
) -> FarmTrend:
    return await farm_trend.get_farm_trend(
        session, actor=actor, farm_id=id, analysis_code=query.analysis_code
    )
