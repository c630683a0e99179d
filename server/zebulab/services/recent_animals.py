"""The individual animals in a farm's latest orders."""

from uuid import UUID

from sqlalchemy import String, bindparam, func, select, union_all
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderStatus
from zebulab.models.orders import Order
from zebulab.models.reports import PublishedSample, Report, ReportRevision
from zebulab.models.samples import Sample
from zebulab.schemas.animals import RecentAnimal, RecentAnimalQuery
from zebulab.schemas.common import Page
from zebulab.services.access import Actor
from zebulab.services.businesses import get_farm
from zebulab.services.order_list import IS_AMENDING
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import AnySelect
from zebulab.services.revisions import IS_LATEST_REVISION

# Bounds the cost of a request, whatever the farm's order count.
RECENT_ORDER_COUNT = 100

RECENT_ORDERS = (
    select(
        Order.id,
        Order.number,
        Order.status,
        Order.code,
        Order.created_at,
        IS_AMENDING.label("is_amending"),
    )
    .where(Order.farm_id == bindparam("farm_id"))
    .order_by(Order.number.desc())
    .limit(RECENT_ORDER_COUNT)
    .cte("recent_orders")
)


def select_matching_samples(model: type[Sample | PublishedSample]) -> AnySelect:
    return (
        select(
            model.animal_id,
            model.animal_ref,
            model.index.label("sample_index"),
            RECENT_ORDERS.c.number,
            RECENT_ORDERS.c.code.label("last_order_code"),
            RECENT_ORDERS.c.created_at.label("last_ordered_at"),
        )
        .select_from(RECENT_ORDERS)
        .where(
            RECENT_ORDERS.c.status.not_in([OrderStatus.CANCELLED, OrderStatus.REJECTED]),
            model.animal_id.is_not(None),
            model.species == bindparam("species"),
            func.strpos(
                func.lower(func.replace(model.animal_ref, " ", "")),
                func.lower(bindparam("search", type_=String)),
            )
            > 0,
        )
    )


# The working rows of an order under amendment hold unpublished corrections.
MATCHING_SAMPLES = union_all(
    select_matching_samples(Sample)
    .join(Sample, Sample.order_id == RECENT_ORDERS.c.id)
    .where(~RECENT_ORDERS.c.is_amending),
    select_matching_samples(PublishedSample)
    .join(Report, Report.order_id == RECENT_ORDERS.c.id)
    .join(ReportRevision, IS_LATEST_REVISION)
    .join(PublishedSample, PublishedSample.revision_id == ReportRevision.id)
    .where(RECENT_ORDERS.c.is_amending),
).subquery("matching_samples")
LATEST_SAMPLES = (
    select(MATCHING_SAMPLES)
    .ext(distinct_on(MATCHING_SAMPLES.c.animal_id))
    .order_by(
        MATCHING_SAMPLES.c.animal_id,
        MATCHING_SAMPLES.c.number.desc(),
        MATCHING_SAMPLES.c.sample_index,
    )
    .subquery("latest_samples")
)
SELECT_RECENT_ANIMALS = select(*(LATEST_SAMPLES.c[name] for name in RecentAnimal.model_fields))
NEWEST_FIRST = Keyset(LATEST_SAMPLES.c.number, LATEST_SAMPLES.c.sample_index, is_descending=True)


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
