"""The snapshot that fills a device's cache, and the change feed that keeps it current."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, Table, select

from stallbook.businesses.schemas import Member
from stallbook.buyers.prices import extract_prices, list_recent_sales, select_latest_prices
from stallbook.buyers.schemas import Buyer
from stallbook.errors import SnapshotRequiredError
from stallbook.ledger.enums import RecordType, ReviewStatus, TruckloadStatus
from stallbook.models import buyers, members, records, review_items, truckloads
from stallbook.records.queries import IS_OPEN_SALE, build_records
from stallbook.reviews.schemas import ReviewItem
from stallbook.rows import TableRow
from stallbook.sync.schemas import ChangeSet
from stallbook.transactions import BusinessRead, Caller, read_business
from stallbook.truckloads.queries import build_truckloads

MAX_VERSION_LAG = 5_000
PRICE_SALE_COUNT = 1_000

IS_OPEN_TRUCKLOAD = (truckloads.c.status == TruckloadStatus.OPEN) & ~truckloads.c.deleted
IS_PENDING_REVIEW_ITEM = review_items.c.status == ReviewStatus.PENDING


async def get_snapshot(caller: Caller) -> ChangeSet:
    async with read_business(caller) as read:
        return await _build_change_set(
            read,
            member_rows=await _list_rows(read, members),
            buyer_rows=await _list_rows(read, buyers),
            record_rows=_sort_records(await _list_rows(read, records, IS_OPEN_SALE)),
            truckload_rows=await _list_rows(read, truckloads, IS_OPEN_TRUCKLOAD),
            review_item_rows=await _list_rows(read, review_items, IS_PENDING_REVIEW_ITEM),
            price_sale_rows=await list_recent_sales(read, PRICE_SALE_COUNT),
        )


async def get_changes(caller: Caller, since: int) -> ChangeSet:
    async with read_business(caller) as read:
        version = read.business.version
        if not 0 <= version - since <= MAX_VERSION_LAG:
            raise SnapshotRequiredError(
                f"since={since} is ahead of version={version} or over {MAX_VERSION_LAG} behind"
            )
        if since == version:
            return await _build_change_set(read)

        record_rows = _sort_records(await _list_changed_rows(read, records, since))
        return await _build_change_set(
            read,
            member_rows=await _list_changed_rows(read, members, since),
            buyer_rows=await _list_changed_rows(read, buyers, since),
            record_rows=record_rows,
            truckload_rows=await _list_changed_rows(read, truckloads, since),
            review_item_rows=await _list_changed_rows(read, review_items, since),
            price_sale_rows=await _list_price_sales(read, record_rows),
        )


async def _list_rows(
    read: BusinessRead, table: Table, *conditions: ColumnElement[bool]
) -> Sequence[TableRow]:
    statement = select(table).where(table.c.business_id == read.business_id, *conditions)
    return (await read.connection.execute(statement)).all()


async def _list_changed_rows(read: BusinessRead, table: Table, since: int) -> Sequence[TableRow]:
    return await _list_rows(read, table, table.c.version > since)


def _sort_records(rows: Sequence[TableRow]) -> list[TableRow]:
    return sorted(rows, key=lambda row: (row.created_at, row.receipt_no))


async def _list_price_sales(
    read: BusinessRead, changed_records: Sequence[TableRow]
) -> Sequence[TableRow]:
    """List the sales whose prices the device lacks, newest first."""
    changed_sales = [row for row in reversed(changed_records) if row.type is RecordType.SALE]
    # A void makes an older price current again, so the device needs the whole list.
    if any(sale.voided for sale in changed_sales):
        return await list_recent_sales(read, PRICE_SALE_COUNT)
    return changed_sales


async def _build_change_set(
    read: BusinessRead,
    *,
    member_rows: Sequence[TableRow] = (),
    buyer_rows: Sequence[TableRow] = (),
    record_rows: Sequence[TableRow] = (),
    truckload_rows: Sequence[TableRow] = (),
    review_item_rows: Sequence[TableRow] = (),
    price_sale_rows: Sequence[TableRow] = (),
) -> ChangeSet:
    return ChangeSet(
        cursor=read.business.version,
        business=read.business,
        members=[Member.model_validate(row._asdict()) for row in member_rows],
        buyers=[Buyer.model_validate(row._asdict()) for row in buyer_rows],
        records=await build_records(read, record_rows),
        truckloads=await build_truckloads(read, truckload_rows),
        review_items=[ReviewItem.model_validate(row._asdict()) for row in review_item_rows],
        product_prices=select_latest_prices(extract_prices(price_sale_rows)),
        server_time=datetime.now(UTC),
    )
