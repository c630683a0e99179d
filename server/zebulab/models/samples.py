from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zebulab.domain.enums import Flag, ResultType, SampleStatus, Species
from zebulab.models.base import Base, JsonList, PrimaryKey, UserId


class SampleColumns:
    """The columns that a report revision copies from each sample."""

    # Starts at 1, and forms the sample code with the order code.
    index: Mapped[int]
    species: Mapped[Species]
    animal_ref: Mapped[str]
    # NULL for a lot, which has no individual history.
    animal_id: Mapped[UUID | None] = mapped_column(index=True)
    sample_type: Mapped[str]
    analysis_codes: Mapped[list[str]]
    status: Mapped[SampleStatus]
    received_at: Mapped[datetime | None]
    not_tested_reason: Mapped[str | None]


class Sample(SampleColumns, Base):
    __tablename__ = "samples"
    __table_args__ = (
        UniqueConstraint("order_id", "index"),
        CheckConstraint("cardinality(analysis_codes) > 0", name="has_analysis"),
        CheckConstraint(
            "status = 'not_tested' OR (status = 'expected') = (received_at IS NULL)", name="receipt"
        ),
        CheckConstraint(
            "(status = 'not_tested') = (not_tested_reason IS NOT NULL)", name="not_tested_reason"
        ),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    # Set from the reopening of a final sample until it is finished again.
    withdrawal_reason: Mapped[str | None]


class Result(Base):
    """One analyte of one sample, with a copy of the definition that it was flagged by."""

    __tablename__ = "results"
    __table_args__ = (
        ForeignKeyConstraint(
            ["analysis_code", "analyte_code"], ["analytes.analysis_code", "analytes.code"]
        ),
        CheckConstraint("(value IS NULL) <> (not_tested_reason IS NULL)", name="value_or_reason"),
    )

    sample_id: Mapped[UUID] = mapped_column(ForeignKey("samples.id"), primary_key=True)
    analysis_code: Mapped[str] = mapped_column(primary_key=True)
    analyte_code: Mapped[str] = mapped_column(primary_key=True)
    # Random rather than a counter, so that clearing and re-entering also invalidates it.
    version: Mapped[UUID]
    value: Mapped[str | None]
    numeric_value: Mapped[float | None]
    flag: Mapped[Flag | None]
    not_tested_reason: Mapped[str | None]
    analyte_name: Mapped[str]
    position: Mapped[int]
    result_type: Mapped[ResultType]
    unit: Mapped[str]
    ref_low: Mapped[float | None]
    ref_high: Mapped[float | None]
    reference_text: Mapped[str]
    bands: Mapped[JsonList]
    entered_by: Mapped[UserId]
    entered_at: Mapped[datetime]
