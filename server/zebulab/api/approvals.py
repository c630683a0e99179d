from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import ClientDep, SessionDep
from zebulab.schemas.common import ReasonRequest
from zebulab.schemas.orders import ApprovalRequest, OrderDetail
from zebulab.services import approvals, order_detail

router = APIRouter(prefix="/orders/{id}", tags=["orders"])


@router.post("/approve")
async def approve_order(
    id: UUID, body: ApprovalRequest, actor: ClientDep, session: SessionDep
) -> OrderDetail:
    await approvals.approve_order(
        session, actor=actor, order_id=id, share_results=body.share_results
    )
    await session.commit()
    return await order_detail.get_order_detail(session, actor=actor, order_id=id)


@router.post("/reject")
async def reject_order(
    id: UUID, body: ReasonRequest, actor: ClientDep, session: SessionDep
) -> OrderDetail:
    await approvals.reject_order(session, actor=actor, order_id=id, reason=body.reason)
    await session.commit()
    return await order_detail.get_order_detail(session, actor=actor, order_id=id)
