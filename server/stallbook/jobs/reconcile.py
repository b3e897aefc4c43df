"""Recalculates stored balances from the records and logs each difference. Changes nothing."""

import logging
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Table, case, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from stallbook.ledger.enums import PaymentMethod, RecordType
from stallbook.models import businesses, buyers, records, truckloads

IS_SALE = records.c.type == RecordType.SALE
IS_REPAYMENT = records.c.type == RecordType.REPAYMENT
IS_CREDIT_NOTE = records.c.type == RecordType.CREDIT_NOTE
IS_BY_DEPOSIT = records.c.method == PaymentMethod.DEPOSIT

DEBT_CHANGE = case(
    (IS_SALE, records.c.amount - records.c.paid_now - records.c.deposit_used),
    (IS_REPAYMENT, records.c.excess_amount - records.c.amount - records.c.write_off),
    (IS_CREDIT_NOTE, records.c.excess_amount - records.c.amount),
)
DEPOSIT_CHANGE = case(
    (IS_SALE, -records.c.deposit_used),
    (IS_REPAYMENT & IS_BY_DEPOSIT, records.c.excess_amount - records.c.amount),
    (IS_REPAYMENT, records.c.excess_amount),
    (IS_CREDIT_NOTE & IS_BY_DEPOSIT, records.c.excess_amount),
    (records.c.type == RecordType.DEPOSIT, records.c.amount),
    (records.c.type == RecordType.DEPOSIT_REFUND, -records.c.amount),
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Invariant:
    """`stored` equals the sum of `record_value` over the row's non-void records."""

    name: str
    stored: ColumnElement[int]
    record_value: ColumnElement[int]


@dataclass(frozen=True)
class Difference:
    invariant: str
    business_id: UUID
    row_id: UUID
    stored: int
    expected: int


BUYER_INVARIANTS = [
    Invariant("buyer_debt", buyers.c.debt_balance, DEBT_CHANGE),
    Invariant("buyer_outstanding", buyers.c.debt_balance, records.c.outstanding),
    Invariant("buyer_deposit", buyers.c.deposit_balance, DEPOSIT_CHANGE),
]
TRUCKLOAD_INVARIANTS = [
    Invariant("truckload_sales_total", truckloads.c.sales_total, case((IS_SALE, records.c.amount))),
    Invariant("truckload_sale_count", truckloads.c.sale_count, case((IS_SALE, 1))),
]


async def reconcile_balances(engine: AsyncEngine) -> None:
    async with engine.connect() as connection:
        business_ids = (await connection.scalars(select(businesses.c.id))).all()
    difference_count = 0
    for business_id in business_ids:
        for difference in await find_differences(engine, business_id):
            logger.error("Stored value differs from the records: %s", difference)
            difference_count += 1
    logger.info(
        "Reconciled business_count=%d difference_count=%d", len(business_ids), difference_count
    )


async def find_differences(engine: AsyncEngine, business_id: UUID) -> list[Difference]:
    async with engine.connect() as connection:
        buyer_differences = await _check_table(
            connection, business_id, buyers, records.c.buyer_id, BUYER_INVARIANTS
        )
        truckload_differences = await _check_table(
            connection, business_id, truckloads, records.c.truckload_id, TRUCKLOAD_INVARIANTS
        )
    return buyer_differences + truckload_differences


async def _check_table(
    connection: AsyncConnection,
    business_id: UUID,
    table: Table,
    foreign_key: ColumnElement[UUID],
    invariants: list[Invariant],
) -> list[Difference]:
    """Read both sides in one statement, so that a concurrent write causes no false difference."""
    is_linked = (records.c.business_id == business_id) & (foreign_key == table.c.id)
    statement = (
        select(table.c.id)
        .outerjoin(records, is_linked & ~records.c.voided)
        .where(table.c.business_id == business_id)
        .group_by(table.c.business_id, table.c.id)
    )
    for invariant in invariants:
        record_sum = func.coalesce(func.sum(invariant.record_value), 0)
        statement = statement.add_columns(
            invariant.stored.label(f"stored_{invariant.name}"),
            record_sum.label(f"expected_{invariant.name}"),
        )

    differences = []
    for row in (await connection.execute(statement)).mappings():
        for name in [invariant.name for invariant in invariants]:
            stored, expected = row[f"stored_{name}"], int(row[f"expected_{name}"])
            if stored != expected:
                differences.append(Difference(name, business_id, row["id"], stored, expected))
    return differences
