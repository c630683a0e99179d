"""Adds files to, and removes them from, the next revision of a report."""

from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.adapters.images import JPEG_MEDIA_TYPE
from zebulab.domain.file_names import build_file_name
from zebulab.errors import ConflictError
from zebulab.models.files import StoredFile
from zebulab.models.reports import Report, ReportAttachment
from zebulab.schemas.attachments import Attachment
from zebulab.schemas.files import PDF_MEDIA_TYPE, FileDownload, FileUpload
from zebulab.services.access import Actor
from zebulab.services.lab.images import convert_uploaded_image
from zebulab.services.lab.locking import lock_editable_order
from zebulab.services.queries import fetch_row

MAX_ATTACHMENT_COUNT = 10
# An A4 page at about 250 dpi.
MAX_IMAGE_EDGE = 3000
# PDF readers accept the header anywhere within this many leading bytes.
PDF_HEADER_SEARCH_BYTES = 1024
UNREADABLE_FILE_MESSAGE = "This file could not be read. Choose a PDF, or a JPEG, PNG or WebP image."


def is_pdf(content: bytes) -> bool:
    return b"%PDF-" in content[:PDF_HEADER_SEARCH_BYTES] and b"%%EOF" in content


async def prepare_file(upload: FileUpload) -> FileDownload:
    """The content decides the type. A PDF keeps its bytes, which may carry a signature."""
    if is_pdf(upload.content):
        file_name = build_file_name(upload.file_name, extension="pdf")
        return FileDownload(file_name, PDF_MEDIA_TYPE, upload.content)
    content = await convert_uploaded_image(
        upload.content, max_edge=MAX_IMAGE_EDGE, unreadable_message=UNREADABLE_FILE_MESSAGE
    )
    file_name = build_file_name(upload.file_name, extension="jpg")
    return FileDownload(file_name, JPEG_MEDIA_TYPE, content)


async def add_attachment(
    session: AsyncSession, *, actor: Actor, order_id: UUID, upload: FileUpload
) -> Attachment:
    file = await prepare_file(upload)
    await lock_editable_order(session, actor=actor, order_id=order_id)
    attachment_count = select(func.count()).where(ReportAttachment.report_id == Report.id)
    statement = select(
        Report.id, Report.revision_number, attachment_count.label("attachment_count")
    ).where(Report.order_id == order_id)
    report = await fetch_row(session, statement, {}, object_name="order")
    if report["attachment_count"] >= MAX_ATTACHMENT_COUNT:
        raise ConflictError(
            "too_many_attachments", f"A report can have up to {MAX_ATTACHMENT_COUNT} attachments."
        )

    file_id = uuid4()
    await session.execute(
        insert(StoredFile).values(id=file_id, media_type=file.media_type, content=file.content)
    )
    values = {
        "id": uuid4(),
        "file_name": file.file_name,
        "byte_count": len(file.content),
        "revision_number": report["revision_number"] + 1,
    }
    await session.execute(
        insert(ReportAttachment).values(
            **values, report_id=report["id"], file_id=file_id, created_by=actor.id
        )
    )
    return Attachment(**values, media_type=file.media_type)


async def remove_attachment(session: AsyncSession, *, actor: Actor, attachment_id: UUID) -> None:
    statement = (
        select(
            Report.order_id,
            ReportAttachment.file_id,
            (ReportAttachment.revision_number <= Report.revision_number).label("is_published"),
        )
        .select_from(ReportAttachment)
        .join(Report, Report.id == ReportAttachment.report_id)
        .where(ReportAttachment.id == attachment_id)
    )
    attachment = await fetch_row(session, statement, {}, object_name="file")
    await lock_editable_order(session, actor=actor, order_id=attachment["order_id"])
    # A publication or another removal may have committed before the lock was granted.
    attachment = await fetch_row(session, statement, {}, object_name="file")
    if attachment["is_published"]:
        raise ConflictError(
            "attachment_published", "This file is part of a published report and stays with it."
        )
    await session.execute(delete(ReportAttachment).where(ReportAttachment.id == attachment_id))
    await session.execute(delete(StoredFile).where(StoredFile.id == attachment["file_id"]))
