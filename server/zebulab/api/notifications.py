from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import CustomerDep, PageQueryDep, SessionDep
from zebulab.schemas.common import Page
from zebulab.schemas.notifications import NotificationSummary, UnreadCount
from zebulab.services import notifications

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    query: PageQueryDep, actor: CustomerDep, session: SessionDep
) -> Page[NotificationSummary]:
    return await notifications.list_notifications(session, actor=actor, query=query)


@router.get("/unread-count")
async def count_unread_notifications(actor: CustomerDep, session: SessionDep) -> UnreadCount:
    """Counts up to 100."""
    return await notifications.count_unread(session, actor=actor)


@router.post("/read-all", status_code=204)
async def mark_all_notifications_read(actor: CustomerDep, session: SessionDep) -> None:
    await notifications.mark_all_read(session, actor=actor)
    await session.commit()


@router.get("/{id}")
async def get_notification(
    id: UUID, actor: CustomerDep, session: SessionDep
) -> NotificationSummary:
    return await notifications.get_notification(session, actor=actor, notification_id=id)


@router.post("/{id}/read", status_code=204)
async def mark_notification_read(id: UUID, actor: CustomerDep, session: SessionDep) -> None:
    await notifications.mark_read(session, actor=actor, notification_id=id)
    await session.commit()
