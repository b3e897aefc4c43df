"""Reads one page of a report."""

from collections.abc import Sequence

from sqlalchemy import literal_column, select, tuple_

from stallbook.models import records
from stallbook.records.queries import build_records
from stallbook.reports.cursors import decode_cursor, encode_cursor
from stallbook.reports.filters import (
    NEWEST_FIRST,
    SORT_COLUMNS,
    select_records,
    select_report_records,
)
from stallbook.reports.requests import ReportQuery, ReportTab
from stallbook.reports.schemas import ReportPage, ReportTotals
from stallbook.reports.sums import RecordSelection, load_record_groups, sum_integers
from stallbook.reports.totals import calculate_report_totals
from stallbook.rows import TableRow
from stallbook.transactions import BusinessRead, Caller, read_business

# The 0 is a literal, because a prepared statement with a parameter cannot use a partial index.
IS_CREDITED_SALE = records.c.credited_amount > literal_column("0")

credit_notes = records.alias("credit_notes")
# The part of one sale's credit notes that reduced no debt.
RETURNED_CREDIT = (
    select(sum_integers(credit_notes.c.excess_amount))
    .where(
        credit_notes.c.business_id == records.c.business_id,
        credit_notes.c.sale_id == records.c.id,
        ~credit_notes.c.voided,
    )
    .scalar_subquery()
)


async def get_report_page(caller: Caller, tab: ReportTab, query: ReportQuery) -> ReportPage:
    async with read_business(caller) as read:
        selection = select_report_records(read, tab, query)
        fetched_rows = await _load_rows(read, selection, query.cursor, query.limit + 1)
        rows = fetched_rows[: query.limit]
        next_cursor = None
        if len(fetched_rows) > query.limit:
            next_cursor = encode_cursor(rows[-1].created_at, rows[-1].receipt_no)
        return ReportPage(
            totals=await _load_totals(read, selection) if query.cursor is None else None,
            rows=await build_records(read, rows),
            next_cursor=next_cursor,
            version=read.business.version,
        )


async def _load_rows(
    read: BusinessRead, selection: RecordSelection, cursor: str | None, row_count: int
) -> Sequence[TableRow]:
    # Selecting only the key lets PostgreSQL apply the filter without reading the table.
    receipt_nos = selection.with_only_columns(records.c.receipt_no).order_by(*NEWEST_FIRST)
    if cursor is not None:
        receipt_nos = receipt_nos.where(tuple_(*SORT_COLUMNS) < decode_cursor(cursor))
    statement = select_records(read, records.c.receipt_no.in_(receipt_nos.limit(row_count)))
    return (await read.connection.execute(statement.order_by(*NEWEST_FIRST))).all()


async def _load_totals(read: BusinessRead, selection: RecordSelection) -> ReportTotals:
    groups = await load_record_groups(read, selection)
    has_credited_sales = any(group.credited_amount for group in groups)
    returned_credit = await _load_returned_credit(read, selection) if has_credited_sales else 0
    return calculate_report_totals(groups, returned_credit)


async def _load_returned_credit(read: BusinessRead, sales: RecordSelection) -> int:
    credited_sales = sales.where(IS_CREDITED_SALE)
    result = await read.connection.execute(
        credited_sales.with_only_columns(sum_integers(RETURNED_CREDIT)).select_from(records)
    )
    return result.scalar_one()
