"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "sign_in_attempts",
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("contact", name=op.f("pk_sign_in_attempts")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("used", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("delivery_failed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_address_created_at"),
        "sign_in_codes",
        ["client_address", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_contact_created_at"),
        "sign_in_codes",
        ["contact", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("contact", name=op.f("uq_users_contact")),
    )
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("receipt_header", sa.Text(), server_default="", nullable=False),
        sa.Column("receipt_footer", sa.Text(), server_default="", nullable=False),
        sa.Column("day_start_hour", sa.SmallInteger(), server_default="0", nullable=False),
        sa.Column("next_receipt_no", sa.BigInteger(), server_default="1", nullable=False),
        sa.Column("version", sa.BigInteger(), server_default="1", nullable=False),
        sa.CheckConstraint(
            "day_start_hour BETWEEN 0 AND 23", name=op.f("ck_businesses_day_start_hour")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_businesses_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_refresh_tokens_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refresh_tokens")),
    )
    op.create_table(
        "audit_events",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "created",
                "accepted",
                "note_changed",
                "truckload_changed",
                "voided",
                "replaces",
                "replaced_by",
                "printed",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "details", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_audit_events_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_business_id_record_id"),
        "audit_events",
        ["business_id", "record_id"],
        unique=False,
    )
    op.create_table(
        "buyers",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("deposit_balance", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("debt_balance", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("last_sale_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "last_prices",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("debt_balance >= 0", name=op.f("ck_buyers_debt_balance")),
        sa.CheckConstraint("deposit_balance >= 0", name=op.f("ck_buyers_deposit_balance")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_buyers_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_buyers")),
    )
    op.create_index(
        op.f("ix_buyers_business_id_normalized_name"),
        "buyers",
        ["business_id", "normalized_name"],
        unique=True,
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_index(
        op.f("ix_buyers_business_id_version"), "buyers", ["business_id", "version"], unique=False
    )
    op.create_table(
        "members",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("owner", "clerk", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "removed", name="memberstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("invited_contact", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_members_business_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id")),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_members")),
        sa.UniqueConstraint(
            "business_id", "invited_contact", name=op.f("uq_members_business_id_invited_contact")
        ),
    )
    op.create_index(
        op.f("ix_members_invited_contact"), "members", ["invited_contact"], unique=False
    )
    op.create_index(
        op.f("ix_members_user_id_business_id"), "members", ["user_id", "business_id"], unique=False
    )
    op.create_table(
        "review_items",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "entry_type",
            sa.Enum(
                "sale",
                "repayment",
                "deposit",
                "buyer",
                "truckload",
                "settlement_line",
                name="reviewentrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("request", sa.Text(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "discarded",
                name="reviewstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("discard_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_review_items_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_review_items")),
    )
    op.create_index(
        op.f("ix_review_items_business_id_version"),
        "review_items",
        ["business_id", "version"],
        unique=False,
    )
    op.create_table(
        "truckloads",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("supplier", sa.Text(), nullable=False),
        sa.Column("arrived_on", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "settled", name="truckloadstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("commission_basis_points", sa.Integer(), nullable=True),
        sa.Column("sales_total", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("sale_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "sales_total >= 0 AND sale_count >= 0", name=op.f("ck_truckloads_sales")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_truckloads_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_truckloads")),
    )
    op.create_index(
        op.f("ix_truckloads_business_id_status_arrived_on"),
        "truckloads",
        ["business_id", "status", "arrived_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_truckloads_business_id_version"),
        "truckloads",
        ["business_id", "version"],
        unique=False,
    )
    op.create_table(
        "records",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "sale",
                "repayment",
                "deposit",
                "credit_note",
                "deposit_refund",
                name="recordtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("receipt_no", sa.BigInteger(), nullable=False),
        sa.Column("provisional_no", sa.Text(), nullable=True),
        sa.Column("buyer_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash", "transfer", "deposit", name="paymentmethod", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_opening", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("truckload_id", sa.Uuid(), nullable=True),
        sa.Column(
            "lines", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("paid_now", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("deposit_used", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("outstanding", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("write_off", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("credited_amount", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("excess_amount", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("debt_before", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("debt_after", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("deposit_after", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("voided", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_records_amount")),
        sa.CheckConstraint(
            "excess_amount BETWEEN 0 AND amount", name=op.f("ck_records_excess_amount")
        ),
        sa.CheckConstraint(
            "outstanding BETWEEN 0 AND amount - paid_now - deposit_used",
            name=op.f("ck_records_outstanding"),
        ),
        sa.CheckConstraint("paid_now >= 0 AND deposit_used >= 0", name=op.f("ck_records_payments")),
        sa.ForeignKeyConstraint(
            ["business_id", "buyer_id"],
            ["buyers.business_id", "buyers.id"],
            name=op.f("fk_records_business_id_buyer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "sale_id"],
            ["records.business_id", "records.id"],
            name=op.f("fk_records_business_id_sale_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "truckload_id"],
            ["truckloads.business_id", "truckloads.id"],
            name=op.f("fk_records_business_id_truckload_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_records_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_records")),
        sa.UniqueConstraint(
            "business_id", "receipt_no", name=op.f("uq_records_business_id_receipt_no")
        ),
        postgresql_with={
            "autovacuum_analyze_scale_factor": 0.01,
            "autovacuum_vacuum_insert_scale_factor": 0.01,
        },
    )
    op.create_index(
        op.f("ix_records_business_id_sale_id"),
        "records",
        ["business_id", "sale_id"],
        unique=False,
        postgresql_where=sa.text("sale_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_records_business_id_version"), "records", ["business_id", "version"], unique=False
    )
    op.create_index(
        "ix_records_by_buyer",
        "records",
        ["business_id", "buyer_id", "created_at", "receipt_no"],
        unique=False,
    )
    op.create_index(
        "ix_records_by_provisional_no",
        "records",
        ["business_id", sa.literal_column("upper(provisional_no)")],
        unique=False,
    )
    op.create_index(
        "ix_records_by_truckload",
        "records",
        ["business_id", "truckload_id", "created_at", "receipt_no"],
        unique=False,
        postgresql_where=sa.text("truckload_id IS NOT NULL"),
    )
    op.create_index(
        "ix_records_by_type",
        "records",
        ["business_id", "type", "created_at", "receipt_no"],
        unique=False,
        postgresql_include=[
            "method",
            "is_opening",
            "created_by",
            "voided",
            "amount",
            "paid_now",
            "deposit_used",
            "write_off",
            "excess_amount",
            "credited_amount",
            "outstanding",
        ],
    )
    op.create_index(
        "ix_records_credited_sales",
        "records",
        ["business_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("credited_amount > 0"),
    )
    op.create_index(
        "ix_records_open_sales",
        "records",
        ["business_id", "buyer_id", "created_at", "receipt_no"],
        unique=False,
        postgresql_where=sa.text("outstanding > 0"),
    )
    op.create_index(
        "ix_records_open_sales_by_time",
        "records",
        ["business_id", "created_at", "receipt_no"],
        unique=False,
        postgresql_include=["outstanding"],
        postgresql_where=sa.text("outstanding > 0"),
    )
    op.create_table(
        "allocations",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("repayment_id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("write_off", sa.BigInteger(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "amount >= 0 AND write_off >= 0 AND amount + write_off > 0",
            name=op.f("ck_allocations_amounts"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "repayment_id"],
            ["records.business_id", "records.id"],
            name=op.f("fk_allocations_business_id_repayment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "sale_id"],
            ["records.business_id", "records.id"],
            name=op.f("fk_allocations_business_id_sale_id"),
        ),
        sa.PrimaryKeyConstraint(
            "business_id", "repayment_id", "sale_id", name=op.f("pk_allocations")
        ),
    )
    op.create_index(
        op.f("ix_allocations_business_id_sale_id"),
        "allocations",
        ["business_id", "sale_id"],
        unique=False,
    )
    op.create_table(
        "settlement_lines",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("truckload_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("credit_note_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_settlement_lines_amount")),
        sa.ForeignKeyConstraint(
            ["business_id", "credit_note_id"],
            ["records.business_id", "records.id"],
            name=op.f("fk_settlement_lines_business_id_credit_note_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "truckload_id"],
            ["truckloads.business_id", "truckloads.id"],
            name=op.f("fk_settlement_lines_business_id_truckload_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_settlement_lines_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_settlement_lines")),
    )
    op.create_index(
        op.f("ix_settlement_lines_business_id_truckload_id"),
        "settlement_lines",
        ["business_id", "truckload_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_settlement_lines_business_id_truckload_id"), table_name="settlement_lines"
    )
    op.drop_table("settlement_lines")
    op.drop_index(op.f("ix_allocations_business_id_sale_id"), table_name="allocations")
    op.drop_table("allocations")
    op.drop_index(
        "ix_records_open_sales_by_time",
        table_name="records",
        postgresql_include=["outstanding"],
        postgresql_where=sa.text("outstanding > 0"),
    )
    op.drop_index(
        "ix_records_open_sales", table_name="records", postgresql_where=sa.text("outstanding > 0")
    )
    op.drop_index(
        "ix_records_credited_sales",
        table_name="records",
        postgresql_where=sa.text("credited_amount > 0"),
    )
    op.drop_index(
        "ix_records_by_type",
        table_name="records",
        postgresql_include=[
            "method",
            "is_opening",
            "created_by",
            "voided",
            "amount",
            "paid_now",
            "deposit_used",
            "write_off",
            "excess_amount",
            "credited_amount",
            "outstanding",
        ],
    )
    op.drop_index(
        "ix_records_by_truckload",
        table_name="records",
        postgresql_where=sa.text("truckload_id IS NOT NULL"),
    )
    op.drop_index("ix_records_by_provisional_no", table_name="records")
    op.drop_index("ix_records_by_buyer", table_name="records")
    op.drop_index(op.f("ix_records_business_id_version"), table_name="records")
    op.drop_index(
        op.f("ix_records_business_id_sale_id"),
        table_name="records",
        postgresql_where=sa.text("sale_id IS NOT NULL"),
    )
    op.drop_table("records")
    op.drop_index(op.f("ix_truckloads_business_id_version"), table_name="truckloads")
    op.drop_index(op.f("ix_truckloads_business_id_status_arrived_on"), table_name="truckloads")
    op.drop_table("truckloads")
    op.drop_index(op.f("ix_review_items_business_id_version"), table_name="review_items")
    op.drop_table("review_items")
    op.drop_index(op.f("ix_members_user_id_business_id"), table_name="members")
    op.drop_index(op.f("ix_members_invited_contact"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_buyers_business_id_version"), table_name="buyers")
    op.drop_index(
        op.f("ix_buyers_business_id_normalized_name"),
        table_name="buyers",
        postgresql_where=sa.text("NOT deleted"),
    )
    op.drop_table("buyers")
    op.drop_index(op.f("ix_audit_events_business_id_record_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_table("refresh_tokens")
    op.drop_table("businesses")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_contact_created_at"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_client_address_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("sign_in_attempts")
