from sqlalchemy import Column, DateTime, ForeignKey, Index, Integer, Table, Text, Uuid

from stallbook.models.base import build_flag_column, metadata

users = Table(
    "users",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("contact", Text, nullable=False, unique=True),
    Column("created_at", DateTime(timezone=True), nullable=False),
)

sign_in_codes = Table(
    "sign_in_codes",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("contact", Text, nullable=False),
    Column("client_address", Text, nullable=False),
    Column("code_hash", Text, nullable=False),
    build_flag_column("used"),
    build_flag_column("delivery_failed"),
    Column("created_at", DateTime(timezone=True), nullable=False),
    Index(None, "contact", "created_at"),
    Index(None, "client_address", "created_at"),
)

sign_in_attempts = Table(
    "sign_in_attempts",
    metadata,
    Column("contact", Text, primary_key=True),
    Column("failure_count", Integer, nullable=False, server_default="0"),
    Column("last_failed_at", DateTime(timezone=True)),
)

refresh_tokens = Table(
    "refresh_tokens",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("user_id", Uuid, ForeignKey("users.id"), nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)
