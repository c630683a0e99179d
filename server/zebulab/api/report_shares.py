from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import ClientDep, PageQueryDep, SessionDep
from zebulab.schemas.common import Page
from zebulab.schemas.report_shares import ShareRequest, VetShare
from zebulab.services import report_shares

router = APIRouter(prefix="/reports/{id}/shares", tags=["reports"])


@router.get("")
async def list_shares(
    id: UUID, query: PageQueryDep, actor: ClientDep, session: SessionDep
) -> Page[VetShare]:
    return await report_shares.list_shares(session, actor=actor, report_id=id, query=query)


@router.put("", status_code=204)
async def set_share(id: UUID, body: ShareRequest, actor: ClientDep, session: SessionDep) -> None:
    await report_shares.set_share(session, actor=actor, report_id=id, request=body)
    await session.commit()
