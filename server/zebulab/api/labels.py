from uuid import UUID

from fastapi import APIRouter, Response

from zebulab.api.dependencies import ActorDep, SessionDep, SettingsDep
from zebulab.api.responses import PdfResponse, build_file_response
from zebulab.services import labels

router = APIRouter(prefix="/orders/{id}/labels", tags=["orders"])


@router.get("/pdf", response_class=PdfResponse)
async def get_labels_pdf(
    id: UUID, actor: ActorDep, session: SessionDep, settings: SettingsDep
) -> Response:
    """The packing slip, followed by the sheets of tube labels."""
    file = await labels.get_labels_pdf(session, settings=settings, actor=actor, order_id=id)
    return build_file_response(file)
