from pydantic import Field

from zebulab.domain.enums import Flag
from zebulab.domain.fields import CamelModel


class DisplayValue(CamelModel):
    text: str
    flag: Flag | None = None


class ReportChange(CamelModel):
    """One difference between a revision and the revision before it."""

    sample_index: int | None = Field(description="Null when the change concerns the whole report.")
    animal_ref: str | None
    label: str
    previous: DisplayValue
    current: DisplayValue
