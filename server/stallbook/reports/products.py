"""Sums sale lines by product and unit."""

from collections import defaultdict

from sqlalchemy import BigInteger, Numeric, Select, Text, column, func, select, true

from stallbook.ledger.names import normalize_name
from stallbook.ledger.quantities import THOUSANDTHS_PER_UNIT, format_quantity
from stallbook.reports.schemas import ProductSales
from stallbook.reports.sums import RecordSelection, sum_integers
from stallbook.rows import TableRow
from stallbook.transactions import BusinessRead


async def load_product_sales(read: BusinessRead, selection: RecordSelection) -> list[ProductSales]:
    """Sum the lines of the sales in `selection`, largest amount first."""
    rows_by_key = defaultdict(list)
    for row in await read.connection.execute(_select_line_sums(selection)):
        rows_by_key[normalize_name(row.product), normalize_name(row.unit)].append(row)
    products = [_merge_spellings(rows) for rows in rows_by_key.values()]
    return sorted(products, key=lambda item: (-item.amount, item.product, item.unit))


def _select_line_sums(selection: RecordSelection) -> Select[str, str, int, int]:
    sales = selection.subquery()
    lines = (
        func.jsonb_to_recordset(sales.c.lines)
        .table_valued(
            column("product", Text),
            column("unit", Text),
            column("qty", Numeric),
            column("amount", BigInteger),
        )
        .render_derived(with_types=True)
    )
    return (
        select(
            lines.c.product,
            lines.c.unit,
            sum_integers(lines.c.qty * THOUSANDTHS_PER_UNIT).label("quantity_thousandths"),
            sum_integers(lines.c.amount).label("amount"),
        )
        .select_from(sales.join(lines, true()))
        .group_by(lines.c.product, lines.c.unit)
        .order_by(lines.c.product, lines.c.unit)
    )


def _merge_spellings(rows: list[TableRow]) -> ProductSales:
    quantity_thousandths = sum(row.quantity_thousandths for row in rows)
    amount = sum(row.amount for row in rows)
    return ProductSales(
        product=rows[0].product,
        unit=rows[0].unit,
        qty=format_quantity(quantity_thousandths),
        average_price=_divide_half_up(amount * THOUSANDTHS_PER_UNIT, quantity_thousandths),
        amount=amount,
    )


def _divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)
