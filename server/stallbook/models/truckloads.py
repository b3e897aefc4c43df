from sqlalchemy import CheckConstraint, Column, Date, DateTime, Index, Integer, Table, Text, Uuid

from stallbook.ledger.enums import TruckloadStatus
from stallbook.models.base import (
    build_business_foreign_key,
    build_business_key_columns,
    build_enum_type,
    build_fen_column,
    build_flag_column,
    build_version_column,
    metadata,
)

truckloads = Table(
    "truckloads",
    metadata,
    *build_business_key_columns(),
    Column("plate", Text, nullable=False),
    Column("supplier", Text, nullable=False),
    Column("arrived_on", Date, nullable=False),
    Column("status", build_enum_type(TruckloadStatus), nullable=False),
    Column("commission_basis_points", Integer),
    # Sum and count of the linked non-void sales. The net amount is derived from sales_total.
    build_fen_column("sales_total"),
    Column("sale_count", Integer, nullable=False, server_default="0"),
    Column("settled_at", DateTime(timezone=True)),
    Column("created_at", DateTime(timezone=True), nullable=False),
    build_flag_column("deleted"),
    build_version_column(),
    CheckConstraint("sales_total >= 0 AND sale_count >= 0", name="sales"),
    Index(None, "business_id", "version"),
    Index(None, "business_id", "status", "arrived_on"),
)

settlement_lines = Table(
    "settlement_lines",
    metadata,
    *build_business_key_columns(),
    Column("truckload_id", Uuid, nullable=False),
    Column("label", Text, nullable=False),
    build_fen_column("amount"),
    # Set on the read-only line that a credit note adds.
    Column("credit_note_id", Uuid),
    Column("created_by", Uuid, nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False),
    build_flag_column("deleted"),
    build_version_column(),
    build_business_foreign_key("truckload_id", "truckloads"),
    build_business_foreign_key("credit_note_id", "records"),
    CheckConstraint("amount <> 0", name="amount"),
    Index(None, "business_id", "truckload_id"),
)
