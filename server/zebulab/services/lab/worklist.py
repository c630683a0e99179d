"""The orders that wait for the lab, by stage."""

from functools import cache

from sqlalchemy import Date, and_, bindparam, exists, func
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_today
from zebulab.domain.enums import OrderStatus, Role
from zebulab.models.orders import Order
from zebulab.models.samples import Sample
from zebulab.schemas.common import Page
from zebulab.schemas.worklist import WorkCounts, WorklistOrder, WorklistQuery, WorkStage
from zebulab.services.access import select_visible_orders
from zebulab.services.order_list import IS_FINISHED_SAMPLE, IS_IN_PROGRESS, select_order_summaries
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import AnySelect, fetch_rows
from zebulab.settings import Settings

EARLIEST_DUE_FIRST = Keyset(Order.due_date, Order.number)

HAS_UNFINISHED_SAMPLE = exists().where(Sample.order_id == Order.id, ~IS_FINISHED_SAMPLE)
IS_OVERDUE = and_(IS_IN_PROGRESS, Order.due_date < bindparam("today", type_=Date))
STAGE_CONDITIONS = {
    WorkStage.EXPECTED: Order.status == OrderStatus.PENDING,
    WorkStage.TESTING: and_(IS_IN_PROGRESS, HAS_UNFINISHED_SAMPLE),
    WorkStage.READY_TO_PUBLISH: and_(IS_IN_PROGRESS, ~HAS_UNFINISHED_SAMPLE),
}
SELECT_WORK_COUNTS = select_visible_orders(
    Role.LAB,
    *(func.count().filter(condition).label(stage) for stage, condition in STAGE_CONDITIONS.items()),
    func.count().filter(IS_OVERDUE).label("overdue"),
).where(Order.status.in_((OrderStatus.PENDING, OrderStatus.IN_PROGRESS)))


@cache
def select_worklist(stage: WorkStage) -> AnySelect:
    return (
        select_order_summaries(Role.LAB)
        .add_columns(IS_OVERDUE.label("is_overdue"))
        .where(STAGE_CONDITIONS[stage])
    )


async def count_work(session: AsyncSession, *, settings: Settings) -> WorkCounts:
    parameters = {"today": get_today(settings.lab_time_zone)}
    [counts] = await fetch_rows(session, SELECT_WORK_COUNTS, parameters)
    return WorkCounts(**counts)


async def list_worklist(
    session: AsyncSession, *, settings: Settings, query: WorklistQuery
) -> Page[WorklistOrder]:
    return await fetch_page(
        session,
        select_worklist(query.stage),
        {"today": get_today(settings.lab_time_zone)},
        keyset=EARLIEST_DUE_FIRST,
        query=query,
        item_type=WorklistOrder,
    )
