"""Any published revision of a report, under the access rule of the report."""

from functools import cache
from uuid import UUID

from sqlalchemy import and_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import Role
from zebulab.models.files import StoredFile
from zebulab.models.orders import Order
from zebulab.models.reports import Report, ReportRevision
from zebulab.schemas.files import FileDownload
from zebulab.services.access import Actor, select_visible_reports
from zebulab.services.queries import AnySelect, fetch_row

IS_REQUESTED_REVISION = and_(
    ReportRevision.report_id == Report.id, ReportRevision.number == bindparam("revision_number")
)


@cache
def select_revision_pdf(role: Role) -> AnySelect:
    return (
        select_visible_reports(role, Order.code, StoredFile.media_type, StoredFile.content)
        .join(Order, Order.id == Report.order_id)
        .join(ReportRevision, IS_REQUESTED_REVISION)
        .join(StoredFile, StoredFile.id == ReportRevision.pdf_key)
        .where(Report.id == bindparam("report_id"))
    )


async def get_revision_pdf(
    session: AsyncSession, *, actor: Actor, report_id: UUID, revision_number: int
) -> FileDownload:
    parameters = {"viewer_id": actor.id, "report_id": report_id, "revision_number": revision_number}
    statement = select_revision_pdf(actor.role)
    row = await fetch_row(session, statement, parameters, object_name="report")
    file_name = f"{row['code']}-revision-{revision_number}.pdf"
    return FileDownload(file_name, row["media_type"], row["content"])
