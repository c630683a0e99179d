"""Helpers that execute column queries and bulk inserts."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from functools import cache
from typing import Any

from sqlalchemy import Executable, Select, Table, bindparam, column, func, select
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from zebulab.errors import NotFoundError
from zebulab.models.base import Base

AnySelect = Select[*tuple[Any, ...]]
Row = dict[str, Any]
Parameters = Mapping[str, Any]


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Parameters | None = None
) -> list[Row]:
    """Return the rows of a statement that selects columns."""

    def execute_statement(sync_session: Session) -> list[Row]:
        # Columns need none of the ORM's result handling, so this goes to the connection.
        sync_session.flush()
        result = sync_session.connection().execute(statement, parameters)
        keys = tuple(result.keys())
        return [dict(zip(keys, row, strict=True)) for row in result.all()]

    return await session.run_sync(execute_statement)


async def fetch_row(
    session: AsyncSession, statement: Executable, parameters: Parameters, *, object_name: str
) -> Row:
    """Return the only row, or raise NotFoundError that names `object_name` to the user."""
    rows = await fetch_rows(session, statement, parameters)
    if not rows:
        raise build_not_found_error(object_name)
    return rows[0]


@asynccontextmanager
async def disable_prepared_statements(session: AsyncSession) -> AsyncIterator[None]:
    """Within the block, PostgreSQL plans each statement for its parameter values."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = pooled_connection.driver_connection
    assert connection is not None
    prepare_threshold, connection.prepare_threshold = connection.prepare_threshold, None
    try:
        yield
    finally:
        connection.prepare_threshold = prepare_threshold


def build_not_found_error(object_name: str) -> NotFoundError:
    return NotFoundError("not_found", f"This {object_name} is not available.")


def get_table(model: type[Base]) -> Table:
    return model.metadata.tables[model.__tablename__]


@cache
def build_bulk_insert(model: type[Base]) -> Insert:
    """Build one INSERT for the parameter "rows", a list of dicts. A missing key is NULL.

    The rows travel as one JSON value, so the SQL text does not depend on their number.
    """
    table = get_table(model)
    rows = (
        func.jsonb_to_recordset(bindparam("rows", type_=JSONB))
        .table_valued(*(column(item.name, item.type) for item in table.columns))
        .render_derived(with_types=True)
    )
    return insert(table).from_select(table.columns.keys(), select(rows))


@cache
def build_bulk_upsert(model: type[Base]) -> Insert:
    """Like build_bulk_insert, but replaces a row that has the same primary key."""
    statement = build_bulk_insert(model)
    table = get_table(model)
    return statement.on_conflict_do_update(
        index_elements=list(table.primary_key),
        set_={
            item.name: statement.excluded[item.name]
            for item in table.columns
            if not item.primary_key
        },
    )
