from datetime import datetime
from uuid import UUID

from pydantic import Field

from zebulab.domain.analytes import FlagBand
from zebulab.domain.enums import Flag, ResultType, SampleStatus, Species
from zebulab.domain.fields import CamelModel


class ResultDetail(CamelModel):
    """One analyte of one sample. Exactly one of `value` and `notTestedReason` is set."""

    # Report revisions store this model as JSON: a new field needs a default or a migration.
    analysis_code: str
    analyte_code: str
    analyte_name: str
    result_type: ResultType
    value: str | None
    numeric_value: float | None
    unit: str
    ref_low: float | None
    ref_high: float | None
    reference_text: str
    # Pydantic would deep-copy a list default for each of a report's results.
    bands: tuple[FlagBand, ...] = Field(default=(), exclude_if=lambda bands: not bands)
    flag: Flag | None
    not_tested_reason: str | None
    provisional: bool = False
    entered_at: datetime


class SampleSummary(CamelModel):
    id: UUID
    index: int
    code: str
    species: Species
    animal_ref: str
    animal_id: UUID | None
    sample_type: str
    analysis_codes: list[str]
    status: SampleStatus
    received_at: datetime | None
    not_tested_reason: str | None


class SampleDetail(SampleSummary):
    results: list[ResultDetail] = []
