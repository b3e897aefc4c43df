"""Table metadata and the column and constraint builders that the tables share."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Boolean,
    Column,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Uuid,
    false,
)

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ck": "ck_%(table_name)s_%(constraint_name)s",
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    }
)


def build_business_key_columns() -> tuple[Column[UUID], Column[UUID]]:
    """Build the primary key `(business_id, id)` of a table that belongs to a business."""
    return (
        Column("business_id", Uuid, ForeignKey("businesses.id"), primary_key=True),
        Column("id", Uuid, primary_key=True),
    )


def build_business_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Build a composite foreign key, which cannot reference a row of another business."""
    return ForeignKeyConstraint(
        ["business_id", column_name], [f"{table_name}.business_id", f"{table_name}.id"]
    )


def build_fen_column(name: str) -> Column[int]:
    return Column(name, BigInteger, nullable=False, server_default="0")


def build_flag_column(name: str) -> Column[bool]:
    return Column(name, Boolean, nullable=False, server_default=false())


def build_version_column() -> Column[int]:
    """Build the column that holds `businesses.version` as of the row's last change."""
    return Column("version", BigInteger, nullable=False)


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
