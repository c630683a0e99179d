from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import LabDep, SessionDep
from zebulab.schemas.common import ReasonRequest
from zebulab.schemas.lab_orders import LabOrder
from zebulab.services.lab import amendments, orders

router = APIRouter(prefix="/orders/{id}/amendment")


@router.post("")
async def start_amendment(
    id: UUID, body: ReasonRequest, actor: LabDep, session: SessionDep
) -> LabOrder:
    await amendments.start_amendment(session, actor=actor, order_id=id, reason=body.reason)
    await session.commit()
    return await orders.get_lab_order(session, order_id=id)


@router.delete("")
async def discard_amendment(id: UUID, actor: LabDep, session: SessionDep) -> LabOrder:
    await amendments.discard_amendment(session, actor=actor, order_id=id)
    await session.commit()
    return await orders.get_lab_order(session, order_id=id)
