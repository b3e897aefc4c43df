"""Previews and imports buyers with their opening balances."""

import asyncio
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import select

from stallbook.buyers.creation import insert_buyers
from stallbook.buyers.schemas import BuyerCreate
from stallbook.events import EventType
from stallbook.idempotency import CreateResult
from stallbook.imports.errors import build_file_error
from stallbook.imports.parsing import ParsedFile, parse_file
from stallbook.imports.schemas import (
    ImportFileErrorReason,
    ImportPreview,
    ImportRow,
    ImportRowStatus,
    ImportTotals,
)
from stallbook.imports.template import write_template
from stallbook.ledger.names import normalize_name
from stallbook.ledger.trading_days import CHINA_TIME_ZONE
from stallbook.models import buyers
from stallbook.spreadsheets.downloads import Download, create_download
from stallbook.spreadsheets.languages import Language
from stallbook.transactions import BusinessTransaction, Caller, read_business, write_business

# Bounds the memory and the event loop time of one INSERT; all batches share one transaction.
BATCH_ROW_COUNT = 1_000

# Each parse holds an inflated workbook in memory, so further files wait for a thread.
parse_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="import-parser")


async def get_import_template(caller: Caller, language: Language) -> Download:
    await _require_owner(caller)
    return await create_download(
        "buyer-import.xlsx", language, lambda writer: asyncio.to_thread(write_template, writer)
    )


async def preview_import(caller: Caller, content: bytes) -> ImportPreview:
    await _require_owner(caller)
    parsed_file = await _parse_in_thread(content)
    async with read_business(caller) as read:
        await _mark_existing_buyers(read, parsed_file)
    return ImportPreview(
        rows=parsed_file.rows,
        totals=_calculate_totals(parsed_file.rows),
        ignored_columns=parsed_file.ignored_columns,
        ignored_sheets=parsed_file.ignored_sheets,
    )


async def import_buyers(caller: Caller, content: bytes) -> CreateResult[ImportTotals]:
    await _require_owner(caller)
    parsed_file = await _parse_in_thread(content)
    rows = parsed_file.rows
    if error_count := _calculate_totals(rows).error_count:
        message = f"errorCount={error_count}; the preview lists each row's errors"
        raise build_file_error(ImportFileErrorReason.ROWS_HAVE_ERRORS, message)
    async with write_business(caller, EventType.BUYER_UPDATED) as write:
        # The role can change while the file is parsed.
        write.require_owner()
        await _mark_existing_buyers(write, parsed_file)
        new_rows = [row for row in rows if row.status is ImportRowStatus.NEW]
        for start in range(0, len(new_rows), BATCH_ROW_COUNT):
            batch = new_rows[start : start + BATCH_ROW_COUNT]
            requests = [
                _build_request(_derive_buyer_id(write, parsed_file, row), row) for row in batch
            ]
            await insert_buyers(write, requests)
        if not new_rows:
            write.set_rollback_only()
    return CreateResult(_calculate_totals(rows), is_new=bool(new_rows))


async def _require_owner(caller: Caller) -> None:
    async with read_business(caller) as read:
        read.require_owner()


async def _parse_in_thread(content: bytes) -> ParsedFile:
    today = datetime.now(CHINA_TIME_ZONE).date()
    return await asyncio.get_running_loop().run_in_executor(
        parse_executor, parse_file, content, today
    )


def _derive_buyer_id(
    transaction: BusinessTransaction, parsed_file: ParsedFile, row: ImportRow
) -> UUID:
    """Derive an id that identifies the row's buyer after a rename or a deletion."""
    return uuid5(transaction.business_id, f"{parsed_file.content_hash}:{row.row_number}")


async def _mark_existing_buyers(transaction: BusinessTransaction, parsed_file: ParsedFile) -> None:
    statement = select(buyers.c.id, buyers.c.normalized_name, buyers.c.deleted).where(
        buyers.c.business_id == transaction.business_id
    )
    stored_buyers = (await transaction.connection.execute(statement)).all()
    stored_ids = {buyer.id for buyer in stored_buyers}
    existing_names = {buyer.normalized_name for buyer in stored_buyers if not buyer.deleted}
    for row in parsed_file.rows:
        was_imported = _derive_buyer_id(transaction, parsed_file, row) in stored_ids
        has_existing_name = normalize_name(row.name) in existing_names
        if row.status is ImportRowStatus.NEW and (was_imported or has_existing_name):
            row.status = ImportRowStatus.EXISTING


def _calculate_totals(rows: list[ImportRow]) -> ImportTotals:
    status_counts = Counter(row.status for row in rows)
    new_rows = [row for row in rows if row.status is ImportRowStatus.NEW]
    return ImportTotals(
        row_count=len(rows),
        new_count=len(new_rows),
        existing_count=status_counts[ImportRowStatus.EXISTING],
        error_count=status_counts[ImportRowStatus.ERROR],
        debt=sum(row.debt for row in new_rows),
        deposit=sum(row.deposit for row in new_rows),
    )


def _build_request(buyer_id: UUID, row: ImportRow) -> BuyerCreate:
    return BuyerCreate(
        client_id=buyer_id,
        name=row.name,
        phone=row.phone,
        note=row.note,
        opening_debt=row.debt,
        opening_debt_on=row.date,
        opening_deposit=row.deposit,
    )
