from typing import Annotated
from uuid import UUID

from pydantic import Field

from zebulab.domain.fields import CamelModel, MultiLine, limit_length
from zebulab.domain.order_status import MAX_SAMPLE_COUNT
from zebulab.schemas.orders import OrderSummary
from zebulab.schemas.samples import SampleSummary


class LabSample(SampleSummary):
    result_count: int


class LabOrder(OrderSummary):
    """Each refusal says why its action is unavailable, and is null when it is available."""

    notes: str
    report_id: UUID
    comments: str
    amendment_reason: str | None = Field(description="Set while the report is being amended.")
    receive_refusal: str | None
    edit_refusal: str | None
    publish_refusal: str | None
    complete_sample_count: int = Field(description="The samples that can be marked final.")
    samples: list[LabSample]


class CodeMatch(CamelModel):
    order: LabOrder
    sample_id: UUID | None = Field(description="Null when the code is an order code.")


class SampleSelection(CamelModel):
    sample_ids: list[UUID] = Field(min_length=1, max_length=MAX_SAMPLE_COUNT)


class Receipt(CamelModel):
    order: LabOrder
    received_sample_ids: list[UUID] = Field(
        description="Omits the requested samples that had been received before."
    )


class CommentsRequest(CamelModel):
    comments: Annotated[str, limit_length(0, 4000), MultiLine]
