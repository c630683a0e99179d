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


def create_read_engine(settings: DatabaseSettings, **pool_options: Any) -> AsyncEngine:
    """Create an engine for requests that only read.

    Without a transaction they save BEGIN and ROLLBACK, and keep their prepared statements,
    which psycopg discards at each rollback. Under READ COMMITTED they see the same data.
    """
    return create_database_engine(
        settings,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        connect_args={"options": "-c default_transaction_read_only=on"},
        **pool_options,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    return AsyncSession(engine, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Open a session for one `asyncio.run` call. A pool cannot outlive its event loop."""
    async with create_session(create_database_engine(settings, poolclass=NullPool)) as session:
        yield session
