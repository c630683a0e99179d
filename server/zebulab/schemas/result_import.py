from typing import Annotated

from pydantic import Field

from zebulab.domain.enums import Flag
from zebulab.domain.fields import CamelModel, MultiLine, limit_length
from zebulab.domain.result_import.model import ImportExclusion, ImportQuestion
from zebulab.schemas.result_entry import ResultEntry

Cell = Annotated[str, limit_length(0, 500), MultiLine]


# Without fail_fast, a 1 MB body of invalid cells yields 500,000 errors, which take 800 MB.
class ImportRow(CamelModel):
    line_number: int = Field(ge=1, le=1_000_000)
    cells: list[Cell] = Field(max_length=400, fail_fast=True)


class ImportTable(CamelModel):
    rows: list[ImportRow] = Field(max_length=5000, fail_fast=True)
    delimiter: Annotated[str, Field(max_length=1)] | None = None
    answers: dict[Annotated[str, Field(max_length=2000)], Annotated[str, Field(max_length=50)]] = (
        Field(
            default={}, max_length=200, fail_fast=True, description="Option values by question ID."
        )
    )


class ImportValue(CamelModel):
    line_number: int
    sample_index: int
    animal_ref: str
    analysis_name: str
    analyte_name: str
    value: str
    unit: str
    flag: Flag | None
    replaced_value: str | None = Field(description="The saved result, if the import changes it.")
    entry: ResultEntry = Field(description="What to send to `PUT /lab/orders/{id}/results`.")


class ImportPreview(CamelModel):
    refusal: str | None = Field(description="Why nothing can be imported, if so.")
    questions: list[ImportQuestion]
    values: list[ImportValue]
    exclusions: list[ImportExclusion]
