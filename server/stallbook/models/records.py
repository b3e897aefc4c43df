from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Column,
    DateTime,
    Index,
    Table,
    Text,
    UniqueConstraint,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB

from stallbook.ledger.enums import AuditAction, PaymentMethod, RecordType
from stallbook.models.base import (
    build_business_foreign_key,
    build_business_key_columns,
    build_enum_type,
    build_fen_column,
    build_flag_column,
    build_version_column,
    metadata,
)

# All record types share one table, because they share one id space and one receipt sequence.
records = Table(
    "records",
    metadata,
    *build_business_key_columns(),
    Column("type", build_enum_type(RecordType), nullable=False),
    Column("receipt_no", BigInteger, nullable=False),
    Column("provisional_no", Text),
    # NULL for a walk-in sale and its credit notes.
    Column("buyer_id", Uuid),
    # A sale's total, a repayment's received, or any other record's amount.
    build_fen_column("amount"),
    # On a sale, the method of paid_now; on a credit note, the method of excess_amount.
    Column("method", build_enum_type(PaymentMethod)),
    Column("note", Text),
    # Marks an opening debt (a sale) or an opening deposit.
    build_flag_column("is_opening"),
    Column("truckload_id", Uuid),
    # SaleLine objects exactly as the API returns them.
    Column("lines", JSONB, nullable=False, server_default="[]"),
    build_fen_column("paid_now"),
    build_fen_column("deposit_used"),
    build_fen_column("outstanding"),
    # On a repayment, its write-off; on a sale, the sum of its non-void allocations' write-offs.
    build_fen_column("write_off"),
    # On a sale, the sum of its non-void credit notes.
    build_fen_column("credited_amount"),
    # The part of a repayment or credit note that reduced no debt.
    build_fen_column("excess_amount"),
    # The sale and the reason of a credit note.
    Column("sale_id", Uuid),
    Column("reason", Text),
    # The buyer's balances around the record, which a reprint repeats.
    build_fen_column("debt_before"),
    build_fen_column("debt_after"),
    build_fen_column("deposit_after"),
    Column("created_by", Uuid, nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False),
    Column("device_id", Text),
    build_flag_column("voided"),
    Column("void_reason", Text),
    build_version_column(),
    build_business_foreign_key("buyer_id", "buyers"),
    build_business_foreign_key("truckload_id", "truckloads"),
    build_business_foreign_key("sale_id", "records"),
    UniqueConstraint("business_id", "receipt_no"),
    CheckConstraint("amount > 0", name="amount"),
    CheckConstraint("paid_now >= 0 AND deposit_used >= 0", name="payments"),
    CheckConstraint(
        "outstanding BETWEEN 0 AND amount - paid_now - deposit_used", name="outstanding"
    ),
    CheckConstraint("excess_amount BETWEEN 0 AND amount", name="excess_amount"),
    Index(None, "business_id", "version"),
    Index(
        "ix_records_by_type",
        "business_id",
        "type",
        "created_at",
        "receipt_no",
        # Every column that report totals read, so that they need only an index-only scan.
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
    ),
    Index("ix_records_by_buyer", "business_id", "buyer_id", "created_at", "receipt_no"),
    Index(
        "ix_records_open_sales",
        "business_id",
        "buyer_id",
        "created_at",
        "receipt_no",
        postgresql_where=text("outstanding > 0"),
    ),
    Index(
        "ix_records_open_sales_by_time",
        "business_id",
        "created_at",
        "receipt_no",
        postgresql_include=["outstanding"],
        postgresql_where=text("outstanding > 0"),
    ),
    Index(
        "ix_records_credited_sales",
        "business_id",
        "created_at",
        postgresql_where=text("credited_amount > 0"),
    ),
    Index(
        "ix_records_by_truckload",
        "business_id",
        "truckload_id",
        "created_at",
        "receipt_no",
        postgresql_where=text("truckload_id IS NOT NULL"),
    ),
    Index(None, "business_id", "sale_id", postgresql_where=text("sale_id IS NOT NULL")),
    Index("ix_records_by_provisional_no", "business_id", text("upper(provisional_no)")),
    # The defaults wait until 10% and 20% of the table is new. Meanwhile the planner takes a new
    # business for empty, and an index-only scan of recent records reads the table too.
    postgresql_with={
        "autovacuum_analyze_scale_factor": 0.01,
        "autovacuum_vacuum_insert_scale_factor": 0.01,
    },
)

# Rows of a void repayment are kept, so that it still shows what it covered.
allocations = Table(
    "allocations",
    metadata,
    Column("business_id", Uuid, primary_key=True),
    Column("repayment_id", Uuid, primary_key=True),
    Column("sale_id", Uuid, primary_key=True),
    build_fen_column("amount"),
    build_fen_column("write_off"),
    build_business_foreign_key("repayment_id", "records"),
    build_business_foreign_key("sale_id", "records"),
    CheckConstraint("amount >= 0 AND write_off >= 0 AND amount + write_off > 0", name="amounts"),
    Index(None, "business_id", "sale_id"),
)

audit_events = Table(
    "audit_events",
    metadata,
    *build_business_key_columns(),
    # No foreign key: a print event can name a review item that is not a record yet.
    Column("record_id", Uuid, nullable=False),
    Column("action", build_enum_type(AuditAction), nullable=False),
    Column("user_id", Uuid, nullable=False),
    Column("device_id", Text),
    Column("occurred_at", DateTime(timezone=True), nullable=False),
    Column("details", JSONB, nullable=False, server_default="{}"),
    build_version_column(),
    Index(None, "business_id", "record_id"),
)
