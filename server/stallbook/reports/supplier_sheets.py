"""The sheet that shows a supplier how a truckload was sold."""

from uuid import UUID

from sqlalchemy import func

from stallbook.models import records
from stallbook.reports.filters import IS_COUNTED_SALE, select_records
from stallbook.reports.products import load_product_sales
from stallbook.reports.schemas import SupplierSheet
from stallbook.reports.sums import sum_integers
from stallbook.transactions import Caller, read_business
from stallbook.truckloads.queries import load_truckload


async def get_supplier_sheet(caller: Caller, truckload_id: UUID) -> SupplierSheet:
    async with read_business(caller) as read:
        truckload = await load_truckload(read, truckload_id)
        sales = select_records(read, IS_COUNTED_SALE, records.c.truckload_id == truckload_id)
        products = await load_product_sales(read, sales)
        lump_sales = sales.where(func.jsonb_array_length(records.c.lines) == 0)
        result = await read.connection.execute(
            lump_sales.with_only_columns(sum_integers(records.c.amount), func.count())
        )
        lump_sales_total, lump_sale_count = result.one()
    products_total = sum(product.amount for product in products)
    return SupplierSheet(
        truckload=truckload,
        products=products,
        lump_sales_total=lump_sales_total,
        lump_sale_count=lump_sale_count,
        adjustment_total=truckload.sales_total - products_total - lump_sales_total,
    )
