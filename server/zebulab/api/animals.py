from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zebulab.api.dependencies import CustomerDep, SessionDep
from zebulab.schemas.animals import RecentAnimal, RecentAnimalQuery
from zebulab.schemas.common import Page
from zebulab.services import recent_animals

router = APIRouter(tags=["animals"])


@router.get("/farms/{id}/animals")
async def list_recent_animals(
    id: UUID, query: Annotated[RecentAnimalQuery, Query()], actor: CustomerDep, session: SessionDep
) -> Page[RecentAnimal]:
    return await recent_animals.list_recent_animals(session, actor=actor, farm_id=id, query=query)
