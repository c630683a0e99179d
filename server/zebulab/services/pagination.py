"""Keyset pagination. A cursor is the JSON array of the last row's sort key."""

from datetime import datetime
from functools import lru_cache
from typing import Annotated, Any, TypeVar

from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, Integer, bindparam, func, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from zebulab.domain.fields import MultiLine, limit_length
from zebulab.errors import InvalidFieldsError
from zebulab.schemas.common import Page, PageQuery
from zebulab.services.queries import AnySelect, Parameters, fetch_rows

ItemT = TypeVar("ItemT", bound=BaseModel)
# As a literal, the limit lets PostgreSQL cost a generic plan correctly, and so reuse it.
ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)

# A cursor is user input, so its values are limited to what the database accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    int: Annotated[int, Field(ge=0, lt=2**63)],
    str: Annotated[str, limit_length(0, 254), MultiLine],
    datetime: AwareDatetime,
}


class Keyset:
    """A sort order. `columns` must be non-null and, taken together, unique."""

    def __init__(
        self, *columns: QueryableAttribute[Any] | ColumnElement[Any], is_descending: bool = False
    ) -> None:
        self.columns = columns
        self.is_descending = is_descending
        self.keys = [f"cursor_{index}" for index in range(len(columns))]
        python_types = (column.type.python_type for column in columns)
        value_types = tuple(CURSOR_VALUE_TYPES.get(item, item) for item in python_types)
        self.cursor_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(tuple[value_types])  # type: ignore[valid-type]

    def parse_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            return dict(zip(self.keys, self.cursor_adapter.validate_json(cursor), strict=True))
        except ValidationError:
            raise InvalidFieldsError({"cursor": "Reload this list."}) from None

    def format_cursor(self, row: dict[str, Any]) -> str:
        return self.cursor_adapter.dump_json(tuple(row[key] for key in self.keys)).decode()


def limit_to_page(statement: AnySelect, keyset: Keyset, has_cursor: bool) -> AnySelect:
    """Add the sort key's columns, and keep the first "row_limit" rows after the cursor."""
    keyed_columns = list(zip(keyset.keys, keyset.columns, strict=True))
    if has_cursor:
        sort_key = tuple_(*keyset.columns)
        cursor = tuple_(*(bindparam(key, type_=column.type) for key, column in keyed_columns))
        statement = statement.where(
            sort_key < cursor if keyset.is_descending else sort_key > cursor
        )
    return (
        statement.add_columns(*(column.label(key) for key, column in keyed_columns))
        .order_by(*(item.desc() if keyset.is_descending else item for item in keyset.columns))
        .limit(ROW_LIMIT)
    )


build_page_statement = lru_cache(maxsize=256)(limit_to_page)


def select_merged_page_keys(
    partitions: AnySelect, rows: AnySelect, keyset: Keyset, has_cursor: bool
) -> AnySelect:
    """Merge one page of `rows` per row of `partitions`, and select its last sort column.

    `rows` is correlated with `partitions` and selects no column. Each of its pages is one short
    index scan, so the cost does not depend on the size of a partition or on row estimates.
    """
    pages = limit_to_page(rows, keyset, has_cursor).lateral("pages")
    sort_key = [pages.c[key] for key in keyset.keys]
    merged_page = (
        partitions.add_columns(sort_key[-1])
        .join(pages, true())
        .order_by(*(item.desc() if keyset.is_descending else item for item in sort_key))
        .limit(ROW_LIMIT)
        .correlate(None)
    )
    # The planner expects 10 rows from an array, so it looks each one up by its key.
    return select(func.unnest(func.array(merged_page.scalar_subquery())))


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    parameters: Parameters,
    *,
    keyset: Keyset,
    query: PageQuery,
    item_type: type[ItemT],
) -> Page[ItemT]:
    """Fetch one page. The column labels of `statement` are the field names of `item_type`."""
    cursor_parameters = keyset.parse_cursor(query.cursor) if query.cursor else {}
    rows = await fetch_rows(
        session,
        build_page_statement(statement, keyset, bool(query.cursor)),
        # The extra row shows whether another page follows.
        {**parameters, **cursor_parameters, "row_limit": query.limit + 1},
    )
    page_rows = rows[: query.limit]
    next_cursor = keyset.format_cursor(page_rows[-1]) if len(rows) > query.limit else None
    return Page[item_type].model_validate({"items": page_rows, "nextCursor": next_cursor})  # type: ignore[valid-type]
