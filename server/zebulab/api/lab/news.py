from uuid import UUID

from fastapi import APIRouter

from zebulab.api.dependencies import PageQueryDep, SessionDep, SettingsDep
from zebulab.api.uploads import MAX_UPLOAD_BYTES, UPLOAD_OPENAPI, UploadDep
from zebulab.schemas.common import Page
from zebulab.schemas.news import LabNewsDetail, NewsItemRequest, NewsItemUpdate, NewsSummary
from zebulab.services.lab import news

router = APIRouter(prefix="/news")


@router.get("")
async def list_lab_news(
    query: PageQueryDep, settings: SettingsDep, session: SessionDep
) -> Page[NewsSummary]:
    """Drafts and published items."""
    return await news.list_items(session, settings=settings, query=query)


@router.post("", status_code=201)
async def create_news_draft(
    request: NewsItemRequest, settings: SettingsDep, session: SessionDep
) -> LabNewsDetail:
    item_id = await news.create_draft(session, request=request)
    await session.commit()
    return await news.get_item(session, settings=settings, item_id=item_id)


@router.get("/{id}")
async def get_lab_news_item(id: UUID, settings: SettingsDep, session: SessionDep) -> LabNewsDetail:
    return await news.get_item(session, settings=settings, item_id=id)


@router.put("/{id}")
async def update_news_item(
    id: UUID, request: NewsItemUpdate, settings: SettingsDep, session: SessionDep
) -> LabNewsDetail:
    await news.update_item(session, item_id=id, request=request)
    # Read under the row lock, so that the version is that of this request's text.
    item = await news.get_item(session, settings=settings, item_id=id)
    await session.commit()
    return item


@router.delete("/{id}", status_code=204)
async def delete_news_item(id: UUID, session: SessionDep) -> None:
    await news.delete_item(session, item_id=id)
    await session.commit()


@router.post("/{id}/publish")
async def publish_news_item(id: UUID, settings: SettingsDep, session: SessionDep) -> LabNewsDetail:
    await news.publish_item(session, item_id=id)
    await session.commit()
    return await news.get_item(session, settings=settings, item_id=id)


@router.post("/{id}/unpublish")
async def unpublish_news_item(
    id: UUID, settings: SettingsDep, session: SessionDep
) -> LabNewsDetail:
    await news.unpublish_item(session, item_id=id)
    await session.commit()
    return await news.get_item(session, settings=settings, item_id=id)


@router.post("/{id}/image", max_body_size=MAX_UPLOAD_BYTES, openapi_extra=UPLOAD_OPENAPI)
async def upload_news_image(
    id: UUID, upload: UploadDep, settings: SettingsDep, session: SessionDep
) -> LabNewsDetail:
    """Replaces the item's image."""
    await news.set_image(session, item_id=id, content=upload.content)
    await session.commit()
    return await news.get_item(session, settings=settings, item_id=id)


@router.delete("/{id}/image")
async def remove_news_image(id: UUID, settings: SettingsDep, session: SessionDep) -> LabNewsDetail:
    await news.remove_image(session, item_id=id)
    await session.commit()
    return await news.get_item(session, settings=settings, item_id=id)
