from fastapi import APIRouter

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests. The app's connectivity probe calls it."""
