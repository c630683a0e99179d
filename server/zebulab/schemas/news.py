from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from zebulab.domain.fields import CamelModel, MultiLine, SingleLine, limit_length

ImageUrl = Annotated[str | None, Field(description="Relative to the API. Needs no session token.")]


class NewsItemRequest(CamelModel):
    title: Annotated[str, limit_length(1, 120), SingleLine]
    body: Annotated[str, limit_length(0, 10_000), MultiLine]


class NewsItemUpdate(NewsItemRequest):
    version: UUID | None = Field(
        default=None, description="The version being replaced; null replaces any."
    )


class NewsSummary(CamelModel):
    id: UUID
    title: str
    image_url: ImageUrl
    published_at: datetime | None = Field(description="Null for a draft, which only the lab sees.")
    created_at: datetime


class NewsDetail(NewsSummary):
    body: str = Field(description="Markdown.")


class LabNewsDetail(NewsDetail):
    version: UUID = Field(description="Changes with the title and the body.")


class NewsImageQuery(CamelModel):
    token: Annotated[str, limit_length(1, 500), SingleLine] | None = None
