from uuid import UUID

from pydantic import Field, field_validator

from zebulab.domain.analytes import AnalyteDefinition
from zebulab.domain.enums import Species
from zebulab.domain.fields import CamelModel, CatalogueCode, Name, Slug

MAX_ANALYTE_COUNT = 60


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

    @field_validator("species", "sample_types")
    @classmethod
    def reject_duplicates(cls, values: list[str]) -> list[str]:
        for index, value in enumerate(values):
            if value in values[:index]:
                raise ValueError(f"“{value}” is listed twice.")
        return values


class AnalysisDefinition(AnalysisSummary):
    analytes: list[AnalyteDefinition] = Field(min_length=1, max_length=MAX_ANALYTE_COUNT)


class SavedAnalysis(AnalysisDefinition):
    version: UUID


class AnalysisUpdate(AnalysisDefinition):
    version: UUID | None = Field(
        default=None, description="The version being replaced; null replaces any."
    )
