from uuid import UUID

from fastapi import APIRouter, Response

from zebulab.api.dependencies import LabDep, SessionDep, SettingsDep
from zebulab.api.responses import PdfResponse, build_file_response
from zebulab.schemas.lab_orders import CommentsRequest, LabOrder
from zebulab.schemas.reports import ReportDetail
from zebulab.services.lab import orders, publication, report_draft

router = APIRouter(prefix="/orders/{id}")


@router.put("/comments", status_code=204)
async def save_comments(
    id: UUID, body: CommentsRequest, actor: LabDep, session: SessionDep
) -> None:
    await report_draft.save_comments(session, actor=actor, order_id=id, comments=body.comments)
    await session.commit()


@router.get("/preview")
async def preview_report(id: UUID, actor: LabDep, session: SessionDep) -> ReportDetail:
    return await report_draft.build_draft_report(session, actor=actor, order_id=id)


@router.get("/preview/pdf", response_class=PdfResponse)
async def preview_report_pdf(
    id: UUID, actor: LabDep, session: SessionDep, settings: SettingsDep
) -> Response:
    report = await report_draft.build_draft_report(session, actor=actor, order_id=id)
    return build_file_response(await report_draft.render_report_pdf(settings, report))


@router.post("/publish")
async def publish_report(
    id: UUID, actor: LabDep, session: SessionDep, settings: SettingsDep
) -> LabOrder:
    await publication.publish_report(session, settings=settings, actor=actor, order_id=id)
    await session.commit()
    return await orders.get_lab_order(session, order_id=id)
