from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zebulab.api.dependencies import ActorDep, CustomerDep, SessionDep, SettingsDep
from zebulab.schemas.common import Page
from zebulab.schemas.order_submission import DispatchOptions, OrderRequest, SubmittedOrder
from zebulab.schemas.orders import OrderDetail, OrderQuery, OrderSummary
from zebulab.services import (
    order_detail,
    order_list,
    order_submission,
    order_transitions,
    order_validation,
)

router = APIRouter(tags=["orders"])


@router.get("/dispatch-options")
async def get_dispatch_options(_actor: CustomerDep, settings: SettingsDep) -> DispatchOptions:
    return order_validation.get_dispatch_options(settings)


@router.get("/orders")
async def list_orders(
    query: Annotated[OrderQuery, Query()], actor: ActorDep, session: SessionDep
) -> Page[OrderSummary]:
    return await order_list.list_orders(session, actor=actor, query=query)


@router.post("/orders", status_code=201)
async def submit_order(
    body: OrderRequest, actor: CustomerDep, session: SessionDep, settings: SettingsDep
) -> SubmittedOrder:
    order = await order_submission.submit_order(
        session, settings=settings, actor=actor, request=body
    )
    await session.commit()
    return order


@router.get("/orders/{id}")
async def get_order(id: UUID, actor: ActorDep, session: SessionDep) -> OrderDetail:
    return await order_detail.get_order_detail(session, actor=actor, order_id=id)


@router.post("/orders/{id}/cancel")
async def cancel_order(id: UUID, actor: CustomerDep, session: SessionDep) -> OrderDetail:
    await order_transitions.cancel_order(session, actor=actor, order_id=id)
    await session.commit()
    return await order_detail.get_order_detail(session, actor=actor, order_id=id)
