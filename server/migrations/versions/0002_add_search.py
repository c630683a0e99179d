"""Add search"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

# NFKC composes accents and turns no-break spaces into spaces.
CREATE_NORMALISE_FUNCTION = r"""
CREATE FUNCTION normalise_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(replace(lower(normalize(value, NFKC)), ' ', ''), E'\t', '')
"""

# A search term has no line break, so it cannot match across two lines.
CREATE_SOURCE_VIEW = r"""
CREATE VIEW search_entry_sources AS
SELECT number AS order_number, id AS order_id, business_id, farm_id, sample_count,
    normalise_search_text(concat(
        (SELECT string_agg(animal_ref, E'\n') FROM samples WHERE order_id = orders.id),
        E'\n', code, '-S'
    )) AS text
FROM orders
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(CREATE_NORMALISE_FUNCTION)
    op.execute(CREATE_SOURCE_VIEW)
    op.create_table(
        "search_entries",
        sa.Column("order_number", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("sample_count", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_search_entries_order_id")
        ),
        sa.PrimaryKeyConstraint("order_number", name=op.f("pk_search_entries")),
    )
    op.execute("INSERT INTO search_entries SELECT * FROM search_entry_sources")
    for column_name in ("business_id", "farm_id"):
        op.create_index(
            op.f(f"ix_search_entries_{column_name}_order_number"),
            "search_entries",
            [column_name, "order_number"],
        )
    op.create_index(
        op.f("ix_search_entries_text"),
        "search_entries",
        ["text"],
        postgresql_using="gin",
        postgresql_ops={"text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )


def downgrade() -> None:
    op.drop_table("search_entries")
    op.execute("DROP VIEW search_entry_sources")
    op.execute("DROP FUNCTION normalise_search_text")
