"""Calculates totals from grouped sums."""

from collections.abc import Sequence

from stallbook.ledger.balances import calculate_balance_change
from stallbook.ledger.enums import PaymentMethod, RecordType
from stallbook.reports.schemas import AmountsByMethod, PeriodTotals, ReportTotals
from stallbook.reports.sums import RecordGroup

Groups = Sequence[RecordGroup]


def calculate_report_totals(groups: Groups, returned_credit: int) -> ReportTotals:
    """`returned_credit` is the part of the sales' credit notes that reduced no debt."""
    sales = _filter_groups(groups, RecordType.SALE)
    repayments = _filter_groups(groups, RecordType.REPAYMENT)
    deposits = _filter_groups(_exclude_openings(groups), RecordType.DEPOSIT)
    credit_notes = _filter_groups(groups, RecordType.CREDIT_NOTE)
    payments = _sum_payments(groups)
    credited_amount = sum(group.credited_amount for group in sales)
    outstanding = sum(group.outstanding for group in sales)
    forgiven_debt = sum(group.write_off for group in sales) + credited_amount - returned_credit
    return ReportTotals(
        record_count=_count_records(groups),
        total=_sum_amounts(_exclude_openings(groups)),
        opening_amount=sum(group.amount for group in groups if group.is_opening),
        received=_sum_amounts([*repayments, *deposits]),
        cash_amount=payments.cash,
        transfer_amount=payments.transfer,
        deposit_used=(
            sum(group.deposit_used for group in sales)
            + _sum_payments_by(repayments, PaymentMethod.DEPOSIT)
        ),
        repaid_amount=_sum_new_credit(sales) - forgiven_debt - outstanding,
        write_off=sum(group.write_off for group in groups),
        credited_amount=credited_amount + _sum_amounts(credit_notes),
        excess_amount=sum(group.excess_amount for group in groups) + returned_credit,
        deposit_refund_amount=_sum_amounts(_filter_groups(groups, RecordType.DEPOSIT_REFUND)),
        outstanding=outstanding,
    )


def calculate_period_totals(groups: Groups) -> PeriodTotals:
    counted_groups = _exclude_openings(groups)
    sales = _filter_groups(counted_groups, RecordType.SALE)
    repayments = _filter_groups(counted_groups, RecordType.REPAYMENT)
    deposits = _filter_groups(counted_groups, RecordType.DEPOSIT)
    credit_notes = _filter_groups(counted_groups, RecordType.CREDIT_NOTE)
    deposit_refunds = _filter_groups(counted_groups, RecordType.DEPOSIT_REFUND)
    collected = _sum_payments([*sales, *repayments, *deposits])
    paid_out = _sum_payments([*credit_notes, *deposit_refunds])
    return PeriodTotals(
        sales_total=_sum_amounts(sales),
        sale_count=_count_records(sales),
        paid_now=sum(group.paid_now for group in sales),
        deposit_used=sum(group.deposit_used for group in sales),
        new_credit=_sum_new_credit(sales),
        repayment_total=_sum_amounts(repayments),
        repayment_count=_count_records(repayments),
        repaid_from_deposit=_sum_payments_by(repayments, PaymentMethod.DEPOSIT),
        write_off=sum(group.write_off for group in repayments),
        deposit_total=_sum_amounts(deposits),
        deposit_count=_count_records(deposits),
        credit_note_total=_sum_amounts(credit_notes),
        credit_note_count=_count_records(credit_notes),
        deposit_refund_total=_sum_amounts(deposit_refunds),
        collected=collected,
        paid_out=paid_out,
        expected_cash=collected.cash - paid_out.cash,
    )


def _filter_groups(groups: Groups, record_type: RecordType) -> Groups:
    return [group for group in groups if group.type is record_type]


def _exclude_openings(groups: Groups) -> Groups:
    return [group for group in groups if not group.is_opening]


def _count_records(groups: Groups) -> int:
    return sum(group.record_count for group in groups)


def _sum_amounts(groups: Groups) -> int:
    return sum(group.amount for group in groups)


def _sum_new_credit(sales: Groups) -> int:
    return sum(calculate_balance_change(group).debt for group in sales)


def _sum_payments(groups: Groups) -> AmountsByMethod:
    cash = _sum_payments_by(groups, PaymentMethod.CASH)
    transfer = _sum_payments_by(groups, PaymentMethod.TRANSFER)
    return AmountsByMethod(cash=cash, transfer=transfer, total=cash + transfer)


def _sum_payments_by(groups: Groups, method: PaymentMethod) -> int:
    return sum(_get_payment_amount(group) for group in groups if group.method is method)


def _get_payment_amount(group: RecordGroup) -> int:
    """Return the amount to which the group's `method` applies."""
    match group.type:
        case RecordType.SALE:
            return group.paid_now
        case RecordType.CREDIT_NOTE:
            return group.excess_amount
        case _:
            return group.amount
