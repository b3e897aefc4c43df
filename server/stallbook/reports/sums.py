"""The grouped sums from which reports, statements and the daily summary take their totals."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Select, cast, func, select

from stallbook.ledger.balances import RecordAmounts
from stallbook.transactions import BusinessRead

# A query with the columns of the `records` table.
RecordSelection = Select[*tuple[Any, ...]]

GROUP_COLUMN_NAMES = ["type", "method", "is_opening", "created_by"]
SUM_COLUMN_NAMES = [
    "amount",
    "paid_now",
    "deposit_used",
    "write_off",
    "excess_amount",
    "credited_amount",
    "outstanding",
]


@dataclass(frozen=True, kw_only=True)
class RecordGroup(RecordAmounts):
    """The summed amounts of the non-void records that agree in GROUP_COLUMN_NAMES."""

    is_opening: bool
    created_by: UUID
    record_count: int
    credited_amount: int
    outstanding: int


def sum_integers(column: ColumnElement[Any]) -> ColumnElement[int]:
    """PostgreSQL's own sum of BIGINT is NUMERIC, and NULL for no rows."""
    return cast(func.coalesce(func.sum(column), 0), BigInteger)


async def load_record_groups(read: BusinessRead, selection: RecordSelection) -> list[RecordGroup]:
    rows = selection.subquery()
    group_columns = [rows.c[name] for name in GROUP_COLUMN_NAMES]
    sum_columns = [sum_integers(rows.c[name]).label(name) for name in SUM_COLUMN_NAMES]
    result = await read.connection.execute(
        select(*group_columns, *sum_columns, func.count().label("record_count"))
        .where(~rows.c.voided)
        .group_by(*group_columns)
    )
    return [RecordGroup(**row._asdict()) for row in result]
