from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from zebulab.api.dependencies import ActorDep, SessionDep
from zebulab.api.responses import PdfResponse, build_file_response
from zebulab.schemas.reports import ReportDetail
from zebulab.services import reports

router = APIRouter(prefix="/reports/{id}/revisions/{number}", tags=["reports"])

RevisionNumber = Annotated[int, Path(ge=1, le=10_000)]


@router.get("")
async def get_revision(
    id: UUID, number: RevisionNumber, actor: ActorDep, session: SessionDep
) -> ReportDetail:
    return await reports.get_report(session, actor=actor, report_id=id, revision_number=number)


@router.get("/pdf", response_class=PdfResponse)
async def get_revision_pdf(
    id: UUID, number: RevisionNumber, actor: ActorDep, session: SessionDep
) -> Response:
    pdf = await reports.get_report_pdf(session, actor=actor, report_id=id, revision_number=number)
    return build_file_response(pdf)
