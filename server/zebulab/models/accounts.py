from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zebulab.domain.enums import Role
from zebulab.models.base import Base, CreationTime, PrimaryKey, UserId


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email IS NOT NULL OR NOT active", name="active_user_has_email"),
    )

    id: Mapped[PrimaryKey]
    # NULL after the account is deleted. The row stays because orders refer to it.
    email: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role]
    display_name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None]
    alerts_enabled: Mapped[bool] = mapped_column(default=True)
    emails_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]


class UserSession(Base):
    """Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hmac: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class Passkey(Base):
    __tablename__ = "passkeys"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    name: Mapped[str]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    __tablename__ = "passkey_challenges"

    id: Mapped[PrimaryKey]
    challenge: Mapped[bytes]
    # Set for a registration, NULL for a sign-in.
    user_id: Mapped[UserId | None]
    expires_at: Mapped[datetime]
