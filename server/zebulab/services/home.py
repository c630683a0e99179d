from collections import Counter
from datetime import timedelta
from functools import cache

from sqlalchemy import Integer, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_now
from zebulab.domain.enums import OrderStatus, Role
from zebulab.domain.order_status import PENDING_STATUSES
from zebulab.models.orders import Order
from zebulab.schemas.businesses import FarmFilter
from zebulab.schemas.home import HomeSummary, OrderCounts
from zebulab.schemas.reports import ReportQuery
from zebulab.services.access import VIEWER_ID, Actor
from zebulab.services.farm_filter import apply_farm_filter, build_scope, get_filter_names
from zebulab.services.order_list import select_order_summaries
from zebulab.services.queries import AnySelect, Row, fetch_rows
from zebulab.services.reports import list_reports

LATEST_REPORT_COUNT = 3
RECENT_REJECTION_COUNT = 3
RECENT_REJECTION_AGE = timedelta(days=7)


@cache
def select_status_counts(role: Role, filter_names: tuple[str, ...]) -> AnySelect:
    """Count each business or farm on its own, which reads nothing but an index."""
    scope = build_scope(role, Order, filter_names)
    counts = (
        select(Order.status, func.count().label("order_count"))
        .where(scope.is_owned)
        .group_by(Order.status)
        .correlate_except(Order)
        .lateral("counts")
    )
    return (
        select(counts.c.status, func.sum(counts.c.order_count).cast(Integer).label("order_count"))
        .join_from(scope.owners, counts, true())
        .group_by(counts.c.status)
    )


async def count_orders(
    session: AsyncSession, *, actor: Actor, farm_filter: FarmFilter
) -> OrderCounts:
    rows = await fetch_rows(
        session,
        select_status_counts(actor.role, get_filter_names(farm_filter)),
        {**dict(farm_filter), "viewer_id": actor.id},
    )
    counts = Counter({row["status"]: row["order_count"] for row in rows})
    return OrderCounts(
        pending=sum(counts[status] for status in PENDING_STATUSES),
        in_progress=counts[OrderStatus.IN_PROGRESS],
        delivered=counts[OrderStatus.DELIVERED],
        awaiting_approval=counts[OrderStatus.AWAITING_APPROVAL],
        total=counts.total(),
    )


@cache
def select_recent_rejections(filter_names: tuple[str, ...]) -> AnySelect:
    return (
        apply_farm_filter(select_order_summaries(Role.VET), Order, filter_names)
        .where(Order.reject_reason.is_not(None))
        .where(Order.created_by == VIEWER_ID, Order.updated_at > bindparam("earliest_time"))
        .order_by(Order.updated_at.desc())
        .limit(RECENT_REJECTION_COUNT)
    )


async def list_recent_rejections(
    session: AsyncSession, *, actor: Actor, farm_filter: FarmFilter
) -> list[Row]:
    if actor.role != Role.VET:
        return []
    earliest_time = get_now() - RECENT_REJECTION_AGE
    return await fetch_rows(
        session,
        select_recent_rejections(get_filter_names(farm_filter)),
        {**dict(farm_filter), "viewer_id": actor.id, "earliest_time": earliest_time},
    )


async def get_home_summary(
    session: AsyncSession, *, actor: Actor, farm_filter: FarmFilter
) -> HomeSummary:
    report_query = ReportQuery(**dict(farm_filter), limit=LATEST_REPORT_COUNT)
    reports = await list_reports(session, actor=actor, query=report_query)
    counts = await count_orders(session, actor=actor, farm_filter=farm_filter)
    rejections = await list_recent_rejections(session, actor=actor, farm_filter=farm_filter)
    return HomeSummary(counts=counts, latest_reports=reports.items, recent_rejections=rejections)
