from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import ClientDep, CustomerDep, PageQueryDep, SessionDep
from zebulab.schemas.businesses import (
    BusinessRegistration,
    BusinessRequest,
    BusinessSummary,
    FarmRequest,
    FarmSummary,
)
from zebulab.schemas.common import Page
from zebulab.services import businesses

router = APIRouter(tags=["businesses"])


@router.get("/businesses")
async def list_businesses(
    query: PageQueryDep, actor: CustomerDep, session: SessionDep
) -> Page[BusinessSummary]:
    return await businesses.list_businesses(session, actor=actor, query=query)


@router.post("/businesses", status_code=201)
async def register_business(
    body: BusinessRegistration, actor: ClientDep, session: SessionDep
) -> BusinessSummary:
    business = await businesses.register_business(session, actor=actor, request=body)
    await session.commit()
    return business


@router.put("/businesses/{id}")
async def update_business(
    id: UUID, body: BusinessRequest, actor: ClientDep, session: SessionDep
) -> BusinessSummary:
    business = await businesses.update_business(session, actor=actor, business_id=id, request=body)
    await session.commit()
    return business


@router.get("/farms")
async def list_farms(
    query: PageQueryDep, actor: CustomerDep, session: SessionDep
) -> Page[FarmSummary]:
    return await businesses.list_farms(session, actor=actor, query=query)


@router.post("/farms", status_code=201)
async def create_farm(body: FarmRequest, actor: ClientDep, session: SessionDep) -> FarmSummary:
    farm = await businesses.create_farm(session, actor=actor, request=body)
    await session.commit()
    return farm


@router.put("/farms/{id}")
async def update_farm(
    id: UUID, body: FarmRequest, actor: ClientDep, session: SessionDep
) -> FarmSummary:
    farm = await businesses.update_farm(session, actor=actor, farm_id=id, request=body)
    await session.commit()
    return farm
