from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel

from zebulab.domain.enums import Role
from zebulab.domain.fields import CamelModel


class LiveEventType(StrEnum):
    # Sent once the socket is authenticated, and again when events may have been missed.
    READY = auto()
    # Sent on an idle socket. React Native hides the pings of the WebSocket protocol.
    HEARTBEAT = auto()
    ORDER_CHANGED = auto()
    LINKS_CHANGED = auto()
    NOTIFICATION_CREATED = auto()
    NEWS_CHANGED = auto()
    CATALOGUE_CHANGED = auto()
    # Never sent to the app: it makes the server check the user's sockets again.
    SESSIONS_REVOKED = auto()


class LiveEvent(CamelModel):
    """A WebSocket message. It names what changed, and never carries data."""

    type: LiveEventType
    order_id: UUID | None = None
    report_id: UUID | None = None
    notification_id: UUID | None = None


class AddressedEvent(BaseModel):
    """Goes to the sockets of `user_ids`, and of every user who has one of `roles`."""

    event: LiveEvent
    user_ids: list[UUID] = []
    roles: list[Role] = []


class SocketAuthentication(CamelModel):
    """The first message that the app sends on the WebSocket."""

    token: str
