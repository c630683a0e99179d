from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from zebulab.models.base import Base


class SearchEntry(Base):
    """The searchable text of one order: a stored row of the view `search_entry_sources`.

    Farm and business names are matched in their own tables, so a rename rewrites no entry.
    """

    __tablename__ = "search_entries"
    __table_args__ = (
        Index(None, "business_id", "order_number"),
        Index(None, "farm_id", "order_number"),
        Index(
            None,
            "text",
            postgresql_using="gin",
            postgresql_ops={"text": "gin_trgm_ops"},
            # In kB. Every search scans the whole pending list.
            postgresql_with={"gin_pending_list_limit": 512},
        ),
    )

    order_number: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    business_id: Mapped[UUID]
    farm_id: Mapped[UUID]
    sample_count: Mapped[int]
    # One normalised line per animal ID, then the order code followed by "-s".
    text: Mapped[str]
