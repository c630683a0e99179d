from fastapi import APIRouter

from zebulab.api.dependencies import ActorDep, SessionDep
from zebulab.schemas.accounts import Profile
from zebulab.services import accounts

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_profile(actor: ActorDep, session: SessionDep) -> Profile:
    return await accounts.get_profile(session, user_id=actor.id)
