"""Arithmetic and status of a sale."""

from stallbook.ledger.enums import SaleStatus
from stallbook.ledger.quantities import THOUSANDTHS_PER_UNIT


def calculate_line_amount(quantity_thousandths: int, unit_price: int) -> int:
    """Return the amount in fen, rounded half-up."""
    return (quantity_thousandths * unit_price + THOUSANDTHS_PER_UNIT // 2) // THOUSANDTHS_PER_UNIT


def get_sale_status(total: int, outstanding: int, *, voided: bool = False) -> SaleStatus:
    if voided:
        return SaleStatus.VOID
    if outstanding == 0:
        return SaleStatus.PAID
    return SaleStatus.UNPAID if outstanding == total else SaleStatus.PARTIAL
