from fastapi import APIRouter
from sqlalchemy import text

from zebulab.api.dependencies import SessionDep

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests. The app's connectivity probe calls it."""


@router.get("/ready", status_code=204)
async def check_readiness(session: SessionDep) -> None:
    """Succeeds while PostgreSQL answers. No request depends on Redis, so it is not checked."""
    await session.execute(text("SELECT 1"))
