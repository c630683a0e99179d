from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from zebulab.models.base import Base, CreationTime, PrimaryKey


class NewsItem(Base):
    __tablename__ = "news_items"

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    body: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"))
    # NULL for a draft.
    published_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
