"""Fills the inboxes from the outbox, and leaves the worker no backlog."""

from datetime import timedelta

from sqlalchemy import delete, select, update

from seed.context import SeedContext
from zebulab.models.notifications import Notification, OutboxMessage
from zebulab.services.outbox import EMAIL_TOPIC, NOTIFICATION_TOPIC
from zebulab.services.outbox_delivery import deliver_message

MAX_UNREAD_AGE = timedelta(days=2)


async def seed_inboxes(context: SeedContext) -> None:
    session = context.session
    message_ids = await session.scalars(
        select(OutboxMessage.id).where(OutboxMessage.topic == NOTIFICATION_TOPIC)
    )
    for message_id in message_ids:
        await deliver_message(session, settings=context.settings, message_id=message_id)
    await session.execute(delete(OutboxMessage).where(OutboxMessage.topic == EMAIL_TOPIC))
    await session.execute(
        update(Notification)
        .where(Notification.created_at < context.start_time - MAX_UNREAD_AGE)
        .values(read=True)
    )
