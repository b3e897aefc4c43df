"""Refuses a statement or an export before its rows are read."""

from sqlalchemy import func, select

from stallbook.errors import ExportTooLargeError
from stallbook.reports.sums import RecordSelection
from stallbook.transactions import BusinessRead


async def check_row_count(
    read: BusinessRead, selection: RecordSelection, max_row_count: int
) -> None:
    rows = selection.limit(max_row_count + 1).subquery()
    result = await read.connection.execute(select(func.count()).select_from(rows))
    if result.scalar_one() > max_row_count:
        raise ExportTooLargeError(
            f"the filter matches more than maxRowCount={max_row_count} records",
            {"maxRowCount": max_row_count},
        )
