"""Files attached to a report, as their readers see them."""

from functools import cache
from uuid import UUID

from sqlalchemy import SQLColumnExpression, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import Role
from zebulab.models.files import StoredFile
from zebulab.models.reports import Report, ReportAttachment, ReportRevision
from zebulab.schemas.attachments import Attachment
from zebulab.schemas.files import FileDownload
from zebulab.services.access import Actor, has_result_access
from zebulab.services.queries import AnySelect, fetch_row, fetch_rows

ATTACHMENT_COLUMNS = (
    ReportAttachment.id,
    ReportAttachment.file_name,
    StoredFile.media_type,
    ReportAttachment.byte_count,
    ReportAttachment.revision_number,
)


def select_attachments(
    report_id: SQLColumnExpression[UUID], revision_number: SQLColumnExpression[int]
) -> AnySelect:
    return (
        select(*ATTACHMENT_COLUMNS)
        .join_from(ReportAttachment, StoredFile, StoredFile.id == ReportAttachment.file_id)
        .where(
            ReportAttachment.report_id == report_id,
            ReportAttachment.revision_number <= revision_number,
        )
        .order_by(ReportAttachment.created_at, ReportAttachment.id)
    )


SELECT_ATTACHMENTS = select_attachments(bindparam("report_id"), bindparam("revision_number"))
ATTACHMENT_OBJECT = func.jsonb_build_object(
    *(argument for column in ATTACHMENT_COLUMNS for argument in (column.key, column))
)
# The files of the enclosing statement's ReportRevision, as an array of JSON objects.
REVISION_ATTACHMENTS = func.array(
    select_attachments(ReportRevision.report_id, ReportRevision.number)
    .with_only_columns(ATTACHMENT_OBJECT)
    .correlate(ReportRevision)
    .scalar_subquery()
)


@cache
def select_attachment_file(role: Role) -> AnySelect:
    statement = (
        select(ReportAttachment.file_name, StoredFile.media_type, StoredFile.content)
        .select_from(ReportAttachment)
        .join(Report, Report.id == ReportAttachment.report_id)
        .join(StoredFile, StoredFile.id == ReportAttachment.file_id)
        .where(ReportAttachment.id == bindparam("attachment_id"), has_result_access(role))
    )
    if role == Role.LAB:
        return statement
    return statement.where(ReportAttachment.revision_number <= Report.revision_number)


async def list_attachments(
    session: AsyncSession, *, report_id: UUID, revision_number: int
) -> list[Attachment]:
    """Return the files of a revision. The caller has checked access to that revision."""
    parameters = {"report_id": report_id, "revision_number": revision_number}
    return [Attachment(**row) for row in await fetch_rows(session, SELECT_ATTACHMENTS, parameters)]


async def get_attachment_file(
    session: AsyncSession, *, actor: Actor, attachment_id: UUID
) -> FileDownload:
    parameters = {"viewer_id": actor.id, "attachment_id": attachment_id}
    statement = select_attachment_file(actor.role)
    return FileDownload(**await fetch_row(session, statement, parameters, object_name="file"))
