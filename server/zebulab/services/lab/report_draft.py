"""The report that publishing would produce from the lab's working rows."""

from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.adapters.pdf.report import build_report_pdf
from zebulab.adapters.render_pool import run_in_render_pool
from zebulab.clock import get_now
from zebulab.domain.enums import ReportStatus
from zebulab.models.orders import Order
from zebulab.models.reports import Report
from zebulab.schemas.files import PDF_MEDIA_TYPE, FileDownload
from zebulab.schemas.reports import ReportDetail
from zebulab.schemas.samples import SampleDetail
from zebulab.services.access import Actor
from zebulab.services.attachments import list_attachments
from zebulab.services.headlines import build_headline
from zebulab.services.lab.herd_summaries import compute_herd_summaries
from zebulab.services.lab.locking import lock_editable_order
from zebulab.services.queries import fetch_row
from zebulab.services.report_changes import attach_changes
from zebulab.services.reports import add_customer_columns, add_order_columns
from zebulab.services.samples import SELECT_WORKING_SAMPLES, attach_final_results, fetch_sample_rows
from zebulab.settings import Settings

SELECT_DRAFT = add_customer_columns(
    add_order_columns(
        select(
            (Report.revision_number + 1).label("revision_number"),
            Report.draft_comments.label("comments"),
            Order.amendment_reason,
        ).select_from(Report)
    )
).where(Report.order_id == bindparam("order_id"))


async def build_draft_report(
    session: AsyncSession, *, actor: Actor, order_id: UUID
) -> ReportDetail:
    parameters = {"order_id": order_id}
    report = await fetch_row(session, SELECT_DRAFT, parameters, object_name="order")
    rows = await fetch_sample_rows(
        session, SELECT_WORKING_SAMPLES, parameters, order_code=report["order_code"]
    )
    await attach_final_results(session, rows, order_id=order_id, is_provisional=False)
    samples = [SampleDetail(**row) for row in rows]
    attachments = await list_attachments(
        session, report_id=report["id"], revision_number=report["revision_number"]
    )
    draft = ReportDetail(
        **report,
        status=ReportStatus.DRAFT,
        headline=build_headline(samples),
        herd_summaries=await compute_herd_summaries(session, order_id=order_id, samples=samples),
        published_at=get_now(),
        published_by_name=actor.display_name,
        samples=samples,
        attachments=attachments,
    )
    await attach_changes(session, draft)
    return draft


async def render_report_pdf(settings: Settings, report: ReportDetail) -> FileDownload:
    content = await run_in_render_pool(
        build_report_pdf,
        report,
        lab_name=settings.lab_name,
        lab_address=settings.lab_address,
        time_zone=settings.lab_time_zone,
    )
    return FileDownload(f"{report.order_code}.pdf", PDF_MEDIA_TYPE, content)


async def save_comments(
    session: AsyncSession, *, actor: Actor, order_id: UUID, comments: str
) -> None:
    await lock_editable_order(session, actor=actor, order_id=order_id)
    await session.execute(
        update(Report).where(Report.order_id == order_id).values(draft_comments=comments)
    )
