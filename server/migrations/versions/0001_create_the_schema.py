"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "analyses",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("species", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sample_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("turnaround_days", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_analyses")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_delivered_at_next_attempt_at"),
        "outbox_messages",
        ["delivered_at", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "stored_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_files")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "client",
                "vet",
                "lab",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column("emails_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "email IS NOT NULL OR NOT active", name=op.f("ck_users_active_user_has_email")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "analytes",
        sa.Column("analysis_code", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "result_type",
            sa.Enum(
                "numeric",
                "choice",
                "text",
                name="resulttype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("decimal_places", sa.Integer(), nullable=False),
        sa.Column("min_value", sa.Double(), nullable=True),
        sa.Column("max_value", sa.Double(), nullable=True),
        sa.Column("reference_ranges", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("bands", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["analysis_code"], ["analyses.code"], name=op.f("fk_analytes_analysis_code")
        ),
        sa.PrimaryKeyConstraint("analysis_code", "code", name=op.f("pk_analytes")),
    )
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tax_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_businesses_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
        sa.UniqueConstraint("owner_user_id", name=op.f("uq_businesses_owner_user_id")),
    )
    op.create_index(op.f("ix_businesses_name_id"), "businesses", ["name", "id"], unique=False)
    op.create_table(
        "news_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["stored_files.id"], name=op.f("fk_news_items_image_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_news_items")),
    )
    op.create_index(
        op.f("ix_news_items_published_at"), "news_items", ["published_at"], unique=False
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("challenge", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passkey_challenges_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkey_challenges")),
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "farms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("reg_code", sa.Text(), nullable=False),
        sa.Column("species", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_farms_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_farms")),
    )
    op.create_index(op.f("ix_farms_business_id"), "farms", ["business_id"], unique=False)
    op.create_table(
        "vet_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("vet_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "revoked",
                name="vetlinkstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("auto_share", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'active' OR vet_user_id IS NOT NULL",
            name=op.f("ck_vet_links_active_has_vet"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_vet_links_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["vet_user_id"], ["users.id"], name=op.f("fk_vet_links_vet_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vet_links")),
    )
    op.create_index(op.f("ix_vet_links_business_id"), "vet_links", ["business_id"], unique=False)
    op.create_index(
        op.f("ix_vet_links_business_id_email"),
        "vet_links",
        ["business_id", "email"],
        unique=True,
        postgresql_where=sa.text("status <> 'revoked'"),
    )
    op.create_index(op.f("ix_vet_links_email"), "vet_links", ["email"], unique=False)
    op.create_index(
        op.f("ix_vet_links_vet_user_id_status_business_id"),
        "vet_links",
        ["vet_user_id", "status", "business_id"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("code_prefix", sa.Text(), nullable=False),
        sa.Column(
            "code",
            sa.Text(),
            sa.Computed(
                "code_prefix || '-' || lpad(number::text, greatest(6, length(number::text)), '0')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "created_by_role",
            sa.Enum(
                "client",
                "vet",
                "lab",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "awaiting_approval",
                "rejected",
                "pending",
                "in_progress",
                "delivered",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("amendment_reason", sa.Text(), nullable=True),
        sa.Column("dispatch_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("sample_count", sa.Integer(), nullable=False),
        sa.Column("analyses", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("turnaround_days", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)", name=op.f("ck_orders_rejection")
        ),
        sa.CheckConstraint("sample_count BETWEEN 1 AND 200", name=op.f("ck_orders_sample_count")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_orders_business_id")
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_orders_created_by")),
        sa.ForeignKeyConstraint(["farm_id"], ["farms.id"], name=op.f("fk_orders_farm_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("code", name=op.f("uq_orders_code")),
        sa.UniqueConstraint(
            "created_by", "idempotency_key", name=op.f("uq_orders_created_by_idempotency_key")
        ),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
    )
    op.create_index(
        op.f("ix_orders_business_id_number"), "orders", ["business_id", "number"], unique=False
    )
    op.create_index(
        op.f("ix_orders_business_id_status_number"),
        "orders",
        ["business_id", "status", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_farm_id_status_number"),
        "orders",
        ["farm_id", "status", "number"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_status_number"), "orders", ["status", "number"], unique=False)
    op.create_index(
        op.f("ix_orders_created_by_updated_at"),
        "orders",
        ["created_by", "updated_at"],
        unique=False,
        postgresql_where=sa.text("reject_reason IS NOT NULL"),
    )
    op.create_index(op.f("ix_orders_farm_id_number"), "orders", ["farm_id", "number"], unique=False)
    op.create_index(
        op.f("ix_orders_status_due_date_number"),
        "orders",
        ["status", "due_date", "number"],
        unique=False,
    )
    op.create_index(
        "ix_orders_open_amendments",
        "orders",
        ["due_date", "number"],
        postgresql_where=sa.text("amendment_reason IS NOT NULL"),
    )
    op.create_table(
        "order_events",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "created",
                "approved",
                "rejected",
                "cancelled",
                "started",
                "published",
                "amendment_started",
                "amendment_discarded",
                "samples_received",
                "receipt_undone",
                "sample_corrected",
                "results_entered",
                "samples_finalised",
                "sample_not_tested",
                "sample_reopened",
                name="ordereventtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("sample_indexes", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_order_events_actor_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("order_id", "id", name=op.f("pk_order_events")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                name="reportstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("draft_comments", sa.Text(), nullable=False),
        sa.Column("revision_number", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'published') = (published_at IS NOT NULL)",
            name=op.f("ck_reports_publication"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_reports_business_id")
        ),
        sa.ForeignKeyConstraint(["farm_id"], ["farms.id"], name=op.f("fk_reports_farm_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_reports_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("order_id", name=op.f("uq_reports_order_id")),
    )
    op.create_index(
        op.f("ix_reports_business_id_published_at_id"),
        "reports",
        ["business_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_farm_id_published_at_id"),
        "reports",
        ["farm_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_published_at_id"), "reports", ["published_at", "id"], unique=False
    )
    op.create_table(
        "samples",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("withdrawal_reason", sa.Text(), nullable=True),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column(
            "species",
            sa.Enum(
                "cattle",
                "pig",
                "sheep",
                "goat",
                "poultry",
                "horse",
                "dog",
                "cat",
                name="species",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("animal_ref", sa.Text(), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=True),
        sa.Column("sample_type", sa.Text(), nullable=False),
        sa.Column("analysis_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "expected",
                "received",
                "processing",
                "final",
                "not_tested",
                name="samplestatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("not_tested_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(status = 'not_tested') = (not_tested_reason IS NOT NULL)",
            name=op.f("ck_samples_not_tested_reason"),
        ),
        sa.CheckConstraint(
            "status = 'not_tested' OR (status = 'expected') = (received_at IS NULL)",
            name=op.f("ck_samples_receipt"),
        ),
        sa.CheckConstraint("cardinality(analysis_codes) > 0", name=op.f("ck_samples_has_analysis")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_samples_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_samples")),
        sa.UniqueConstraint("order_id", "index", name=op.f("uq_samples_order_id_index")),
    )
    op.create_index(op.f("ix_samples_animal_id"), "samples", ["animal_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "approval_needed",
                "samples_received",
                "report_available_client",
                "report_available_vet",
                name="notificationtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("revision_number", sa.Integer(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_notifications_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_notifications_report_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id",
            "order_id",
            "type",
            "revision_number",
            name=op.f("uq_notifications_user_id_order_id_type_revision_number"),
        ),
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "report_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("revision_number", sa.Integer(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_report_attachments_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["stored_files.id"], name=op.f("fk_report_attachments_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_report_attachments_report_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_attachments")),
    )
    op.create_index(
        op.f("ix_report_attachments_report_id"), "report_attachments", ["report_id"], unique=False
    )
    op.create_table(
        "report_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("amendment_reason", sa.Text(), nullable=True),
        sa.Column("comments", sa.Text(), nullable=False),
        sa.Column("headline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("herd_summaries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("pdf_key", sa.Uuid(), nullable=False),
        sa.Column("published_by", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pdf_key"], ["stored_files.id"], name=op.f("fk_report_revisions_pdf_key")
        ),
        sa.ForeignKeyConstraint(
            ["published_by"], ["users.id"], name=op.f("fk_report_revisions_published_by")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_report_revisions_report_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_revisions")),
        sa.UniqueConstraint(
            "report_id", "number", name=op.f("uq_report_revisions_report_id_number")
        ),
    )
    op.create_table(
        "report_shares",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("vet_user_id", sa.Uuid(), nullable=False),
        sa.Column("shared_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("farm_id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_report_shares_report_id")
        ),
        sa.ForeignKeyConstraint(
            ["vet_user_id"], ["users.id"], name=op.f("fk_report_shares_vet_user_id")
        ),
        sa.PrimaryKeyConstraint("report_id", "vet_user_id", name=op.f("pk_report_shares")),
    )
    op.create_index(
        op.f("ix_report_shares_vet_user_id_published_at_report_id"),
        "report_shares",
        ["vet_user_id", "published_at", "report_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_report_shares_vet_user_id_business_id_published_at_report_id"),
        "report_shares",
        ["vet_user_id", "business_id", "published_at", "report_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_report_shares_vet_user_id_farm_id_published_at_report_id"),
        "report_shares",
        ["vet_user_id", "farm_id", "published_at", "report_id"],
        unique=False,
    )
    op.create_table(
        "results",
        sa.Column("sample_id", sa.Uuid(), nullable=False),
        sa.Column("analysis_code", sa.Text(), nullable=False),
        sa.Column("analyte_code", sa.Text(), nullable=False),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Text(), nullable=True),
        sa.Column("numeric_value", sa.Double(), nullable=True),
        sa.Column(
            "flag",
            sa.Enum(
                "normal",
                "low",
                "high",
                "positive",
                "negative",
                "inconclusive",
                name="flag",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("not_tested_reason", sa.Text(), nullable=True),
        sa.Column("analyte_name", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "result_type",
            sa.Enum(
                "numeric",
                "choice",
                "text",
                name="resulttype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("ref_low", sa.Double(), nullable=True),
        sa.Column("ref_high", sa.Double(), nullable=True),
        sa.Column("reference_text", sa.Text(), nullable=False),
        sa.Column("bands", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=False),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(value IS NULL) <> (not_tested_reason IS NULL)",
            name=op.f("ck_results_value_or_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["analysis_code", "analyte_code"],
            ["analytes.analysis_code", "analytes.code"],
            name=op.f("fk_results_analysis_code_analyte_code"),
        ),
        sa.ForeignKeyConstraint(["entered_by"], ["users.id"], name=op.f("fk_results_entered_by")),
        sa.ForeignKeyConstraint(["sample_id"], ["samples.id"], name=op.f("fk_results_sample_id")),
        sa.PrimaryKeyConstraint(
            "sample_id", "analysis_code", "analyte_code", name=op.f("pk_results")
        ),
    )
    op.create_table(
        "published_samples",
        sa.Column("revision_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("results", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column(
            "species",
            sa.Enum(
                "cattle",
                "pig",
                "sheep",
                "goat",
                "poultry",
                "horse",
                "dog",
                "cat",
                name="species",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("animal_ref", sa.Text(), nullable=False),
        sa.Column("animal_id", sa.Uuid(), nullable=True),
        sa.Column("sample_type", sa.Text(), nullable=False),
        sa.Column("analysis_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "expected",
                "received",
                "processing",
                "final",
                "not_tested",
                name="samplestatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("not_tested_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["id"], ["samples.id"], name=op.f("fk_published_samples_id")),
        sa.ForeignKeyConstraint(
            ["revision_id"], ["report_revisions.id"], name=op.f("fk_published_samples_revision_id")
        ),
        sa.PrimaryKeyConstraint("revision_id", "index", name=op.f("pk_published_samples")),
    )
    op.create_index(
        op.f("ix_published_samples_animal_id"), "published_samples", ["animal_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_published_samples_animal_id"), table_name="published_samples")
    op.drop_table("published_samples")
    op.drop_table("results")
    op.drop_index(
        op.f("ix_report_shares_vet_user_id_published_at_report_id"), table_name="report_shares"
    )
    op.drop_index(
        op.f("ix_report_shares_vet_user_id_business_id_published_at_report_id"),
        table_name="report_shares",
    )
    op.drop_index(
        op.f("ix_report_shares_vet_user_id_farm_id_published_at_report_id"),
        table_name="report_shares",
    )
    op.drop_table("report_shares")
    op.drop_table("report_revisions")
    op.drop_index(op.f("ix_report_attachments_report_id"), table_name="report_attachments")
    op.drop_table("report_attachments")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_samples_animal_id"), table_name="samples")
    op.drop_table("samples")
    op.drop_index(op.f("ix_reports_published_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_farm_id_published_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_business_id_published_at_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_table("order_events")
    op.drop_index("ix_orders_open_amendments", table_name="orders")
    op.drop_index(op.f("ix_orders_status_due_date_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_farm_id_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_business_id_status_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_business_id_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_farm_id_status_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_status_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_created_by_updated_at"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(op.f("ix_vet_links_vet_user_id_status_business_id"), table_name="vet_links")
    op.drop_index(op.f("ix_vet_links_email"), table_name="vet_links")
    op.drop_index(
        op.f("ix_vet_links_business_id_email"),
        table_name="vet_links",
        postgresql_where=sa.text("status <> 'revoked'"),
    )
    op.drop_index(op.f("ix_vet_links_business_id"), table_name="vet_links")
    op.drop_table("vet_links")
    op.drop_index(op.f("ix_farms_business_id"), table_name="farms")
    op.drop_table("farms")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_passkeys_user_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_table("passkey_challenges")
    op.drop_index(op.f("ix_news_items_published_at"), table_name="news_items")
    op.drop_table("news_items")
    op.drop_index(op.f("ix_businesses_name_id"), table_name="businesses")
    op.drop_table("businesses")
    op.drop_table("analytes")
    op.drop_table("users")
    op.drop_table("stored_files")
    op.drop_table("rate_limit_counters")
    op.drop_index(
        op.f("ix_outbox_messages_delivered_at_next_attempt_at"), table_name="outbox_messages"
    )
    op.drop_table("outbox_messages")
    op.drop_table("one_time_codes")
    op.drop_table("analyses")
