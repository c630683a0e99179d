"""Keeps `search_entries` equal to the view `search_entry_sources`, which defines the text.

After a bulk load, run `INSERT INTO search_entries SELECT * FROM search_entry_sources`.
"""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

UPSERT_SEARCH_ENTRY = text(
    "INSERT INTO search_entries SELECT * FROM search_entry_sources WHERE order_id = :order_id"
    " ON CONFLICT (order_number) DO UPDATE SET text = excluded.text"
)


async def index_order(session: AsyncSession, *, order_id: UUID) -> None:
    """Call after the order's samples are inserted, or an `animal_ref` is updated."""
    await session.execute(UPSERT_SEARCH_ENTRY, {"order_id": order_id})
