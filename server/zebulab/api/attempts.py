from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.errors import AppError


@asynccontextmanager
async def commit_attempt(session: AsyncSession) -> AsyncIterator[None]:
    """Commit after a refusal too, so that a failed attempt is counted or uses up its challenge."""
    try:
        yield
    except AppError:
        await session.commit()
        raise
    await session.commit()
