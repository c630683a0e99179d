"""Sessions: a bearer token names a row that is checked on every request."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_now
from zebulab.errors import ForbiddenError, UnauthenticatedError
from zebulab.models.accounts import User, UserSession
from zebulab.schemas.accounts import SignedInSession
from zebulab.schemas.live_events import LiveEvent, LiveEventType
from zebulab.services.access import Actor
from zebulab.services.accounts import get_profile
from zebulab.services.queries import fetch_rows
from zebulab.services.side_effects import queue_user_event
from zebulab.services.tokens import read_token_subject, sign_token
from zebulab.settings import Settings

SELECT_SESSION_USER = (
    select(User.id, User.role, User.display_name)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), User.active)
)


@dataclass(frozen=True)
class SignedInActor(Actor):
    session_id: UUID


async def start_session(
    session: AsyncSession, *, settings: Settings, user: User
) -> SignedInSession:
    if not user.active:
        raise ForbiddenError("account_deactivated", "This account is deactivated. Contact the lab.")
    session_id = uuid4()
    expires_at = get_now() + timedelta(days=settings.session_lifetime_days)
    session.add(UserSession(id=session_id, user_id=user.id, expires_at=expires_at))
    await session.flush()
    token = sign_token(settings, audience="session", subject=str(session_id), expires_at=expires_at)
    return SignedInSession(token=token, user=await get_profile(session, user_id=user.id))


async def authenticate_token(
    session: AsyncSession, *, settings: Settings, token: str
) -> SignedInActor:
    subject = read_token_subject(settings, audience="session", token=token)
    if subject is None:
        raise UnauthenticatedError
    session_id = UUID(subject)
    rows = await fetch_rows(session, SELECT_SESSION_USER, {"session_id": session_id})
    if not rows:
        raise UnauthenticatedError
    return SignedInActor(**rows[0], session_id=session_id)


async def revoke_sessions(
    session: AsyncSession, *conditions: ColumnElement[bool], user_id: UUID
) -> None:
    """Delete the user's sessions that match `conditions`, and close their sockets."""
    # The user row is locked before the session rows, as in an account deletion.
    await session.execute(update(User).where(User.id == user_id).values(push_token=None))
    await session.execute(delete(UserSession).where(UserSession.user_id == user_id, *conditions))
    queue_user_event(session, LiveEvent(type=LiveEventType.SESSIONS_REVOKED), user_id)


async def sign_out(session: AsyncSession, *, actor: SignedInActor) -> None:
    await revoke_sessions(session, UserSession.id == actor.session_id, user_id=actor.id)


async def sign_out_other_devices(session: AsyncSession, *, actor: SignedInActor) -> None:
    await revoke_sessions(session, UserSession.id != actor.session_id, user_id=actor.id)
