from uuid import UUID

from pydantic import Field

from zebulab.domain.enums import Species
from zebulab.domain.fields import CamelModel, Name, RegistrationCode


class FarmRequest(CamelModel):
    name: Name
    reg_code: RegistrationCode = ""
    species: list[Species] = Field(min_length=1, max_length=len(Species))


class BusinessRequest(CamelModel):
    name: Name
    tax_id: RegistrationCode = ""


class BusinessRegistration(BusinessRequest):
    farm: FarmRequest


class BusinessSummary(CamelModel):
    id: UUID
    name: str
    tax_id: str


class FarmSummary(CamelModel):
    id: UUID
    business_id: UUID
    business_name: str
    name: str
    reg_code: str
    species: list[Species]


class FarmFilter(CamelModel):
    business_id: UUID | None = None
    farm_id: UUID | None = None
