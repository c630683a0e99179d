"""The lab's own accounts. At least one of them is always active."""

from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import Role
from zebulab.errors import ConflictError, UnauthenticatedError
from zebulab.models.accounts import User
from zebulab.schemas.accounts import StaffMember, StaffRequest
from zebulab.schemas.common import Page, PageQuery
from zebulab.schemas.notifications import EmailPayload
from zebulab.services.access import Actor
from zebulab.services.accounts import create_user
from zebulab.services.outbox import enqueue_messages
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import build_not_found_error
from zebulab.services.sessions import revoke_sessions
from zebulab.settings import Settings

# A deleted account has no address.
IS_STAFF = and_(User.role == Role.LAB, User.email.is_not(None))
SELECT_STAFF = select(User.id, User.email, User.display_name, User.active).where(IS_STAFF)
BY_NAME = Keyset(User.display_name, User.id)


async def list_staff(session: AsyncSession, *, query: PageQuery) -> Page[StaffMember]:
    return await fetch_page(
        session, SELECT_STAFF, {}, keyset=BY_NAME, query=query, item_type=StaffMember
    )


async def lock_staff(session: AsyncSession, *, actor: Actor) -> dict[UUID, User]:
    """Serialise changes to the staff. Raise if an earlier one deactivated `actor`."""
    members = await session.scalars(
        select(User)
        .where(IS_STAFF)
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    staff = {member.id: member for member in members}
    if actor.id not in staff or not staff[actor.id].active:
        raise UnauthenticatedError
    return staff


def get_member(staff: dict[UUID, User], user_id: UUID) -> User:
    if user_id not in staff:
        raise build_not_found_error("colleague")
    return staff[user_id]


def require_other_active_member(staff: dict[UUID, User], user_id: UUID) -> None:
    if not any(member.active and member.id != user_id for member in staff.values()):
        raise ConflictError(
            "last_lab_account",
            "This is the lab’s last active account. Add or reactivate a colleague first.",
        )


async def add_member(
    session: AsyncSession, *, settings: Settings, actor: Actor, request: StaffRequest
) -> StaffMember:
    await lock_staff(session, actor=actor)
    user = await create_user(session, role=Role.LAB, **dict(request))
    email = EmailPayload(
        recipient=request.email,
        subject=f"Your {settings.lab_name} staff account",
        paragraphs=[
            f"{actor.display_name} added you to the staff of {settings.lab_name}.",
            f"To start, sign in to the Zebu Lab app with {request.email}.",
        ],
    )
    await enqueue_messages(session, [email])
    return StaffMember(id=user.id, active=user.active, **dict(request))


async def deactivate_member(session: AsyncSession, *, actor: Actor, user_id: UUID) -> None:
    staff = await lock_staff(session, actor=actor)
    member = get_member(staff, user_id)
    require_other_active_member(staff, user_id)
    member.active = False
    await revoke_sessions(session, user_id=user_id)


async def reactivate_member(session: AsyncSession, *, actor: Actor, user_id: UUID) -> None:
    get_member(await lock_staff(session, actor=actor), user_id).active = True
