"""What registration and sign-in share: single-use challenges, and the credential's format."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import options_to_json_dict
from webauthn.helpers.structs import (
    PublicKeyCredentialCreationOptions,
    PublicKeyCredentialRequestOptions,
)

from zebulab.clock import get_now
from zebulab.errors import InvalidCredentialError
from zebulab.models.accounts import PasskeyChallenge
from zebulab.schemas.passkeys import PasskeyAssertion, PasskeyOptions, PasskeyRegistration

CHALLENGE_LIFETIME = timedelta(minutes=5)
TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)


class PasskeyRefusedError(InvalidCredentialError):
    def __init__(self) -> None:
        super().__init__("passkey_refused", "This passkey could not be verified. Please try again.")


async def store_challenge(
    session: AsyncSession,
    *,
    options: PublicKeyCredentialCreationOptions | PublicKeyCredentialRequestOptions,
    user_id: UUID | None,
) -> PasskeyOptions:
    row = PasskeyChallenge(
        id=uuid4(),
        challenge=options.challenge,
        user_id=user_id,
        expires_at=get_now() + CHALLENGE_LIFETIME,
    )
    session.add(row)
    return PasskeyOptions(challenge_id=row.id, public_key=options_to_json_dict(options))


async def consume_challenge(
    session: AsyncSession, *, challenge_id: UUID, user_id: UUID | None
) -> bytes:
    """Delete the challenge and return its bytes. `user_id` is None for a sign-in."""
    challenge = await session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.id == challenge_id,
            PasskeyChallenge.user_id.is_not_distinct_from(user_id),
            PasskeyChallenge.expires_at > get_now(),
        )
        .returning(PasskeyChallenge.challenge)
    )
    if challenge is None:
        raise InvalidCredentialError("challenge_expired", "That took too long. Please try again.")
    return challenge


def build_credential_json(body: PasskeyRegistration | PasskeyAssertion) -> dict[str, Any]:
    """The webauthn library requires `rawId` and `type`, which a phone may omit."""
    return {
        "id": body.credential_id,
        "rawId": body.credential_id,
        "type": "public-key",
        "response": body.response.model_dump(),
    }


@contextmanager
def refuse_invalid_credential() -> Iterator[None]:
    """For malformed data, the webauthn library also raises built-in exceptions of many types."""
    try:
        yield
    except Exception as error:
        raise PasskeyRefusedError from error
