from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import ClientDep, CustomerDep, PageQueryDep, SessionDep, VetDep
from zebulab.schemas.common import Page
from zebulab.schemas.vet_links import VetInvitation, VetLinkSettings, VetLinkSummary
from zebulab.services import vet_links

router = APIRouter(prefix="/vet-links", tags=["vet links"])


@router.get("")
async def list_vet_links(
    query: PageQueryDep, actor: CustomerDep, session: SessionDep
) -> Page[VetLinkSummary]:
    return await vet_links.list_links(session, actor=actor, query=query)


@router.post("", status_code=201)
async def invite_vet(body: VetInvitation, actor: ClientDep, session: SessionDep) -> VetLinkSummary:
    link_id = await vet_links.invite_vet(session, actor=actor, invitation=body)
    await session.commit()
    return await vet_links.get_link(session, actor=actor, link_id=link_id)


@router.put("/{id}", status_code=204)
async def update_vet_link(
    id: UUID, body: VetLinkSettings, actor: ClientDep, session: SessionDep
) -> None:
    await vet_links.set_auto_share(session, actor=actor, link_id=id, auto_share=body.auto_share)
    await session.commit()


@router.delete("/{id}", status_code=204)
async def revoke_vet_link(id: UUID, actor: ClientDep, session: SessionDep) -> None:
    await vet_links.revoke_link(session, actor=actor, link_id=id)
    await session.commit()


@router.post("/{id}/accept", status_code=204)
async def accept_invitation(id: UUID, actor: VetDep, session: SessionDep) -> None:
    await vet_links.accept_invitation(session, actor=actor, link_id=id)
    await session.commit()


@router.post("/{id}/decline", status_code=204)
async def decline_invitation(id: UUID, actor: VetDep, session: SessionDep) -> None:
    await vet_links.decline_invitation(session, actor=actor, link_id=id)
    await session.commit()
