"""The orders that wait for the lab, by stage and by analysis."""

from functools import cache

from sqlalchemy import Date, Text, and_, any_, bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_today
from zebulab.domain.enums import OrderStatus, Role, SampleStatus
from zebulab.models.catalogue import Analysis
from zebulab.models.orders import Order
from zebulab.models.samples import Sample
from zebulab.schemas.common import Page
from zebulab.schemas.worklist import (
    AnalysisWorklist,
    WorkCounts,
    WorklistOrder,
    WorklistQuery,
    WorkStage,
)
from zebulab.services.access import select_visible_orders
from zebulab.services.order_list import (
    IS_AMENDING,
    IS_FINISHED_SAMPLE,
    IS_IN_PROGRESS,
    select_order_summaries,
)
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
    WorkStage.AMENDING: IS_AMENDING,
}
SELECT_WORK_COUNTS = select_visible_orders(
    Role.LAB,
    *(func.count().filter(condition).label(stage) for stage, condition in STAGE_CONDITIONS.items()),
    func.count().filter(IS_OVERDUE).label("overdue"),
).where(Order.status.in_((OrderStatus.PENDING, OrderStatus.IN_PROGRESS)) | IS_AMENDING)

IS_WAITING_SAMPLE = Sample.status.in_((SampleStatus.RECEIVED, SampleStatus.PROCESSING))
WAITS_FOR_ANALYSIS = exists().where(
    Sample.order_id == Order.id,
    IS_WAITING_SAMPLE,
    bindparam("analysis_code", type_=Text) == any_(Sample.analysis_codes),
)
# LATERAL with GROUP BY forces an index lookup per order in progress. A plain
# join would let the planner scan the samples of all finished orders.
WAITING_COUNTS = (
    select(
        func.unnest(Sample.analysis_codes).label("analysis_code"),
        func.count().label("sample_count"),
    )
    .where(Sample.order_id == Order.id, IS_WAITING_SAMPLE)
    .group_by("analysis_code")
    .correlate(Order)
    .lateral()
)
SELECT_ANALYSIS_WORKLIST = (
    select(
        Analysis.code,
        Analysis.name,
        func.sum(WAITING_COUNTS.c.sample_count).label("sample_count"),
        func.count().label("order_count"),
        func.coalesce(func.sum(WAITING_COUNTS.c.sample_count).filter(IS_OVERDUE), 0).label(
            "overdue_sample_count"
        ),
        func.min(Order.due_date).label("earliest_due_date"),
    )
    .select_from(Order)
    .join(WAITING_COUNTS, true())
    .join(Analysis, Analysis.code == WAITING_COUNTS.c.analysis_code)
    .where(IS_IN_PROGRESS)
    .group_by(Analysis.code, Analysis.name)
    .order_by("earliest_due_date", Analysis.name)
)


@cache
def select_worklist(stage: WorkStage, *, is_filtered_by_analysis: bool) -> AnySelect:
    statement = (
        select_order_summaries(Role.LAB)
        .add_columns(IS_OVERDUE.label("is_overdue"))
        .where(STAGE_CONDITIONS[stage])
    )
    return statement.where(WAITS_FOR_ANALYSIS) if is_filtered_by_analysis else statement


async def count_work(session: AsyncSession, *, settings: Settings) -> WorkCounts:
    parameters = {"today": get_today(settings.lab_time_zone)}
    [counts] = await fetch_rows(session, SELECT_WORK_COUNTS, parameters)
    return WorkCounts(**counts)


async def list_worklist(
    session: AsyncSession, *, settings: Settings, query: WorklistQuery
) -> Page[WorklistOrder]:
    return await fetch_page(
        session,
        select_worklist(query.stage, is_filtered_by_analysis=query.analysis_code is not None),
        {"today": get_today(settings.lab_time_zone), "analysis_code": query.analysis_code},
        keyset=EARLIEST_DUE_FIRST,
        query=query,
        item_type=WorklistOrder,
    )


async def get_analysis_worklist(session: AsyncSession, *, settings: Settings) -> AnalysisWorklist:
    parameters = {"today": get_today(settings.lab_time_zone)}
    return AnalysisWorklist(
        analyses=await fetch_rows(session, SELECT_ANALYSIS_WORKLIST, parameters)
    )
