from fastapi import APIRouter

from zebulab.api import (
    account,
    animals,
    approvals,
    attachments,
    auth,
    businesses,
    catalogue,
    custody,
    exports,
    health,
    history,
    home,
    lab,
    labels,
    live_events,
    news,
    notifications,
    orders,
    passkeys,
    profile,
    report_shares,
    reports,
    revisions,
    search,
    vet_links,
)
from zebulab.api.body_limit import MAX_BODY_BYTES
from zebulab.schemas.common import ErrorResponse

ERROR_RESPONSE = {
    "model": ErrorResponse,
    "description": "Refusal",
    # FastAPI documents `model` under the route's media type, but a file route refuses in JSON too.
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}

# A limit on the application would respond outside BodyLimitResponseMiddleware.
router = APIRouter(responses={"default": ERROR_RESPONSE}, max_body_size=MAX_BODY_BYTES)
router.include_router(health.router)
router.include_router(auth.router)
router.include_router(profile.router)
router.include_router(businesses.router)
router.include_router(catalogue.router)
router.include_router(home.router)
router.include_router(orders.router)
router.include_router(approvals.router)
router.include_router(reports.router)
router.include_router(report_shares.router)
router.include_router(vet_links.router)
router.include_router(notifications.router)
router.include_router(live_events.router)
router.include_router(lab.router)
router.include_router(passkeys.router)
router.include_router(news.router)
router.include_router(account.router)
router.include_router(attachments.router)
router.include_router(animals.router)
router.include_router(labels.router)
router.include_router(history.router)
router.include_router(search.router)
router.include_router(exports.router)
router.include_router(revisions.router)
router.include_router(custody.router)
