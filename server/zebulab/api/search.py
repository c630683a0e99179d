from typing import Annotated

from fastapi import APIRouter, Query

from zebulab.api.dependencies import ActorDep, SessionDep
from zebulab.schemas.common import Page
from zebulab.schemas.search import OrderMatch, OrderSearchQuery, ReportMatch, SearchQuery
from zebulab.services import search

router = APIRouter(prefix="/search", tags=["search"])


@router.get("/orders")
async def search_orders(
    query: Annotated[OrderSearchQuery, Query()], actor: ActorDep, session: SessionDep
) -> Page[OrderMatch]:
    return await search.search_orders(session, actor=actor, query=query)


@router.get("/reports")
async def search_reports(
    query: Annotated[SearchQuery, Query()], actor: ActorDep, session: SessionDep
) -> Page[ReportMatch]:
    return await search.search_reports(session, actor=actor, query=query)
