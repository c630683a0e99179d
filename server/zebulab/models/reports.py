from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, PrimaryKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zebulab.domain.enums import ReportStatus
from zebulab.models.base import Base, CreationTime, JsonList, JsonObject, PrimaryKey, UserId
from zebulab.models.samples import SampleColumns


class Report(Base):
    """Created with its order as a draft, so that it can be shared before publication."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "business_id", "published_at", "id"),
        Index(None, "farm_id", "published_at", "id"),
        Index(None, "published_at", "id"),
        CheckConstraint("(status = 'published') = (published_at IS NOT NULL)", name="publication"),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    # Copied from the order, so that one index serves a customer's list.
    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"))
    farm_id: Mapped[UUID] = mapped_column(ForeignKey("farms.id"))
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.DRAFT)
    # The lab's working copy. Readers see ReportRevision.comments.
    draft_comments: Mapped[str] = mapped_column(default="")
    # Number and time of the latest revision. The number is 0 before publication.
    revision_number: Mapped[int] = mapped_column(default=0)
    published_at: Mapped[datetime | None]


class ReportRevision(Base):
    """An immutable publication. Readers see revisions, never the lab's working rows."""

    __tablename__ = "report_revisions"
    __table_args__ = (UniqueConstraint("report_id", "number"),)

    id: Mapped[PrimaryKey]
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"))
    number: Mapped[int]
    amendment_reason: Mapped[str | None]
    comments: Mapped[str]
    # A serialised schemas.reports.ReportHeadline.
    headline: Mapped[JsonObject]
    # Serialised domain.herd_summaries.HerdSummary objects.
    herd_summaries: Mapped[JsonList]
    pdf_key: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    published_by: Mapped[UserId]
    published_at: Mapped[datetime]


class PublishedSample(SampleColumns, Base):
    __tablename__ = "published_samples"
    __table_args__ = (PrimaryKeyConstraint("revision_id", "index"),)

    revision_id: Mapped[UUID] = mapped_column(ForeignKey("report_revisions.id"))
    # The ID of the copied sample.
    id: Mapped[UUID] = mapped_column(ForeignKey("samples.id"))
    # Serialised schemas.samples.ResultDetail objects.
    results: Mapped[JsonList]


class ReportShare(Base):
    __tablename__ = "report_shares"
    __table_args__ = (
        Index(None, "vet_user_id", "published_at", "report_id"),
        Index(None, "vet_user_id", "business_id", "published_at", "report_id"),
        Index(None, "vet_user_id", "farm_id", "published_at", "report_id"),
    )

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True)
    vet_user_id: Mapped[UserId] = mapped_column(primary_key=True)
    shared_at: Mapped[CreationTime]
    # Copied from the report, so that one index serves a veterinarian's list.
    business_id: Mapped[UUID]
    farm_id: Mapped[UUID]
    published_at: Mapped[datetime | None]


class ReportAttachment(Base):
    __tablename__ = "report_attachments"

    id: Mapped[PrimaryKey]
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), index=True)
    # The first revision that includes the file.
    revision_number: Mapped[int]
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    file_name: Mapped[str]
    byte_count: Mapped[int]
    created_by: Mapped[UserId]
    created_at: Mapped[CreationTime]
