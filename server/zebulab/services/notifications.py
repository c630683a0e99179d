"""The inbox."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, func, literal_column, or_, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import Role
from zebulab.models.businesses import Farm
from zebulab.models.notifications import Notification
from zebulab.models.orders import Order
from zebulab.models.reports import Report
from zebulab.schemas.common import Page, PageQuery
from zebulab.schemas.notifications import NotificationSummary, UnreadCount
from zebulab.services.access import VIEWER_ID, Actor, select_visible_orders, select_visible_reports
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import AnySelect, fetch_row, fetch_rows

NEWEST_FIRST = Keyset(Notification.created_at, Notification.id, is_descending=True)
# The bell shows "99+" beyond this, so counting further is wasted.
MAX_UNREAD_COUNT = 100


@cache
def select_notifications(role: Role) -> AnySelect:
    """Select the viewer's notifications whose order, and report if any, they may still see."""
    # LIMIT keeps both look-ups per row. As joins, they would start from all the viewer's orders.
    visible_report_id = (
        select_visible_reports(role, Report.id)
        .where(Report.id == Notification.report_id)
        .correlate(Notification)
        .limit(literal_column("1"))
        .scalar_subquery()
    )
    order = (
        select_visible_orders(role, Order.code.label("order_code"), Farm.name.label("farm_name"))
        .join(Farm, Farm.id == Order.farm_id)
        .where(Order.id == Notification.order_id)
        .correlate(Notification)
        .limit(literal_column("1"))
        .lateral("visible_order")
    )
    return (
        select(*Notification.__table__.columns, *order.columns)
        .join_from(Notification, order, true())
        .where(
            Notification.user_id == VIEWER_ID,
            or_(Notification.report_id.is_(None), visible_report_id.is_not(None)),
        )
    )


@cache
def select_one_notification(role: Role) -> AnySelect:
    return select_notifications(role).where(Notification.id == bindparam("notification_id"))


@cache
def select_unread_count(role: Role) -> AnySelect:
    unread = select_notifications(role).where(~Notification.read).limit(MAX_UNREAD_COUNT)
    return select(func.count().label("count")).select_from(unread.subquery())


async def list_notifications(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[NotificationSummary]:
    return await fetch_page(
        session,
        select_notifications(actor.role),
        {"viewer_id": actor.id},
        keyset=NEWEST_FIRST,
        query=query,
        item_type=NotificationSummary,
    )


async def get_notification(
    session: AsyncSession, *, actor: Actor, notification_id: UUID
) -> NotificationSummary:
    parameters = {"viewer_id": actor.id, "notification_id": notification_id}
    statement = select_one_notification(actor.role)
    row = await fetch_row(session, statement, parameters, object_name="notification")
    return NotificationSummary(**row)


async def count_unread(session: AsyncSession, *, actor: Actor) -> UnreadCount:
    [row] = await fetch_rows(session, select_unread_count(actor.role), {"viewer_id": actor.id})
    return UnreadCount(**row)


async def mark_read(session: AsyncSession, *, actor: Actor, notification_id: UUID) -> None:
    await get_notification(session, actor=actor, notification_id=notification_id)
    await session.execute(
        update(Notification).where(Notification.id == notification_id).values(read=True)
    )


async def mark_all_read(session: AsyncSession, *, actor: Actor) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == actor.id, ~Notification.read)
        .values(read=True)
    )
