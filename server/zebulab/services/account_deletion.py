"""Erases an account. The user row stays, anonymous, because orders and reports refer to it."""

from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import OrderStatus, Role, VetLinkStatus
from zebulab.domain.order_status import PENDING_STATUSES
from zebulab.errors import ConflictError
from zebulab.models.accounts import OneTimeCode, Passkey, PasskeyChallenge, RateLimitCounter, User
from zebulab.models.businesses import VetLink
from zebulab.models.notifications import Notification, OutboxMessage
from zebulab.models.orders import Order
from zebulab.services.access import Actor, is_business_visible, select_visible_orders
from zebulab.services.accounts import lock_active_user
from zebulab.services.lab.staff import lock_staff, require_other_active_member
from zebulab.services.order_transitions import mark_order_cancelled
from zebulab.services.sessions import revoke_sessions
from zebulab.services.vet_links import end_link

DELETED_USER_NAME = "Deleted user"


async def delete_account(session: AsyncSession, *, actor: Actor) -> None:
    """Locks the user, then links, then orders: the sequence of a submission and an unlink."""
    if actor.role == Role.LAB:
        require_other_active_member(await lock_staff(session, actor=actor), actor.id)
    user = await lock_active_user(session, user_id=actor.id)
    links = await lock_links(session, user=user)
    if actor.role == Role.CLIENT:
        await close_orders(session, actor=actor)
    for link in links:
        if link.status != VetLinkStatus.REVOKED:
            await end_link(session, actor=actor, link=link)
        await session.delete(link)
    await erase_identity(session, user=user)


async def lock_links(session: AsyncSession, *, user: User) -> Sequence[VetLink]:
    """Includes revoked links, which still hold the veterinarian's address."""
    if user.role == Role.LAB:
        return []
    is_own_link = (
        VetLink.email == user.email
        if user.role == Role.VET
        else is_business_visible(user.role, VetLink.business_id)
    )
    links = await session.scalars(
        select(VetLink).where(is_own_link).order_by(VetLink.id).with_for_update(of=VetLink),
        {"viewer_id": user.id},
    )
    return links.all()


async def close_orders(session: AsyncSession, *, actor: Actor) -> None:
    """Cancel the client's pending orders. Raise when an order is in progress."""
    statement = select_visible_orders(actor.role, Order).order_by(Order.number)
    parameters = {"viewer_id": actor.id}
    pending_orders = await session.scalars(
        statement.where(Order.status.in_(PENDING_STATUSES)).with_for_update(
            of=Order, key_share=True
        ),
        parameters,
    )
    for order in pending_orders.all():
        await mark_order_cancelled(
            session, actor=actor, order=order, reason="The client deleted their account."
        )
    # This runs last, so that it sees a receipt, or its undoing, that committed in the meantime.
    open_statuses = (*PENDING_STATUSES, OrderStatus.IN_PROGRESS)
    open_order = await session.scalar(
        statement.where(Order.status.in_(open_statuses)).limit(1), parameters
    )
    if open_order is not None:
        raise ConflictError(
            "order_in_progress",
            f"The lab is working on order {open_order.code}."
            " You can delete your account once its report is published.",
        )


async def erase_identity(session: AsyncSession, *, user: User) -> None:
    email = user.email
    # A worker that holds such a message needs the user row, which clearing `email` would block.
    await session.execute(
        delete(OutboxMessage).where(OutboxMessage.payload["user_id"].astext == str(user.id))
    )
    for model in (PasskeyChallenge, Passkey):
        await session.execute(delete(model).where(model.user_id == user.id))
    # Sign-in locks its counters, then its code, then refers to the user row.
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key.endswith(f":{email}", autoescape=True))
    )
    await session.execute(delete(OneTimeCode).where(OneTimeCode.email == email))

    user.email = None
    user.active = False
    user.display_name = DELETED_USER_NAME
    await session.flush()

    await revoke_sessions(session, user_id=user.id)
    await session.execute(delete(Notification).where(Notification.user_id == user.id))
    await session.execute(
        delete(OutboxMessage).where(OutboxMessage.payload["recipient"].astext == email)
    )
