from fastapi import APIRouter

from zebulab.api.attempts import commit_attempt
from zebulab.api.dependencies import ActorDep, IpAddressDep, SessionDep, SettingsDep
from zebulab.schemas.accounts import (
    CodeRequest,
    CodeVerification,
    CodeVerificationResult,
    Registration,
    SignedInSession,
)
from zebulab.services import sessions, sign_in

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code/request", status_code=204)
async def request_code(
    body: CodeRequest, session: SessionDep, settings: SettingsDep, ip_address: IpAddressDep
) -> None:
    code = await sign_in.issue_code(
        session, settings=settings, email=body.email, ip_address=ip_address
    )
    # Committing first releases the connection before the SMTP exchange.
    await session.commit()
    await sign_in.send_code(settings=settings, email=body.email, code=code)


@router.post("/code/verify")
async def verify_code(
    body: CodeVerification, session: SessionDep, settings: SettingsDep, ip_address: IpAddressDep
) -> CodeVerificationResult:
    async with commit_attempt(session):
        return await sign_in.verify_code(
            session, settings=settings, email=body.email, code=body.code, ip_address=ip_address
        )


@router.post("/register", status_code=201)
async def register_user(
    body: Registration, session: SessionDep, settings: SettingsDep
) -> SignedInSession:
    signed_in_session = await sign_in.register_user(session, settings=settings, registration=body)
    await session.commit()
    return signed_in_session


@router.post("/signout", status_code=204)
async def sign_out(actor: ActorDep, session: SessionDep) -> None:
    await sessions.sign_out(session, actor=actor)
    await session.commit()
