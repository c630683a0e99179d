"""Engine and session construction."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from pydantic_core import from_json, to_json
from sqlalchemy import URL, NullPool, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from zebulab.settings import DatabaseSettings


def build_database_url(settings: DatabaseSettings) -> URL:
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings, **pool_options: Any) -> AsyncEngine:
    return create_async_engine(
        build_database_url(settings),
        json_serializer=to_json,
        json_deserializer=from_json,
        # Bound parameters hold results and addresses, which must stay out of logged exceptions.
        hide_parameters=True,
        **pool_options,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    return AsyncSession(engine, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Open a session for one `asyncio.run` call. A pool cannot outlive its event loop."""
    async with create_session(create_database_engine(settings, poolclass=NullPool)) as session:
        yield session
