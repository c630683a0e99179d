from pydantic import Field

from zebulab.domain.analytes import AnalyteDefinition
from zebulab.domain.enums import Species
from zebulab.domain.fields import CamelModel, CatalogueCode, Name, Slug


class AnalysisName(CamelModel):
    code: str
    name: str


class AnalysisSummary(CamelModel):
    code: CatalogueCode
    name: Name
    category: Slug
    species: list[Species] = Field(min_length=1, max_length=len(Species))
    sample_types: list[Slug] = Field(min_length=1, max_length=20)
    turnaround_days: int = Field(ge=0, le=120)
    active: bool = True


class AnalysisDefinition(AnalysisSummary):
    analytes: list[AnalyteDefinition] = Field(min_length=1, max_length=60)
