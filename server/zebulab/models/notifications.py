from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from zebulab.domain.enums import NotificationType
from zebulab.models.base import Base, CreationTime, JsonObject, PrimaryKey, UserId


class OutboxMessage(Base):
    """Work for the worker, written in the transaction that causes it."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "delivered_at", "next_attempt_at"),)

    id: Mapped[PrimaryKey]
    topic: Mapped[str]
    payload: Mapped[JsonObject]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime]
    delivered_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "order_id", "type", "revision_number"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("NOT read")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    type: Mapped[NotificationType]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"))
    # 0 for a notification that is not about a report.
    revision_number: Mapped[int]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
