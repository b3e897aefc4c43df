"""The effect of a record on its buyer's balances. A void applies the opposite effect."""

from dataclasses import dataclass

from stallbook.ledger.enums import PaymentMethod, RecordType


@dataclass(frozen=True)
class RecordAmounts:
    """The columns of the `records` table that determine the effect."""

    type: RecordType
    amount: int
    method: PaymentMethod | None
    paid_now: int = 0
    deposit_used: int = 0
    write_off: int = 0
    excess_amount: int = 0


@dataclass(frozen=True)
class BalanceChange:
    """The deposit balance must cover `deposit_withdrawn` before `deposit_added` is added."""

    debt: int = 0
    deposit_added: int = 0
    deposit_withdrawn: int = 0

    @property
    def deposit(self) -> int:
        return self.deposit_added - self.deposit_withdrawn


def calculate_balance_change(record: RecordAmounts) -> BalanceChange:
    is_by_deposit = record.method is PaymentMethod.DEPOSIT
    match record.type:
        case RecordType.SALE:
            return BalanceChange(
                debt=record.amount - record.paid_now - record.deposit_used,
                deposit_withdrawn=record.deposit_used,
            )
        case RecordType.REPAYMENT:
            return BalanceChange(
                debt=-(record.amount - record.excess_amount + record.write_off),
                deposit_added=record.excess_amount,
                deposit_withdrawn=record.amount if is_by_deposit else 0,
            )
        case RecordType.DEPOSIT:
            return BalanceChange(deposit_added=record.amount)
        case RecordType.CREDIT_NOTE:
            return BalanceChange(
                debt=-(record.amount - record.excess_amount),
                deposit_added=record.excess_amount if is_by_deposit else 0,
            )
        case RecordType.DEPOSIT_REFUND:
            return BalanceChange(deposit_withdrawn=record.amount)
