"""Delivers outbox messages. A notification is created once, an e-mail is sent at least once."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.adapters.mail import MailError, send_mail
from zebulab.clock import get_now
from zebulab.models.notifications import OutboxMessage
from zebulab.schemas.notifications import EmailPayload, NotificationPayload
from zebulab.services.notification_changes import create_notification
from zebulab.services.outbox import NOTIFICATION_TOPIC
from zebulab.settings import Settings

SWEEP_BATCH_SIZE = 500
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(hours=1)
# With these delays, an e-mail is retried for about three days.
MAX_ATTEMPT_COUNT = 80

logger = logging.getLogger(__name__)


async def list_due_message_ids(session: AsyncSession) -> list[UUID]:
    message_ids = await session.scalars(
        select(OutboxMessage.id)
        .where(OutboxMessage.delivered_at.is_(None), OutboxMessage.next_attempt_at <= get_now())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(SWEEP_BATCH_SIZE)
    )
    return list(message_ids)


async def deliver_message(session: AsyncSession, *, settings: Settings, message_id: UUID) -> None:
    """Does nothing when the message is delivered, not yet due, or held by another worker."""
    message = await session.scalar(
        select(OutboxMessage)
        .where(
            OutboxMessage.id == message_id,
            OutboxMessage.delivered_at.is_(None),
            OutboxMessage.next_attempt_at <= get_now(),
        )
        .with_for_update(skip_locked=True)
    )
    if message is None:
        return

    message.attempt_count += 1
    try:
        # The savepoint keeps the row lock and the attempt count when a statement fails.
        async with session.begin_nested():
            await handle_payload(session, settings=settings, message=message)
    except Exception as error:
        # Without a backoff for every error, failing messages would fill each sweep's batch.
        await session.refresh(message)
        cause = error if isinstance(error, MailError) else type(error).__name__
        logger.error("Outbox message %s, attempt %d: %s", message.id, message.attempt_count, cause)
        if message.attempt_count < MAX_ATTEMPT_COUNT:
            delay = FIRST_RETRY_DELAY * 2 ** min(message.attempt_count - 1, 10)
            message.next_attempt_at = get_now() + min(delay, MAX_RETRY_DELAY)
            return
    message.delivered_at = get_now()


async def handle_payload(
    session: AsyncSession, *, settings: Settings, message: OutboxMessage
) -> None:
    if message.topic == NOTIFICATION_TOPIC:
        payload = NotificationPayload(**message.payload)
        await create_notification(session, payload=payload, created_at=message.created_at)
    else:
        await send_mail(settings, **dict(EmailPayload(**message.payload)))


async def delete_delivered_messages(session: AsyncSession) -> None:
    """Their payloads hold e-mail addresses and users' text."""
    await session.execute(delete(OutboxMessage).where(OutboxMessage.delivered_at.is_not(None)))
