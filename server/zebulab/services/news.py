"""Published news, which every signed-in user may read, and the images of news items."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Text, cast, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_now
from zebulab.models.files import StoredFile
from zebulab.models.news import NewsItem
from zebulab.schemas.common import Page, PageQuery
from zebulab.schemas.news import NewsDetail, NewsSummary
from zebulab.services.pagination import Keyset, fetch_page
from zebulab.services.queries import fetch_row
from zebulab.services.tokens import read_token_subject, sign_token
from zebulab.settings import Settings

IMAGE_PATH_PREFIX = "/news/images/"
MAX_IMAGE_TOKEN_LIFETIME = timedelta(hours=2)

IS_PUBLISHED = NewsItem.published_at.is_not(None)
LATEST_PUBLISHED_FIRST = Keyset(NewsItem.published_at, NewsItem.id, is_descending=True)
ALL_SUMMARIES = select(
    NewsItem.id,
    NewsItem.title,
    # The concatenation is NULL when image_id is NULL.
    (literal(IMAGE_PATH_PREFIX) + cast(NewsItem.image_id, Text)).label("image_url"),
    NewsItem.published_at,
    NewsItem.created_at,
)
PUBLISHED_SUMMARIES = ALL_SUMMARIES.where(IS_PUBLISHED)


async def list_published_items(session: AsyncSession, *, query: PageQuery) -> Page[NewsSummary]:
    return await fetch_page(
        session,
        PUBLISHED_SUMMARIES,
        {},
        keyset=LATEST_PUBLISHED_FIRST,
        query=query,
        item_type=NewsSummary,
    )


async def get_published_item(session: AsyncSession, *, item_id: UUID) -> NewsDetail:
    statement = PUBLISHED_SUMMARIES.add_columns(NewsItem.body).where(NewsItem.id == item_id)
    return NewsDetail(**await fetch_row(session, statement, {}, object_name="article"))


def sign_image_url(settings: Settings, image_url: str) -> str:
    """Add a token that opens this image alone. It changes hourly, so a refetch keeps the URL."""
    start_of_hour = get_now().replace(minute=0, second=0, microsecond=0)
    token = sign_token(
        settings,
        audience="news_image",
        subject=image_url.removeprefix(IMAGE_PATH_PREFIX),
        expires_at=start_of_hour + MAX_IMAGE_TOKEN_LIFETIME,
    )
    return f"{image_url}?token={token}"


async def get_image(
    session: AsyncSession, *, settings: Settings, image_id: UUID, token: str | None
) -> bytes:
    """The image of a draft needs the `token` that sign_image_url added."""
    # The join keeps other stored files, such as report PDFs, out of reach.
    statement = (
        select(StoredFile.content)
        .join(NewsItem, NewsItem.image_id == StoredFile.id)
        .where(StoredFile.id == image_id)
    )
    subject = token and read_token_subject(settings, audience="news_image", token=token)
    if subject != str(image_id):
        statement = statement.where(IS_PUBLISHED)
    row = await fetch_row(session, statement, {}, object_name="image")
    return bytes(row["content"])
