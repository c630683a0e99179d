from functools import cache
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import Role
from zebulab.errors import ConflictError
from zebulab.models.businesses import Business, Farm
from zebulab.schemas.businesses import (
    BusinessRegistration,
    BusinessRequest,
    BusinessSummary,
    FarmRequest,
    FarmSummary,
)
from zebulab.schemas.common import Page, PageQuery
from zebulab.services.access import Actor, is_business_visible
from zebulab.services.accounts import lock_active_user
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import AnySelect, fetch_row

BUSINESS_COLUMNS = (Business.id, Business.name, Business.tax_id)
BUSINESSES_BY_NAME = Keyset(Business.name, Business.id)
FARMS_BY_NAME = Keyset(Business.name, Farm.name, Farm.id)


@cache
def select_businesses(role: Role) -> AnySelect:
    return select(*BUSINESS_COLUMNS).where(is_business_visible(role, Business.id))


@cache
def select_farms(role: Role) -> AnySelect:
    return (
        select(*Farm.__table__.columns, Business.name.label("business_name"))
        .join_from(Farm, Business)
        .where(is_business_visible(role, Farm.business_id))
    )


async def list_businesses(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[BusinessSummary]:
    return await fetch_page(
        session,
        select_businesses(actor.role),
        {"viewer_id": actor.id},
        keyset=BUSINESSES_BY_NAME,
        query=query,
        item_type=BusinessSummary,
    )


async def register_business(
    session: AsyncSession, *, actor: Actor, request: BusinessRegistration
) -> BusinessSummary:
    business_id = await session.scalar(
        insert(Business)
        .values(owner_user_id=actor.id, name=request.name, tax_id=request.tax_id)
        .on_conflict_do_nothing(index_elements=[Business.owner_user_id])
        .returning(Business.id)
    )
    if business_id is None:
        raise ConflictError("business_exists", "You have already registered a business.")
    await create_farm(session, actor=actor, request=request.farm)
    return BusinessSummary(id=business_id, name=request.name, tax_id=request.tax_id)


async def update_business(
    session: AsyncSession, *, actor: Actor, business_id: UUID, request: BusinessRequest
) -> BusinessSummary:
    statement = (
        update(Business)
        .where(Business.id == business_id, Business.owner_user_id == actor.id)
        .values(name=request.name, tax_id=request.tax_id)
        .returning(*BUSINESS_COLUMNS)
    )
    return BusinessSummary(**await fetch_row(session, statement, {}, object_name="business"))


async def get_own_business(session: AsyncSession, *, actor: Actor) -> Business:
    business = await session.scalar(select(Business).where(Business.owner_user_id == actor.id))
    if business is None:
        raise ConflictError("business_required", "Register your business first.")
    return business


async def get_owner_id(session: AsyncSession, business_id: UUID) -> UUID:
    result = await session.execute(select(Business.owner_user_id).where(Business.id == business_id))
    return result.scalar_one()


async def list_farms(session: AsyncSession, *, actor: Actor, query: PageQuery) -> Page[FarmSummary]:
    return await fetch_page(
        session,
        select_farms(actor.role),
        {"viewer_id": actor.id},
        keyset=FARMS_BY_NAME,
        query=query,
        item_type=FarmSummary,
    )


async def get_farm(session: AsyncSession, *, actor: Actor, farm_id: UUID) -> FarmSummary:
    statement = select_farms(actor.role).where(Farm.id == farm_id)
    row = await fetch_row(session, statement, {"viewer_id": actor.id}, object_name="farm")
    return FarmSummary(**row)


def build_farm_values(request: FarmRequest) -> dict[str, Any]:
    unique_species = list(dict.fromkeys(request.species))
    return {"name": request.name, "reg_code": request.reg_code, "species": unique_species}


async def create_farm(session: AsyncSession, *, actor: Actor, request: FarmRequest) -> FarmSummary:
    """Return the business's identical farm if it has one, so that a retry is idempotent."""
    await lock_active_user(session, user_id=actor.id)
    business = await get_own_business(session, actor=actor)
    values = {"business_id": business.id, **build_farm_values(request)}
    farm_id = await session.scalar(select(Farm.id).filter_by(**values).limit(1))
    if farm_id is None:
        farm_id = uuid4()
        await session.execute(insert(Farm).values(id=farm_id, **values))
    return FarmSummary(**values, id=farm_id, business_name=business.name)


async def update_farm(
    session: AsyncSession, *, actor: Actor, farm_id: UUID, request: FarmRequest
) -> FarmSummary:
    farm = await get_farm(session, actor=actor, farm_id=farm_id)
    values = build_farm_values(request)
    await session.execute(update(Farm).where(Farm.id == farm.id).values(values))
    return farm.model_copy(update=values)
