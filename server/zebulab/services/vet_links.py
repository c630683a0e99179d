"""Invitations and links between a business and a veterinarian."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from zebulab.domain.enums import OrderStatus, Role, VetLinkStatus
from zebulab.errors import ConflictError
from zebulab.models.accounts import User
from zebulab.models.businesses import Business, VetLink
from zebulab.models.orders import Order
from zebulab.models.reports import ReportShare
from zebulab.schemas.common import Page, PageQuery
from zebulab.schemas.live_events import LiveEvent, LiveEventType
from zebulab.schemas.notifications import EmailPayload
from zebulab.schemas.vet_links import VetInvitation, VetLinkSummary
from zebulab.services.access import Actor, select_visible_links
from zebulab.services.accounts import lock_active_user
from zebulab.services.businesses import get_own_business, get_owner_id
from zebulab.services.notification_changes import delete_business_notifications
from zebulab.services.order_transitions import mark_order_cancelled
from zebulab.services.outbox import enqueue_messages
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import AnySelect, build_not_found_error, fetch_row
from zebulab.services.rate_limits import consume_rate_limits
from zebulab.services.side_effects import queue_user_event

NEWEST_FIRST = Keyset(VetLink.created_at, VetLink.id, is_descending=True)
INVITATIONS_PER_WINDOW = 20


@cache
def select_link_summaries(role: Role) -> AnySelect:
    owner, vet = aliased(User, name="owner"), aliased(User, name="vet")
    return (
        select_visible_links(
            role,
            *VetLink.__table__.columns,
            Business.name.label("business_name"),
            owner.display_name.label("owner_name"),
            vet.display_name.label("vet_name"),
        )
        .join(Business, Business.id == VetLink.business_id)
        .join(owner, owner.id == Business.owner_user_id)
        .outerjoin(vet, vet.id == VetLink.vet_user_id)
    )


async def list_links(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[VetLinkSummary]:
    return await fetch_page(
        session,
        select_link_summaries(actor.role),
        {"viewer_id": actor.id},
        keyset=NEWEST_FIRST,
        query=query,
        item_type=VetLinkSummary,
    )


async def get_link(session: AsyncSession, *, actor: Actor, link_id: UUID) -> VetLinkSummary:
    statement = select_link_summaries(actor.role).where(VetLink.id == bindparam("link_id"))
    parameters = {"viewer_id": actor.id, "link_id": link_id}
    return VetLinkSummary(**await fetch_row(session, statement, parameters, object_name="link"))


async def lock_link(session: AsyncSession, *, actor: Actor, link_id: UUID) -> VetLink:
    link: VetLink | None = await session.scalar(
        select_visible_links(actor.role, VetLink)
        .where(VetLink.id == link_id)
        .with_for_update(of=VetLink)
        .execution_options(populate_existing=True),
        {"viewer_id": actor.id},
    )
    if link is None:
        raise build_not_found_error("invitation or link")
    return link


async def queue_link_event(session: AsyncSession, link: VetLink) -> None:
    vet_user_id = await session.scalar(
        select(User.id).where(User.email == link.email, User.role == Role.VET)
    )
    owner_id = await get_owner_id(session, link.business_id)
    queue_user_event(session, LiveEvent(type=LiveEventType.LINKS_CHANGED), owner_id, vet_user_id)


async def invite_vet(session: AsyncSession, *, actor: Actor, invitation: VetInvitation) -> UUID:
    """The outcome does not depend on whether the address has an account."""
    await lock_active_user(session, user_id=actor.id, is_shared=True)
    business = await get_own_business(session, actor=actor)
    await consume_rate_limits(session, limits={f"invitation:{actor.id}": INVITATIONS_PER_WINDOW})
    link = await session.scalar(
        insert(VetLink)
        .values(business_id=business.id, status=VetLinkStatus.INVITED, **dict(invitation))
        .on_conflict_do_nothing()
        .returning(VetLink)
    )
    if link is None:
        raise ConflictError("already_invited", "You have already invited this address.")
    email = EmailPayload(
        recipient=link.email,
        subject=f"{business.name} invites you as their veterinarian",
        paragraphs=[
            f"{actor.display_name} invites you to order analyses for {business.name}.",
            f"To answer, sign in to the Zebu Lab app as a veterinarian with {link.email}.",
        ],
    )
    await enqueue_messages(session, [email])
    await queue_link_event(session, link)
    return link.id


async def accept_invitation(session: AsyncSession, *, actor: Actor, link_id: UUID) -> None:
    link = await lock_link(session, actor=actor, link_id=link_id)
    link.status = VetLinkStatus.ACTIVE
    link.vet_user_id = actor.id
    await queue_link_event(session, link)


async def decline_invitation(session: AsyncSession, *, actor: Actor, link_id: UUID) -> None:
    link = await lock_link(session, actor=actor, link_id=link_id)
    if link.status != VetLinkStatus.INVITED:
        raise ConflictError("invitation_accepted", "You have already accepted this invitation.")
    await end_link(session, actor=actor, link=link)


async def set_auto_share(
    session: AsyncSession, *, actor: Actor, link_id: UUID, auto_share: bool
) -> None:
    link = await lock_link(session, actor=actor, link_id=link_id)
    link.auto_share = auto_share
    await queue_link_event(session, link)


async def revoke_link(session: AsyncSession, *, actor: Actor, link_id: UUID) -> None:
    """Withdraws an invitation, or unlinks a veterinarian."""
    link = await lock_link(session, actor=actor, link_id=link_id)
    await end_link(session, actor=actor, link=link)


async def end_link(session: AsyncSession, *, actor: Actor, link: VetLink) -> None:
    """End the locked `link` and all that it granted, so that a new link restores nothing."""
    link.status = VetLinkStatus.REVOKED
    link.auto_share = False
    await queue_link_event(session, link)
    if link.vet_user_id is None:
        return

    await session.execute(
        delete(ReportShare).where(
            ReportShare.vet_user_id == link.vet_user_id,
            ReportShare.business_id == link.business_id,
        )
    )
    await delete_business_notifications(
        session, user_id=link.vet_user_id, business_id=link.business_id
    )
    unapproved_orders = await session.scalars(
        select(Order)
        .where(
            Order.business_id == link.business_id,
            Order.created_by == link.vet_user_id,
            Order.status == OrderStatus.AWAITING_APPROVAL,
        )
        .order_by(Order.number)
        .with_for_update(key_share=True)
    )
    for order in unapproved_orders:
        await mark_order_cancelled(
            session,
            actor=actor,
            order=order,
            reason="The veterinarian who placed it is no longer linked.",
        )
