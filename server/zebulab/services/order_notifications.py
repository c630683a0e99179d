"""Decides who is notified of each step of an order."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import NotificationType
from zebulab.models.businesses import Business
from zebulab.models.orders import Order
from zebulab.models.reports import Report
from zebulab.schemas.notifications import NotificationPayload
from zebulab.services.outbox import enqueue_messages


async def get_owner_id(session: AsyncSession, business_id: UUID) -> UUID:
    result = await session.execute(select(Business.owner_user_id).where(Business.id == business_id))
    return result.scalar_one()


async def notify_approval_needed(
    session: AsyncSession, *, order_id: UUID, business_id: UUID
) -> None:
    payload = NotificationPayload(
        user_id=await get_owner_id(session, business_id),
        type=NotificationType.APPROVAL_NEEDED,
        order_id=order_id,
    )
    await enqueue_messages(session, [payload])


async def notify_samples_received(session: AsyncSession, *, order: Order) -> None:
    """Delivery drops a repeat after an undone receipt, and a creator who is no longer linked."""
    user_ids = {await get_owner_id(session, order.business_id), order.created_by}
    payloads = [
        NotificationPayload(
            user_id=user_id, type=NotificationType.SAMPLES_RECEIVED, order_id=order.id
        )
        for user_id in user_ids
    ]
    await enqueue_messages(session, payloads)


async def notify_report_available(
    session: AsyncSession,
    *,
    report: Report,
    vet_user_ids: Iterable[UUID],
    includes_client: bool = False,
) -> None:
    types = dict.fromkeys(vet_user_ids, NotificationType.REPORT_AVAILABLE_VET)
    if includes_client:
        owner_id = await get_owner_id(session, report.business_id)
        types[owner_id] = NotificationType.REPORT_AVAILABLE_CLIENT
    payloads = [
        NotificationPayload(
            user_id=user_id,
            type=notification_type,
            order_id=report.order_id,
            report_id=report.id,
            revision_number=report.revision_number,
        )
        for user_id, notification_type in types.items()
    ]
    await enqueue_messages(session, payloads)
