from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, computed_field

from zebulab.domain.enums import NotificationType
from zebulab.domain.fields import CamelModel, SingleLine, limit_length
from zebulab.domain.notification_texts import format_notification_body, format_notification_title


class NotificationSummary(CamelModel):
    id: UUID
    type: NotificationType
    order_id: UUID
    order_code: str
    farm_name: str
    report_id: UUID | None
    revision_number: int = Field(description="0 unless the notification is about a report.")
    read: bool
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def title(self) -> str:
        return format_notification_title(self.type, self.revision_number)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def body(self) -> str:
        return format_notification_body(self.type, self.order_code, self.farm_name)


class UnreadCount(CamelModel):
    count: int


class NotificationSettings(CamelModel):
    alerts_enabled: bool
    emails_enabled: bool


class PushTokenRequest(CamelModel):
    push_token: Annotated[str, limit_length(1, 500), SingleLine]


class NotificationPayload(BaseModel):
    """An outbox message that becomes a Notification row with the same fields."""

    user_id: UUID
    type: NotificationType
    order_id: UUID
    report_id: UUID | None = None
    revision_number: int = 0


class EmailPayload(BaseModel):
    recipient: str
    subject: str
    paragraphs: list[str]
