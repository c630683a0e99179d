from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from zebulab.domain.enums import OrderEventType, OrderStatus, Role, Species
from zebulab.domain.fields import CamelModel
from zebulab.schemas.businesses import FarmFilter
from zebulab.schemas.catalogue import AnalysisName
from zebulab.schemas.common import PageQuery
from zebulab.schemas.samples import SampleDetail


class OrderQuery(FarmFilter, PageQuery):
    status: OrderStatus | None = Field(
        default=None, description="`pending` includes orders that are awaiting approval."
    )


class ApprovalRequest(CamelModel):
    share_results: bool = Field(
        default=False, description="Shares the results with the veterinarian who placed the order."
    )


class OrderSummary(CamelModel):
    id: UUID
    code: str
    status: OrderStatus
    business_id: UUID
    business_name: str
    farm_id: UUID
    farm_name: str
    species: Species = Field(description="The species of the first sample.")
    analyses: list[AnalysisName]
    sample_count: int
    finished_sample_count: int | None = Field(description="Set while the order is in progress.")
    is_joint: bool
    created_by_name: str
    created_by_role: Role
    reject_reason: str | None
    dispatch_date: date
    expected_report_date: date | None = Field(description="Set while the order is in progress.")
    created_at: datetime


class TimelineEvent(CamelModel):
    type: Literal[
        OrderEventType.CREATED,
        OrderEventType.APPROVED,
        OrderEventType.REJECTED,
        OrderEventType.CANCELLED,
        OrderEventType.STARTED,
        OrderEventType.PUBLISHED,
    ]
    actor_name: str
    reason: str | None
    created_at: datetime


class OrderSample(SampleDetail):
    """`results` holds provisional results only. Published results are read from the report."""

    withdrawal_reason: str | None = Field(
        default=None, description="Why the lab withdrew this sample's provisional results."
    )


class OrderDetail(OrderSummary):
    notes: str
    updated_at: datetime
    can_cancel: bool
    can_approve: bool
    has_result_access: bool
    report_id: UUID | None = Field(description="Set when the caller may open the report.")
    draft_report_id: UUID | None = Field(
        description="Set when the caller may change the shares of the unpublished report."
    )
    timeline: list[TimelineEvent]
    samples: list[OrderSample]
