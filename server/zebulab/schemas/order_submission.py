from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from zebulab.domain.animals import reject_scientific_notation
from zebulab.domain.enums import OrderStatus, Species
from zebulab.domain.fields import (
    CamelModel,
    CatalogueCode,
    MultiLine,
    SingleLine,
    Slug,
    limit_length,
)
from zebulab.domain.order_status import MAX_SAMPLE_COUNT

AnimalRef = Annotated[
    str, limit_length(1, 60), SingleLine, AfterValidator(reject_scientific_notation)
]


class SampleRequest(CamelModel):
    species: Species
    animal_ref: AnimalRef
    animal_id: UUID | None = Field(
        default=None, description="The animalId of an earlier sample of the same animal."
    )
    is_lot: bool = False
    sample_type: Slug
    analysis_codes: list[CatalogueCode] = Field(min_length=1, max_length=20)


class OrderRequest(CamelModel):
    idempotency_key: Annotated[str, limit_length(16, 64), SingleLine]
    farm_id: UUID
    dispatch_date: date
    notes: Annotated[str, limit_length(0, 1000), MultiLine] = ""
    samples: list[SampleRequest] = Field(min_length=1, max_length=MAX_SAMPLE_COUNT)


class SubmittedSample(CamelModel):
    code: str
    animal_ref: str


class SubmittedOrder(CamelModel):
    id: UUID
    code: str
    status: OrderStatus
    is_joint: bool
    samples: list[SubmittedSample]


class DispatchOptions(CamelModel):
    earliest_date: date
    latest_date: date
    lab_name: str
    lab_address: str
