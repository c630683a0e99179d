from typing import Annotated, Generic, TypeVar

from pydantic import Field

from zebulab.domain.fields import CamelModel, Reason, SingleLine, limit_length

ItemT = TypeVar("ItemT")


class PageQuery(CamelModel):
    cursor: Annotated[str, limit_length(1, 1000), SingleLine] | None = None
    limit: int = Field(default=20, ge=1, le=200)


class Page(CamelModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ReasonRequest(CamelModel):
    reason: Reason


class FieldError(CamelModel):
    path: str
    message: str


class ErrorResponse(CamelModel):
    code: str
    reason: str
    fields: list[FieldError] = []
