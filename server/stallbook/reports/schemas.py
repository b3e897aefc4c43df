"""Responses of the report routes. Amounts are fen, and void records count in none of them."""

import datetime
from uuid import UUID

from stallbook.buyers.schemas import Buyer
from stallbook.records.schemas import LedgerRecord
from stallbook.schemas import ApiModel
from stallbook.truckloads.schemas import Truckload


class ReportTotals(ApiModel):
    """Totals of the whole filter. A field that does not apply to the tab is 0.

    `total` sums the records' amounts, except opening debts and opening deposits, which are in
    `openingAmount`. `recordCount` counts both.

    - Sale tabs: `total + openingAmount = cashAmount + transferAmount + depositUsed + repaidAmount
      + writeOff + creditedAmount - excessAmount + outstanding`. `excessAmount` is the part of the
      sales' credit notes that was returned to buyers.
    - Repayments and deposits: `received = cashAmount + transferAmount + depositUsed`.
    - Corrections: `total = creditedAmount + depositRefundAmount`, of which `cashAmount` and
      `transferAmount` were paid out.
    """

    record_count: int
    total: int
    opening_amount: int
    received: int
    cash_amount: int
    transfer_amount: int
    deposit_used: int
    repaid_amount: int
    write_off: int
    credited_amount: int
    excess_amount: int
    deposit_refund_amount: int
    outstanding: int


class ReportPage(ApiModel):
    """`totals` is null after the first page. `version` is the business version that was read."""

    totals: ReportTotals | None
    rows: list[LedgerRecord]
    next_cursor: str | None
    version: int


class AmountsByMethod(ApiModel):
    cash: int
    transfer: int
    total: int


class PeriodTotals(ApiModel):
    """Totals of a period's records of every type, without opening debts and opening deposits.

    `salesTotal = paidNow + depositUsed + newCredit`. `repaidFromDeposit` is part of
    `repaymentTotal`. `collected` is the cash and transfers of sales, repayments and deposits;
    `paidOut` is that of credit notes and deposit refunds.
    """

    sales_total: int
    sale_count: int
    paid_now: int
    deposit_used: int
    new_credit: int
    repayment_total: int
    repayment_count: int
    repaid_from_deposit: int
    write_off: int
    deposit_total: int
    deposit_count: int
    credit_note_total: int
    credit_note_count: int
    deposit_refund_total: int
    collected: AmountsByMethod
    paid_out: AmountsByMethod
    expected_cash: int


class StatementMovement(ApiModel):
    """The balances run in counter-time order, unlike the record's own `debtAfter`.

    One is negative while a late-synced or edited record precedes the debt that it repaid or the
    deposit that it used.
    """

    record: LedgerRecord
    debt_change: int
    deposit_change: int
    running_debt: int
    running_deposit: int


class Statement(ApiModel):
    buyer: Buyer
    from_date: datetime.date | None
    to_date: datetime.date | None
    opening_debt: int
    opening_deposit: int
    movements: list[StatementMovement]
    closing_debt: int
    closing_deposit: int
    version: int


class ProductSales(ApiModel):
    product: str
    unit: str
    qty: str
    average_price: int
    amount: int


class ClerkTotals(ApiModel):
    user_id: UUID
    display_name: str
    totals: PeriodTotals


class DailySales(ApiModel):
    date: datetime.date
    sales_total: int
    sale_count: int


class DebtAgeBucket(ApiModel):
    """The bounds are inclusive ages in trading days; the last bucket has no `maxDays`."""

    min_days: int
    max_days: int | None
    amount: int


class DailySummary(ApiModel):
    """`debtTotal` and `debtByAge` are as of now, whatever `date` is."""

    date: datetime.date
    totals: PeriodTotals
    clerks: list[ClerkTotals]
    daily_sales: list[DailySales]
    top_products: list[ProductSales]
    debt_total: int
    debt_by_age: list[DebtAgeBucket]
    version: int


class SupplierSheet(ApiModel):
    """`truckload.salesTotal = sum(products.amount) + lumpSalesTotal + adjustmentTotal`."""

    truckload: Truckload
    products: list[ProductSales]
    lump_sales_total: int
    lump_sale_count: int
    adjustment_total: int
