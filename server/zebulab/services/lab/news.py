"""Writing and publishing news."""

from uuid import UUID, uuid4

from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.adapters.images import JPEG_MEDIA_TYPE
from zebulab.clock import get_now
from zebulab.domain.versions import compute_version, is_stale_save
from zebulab.errors import ConflictError, InvalidFieldsError
from zebulab.models.files import StoredFile
from zebulab.models.news import NewsItem
from zebulab.schemas.common import Page, PageQuery
from zebulab.schemas.live_events import LiveEventType
from zebulab.schemas.news import LabNewsDetail, NewsItemRequest, NewsItemUpdate, NewsSummary
from zebulab.services.lab.images import convert_uploaded_image
from zebulab.services.news import ALL_SUMMARIES, sign_image_url
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import build_not_found_error, fetch_row
from zebulab.services.side_effects import queue_public_event
from zebulab.settings import Settings

MAX_IMAGE_EDGE = 1440
UNREADABLE_FILE_MESSAGE = "This file could not be read as an image. Choose a JPEG, PNG or WebP."
LATEST_CREATED_FIRST = Keyset(NewsItem.created_at, NewsItem.id, is_descending=True)


def sign_draft_image(settings: Settings, item: NewsSummary) -> None:
    if item.image_url and item.published_at is None:
        item.image_url = sign_image_url(settings, item.image_url)


def compute_text_version(title: str, body: str) -> UUID:
    return compute_version(NewsItemRequest.model_construct(title=title, body=body))


async def list_items(
    session: AsyncSession, *, settings: Settings, query: PageQuery
) -> Page[NewsSummary]:
    page = await fetch_page(
        session, ALL_SUMMARIES, {}, keyset=LATEST_CREATED_FIRST, query=query, item_type=NewsSummary
    )
    for item in page.items:
        sign_draft_image(settings, item)
    return page


async def get_item(session: AsyncSession, *, settings: Settings, item_id: UUID) -> LabNewsDetail:
    statement = ALL_SUMMARIES.add_columns(NewsItem.body).where(NewsItem.id == item_id)
    row = await fetch_row(session, statement, {}, object_name="article")
    item = LabNewsDetail(**row, version=compute_text_version(row["title"], row["body"]))
    sign_draft_image(settings, item)
    return item


async def lock_item(session: AsyncSession, item_id: UUID) -> NewsItem:
    """Lock the item for a change, which the commit announces if the item is published now."""
    item = await session.get(NewsItem, item_id, with_for_update=True, populate_existing=True)
    if item is None:
        raise build_not_found_error("article")
    if item.published_at:
        queue_public_event(session, LiveEventType.NEWS_CHANGED)
    return item


def require_body(body: str) -> None:
    if not body:
        raise InvalidFieldsError({"body": "A published item needs some text."})


async def create_draft(session: AsyncSession, *, request: NewsItemRequest) -> UUID:
    item = NewsItem(title=request.title, body=request.body)
    session.add(item)
    await session.flush()
    return item.id


async def update_item(session: AsyncSession, *, item_id: UUID, request: NewsItemUpdate) -> None:
    item = await lock_item(session, item_id)
    stored_version = compute_text_version(item.title, item.body)
    if is_stale_save(version=request.version, stored_version=stored_version, content=request):
        raise ConflictError(
            "news_item_changed", "A colleague changed this article while you were editing it."
        )
    if item.published_at:
        require_body(request.body)
    item.title, item.body = request.title, request.body
    await session.flush()


async def publish_item(session: AsyncSession, *, item_id: UUID) -> None:
    """Idempotent: an item that is already published keeps its date."""
    item = await lock_item(session, item_id)
    if item.published_at is None:
        require_body(item.body)
        item.published_at = get_now()
        await session.flush()
        queue_public_event(session, LiveEventType.NEWS_CHANGED)


async def unpublish_item(session: AsyncSession, *, item_id: UUID) -> None:
    item = await lock_item(session, item_id)
    item.published_at = None
    await session.flush()


async def delete_item(session: AsyncSession, *, item_id: UUID) -> None:
    item = await lock_item(session, item_id)
    await replace_image(session, item, None)
    await session.delete(item)
    await session.flush()


async def replace_image(session: AsyncSession, item: NewsItem, image_id: UUID | None) -> None:
    previous_image_id, item.image_id = item.image_id, image_id
    await session.flush()
    if previous_image_id:
        await session.execute(delete(StoredFile).where(StoredFile.id == previous_image_id))


async def set_image(session: AsyncSession, *, item_id: UUID, content: bytes) -> None:
    jpeg = await convert_uploaded_image(
        content, max_edge=MAX_IMAGE_EDGE, unreadable_message=UNREADABLE_FILE_MESSAGE
    )
    item = await lock_item(session, item_id)
    image_id = uuid4()
    await session.execute(
        insert(StoredFile).values(id=image_id, media_type=JPEG_MEDIA_TYPE, content=jpeg)
    )
    await replace_image(session, item, image_id)


async def remove_image(session: AsyncSession, *, item_id: UUID) -> None:
    await replace_image(session, await lock_item(session, item_id), None)
