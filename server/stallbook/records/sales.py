"""Posts and reverses sales."""

from stallbook.buyers.accounts import BuyerAccounts
from stallbook.errors import ValidationFailedError
from stallbook.ledger.balances import RecordAmounts
from stallbook.ledger.enums import RecordType
from stallbook.ledger.limits import MAX_AMOUNT
from stallbook.ledger.quantities import calculate_net_weight, format_quantity, parse_quantity
from stallbook.ledger.sales import calculate_line_amount
from stallbook.records.links import require_voidable_sale
from stallbook.records.posting import Posting, insert_record
from stallbook.records.requests import SaleCreate, SaleLineCreate, Weighing
from stallbook.records.schemas import SaleLine
from stallbook.rows import TableRow
from stallbook.transactions import BusinessWrite
from stallbook.truckloads.open_truckloads import link_sale, unlink_sale


async def post_sale(posting: Posting, request: SaleCreate) -> TableRow:
    _validate_payment(request)
    if posting.is_opening:
        _validate_opening_debt(request)
    lines = [_build_line(line) for line in request.lines]

    if request.truckload_id:
        await link_sale(posting.write, request.truckload_id, request.total)
    amounts = RecordAmounts(
        type=RecordType.SALE,
        amount=request.total,
        method=request.payment_method if request.paid_now else None,
        paid_now=request.paid_now,
        deposit_used=request.deposit_used,
    )
    sale = await insert_record(
        posting,
        request,
        request.buyer_id,
        amounts,
        truckload_id=request.truckload_id,
        lines=[line.model_dump(mode="json", by_alias=True) for line in lines],
        outstanding=request.total - request.paid_now - request.deposit_used,
    )
    if request.buyer_id and not posting.is_opening:
        account = await posting.accounts.load_account(request.buyer_id)
        account.add_sale_to_history(sale)
    return sale


async def reverse_sale(write: BusinessWrite, accounts: BuyerAccounts, sale: TableRow) -> None:
    """Remove a sale that is already marked void from its truckload and its buyer's history."""
    if sale.truckload_id:
        await unlink_sale(write, sale.truckload_id, sale.amount)
    await require_voidable_sale(write, sale.id)
    if sale.buyer_id and not sale.is_opening:
        account = await accounts.load_account(sale.buyer_id)
        await account.reload_sale_history()


def _validate_payment(request: SaleCreate) -> None:
    if request.paid_now + request.deposit_used > request.total:
        raise ValidationFailedError(
            f"paidNow={request.paid_now} plus depositUsed={request.deposit_used} "
            f"exceeds total={request.total}"
        )
    if request.paid_now and request.payment_method is None:
        raise ValidationFailedError(f"paidNow={request.paid_now} requires paymentMethod")
    if request.buyer_id is None and request.paid_now != request.total:
        raise ValidationFailedError(
            f"paidNow={request.paid_now} must equal total={request.total} without buyerId"
        )


def _validate_opening_debt(request: SaleCreate) -> None:
    if request.lines or request.truckload_id or request.paid_now or request.deposit_used:
        raise ValidationFailedError(
            "The replacement of an opening debt cannot have lines, truckloadId, paidNow "
            "or depositUsed"
        )


def _build_line(line: SaleLineCreate) -> SaleLine:
    quantity = parse_quantity(line.qty)
    if quantity == 0:
        raise ValidationFailedError(f"qty={line.qty} must be at least 0.001")
    if line.weighing:
        _validate_weighing(line.weighing, quantity)
    amount = calculate_line_amount(quantity, line.unit_price)
    if amount > MAX_AMOUNT:
        raise ValidationFailedError(f"Line amount={amount} exceeds {MAX_AMOUNT}")
    return SaleLine(
        product=line.product,
        qty=format_quantity(quantity),
        unit=line.unit,
        unit_price=line.unit_price,
        amount=amount,
        weighing=line.weighing,
    )


def _validate_weighing(weighing: Weighing, quantity: int) -> None:
    net_weight = calculate_net_weight(
        weighing.gross_weights, weighing.package_count, weighing.tare_per_package
    )
    if net_weight != quantity:
        raise ValidationFailedError(
            f"qty={format_quantity(quantity)} differs from the net weight "
            f"{format_quantity(net_weight)} of weighing"
        )
