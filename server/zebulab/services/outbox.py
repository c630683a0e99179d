"""Writes outbox messages in the transaction that causes them."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.models.accounts import User
from zebulab.models.notifications import OutboxMessage
from zebulab.schemas.notifications import EmailPayload, NotificationPayload
from zebulab.services.queries import get_table
from zebulab.services.side_effects import get_pending_side_effects

NOTIFICATION_TOPIC = "notification"
EMAIL_TOPIC = "email"
TOPICS = {NotificationPayload: NOTIFICATION_TOPIC, EmailPayload: EMAIL_TOPIC}
INSERT_MESSAGE = insert(get_table(OutboxMessage))


async def enqueue_messages(
    session: AsyncSession, payloads: Sequence[NotificationPayload | EmailPayload]
) -> None:
    if not payloads:
        return
    ids = [uuid4() for _ in payloads]
    rows = [
        {"id": message_id, "topic": TOPICS[type(payload)], "payload": payload}
        for message_id, payload in zip(ids, payloads, strict=True)
    ]
    await session.execute(INSERT_MESSAGE, rows)
    get_pending_side_effects(session).outbox_message_ids.extend(ids)


async def enqueue_user_email(
    session: AsyncSession, *, user_id: UUID, subject: str, paragraphs: list[str]
) -> None:
    """Does nothing when the user has switched e-mail off."""
    email = await session.scalar(
        select(User.email).where(User.id == user_id, User.active, User.emails_enabled)
    )
    if email:
        paragraphs = [*paragraphs, "You can switch these e-mails off in your profile in the app."]
        payload = EmailPayload(recipient=email, subject=subject, paragraphs=paragraphs)
        await enqueue_messages(session, [payload])
