from datetime import date
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    SmallInteger,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from zebulab.domain.enums import OrderEventType, OrderStatus, Role
from zebulab.domain.order_status import get_work_status
from zebulab.models.base import Base, CreationTime, JsonList, PrimaryKey, UserId

# lpad truncates, so the width grows with the number.
ORDER_CODE_SQL = "code_prefix || '-' || lpad(number::text, greatest(6, length(number::text)), '0')"


class Order(Base):
    __tablename__ = "orders"
    # An UPDATE expires the computed `code`, and an async session cannot load it on access.
    __mapper_args__ = {"eager_defaults": True}
    __table_args__ = (
        UniqueConstraint("created_by", "idempotency_key"),
        Index(None, "business_id", "number"),
        Index(None, "business_id", "status", "number"),
        Index(None, "farm_id", "number"),
        Index(None, "farm_id", "status", "number"),
        Index(None, "status", "number"),
        Index(None, "status", "due_date", "number"),
        Index(None, "created_by", "updated_at", postgresql_where=text("reject_reason IS NOT NULL")),
        Index(
            "ix_orders_open_amendments",
            "due_date",
            "number",
            postgresql_where=text("amendment_reason IS NOT NULL"),
        ),
        CheckConstraint("sample_count BETWEEN 1 AND 200", name="sample_count"),
        CheckConstraint("(status = 'rejected') = (reject_reason IS NOT NULL)", name="rejection"),
    )

    id: Mapped[PrimaryKey]
    # One sequence for all years: no number is reused and concurrent orders share no lock.
    number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    # The configured prefix and the year, such as "ZL-2027".
    code_prefix: Mapped[str]
    code: Mapped[str] = mapped_column(Computed(ORDER_CODE_SQL, persisted=True), unique=True)
    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"))
    farm_id: Mapped[UUID] = mapped_column(ForeignKey("farms.id"))
    created_by: Mapped[UserId]
    created_by_role: Mapped[Role]
    idempotency_key: Mapped[str]
    request_hash: Mapped[bytes]
    status: Mapped[OrderStatus]
    reject_reason: Mapped[str | None]
    # Set while the lab is correcting a published report.
    amendment_reason: Mapped[str | None]
    dispatch_date: Mapped[date]
    # The dispatch date until a sample is received, then the expected report date.
    due_date: Mapped[date]
    notes: Mapped[str]
    sample_count: Mapped[int]
    # Code and name of each ordered analysis, and their longest turnaround, as ordered.
    analyses: Mapped[JsonList]
    turnaround_days: Mapped[int]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]

    @property
    def work_status(self) -> OrderStatus:
        return get_work_status(self.status, self.amendment_reason)


class OrderEvent(Base):
    """Append-only history of an order and its samples."""

    __tablename__ = "order_events"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    type: Mapped[OrderEventType]
    actor_id: Mapped[UserId]
    # Empty when the event concerns the whole order.
    sample_indexes: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    reason: Mapped[str | None]
    created_at: Mapped[CreationTime]
