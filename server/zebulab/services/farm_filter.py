"""Narrows a statement to one business or farm, through bound parameters named as the fields."""

from sqlalchemy import bindparam

from zebulab.models.orders import Order
from zebulab.models.reports import Report
from zebulab.schemas.businesses import FarmFilter
from zebulab.services.queries import AnySelect


def get_filter_names(farm_filter: FarmFilter) -> tuple[str, ...]:
    """Return the names of the fields that are set, as a key for statement caches."""
    return tuple(name for name in FarmFilter.model_fields if getattr(farm_filter, name))


def apply_farm_filter(
    statement: AnySelect, model: type[Order | Report], filter_names: tuple[str, ...]
) -> AnySelect:
    return statement.where(*(getattr(model, name) == bindparam(name) for name in filter_names))
