from datetime import datetime

from pydantic import Field

from zebulab.domain.enums import OrderEventType, Role
from zebulab.domain.fields import CamelModel
from zebulab.domain.order_status import MAX_SAMPLE_COUNT
from zebulab.schemas.samples import SampleSummary


class CustodyQuery(CamelModel):
    sample_index: int = Field(default=1, ge=1, le=MAX_SAMPLE_COUNT)


class CustodyEvent(CamelModel):
    type: OrderEventType
    actor_name: str
    actor_role: Role
    reason: str | None
    created_at: datetime
    entry_count: int = Field(description="Consecutive result entries by the actor; otherwise 1.")
    last_entry_at: datetime


class CustodySheet(CamelModel):
    """The events of `sample`, oldest first, and all `samples` of its order."""

    sample: SampleSummary
    samples: list[SampleSummary]
    events: list[CustodyEvent]
