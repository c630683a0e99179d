"""Adding, listing and removing the passkeys of a user."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn import base64url_to_bytes, generate_registration_options, verify_registration_response
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from zebulab.errors import ConflictError, NotFoundError
from zebulab.models.accounts import Passkey
from zebulab.schemas.common import Page, PageQuery
from zebulab.schemas.passkeys import PasskeyOptions, PasskeyRegistration, PasskeySummary
from zebulab.services.access import Actor
from zebulab.services.accounts import get_profile
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.passkeys import ceremonies
from zebulab.services.passkeys.relying_party import get_rp_id, list_origins
from zebulab.services.rate_limits import consume_rate_limits
from zebulab.settings import Settings

# An AAGUID names the passkey's provider. It is unattested, and serves as a label only.
PROVIDER_NAME_BY_AAGUID = {
    "fbfc3007-154e-4ecc-8c0b-6e020557d7bd": "Apple Passwords",
    "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4": "Google Password Manager",
    "53414d53-554e-4700-0000-000000000000": "Samsung Pass",
    "bada5566-a7aa-401f-bd96-45619a55120d": "1Password",
    "d548826e-79b4-db40-a3d8-11116f7e8349": "Bitwarden",
}

SELECT_PASSKEYS = select(Passkey.id, Passkey.name, Passkey.created_at, Passkey.last_used_at).where(
    Passkey.user_id == bindparam("user_id")
)
NEWEST_FIRST = Keyset(Passkey.created_at, Passkey.id, is_descending=True)


async def create_options(
    session: AsyncSession, *, settings: Settings, actor: Actor
) -> PasskeyOptions:
    rp_id = get_rp_id(settings)
    await consume_rate_limits(
        session, limits={f"passkey_user:{actor.id}": settings.passkey_challenges_per_caller}
    )
    profile = await get_profile(session, user_id=actor.id)
    credential_ids = await session.scalars(
        select(Passkey.credential_id).where(Passkey.user_id == actor.id)
    )
    options = generate_registration_options(
        rp_id=rp_id,
        rp_name=settings.lab_name,
        user_id=actor.id.bytes,
        user_name=profile.email,
        user_display_name=profile.display_name,
        timeout=ceremonies.TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(id=item) for item in credential_ids],
    )
    return await ceremonies.store_challenge(session, options=options, user_id=actor.id)


async def register_passkey(
    session: AsyncSession, *, settings: Settings, actor: Actor, body: PasskeyRegistration
) -> PasskeySummary:
    rp_id = get_rp_id(settings)
    challenge = await ceremonies.consume_challenge(
        session, challenge_id=body.challenge_id, user_id=actor.id
    )
    with ceremonies.refuse_invalid_credential():
        verified = verify_registration_response(
            credential=ceremonies.build_credential_json(body),
            expected_challenge=challenge,
            expected_rp_id=rp_id,
            expected_origin=list_origins(settings),
            require_user_verification=True,
        )
    if verified.credential_id != base64url_to_bytes(body.credential_id):
        raise ceremonies.PasskeyRefusedError
    passkey = await session.scalar(
        insert(Passkey)
        .values(
            user_id=actor.id,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            name=PROVIDER_NAME_BY_AAGUID.get(verified.aaguid, "Passkey"),
        )
        .on_conflict_do_nothing(index_elements=[Passkey.credential_id])
        .returning(Passkey)
    )
    if passkey is None:
        raise ConflictError("passkey_exists", "This passkey is already in use.")
    return PasskeySummary.model_validate(passkey, from_attributes=True)


async def list_passkeys(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[PasskeySummary]:
    return await fetch_page(
        session,
        SELECT_PASSKEYS,
        {"user_id": actor.id},
        keyset=NEWEST_FIRST,
        query=query,
        item_type=PasskeySummary,
    )


async def remove_passkey(session: AsyncSession, *, actor: Actor, passkey_id: UUID) -> None:
    removed_id = await session.scalar(
        delete(Passkey)
        .where(Passkey.id == passkey_id, Passkey.user_id == actor.id)
        .returning(Passkey.id)
    )
    if removed_id is None:
        raise NotFoundError("passkey_not_found", "This passkey was already removed.")
