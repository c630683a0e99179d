"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_now
from zebulab.errors import RateLimitedError
from zebulab.models.accounts import RateLimitCounter

WINDOW = timedelta(minutes=15)


async def consume_rate_limits(session: AsyncSession, *, limits: Mapping[str, int]) -> None:
    """Count one request against each key, and raise when a key exceeds its limit."""
    now = get_now()
    has_expired = RateLimitCounter.expires_at <= now
    for key, limit in limits.items():
        result = await session.execute(
            insert(RateLimitCounter)
            .values(key=key, request_count=1, expires_at=now + WINDOW)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "request_count": case(
                        (has_expired, 1), else_=RateLimitCounter.request_count + 1
                    ),
                    "expires_at": case(
                        (has_expired, now + WINDOW), else_=RateLimitCounter.expires_at
                    ),
                },
            )
            .returning(RateLimitCounter.request_count)
        )
        if result.scalar_one() > limit:
            raise RateLimitedError("rate_limited", "Too many attempts. Try again in 15 minutes.")
