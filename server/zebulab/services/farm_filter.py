"""Narrows a statement to one business or farm, through bound parameters named as the fields."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, Subquery, bindparam, select, true

from zebulab.domain.enums import Role
from zebulab.models.businesses import Business, Farm
from zebulab.models.orders import Order
from zebulab.models.reports import Report, ReportShare
from zebulab.schemas.businesses import FarmFilter
from zebulab.services.access import is_business_visible
from zebulab.services.queries import AnySelect


@dataclass(frozen=True)
class Scope:
    """The visible businesses or farms that a filter keeps, to be read one at a time."""

    owners: Subquery
    # Whether an order or report belongs to the current row of `owners`.
    is_owned: ColumnElement[bool]


UNLIMITED_SCOPE = Scope(select(true()).subquery("owners"), true())


def get_filter_names(farm_filter: FarmFilter) -> tuple[str, ...]:
    """Return the names of the fields that are set, as a key for statement caches."""
    return tuple(name for name in FarmFilter.model_fields if getattr(farm_filter, name))


def apply_farm_filter(
    statement: AnySelect, model: type[Order | Report], filter_names: tuple[str, ...]
) -> AnySelect:
    return statement.where(*(getattr(model, name) == bindparam(name) for name in filter_names))


def build_scope(
    role: Role, model: type[Order | Report | ReportShare], filter_names: tuple[str, ...]
) -> Scope:
    if role == Role.LAB and not filter_names:
        return UNLIMITED_SCOPE
    if "farm_id" in filter_names:
        statement = select(Farm.id).where(Farm.id == bindparam("farm_id"))
        business_id, owner_id = Farm.business_id, model.farm_id
    else:
        statement = select(Business.id)
        business_id, owner_id = Business.id, model.business_id
    if "business_id" in filter_names:
        statement = statement.where(business_id == bindparam("business_id"))
    owners = statement.where(is_business_visible(role, business_id)).subquery("owners")
    return Scope(owners, owner_id == owners.c.id)
