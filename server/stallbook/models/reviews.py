from sqlalchemy import Column, DateTime, Index, Table, Text, Uuid

from stallbook.ledger.enums import ReviewEntryType, ReviewStatus
from stallbook.models.base import (
    build_business_key_columns,
    build_enum_type,
    build_version_column,
    metadata,
)

review_items = Table(
    "review_items",
    metadata,
    *build_business_key_columns(),
    Column("entry_type", build_enum_type(ReviewEntryType), nullable=False),
    # ASCII-escaped JSON, not JSONB, so that any rejected request can be stored.
    Column("request", Text, nullable=False),
    Column("error_code", Text, nullable=False),
    Column("status", build_enum_type(ReviewStatus), nullable=False),
    Column("created_by", Uuid, nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False),
    Column("uploaded_by", Uuid, nullable=False),
    Column("resolved_by", Uuid),
    Column("resolved_at", DateTime(timezone=True)),
    Column("discard_reason", Text),
    build_version_column(),
    Index(None, "business_id", "version"),
)
