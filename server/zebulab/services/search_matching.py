"""Turns a search request into conditions on `search_entries`, and their bound parameters."""

import re
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    case,
    func,
    null,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.codes import parse_code
from zebulab.domain.enums import Role
from zebulab.models.businesses import Business, Farm
from zebulab.models.orders import Order
from zebulab.models.reports import PublishedSample
from zebulab.models.samples import Sample
from zebulab.models.search import SearchEntry
from zebulab.schemas.search import SearchQuery
from zebulab.services.access import Actor, is_business_visible
from zebulab.services.farm_filter import get_filter_names
from zebulab.services.order_list import IS_AMENDING, IS_PUBLISHED_SAMPLE_OF_ORDER
from zebulab.services.queries import AnySelect, Parameters, fetch_rows

SAMPLE_CODE_PATTERN = re.compile(r"(?P<prefix>.*[0-9]-s)(?P<index>[1-9][0-9]{0,2})")
LIKE_METACHARACTERS = re.compile(r"[\\%_]")

TERM = func.normalise_search_text(bindparam("search", type_=Text))
SAMPLE_CODE_PREFIX = bindparam("sample_code_prefix", type_=Text)
SAMPLE_INDEX = bindparam("sample_index", type_=Integer)


@dataclass(frozen=True)
class ResolvedSearch:
    """`scope_names` are the keys of `parameters` that narrow the entries."""

    scope_names: tuple[str, ...]
    parameters: Parameters


def contains_term(column: Any) -> ColumnElement[bool]:
    return func.strpos(func.normalise_search_text(column), TERM) > 0


def escape_like(text: str) -> str:
    return LIKE_METACHARACTERS.sub(r"\\\g<0>", text)


def select_matched_refs(
    model: type[Sample | PublishedSample], is_of_order: ColumnElement[bool]
) -> ColumnElement[Any]:
    has_sample_code = and_(
        model.index == SAMPLE_INDEX, func.lower(Order.code + "-S").like(SAMPLE_CODE_PREFIX)
    )
    return func.array(
        select(model.animal_ref)
        .where(is_of_order, or_(contains_term(model.animal_ref), has_sample_code))
        .group_by(model.animal_ref)
        .order_by(func.min(model.index))
        .correlate(Order)
        .scalar_subquery()
    )


# The working rows of an order under amendment hold unpublished corrections.
MATCHED_ANIMAL_REFS = case(
    (IS_AMENDING, select_matched_refs(PublishedSample, IS_PUBLISHED_SAMPLE_OF_ORDER)),
    else_=select_matched_refs(Sample, Sample.order_id == Order.id),
).label("matched_animal_refs")


@cache
def select_search_context(role: Role) -> AnySelect:
    """Select the normalised term, the farms that it names, and a customer's businesses."""
    has_matching_name = contains_term(Farm.name)
    if role == Role.LAB:
        matching_business_ids = select(Business.id).where(contains_term(Business.name))
        has_matching_name |= Farm.business_id.in_(matching_business_ids)
    business_ids = null() if role == Role.LAB else func.array_agg(Farm.business_id.distinct())
    return select(
        TERM.label("term"),
        func.array_agg(Farm.id).filter(has_matching_name).label("matched_farm_ids"),
        business_ids.label("business_ids"),
    ).where(is_business_visible(role, Farm.business_id))


async def resolve_search(
    session: AsyncSession, *, actor: Actor, query: SearchQuery
) -> ResolvedSearch:
    """Look up the IDs first: the planner has row estimates for values, but not for subqueries."""
    parameters = {**dict(query), "viewer_id": actor.id}
    [context] = await fetch_rows(session, select_search_context(actor.role), parameters)
    sample_code = SAMPLE_CODE_PATTERN.fullmatch(context["term"])
    parameters |= {
        "pattern": f"%{escape_like(context['term'])}%",
        "sample_code_prefix": f"%{escape_like(sample_code['prefix'])}" if sample_code else None,
        "sample_index": int(sample_code["index"]) if sample_code else None,
        "matched_farm_ids": context["matched_farm_ids"],
    }
    scope_names = get_filter_names(query)
    if code := parse_code(context["term"]):
        order_number = code[0].rpartition("-")[2]
        parameters["order_number_pattern"] = f"%{order_number}%"
        scope_names += ("order_number_pattern",)
    if actor.role == Role.LAB:
        return ResolvedSearch(scope_names, parameters)
    business_ids = context["business_ids"] or []
    # Only equality lets the index on (business_id, order_number) return rows in order.
    if len(business_ids) == 1:
        scope = {"visible_business_id": business_ids[0]}
    else:
        scope = {"visible_business_ids": business_ids}
    return ResolvedSearch((*scope_names, *scope), parameters | scope)


def build_text_condition(text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """An alternative whose parameter is NULL matches no entry."""
    return or_(
        text.like(bindparam("pattern")),
        and_(text.like(SAMPLE_CODE_PREFIX), SearchEntry.sample_count >= SAMPLE_INDEX),
    )


# Every entry has the trigrams of a code's prefix and year, and their index lists are long.
# concat() hides the whole code from the index, which then looks up the order number alone.
HAS_MATCHING_CODE = and_(
    SearchEntry.text.like(bindparam("order_number_pattern")),
    build_text_condition(func.concat(SearchEntry.text)),
)


def build_match_condition(scope_names: tuple[str, ...]) -> ColumnElement[bool]:
    scope_conditions = {
        "farm_id": SearchEntry.farm_id == bindparam("farm_id"),
        "business_id": SearchEntry.business_id == bindparam("business_id"),
        "visible_business_id": SearchEntry.business_id == bindparam("visible_business_id"),
        "visible_business_ids": SearchEntry.business_id == any_(bindparam("visible_business_ids")),
    }
    is_code = "order_number_pattern" in scope_names
    is_match = or_(
        HAS_MATCHING_CODE if is_code else build_text_condition(SearchEntry.text),
        SearchEntry.farm_id == any_(bindparam("matched_farm_ids")),
    )
    return and_(is_match, *(item for name, item in scope_conditions.items() if name in scope_names))
