from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import Role
from zebulab.errors import ConflictError, UnauthenticatedError
from zebulab.models.accounts import User
from zebulab.models.businesses import Business
from zebulab.schemas.accounts import Profile, ProfileRequest
from zebulab.schemas.notifications import NotificationSettings, PushTokenRequest


async def create_user(session: AsyncSession, *, email: str, role: Role, display_name: str) -> User:
    """`email` must be normalised, as the Email field type does."""
    user = await session.scalar(
        insert(User)
        .values(email=email, role=role, display_name=display_name)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError("account_exists", "This e-mail address already has an account.")
    return user


@cache
def select_user_for_update(is_shared: bool) -> Select[User]:
    return (
        select(User)
        .where(User.id == bindparam("user_id"), User.active)
        # FOR SHARE or FOR NO KEY UPDATE. Neither blocks a foreign key check.
        .with_for_update(read=is_shared, key_share=not is_shared)
        .execution_options(populate_existing=True)
    )


async def lock_active_user(
    session: AsyncSession, *, user_id: UUID, is_shared: bool = False
) -> User:
    """Serialise the transaction with the account's deletion, and raise if that came first."""
    user = await session.scalar(select_user_for_update(is_shared), {"user_id": user_id})
    if user is None:
        raise UnauthenticatedError
    return user


async def get_profile(session: AsyncSession, *, user_id: UUID) -> Profile:
    result = await session.execute(
        select(User, Business).outerjoin(Business).where(User.id == user_id)
    )
    user, business = result.one()
    return Profile.model_validate({**vars(user), "business": business}, from_attributes=True)


async def update_user(
    session: AsyncSession,
    *,
    user_id: UUID,
    request: ProfileRequest | NotificationSettings | PushTokenRequest,
) -> None:
    """The fields of `request` are columns of User."""
    await lock_active_user(session, user_id=user_id)
    await session.execute(update(User).where(User.id == user_id).values(dict(request)))
