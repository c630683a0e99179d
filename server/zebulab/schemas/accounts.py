from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from zebulab.domain.enums import Role
from zebulab.domain.fields import CamelModel, Email, Name, limit_length


class CodeRequest(CamelModel):
    email: Email


class CodeVerification(CamelModel):
    email: Email
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class Registration(CamelModel):
    registration_token: Annotated[str, limit_length(1, 1000)]
    display_name: Name
    role: Literal[Role.CLIENT, Role.VET]


class OwnBusiness(CamelModel):
    id: UUID
    name: str


class Profile(CamelModel):
    id: UUID
    email: str
    role: Role
    display_name: str
    created_at: datetime
    alerts_enabled: bool
    emails_enabled: bool
    business: OwnBusiness | None
    """None for a client who has not registered one, and for other roles."""


class ProfileRequest(CamelModel):
    display_name: Name


class SignedInSession(CamelModel):
    token: str
    user: Profile


class CodeVerificationResult(CamelModel):
    """Holds `session` for an existing account, and `registrationToken` for a new address."""

    session: SignedInSession | None = None
    registration_token: str | None = None


class StaffRequest(CamelModel):
    email: Email
    display_name: Name


class StaffMember(CamelModel):
    id: UUID
    email: str
    display_name: str
    active: bool
