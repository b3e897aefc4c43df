"""Exports a buyer's statement as .xlsx."""

import asyncio
from uuid import UUID

from stallbook.records.schemas import CreditNote, Deposit, LedgerRecord, Repayment, Sale
from stallbook.reports import labels
from stallbook.reports.export_columns import (
    AMOUNT,
    METHOD,
    NOTE,
    PAID_NOW,
    RECEIPT_NO,
    RECORD_TYPE,
    TIME,
    WRITE_OFF,
)
from stallbook.reports.requests import StatementExportQuery
from stallbook.reports.schemas import Statement, StatementMovement
from stallbook.reports.statements import load_statement
from stallbook.spreadsheets.downloads import Download, create_download
from stallbook.spreadsheets.languages import Label
from stallbook.spreadsheets.writer import (
    CellValue,
    NumberFormat,
    RowStyle,
    SheetColumn,
    SheetWriter,
)
from stallbook.transactions import Caller, read_business

TITLE = Label("对账单", "Statement")
OPEN_START = Label("最早", "Earliest")
OPEN_END = Label("至今", "present")
OPENING_BALANCE = Label("期初余额", "Opening balance")
CLOSING_BALANCE = Label("期末余额", "Closing balance")

DETAILS = SheetColumn(Label("摘要", "Details"), width=44)
DEBT_CHANGE = SheetColumn(Label("欠款增减", "Debt change"), NumberFormat.MONEY)
DEBT = SheetColumn(Label("欠款", "Debt"), NumberFormat.MONEY)
DEPOSIT_CHANGE = SheetColumn(Label("预存款增减", "Deposit change"), NumberFormat.MONEY)
DEPOSIT = SheetColumn(Label("预存款", "Deposit"), NumberFormat.MONEY)
COLUMNS = [
    TIME,
    RECEIPT_NO,
    RECORD_TYPE,
    DETAILS,
    METHOD,
    AMOUNT,
    PAID_NOW,
    WRITE_OFF,
    DEBT_CHANGE,
    DEBT,
    DEPOSIT_CHANGE,
    DEPOSIT,
    NOTE,
]

Cells = dict[SheetColumn, CellValue]


async def export_statement(caller: Caller, buyer_id: UUID, query: StatementExportQuery) -> Download:
    async with read_business(caller) as read:
        business_name = read.business.name
        statement = await load_statement(read, buyer_id, query)
    return await create_download(
        labels.build_file_name("statement", query),
        query.language,
        lambda writer: asyncio.to_thread(_write_statement, writer, business_name, statement),
    )


def _write_statement(writer: SheetWriter, business_name: str, statement: Statement) -> None:
    start = statement.from_date or OPEN_START.get_text(writer.language)
    end = statement.to_date or OPEN_END.get_text(writer.language)
    writer.start_sheet(TITLE, COLUMNS)
    writer.write_caption(f"{business_name} {TITLE.get_text(writer.language)}", RowStyle.TITLE)
    writer.write_caption(f"{statement.buyer.name} · {start} – {end}")
    writer.write_header()
    _write_balances(writer, OPENING_BALANCE, statement.opening_debt, statement.opening_deposit)
    for movement in statement.movements:
        _write_cells(writer, _get_movement_cells(movement), RowStyle.NORMAL)
    _write_balances(writer, CLOSING_BALANCE, statement.closing_debt, statement.closing_deposit)


def _write_balances(writer: SheetWriter, label: Label, debt: int, deposit: int) -> None:
    _write_cells(writer, {RECORD_TYPE: label, DEBT: debt, DEPOSIT: deposit}, RowStyle.TOTAL)


def _write_cells(writer: SheetWriter, cells: Cells, style: RowStyle) -> None:
    writer.write_row([cells.get(column) for column in COLUMNS], style)


def _get_movement_cells(movement: StatementMovement) -> Cells:
    record = movement.record
    is_opening = isinstance(record, Sale | Deposit) and record.is_opening
    type_labels = labels.OPENING_RECORD_TYPES if is_opening else labels.RECORD_TYPES
    return {
        TIME: record.created_at,
        RECEIPT_NO: record.receipt_no,
        RECORD_TYPE: type_labels[record.type],
        DEBT_CHANGE: movement.debt_change,
        DEBT: movement.running_debt,
        DEPOSIT_CHANGE: movement.deposit_change,
        DEPOSIT: movement.running_deposit,
        NOTE: record.note,
        **_get_record_cells(record),
    }


def _get_record_cells(record: LedgerRecord) -> Cells:
    method = record.payment_method if isinstance(record, Sale) else record.method
    method_label = labels.PAYMENT_METHODS[method] if method else None
    match record:
        case Sale():
            return {
                AMOUNT: record.total,
                METHOD: method_label,
                PAID_NOW: record.paid_now,
                DETAILS: labels.format_sale_lines(record.lines),
            }
        case Repayment():
            return {AMOUNT: record.received, METHOD: method_label, WRITE_OFF: record.write_off}
        case CreditNote():
            return {
                AMOUNT: record.amount,
                METHOD: method_label if record.excess_amount else None,
                DETAILS: record.reason,
            }
        case _:
            return {AMOUNT: record.amount, METHOD: method_label}
