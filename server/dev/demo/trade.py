"""Random sales, deposits and repayments that follow each buyer's habits."""

from dev.demo.business import DemoBusiness
from dev.demo.catalog import CASE, GROCERY, BuyerProfile, PaymentHabit, Product
from stallbook.ledger.enums import PaymentMethod
from stallbook.ledger.limits import MAX_WRITE_OFF
from stallbook.ledger.quantities import calculate_net_weight, format_quantity, parse_quantity
from stallbook.ledger.sales import calculate_line_amount
from stallbook.records.requests import (
    DepositCreate,
    RepaymentCreate,
    SaleCreate,
    SaleLineCreate,
    Weighing,
)
from stallbook.spreadsheets.languages import Label

FEN_PER_YUAN = 100
JIN_PER_CRATE = 50
SALE_NOTES = [
    Label("七点前送到店里", "Deliver before 7:00"),
    Label("筐明天带回", "Crates come back tomorrow"),
    Label("司机代取", "Collected by the driver"),
]


async def create_buyer_sale(demo: DemoBusiness, profile: BuyerProfile) -> None:
    products = _choose_products(demo, profile)
    lines = [_build_random_line(demo, product) for product in products]
    total = calculate_total(lines)
    if demo.random.random() < 0.06:
        lines, total = [], _round_down(total, 10 * FEN_PER_YUAN)
    elif demo.random.random() < 0.4:
        total = _round_down(total, FEN_PER_YUAN)

    paid_now = deposit_used = 0
    if profile.habit is PaymentHabit.PREPAYS:
        deposit_used = min(total, (await demo.get_buyer(profile)).deposit_balance)
    elif profile.habit is PaymentHabit.PAYS_NOW or demo.random.random() < 0.12:
        paid_now = total
    elif demo.random.random() < 0.15:
        paid_now = _round_down(total // 2, 100 * FEN_PER_YUAN)

    supplier = products[0].supplier
    if any(product.supplier != supplier for product in products):
        supplier = None
    sale = await demo.create_record(
        SaleCreate,
        buyer_id=demo.buyer_ids[profile],
        truckload_id=demo.open_truckload_ids[supplier] if supplier else None,
        lines=lines,
        total=total,
        paid_now=paid_now,
        payment_method=_choose_method(demo) if paid_now else None,
        deposit_used=deposit_used,
        note=demo.translate(demo.random.choice(SALE_NOTES))
        if demo.random.random() < 0.06
        else None,
    )
    if profile.habit is PaymentHabit.PREPAYS and sale.deposit_after < 1_000 * FEN_PER_YUAN:
        await create_deposit(demo, profile)


async def create_walk_in_sale(demo: DemoBusiness) -> None:
    product = demo.random.choice(GROCERY)
    quantity = demo.random.randint(1, 3) if product.unit == CASE else demo.random.randint(15, 50)
    lines = [build_line(demo, product, str(quantity))]
    total = _round_down(calculate_total(lines), FEN_PER_YUAN)
    await demo.create_record(
        SaleCreate,
        lines=lines,
        total=total,
        paid_now=total,
        payment_method=_choose_method(demo),
        deposit_used=0,
    )


async def create_deposit(demo: DemoBusiness, profile: BuyerProfile) -> None:
    """Add a deposit, and repay from it what the previous deposit did not cover."""
    deposit = await demo.create_record(
        DepositCreate,
        buyer_id=demo.buyer_ids[profile],
        amount=demo.random.choice([2_000, 3_000, 5_000]) * FEN_PER_YUAN,
        method=PaymentMethod.TRANSFER,
    )
    if deposit.debt_after > 0:
        await demo.create_record(
            RepaymentCreate,
            buyer_id=deposit.buyer_id,
            received=min(deposit.debt_after, deposit.deposit_after),
            method=PaymentMethod.DEPOSIT,
        )


async def create_repayment(demo: DemoBusiness, profile: BuyerProfile) -> None:
    """Repay a round part of the debt, or all of it with a round-off."""
    debt = (await demo.get_buyer(profile)).debt_balance
    if demo.random.random() < 0.3:
        received, max_write_off = _round_down(debt * 2 // 3, 500 * FEN_PER_YUAN), 0
    else:
        received, max_write_off = _round_down(debt, MAX_WRITE_OFF), debt % MAX_WRITE_OFF
    if received > 0:
        await demo.create_record(
            RepaymentCreate,
            buyer_id=demo.buyer_ids[profile],
            received=received,
            method=_choose_method(demo),
            max_write_off=max_write_off,
        )


def build_line(demo: DemoBusiness, product: Product, quantity: str) -> SaleLineCreate:
    return SaleLineCreate(
        product=demo.translate(product.name),
        qty=quantity,
        unit=demo.translate(product.unit),
        unit_price=product.unit_price,
    )


def calculate_total(lines: list[SaleLineCreate]) -> int:
    return sum(calculate_line_amount(parse_quantity(line.qty), line.unit_price) for line in lines)


def _choose_products(demo: DemoBusiness, profile: BuyerProfile) -> list[Product]:
    """Most sales keep to one supplier's goods, so that they can be linked to its truckload."""
    products = demo.random.sample(profile.products, demo.random.choice([1, 2, 2, 3, 3]))
    if products[0].supplier and demo.random.random() < 0.7:
        return [product for product in products if product.supplier == products[0].supplier]
    return products


def _build_random_line(demo: DemoBusiness, product: Product) -> SaleLineCreate:
    quantity = round(product.typical_quantity * demo.random.uniform(0.4, 1.8))
    line = build_line(demo, product, str(quantity))
    price_step = FEN_PER_YUAN if product.unit_price > 10 * FEN_PER_YUAN else 5
    line.unit_price += price_step * demo.random.choice([-2, -1, 0, 0, 0, 0, 0, 1, 2])
    if quantity >= JIN_PER_CRATE and product.supplier and demo.random.random() < 0.35:
        crate_count = quantity // JIN_PER_CRATE
        gross_weights = [f"{demo.random.randint(98, 112) / 2:g}" for _ in range(crate_count)]
        line.weighing = Weighing(
            gross_weights=gross_weights, package_count=crate_count, tare_per_package="3"
        )
        line.qty = format_quantity(calculate_net_weight(gross_weights, crate_count, "3"))
    return line


def _choose_method(demo: DemoBusiness) -> PaymentMethod:
    return PaymentMethod.CASH if demo.random.random() < 0.3 else PaymentMethod.TRANSFER


def _round_down(amount: int, step: int) -> int:
    return amount - amount % step
