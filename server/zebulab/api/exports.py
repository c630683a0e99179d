from uuid import UUID

from fastapi import APIRouter, Response

from zebulab.api.dependencies import ActorDep, SessionDep, SettingsDep
from zebulab.api.responses import build_file_response
from zebulab.services import exports

router = APIRouter(prefix="/reports", tags=["reports"])


class CsvResponse(Response):
    """Declares a route's media type in the OpenAPI file."""

    media_type = exports.CSV_MEDIA_TYPE


@router.get("/{id}/csv", response_class=CsvResponse)
async def export_report_csv(
    id: UUID, actor: ActorDep, session: SessionDep, settings: SettingsDep
) -> Response:
    file = await exports.export_report_csv(session, settings=settings, actor=actor, report_id=id)
    return build_file_response(file)
