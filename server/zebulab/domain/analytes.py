"""The definition of an analyte: one measured quantity of an analysis."""

from decimal import Decimal
from typing import Annotated

from pydantic import Field

from zebulab.domain.enums import Flag, ResultType, Species
from zebulab.domain.fields import CamelModel, CatalogueCode, Name, SingleLine, limit_length

Bound = Annotated[float, Field(ge=-1e9, le=1e9)]


class Interval(CamelModel):
    """Bounds are inclusive. None is an open bound."""

    low: Bound | None = None
    high: Bound | None = None


class ReferenceRange(Interval):
    species: Species


class FlagBand(Interval):
    flag: Flag


class ResultOption(CamelModel):
    """A word that is accepted as a result, typed as `value` or as one of `aliases`."""

    value: Name
    flag: Flag | None = None
    aliases: list[Name] = Field(default=[], max_length=10)


class AnalyteDefinition(CamelModel):
    code: CatalogueCode
    name: Name
    result_type: ResultType
    is_required: bool = True
    active: bool = True
    unit: Annotated[str, limit_length(0, 20), SingleLine] = ""
    decimal_places: int = Field(default=0, ge=0, le=6)
    min_value: Bound | None = None
    max_value: Bound | None = None
    reference_ranges: list[ReferenceRange] = Field(default=[], max_length=len(Species))
    bands: list[FlagBand] = Field(default=[], max_length=10)
    options: list[ResultOption] = Field(default=[], max_length=20)

    @property
    def decimal_step(self) -> Decimal:
        """The difference between two adjacent rounded values."""
        return Decimal(1).scaleb(-self.decimal_places)

    def find_reference_range(self, species: Species) -> ReferenceRange | None:
        return next((item for item in self.reference_ranges if item.species == species), None)


def convert_to_decimal(bound: float) -> Decimal:
    """Convert through the shortest repr, so that 0.39 stays 0.39."""
    return Decimal(repr(bound))
