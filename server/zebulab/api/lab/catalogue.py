from fastapi import APIRouter

from zebulab.api.dependencies import SessionDep
from zebulab.domain.fields import CatalogueCode
from zebulab.schemas.catalogue import AnalysisDefinition, AnalysisUpdate, SavedAnalysis
from zebulab.services import catalogue

router = APIRouter(prefix="/catalogue")


@router.post("", status_code=201)
async def create_analysis(body: AnalysisDefinition, session: SessionDep) -> SavedAnalysis:
    await catalogue.create_analysis(session, definition=body)
    analysis = await catalogue.get_analysis(session, code=body.code)
    await session.commit()
    return analysis


@router.get("/{code}")
async def get_analysis(code: CatalogueCode, session: SessionDep) -> SavedAnalysis:
    return await catalogue.get_analysis(session, code=code)


@router.put("/{code}")
async def update_analysis(
    code: CatalogueCode, body: AnalysisUpdate, session: SessionDep
) -> SavedAnalysis:
    await catalogue.update_analysis(session, code=code, update=body)
    analysis = await catalogue.get_analysis(session, code=code)
    await session.commit()
    return analysis
