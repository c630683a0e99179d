from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from zebulab.domain.enums import ResultType
from zebulab.domain.fields import CamelModel, CatalogueCode, MultiLine, Reason, limit_length
from zebulab.schemas.samples import ResultDetail, SampleSummary

MAX_ENTRY_COUNT = 4000


class ResultEntry(CamelModel):
    """Sets a value, marks the analyte as not tested, or, with neither, clears the result."""

    sample_id: UUID
    analysis_code: CatalogueCode
    analyte_code: CatalogueCode
    version: UUID | None = Field(description="The version being replaced; null for a new result.")
    value: Annotated[str, limit_length(0, 500), MultiLine] | None = None
    not_tested_reason: Reason | None = None

    @model_validator(mode="after")
    def reject_value_with_reason(self) -> Self:
        if self.value is not None and self.not_tested_reason is not None:
            raise ValueError("Enter a value or a reason for not testing, not both.")
        return self


class ResultEntries(CamelModel):
    entries: list[ResultEntry] = Field(min_length=1, max_length=MAX_ENTRY_COUNT)


class SavedResult(ResultDetail):
    sample_id: UUID
    version: UUID


class ResultField(CamelModel):
    analysis_code: str
    analysis_name: str
    analyte_code: str
    analyte_name: str
    result_type: ResultType
    is_required: bool
    unit: str
    reference_text: str
    options: list[str]
    result: SavedResult | None


class SampleSheet(CamelModel):
    """Everything that the result form of one sample shows."""

    order_id: UUID
    sample: SampleSummary
    fields: list[ResultField]
    missing_value_count: int
    edit_refusal: str | None = Field(description="Why results cannot be entered, if so.")
    can_close_as_not_tested: bool
    can_reopen: bool
