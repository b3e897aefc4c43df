"""The snapshot that fills a device's cache, and the change feed that keeps it current."""

from collections.abc import Mapping

from sqlalchemy import ColumnElement, Table, bindparam, select, true

from stallbook.buyers.prices import extract_prices, list_recent_sales, select_latest_prices
from stallbook.buyers.schemas import ProductPrice
from stallbook.errors import SnapshotRequiredError
from stallbook.ledger.enums import RecordType, ReviewStatus, TruckloadStatus
from stallbook.models import buyers, members, records, review_items, truckloads
from stallbook.records.queries import IS_OPEN_SALE
from stallbook.sync.encoding import build_row_queries, encode_change_set, encode_empty_change_set
from stallbook.transactions import BusinessRead, Caller, read_business

MAX_VERSION_LAG = 5_000
PRICE_SALE_COUNT = 1_000

SNAPSHOT_CONDITIONS: dict[Table, ColumnElement[bool]] = {
    # Removed members and deleted buyers are included, because old records reference them.
    members: true(),
    buyers: true(),
    records: IS_OPEN_SALE,
    truckloads: (truckloads.c.status == TruckloadStatus.OPEN) & ~truckloads.c.deleted,
    review_items: review_items.c.status == ReviewStatus.PENDING,
}


def _match_changed_rows(table: Table) -> ColumnElement[bool]:
    # The upper bound excludes no row. Without it, the planner counts the higher versions of other
    # businesses as matches, and scans this business's whole history instead of the version index.
    return (table.c.version > bindparam("since")) & (table.c.version <= bindparam("version"))


SNAPSHOT_QUERIES = build_row_queries(SNAPSHOT_CONDITIONS)
CHANGE_QUERIES = build_row_queries(
    {table: _match_changed_rows(table) for table in SNAPSHOT_CONDITIONS}
)
SELECT_CHANGED_SALES = (
    select(records.c.id, records.c.created_at, records.c.lines, records.c.voided)
    .where(
        records.c.business_id == bindparam("business_id"),
        _match_changed_rows(records),
        records.c.type == RecordType.SALE,
    )
    .order_by(records.c.receipt_no.desc())
)


async def encode_snapshot(caller: Caller) -> bytes:
    async with read_business(caller) as read:
        parameters = {"business_id": read.business_id}
        prices = await _list_all_prices(read)
        return await encode_change_set(read, SNAPSHOT_QUERIES, parameters, prices)


async def encode_changes(caller: Caller, since: int) -> bytes:
    async with read_business(caller) as read:
        version = read.business.version
        if not 0 <= version - since <= MAX_VERSION_LAG:
            raise SnapshotRequiredError(
                f"since={since} is ahead of version={version} or over {MAX_VERSION_LAG} behind"
            )
        if since == version:
            return encode_empty_change_set(read)
        parameters = {"business_id": read.business_id, "since": since, "version": version}
        prices = await _list_changed_prices(read, parameters)
        return await encode_change_set(read, CHANGE_QUERIES, parameters, prices)


async def _list_all_prices(read: BusinessRead) -> list[ProductPrice]:
    return select_latest_prices(extract_prices(await list_recent_sales(read, PRICE_SALE_COUNT)))


async def _list_changed_prices(
    read: BusinessRead, parameters: Mapping[str, object]
) -> list[ProductPrice]:
    changed_sales = (await read.connection.execute(SELECT_CHANGED_SALES, parameters)).all()
    # A void makes an older price current again, so the device needs the whole list.
    if any(sale.voided for sale in changed_sales):
        return await _list_all_prices(read)
    return select_latest_prices(extract_prices(changed_sales))
