"""Work that a transaction asks for outside PostgreSQL. It is released by the commit alone."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from zebulab.domain.enums import Role
from zebulab.schemas.live_events import AddressedEvent, LiveEvent, LiveEventType


@dataclass
class SideEffects:
    outbox_message_ids: list[UUID] = field(default_factory=list)
    # Their audience is looked up after the commit, outside the order's lock.
    changed_order_ids: set[UUID] = field(default_factory=set)
    events: list[AddressedEvent] = field(default_factory=list)


def get_pending_side_effects(session: AsyncSession) -> SideEffects:
    side_effects: SideEffects = session.info.setdefault("pending_side_effects", SideEffects())
    return side_effects


def pop_committed_side_effects(session: AsyncSession) -> list[SideEffects]:
    side_effects: list[SideEffects] = session.info.pop("committed_side_effects", [])
    return side_effects


def queue_user_event(session: AsyncSession, live_event: LiveEvent, *user_ids: UUID | None) -> None:
    addressed_event = AddressedEvent(event=live_event, user_ids=filter(None, user_ids))
    get_pending_side_effects(session).events.append(addressed_event)


def queue_lab_event(session: AsyncSession, live_event: LiveEvent) -> None:
    addressed_event = AddressedEvent(event=live_event, roles=[Role.LAB])
    get_pending_side_effects(session).events.append(addressed_event)


def queue_public_event(session: AsyncSession, event_type: LiveEventType) -> None:
    addressed_event = AddressedEvent(event=LiveEvent(type=event_type), roles=list(Role))
    get_pending_side_effects(session).events.append(addressed_event)


@event.listens_for(Session, "after_commit")
def release_side_effects(session: Session) -> None:
    if side_effects := session.info.pop("pending_side_effects", None):
        session.info.setdefault("committed_side_effects", []).append(side_effects)


@event.listens_for(Session, "after_rollback")
def discard_side_effects(session: Session) -> None:
    session.info.pop("pending_side_effects", None)
