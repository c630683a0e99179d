from uuid import UUID

from fastapi import APIRouter, Response

from zebulab.adapters.images import JPEG_MEDIA_TYPE
from zebulab.api.dependencies import ActorDep, SessionDep
from zebulab.api.responses import PdfResponse, build_file_response
from zebulab.services import attachments

router = APIRouter(prefix="/attachments", tags=["reports"])


@router.get(
    "/{id}", response_class=PdfResponse, responses={200: {"content": {JPEG_MEDIA_TYPE: {}}}}
)
async def get_attachment_file(id: UUID, actor: ActorDep, session: SessionDep) -> Response:
    file = await attachments.get_attachment_file(session, actor=actor, attachment_id=id)
    return build_file_response(file)
