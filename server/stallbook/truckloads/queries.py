"""Reads truckloads with their settlement lines, commission and net amount."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select, tuple_

from stallbook.ledger.commission import calculate_commission
from stallbook.models import settlement_lines, truckloads
from stallbook.rows import TableRow, get_row
from stallbook.transactions import BusinessTransaction, Caller, read_business
from stallbook.truckloads.schemas import SettlementLine, Truckload, TruckloadQuery

SELECT_LINES = (
    select(settlement_lines)
    .where(
        settlement_lines.c.business_id == bindparam("business_id"),
        settlement_lines.c.truckload_id == any_(bindparam("truckload_ids", type_=ARRAY(Uuid))),
        ~settlement_lines.c.deleted,
    )
    .order_by(settlement_lines.c.created_at, settlement_lines.c.id)
)
SORT_COLUMNS = (truckloads.c.arrived_on, truckloads.c.created_at, truckloads.c.id)


async def list_truckloads(caller: Caller, query: TruckloadQuery) -> list[Truckload]:
    async with read_business(caller) as read:
        statement = (
            select(truckloads)
            .where(truckloads.c.business_id == read.business_id, ~truckloads.c.deleted)
            .order_by(*(column.desc() for column in SORT_COLUMNS))
            .limit(query.limit)
        )
        if query.status:
            statement = statement.where(truckloads.c.status == query.status)
        if query.search:
            statement = statement.where(
                truckloads.c.plate.icontains(query.search, autoescape=True)
                | truckloads.c.supplier.icontains(query.search, autoescape=True)
            )
        if query.before_id:
            last_row = await get_row(read, truckloads, query.before_id)
            last_key = (last_row.arrived_on, last_row.created_at, last_row.id)
            statement = statement.where(tuple_(*SORT_COLUMNS) < last_key)
        result = await read.connection.execute(statement)
        return await build_truckloads(read, result.all())


async def get_truckload(caller: Caller, truckload_id: UUID) -> Truckload:
    async with read_business(caller) as read:
        return await load_truckload(read, truckload_id)


async def load_truckload(transaction: BusinessTransaction, truckload_id: UUID) -> Truckload:
    """Load a truckload, even a deleted one, which a void sale can still reference."""
    row = await get_row(transaction, truckloads, truckload_id)
    [truckload] = await build_truckloads(transaction, [row])
    return truckload


async def build_truckloads(
    transaction: BusinessTransaction, rows: Sequence[TableRow]
) -> list[Truckload]:
    """Convert rows of the `truckloads` table in order, with at most one query."""
    if not rows:
        return []
    parameters = {"business_id": transaction.business_id, "truckload_ids": [row.id for row in rows]}
    lines_by_truckload = defaultdict(list)
    for line in await transaction.connection.execute(SELECT_LINES, parameters):
        lines_by_truckload[line.truckload_id].append(SettlementLine.model_validate(line))
    return [_convert_row(row, lines_by_truckload[row.id]) for row in rows]


def _convert_row(row: TableRow, lines: list[SettlementLine]) -> Truckload:
    base_amount = row.sales_total + sum(line.amount for line in lines if line.credit_note_id)
    commission_amount = calculate_commission(base_amount, row.commission_basis_points or 0)
    return Truckload(
        **row._asdict(),
        lines=lines,
        commission_amount=commission_amount,
        net_amount=row.sales_total + sum(line.amount for line in lines) + commission_amount,
    )
