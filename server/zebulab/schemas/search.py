from typing import Annotated

from pydantic import AfterValidator, Field

from zebulab.domain.animals import normalise_animal_ref
from zebulab.domain.fields import CamelModel, SearchText
from zebulab.schemas.businesses import FarmFilter
from zebulab.schemas.common import PageQuery
from zebulab.schemas.orders import OrderQuery, OrderSummary
from zebulab.schemas.reports import ReportSummary

# A shorter term has no trigram, so the index cannot serve it.
MIN_TERM_LENGTH = 3


def reject_short_term(term: str) -> str:
    if len(normalise_animal_ref(term)) < MIN_TERM_LENGTH:
        raise ValueError(f"Type at least {MIN_TERM_LENGTH} characters.")
    return term


class SearchQuery(FarmFilter, PageQuery):
    search: Annotated[SearchText, AfterValidator(reject_short_term)] = Field(
        description="Part of a code, farm name or animal ID, or for lab staff a business name."
        " Case and spaces are ignored. At least 3 other characters are required."
    )


class OrderSearchQuery(SearchQuery, OrderQuery):
    pass


class AnimalMatches(CamelModel):
    matched_animal_refs: list[str] = Field(
        description="The distinct IDs of the samples that matched by animal ID or sample code."
    )


class OrderMatch(AnimalMatches, OrderSummary):
    pass


class ReportMatch(AnimalMatches, ReportSummary):
    pass
