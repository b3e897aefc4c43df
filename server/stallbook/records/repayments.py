"""Posts and reverses repayments."""

from uuid import UUID

from sqlalchemy import Integer, bindparam, insert, select, update

from stallbook.ledger.allocation import allocate_repayment
from stallbook.ledger.balances import RecordAmounts
from stallbook.ledger.enums import RecordType
from stallbook.models import allocations, records
from stallbook.records.links import require_voidable_repayment
from stallbook.records.posting import Posting, insert_record
from stallbook.records.queries import IS_ALLOCATED_SALE, IS_OPEN_SALE
from stallbook.records.requests import RepaymentCreate
from stallbook.rows import TableRow
from stallbook.transactions import BusinessWrite

SELECT_OPEN_SALES = (
    select(records.c.id, records.c.outstanding)
    .where(
        records.c.business_id == bindparam("business_id"),
        records.c.buyer_id == bindparam("buyer_id"),
        IS_OPEN_SALE,
    )
    .order_by(records.c.created_at, records.c.receipt_no)
)
INSERT_ALLOCATION = insert(allocations)

SIGN = bindparam("sign", type_=Integer)
UPDATE_ALLOCATED_SALES = (
    update(records)
    .where(
        IS_ALLOCATED_SALE,
        allocations.c.business_id == bindparam("key_business_id"),
        allocations.c.repayment_id == bindparam("key_repayment_id"),
    )
    .values(
        outstanding=records.c.outstanding - SIGN * (allocations.c.amount + allocations.c.write_off),
        write_off=records.c.write_off + SIGN * allocations.c.write_off,
        version=bindparam("new_version"),
    )
)


async def post_repayment(posting: Posting, request: RepaymentCreate) -> TableRow:
    write = posting.write
    parameters = {"business_id": write.business_id, "buyer_id": request.buyer_id}
    open_sales = (await write.connection.execute(SELECT_OPEN_SALES, parameters)).all()
    result = allocate_repayment(
        [sale.outstanding for sale in open_sales], request.received, request.max_write_off
    )
    amounts = RecordAmounts(
        type=RecordType.REPAYMENT,
        amount=request.received,
        method=request.method,
        write_off=result.write_off,
        excess_amount=result.excess_amount,
    )
    repayment = await insert_record(posting, request, request.buyer_id, amounts)

    allocation_rows = [
        {
            "business_id": write.business_id,
            "repayment_id": repayment.id,
            "sale_id": sale.id,
            "amount": allocation.amount,
            "write_off": allocation.write_off,
        }
        for sale, allocation in zip(open_sales, result.allocations, strict=False)
    ]
    if allocation_rows:
        await write.connection.execute(INSERT_ALLOCATION, allocation_rows)
        await _update_allocated_sales(write, repayment.id, sign=1)
    return repayment


async def reverse_repayment(write: BusinessWrite, repayment: TableRow) -> None:
    await require_voidable_repayment(write, repayment)
    await _update_allocated_sales(write, repayment.id, sign=-1)


async def _update_allocated_sales(write: BusinessWrite, repayment_id: UUID, sign: int) -> None:
    """Apply the stored allocations to their sales with `sign=1`, or reverse them with -1."""
    parameters = {
        "key_business_id": write.business_id,
        "key_repayment_id": repayment_id,
        "sign": sign,
        "new_version": write.version,
    }
    await write.connection.execute(UPDATE_ALLOCATED_SALES, parameters)
