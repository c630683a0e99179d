from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from zebulab.domain.enums import ReportStatus, Species
from zebulab.domain.fields import CamelModel
from zebulab.domain.findings import Finding
from zebulab.domain.herd_summaries import HerdSummary
from zebulab.schemas.attachments import Attachment
from zebulab.schemas.businesses import FarmFilter
from zebulab.schemas.catalogue import AnalysisName
from zebulab.schemas.common import PageQuery
from zebulab.schemas.report_changes import ReportChange
from zebulab.schemas.samples import SampleDetail


class ReportQuery(FarmFilter, PageQuery):
    pass


class ReportHeadline(CamelModel):
    """What a list row says about a revision's samples."""

    species: Species = Field(description="The species of the first sample.")
    animal_ref: str | None = Field(description="Set when all samples have the same animal ID.")
    sample_count: int
    finding: Finding


class ReportSummary(CamelModel):
    id: UUID
    order_id: UUID
    order_code: str
    business_id: UUID
    business_name: str
    farm_id: UUID
    farm_name: str
    analyses: list[AnalysisName]
    headline: ReportHeadline
    revision_number: int
    published_at: datetime


class ReportDetail(ReportSummary):
    """A published revision, or the lab's preview of the next one with status `draft`."""

    status: ReportStatus
    business_tax_id: str
    farm_reg_code: str
    ordered_by_name: str
    ordered_at: datetime
    dispatch_date: date
    published_by_name: str
    amendment_reason: str | None
    changes: list[ReportChange] = Field(default=[], description="Since the previous revision.")
    is_superseded: bool = False
    comments: str
    herd_summaries: list[HerdSummary]
    samples: list[SampleDetail]
    attachments: list[Attachment]
