"""Which veterinarians may read a report."""

from uuid import UUID

from sqlalchemy import Boolean, and_, bindparam, delete, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderStatus, ReportStatus, VetLinkStatus
from zebulab.errors import ConflictError
from zebulab.models.accounts import User
from zebulab.models.businesses import VetLink
from zebulab.models.orders import Order
from zebulab.models.reports import Report, ReportShare
from zebulab.schemas.common import Page, PageQuery
from zebulab.schemas.report_shares import ShareRequest, VetShare
from zebulab.services.access import Actor, select_visible_orders
from zebulab.services.order_notifications import notify_report_available
from zebulab.services.order_transitions import lock_order
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import build_not_found_error
from zebulab.services.side_effects import get_pending_side_effects

SHAREABLE_DRAFT_STATUSES = (OrderStatus.PENDING, OrderStatus.IN_PROGRESS)
IS_SHAREABLE = or_(Report.published_at.is_not(None), Order.status.in_(SHAREABLE_DRAFT_STATUSES))
VETS_BY_NAME = Keyset(User.display_name, User.id)
IS_ACTIVE_LINK = and_(
    VetLink.business_id == bindparam("business_id"), VetLink.status == VetLinkStatus.ACTIVE
)
SELECT_VET_SHARES = (
    select(
        User.id.label("vet_user_id"),
        User.display_name.label("vet_name"),
        exists()
        .where(ReportShare.report_id == bindparam("report_id"), ReportShare.vet_user_id == User.id)
        .label("is_shared"),
        and_(VetLink.auto_share, bindparam("is_draft", type_=Boolean())).label("is_auto_shared"),
    )
    .join(VetLink, VetLink.vet_user_id == User.id)
    .where(IS_ACTIVE_LINK)
)
# The share lock makes a concurrent unlink wait, so that it sees and deletes the new share.
LOCK_LINKED_VET_IDS = select(VetLink.vet_user_id).where(IS_ACTIVE_LINK).with_for_update(read=True)


async def get_shareable_report(session: AsyncSession, *, actor: Actor, report_id: UUID) -> Report:
    """`actor` must be a client: a veterinarian may see an order without its results."""
    statement = (
        select_visible_orders(actor.role, Report)
        .join(Report, Report.order_id == Order.id)
        .where(Report.id == report_id, IS_SHAREABLE)
    )
    report: Report | None = await session.scalar(statement, {"viewer_id": actor.id})
    if report is None:
        raise build_not_found_error("report")
    return report


async def list_shares(
    session: AsyncSession, *, actor: Actor, report_id: UUID, query: PageQuery
) -> Page[VetShare]:
    """List every linked veterinarian, with whether the report is shared with them."""
    report = await get_shareable_report(session, actor=actor, report_id=report_id)
    return await fetch_page(
        session,
        SELECT_VET_SHARES,
        {
            "business_id": report.business_id,
            "report_id": report.id,
            "is_draft": report.status == ReportStatus.DRAFT,
        },
        keyset=VETS_BY_NAME,
        query=query,
        item_type=VetShare,
    )


async def publish_shares(session: AsyncSession, *, report: Report) -> list[UUID]:
    """Copy `report.published_at` to its shares, and return their veterinarians' IDs."""
    vet_user_ids = await session.scalars(
        update(ReportShare)
        .where(ReportShare.report_id == report.id)
        .values(published_at=report.published_at)
        .returning(ReportShare.vet_user_id)
    )
    return list(vet_user_ids)


async def lock_active_link(session: AsyncSession, *, business_id: UUID, vet_user_id: UUID) -> bool:
    """Return whether the veterinarian is linked, and keep it so until commit."""
    statement = LOCK_LINKED_VET_IDS.where(VetLink.vet_user_id == vet_user_id)
    return await session.scalar(statement, {"business_id": business_id}) is not None


async def insert_shares(
    session: AsyncSession, *, report_id: UUID, vet_user_ids: list[UUID]
) -> None:
    """The caller must hold the order's lock, and a lock on each veterinarian's active link."""
    if vet_user_ids:
        report = await session.get_one(Report, report_id)
        values = {
            "report_id": report.id,
            "business_id": report.business_id,
            "farm_id": report.farm_id,
            "published_at": report.published_at,
        }
        rows = [{**values, "vet_user_id": user_id} for user_id in vet_user_ids]
        await session.execute(insert(ReportShare).values(rows).on_conflict_do_nothing())


async def insert_auto_shares(session: AsyncSession, *, report: Report) -> None:
    vet_user_ids = await session.scalars(
        LOCK_LINKED_VET_IDS.where(VetLink.auto_share), {"business_id": report.business_id}
    )
    await insert_shares(session, report_id=report.id, vet_user_ids=list(filter(None, vet_user_ids)))


async def set_share(
    session: AsyncSession, *, actor: Actor, report_id: UUID, request: ShareRequest
) -> None:
    """Change one veterinarian's share, and no other's."""
    report = await get_shareable_report(session, actor=actor, report_id=report_id)
    await lock_order(session, actor=actor, order_id=report.order_id)
    # A revision may have been published while this waited for the lock.
    await session.refresh(report)
    get_pending_side_effects(session).changed_order_ids.add(report.order_id)

    vet_user_id = request.vet_user_id
    if not request.is_shared:
        await session.execute(
            delete(ReportShare).where(
                ReportShare.report_id == report.id, ReportShare.vet_user_id == vet_user_id
            )
        )
        return
    if not await lock_active_link(session, business_id=report.business_id, vet_user_id=vet_user_id):
        raise ConflictError("link_not_active", "This veterinarian is not linked to your business.")
    await insert_shares(session, report_id=report.id, vet_user_ids=[vet_user_id])
    # Publication notifies the readers of a draft.
    if report.published_at:
        await notify_report_available(session, report=report, vet_user_ids=[vet_user_id])
