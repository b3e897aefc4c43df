"""Reads one page of a report."""

from sqlalchemy import select, tuple_

from stallbook.ledger.enums import RecordType
from stallbook.models import records
from stallbook.records.queries import build_records
from stallbook.reports.cursors import decode_cursor, encode_cursor
from stallbook.reports.filters import (
    NEWEST_FIRST,
    SORT_COLUMNS,
    select_counted_records,
    select_listed_records,
)
from stallbook.reports.requests import ReportFilter, ReportQuery, ReportTab
from stallbook.reports.schemas import ReportPage, ReportTotals
from stallbook.reports.sums import RecordSelection, load_record_groups, sum_integers
from stallbook.reports.totals import calculate_report_totals
from stallbook.transactions import BusinessRead, Caller, read_business


async def get_report_page(caller: Caller, tab: ReportTab, query: ReportQuery) -> ReportPage:
    async with read_business(caller) as read:
        statement = select_listed_records(read, tab, query).order_by(*NEWEST_FIRST)
        if query.cursor is not None:
            statement = statement.where(tuple_(*SORT_COLUMNS) < decode_cursor(query.cursor))
        fetched_rows = (await read.connection.execute(statement.limit(query.limit + 1))).all()
        rows = fetched_rows[: query.limit]
        next_cursor = None
        if len(fetched_rows) > query.limit:
            next_cursor = encode_cursor(rows[-1].created_at, rows[-1].receipt_no)
        return ReportPage(
            totals=await _load_totals(read, tab, query) if query.cursor is None else None,
            rows=await build_records(read, rows),
            next_cursor=next_cursor,
            version=read.business.version,
        )


async def _load_totals(
    read: BusinessRead, tab: ReportTab, report_filter: ReportFilter
) -> ReportTotals:
    selection = select_counted_records(read, tab, report_filter)
    groups = await load_record_groups(read, selection)
    has_credited_sales = any(group.credited_amount for group in groups)
    returned_credit = await _load_returned_credit(read, selection) if has_credited_sales else 0
    return calculate_report_totals(groups, returned_credit)


async def _load_returned_credit(read: BusinessRead, sales: RecordSelection) -> int:
    credited_sales = sales.where(records.c.credited_amount > 0).subquery()
    result = await read.connection.execute(
        select(sum_integers(records.c.excess_amount))
        .join_from(records, credited_sales, credited_sales.c.id == records.c.sale_id)
        .where(
            records.c.business_id == read.business_id,
            records.c.type == RecordType.CREDIT_NOTE,
            records.c.excess_amount > 0,
            ~records.c.voided,
        )
    )
    return result.scalar_one()
