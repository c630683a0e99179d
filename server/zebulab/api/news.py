from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from zebulab.adapters.images import JPEG_MEDIA_TYPE
from zebulab.api.dependencies import ActorDep, PageQueryDep, SessionDep, SettingsDep
from zebulab.schemas.common import Page
from zebulab.schemas.news import NewsDetail, NewsImageQuery, NewsSummary
from zebulab.services import news

router = APIRouter(prefix="/news", tags=["news"])


class JpegResponse(Response):
    media_type = JPEG_MEDIA_TYPE


@router.get("")
async def list_news(
    query: PageQueryDep, _actor: ActorDep, session: SessionDep
) -> Page[NewsSummary]:
    return await news.list_published_items(session, query=query)


@router.get("/{id}")
async def get_news_item(id: UUID, _actor: ActorDep, session: SessionDep) -> NewsDetail:
    return await news.get_published_item(session, item_id=id)


@router.get("/images/{id}", response_class=JpegResponse)
async def get_news_image(
    id: UUID, query: Annotated[NewsImageQuery, Query()], settings: SettingsDep, session: SessionDep
) -> Response:
    """A published item's image is public. A draft's needs the token in its `imageUrl`."""
    content = await news.get_image(session, settings=settings, image_id=id, token=query.token)
    # The content of an image ID never changes.
    cache_control = "no-store" if query.token else "private, max-age=604800, immutable"
    return JpegResponse(content, headers={"Cache-Control": cache_control})
