from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zebulab.api.dependencies import LabDep, SessionDep, SettingsDep
from zebulab.domain.fields import MultiLine
from zebulab.schemas.lab_orders import CodeMatch, LabOrder, Receipt, SampleSelection
from zebulab.schemas.sample_correction import SampleCorrection
from zebulab.services.lab import orders, receipt_undo, receiving, sample_correction

router = APIRouter()


@router.get("/lookup")
async def look_up_code(
    code: Annotated[str, Query(max_length=500), MultiLine], session: SessionDep
) -> CodeMatch:
    """Finds an order code or a sample code. It receives nothing."""
    return await orders.look_up_code(session, code=code)


@router.post("/orders/{id}/receive")
async def receive_samples(
    id: UUID, body: SampleSelection, actor: LabDep, session: SessionDep, settings: SettingsDep
) -> Receipt:
    received_sample_ids = await receiving.receive_samples(
        session, settings=settings, actor=actor, order_id=id, sample_ids=body.sample_ids
    )
    await session.commit()
    order = await orders.get_lab_order(session, order_id=id)
    return Receipt(order=order, received_sample_ids=received_sample_ids)


@router.post("/orders/{id}/undo-receipt")
async def undo_receipt(
    id: UUID, body: SampleSelection, actor: LabDep, session: SessionDep, settings: SettingsDep
) -> LabOrder:
    await receipt_undo.undo_receipt(
        session, settings=settings, actor=actor, order_id=id, sample_ids=body.sample_ids
    )
    await session.commit()
    return await orders.get_lab_order(session, order_id=id)


@router.post("/samples/{id}/correct")
async def correct_sample(
    id: UUID, body: SampleCorrection, actor: LabDep, session: SessionDep
) -> LabOrder:
    order_id = await sample_correction.correct_sample(
        session, actor=actor, sample_id=id, correction=body
    )
    await session.commit()
    return await orders.get_lab_order(session, order_id=order_id)
