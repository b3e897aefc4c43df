"""Exports a report as .xlsx, one batch of rows at a time."""

import asyncio
from collections.abc import Sequence
from functools import partial

from sqlalchemy import select

from stallbook.models import buyers, members, records, truckloads
from stallbook.reports import labels
from stallbook.reports.export_columns import VOID_AMOUNT, get_report_columns
from stallbook.reports.filters import NEWEST_FIRST, select_report_records
from stallbook.reports.requests import ReportExportQuery, ReportTab
from stallbook.reports.row_limits import check_row_count
from stallbook.reports.sums import RecordSelection
from stallbook.rows import TableRow
from stallbook.spreadsheets.downloads import Download, create_download
from stallbook.spreadsheets.writer import NumberFormat, RowStyle, SheetWriter
from stallbook.transactions import BusinessRead, Caller, read_business

MAX_EXPORT_ROW_COUNT = 200_000
BATCH_ROW_COUNT = 500

# An export holds a pooled connection until its last row, and sales need the rest of the pool.
export_semaphore = asyncio.Semaphore(3)

SELECT_CLERK_NAME = select(members.c.display_name).where(
    members.c.business_id == records.c.business_id, members.c.user_id == records.c.created_by
)


class ReportSheet:
    """Writes the header, the records, and a row with the sum of each money column."""

    def __init__(self, writer: SheetWriter, tab: ReportTab) -> None:
        self._writer = writer
        self._tab = tab
        self._columns = get_report_columns(tab)
        self._sums_by_index = {
            index: 0
            for index, column in enumerate(self._columns)
            if column.number_format is NumberFormat.MONEY and column is not VOID_AMOUNT
        }

    def write_header(self) -> None:
        self._writer.start_sheet(labels.TAB_NAMES[self._tab], self._columns)
        self._writer.write_header()

    def write_records(self, rows: Sequence[TableRow]) -> None:
        for row in rows:
            values = [column.get_value(row) for column in self._columns]
            self._writer.write_row(values, RowStyle.VOID if row.voided else RowStyle.NORMAL)
            for index in self._sums_by_index:
                if isinstance(amount := values[index], int):
                    self._sums_by_index[index] += amount

    def write_totals(self) -> None:
        sums = [self._sums_by_index.get(index) for index in range(1, len(self._columns))]
        self._writer.write_row([labels.TOTAL, *sums], RowStyle.TOTAL)


async def export_report(caller: Caller, tab: ReportTab, query: ReportExportQuery) -> Download:
    async with export_semaphore, read_business(caller) as read:
        selection = select_report_records(read, tab, query)
        await check_row_count(read, selection, MAX_EXPORT_ROW_COUNT)
        return await create_download(
            labels.build_file_name(tab, query),
            query.language,
            partial(_write_report, read, tab, selection),
        )


async def _write_report(
    read: BusinessRead, tab: ReportTab, selection: RecordSelection, writer: SheetWriter
) -> None:
    statement = (
        selection.outerjoin_from(records, buyers)
        .outerjoin_from(records, truckloads)
        .add_columns(
            buyers.c.name.label("buyer_name"),
            SELECT_CLERK_NAME.label("clerk_name"),
            truckloads.c.plate,
        )
        .order_by(*NEWEST_FIRST)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    sheet = ReportSheet(writer, tab)
    await asyncio.to_thread(sheet.write_header)
    async with read.connection.stream(statement) as result:
        async for rows in result.partitions(BATCH_ROW_COUNT):
            await asyncio.to_thread(sheet.write_records, rows)
    await asyncio.to_thread(sheet.write_totals)
