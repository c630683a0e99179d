"""Every route under /lab requires the lab role."""

from fastapi import APIRouter, Depends

from zebulab.api.dependencies import require_lab
from zebulab.api.lab import (
    amendments,
    attachments,
    bulk_results,
    catalogue,
    news,
    publication,
    receiving,
    result_import,
    results,
    staff,
    worklist,
)

router = APIRouter(prefix="/lab", tags=["lab"], dependencies=[Depends(require_lab)])
router.include_router(worklist.router)
router.include_router(receiving.router)
router.include_router(results.router)
router.include_router(publication.router)
router.include_router(news.router)
router.include_router(catalogue.router)
router.include_router(staff.router)
router.include_router(attachments.router)
router.include_router(result_import.router)
router.include_router(bulk_results.router)
router.include_router(amendments.router)
