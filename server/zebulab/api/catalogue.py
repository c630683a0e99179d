from fastapi import APIRouter

from zebulab.api.dependencies import ActorDep, PageQueryDep, SessionDep
from zebulab.schemas.catalogue import AnalysisSummary
from zebulab.schemas.common import Page
from zebulab.services import catalogue

router = APIRouter(prefix="/catalogue", tags=["catalogue"])


@router.get("")
async def list_analyses(
    query: PageQueryDep, actor: ActorDep, session: SessionDep
) -> Page[AnalysisSummary]:
    return await catalogue.list_analyses(session, actor=actor, query=query)
