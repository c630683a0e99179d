from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import Role
from zebulab.errors import ConflictError
from zebulab.models.accounts import User
from zebulab.models.businesses import Business
from zebulab.schemas.accounts import Profile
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


async def get_profile(session: AsyncSession, *, user_id: UUID) -> Profile:
    result = await session.execute(
        select(User, Business).outerjoin(Business).where(User.id == user_id)
    )
    user, business = result.one()
    return Profile.model_validate({**vars(user), "business": business}, from_attributes=True)


async def update_user(
    session: AsyncSession, *, user_id: UUID, request: NotificationSettings | PushTokenRequest
) -> None:
    """The fields of `request` are columns of User."""
    await session.execute(update(User).where(User.id == user_id).values(dict(request)))
