from enum import StrEnum, auto

from zebulab.domain.fields import CamelModel
from zebulab.schemas.common import PageQuery
from zebulab.schemas.orders import OrderSummary


class WorkStage(StrEnum):
    EXPECTED = auto()
    TESTING = auto()
    READY_TO_PUBLISH = auto()


class WorklistQuery(PageQuery):
    stage: WorkStage


class WorklistOrder(OrderSummary):
    is_overdue: bool


class WorkCounts(CamelModel):
    """Numbers of orders."""

    expected: int
    testing: int
    ready_to_publish: int
    overdue: int
