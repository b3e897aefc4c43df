"""A buyer's statement for a date range."""

from uuid import UUID

from stallbook.buyers.schemas import Buyer
from stallbook.buyers.service import load_buyer
from stallbook.ledger.balances import calculate_balance_change
from stallbook.models import records
from stallbook.records.queries import build_record_amounts, build_records
from stallbook.reports.filters import SORT_COLUMNS, build_date_condition, select_records
from stallbook.reports.requests import DateRange
from stallbook.reports.row_limits import check_row_count
from stallbook.reports.schemas import Statement, StatementMovement
from stallbook.reports.sums import RecordSelection, load_record_groups
from stallbook.transactions import BusinessRead, Caller, read_business

MAX_MOVEMENT_COUNT = 5_000


async def get_statement(caller: Caller, buyer_id: UUID, date_range: DateRange) -> Statement:
    async with read_business(caller) as read:
        return await load_statement(read, buyer_id, date_range)


async def load_statement(read: BusinessRead, buyer_id: UUID, date_range: DateRange) -> Statement:
    buyer = await load_buyer(read, buyer_id)
    selection = _select_buyer_records(read, buyer, date_range)
    await check_row_count(read, selection, MAX_MOVEMENT_COUNT)
    opening_debt, opening_deposit = await _load_opening_balances(read, buyer, date_range)
    movements = await _load_movements(read, selection, opening_debt, opening_deposit)
    return Statement(
        buyer=buyer,
        from_date=date_range.from_date,
        to_date=date_range.to_date,
        opening_debt=opening_debt,
        opening_deposit=opening_deposit,
        movements=movements,
        closing_debt=movements[-1].running_debt if movements else opening_debt,
        closing_deposit=movements[-1].running_deposit if movements else opening_deposit,
        version=read.business.version,
    )


def _select_buyer_records(
    read: BusinessRead, buyer: Buyer, date_range: DateRange
) -> RecordSelection:
    is_in_range = build_date_condition(read, date_range.from_date, date_range.to_date)
    return select_records(read, records.c.buyer_id == buyer.id, ~records.c.voided, is_in_range)


async def _load_opening_balances(
    read: BusinessRead, buyer: Buyer, date_range: DateRange
) -> tuple[int, int]:
    """Subtract later changes from the current debt and deposit, so older records are not read."""
    later_records = _select_buyer_records(read, buyer, DateRange(from_date=date_range.from_date))
    groups = await load_record_groups(read, later_records)
    changes = [calculate_balance_change(group) for group in groups]
    return (
        buyer.debt_balance - sum(change.debt for change in changes),
        buyer.deposit_balance - sum(change.deposit for change in changes),
    )


async def _load_movements(
    read: BusinessRead, selection: RecordSelection, opening_debt: int, opening_deposit: int
) -> list[StatementMovement]:
    rows = (await read.connection.execute(selection.order_by(*SORT_COLUMNS))).all()
    movements = []
    # The stored debt_after is in posting order and ignores later voids, so it cannot be used.
    running_debt, running_deposit = opening_debt, opening_deposit
    for row, record in zip(rows, await build_records(read, rows), strict=True):
        change = calculate_balance_change(build_record_amounts(row))
        running_debt += change.debt
        running_deposit += change.deposit
        movements.append(
            StatementMovement(
                record=record,
                debt_change=change.debt,
                deposit_change=change.deposit,
                running_debt=running_debt,
                running_deposit=running_deposit,
            )
        )
    return movements
