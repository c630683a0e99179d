"""Sign-in with a discoverable credential, which needs no e-mail address."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn import generate_authentication_options, verify_authentication_response
from webauthn.helpers import parse_authentication_credential_json
from webauthn.helpers.structs import UserVerificationRequirement

from zebulab.clock import get_now
from zebulab.errors import InvalidCredentialError
from zebulab.models.accounts import Passkey, User
from zebulab.schemas.accounts import SignedInSession
from zebulab.schemas.passkeys import PasskeyAssertion, PasskeyOptions
from zebulab.services.passkeys import ceremonies
from zebulab.services.passkeys.relying_party import get_rp_id, list_origins
from zebulab.services.rate_limits import consume_rate_limits
from zebulab.services.sessions import start_session
from zebulab.settings import Settings


async def create_options(
    session: AsyncSession, *, settings: Settings, ip_address: str
) -> PasskeyOptions:
    options = generate_authentication_options(
        rp_id=get_rp_id(settings),
        timeout=ceremonies.TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    await consume_rate_limits(
        session, limits={f"passkey_ip:{ip_address}": settings.passkey_challenges_per_caller}
    )
    return await ceremonies.store_challenge(session, options=options, user_id=None)


async def verify_assertion(
    session: AsyncSession, *, settings: Settings, body: PasskeyAssertion
) -> SignedInSession:
    rp_id = get_rp_id(settings)
    challenge = await ceremonies.consume_challenge(
        session, challenge_id=body.challenge_id, user_id=None
    )
    with ceremonies.refuse_invalid_credential():
        credential = parse_authentication_credential_json(ceremonies.build_credential_json(body))
    passkey = await session.scalar(
        select(Passkey).where(Passkey.credential_id == credential.raw_id).with_for_update()
    )
    if passkey is None:
        raise InvalidCredentialError(
            "passkey_unknown", "This passkey no longer works. Sign in with a code instead."
        )
    # The library does not compare the user handle with the credential's owner.
    if credential.response.user_handle != passkey.user_id.bytes:
        raise ceremonies.PasskeyRefusedError
    with ceremonies.refuse_invalid_credential():
        verified = verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=rp_id,
            expected_origin=list_origins(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    user = await session.get_one(User, passkey.user_id)
    signed_in_session = await start_session(session, settings=settings, user=user)
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = get_now()
    return signed_in_session
