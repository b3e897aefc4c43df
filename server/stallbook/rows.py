"""Access by primary key to the tables whose key is `(business_id, id)`.

Single-row statements are built once per table, which keeps that cost off the write path.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any, TypeAlias
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Row,
    Table,
    bindparam,
    func,
    insert,
    literal,
    select,
    update,
)

from stallbook.errors import NotFoundError
from stallbook.transactions import BusinessTransaction, BusinessWrite

TableRow: TypeAlias = Row[*tuple[Any, ...]]


def match_key(table: Table) -> ColumnElement[bool]:
    """Build the primary key condition whose parameters `bind_key` supplies."""
    # An UPDATE reserves the column names for the parameters of its SET clause.
    return (table.c.business_id == bindparam("key_business_id")) & (
        table.c.id == bindparam("key_id")
    )


def bind_key(transaction: BusinessTransaction, row_id: UUID) -> dict[str, object]:
    return {"key_business_id": transaction.business_id, "key_id": row_id}


async def find_row(transaction: BusinessTransaction, table: Table, row_id: UUID) -> TableRow | None:
    parameters = bind_key(transaction, row_id)
    result = await transaction.connection.execute(_build_select(table), parameters)
    return result.one_or_none()


async def get_row(transaction: BusinessTransaction, table: Table, row_id: UUID) -> TableRow:
    row = await find_row(transaction, table, row_id)
    if row is None:
        raise NotFoundError(f"id={row_id} is not in {table.name}")
    return row


async def insert_row(write: BusinessWrite, table: Table, /, **values: object) -> TableRow:
    """Insert a row with the write's `business_id` and `version`."""
    parameters = {"business_id": write.business_id, "version": write.version, **values}
    result = await write.connection.execute(_build_insert(table), parameters)
    return result.one()


async def insert_rows(
    write: BusinessWrite, table: Table, rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert any number of rows with the same keys in one statement, as one array per column."""
    if not rows:
        return
    rows = [{"business_id": write.business_id, "version": write.version, **row} for row in rows]
    columns = [table.c[name] for name in rows[0]]
    arrays = [literal([row[column.name] for row in rows], ARRAY(column.type)) for column in columns]
    source = select(*(func.unnest(array) for array in arrays))
    await write.connection.execute(insert(table).from_select(columns, source))


async def update_row(write: BusinessWrite, table: Table, row_id: UUID, /, **values: object) -> None:
    """Set `values` and the write's `version`, which puts the row in the change feed."""
    parameters = {**bind_key(write, row_id), "version": write.version, **values}
    await write.connection.execute(_build_update(table), parameters)


@cache
def _build_select(table: Table) -> Executable:
    return select(table).where(match_key(table))


@cache
def _build_insert(table: Table) -> Executable:
    return insert(table).returning(table)


@cache
def _build_update(table: Table) -> Executable:
    return update(table).where(match_key(table))
