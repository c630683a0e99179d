from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zebulab.api.dependencies import SessionDep, SettingsDep
from zebulab.schemas.common import Page
from zebulab.schemas.lab_orders import LabOrder
from zebulab.schemas.worklist import AnalysisWorklist, WorkCounts, WorklistOrder, WorklistQuery
from zebulab.services.lab import orders, worklist

router = APIRouter()


@router.get("/work-counts")
async def count_work(session: SessionDep, settings: SettingsDep) -> WorkCounts:
    return await worklist.count_work(session, settings=settings)


@router.get("/worklist")
async def list_worklist(
    query: Annotated[WorklistQuery, Query()], session: SessionDep, settings: SettingsDep
) -> Page[WorklistOrder]:
    return await worklist.list_worklist(session, settings=settings, query=query)


@router.get("/worklist/analyses")
async def get_analysis_worklist(session: SessionDep, settings: SettingsDep) -> AnalysisWorklist:
    return await worklist.get_analysis_worklist(session, settings=settings)


@router.get("/orders/{id}")
async def get_lab_order(id: UUID, session: SessionDep) -> LabOrder:
    return await orders.get_lab_order(session, order_id=id)
