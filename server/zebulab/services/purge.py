"""Deletes the rows that no request can use any more."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_now
from zebulab.models.accounts import OneTimeCode, PasskeyChallenge, RateLimitCounter, UserSession
from zebulab.services.outbox_delivery import delete_delivered_messages
from zebulab.services.queries import get_table

EXPIRING_MODELS = (OneTimeCode, PasskeyChallenge, RateLimitCounter, UserSession)


async def purge_expired_rows(session: AsyncSession) -> None:
    for table in map(get_table, EXPIRING_MODELS):
        [key] = table.primary_key
        # Waiting for a row could deadlock with a sign-in, which locks several of them.
        expired_keys = (
            select(key).where(table.c.expires_at <= get_now()).with_for_update(skip_locked=True)
        )
        await session.execute(delete(table).where(key.in_(expired_keys)))
    await delete_delivered_messages(session)
