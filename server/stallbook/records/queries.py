"""Converts rows of the `records` table to API records."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, literal_column, select

from stallbook.ledger.balances import RecordAmounts
from stallbook.ledger.enums import RecordType
from stallbook.ledger.sales import get_sale_status
from stallbook.models import allocations, records
from stallbook.records.schemas import (
    Allocation,
    CreditNote,
    Deposit,
    DepositRefund,
    LedgerRecord,
    Repayment,
    Sale,
)
from stallbook.rows import TableRow, get_row
from stallbook.transactions import BusinessTransaction

# The 0 is a literal, because a prepared statement with a parameter cannot use the partial index.
IS_OPEN_SALE = records.c.outstanding > literal_column("0")

IS_ALLOCATED_SALE = (records.c.business_id == allocations.c.business_id) & (
    records.c.id == allocations.c.sale_id
)
SELECT_ALLOCATIONS = (
    select(
        allocations,
        records.c.receipt_no.label("sale_receipt_no"),
        records.c.created_at.label("sale_created_at"),
    )
    .join(records, IS_ALLOCATED_SALE)
    .where(
        allocations.c.business_id == bindparam("business_id"),
        allocations.c.repayment_id == any_(bindparam("repayment_ids", type_=ARRAY(Uuid))),
    )
    .order_by(records.c.created_at, records.c.receipt_no)
)
SELECT_RECEIPT_NOS = select(records.c.id, records.c.receipt_no).where(
    records.c.business_id == bindparam("business_id"),
    records.c.id == any_(bindparam("record_ids", type_=ARRAY(Uuid))),
)


async def load_record(transaction: BusinessTransaction, record_id: UUID) -> LedgerRecord:
    return await build_record(transaction, await get_row(transaction, records, record_id))


async def build_record(transaction: BusinessTransaction, row: TableRow) -> LedgerRecord:
    [record] = await build_records(transaction, [row])
    return record


async def build_records(
    transaction: BusinessTransaction, rows: Sequence[TableRow]
) -> list[LedgerRecord]:
    """Convert `rows` in order, with at most two queries."""
    repayment_ids = [row.id for row in rows if row.type is RecordType.REPAYMENT]
    credited_sale_ids = [row.sale_id for row in rows if row.type is RecordType.CREDIT_NOTE]
    allocations_by_repayment = await _load_allocations(transaction, repayment_ids)
    receipt_nos = await _load_receipt_nos(transaction, credited_sale_ids)
    return [_convert_row(row, allocations_by_repayment, receipt_nos) for row in rows]


def build_record_amounts(row: TableRow) -> RecordAmounts:
    return RecordAmounts(
        type=row.type,
        amount=row.amount,
        method=row.method,
        paid_now=row.paid_now,
        deposit_used=row.deposit_used,
        write_off=row.write_off,
        excess_amount=row.excess_amount,
    )


def _convert_row(
    row: TableRow,
    allocations_by_repayment: dict[UUID, list[Allocation]],
    receipt_nos: dict[UUID, int],
) -> LedgerRecord:
    fields = row._asdict()
    fields["client_id"] = row.id
    record_type: RecordType = row.type
    match record_type:
        case RecordType.SALE:
            fields["total"] = row.amount
            fields["payment_method"] = row.method
            fields["status"] = get_sale_status(row.amount, row.outstanding, voided=row.voided)
            return Sale.model_validate(fields)
        case RecordType.REPAYMENT:
            fields["received"] = row.amount
            fields["allocations"] = allocations_by_repayment.get(row.id, [])
            return Repayment.model_validate(fields)
        case RecordType.DEPOSIT:
            return Deposit.model_validate(fields)
        case RecordType.CREDIT_NOTE:
            fields["sale_receipt_no"] = receipt_nos[row.sale_id]
            return CreditNote.model_validate(fields)
        case RecordType.DEPOSIT_REFUND:
            return DepositRefund.model_validate(fields)


async def _load_allocations(
    transaction: BusinessTransaction, repayment_ids: list[UUID]
) -> dict[UUID, list[Allocation]]:
    if not repayment_ids:
        return {}
    parameters = {"business_id": transaction.business_id, "repayment_ids": repayment_ids}
    allocations_by_repayment = defaultdict(list)
    for row in await transaction.connection.execute(SELECT_ALLOCATIONS, parameters):
        allocations_by_repayment[row.repayment_id].append(Allocation.model_validate(row._asdict()))
    return allocations_by_repayment


async def _load_receipt_nos(
    transaction: BusinessTransaction, record_ids: list[UUID]
) -> dict[UUID, int]:
    if not record_ids:
        return {}
    parameters = {"business_id": transaction.business_id, "record_ids": record_ids}
    result = await transaction.connection.execute(SELECT_RECEIPT_NOS, parameters)
    return {row.id: row.receipt_no for row in result}
