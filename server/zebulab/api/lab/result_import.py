from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import SessionDep
from zebulab.schemas.result_import import ImportPreview, ImportTable
from zebulab.services.lab import result_import

router = APIRouter()


@router.post("/orders/{id}/result-import-preview")
async def preview_result_import(id: UUID, body: ImportTable, session: SessionDep) -> ImportPreview:
    """Maps a table to the order's samples and analytes. Saves nothing."""
    return await result_import.preview_import(session, order_id=id, table=body)
