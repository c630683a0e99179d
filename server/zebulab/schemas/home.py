from pydantic import Field

from zebulab.domain.fields import CamelModel
from zebulab.schemas.orders import OrderSummary
from zebulab.schemas.reports import ReportSummary


class OrderCounts(CamelModel):
    pending: int = Field(description="Includes the orders that are awaiting approval.")
    in_progress: int
    delivered: int
    awaiting_approval: int
    total: int = Field(description="Includes rejected and cancelled orders.")


class HomeSummary(CamelModel):
    counts: OrderCounts
    latest_reports: list[ReportSummary]
    recent_rejections: list[OrderSummary] = Field(
        description="A veterinarian's own orders that were rejected in the last 7 days."
    )
