from typing import Any
from uuid import UUID

from fastapi import APIRouter

from zebulab.api.attempts import commit_attempt
from zebulab.api.dependencies import ActorDep, IpAddressDep, PageQueryDep, SessionDep, SettingsDep
from zebulab.schemas.accounts import SignedInSession
from zebulab.schemas.common import Page
from zebulab.schemas.passkeys import (
    PasskeyAssertion,
    PasskeyAvailability,
    PasskeyOptions,
    PasskeyRegistration,
    PasskeySummary,
)
from zebulab.services.passkeys import authentication, registration, relying_party

router = APIRouter(tags=["passkeys"])


@router.get("/auth/passkey")
async def get_passkey_availability(settings: SettingsDep) -> PasskeyAvailability:
    return PasskeyAvailability(is_available=bool(settings.passkey_rp_id))


@router.post("/auth/passkey/register/options")
async def create_registration_options(
    actor: ActorDep, session: SessionDep, settings: SettingsDep
) -> PasskeyOptions:
    options = await registration.create_options(session, settings=settings, actor=actor)
    await session.commit()
    return options


@router.post("/auth/passkey/register", status_code=201)
async def register_passkey(
    body: PasskeyRegistration, actor: ActorDep, session: SessionDep, settings: SettingsDep
) -> PasskeySummary:
    async with commit_attempt(session):
        return await registration.register_passkey(
            session, settings=settings, actor=actor, body=body
        )


@router.post("/auth/passkey/assert/options")
async def create_assertion_options(
    session: SessionDep, settings: SettingsDep, ip_address: IpAddressDep
) -> PasskeyOptions:
    options = await authentication.create_options(session, settings=settings, ip_address=ip_address)
    await session.commit()
    return options


@router.post("/auth/passkey/assert")
async def verify_assertion(
    body: PasskeyAssertion, session: SessionDep, settings: SettingsDep
) -> SignedInSession:
    async with commit_attempt(session):
        return await authentication.verify_assertion(session, settings=settings, body=body)


@router.get("/me/passkeys")
async def list_passkeys(
    actor: ActorDep, session: SessionDep, query: PageQueryDep
) -> Page[PasskeySummary]:
    return await registration.list_passkeys(session, actor=actor, query=query)


@router.delete("/me/passkeys/{id}", status_code=204)
async def remove_passkey(id: UUID, actor: ActorDep, session: SessionDep) -> None:
    await registration.remove_passkey(session, actor=actor, passkey_id=id)
    await session.commit()


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(settings: SettingsDep) -> dict[str, Any]:
    return relying_party.build_apple_association(settings)


@router.get("/.well-known/assetlinks.json")
async def get_asset_links(settings: SettingsDep) -> list[dict[str, Any]]:
    return relying_party.build_asset_links(settings)
