"""An order as the lab sees it, found by ID or by a code."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.codes import parse_code
from zebulab.domain.enums import Role
from zebulab.domain.order_status import (
    get_edit_refusal,
    get_publish_refusal,
    get_receive_refusal,
    get_work_status,
)
from zebulab.errors import NotFoundError
from zebulab.models.orders import Order
from zebulab.models.reports import Report
from zebulab.models.samples import Result, Sample
from zebulab.schemas.lab_orders import CodeMatch, LabOrder
from zebulab.services.lab.sample_status import count_complete_samples
from zebulab.services.order_list import select_one_order
from zebulab.services.queries import fetch_row
from zebulab.services.samples import SELECT_WORKING_SAMPLES, fetch_sample_rows

SELECT_LAB_ORDER = (
    select_one_order(Role.LAB)
    .add_columns(
        Order.notes,
        Order.amendment_reason,
        Report.id.label("report_id"),
        Report.draft_comments.label("comments"),
    )
    .join(Report, Report.order_id == Order.id)
)
SELECT_LAB_SAMPLES = SELECT_WORKING_SAMPLES.add_columns(
    select(func.count()).where(Result.sample_id == Sample.id).label("result_count")
)


async def get_lab_order(session: AsyncSession, *, order_id: UUID) -> LabOrder:
    parameters = {"order_id": order_id}
    order = await fetch_row(session, SELECT_LAB_ORDER, parameters, object_name="order")
    samples = await fetch_sample_rows(
        session, SELECT_LAB_SAMPLES, parameters, order_code=order["code"]
    )
    status = get_work_status(order["status"], order["amendment_reason"])
    return LabOrder(
        **order,
        receive_refusal=get_receive_refusal(status, order["business_name"]),
        edit_refusal=get_edit_refusal(status),
        publish_refusal=get_publish_refusal(status, [sample["status"] for sample in samples]),
        complete_sample_count=await count_complete_samples(session, order_id=order_id),
        samples=samples,
    )


async def look_up_code(session: AsyncSession, *, code: str) -> CodeMatch:
    unknown_code_error = NotFoundError("unknown_code", "Unknown code")
    parsed_code = parse_code(code)
    if parsed_code is None:
        raise unknown_code_error
    order_code, sample_index = parsed_code
    order_id = await session.scalar(
        select(Order.id).where(Order.code == order_code, Order.sample_count >= (sample_index or 1))
    )
    if order_id is None:
        raise unknown_code_error
    order = await get_lab_order(session, order_id=order_id)
    sample_id = order.samples[sample_index - 1].id if sample_index else None
    return CodeMatch(order=order, sample_id=sample_id)
