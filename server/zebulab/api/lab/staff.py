from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import LabDep, PageQueryDep, SessionDep, SettingsDep
from zebulab.schemas.accounts import StaffMember, StaffRequest
from zebulab.schemas.common import Page
from zebulab.services.lab import staff

router = APIRouter(prefix="/staff")


@router.get("")
async def list_staff(query: PageQueryDep, session: SessionDep) -> Page[StaffMember]:
    return await staff.list_staff(session, query=query)


@router.post("", status_code=201)
async def add_staff_member(
    body: StaffRequest, actor: LabDep, session: SessionDep, settings: SettingsDep
) -> StaffMember:
    member = await staff.add_member(session, settings=settings, actor=actor, request=body)
    await session.commit()
    return member


@router.post("/{id}/deactivate", status_code=204)
async def deactivate_staff_member(id: UUID, actor: LabDep, session: SessionDep) -> None:
    await staff.deactivate_member(session, actor=actor, user_id=id)
    await session.commit()


@router.post("/{id}/reactivate", status_code=204)
async def reactivate_staff_member(id: UUID, actor: LabDep, session: SessionDep) -> None:
    await staff.reactivate_member(session, actor=actor, user_id=id)
    await session.commit()
