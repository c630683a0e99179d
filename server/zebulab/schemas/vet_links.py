from datetime import datetime
from uuid import UUID

from pydantic import Field

from zebulab.domain.enums import VetLinkStatus
from zebulab.domain.fields import CamelModel, Email


class VetLinkSettings(CamelModel):
    auto_share: bool


class VetInvitation(CamelModel):
    email: Email
    auto_share: bool = False


class VetLinkSummary(CamelModel):
    id: UUID
    business_id: UUID
    business_name: str
    owner_name: str
    email: str
    vet_name: str | None = Field(description="Null until the invitation is accepted.")
    status: VetLinkStatus
    auto_share: bool
    created_at: datetime
