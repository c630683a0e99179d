from fastapi import APIRouter

from zebulab.api import auth, businesses, catalogue, health, home, lab, orders, profile, reports
from zebulab.schemas.common import ErrorResponse

router = APIRouter(responses={"default": {"model": ErrorResponse, "description": "Refusal"}})
router.include_router(health.router)
router.include_router(auth.router)
router.include_router(profile.router)
router.include_router(businesses.router)
router.include_router(catalogue.router)
router.include_router(home.router)
router.include_router(orders.router)
router.include_router(reports.router)
router.include_router(lab.router)
