from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.adapters.results_csv import render_results_csv
from zebulab.schemas.files import FileDownload
from zebulab.services.access import Actor
from zebulab.services.reports import get_report
from zebulab.settings import Settings

CSV_MEDIA_TYPE = "text/csv"


async def export_report_csv(
    session: AsyncSession, *, settings: Settings, actor: Actor, report_id: UUID
) -> FileDownload:
    report = await get_report(session, actor=actor, report_id=report_id)
    content = render_results_csv(report, settings.lab_time_zone)
    return FileDownload(f"{report.order_code}.csv", CSV_MEDIA_TYPE, content)
