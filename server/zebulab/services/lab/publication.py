"""Publishes a report: copies the working rows into an immutable revision with its PDF."""

from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderEventType, OrderStatus, ReportStatus
from zebulab.domain.order_status import get_publish_refusal
from zebulab.errors import ConflictError
from zebulab.models.files import StoredFile
from zebulab.models.reports import PublishedSample, Report, ReportRevision
from zebulab.schemas.files import FileDownload
from zebulab.schemas.reports import ReportDetail
from zebulab.services.access import Actor
from zebulab.services.lab.report_draft import build_draft_report, render_report_pdf
from zebulab.services.order_notifications import notify_report_available
from zebulab.services.order_transitions import change_order_status, lock_order
from zebulab.services.queries import build_bulk_insert
from zebulab.services.report_shares import insert_auto_shares, publish_shares
from zebulab.services.search_index import index_order
from zebulab.settings import Settings


async def publish_report(
    session: AsyncSession, *, settings: Settings, actor: Actor, order_id: UUID
) -> None:
    order = await lock_order(session, actor=actor, order_id=order_id)
    report = await build_draft_report(session, actor=actor, order_id=order_id)
    if refusal := get_publish_refusal(order.work_status, (item.status for item in report.samples)):
        raise ConflictError("report_not_publishable", refusal)
    if order.amendment_reason is not None and not report.changes:
        raise ConflictError("amendment_empty", "Nothing differs from the published report.")

    report.status = ReportStatus.PUBLISHED
    await insert_revision(session, actor, report, await render_report_pdf(settings, report))
    report_row = await session.get_one(Report, report.id, populate_existing=True)
    # Only the first publication auto-shares: a later one must not undo the client's choices.
    if report_row.status == ReportStatus.DRAFT:
        await insert_auto_shares(session, report=report_row)
    report_row.status = report.status
    report_row.revision_number = report.revision_number
    report_row.published_at = report.published_at
    await notify_report_available(
        session,
        report=report_row,
        vet_user_ids=await publish_shares(session, report=report_row),
        includes_client=True,
    )
    if order.amendment_reason is not None:
        order.amendment_reason = None
        await index_order(session, order_id=order_id)
    await change_order_status(
        session,
        actor=actor,
        order=order,
        status=OrderStatus.DELIVERED,
        event_type=OrderEventType.PUBLISHED,
    )


async def insert_revision(
    session: AsyncSession, actor: Actor, report: ReportDetail, pdf: FileDownload
) -> None:
    pdf_key, revision_id = uuid4(), uuid4()
    await session.execute(
        insert(StoredFile).values(id=pdf_key, media_type=pdf.media_type, content=pdf.content)
    )
    await session.execute(
        insert(ReportRevision).values(
            id=revision_id,
            report_id=report.id,
            number=report.revision_number,
            amendment_reason=report.amendment_reason,
            comments=report.comments,
            headline=report.headline,
            herd_summaries=report.herd_summaries,
            pdf_key=pdf_key,
            published_by=actor.id,
            published_at=report.published_at,
        )
    )
    rows = [{**dict(sample), "revision_id": revision_id} for sample in report.samples]
    await session.execute(build_bulk_insert(PublishedSample), {"rows": rows})
