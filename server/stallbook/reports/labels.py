"""The words that exported reports and statements share."""

from collections.abc import Iterable

from stallbook.ledger.enums import PaymentMethod, RecordType, SaleStatus
from stallbook.records.schemas import SaleLine
from stallbook.reports.requests import DateRange, ReportTab
from stallbook.spreadsheets.languages import Label
from stallbook.spreadsheets.writer import FEN_PER_YUAN

TOTAL = Label("合计", "Total")
VOID = Label("已作废", "Void")
WALK_IN_BUYER = Label("散客", "Walk-in buyer")

TAB_NAMES = {
    ReportTab.SALES: Label("全部销售", "Sales"),
    ReportTab.UNPAID: Label("欠款单", "Unpaid Sales"),
    ReportTab.PAID: Label("已结清", "Paid Sales"),
    ReportTab.REPAYMENTS: Label("还款记录", "Repayments"),
    ReportTab.DEPOSITS: Label("预存记录", "Deposits"),
    ReportTab.CORRECTIONS: Label("退货与退款", "Returns and Refunds"),
}
RECORD_TYPES = {
    RecordType.SALE: Label("销售单", "Sale"),
    RecordType.REPAYMENT: Label("还款", "Repayment"),
    RecordType.DEPOSIT: Label("预存款", "Deposit"),
    RecordType.CREDIT_NOTE: Label("退货/减免", "Return or allowance"),
    RecordType.DEPOSIT_REFUND: Label("退预存款", "Deposit refund"),
}
OPENING_RECORD_TYPES = {
    RecordType.SALE: Label("期初欠款", "Opening debt"),
    RecordType.DEPOSIT: Label("期初预存款", "Opening deposit"),
}
SALE_STATUSES = {
    SaleStatus.UNPAID: Label("未还", "Unpaid"),
    SaleStatus.PARTIAL: Label("部分已还", "Partial"),
    SaleStatus.PAID: Label("已结清", "Paid"),
    SaleStatus.VOID: VOID,
}
PAYMENT_METHODS = {
    PaymentMethod.CASH: Label("现金", "Cash"),
    PaymentMethod.TRANSFER: Label("转账", "Transfer"),
    PaymentMethod.DEPOSIT: Label("预存款", "Deposit"),
}


def format_sale_lines(lines: Iterable[SaleLine]) -> str:
    return "; ".join(
        f"{line.product} {line.qty} {line.unit} × {line.unit_price / FEN_PER_YUAN:.2f}"
        for line in lines
    )


def build_file_name(prefix: str, date_range: DateRange) -> str:
    dates = [str(date) for date in (date_range.from_date, date_range.to_date) if date]
    return "_".join([prefix, *dates]) + ".xlsx"
