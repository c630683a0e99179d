"""The individual animals in a farm's latest orders."""

from uuid import UUID

from sqlalchemy import String, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderStatus
from zebulab.models.orders import Order
from zebulab.models.samples import Sample
from zebulab.schemas.animals import RecentAnimal, RecentAnimalQuery
from zebulab.schemas.common import Page
from zebulab.services.access import Actor
from zebulab.services.businesses import get_farm
from zebulab.services.pagination import Keyset, fetch_page

# Bounds the cost of a request, whatever the farm's order count.
RECENT_ORDER_COUNT = 100

RECENT_ORDERS = (
    select(Order.id, Order.number, Order.status)
    .where(Order.farm_id == bindparam("farm_id"))
    .order_by(Order.number.desc())
    .limit(RECENT_ORDER_COUNT)
    .subquery("recent_orders")
)
SELECT_LATEST_SAMPLE_IDS = (
    select(Sample.id)
    .join(RECENT_ORDERS, RECENT_ORDERS.c.id == Sample.order_id)
    .where(
        RECENT_ORDERS.c.status.not_in([OrderStatus.CANCELLED, OrderStatus.REJECTED]),
        Sample.animal_id.is_not(None),
        Sample.species == bindparam("species"),
        func.strpos(
            func.lower(func.replace(Sample.animal_ref, " ", "")),
            func.lower(bindparam("search", type_=String)),
        )
        > 0,
    )
    .ext(distinct_on(Sample.animal_id))
    .order_by(Sample.animal_id, RECENT_ORDERS.c.number.desc(), Sample.index)
    .correlate(None)
)
SELECT_RECENT_ANIMALS = (
    select(
        Sample.animal_id,
        Sample.animal_ref,
        Order.code.label("last_order_code"),
        Order.created_at.label("last_ordered_at"),
    )
    .join_from(Sample, Order)
    # An array is evaluated first, so the planner cannot walk all orders to satisfy the sort.
    .where(Sample.id == func.any(func.array(SELECT_LATEST_SAMPLE_IDS.scalar_subquery())))
)
NEWEST_FIRST = Keyset(Order.number, Sample.index, is_descending=True)


async def list_recent_animals(
    session: AsyncSession, *, actor: Actor, farm_id: UUID, query: RecentAnimalQuery
) -> Page[RecentAnimal]:
    farm = await get_farm(session, actor=actor, farm_id=farm_id)
    return await fetch_page(
        session,
        SELECT_RECENT_ANIMALS,
        {"farm_id": farm.id, "species": query.species, "search": "".join(query.search.split())},
        keyset=NEWEST_FIRST,
        query=query,
        item_type=RecentAnimal,
    )
