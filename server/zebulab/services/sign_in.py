"""Sign-in and registration with a one-time code sent by e-mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.adapters.mail import MailError, send_mail
from zebulab.clock import get_now
from zebulab.errors import InvalidCredentialError, UnavailableError
from zebulab.models.accounts import OneTimeCode, User
from zebulab.schemas.accounts import CodeVerificationResult, Registration, SignedInSession
from zebulab.services.accounts import create_user
from zebulab.services.rate_limits import consume_rate_limits
from zebulab.services.sessions import start_session
from zebulab.services.tokens import read_token_subject, sign_token
from zebulab.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
REGISTRATION_LIFETIME = timedelta(minutes=30)


def compute_code_hmac(settings: Settings, email: str, code: str) -> bytes:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"one-time-code:{email}:{code}".encode(), "sha256")


async def issue_code(
    session: AsyncSession, *, settings: Settings, email: str, ip_address: str
) -> str:
    """Store a new code for `email`, replacing any earlier one, and return it."""
    await consume_rate_limits(
        session,
        limits={
            f"code-request:ip:{ip_address}": settings.code_requests_per_ip,
            f"code-request:email:{email}": settings.code_requests_per_address,
        },
    )
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hmac": compute_code_hmac(settings, email, code),
        "attempt_count": 0,
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(OneTimeCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[OneTimeCode.email], set_=values)
    )
    return code


async def send_code(*, settings: Settings, email: str, code: str) -> None:
    try:
        await send_mail(
            settings,
            recipient=email,
            subject=f"{code} is your {settings.lab_name} code",
            paragraphs=[
                f"Your sign-in code is {code}.",
                f"It works once, for {CODE_LIFETIME_MINUTES} minutes."
                " If you did not ask for it, you can ignore this e-mail.",
            ],
        )
    except MailError as error:
        raise UnavailableError(
            "mail_unavailable", "We could not send the e-mail. Try again in a few minutes."
        ) from error


async def consume_code(session: AsyncSession, *, settings: Settings, email: str, code: str) -> None:
    """Delete a correct code. Otherwise raise; the caller must commit the counted attempt."""
    stored_code = await session.get(OneTimeCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_now():
        raise InvalidCredentialError("code_expired", "This code has expired. Ask for a new one.")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise InvalidCredentialError("code_locked", "Too many wrong codes. Ask for a new one.")
    if not hmac.compare_digest(stored_code.code_hmac, compute_code_hmac(settings, email, code)):
        stored_code.attempt_count += 1
        raise InvalidCredentialError("code_incorrect", "That code is not right. Check the e-mail.")
    await session.delete(stored_code)


async def verify_code(
    session: AsyncSession, *, settings: Settings, email: str, code: str, ip_address: str
) -> CodeVerificationResult:
    await consume_rate_limits(
        session,
        limits={
            f"code-attempt:ip:{ip_address}": settings.code_attempts_per_ip,
            f"code-attempt:email:{email}": settings.code_attempts_per_address,
        },
    )
    await consume_code(session, settings=settings, email=email, code=code)

    user = await session.scalar(select(User).where(User.email == email))
    if user is None:
        expires_at = get_now() + REGISTRATION_LIFETIME
        token = sign_token(settings, audience="registration", subject=email, expires_at=expires_at)
        return CodeVerificationResult(registration_token=token)
    return CodeVerificationResult(
        session=await start_session(session, settings=settings, user=user)
    )


async def register_user(
    session: AsyncSession, *, settings: Settings, registration: Registration
) -> SignedInSession:
    token = registration.registration_token
    email = read_token_subject(settings, audience="registration", token=token)
    if email is None:
        raise InvalidCredentialError(
            "registration_expired", "This took too long. Please sign in again."
        )
    user = await create_user(
        session, email=email, role=registration.role, display_name=registration.display_name
    )
    return await start_session(session, settings=settings, user=user)
