from typing import Annotated
from uuid import UUID

from pydantic import Field

from zebulab.domain.fields import CamelModel, CatalogueCode, MultiLine, limit_length
from zebulab.domain.order_status import MAX_SAMPLE_COUNT
from zebulab.schemas.result_entry import ResultField
from zebulab.schemas.samples import SampleSummary


class AnalyteKey(CamelModel):
    analysis_code: CatalogueCode
    analyte_code: CatalogueCode


class OrderAnalyte(AnalyteKey):
    analysis_name: str
    analyte_name: str


class OrderAnalytes(CamelModel):
    analytes: list[OrderAnalyte]


class AnalyteSheetRow(CamelModel):
    sample: SampleSummary
    field: ResultField
    edit_refusal: str | None = Field(description="Why a result cannot be entered, if so.")


class AnalyteSheet(CamelModel):
    """One analyte of each sample that it was ordered for, in tube order."""

    rows: list[AnalyteSheetRow]


class FillRemainingRequest(AnalyteKey):
    value: Annotated[str, limit_length(1, 500), MultiLine] = Field(
        description="An option of the analyte."
    )
    sample_ids: list[UUID] = Field(
        min_length=1,
        max_length=MAX_SAMPLE_COUNT,
        description="The samples that the user confirmed. No other sample is changed.",
    )


class SkippedSamples(CamelModel):
    sample_indexes: list[int]
    reason: str


class BulkOutcome(CamelModel):
    changed_sample_ids: list[UUID]
    skipped: list[SkippedSamples] = Field(description="Grouped by reason.")
