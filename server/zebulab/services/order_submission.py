"""Creates an order, once per idempotency key."""

from hashlib import sha256
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_today
from zebulab.domain.codes import format_sample_code
from zebulab.domain.enums import OrderEventType, OrderStatus, SampleStatus
from zebulab.domain.order_status import get_initial_status
from zebulab.errors import ConflictError
from zebulab.models.orders import Order
from zebulab.models.reports import Report
from zebulab.models.samples import Sample
from zebulab.schemas.order_submission import OrderRequest, SubmittedOrder
from zebulab.services.access import Actor
from zebulab.services.accounts import lock_active_user
from zebulab.services.animal_identity import assign_animal_ids
from zebulab.services.catalogue import load_analyses
from zebulab.services.order_notifications import notify_approval_needed
from zebulab.services.order_transitions import record_order_event
from zebulab.services.order_validation import authorise_farm, validate_order
from zebulab.services.queries import Row, build_bulk_insert, fetch_rows, get_table
from zebulab.services.search_index import index_order
from zebulab.settings import Settings

RETURNED_COLUMNS = (Order.id, Order.code, Order.status, Order.request_hash)
SELECT_SUBMITTED_ORDER = select(*RETURNED_COLUMNS).where(
    Order.created_by == bindparam("created_by"),
    Order.idempotency_key == bindparam("idempotency_key"),
)
INSERT_ORDER = (
    insert(get_table(Order))
    .on_conflict_do_nothing(index_elements=[Order.created_by, Order.idempotency_key])
    .returning(*RETURNED_COLUMNS)
)
INSERT_REPORT = insert(get_table(Report))


async def submit_order(
    session: AsyncSession, *, settings: Settings, actor: Actor, request: OrderRequest
) -> SubmittedOrder:
    await lock_active_user(session, user_id=actor.id, is_shared=True)
    business_id = await authorise_farm(session, actor=actor, farm_id=request.farm_id)
    request_hash = sha256(request.model_dump_json().encode()).digest()
    order = (
        # A retry skips validation: the date or the catalogue may have changed since.
        await find_submitted_order(session, actor, request)
        or await create_order(session, settings, actor, request, business_id, request_hash)
        # A concurrent request with the same key committed first.
        or await find_submitted_order(session, actor, request)
    )
    assert order is not None
    if order["request_hash"] != request_hash:
        raise ConflictError(
            "order_already_submitted", f"This order was already sent as {order['code']}."
        )
    samples = [
        {"code": format_sample_code(order["code"], index), "animalRef": sample.animal_ref}
        for index, sample in enumerate(request.samples, start=1)
    ]
    return SubmittedOrder(**order, is_joint=len(samples) > 1, samples=samples)


async def find_submitted_order(
    session: AsyncSession, actor: Actor, request: OrderRequest
) -> Row | None:
    parameters = {"created_by": actor.id, "idempotency_key": request.idempotency_key}
    rows = await fetch_rows(session, SELECT_SUBMITTED_ORDER, parameters)
    return rows[0] if rows else None


async def create_order(
    session: AsyncSession,
    settings: Settings,
    actor: Actor,
    request: OrderRequest,
    business_id: UUID,
    request_hash: bytes,
) -> Row | None:
    """Insert the order with its samples and draft report. Return None when the key is taken."""
    codes = dict.fromkeys(code for sample in request.samples for code in sample.analysis_codes)
    analyses = await load_analyses(session, codes=codes)
    validate_order(settings, request, analyses)

    order_id = uuid4()
    ownership = {"business_id": business_id, "farm_id": request.farm_id}
    order_values = {
        **ownership,
        "id": order_id,
        "code_prefix": f"{settings.order_code_prefix}-{get_today(settings.lab_time_zone).year}",
        "created_by": actor.id,
        "created_by_role": actor.role,
        "idempotency_key": request.idempotency_key,
        "request_hash": request_hash,
        "status": get_initial_status(actor.role),
        "dispatch_date": request.dispatch_date,
        "due_date": request.dispatch_date,
        "notes": request.notes,
        "sample_count": len(request.samples),
        "analyses": [{"code": code, "name": analyses[code].name} for code in codes],
        "turnaround_days": max(analysis.turnaround_days for analysis in analyses.values()),
    }
    rows = await fetch_rows(session, INSERT_ORDER, order_values)
    if not rows:
        return None

    await insert_samples(session, order_id, request)
    await index_order(session, order_id=order_id)
    await session.execute(INSERT_REPORT, {**ownership, "order_id": order_id})
    await record_order_event(
        session, actor=actor, order_id=order_id, event_type=OrderEventType.CREATED
    )
    if rows[0]["status"] == OrderStatus.AWAITING_APPROVAL:
        await notify_approval_needed(session, order_id=order_id, business_id=business_id)
    return rows[0]


async def insert_samples(session: AsyncSession, order_id: UUID, request: OrderRequest) -> None:
    animal_ids = await assign_animal_ids(session, farm_id=request.farm_id, samples=request.samples)
    rows = [
        {
            "id": uuid4(),
            "order_id": order_id,
            "index": index,
            "species": sample.species,
            "animal_ref": sample.animal_ref,
            "animal_id": animal_id,
            "sample_type": sample.sample_type,
            "analysis_codes": list(dict.fromkeys(sample.analysis_codes)),
            "status": SampleStatus.EXPECTED,
        }
        for index, (sample, animal_id) in enumerate(
            zip(request.samples, animal_ids, strict=True), 1
        )
    ]
    await session.execute(build_bulk_insert(Sample), {"rows": rows})
