from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from zebulab.api.dependencies import ActorDep, SessionDep
from zebulab.schemas.custody import CustodyQuery, CustodySheet
from zebulab.services import custody

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("/{id}/custody")
async def get_custody_sheet(
    id: UUID, query: Annotated[CustodyQuery, Query()], actor: ActorDep, session: SessionDep
) -> CustodySheet:
    return await custody.get_custody_sheet(
        session, actor=actor, order_id=id, sample_index=query.sample_index
    )
