"""Takes each planned order to its stage."""

from uuid import UUID, uuid4

from seed.amendments import amend_report
from seed.context import SeedContext
from seed.order_plans import OrderPlan
from seed.values import generate_value
from zebulab.clock import get_today
from zebulab.domain.enums import Flag
from zebulab.schemas.lab_orders import LabSample
from zebulab.schemas.order_submission import OrderRequest, SampleRequest
from zebulab.schemas.result_entry import ResultEntry
from zebulab.services.approvals import approve_order, reject_order
from zebulab.services.catalogue import load_analytes
from zebulab.services.lab.orders import get_lab_order
from zebulab.services.lab.publication import publish_report
from zebulab.services.lab.receiving import receive_samples
from zebulab.services.lab.report_draft import save_comments
from zebulab.services.lab.result_entry import save_results
from zebulab.services.lab.sample_status import close_sample_as_not_tested, finalise_sample
from zebulab.services.order_submission import submit_order
from zebulab.services.order_transitions import cancel_order


async def seed_orders(context: SeedContext, plans: list[OrderPlan]) -> None:
    for plan in plans:
        owner = context.farm_owners[plan.farm_name]
        with context.freeze_past_time(plan.days_ago, hour=8):
            order_id = await submit_plan(context, plan)
        with context.freeze_past_time(plan.days_ago, hour=10):
            if plan.stage == "cancelled":
                await cancel_order(context.session, actor=owner, order_id=order_id)
            elif plan.stage == "rejected":
                await reject_order(
                    context.session, actor=owner, order_id=order_id, reason=plan.reject_reason
                )
            elif plan.vet_name and plan.stage != "awaiting_approval":
                await approve_order(
                    context.session, actor=owner, order_id=order_id, share_results=plan.is_shared
                )
        if plan.stage in ("testing", "ready", "delivered"):
            await process_order(context, plan, order_id)
        if plan.amendment:
            await amend_report(context, plan.amendment, order_id)


async def submit_plan(context: SeedContext, plan: OrderPlan) -> UUID:
    request = OrderRequest(
        idempotency_key=str(uuid4()),
        farm_id=context.farms[plan.farm_name].id,
        dispatch_date=get_today(context.settings.lab_time_zone),
        notes=plan.notes,
        samples=[
            SampleRequest(
                species=plan.species,
                animal_ref=animal_ref,
                animal_id=context.animal_ids.get((plan.farm_name, animal_ref)),
                sample_type=plan.sample_type,
                analysis_codes=plan.analysis_codes,
            )
            for animal_ref in plan.animal_refs
        ],
    )
    actor = context.actors[plan.vet_name] if plan.vet_name else context.farm_owners[plan.farm_name]
    order = await submit_order(
        context.session, settings=context.settings, actor=actor, request=request
    )
    return order.id


async def process_order(context: SeedContext, plan: OrderPlan, order_id: UUID) -> None:
    session, settings, actor = context.session, context.settings, context.technician
    order = await get_lab_order(session, order_id=order_id)
    if len(order.samples) == 1:
        (sample,) = order.samples
        context.animal_ids[plan.farm_name, sample.animal_ref] = sample.animal_id
    samples = [sample for sample in order.samples if sample.index not in plan.missing_indexes]
    with context.freeze_past_time(plan.days_ago - 1, hour=9):
        sample_ids = [sample.id for sample in samples]
        await receive_samples(
            session, settings=settings, actor=actor, order_id=order_id, sample_ids=sample_ids
        )

    with context.freeze_past_time(plan.days_ago - 1, hour=14):
        if plan.stage == "testing":
            await finalise_samples(context, plan, order_id, samples[: plan.final_count])
            return
        await finalise_samples(context, plan, order_id, samples)
        for index in plan.missing_indexes:
            await close_sample_as_not_tested(
                session, actor=actor, sample_id=order.samples[index - 1].id, reason="Not in the box"
            )
        await save_comments(session, actor=actor, order_id=order_id, comments=plan.comments)

    if plan.stage == "delivered":
        with context.freeze_past_time(plan.days_ago - 2, hour=16):
            await publish_report(session, settings=settings, actor=actor, order_id=order_id)


def get_planned_flag(plan: OrderPlan, sample: LabSample) -> Flag:
    if sample.index in plan.positive_indexes:
        return Flag.POSITIVE
    return Flag.INCONCLUSIVE if sample.index in plan.inconclusive_indexes else Flag.NEGATIVE


async def finalise_samples(
    context: SeedContext, plan: OrderPlan, order_id: UUID, samples: list[LabSample]
) -> None:
    if not samples:
        return
    session, actor = context.session, context.technician
    analytes = await load_analytes(session, codes=plan.analysis_codes)
    entries = [
        ResultEntry(
            sample_id=sample.id,
            analysis_code=analysis_code,
            analyte_code=analyte.code,
            version=None,
            value=plan.values.get(analyte.code)
            or generate_value(
                context.random, analyte, sample.species, get_planned_flag(plan, sample)
            ),
        )
        for sample in samples
        for analysis_code in plan.analysis_codes
        for analyte in analytes[analysis_code]
        if analyte.is_required or analyte.code in plan.values
    ]
    await save_results(session, actor=actor, order_id=order_id, entries=entries)
    for sample in samples:
        await finalise_sample(session, actor=actor, sample_id=sample.id)
