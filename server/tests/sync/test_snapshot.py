from stallbook.sync import encoding
from stallbook.sync.schemas import ChangeSet
from tests.api_client import build_sale_body, build_sale_line
from tests.reviews.upload_helpers import upload_entry


def test_cursor_is_version_of_last_write(api, buyer):
    sale = api.create_sale(buyer)

    assert api.get_snapshot()["cursor"] == sale["version"]


def test_records_are_the_open_sales(api, buyer):
    open_sale = api.create_sale(buyer, total=10_000, paidNow=1)
    api.create_sale(buyer, total=10_000, paidNow=10_000)
    api.void_record(api.create_sale(buyer))
    api.create_deposit(buyer)

    assert api.get_snapshot()["records"] == [open_sale]


def test_buyers_include_deleted_ones(api, buyer):
    api.delete(f"/buyers/{buyer['id']}")

    assert [row["deleted"] for row in api.get_snapshot()["buyers"]] == [True]


def test_members_include_every_status(api, clerk_api):
    business_path = f"/businesses/{api.business_id}"
    [clerk] = [row for row in api.get_snapshot()["members"] if row["userId"] == clerk_api.user_id]
    api.delete(f"{business_path}/members/{clerk['id']}")
    invite = {"contact": "invited@example.com", "role": "clerk", "displayName": "开单员"}
    api.post(f"{business_path}/invites", invite)

    statuses = [member["status"] for member in api.get_snapshot()["members"]]

    assert sorted(statuses) == ["active", "invited", "removed"]


def test_truckloads_are_the_open_ones_with_lines(api):
    line = api.create_settlement_line(api.create_truckload(), "freight", -30_000)
    api.settle_truckload(api.create_truckload())
    api.delete(f"/truckloads/{api.create_truckload()['id']}")

    assert [truckload["lines"] for truckload in api.get_snapshot()["truckloads"]] == [[line]]


def test_review_items_are_the_pending_ones(api, buyer):
    pending_item = upload_entry(api, "sale", build_sale_body(buyer))
    discarded_item = upload_entry(api, "sale", build_sale_body(buyer))
    api.post(f"/review-items/{discarded_item['id']}/discard", {"reason": "重复开单"})

    assert [item["id"] for item in api.get_snapshot()["reviewItems"]] == [pending_item["id"]]


def test_product_prices_are_newest_of_non_void_sales(api, buyer):
    api.create_sale(buyer, lines=[build_sale_line(product="黄瓜", unitPrice=300)])
    api.create_sale(buyer, lines=[build_sale_line(product="土豆", unitPrice=110)])
    api.create_sale(None, paidNow=10_000, lines=[build_sale_line(product="黄瓜", unitPrice=320)])
    api.void_record(api.create_sale(buyer, lines=[build_sale_line(product="土豆", unitPrice=1)]))

    prices = api.get_snapshot()["productPrices"]

    assert [(row["product"], row["unitPrice"]) for row in prices] == [("黄瓜", 320), ("土豆", 110)]


def test_snapshot_has_no_rows_of_another_business(api, other_business_api, buyer):
    api.create_sale(buyer, lines=[build_sale_line()], truckloadId=api.create_truckload()["id"])
    upload_entry(api, "sale", build_sale_body(buyer))

    snapshot = other_business_api.get_snapshot()

    assert [member["userId"] for member in snapshot["members"]] == [other_business_api.user_id]
    for field in ("buyers", "records", "truckloads", "reviewItems", "productPrices"):
        assert snapshot[field] == []


def test_snapshot_of_several_batches_matches_schema(api, monkeypatch):
    monkeypatch.setattr(encoding, "BATCH_ROW_COUNT", 2)
    for index in range(5):
        api.create_sale(api.create_buyer(f"客户{index}"), lines=[build_sale_line()])

    snapshot = api.get_snapshot()

    assert (len(snapshot["buyers"]), len(snapshot["records"])) == (5, 5)
    assert ChangeSet.model_validate(snapshot).model_dump(mode="json", by_alias=True) == snapshot
