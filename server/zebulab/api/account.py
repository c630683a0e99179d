from fastapi import APIRouter

from zebulab.api.dependencies import ActorDep, SessionDep
from zebulab.services import account_deletion, sessions

router = APIRouter(prefix="/me", tags=["profile"])


@router.post("/signout-others", status_code=204)
async def sign_out_other_devices(actor: ActorDep, session: SessionDep) -> None:
    await sessions.sign_out_other_devices(session, actor=actor)
    await session.commit()


@router.delete("", status_code=204)
async def delete_account(actor: ActorDep, session: SessionDep) -> None:
    await account_deletion.delete_account(session, actor=actor)
    await session.commit()
