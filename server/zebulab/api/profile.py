from fastapi import APIRouter

from zebulab.api.dependencies import ActorDep, SessionDep
from zebulab.schemas.accounts import Profile, ProfileRequest
from zebulab.schemas.notifications import NotificationSettings, PushTokenRequest
from zebulab.services import accounts

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_profile(actor: ActorDep, session: SessionDep) -> Profile:
    return await accounts.get_profile(session, user_id=actor.id)


@router.put("")
async def update_profile(body: ProfileRequest, actor: ActorDep, session: SessionDep) -> Profile:
    await accounts.update_user(session, user_id=actor.id, request=body)
    await session.commit()
    return await accounts.get_profile(session, user_id=actor.id)


@router.put("/notification-settings")
async def update_notification_settings(
    body: NotificationSettings, actor: ActorDep, session: SessionDep
) -> Profile:
    await accounts.update_user(session, user_id=actor.id, request=body)
    await session.commit()
    return await accounts.get_profile(session, user_id=actor.id)


@router.put("/push-token", status_code=204)
async def save_push_token(body: PushTokenRequest, actor: ActorDep, session: SessionDep) -> None:
    await accounts.update_user(session, user_id=actor.id, request=body)
    await session.commit()
