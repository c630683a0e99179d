from datetime import date
from enum import StrEnum, auto

from pydantic import Field

from zebulab.domain.fields import CamelModel, CatalogueCode
from zebulab.schemas.common import PageQuery
from zebulab.schemas.orders import OrderSummary


class WorkStage(StrEnum):
    EXPECTED = auto()
    TESTING = auto()
    READY_TO_PUBLISH = auto()
    AMENDING = auto()


class WorklistQuery(PageQuery):
    stage: WorkStage
    analysis_code: CatalogueCode | None = Field(
        default=None, description="Keeps the orders with a sample that waits for this analysis."
    )


class WorklistOrder(OrderSummary):
    is_overdue: bool


class WorkCounts(CamelModel):
    """Numbers of orders."""

    expected: int
    testing: int
    ready_to_publish: int
    amending: int
    overdue: int


class WorklistAnalysis(CamelModel):
    """A sample waits from its receipt until it is final or closed as not tested."""

    code: str
    name: str
    sample_count: int
    order_count: int
    overdue_sample_count: int
    earliest_due_date: date


class AnalysisWorklist(CamelModel):
    analyses: list[WorklistAnalysis] = Field(description="The earliest due first.")
