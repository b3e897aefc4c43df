"""The columns of each exported report.

Void and opening amounts have columns of their own, so that the sum of any money column equals the
report's total.
"""

from collections.abc import Callable
from dataclasses import dataclass

from stallbook.ledger.enums import RecordType
from stallbook.ledger.sales import get_sale_status
from stallbook.records.schemas import SaleLine
from stallbook.reports import labels
from stallbook.reports.requests import ReportTab
from stallbook.rows import TableRow
from stallbook.spreadsheets.languages import Label
from stallbook.spreadsheets.writer import CellValue, NumberFormat, SheetColumn


@dataclass(frozen=True, kw_only=True)
class ReportColumn(SheetColumn):
    """`get_value` takes a row of `records` with `buyer_name`, `clerk_name` and `plate`."""

    get_value: Callable[[TableRow], CellValue]


def _build_money_column(
    header: Label, get_amount: Callable[[TableRow], int | None]
) -> ReportColumn:
    return ReportColumn(
        header, NumberFormat.MONEY, get_value=lambda row: None if row.voided else get_amount(row)
    )


def _get_counted_amount(row: TableRow) -> int | None:
    return None if row.is_opening else int(row.amount)


def _get_opening_amount(row: TableRow) -> int | None:
    return int(row.amount) if row.is_opening else None


def _get_sale_status_label(row: TableRow) -> Label:
    return labels.SALE_STATUSES[get_sale_status(row.amount, row.outstanding, voided=row.voided)]


def _get_method_label(row: TableRow) -> Label | None:
    """A credit note's method applies only to its excess."""
    if row.type is RecordType.CREDIT_NOTE and row.excess_amount == 0:
        return None
    return labels.PAYMENT_METHODS.get(row.method)


def _format_products(row: TableRow) -> str:
    return labels.format_sale_lines(map(SaleLine.model_validate, row.lines))


RECEIPT_NO = ReportColumn(
    Label("单号", "Receipt no."), NumberFormat.INTEGER, 12, get_value=lambda row: row.receipt_no
)
TIME = ReportColumn(
    Label("时间", "Time"), NumberFormat.DATE_TIME, 18, get_value=lambda row: row.created_at
)
BUYER = ReportColumn(
    Label("客户", "Buyer"), width=22, get_value=lambda row: row.buyer_name or labels.WALK_IN_BUYER
)
CLERK = ReportColumn(Label("开单员", "Clerk"), get_value=lambda row: row.clerk_name)
PROVISIONAL_NO = ReportColumn(
    Label("临时单号", "Provisional no."), get_value=lambda row: row.provisional_no
)
NOTE = ReportColumn(Label("备注", "Note"), width=30, get_value=lambda row: row.note)
VOID_AMOUNT = ReportColumn(
    Label("作废金额", "Void amount"),
    NumberFormat.MONEY,
    get_value=lambda row: row.amount if row.voided else None,
)
VOID_REASON = ReportColumn(
    Label("作废原因", "Void reason"), width=24, get_value=lambda row: row.void_reason
)
SALE_STATUS = ReportColumn(Label("状态", "Status"), width=10, get_value=_get_sale_status_label)
VOID_STATUS = ReportColumn(
    Label("状态", "Status"), width=10, get_value=lambda row: labels.VOID if row.voided else None
)
RECORD_TYPE = ReportColumn(
    Label("类型", "Type"), width=20, get_value=lambda row: labels.RECORD_TYPES[row.type]
)
METHOD = ReportColumn(Label("方式", "Method"), width=10, get_value=_get_method_label)
PRODUCTS = ReportColumn(Label("货品", "Products"), width=44, get_value=_format_products)
TRUCKLOAD = ReportColumn(Label("车次", "Truckload"), get_value=lambda row: row.plate)
REASON = ReportColumn(Label("原因", "Reason"), width=24, get_value=lambda row: row.reason)

AMOUNT = _build_money_column(Label("金额", "Amount"), _get_counted_amount)
OPENING_DEBT = _build_money_column(
    labels.OPENING_RECORD_TYPES[RecordType.SALE], _get_opening_amount
)
OPENING_DEPOSIT = _build_money_column(
    labels.OPENING_RECORD_TYPES[RecordType.DEPOSIT], _get_opening_amount
)
PAID_NOW = _build_money_column(Label("实收", "Paid now"), lambda row: row.paid_now)
DEPOSIT_USED = _build_money_column(Label("用预存款", "Deposit used"), lambda row: row.deposit_used)
WRITE_OFF = _build_money_column(Label("抹零", "Write-off"), lambda row: row.write_off)
CREDITED = _build_money_column(Label("退货/减免", "Credited"), lambda row: row.credited_amount)
OUTSTANDING = _build_money_column(Label("未还", "Outstanding"), lambda row: row.outstanding)
EXCESS = _build_money_column(
    Label("多还的转预存", "Excess to deposit"), lambda row: row.excess_amount
)
RETURNED = _build_money_column(
    Label("退给客户", "Returned to buyer"),
    lambda row: row.excess_amount if row.type is RecordType.CREDIT_NOTE else row.amount,
)

FIRST_COLUMNS = [RECEIPT_NO, TIME, BUYER]
PAYMENT_COLUMNS = [PAID_NOW, METHOD, DEPOSIT_USED, WRITE_OFF, CREDITED, OUTSTANDING]
ORIGIN_COLUMNS = [CLERK, PROVISIONAL_NO, NOTE]
VOID_COLUMNS = [VOID_AMOUNT, VOID_REASON]

TAB_COLUMNS = {
    ReportTab.SALES: [SALE_STATUS, PRODUCTS, AMOUNT, *PAYMENT_COLUMNS, TRUCKLOAD],
    ReportTab.UNPAID: [SALE_STATUS, PRODUCTS, AMOUNT, OPENING_DEBT, *PAYMENT_COLUMNS, TRUCKLOAD],
    ReportTab.PAID: [SALE_STATUS, PRODUCTS, AMOUNT, OPENING_DEBT, *PAYMENT_COLUMNS, TRUCKLOAD],
    ReportTab.REPAYMENTS: [VOID_STATUS, METHOD, AMOUNT, WRITE_OFF, EXCESS],
    ReportTab.DEPOSITS: [VOID_STATUS, METHOD, AMOUNT, OPENING_DEPOSIT],
    ReportTab.CORRECTIONS: [VOID_STATUS, RECORD_TYPE, AMOUNT, RETURNED, METHOD, REASON],
}
TABS_WITHOUT_VOID_ROWS = {ReportTab.UNPAID, ReportTab.PAID}


def get_report_columns(tab: ReportTab) -> list[ReportColumn]:
    void_columns = [] if tab in TABS_WITHOUT_VOID_ROWS else VOID_COLUMNS
    return [*FIRST_COLUMNS, *TAB_COLUMNS[tab], *ORIGIN_COLUMNS, *void_columns]
