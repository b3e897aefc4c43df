"""The repayments and credit notes that apply to a sale, and the changes that they block."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import bindparam, select, union_all

from stallbook.errors import RecordHasCreditNotesError, SaleHasAllocationsError
from stallbook.ledger.enums import RecordType
from stallbook.models import allocations, records
from stallbook.rows import TableRow
from stallbook.transactions import BusinessTransaction

LINK_COLUMNS = records.c["id", "type", "receipt_no", "created_at", "voided", "truckload_id"]
IS_ALLOCATING_REPAYMENT = (records.c.business_id == allocations.c.business_id) & (
    records.c.id == allocations.c.repayment_id
)
CREDITS_ALLOCATED_SALE = (records.c.business_id == allocations.c.business_id) & (
    records.c.sale_id == allocations.c.sale_id
)

SELECT_LINKED_RECORDS = union_all(
    select(*LINK_COLUMNS, allocations.c.amount, allocations.c.write_off)
    .join_from(allocations, records, IS_ALLOCATING_REPAYMENT)
    .where(
        allocations.c.business_id == bindparam("business_id"),
        allocations.c.sale_id == bindparam("sale_id"),
    ),
    select(*LINK_COLUMNS, records.c.amount, records.c.write_off).where(
        records.c.business_id == bindparam("business_id"),
        records.c.sale_id == bindparam("sale_id"),
    ),
).order_by("receipt_no")

# Receipt numbers are in posting order, which `created_at` is not.
SELECT_LATER_CREDIT_NOTES = (
    select(*LINK_COLUMNS)
    .join_from(allocations, records, CREDITS_ALLOCATED_SALE)
    .where(
        allocations.c.business_id == bindparam("business_id"),
        allocations.c.repayment_id == bindparam("repayment_id"),
        records.c.receipt_no > bindparam("repayment_receipt_no"),
        ~records.c.voided,
    )
    .order_by(records.c.receipt_no)
)


async def list_linked_records(
    transaction: BusinessTransaction, sale_id: UUID
) -> Sequence[TableRow]:
    """List the sale's repayments and credit notes in posting order, void ones included."""
    parameters = {"business_id": transaction.business_id, "sale_id": sale_id}
    return (await transaction.connection.execute(SELECT_LINKED_RECORDS, parameters)).all()


async def require_voidable_sale(transaction: BusinessTransaction, sale_id: UUID) -> None:
    links = [link for link in await list_linked_records(transaction, sale_id) if not link.voided]
    _reject_credit_notes(sale_id, [link for link in links if link.type is RecordType.CREDIT_NOTE])
    if links:
        raise SaleHasAllocationsError(
            f"recordId={sale_id} is covered by non-void repayments", _build_details(links)
        )


async def require_movable_sale(transaction: BusinessTransaction, sale_id: UUID) -> None:
    """Refuse while a credit note of the sale has a settlement line on the sale's truckload."""
    links = await list_linked_records(transaction, sale_id)
    _reject_credit_notes(sale_id, [link for link in links if link.truckload_id and not link.voided])


async def require_voidable_repayment(transaction: BusinessTransaction, repayment: TableRow) -> None:
    """Refuse while a later credit note may have returned money that the repayment brought."""
    parameters = {
        "business_id": transaction.business_id,
        "repayment_id": repayment.id,
        "repayment_receipt_no": repayment.receipt_no,
    }
    result = await transaction.connection.execute(SELECT_LATER_CREDIT_NOTES, parameters)
    _reject_credit_notes(repayment.id, result.all())


def _reject_credit_notes(record_id: UUID, credit_notes: Sequence[TableRow]) -> None:
    if credit_notes:
        raise RecordHasCreditNotesError(
            f"recordId={record_id} is blocked by non-void credit notes",
            _build_details(credit_notes),
        )


def _build_details(blocking_records: Sequence[TableRow]) -> dict[str, JsonValue]:
    return {
        "blockingRecords": [
            {"id": str(record.id), "type": record.type, "receiptNo": record.receipt_no}
            for record in blocking_records
        ]
    }
