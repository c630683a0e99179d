from typing import Annotated

from fastapi import APIRouter, Query

from zebulab.api.dependencies import CustomerDep, SessionDep
from zebulab.schemas.businesses import FarmFilter
from zebulab.schemas.home import HomeSummary
from zebulab.services import home

router = APIRouter(prefix="/home", tags=["home"])


@router.get("")
async def get_home_summary(
    farm_filter: Annotated[FarmFilter, Query()], actor: CustomerDep, session: SessionDep
) -> HomeSummary:
    return await home.get_home_summary(session, actor=actor, farm_filter=farm_filter)
