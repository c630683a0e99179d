"""Decides who is notified of each step of an order."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import NotificationType
from zebulab.models.orders import Order
from zebulab.models.reports import Report
from zebulab.schemas.notifications import NotificationPayload
from zebulab.services.access import SELECT_ORDER_AUDIENCE
from zebulab.services.businesses import get_owner_id
from zebulab.services.outbox import enqueue_messages
from zebulab.services.queries import fetch_rows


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
    """Includes the creator only while linked. Delivery drops a repeat after an undone receipt."""
    [audience] = await fetch_rows(session, SELECT_ORDER_AUDIENCE, {"order_ids": [order.id]})
    user_ids = [audience["owner_user_id"]]
    if order.created_by in (audience["vet_user_ids"] or []):
        user_ids.append(order.created_by)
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
