"""Index file references, which PostgreSQL checks when a file is deleted"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index("ix_report_revisions_pdf_key", "report_revisions", ["pdf_key"])
    op.create_index("ix_report_attachments_file_id", "report_attachments", ["file_id"])


def downgrade() -> None:
    op.drop_index("ix_report_attachments_file_id", "report_attachments")
    op.drop_index("ix_report_revisions_pdf_key", "report_revisions")
