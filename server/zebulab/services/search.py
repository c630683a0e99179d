"""Searches orders and reports, newest order first.

One statement finds a page of order IDs in the narrow `search_entries`; a second loads their rows.
"""

from functools import cache
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderStatus, Role
from zebulab.models.orders import Order
from zebulab.models.reports import Report
from zebulab.models.search import SearchEntry
from zebulab.schemas.common import Page
from zebulab.schemas.search import OrderMatch, OrderSearchQuery, ReportMatch, SearchQuery
from zebulab.services.access import Actor, select_visible_reports
from zebulab.services.order_list import apply_status_filter, select_order_summaries
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import AnySelect, Parameters, disable_prepared_statements, fetch_rows
from zebulab.services.reports import select_report_summaries
from zebulab.services.search_matching import (
    MATCHED_ANIMAL_REFS,
    build_match_condition,
    resolve_search,
)

NEWEST_FIRST = Keyset(SearchEntry.order_number, is_descending=True)


class MatchedEntry(BaseModel):
    order_id: UUID


@cache
def select_order_entries(scope_names: tuple[str, ...], status: OrderStatus | None) -> AnySelect:
    statement = select(SearchEntry.order_id).where(build_match_condition(scope_names))
    if status is None:
        return statement
    return apply_status_filter(
        statement.join(Order, Order.number == SearchEntry.order_number), status
    )


@cache
def select_report_entries(scope_names: tuple[str, ...], role: Role) -> AnySelect:
    # A client's entries are already narrowed to their business. Repeating that as a subquery
    # makes the planner underestimate a large business, and sort all of its reports.
    access_role = Role.LAB if role == Role.CLIENT else role
    return (
        select_visible_reports(access_role, SearchEntry.order_id)
        .join(SearchEntry, SearchEntry.order_id == Report.order_id)
        .where(build_match_condition(scope_names))
    )


@cache
def select_matched_rows(summaries: AnySelect) -> AnySelect:
    order_ids = select(func.unnest(bindparam("order_ids", type_=ARRAY(Uuid))))
    return (
        summaries.add_columns(MATCHED_ANIMAL_REFS)
        .where(Order.id.in_(order_ids))
        .order_by(Order.number.desc())
    )


async def fetch_matches(
    session: AsyncSession,
    entries: AnySelect,
    summaries: AnySelect,
    parameters: Parameters,
    query: SearchQuery,
) -> dict[str, object]:
    """Return the fields of a Page."""
    # A rare term needs the trigram index and a common one a newest-first scan, so the generic
    # plan of a prepared statement is wrong for one of them.
    async with disable_prepared_statements(session):
        page = await fetch_page(
            session, entries, parameters, keyset=NEWEST_FIRST, query=query, item_type=MatchedEntry
        )
    order_ids = [entry.order_id for entry in page.items]
    rows = await fetch_rows(
        session, select_matched_rows(summaries), {**parameters, "order_ids": order_ids}
    )
    return {"items": rows, "nextCursor": page.next_cursor}


async def search_orders(
    session: AsyncSession, *, actor: Actor, query: OrderSearchQuery
) -> Page[OrderMatch]:
    search = await resolve_search(session, actor=actor, query=query)
    entries = select_order_entries(search.scope_names, query.status)
    summaries = select_order_summaries(actor.role)
    matches = await fetch_matches(session, entries, summaries, search.parameters, query)
    return Page[OrderMatch].model_validate(matches)


async def search_reports(
    session: AsyncSession, *, actor: Actor, query: SearchQuery
) -> Page[ReportMatch]:
    search = await resolve_search(session, actor=actor, query=query)
    entries = select_report_entries(search.scope_names, actor.role)
    summaries = select_report_summaries(actor.role)
    matches = await fetch_matches(session, entries, summaries, search.parameters, query)
    return Page[ReportMatch].model_validate(matches)
