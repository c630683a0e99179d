from fastapi import APIRouter

from zebulab.api.dependencies import SessionDep
from zebulab.domain.fields import CatalogueCode
from zebulab.schemas.catalogue import AnalysisDefinition
from zebulab.services import catalogue

router = APIRouter(prefix="/catalogue")


@router.post("", status_code=201)
async def create_analysis(body: AnalysisDefinition, session: SessionDep) -> AnalysisDefinition:
    await catalogue.create_analysis(session, definition=body)
    await session.commit()
    return body


@router.get("/{code}")
async def get_analysis(code: CatalogueCode, session: SessionDep) -> AnalysisDefinition:
    return await catalogue.get_analysis(session, code=code)


@router.put("/{code}")
async def update_analysis(
    code: CatalogueCode, body: AnalysisDefinition, session: SessionDep
) -> AnalysisDefinition:
    await catalogue.update_analysis(session, code=code, definition=body)
    await session.commit()
    return await catalogue.get_analysis(session, code=code)
