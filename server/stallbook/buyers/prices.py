"""The last price of each product, for one buyer or for the whole business."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from stallbook.buyers.schemas import ProductPrice
from stallbook.ledger.enums import RecordType
from stallbook.ledger.names import normalize_name
from stallbook.models import records
from stallbook.rows import TableRow
from stallbook.transactions import BusinessTransaction


async def list_recent_sales(
    transaction: BusinessTransaction, limit: int, buyer_id: UUID | None = None
) -> Sequence[TableRow]:
    """List `id`, `created_at` and `lines` of non-void sales, newest first."""
    statement = (
        select(records.c.id, records.c.created_at, records.c.lines)
        .where(
            records.c.business_id == transaction.business_id,
            records.c.type == RecordType.SALE,
            ~records.c.voided,
            ~records.c.is_opening,
        )
        .order_by(records.c.created_at.desc(), records.c.receipt_no.desc())
        .limit(limit)
    )
    if buyer_id:
        statement = statement.where(records.c.buyer_id == buyer_id)
    return (await transaction.connection.execute(statement)).all()


def extract_prices(sales: Iterable[TableRow]) -> list[ProductPrice]:
    """Return one price per line; a sale's last line counts as its newest."""
    return [
        ProductPrice(
            product=line["product"],
            unit=line["unit"],
            unit_price=line["unitPrice"],
            tare_per_package=line["weighing"]["tarePerPackage"] if line["weighing"] else None,
            sale_id=sale.id,
            sold_at=sale.created_at,
        )
        for sale in sales
        for line in reversed(sale.lines)
    ]


def select_latest_prices(prices: Iterable[ProductPrice]) -> list[ProductPrice]:
    """Keep each product's newest price and newest tare, newest first.

    Of two prices with the same `sold_at`, the one that comes first in `prices` is the newer.
    """
    prices_by_product: dict[str, ProductPrice] = {}
    for price in sorted(prices, key=lambda price: price.sold_at, reverse=True):
        key = normalize_name(price.product)
        latest_price = prices_by_product.setdefault(key, price)
        if latest_price.tare_per_package is None and price.tare_per_package is not None:
            prices_by_product[key] = latest_price.model_copy(
                update={"tare_per_package": price.tare_per_package}
            )
    return list(prices_by_product.values())
