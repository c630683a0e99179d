"""Creates a notification from its outbox message, and deletes those of an ended link."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import NotificationType
from zebulab.models.accounts import User
from zebulab.models.notifications import Notification, OutboxMessage
from zebulab.models.orders import Order
from zebulab.schemas.live_events import LiveEvent, LiveEventType
from zebulab.schemas.notifications import NotificationPayload, NotificationSummary
from zebulab.services.notifications import select_one_notification
from zebulab.services.outbox import enqueue_user_email
from zebulab.services.queries import fetch_rows
from zebulab.services.side_effects import queue_user_event


async def create_notification(
    session: AsyncSession, *, payload: NotificationPayload, created_at: datetime
) -> None:
    """Idempotent. It is dropped when the user lost access while it waited in the outbox."""
    user = await session.get_one(User, payload.user_id)
    notification_id = await session.scalar(
        insert(Notification)
        .values(**dict(payload), created_at=created_at)
        .on_conflict_do_nothing()
        .returning(Notification.id)
    )
    if notification_id is None:
        return
    parameters = {"viewer_id": user.id, "notification_id": notification_id}
    rows = await fetch_rows(session, select_one_notification(user.role), parameters)
    if not rows or not user.active:
        await session.execute(delete(Notification).where(Notification.id == notification_id))
        return

    notification = NotificationSummary(**rows[0])
    event = LiveEvent(type=LiveEventType.NOTIFICATION_CREATED, notification_id=notification_id)
    queue_user_event(session, event, user.id)
    if notification.type != NotificationType.SAMPLES_RECEIVED:
        await enqueue_user_email(
            session,
            user_id=user.id,
            subject=f"{notification.title}: {notification.order_code}",
            paragraphs=[notification.body, "Open the Zebu Lab app to see it."],
        )


async def delete_business_notifications(
    session: AsyncSession, *, user_id: UUID, business_id: UUID
) -> None:
    """Delete the user's notifications about a business, including those still in the outbox."""
    # This waits for a delivery in progress, so the second statement sees its notification.
    await session.execute(
        delete(OutboxMessage)
        .where(
            OutboxMessage.payload["user_id"].astext == str(user_id),
            OutboxMessage.payload["order_id"].astext.cast(Uuid) == Order.id,
            Order.business_id == business_id,
        )
        .execution_options(synchronize_session=False)
    )
    await session.execute(
        delete(Notification).where(
            Notification.user_id == user_id,
            Notification.order_id == Order.id,
            Order.business_id == business_id,
        )
    )
