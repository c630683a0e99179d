"""An order as its customers see it."""

from functools import cache
from typing import get_args
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderEventType, OrderStatus, Role
from zebulab.domain.order_status import (
    get_approval_refusal,
    get_cancel_refusal,
    is_allowed_to_cancel,
)
from zebulab.models.accounts import User
from zebulab.models.orders import Order, OrderEvent
from zebulab.models.reports import Report, ReportRevision
from zebulab.schemas.orders import OrderDetail, TimelineEvent
from zebulab.services.access import Actor, has_result_access
from zebulab.services.order_list import select_one_order
from zebulab.services.queries import AnySelect, Row, fetch_row, fetch_rows
from zebulab.services.report_shares import SHAREABLE_DRAFT_STATUSES
from zebulab.services.revisions import IS_LATEST_REVISION
from zebulab.services.samples import (
    SELECT_PUBLISHED_SAMPLES,
    SELECT_WORKING_SAMPLES,
    attach_final_results,
    fetch_sample_rows,
)

TIMELINE_EVENT_TYPES = get_args(TimelineEvent.model_fields["type"].annotation)
SELECT_TIMELINE = (
    select(
        OrderEvent.type,
        User.display_name.label("actor_name"),
        OrderEvent.reason,
        OrderEvent.created_at,
    )
    .join(User)
    .where(OrderEvent.order_id == bindparam("order_id"), OrderEvent.type.in_(TIMELINE_EVENT_TYPES))
    .order_by(OrderEvent.id)
)


@cache
def select_order_detail(role: Role) -> AnySelect:
    return (
        select_one_order(role)
        .add_columns(
            Order.notes,
            Order.updated_at,
            Order.created_by,
            Report.id.label("report_id"),
            ReportRevision.id.label("revision_id"),
            has_result_access(role).label("has_result_access"),
        )
        .join(Report, Report.order_id == Order.id)
        .outerjoin(ReportRevision, IS_LATEST_REVISION)
    )


async def get_order_detail(session: AsyncSession, *, actor: Actor, order_id: UUID) -> OrderDetail:
    parameters = {"viewer_id": actor.id, "order_id": order_id}
    order = await fetch_row(
        session, select_order_detail(actor.role), parameters, object_name="order"
    )
    is_shareable_draft = order["status"] in SHAREABLE_DRAFT_STATUSES and not order["revision_id"]
    if actor.role == Role.CLIENT and is_shareable_draft:
        order["draft_report_id"] = order["report_id"]
    else:
        order["draft_report_id"] = None
    if not (order["revision_id"] and order["has_result_access"]):
        order["report_id"] = None
    is_allowed = is_allowed_to_cancel(actor.role, is_creator=order["created_by"] == actor.id)
    return OrderDetail(
        **order,
        can_cancel=is_allowed and get_cancel_refusal(order["status"]) is None,
        can_approve=actor.role == Role.CLIENT and get_approval_refusal(order["status"]) is None,
        timeline=await load_timeline(session, order),
        samples=await load_samples(session, order),
    )


async def load_timeline(session: AsyncSession, order: Row) -> list[Row]:
    events = await fetch_rows(session, SELECT_TIMELINE, {"order_id": order["id"]})
    # An undone receipt leaves its "started" event behind. Only the last one can still hold.
    starts = [event for event in events if event["type"] == OrderEventType.STARTED]
    has_started = order["status"] in (OrderStatus.IN_PROGRESS, OrderStatus.DELIVERED)
    undone_starts = starts[:-1] if has_started else starts
    return [event for event in events if all(event is not start for start in undone_starts)]


async def load_samples(session: AsyncSession, order: Row) -> list[Row]:
    if order["revision_id"]:
        parameters = {"revision_id": order["revision_id"]}
        return await fetch_sample_rows(
            session, SELECT_PUBLISHED_SAMPLES, parameters, order_code=order["code"]
        )

    samples = await fetch_sample_rows(
        session, SELECT_WORKING_SAMPLES, {"order_id": order["id"]}, order_code=order["code"]
    )
    is_in_progress = order["status"] == OrderStatus.IN_PROGRESS
    if is_in_progress and order["is_joint"] and order["has_result_access"]:
        await attach_final_results(session, samples, order_id=order["id"], is_provisional=True)
        return samples
    return [{**sample, "withdrawal_reason": None} for sample in samples]
