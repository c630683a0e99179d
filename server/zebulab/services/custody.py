"""The chain of custody of one sample, read from its order's events."""

from uuid import UUID

from sqlalchemy import any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderEventType, Role
from zebulab.models.accounts import User
from zebulab.models.orders import OrderEvent
from zebulab.schemas.custody import CustodySheet
from zebulab.services.access import Actor
from zebulab.services.order_detail import select_order_detail
from zebulab.services.queries import Row, build_not_found_error, fetch_row, fetch_rows
from zebulab.services.samples import (
    SELECT_PUBLISHED_SAMPLES,
    SELECT_WORKING_SAMPLES,
    fetch_sample_rows,
)

# The order shows these reasons to all of its readers. Any other reason can quote a result.
PUBLIC_REASON_TYPES = (
    OrderEventType.REJECTED,
    OrderEventType.CANCELLED,
    OrderEventType.SAMPLE_NOT_TESTED,
)
SELECT_SAMPLE_EVENTS = (
    select(
        OrderEvent.type,
        OrderEvent.actor_id,
        User.display_name.label("actor_name"),
        User.role.label("actor_role"),
        OrderEvent.reason,
        OrderEvent.created_at,
    )
    .join(User)
    .where(
        OrderEvent.order_id == bindparam("order_id"),
        # STARTED duplicates the receipt of the first sample.
        OrderEvent.type != OrderEventType.STARTED,
        or_(
            func.cardinality(OrderEvent.sample_indexes) == 0,
            bindparam("sample_index") == any_(OrderEvent.sample_indexes),
        ),
    )
    .order_by(OrderEvent.id)
)


def remove_unpublished_amendments(events: list[Row]) -> list[Row]:
    """Drop all events of each amendment that is still open or was discarded."""
    visible_events: list[Row] = []
    amendment_events: list[Row] = []
    for event in events:
        if event["type"] == OrderEventType.AMENDMENT_DISCARDED:
            amendment_events = []
        elif event["type"] == OrderEventType.PUBLISHED:
            visible_events += [*amendment_events, event]
            amendment_events = []
        elif amendment_events or event["type"] == OrderEventType.AMENDMENT_STARTED:
            amendment_events.append(event)
        else:
            visible_events.append(event)
    return visible_events


def redact_reasons(events: list[Row]) -> list[Row]:
    return [
        event if event["type"] in PUBLIC_REASON_TYPES else {**event, "reason": None}
        for event in events
    ]


def collapse_result_entries(events: list[Row]) -> list[Row]:
    """Merge consecutive RESULTS_ENTERED events of one actor."""
    rows: list[Row] = []
    for event in events:
        if (
            rows
            and rows[-1]["type"] == event["type"] == OrderEventType.RESULTS_ENTERED
            and rows[-1]["actor_id"] == event["actor_id"]
        ):
            rows[-1]["entry_count"] += 1
        else:
            rows.append({**event, "entry_count": 1})
        rows[-1]["last_entry_at"] = event["created_at"]
    return rows


async def get_custody_sheet(
    session: AsyncSession, *, actor: Actor, order_id: UUID, sample_index: int
) -> CustodySheet:
    parameters = {"viewer_id": actor.id, "order_id": order_id, "sample_index": sample_index}
    order = await fetch_row(
        session, select_order_detail(actor.role), parameters, object_name="order"
    )
    is_customer = actor.role != Role.LAB
    is_published = order["revision_id"] is not None
    samples = await fetch_sample_rows(
        session,
        SELECT_PUBLISHED_SAMPLES if is_customer and is_published else SELECT_WORKING_SAMPLES,
        {"order_id": order_id, "revision_id": order["revision_id"]},
        order_code=order["code"],
    )
    if sample_index > len(samples):
        raise build_not_found_error("sample")

    events = await fetch_rows(session, SELECT_SAMPLE_EVENTS, parameters)
    if is_customer:
        events = remove_unpublished_amendments(events)
        # Before publication, only a joint order has results that customers may see.
        if not (order["has_result_access"] and (is_published or order["is_joint"])):
            events = redact_reasons(events)
    return CustodySheet(
        sample=samples[sample_index - 1], samples=samples, events=collapse_result_entries(events)
    )
