"""Corrects one value of a published report."""

from uuid import UUID

from seed.context import SeedContext
from seed.order_plans import AmendmentPlan
from zebulab.schemas.result_entry import ResultEntry
from zebulab.services.lab.amendments import start_amendment
from zebulab.services.lab.orders import get_lab_order
from zebulab.services.lab.publication import publish_report
from zebulab.services.lab.result_entry import save_results
from zebulab.services.lab.sample_sheet import get_sample_sheet
from zebulab.services.lab.sample_status import finalise_sample, reopen_sample


async def amend_report(context: SeedContext, plan: AmendmentPlan, order_id: UUID) -> None:
    session, actor = context.session, context.technician
    sample_id = (await get_lab_order(session, order_id=order_id)).samples[0].id
    with context.freeze_past_time(plan.days_ago, hour=9):
        await start_amendment(session, actor=actor, order_id=order_id, reason=plan.reason)
        await reopen_sample(session, actor=actor, sample_id=sample_id, reason=plan.reason)

    with context.freeze_past_time(plan.days_ago, hour=10):
        sheet = await get_sample_sheet(session, sample_id=sample_id)
        entries = [
            ResultEntry(
                sample_id=sample_id,
                analysis_code=field.analysis_code,
                analyte_code=field.analyte_code,
                version=field.result.version,
                value=plan.values[field.analyte_code],
            )
            for field in sheet.fields
            if field.result and field.analyte_code in plan.values
        ]
        await save_results(session, actor=actor, order_id=order_id, entries=entries)
        await finalise_sample(session, actor=actor, sample_id=sample_id)

    with context.freeze_past_time(plan.days_ago, hour=11):
        await publish_report(session, settings=context.settings, actor=actor, order_id=order_id)
