from sqlalchemy import CheckConstraint, Column, DateTime, Index, Table, Text, text
from sqlalchemy.dialects.postgresql import JSONB

from stallbook.models.base import (
    build_business_key_columns,
    build_fen_column,
    build_flag_column,
    build_version_column,
    metadata,
)

buyers = Table(
    "buyers",
    metadata,
    *build_business_key_columns(),
    Column("name", Text, nullable=False),
    Column("normalized_name", Text, nullable=False),
    Column("phone", Text),
    Column("note", Text),
    build_fen_column("deposit_balance"),
    build_fen_column("debt_balance"),
    Column("last_sale_at", DateTime(timezone=True)),
    # ProductPrice objects exactly as the API returns them, newest first, one per product.
    Column("last_prices", JSONB, nullable=False, server_default="[]"),
    Column("created_at", DateTime(timezone=True), nullable=False),
    build_flag_column("deleted"),
    build_version_column(),
    CheckConstraint("deposit_balance >= 0", name="deposit_balance"),
    CheckConstraint("debt_balance >= 0", name="debt_balance"),
    Index(
        None, "business_id", "normalized_name", unique=True, postgresql_where=text("NOT deleted")
    ),
    Index(None, "business_id", "version"),
)
