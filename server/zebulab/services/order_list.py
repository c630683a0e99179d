"""Order summaries: the rows of every order list and the head of every order detail."""

from functools import cache

from sqlalchemy import and_, bindparam, case, func, select, true
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderStatus, Role
from zebulab.domain.order_status import FINISHED_SAMPLE_STATUSES, PENDING_STATUSES
from zebulab.models.accounts import User
from zebulab.models.businesses import Business, Farm
from zebulab.models.orders import Order
from zebulab.models.reports import PublishedSample, Report, ReportRevision
from zebulab.models.samples import Sample
from zebulab.schemas.common import Page
from zebulab.schemas.orders import OrderQuery, OrderSummary
from zebulab.services.access import Actor, select_visible_orders
from zebulab.services.farm_filter import build_scope, get_filter_names
from zebulab.services.pagination import Keyset, fetch_page, select_merged_page_keys
from zebulab.services.queries import AnySelect
from zebulab.services.revisions import IS_LATEST_REVISION

NEWEST_FIRST = Keyset(Order.number, is_descending=True)

IS_IN_PROGRESS = Order.status == OrderStatus.IN_PROGRESS
IS_AMENDING = Order.amendment_reason.is_not(None)
IS_FINISHED_SAMPLE = Sample.status.in_(FINISHED_SAMPLE_STATUSES)
FIRST_SPECIES = select(Sample.species).where(Sample.order_id == Order.id, Sample.index == 1)
IS_PUBLISHED_SAMPLE_OF_ORDER = and_(
    Report.order_id == Order.id,
    IS_LATEST_REVISION,
    PublishedSample.revision_id == ReportRevision.id,
)
PUBLISHED_FIRST_SPECIES = (
    select(PublishedSample.species)
    .where(IS_PUBLISHED_SAMPLE_OF_ORDER, PublishedSample.index == 1)
    .correlate(Order)
)
FINISHED_SAMPLE_COUNT = select(func.count()).where(Sample.order_id == Order.id, IS_FINISHED_SAMPLE)


@cache
def select_order_summaries(role: Role) -> AnySelect:
    """Select the fields of OrderSummary."""
    return (
        select_visible_orders(
            role,
            Order.id,
            Order.code,
            Order.status,
            Order.business_id,
            Business.name.label("business_name"),
            Order.farm_id,
            Farm.name.label("farm_name"),
            case(
                (IS_AMENDING, PUBLISHED_FIRST_SPECIES.scalar_subquery()),
                else_=FIRST_SPECIES.scalar_subquery(),
            ).label("species"),
            Order.analyses,
            Order.sample_count,
            case((IS_IN_PROGRESS, FINISHED_SAMPLE_COUNT.scalar_subquery())).label(
                "finished_sample_count"
            ),
            (Order.sample_count > 1).label("is_joint"),
            User.display_name.label("created_by_name"),
            Order.created_by_role,
            Order.reject_reason,
            Order.dispatch_date,
            case((IS_IN_PROGRESS, Order.due_date)).label("expected_report_date"),
            Order.created_at,
        )
        .join(Business, Business.id == Order.business_id)
        .join(Farm, Farm.id == Order.farm_id)
        .join(User, User.id == Order.created_by)
    )


@cache
def select_one_order(role: Role) -> AnySelect:
    return select_order_summaries(role).where(Order.id == bindparam("order_id"))


def list_matching_statuses(status: OrderStatus) -> list[OrderStatus]:
    return list(PENDING_STATUSES) if status == OrderStatus.PENDING else [status]


def apply_status_filter(statement: AnySelect, status: OrderStatus | None) -> AnySelect:
    if status is None:
        return statement
    return statement.where(Order.status.in_(list_matching_statuses(status)))


@cache
def select_order_page(
    role: Role, filter_names: tuple[str, ...], status: OrderStatus | None, has_cursor: bool
) -> AnySelect:
    scope = build_scope(role, Order, filter_names)
    partitions = select().select_from(scope.owners)
    rows = select().where(scope.is_owned).correlate_except(Order)
    if status is not None:
        # An index returns rows in order for one status, but not for a list of them.
        statuses = func.unnest(array(list_matching_statuses(status), type_=Order.status.type))
        current_status = statuses.table_valued("status").render_derived()
        partitions = partitions.join(current_status, true())
        rows = rows.where(Order.status == current_status.c.status)
    numbers = select_merged_page_keys(partitions, rows, NEWEST_FIRST, has_cursor)
    return select_order_summaries(role).where(Order.number.in_(numbers))


async def list_orders(
    session: AsyncSession, *, actor: Actor, query: OrderQuery
) -> Page[OrderSummary]:
    return await fetch_page(
        session,
        select_order_page(actor.role, get_filter_names(query), query.status, bool(query.cursor)),
        {**dict(query), "viewer_id": actor.id},
        keyset=NEWEST_FIRST,
        query=query,
        item_type=OrderSummary,
    )
