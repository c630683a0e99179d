from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from zebulab.domain.enums import ResultType
from zebulab.models.base import Base, JsonList


class Analysis(Base):
    __tablename__ = "analyses"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    category: Mapped[str]
    species: Mapped[list[str]]
    sample_types: Mapped[list[str]]
    turnaround_days: Mapped[int]
    active: Mapped[bool]


class Analyte(Base):
    """The stored form of domain.analytes.AnalyteDefinition."""

    __tablename__ = "analytes"

    analysis_code: Mapped[str] = mapped_column(ForeignKey("analyses.code"), primary_key=True)
    code: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str]
    result_type: Mapped[ResultType]
    is_required: Mapped[bool]
    active: Mapped[bool]
    unit: Mapped[str]
    decimal_places: Mapped[int]
    min_value: Mapped[float | None]
    max_value: Mapped[float | None]
    reference_ranges: Mapped[JsonList]
    bands: Mapped[JsonList]
    options: Mapped[JsonList]
