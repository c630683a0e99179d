from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import LabDep, SessionDep
from zebulab.api.uploads import MAX_UPLOAD_BYTES, UPLOAD_OPENAPI, UploadDep
from zebulab.schemas.attachments import Attachment
from zebulab.services.lab import attachments

router = APIRouter()


@router.post(
    "/orders/{id}/attachments",
    status_code=201,
    max_body_size=MAX_UPLOAD_BYTES,
    openapi_extra=UPLOAD_OPENAPI,
)
async def add_attachment(
    id: UUID, upload: UploadDep, actor: LabDep, session: SessionDep
) -> Attachment:
    attachment = await attachments.add_attachment(session, actor=actor, order_id=id, upload=upload)
    await session.commit()
    return attachment


@router.delete("/attachments/{id}", status_code=204)
async def remove_attachment(id: UUID, actor: LabDep, session: SessionDep) -> None:
    await attachments.remove_attachment(session, actor=actor, attachment_id=id)
    await session.commit()
