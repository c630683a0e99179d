"""Makes the working rows of a delivered order editable. `publication` ends the amendment."""

from collections.abc import Sequence
from typing import get_type_hints
from uuid import UUID

from sqlalchemy import and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderEventType, SampleStatus
from zebulab.domain.order_status import get_amendment_refusal
from zebulab.errors import ConflictError
from zebulab.models.files import StoredFile
from zebulab.models.reports import PublishedSample, Report, ReportAttachment, ReportRevision
from zebulab.models.samples import Result, Sample, SampleColumns
from zebulab.schemas.samples import ResultDetail, SampleDetail
from zebulab.services.access import Actor
from zebulab.services.order_transitions import lock_order, record_order_event
from zebulab.services.report_changes import compare_results, load_revision_content


async def start_amendment(
    session: AsyncSession, *, actor: Actor, order_id: UUID, reason: str
) -> None:
    order = await lock_order(session, actor=actor, order_id=order_id)
    if refusal := get_amendment_refusal(order.status, order.amendment_reason):
        raise ConflictError("report_not_amendable", refusal)
    order.amendment_reason = reason
    await session.flush()
    await record_order_event(
        session,
        actor=actor,
        order_id=order_id,
        event_type=OrderEventType.AMENDMENT_STARTED,
        reason=reason,
        is_lab_only=True,
    )


async def discard_amendment(session: AsyncSession, *, actor: Actor, order_id: UUID) -> None:
    """Restore the samples, comments and attachments. Raise while a published result differs.

    A revision does not store every column of Result, so results cannot be restored from it.
    """
    order = await lock_order(session, actor=actor, order_id=order_id)
    if order.amendment_reason is None:
        raise ConflictError("no_amendment", "This report is not being amended.")
    reports = await session.scalars(
        select(Report).where(Report.order_id == order_id).execution_options(populate_existing=True)
    )
    report = reports.one()
    comments, samples = await load_revision_content(
        session, report_id=report.id, number=report.revision_number, order_code=order.code
    )
    await validate_unchanged_results(session, published_samples=samples)

    await restore_samples(session, report=report)
    await delete_unpublished_attachments(session, report=report)
    report.draft_comments = comments
    order.amendment_reason = None
    await session.flush()
    await record_order_event(
        session,
        actor=actor,
        order_id=order_id,
        event_type=OrderEventType.AMENDMENT_DISCARDED,
        is_lab_only=True,
    )


async def validate_unchanged_results(
    session: AsyncSession, *, published_samples: Sequence[SampleDetail]
) -> None:
    final_samples = [item for item in published_samples if item.status == SampleStatus.FINAL]
    working_results: dict[UUID, list[ResultDetail]] = {item.id: [] for item in final_samples}
    statement = select(*Result.__table__.columns).where(Result.sample_id.in_(working_results))
    for row in (await session.execute(statement)).mappings():
        working_results[row["sample_id"]].append(ResultDetail(**row))
    for sample in final_samples:
        for label, published, _ in compare_results(sample.results, working_results[sample.id], {}):
            raise ConflictError(
                "results_changed",
                f"{label} of S{sample.index} was published as “{published.text}” and has changed."
                " Change it back before you discard the amendment.",
            )


async def restore_samples(session: AsyncSession, *, report: Report) -> None:
    is_published_copy = and_(
        Sample.id == PublishedSample.id,
        PublishedSample.revision_id == ReportRevision.id,
        ReportRevision.report_id == report.id,
        ReportRevision.number == report.revision_number,
    )
    # An untested sample loses the results that were entered or flagged during the amendment.
    await session.execute(
        delete(Result)
        .where(
            Result.sample_id == Sample.id,
            is_published_copy,
            PublishedSample.status == SampleStatus.NOT_TESTED,
            (Result.entered_at >= ReportRevision.published_at)
            | (Sample.species != PublishedSample.species),
        )
        .execution_options(synchronize_session=False)
    )
    columns = {name: getattr(PublishedSample, name) for name in get_type_hints(SampleColumns)}
    await session.execute(
        update(Sample)
        .where(is_published_copy)
        .values(**columns, withdrawal_reason=None)
        .execution_options(synchronize_session=False)
    )


async def delete_unpublished_attachments(session: AsyncSession, *, report: Report) -> None:
    file_ids = await session.scalars(
        delete(ReportAttachment)
        .where(
            ReportAttachment.report_id == report.id,
            ReportAttachment.revision_number > report.revision_number,
        )
        .returning(ReportAttachment.file_id)
    )
    await session.execute(delete(StoredFile).where(StoredFile.id.in_(file_ids.all())))
