"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("language", sa.Enum("en", "tr", name="language", native_enum=False, length=32), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("plan_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("storage_quota_mb", sa.Integer(), nullable=False),
        sa.Column("storage_used_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sms_credits", sa.Integer(), nullable=False),
        sa.Column(
            "media_policy",
            sa.Enum("autoDeleteOldest", "block", name="mediapolicy", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("discount_limit_percent", sa.Integer(), nullable=False),
        sa.Column("last_order_number", sa.Integer(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_businesses_coordinates")),
        sa.CheckConstraint("discount_limit_percent BETWEEN 0 AND 100", name=op.f("ck_businesses_discount_limit")),
        sa.CheckConstraint("sms_credits >= 0", name=op.f("ck_businesses_sms_credits")),
        sa.CheckConstraint("storage_used_bytes >= 0", name=op.f("ck_businesses_storage_used")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "customer_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("processed_count", sa.Integer(), nullable=False),
        sa.Column("total_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_customer_imports_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_imports")),
    )
    op.create_index(op.f("ix_customer_imports_business_id"), "customer_imports", ["business_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "callcenter", "field", "plant", "accounting", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code_seed", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("is_emailed", sa.Boolean(), nullable=False),
        sa.Column("is_accepted", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_invitations_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitations_code_hash")),
    )
    op.create_index(op.f("ix_invitations_business_id"), "invitations", ["business_id"], unique=False)
    op.create_table(
        "logos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("png", sa.LargeBinary(), nullable=True),
        sa.Column("bitmap", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_logos_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logos")),
        sa.UniqueConstraint("business_id", name=op.f("uq_logos_business_id")),
    )
    op.create_index(op.f("ix_logos_business_id_version_id"), "logos", ["business_id", "version", "id"], unique=False)
    op.create_table(
        "pending_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_pending_emails_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_emails")),
    )
    op.create_index(op.f("ix_pending_emails_business_id"), "pending_emails", ["business_id"], unique=False)
    op.create_table(
        "price_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "module", sa.Enum("carpet", "upholstery", name="ordermodule", native_enum=False, length=32), nullable=False
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "pricing", sa.Enum("perM2", "perPiece", name="pricing", native_enum=False, length=32), nullable=False
        ),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("unit_price >= 0", name=op.f("ck_price_items_unit_price")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_price_items_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_items")),
    )
    op.create_index(
        op.f("ix_price_items_business_id_version_id"), "price_items", ["business_id", "version", "id"], unique=False
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("plan", "storage", "sms", name="packagekind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "confirmed", "cancelled", name="purchasestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_purchases_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("reference", name=op.f("uq_purchases_reference")),
    )
    op.create_index(op.f("ix_purchases_business_id"), "purchases", ["business_id"], unique=False)
    op.create_table(
        "sms_credit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "orderAllowance", "purchase", "message", "refund", name="creditreason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("change", sa.Integer(), nullable=False),
        sa.Column("balance_after", sa.Integer(), nullable=False),
        sa.Column("order_number", sa.Integer(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_sms_credit_entries_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_credit_entries")),
    )
    op.create_index(
        op.f("ix_sms_credit_entries_business_id_sequence_number"),
        "sms_credit_entries",
        ["business_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "sms_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "orderCreated",
                "priceMeasured",
                "outForDelivery",
                "delivered",
                "paymentReminder",
                name="smstemplatetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_sms_templates_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_templates")),
        sa.UniqueConstraint("business_id", "type", name=op.f("uq_sms_templates_business_id_type")),
    )
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", sa.Enum("label", "receipt", name="templatetype", native_enum=False, length=32), nullable=False
        ),
        sa.Column("paper_mm", sa.Integer(), nullable=False),
        sa.Column("fields", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("footer_text", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("paper_mm IN (58, 80)", name=op.f("ck_templates_paper_mm")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_templates_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
        sa.UniqueConstraint("business_id", "type", name=op.f("uq_templates_business_id_type")),
    )
    op.create_index(
        op.f("ix_templates_business_id_version_id"), "templates", ["business_id", "version", "id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "callcenter", "field", "plant", "accounting", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_users_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_business_id_version_id"), "users", ["business_id", "version", "id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("confirmed_generation", sa.Integer(), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_auth_sessions_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_business_id"), "auth_sessions", ["business_id"], unique=False)
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("second_phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("balance", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_customers_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["created_by_user_id"], ["users.id"], name=op.f("fk_customers_created_by_user_id")),
        sa.ForeignKeyConstraint(["merged_into_id"], ["customers.id"], name=op.f("fk_customers_merged_into_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
    )
    op.create_index(op.f("ix_customers_business_id_phone"), "customers", ["business_id", "phone"], unique=False)
    op.create_index(
        op.f("ix_customers_business_id_version_id"), "customers", ["business_id", "version", "id"], unique=False
    )
    op.create_index(op.f("ix_customers_created_by_user_id"), "customers", ["created_by_user_id"], unique=False)
    op.create_index(op.f("ix_customers_merged_into_id"), "customers", ["merged_into_id"], unique=False)
    op.create_index("ix_customers_name_order", "customers", ["business_id", "search_text", "id"], unique=False)
    op.create_index(
        "ix_customers_search",
        "customers",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "ledger_balances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("last_handover_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "method",
            sa.Enum("cash", "card", "transfer", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_held", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_ledger_balances_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ledger_balances_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_balances")),
        sa.UniqueConstraint("user_id", "method", "is_held", name=op.f("uq_ledger_balances_user_id_method_is_held")),
    )
    op.create_index(
        op.f("ix_ledger_balances_business_id_version_id"),
        "ledger_balances",
        ["business_id", "version", "id"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_password_resets_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_resets")),
    )
    op.create_index(op.f("ix_password_resets_business_id"), "password_resets", ["business_id"], unique=False)
    op.create_index(op.f("ix_password_resets_user_id"), "password_resets", ["user_id"], unique=False)
    op.create_table(
        "processed_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_processed_mutations_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_processed_mutations_user_id")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_processed_mutations")),
    )
    op.create_index(op.f("ix_processed_mutations_business_id"), "processed_mutations", ["business_id"], unique=False)
    op.create_table(
        "rejected_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "card", "transfer", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("card_ref", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "resolution",
            sa.Enum(
                "applied",
                "returnedByCollector",
                "returnedByOffice",
                "voided",
                name="resolution",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_rejected_payments_amount")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_rejected_payments_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["by_user_id"], ["users.id"], name=op.f("fk_rejected_payments_by_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rejected_payments")),
    )
    op.create_index(
        op.f("ix_rejected_payments_business_id_version_id"),
        "rejected_payments",
        ["business_id", "version", "id"],
        unique=False,
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("pickup", "delivery", "mixed", name="routetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("trip_number", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("draft", "running", "done", name="routestate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("stops", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("start", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("end", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_routes_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_routes_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routes")),
    )
    op.create_index(op.f("ix_routes_business_id_version_id"), "routes", ["business_id", "version", "id"], unique=False)
    op.create_index(op.f("ix_routes_driver_id"), "routes", ["driver_id"], unique=False)
    op.create_index(
        "ix_routes_unfinished", "routes", ["business_id"], unique=False, postgresql_where=sa.text("state <> 'done'")
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("neighbourhood", sa.Text(), nullable=False),
        sa.Column("directions", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("is_approximate", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_addresses_coordinates")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_addresses_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name=op.f("fk_addresses_customer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_business_id"), "addresses", ["business_id"], unique=False)
    op.create_index(op.f("ix_addresses_customer_id"), "addresses", ["customer_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column(
            "module", sa.Enum("carpet", "upholstery", name="ordermodule", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "pickup",
                "washing",
                "distribution",
                "delivered",
                "cancelled",
                name="orderstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pickup_date", sa.Date(), nullable=False),
        sa.Column("appointment_time", sa.Text(), nullable=True),
        sa.Column("delivery_date", sa.Date(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("paid", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("tracking_token", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("is_opening_balance", sa.Boolean(), nullable=False),
        sa.Column("last_item_index", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("address_id IS NOT NULL OR is_opening_balance", name=op.f("ck_orders_address")),
        sa.CheckConstraint("paid >= 0", name=op.f("ck_orders_paid")),
        sa.CheckConstraint("total >= 0", name=op.f("ck_orders_total")),
        sa.ForeignKeyConstraint(["address_id"], ["addresses.id"], name=op.f("fk_orders_address_id")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_orders_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name=op.f("fk_orders_customer_id")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_orders_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("business_id", "number", name=op.f("uq_orders_business_id_number")),
        sa.UniqueConstraint("tracking_token", name=op.f("uq_orders_tracking_token")),
    )
    op.create_index(op.f("ix_orders_address_id"), "orders", ["address_id"], unique=False)
    op.create_index(op.f("ix_orders_business_id_created_at"), "orders", ["business_id", "created_at"], unique=False)
    op.create_index(
        op.f("ix_orders_business_id_stage_number"), "orders", ["business_id", "stage", "number"], unique=False
    )
    op.create_index(op.f("ix_orders_business_id_updated_at"), "orders", ["business_id", "updated_at"], unique=False)
    op.create_index(op.f("ix_orders_business_id_version_id"), "orders", ["business_id", "version", "id"], unique=False)
    op.create_index(op.f("ix_orders_customer_id"), "orders", ["customer_id"], unique=False)
    op.create_index(op.f("ix_orders_driver_id_customer_id"), "orders", ["driver_id", "customer_id"], unique=False)
    op.create_index(op.f("ix_orders_driver_id_number"), "orders", ["driver_id", "number"], unique=False)
    op.create_index(
        "ix_orders_open",
        "orders",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("total <> paid AND stage <> 'cancelled'"),
    )
    op.create_index(
        "ix_orders_refund_due",
        "orders",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("stage = 'cancelled' AND paid > 0"),
    )
    op.create_index(
        "ix_orders_unsettled", "orders", ["business_id"], unique=False, postgresql_where=sa.text("total <> paid")
    )
    op.create_table(
        "discounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_discounts_amount")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_discounts_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["by_user_id"], ["users.id"], name=op.f("fk_discounts_by_user_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_discounts_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_discounts")),
    )
    op.create_index(op.f("ix_discounts_business_id_at"), "discounts", ["business_id", "at"], unique=False)
    op.create_index(op.f("ix_discounts_order_id"), "discounts", ["order_id"], unique=False)
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "collection",
                "reversal",
                "refund",
                "rejectedPayment",
                "expense",
                "handover",
                "difference",
                "opening",
                "advance",
                "deposit",
                "withdrawal",
                name="ledgerkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "fuel",
                "vehicle",
                "supplies",
                "meals",
                "wages",
                "rent",
                "utilities",
                "other",
                name="expensecategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("expected_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("reversed_entry_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "card", "transfer", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_held", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_ledger_entries_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["by_user_id"], ["users.id"], name=op.f("fk_ledger_entries_by_user_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_ledger_entries_order_id")),
        sa.ForeignKeyConstraint(
            ["reversed_entry_id"], ["ledger_entries.id"], name=op.f("fk_ledger_entries_reversed_entry_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ledger_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("reversed_entry_id", name=op.f("uq_ledger_entries_reversed_entry_id")),
    )
    op.create_index(
        op.f("ix_ledger_entries_business_id_at_sequence_number"),
        "ledger_entries",
        ["business_id", "at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_business_id_version_id"),
        "ledger_entries",
        ["business_id", "version", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_ledger_entries_operation_id"), "ledger_entries", ["operation_id"], unique=False)
    op.create_index(op.f("ix_ledger_entries_order_id"), "ledger_entries", ["order_id"], unique=False)
    op.create_index(op.f("ix_ledger_entries_user_id_at"), "ledger_entries", ["user_id", "at"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "orderCreated", "driverAssigned", "stageChanged", name="notificationkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_notifications_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_notifications_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_at"), "notifications", ["at"], unique=False)
    op.create_index(
        op.f("ix_notifications_business_id_version_id"), "notifications", ["business_id", "version", "id"], unique=False
    )
    op.create_index(op.f("ix_notifications_order_id"), "notifications", ["order_id"], unique=False)
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.create_table(
        "order_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("label_code", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("price_item_id", sa.Uuid(), nullable=True),
        sa.Column(
            "pricing", sa.Enum("perM2", "perPiece", name="pricing", native_enum=False, length=32), nullable=False
        ),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("width_cm", sa.Integer(), nullable=True),
        sa.Column("length_cm", sa.Integer(), nullable=True),
        sa.Column("pieces", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "received",
                "ready",
                "loaded",
                "delivered",
                "notCollected",
                name="itemstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rack", sa.Text(), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.CheckConstraint("pricing <> 'perPiece' OR pieces IS NOT NULL", name=op.f("ck_order_items_piece_count")),
        sa.CheckConstraint("(width_cm IS NULL) = (length_cm IS NULL)", name=op.f("ck_order_items_size_pair")),
        sa.CheckConstraint("pieces BETWEEN 1 AND 99", name=op.f("ck_order_items_piece_range")),
        sa.CheckConstraint("unit_price >= 0 AND line_total >= 0", name=op.f("ck_order_items_prices")),
        sa.CheckConstraint(
            "width_cm BETWEEN 10 AND 2000 AND length_cm BETWEEN 10 AND 2000", name=op.f("ck_order_items_size_range")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_order_items_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id")),
        sa.ForeignKeyConstraint(["price_item_id"], ["price_items.id"], name=op.f("fk_order_items_price_item_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_items")),
        sa.UniqueConstraint("order_id", "index", name=op.f("uq_order_items_order_id_index")),
    )
    op.create_index(op.f("ix_order_items_business_id"), "order_items", ["business_id"], unique=False)
    op.create_index(op.f("ix_order_items_price_item_id"), "order_items", ["price_item_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "card", "transfer", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("card_ref", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("reversed_payment_id", sa.Uuid(), nullable=True),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "amount <> 0 AND (amount < 0) = (reversed_payment_id IS NOT NULL)", name=op.f("ck_payments_amount")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_payments_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["by_user_id"], ["users.id"], name=op.f("fk_payments_by_user_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name=op.f("fk_payments_customer_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payments_order_id")),
        sa.ForeignKeyConstraint(["reversed_payment_id"], ["payments.id"], name=op.f("fk_payments_reversed_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_business_id_at"), "payments", ["business_id", "at"], unique=False)
    op.create_index(op.f("ix_payments_customer_id"), "payments", ["customer_id"], unique=False)
    op.create_index(op.f("ix_payments_order_id"), "payments", ["order_id"], unique=False)
    op.create_index(op.f("ix_payments_reversed_payment_id"), "payments", ["reversed_payment_id"], unique=False)
    op.create_table(
        "previous_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_previous_assignments_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_previous_assignments_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_previous_assignments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_previous_assignments")),
        sa.UniqueConstraint("order_id", "user_id", name=op.f("uq_previous_assignments_order_id_user_id")),
    )
    op.create_index(
        op.f("ix_previous_assignments_business_id_version_id"),
        "previous_assignments",
        ["business_id", "version", "id"],
        unique=False,
    )
    op.create_table(
        "sms_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "template_type",
            sa.Enum(
                "orderCreated",
                "priceMeasured",
                "outForDelivery",
                "delivered",
                "paymentReminder",
                name="smstemplatetype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("by_user_id", sa.Uuid(), nullable=True),
        sa.Column("to", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("credit_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "failed", name="smsstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum("gateway", "interrupted", "noCredits", "outdated", name="smsfailure", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("is_resent", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_attempted", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_sms_logs_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["by_user_id"], ["users.id"], name=op.f("fk_sms_logs_by_user_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_sms_logs_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_logs")),
    )
    op.create_index(op.f("ix_sms_logs_business_id"), "sms_logs", ["business_id"], unique=False)
    op.create_index(op.f("ix_sms_logs_by_user_id"), "sms_logs", ["by_user_id"], unique=False)
    op.create_index(op.f("ix_sms_logs_order_id"), "sms_logs", ["order_id"], unique=False)
    op.create_index(
        "ix_sms_logs_unsettled", "sms_logs", ["due_at"], unique=False, postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.create_table(
        "stage_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "from_stage",
            sa.Enum(
                "pickup",
                "washing",
                "distribution",
                "delivered",
                "cancelled",
                name="orderstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "to_stage",
            sa.Enum(
                "pickup",
                "washing",
                "distribution",
                "delivered",
                "cancelled",
                name="orderstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stage_events_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["by_user_id"], ["users.id"], name=op.f("fk_stage_events_by_user_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_stage_events_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_events")),
    )
    op.create_index(op.f("ix_stage_events_business_id_at"), "stage_events", ["business_id", "at"], unique=False)
    op.create_index(op.f("ix_stage_events_order_id"), "stage_events", ["order_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Enum("photo", "video", name="mediakind", native_enum=False, length=32), nullable=False),
        sa.Column("phase", sa.Enum("before", "after", name="mediaphase", native_enum=False, length=32), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("link_secret", sa.Text(), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_media_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["by_user_id"], ["users.id"], name=op.f("fk_media_by_user_id")),
        sa.ForeignKeyConstraint(["item_id"], ["order_items.id"], name=op.f("fk_media_item_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_media_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_media_storage_key")),
    )
    op.create_index(
        op.f("ix_media_business_id_created_at_id"), "media", ["business_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_media_by_user_id"), "media", ["by_user_id"], unique=False)
    op.create_index(op.f("ix_media_item_id"), "media", ["item_id"], unique=False)
    op.create_index(op.f("ix_media_order_id"), "media", ["order_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_media_order_id"), table_name="media")
    op.drop_index(op.f("ix_media_item_id"), table_name="media")
    op.drop_index(op.f("ix_media_by_user_id"), table_name="media")
    op.drop_index(op.f("ix_media_business_id_created_at_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_stage_events_order_id"), table_name="stage_events")
    op.drop_index(op.f("ix_stage_events_business_id_at"), table_name="stage_events")
    op.drop_table("stage_events")
    op.drop_index("ix_sms_logs_unsettled", table_name="sms_logs", postgresql_where=sa.text("due_at IS NOT NULL"))
    op.drop_index(op.f("ix_sms_logs_order_id"), table_name="sms_logs")
    op.drop_index(op.f("ix_sms_logs_by_user_id"), table_name="sms_logs")
    op.drop_index(op.f("ix_sms_logs_business_id"), table_name="sms_logs")
    op.drop_table("sms_logs")
    op.drop_index(op.f("ix_previous_assignments_business_id_version_id"), table_name="previous_assignments")
    op.drop_table("previous_assignments")
    op.drop_index(op.f("ix_payments_reversed_payment_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_order_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_customer_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_business_id_at"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_order_items_price_item_id"), table_name="order_items")
    op.drop_index(op.f("ix_order_items_business_id"), table_name="order_items")
    op.drop_table("order_items")
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_order_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_business_id_version_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_ledger_entries_user_id_at"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_order_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_operation_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_business_id_version_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_business_id_at_sequence_number"), table_name="ledger_entries")
    op.drop_table("ledger_entries")
    op.drop_index(op.f("ix_discounts_order_id"), table_name="discounts")
    op.drop_index(op.f("ix_discounts_business_id_at"), table_name="discounts")
    op.drop_table("discounts")
    op.drop_index("ix_orders_unsettled", table_name="orders", postgresql_where=sa.text("total <> paid"))
    op.drop_index(
        "ix_orders_refund_due", table_name="orders", postgresql_where=sa.text("stage = 'cancelled' AND paid > 0")
    )
    op.drop_index(
        "ix_orders_open", table_name="orders", postgresql_where=sa.text("total <> paid AND stage <> 'cancelled'")
    )
    op.drop_index(op.f("ix_orders_driver_id_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_driver_id_customer_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_customer_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_business_id_version_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_business_id_updated_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_business_id_stage_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_business_id_created_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_address_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(op.f("ix_addresses_customer_id"), table_name="addresses")
    op.drop_index(op.f("ix_addresses_business_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_index("ix_routes_unfinished", table_name="routes", postgresql_where=sa.text("state <> 'done'"))
    op.drop_index(op.f("ix_routes_driver_id"), table_name="routes")
    op.drop_index(op.f("ix_routes_business_id_version_id"), table_name="routes")
    op.drop_table("routes")
    op.drop_index(op.f("ix_rejected_payments_business_id_version_id"), table_name="rejected_payments")
    op.drop_table("rejected_payments")
    op.drop_index(op.f("ix_processed_mutations_business_id"), table_name="processed_mutations")
    op.drop_table("processed_mutations")
    op.drop_index(op.f("ix_password_resets_user_id"), table_name="password_resets")
    op.drop_index(op.f("ix_password_resets_business_id"), table_name="password_resets")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_ledger_balances_business_id_version_id"), table_name="ledger_balances")
    op.drop_table("ledger_balances")
    op.drop_index(
        "ix_customers_search",
        table_name="customers",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index("ix_customers_name_order", table_name="customers")
    op.drop_index(op.f("ix_customers_merged_into_id"), table_name="customers")
    op.drop_index(op.f("ix_customers_created_by_user_id"), table_name="customers")
    op.drop_index(op.f("ix_customers_business_id_version_id"), table_name="customers")
    op.drop_index(op.f("ix_customers_business_id_phone"), table_name="customers")
    op.drop_table("customers")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_business_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_users_business_id_version_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_templates_business_id_version_id"), table_name="templates")
    op.drop_table("templates")
    op.drop_table("sms_templates")
    op.drop_index(op.f("ix_sms_credit_entries_business_id_sequence_number"), table_name="sms_credit_entries")
    op.drop_table("sms_credit_entries")
    op.drop_index(op.f("ix_purchases_business_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_price_items_business_id_version_id"), table_name="price_items")
    op.drop_table("price_items")
    op.drop_index(op.f("ix_pending_emails_business_id"), table_name="pending_emails")
    op.drop_table("pending_emails")
    op.drop_index(op.f("ix_logos_business_id_version_id"), table_name="logos")
    op.drop_table("logos")
    op.drop_index(op.f("ix_invitations_business_id"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_customer_imports_business_id"), table_name="customer_imports")
    op.drop_table("customer_imports")
    op.drop_table("rate_limit_counters")
    op.drop_table("businesses")
