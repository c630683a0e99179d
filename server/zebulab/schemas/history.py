"""Results across reports.

The app deletes a saved response when the user loses a business, report or order that it names,
so every response carries those IDs for all of its sources.
"""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from zebulab.domain.enums import Flag, Species
from zebulab.domain.fields import CamelModel, CatalogueCode
from zebulab.domain.findings import Finding
from zebulab.schemas.catalogue import AnalysisName
from zebulab.schemas.samples import SampleDetail


class ResultSource(CamelModel):
    report_id: UUID
    order_id: UUID
    received_at: datetime


class PreviousValue(ResultSource):
    sample_id: UUID = Field(description="The sample of the requested report.")
    analysis_code: str
    analyte_code: str
    value: str
    numeric_value: float | None
    unit: str
    flag: Flag | None


class PreviousValues(CamelModel):
    business_id: UUID
    order_id: UUID
    items: list[PreviousValue]


class AnimalReport(ResultSource):
    """One animal's part of a report. `finding` covers only that animal's samples."""

    order_code: str
    revision_number: int
    analyses: list[AnalysisName]
    finding: Finding
    samples: list[SampleDetail]


class AnimalHistory(CamelModel):
    animal_ref: str
    species: Species
    business_id: UUID
    farm_id: UUID
    farm_name: str
    reports: list[AnimalReport] = Field(description="The latest receipt is first.")
    is_truncated: bool = Field(description="Older reports exist.")


class FarmTrendQuery(CamelModel):
    analysis_code: CatalogueCode


class TrendReport(ResultSource):
    order_code: str
    revision_number: int
    sample_count: int = Field(description="The samples with a value for the analysis.")
    positive_count: int
    inconclusive_count: int


class FarmTrend(CamelModel):
    business_id: UUID
    farm_name: str
    analysis_name: str
    reports: list[TrendReport] = Field(description="The latest receipt is first.")
    is_truncated: bool = Field(description="Older reports exist.")
