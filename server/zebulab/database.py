"""Engine and session construction."""

import select
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any, cast

from psycopg import AsyncConnection
from pydantic_core import from_json, to_json
from sqlalchemy import URL, NullPool, event, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from zebulab.settings import DatabaseSettings

# With libpq's defaults, a host that drops packets blocks a request for minutes.
CONNECTION_TIMEOUTS = {
    "connect_timeout": 3,
    "keepalives_idle": 5,
    "keepalives_interval": 1,
    "tcp_user_timeout": 8000,
}
# Connection exception, insufficient resources and operator intervention.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57")


def build_database_url(settings: DatabaseSettings) -> URL:
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


def is_database_unavailable(error: exc.SQLAlchemyError) -> bool:
    """True for an exhausted pool or an unreachable server, False for a failed statement."""
    if isinstance(error, exc.OperationalError):
        sqlstate: str | None = getattr(error.orig, "sqlstate", None)
        return sqlstate is None or sqlstate.startswith(UNAVAILABLE_SQLSTATE_CLASSES)
    return isinstance(error, exc.TimeoutError)


def reject_closed_connection(_connection: object, entry: ConnectionPoolEntry, _: object) -> None:
    """Make the pool reconnect, as pool_pre_ping would, but without its round trip.

    An idle connection becomes readable when the server closes it.
    """
    poller = select.poll()
    poller.register(cast(AsyncConnection, entry.driver_connection), select.POLLIN)
    if poller.poll(0):
        raise exc.DisconnectionError


def create_database_engine(settings: DatabaseSettings, **pool_options: Any) -> AsyncEngine:
    connect_args = CONNECTION_TIMEOUTS | pool_options.pop("connect_args", {})
    engine = create_async_engine(
        build_database_url(settings),
        connect_args=connect_args,
        json_serializer=to_json,
        json_deserializer=from_json,
        # Bound parameters hold results and addresses, which must stay out of logged exceptions.
        hide_parameters=True,
        **pool_options,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def create_read_engine(settings: DatabaseSettings, **pool_options: Any) -> AsyncEngine:
    """Create an engine for requests that only read.

    Without a transaction they save BEGIN and ROLLBACK, and keep their prepared statements,
    which psycopg discards at each rollback. Under READ COMMITTED they see the same data.
    """
    return create_database_engine(
        settings,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        connect_args={
            "options": "-c default_transaction_read_only=on",
            # PostgreSQL plans a prepared statement five more times before it reuses a plan.
            "prepare_threshold": 0,
        },
        **pool_options,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    return AsyncSession(engine, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Open a session for one `asyncio.run` call. A pool cannot outlive its event loop."""
    async with create_session(create_database_engine(settings, poolclass=NullPool)) as session:
        yield session
