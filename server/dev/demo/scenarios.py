"""Scripted records for the states that random trade does not produce."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

from dev.demo import catalog
from dev.demo.business import CLERK_DEVICE_ID, DemoBusiness
from dev.demo.catalog import BuyerProfile, Product
from dev.demo.trade import build_line, calculate_total, create_deposit
from stallbook.errors import ErrorCode
from stallbook.gateways.push import NullPushGateway
from stallbook.ledger.enums import PaymentMethod, ReviewEntryType
from stallbook.records.requests import (
    CreditNoteCreate,
    DepositRefundCreate,
    RecordVoid,
    RepaymentCreate,
    ReplacedRecord,
    SaleCreate,
)
from stallbook.records.schemas import LedgerRecord
from stallbook.records.voiding import void_record
from stallbook.reviews.schemas import ReviewItemCreate
from stallbook.reviews.uploads import create_review_item
from stallbook.spreadsheets.languages import Label

Action = Callable[[DemoBusiness], Awaitable[object]]


async def create_credit_sale(
    demo: DemoBusiness,
    profile: BuyerProfile,
    quantities: dict[Product, str],
    replaced_record: ReplacedRecord | None = None,
) -> LedgerRecord:
    """The products of `quantities` must have the same supplier."""
    lines = [build_line(demo, product, quantity) for product, quantity in quantities.items()]
    [supplier] = {product.supplier for product in quantities}
    return await demo.create_record(
        SaleCreate,
        by_owner=replaced_record is not None,
        buyer_id=demo.buyer_ids[profile],
        truckload_id=demo.open_truckload_ids[supplier] if supplier else None,
        lines=lines,
        total=calculate_total(lines),
        paid_now=0,
        deposit_used=0,
        replaced_record=replaced_record,
    )


async def create_void_sale(demo: DemoBusiness) -> None:
    sale = await create_credit_sale(demo, catalog.RESTAURANT, {catalog.CUCUMBER: "60"})
    reason = demo.translate(Label("开错客户了", "Entered for the wrong buyer"))
    await void_record(demo.owner, sale.id, RecordVoid(reason=reason))


async def create_edited_sale(demo: DemoBusiness) -> None:
    sale = await create_credit_sale(demo, catalog.FRUIT_SHOP, {catalog.MANDARIN: "18"})
    reason = demo.translate(Label("件数点错了，实际 15 件", "Miscounted: 15 cases, not 18"))
    replaced_record = ReplacedRecord(id=sale.id, reason=reason)
    await create_credit_sale(demo, catalog.FRUIT_SHOP, {catalog.MANDARIN: "15"}, replaced_record)


async def create_credited_sale(demo: DemoBusiness) -> None:
    sale = await create_credit_sale(demo, catalog.SUPERMARKET, {catalog.TOMATO: "148"})
    await demo.create_record(
        CreditNoteCreate,
        by_owner=True,
        sale_id=sale.id,
        amount=18 * catalog.TOMATO.unit_price,
        reason=demo.translate(Label("压坏 18 斤", "18 jin were bruised")),
        deduct_from_truckload=True,
    )


async def create_excess_repayment(demo: DemoBusiness) -> None:
    sale = await create_credit_sale(demo, catalog.RESTAURANT, {catalog.BROCCOLI: "45"})
    await demo.create_record(
        RepaymentCreate,
        buyer_id=sale.buyer_id,
        received=(sale.debt_after // 10_000 + 1) * 10_000,
        method=PaymentMethod.CASH,
    )


async def create_deposit_refund(demo: DemoBusiness) -> None:
    await create_deposit(demo, catalog.HOTEL)
    await demo.create_record(
        DepositRefundCreate,
        by_owner=True,
        buyer_id=demo.buyer_ids[catalog.HOTEL],
        amount=50_000,
        method=PaymentMethod.TRANSFER,
        note=demo.translate(Label("财务多转了，退回", "Their accountant overpaid")),
    )


async def create_pending_review_item(demo: DemoBusiness) -> None:
    """Upload an offline sale that used more deposit than the buyer has left."""
    buyer = await demo.get_buyer(catalog.HOTEL)
    case_count = buyer.deposit_balance // catalog.CHERRY.unit_price + 2
    lines = [build_line(demo, catalog.CHERRY, str(case_count))]
    sale = SaleCreate(
        client_id=uuid4(),
        device_id=CLERK_DEVICE_ID,
        created_at=datetime.now(UTC),
        provisional_no="P-62C9-7",
        buyer_id=buyer.id,
        lines=lines,
        total=calculate_total(lines),
        paid_now=0,
        deposit_used=calculate_total(lines),
    )
    request = ReviewItemCreate(
        client_id=sale.client_id,
        entry_type=ReviewEntryType.SALE,
        request=sale.model_dump(mode="json", by_alias=True, exclude_none=True),
        error_code=ErrorCode.INSUFFICIENT_DEPOSIT,
    )
    await create_review_item(demo.clerk, request, NullPushGateway())


create_round_off_sale = partial(create_credit_sale, profile=catalog.ROUND_OFF_BUYER)

ACTIONS_BY_DAYS_AGO: dict[int, list[Action]] = {
    19: [create_credited_sale],
    11: [create_void_sale],
    3: [
        partial(create_round_off_sale, quantities={catalog.TOMATO: "50", catalog.CUCUMBER: "20"}),
        create_deposit_refund,
    ],
    1: [create_edited_sale],
    0: [
        partial(create_round_off_sale, quantities={catalog.POTATO: "60", catalog.CABBAGE: "66"}),
        partial(create_deposit, profile=catalog.CANTEEN),
        create_void_sale,
        create_credited_sale,
        create_excess_repayment,
    ],
}
