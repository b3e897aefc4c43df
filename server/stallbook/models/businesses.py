from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Column,
    DateTime,
    ForeignKey,
    Index,
    SmallInteger,
    Table,
    Text,
    UniqueConstraint,
    Uuid,
)

from stallbook.ledger.enums import MemberStatus, Role
from stallbook.models.base import (
    build_business_key_columns,
    build_enum_type,
    build_version_column,
    metadata,
)

businesses = Table(
    "businesses",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("name", Text, nullable=False),
    Column("owner_id", Uuid, ForeignKey("users.id"), nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False),
    Column("receipt_header", Text, nullable=False, server_default=""),
    Column("receipt_footer", Text, nullable=False, server_default=""),
    Column("day_start_hour", SmallInteger, nullable=False, server_default="0"),
    Column("next_receipt_no", BigInteger, nullable=False, server_default="1"),
    # Incremented by every write under the row lock, so versions are in commit order.
    Column("version", BigInteger, nullable=False, server_default="1"),
    CheckConstraint("day_start_hour BETWEEN 0 AND 23", name="day_start_hour"),
)

members = Table(
    "members",
    metadata,
    *build_business_key_columns(),
    # NULL until the invite is accepted.
    Column("user_id", Uuid, ForeignKey("users.id")),
    Column("role", build_enum_type(Role), nullable=False),
    Column("display_name", Text, nullable=False),
    Column("status", build_enum_type(MemberStatus), nullable=False),
    Column("invited_contact", Text, nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False),
    build_version_column(),
    UniqueConstraint("business_id", "invited_contact"),
    Index(None, "user_id", "business_id"),
    Index(None, "invited_contact"),
)
