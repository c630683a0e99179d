from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from zebulab.domain.enums import VetLinkStatus
from zebulab.models.base import Base, CreationTime, PrimaryKey, UserId


class Business(Base):
    __tablename__ = "businesses"
    __table_args__ = (Index(None, "name", "id"),)

    id: Mapped[PrimaryKey]
    owner_user_id: Mapped[UserId] = mapped_column(unique=True)
    name: Mapped[str]
    tax_id: Mapped[str]


class Farm(Base):
    __tablename__ = "farms"

    id: Mapped[PrimaryKey]
    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"), index=True)
    name: Mapped[str]
    reg_code: Mapped[str]
    species: Mapped[list[str]]


class VetLink(Base):
    """An invitation by address. `vet_user_id` is set when the veterinarian accepts it."""

    __tablename__ = "vet_links"
    __table_args__ = (
        Index(
            None, "business_id", "email", unique=True, postgresql_where=text("status <> 'revoked'")
        ),
        Index(None, "vet_user_id", "status", "business_id"),
        CheckConstraint("status <> 'active' OR vet_user_id IS NOT NULL", name="active_has_vet"),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"), index=True)
    email: Mapped[str] = mapped_column(index=True)
    vet_user_id: Mapped[UserId | None]
    status: Mapped[VetLinkStatus]
    auto_share: Mapped[bool]
    created_at: Mapped[CreationTime]
