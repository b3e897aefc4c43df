"""Encodes a `ChangeSet` as JSON text.

Buyers and records can number tens of thousands, and one model for all of them blocks the event
loop for seconds. They are encoded in batches instead, and their JSONB columns, which are stored in
the API's format, are copied as text.
"""

from collections.abc import AsyncIterator, Mapping, Sequence
from datetime import UTC, datetime
from io import BytesIO
from typing import Any, TypeAlias

from sqlalchemy import ColumnElement, Integer, Select, Table, Text, bindparam, cast, func, select

from stallbook.businesses.schemas import Member
from stallbook.buyers.schemas import Buyer, ProductPrice
from stallbook.models import buyers, members, records, review_items, truckloads
from stallbook.records.queries import build_records
from stallbook.records.schemas import LedgerRecord, Sale
from stallbook.reviews.schemas import ReviewItem
from stallbook.rows import TableRow
from stallbook.sync.schemas import ChangeSet
from stallbook.transactions import BusinessRead
from stallbook.truckloads.queries import build_truckloads

BATCH_ROW_COUNT = 250

RowQuery: TypeAlias = Select[*tuple[Any, ...]]
RowQueries: TypeAlias = Mapping[Table, RowQuery]


def _select_with_json_text(table: Table, column_name: str) -> RowQuery:
    """Select the JSONB array `column_name` as `json_text`, and an empty array in its place."""
    return select(
        *(column for column in table.c if column.name != column_name),
        cast(table.c[column_name], Text).label("json_text"),
        func.jsonb_build_array().label(column_name),
    ).limit(bindparam("max_row_count", type_=Integer))


UNFILTERED_QUERIES: RowQueries = {
    members: select(members),
    buyers: _select_with_json_text(buyers, "last_prices"),
    records: _select_with_json_text(records, "lines").order_by(
        records.c.created_at, records.c.receipt_no
    ),
    truckloads: select(truckloads),
    review_items: select(review_items),
}


def build_row_queries(conditions: Mapping[Table, ColumnElement[bool]]) -> RowQueries:
    """Build one query per table, for the rows of the parameter `business_id` that match."""
    return {
        table: query.where(table.c.business_id == bindparam("business_id"), conditions[table])
        for table, query in UNFILTERED_QUERIES.items()
    }


def encode_empty_change_set(read: BusinessRead) -> bytes:
    return _build_empty_change_set(read).model_dump_json(by_alias=True).encode()


async def encode_change_set(
    read: BusinessRead,
    queries: RowQueries,
    parameters: Mapping[str, object],
    product_prices: list[ProductPrice],
) -> bytes:
    encoded_buyers = (
        _encode_buyer(row)
        async for rows in _stream_batches(read, queries[buyers], parameters)
        for row in rows
    )
    encoded_records = (
        _encode_record(record, row.json_text)
        async for rows in _stream_batches(read, queries[records], parameters)
        for row, record in zip(rows, await build_records(read, rows), strict=True)
    )
    member_rows, truckload_rows, review_item_rows = [
        (await read.connection.execute(queries[table], parameters)).all()
        for table in (members, truckloads, review_items)
    ]

    change_set = _build_empty_change_set(read)
    change_set.members = [Member.model_validate(row) for row in member_rows]
    change_set.truckloads = await build_truckloads(read, truckload_rows)
    change_set.review_items = [ReviewItem.model_validate(row) for row in review_item_rows]
    change_set.product_prices = product_prices
    object_json = change_set.model_dump_json(by_alias=True, exclude={"buyers", "records"})
    # One buffer, because each concatenation would copy tens of megabytes.
    output = BytesIO()
    output.write(object_json.removesuffix("}").encode())
    await _write_array_field(output, "buyers", encoded_buyers)
    await _write_array_field(output, "records", encoded_records)
    output.write(b"}")
    return output.getvalue()


async def _write_array_field(output: BytesIO, name: str, items: AsyncIterator[str]) -> None:
    output.write(f',"{name}":['.encode())
    separator = ""
    async for item_json in items:
        output.write(f"{separator}{item_json}".encode())
        separator = ","
    output.write(b"]")


def _build_empty_change_set(read: BusinessRead) -> ChangeSet:
    return ChangeSet(
        cursor=read.business.version,
        server_time=datetime.now(UTC),
        business=read.business,
        members=[],
        buyers=[],
        records=[],
        truckloads=[],
        review_items=[],
        product_prices=[],
    )


def _encode_buyer(row: TableRow) -> str:
    buyer = Buyer.model_validate(row._asdict())
    object_json = buyer.model_dump_json(by_alias=True, exclude={"last_prices"})
    return _append_field(object_json, "lastPrices", row.json_text)


def _encode_record(record: LedgerRecord, lines_json: str) -> str:
    object_json = record.model_dump_json(by_alias=True, exclude={"lines"})
    if isinstance(record, Sale):
        return _append_field(object_json, "lines", lines_json)
    return object_json


def _append_field(object_json: str, name: str, value_json: str) -> str:
    return object_json.removesuffix("}") + f',"{name}":{value_json}}}'


async def _stream_batches(
    read: BusinessRead, query: RowQuery, parameters: Mapping[str, object]
) -> AsyncIterator[Sequence[TableRow]]:
    # Most results fit one batch, for which a server-side cursor would take five round trips.
    batch_parameters = {**parameters, "max_row_count": BATCH_ROW_COUNT}
    first_rows = (await read.connection.execute(query, batch_parameters)).all()
    if len(first_rows) < BATCH_ROW_COUNT:
        yield first_rows
        return
    async with read.connection.stream(query, {**parameters, "max_row_count": None}) as result:
        async for rows in result.yield_per(BATCH_ROW_COUNT).partitions():
            yield rows
