from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, StringConstraints

from zebulab.domain.fields import CamelModel

# WebAuthn limits a credential ID to 1023 bytes, which is 1364 base64url characters.
CredentialId = Annotated[str, StringConstraints(min_length=1, max_length=1364)]
EncodedBytes = Annotated[str, StringConstraints(max_length=20_000)]


class PasskeyAvailability(CamelModel):
    is_available: bool


class PasskeyOptions(CamelModel):
    challenge_id: UUID
    public_key: dict[str, Any]


class AttestationResponse(CamelModel):
    client_data_json: EncodedBytes = Field(alias="clientDataJSON")
    attestation_object: EncodedBytes


class AssertionResponse(CamelModel):
    client_data_json: EncodedBytes = Field(alias="clientDataJSON")
    authenticator_data: EncodedBytes
    signature: EncodedBytes
    user_handle: EncodedBytes | None = None


class PasskeyRegistration(CamelModel):
    challenge_id: UUID
    credential_id: CredentialId
    response: AttestationResponse


class PasskeyAssertion(CamelModel):
    challenge_id: UUID
    credential_id: CredentialId
    response: AssertionResponse


class PasskeySummary(CamelModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
