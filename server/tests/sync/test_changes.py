from uuid import UUID

from sqlalchemy import update

from stallbook.models import businesses
from tests.api_client import build_sale_body, build_sale_line, get_refusal
from tests.reviews.upload_helpers import upload_entry
from tests.statement_log import capture_statements


def test_changes_hold_only_rows_after_cursor(api, buyer):
    cursor = api.create_sale(api.create_buyer("惠民超市"))["version"]
    sale = api.create_sale(buyer)

    changes = api.get_changes(cursor)

    assert changes["records"] == [sale]
    assert changes["buyers"] == [api.get_buyer(buyer)]
    assert changes["members"] == []


def test_repayment_includes_the_sales_it_covered(api, buyer):
    covered_sale = api.create_sale(buyer, total=10_000)
    cursor = api.create_sale(buyer)["version"]
    repayment = api.create_repayment(buyer, received=10_000)

    records = api.get_changes(cursor)["records"]

    assert [record["id"] for record in records] == [covered_sale["id"], repayment["id"]]


def test_sale_includes_its_truckload(api, buyer):
    truckload = api.create_truckload()
    api.create_sale(buyer, total=10_000, truckloadId=truckload["id"])

    [changed_truckload] = api.get_changes(truckload["version"])["truckloads"]

    assert changed_truckload["netAmount"] == 10_000


def test_line_deletion_includes_its_truckload(api):
    truckload = api.create_truckload()
    line = api.create_settlement_line(truckload, "freight", -30_000)
    api.delete(f"/truckloads/{truckload['id']}/settlement-lines/{line['id']}")

    [changed_truckload] = api.get_changes(line["version"])["truckloads"]

    assert changed_truckload["lines"] == []


def test_changes_include_deleted_buyer(api, buyer):
    api.delete(f"/buyers/{buyer['id']}")

    assert [row["deleted"] for row in api.get_changes(buyer["version"])["buyers"]] == [True]


def test_changes_include_resolved_review_item(api, buyer):
    item = upload_entry(api, "sale", build_sale_body(buyer))
    api.post(f"/review-items/{item['id']}/discard", {"reason": "重复开单"})

    [changed_item] = api.get_changes(item["version"])["reviewItems"]

    assert changed_item["status"] == "discarded"


def test_product_prices_come_from_changed_sales(api, buyer):
    cursor = api.create_sale(buyer, lines=[build_sale_line(product="土豆")])["version"]
    api.create_sale(buyer, lines=[build_sale_line(product="黄瓜")])

    assert [price["product"] for price in api.get_changes(cursor)["productPrices"]] == ["黄瓜"]


def test_void_sends_whole_price_list(api, buyer):
    api.create_sale(buyer, lines=[build_sale_line(product="土豆")])
    sale = api.create_sale(buyer, lines=[build_sale_line(product="黄瓜")])
    api.void_record(sale)

    prices = api.get_changes(sale["version"])["productPrices"]

    assert [price["product"] for price in prices] == ["土豆"]


def test_current_cursor_returns_business_without_rows(api, buyer):
    changes = api.get_changes(buyer["version"])

    assert (changes["cursor"], changes["buyers"]) == (buyer["version"], [])
    assert changes["business"]["id"] == api.business_id


def test_current_cursor_takes_one_statement(api, buyer):
    with capture_statements(api) as statements:
        api.get_changes(buyer["version"])

    assert len(statements) == 1


def test_cursor_ahead_of_version_requires_snapshot(api, buyer):
    response = api.get("/changes", since=buyer["version"] + 1)

    assert get_refusal(response) == (409, "snapshot_required")


def test_cursor_over_5000_versions_behind_requires_snapshot(api, sync_engine):
    is_business = businesses.c.id == UUID(api.business_id)
    with sync_engine.begin() as connection:
        connection.execute(update(businesses).where(is_business).values(version=5_002))

    assert get_refusal(api.get("/changes", since=1)) == (409, "snapshot_required")
    assert api.get("/changes", since=2).status_code == 200
