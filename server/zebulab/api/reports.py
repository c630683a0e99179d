from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from zebulab.api.dependencies import ActorDep, SessionDep
from zebulab.api.responses import PdfResponse, build_file_response
from zebulab.schemas.common import Page
from zebulab.schemas.reports import ReportDetail, ReportQuery, ReportSummary
from zebulab.services import reports

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
async def list_reports(
    query: Annotated[ReportQuery, Query()], actor: ActorDep, session: SessionDep
) -> Page[ReportSummary]:
    return await reports.list_reports(session, actor=actor, query=query)


@router.get("/{id}")
async def get_report(id: UUID, actor: ActorDep, session: SessionDep) -> ReportDetail:
    return await reports.get_report(session, actor=actor, report_id=id)


@router.get("/{id}/pdf", response_class=PdfResponse)
async def get_report_pdf(id: UUID, actor: ActorDep, session: SessionDep) -> Response:
    return build_file_response(await reports.get_report_pdf(session, actor=actor, report_id=id))
