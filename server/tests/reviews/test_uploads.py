import json

import pytest

from tests.api_client import build_sale_body, generate_id, get_refusal, parse_success
from tests.reviews.upload_helpers import build_upload_body, list_review_items, upload_entry

UNUSUAL_REQUESTS = {
    "nul": ('{"note":"a\\u0000b"}', {"note": "a\x00b"}),
    "lone surrogates": ('{"\\udc00":"\\ud800"}', {"\udc00": "\ud800"}),
    "integer above bigint": (str(10**30), 10**30),
    "integer above parser limit": ("9" * 5_000, "9" * 5_000),
    "float overflow": ("[1e999,NaN]", ["1e999", "NaN"]),
    "null": ("null", None),
}


def test_owner_sees_entry_that_clerk_uploaded(api, clerk_api, buyer):
    body = build_sale_body(buyer, depositUsed=10_000, note="下午送货")

    upload_entry(clerk_api, "sale", body)

    [item] = list_review_items(api)
    assert (item["status"], item["createdBy"]) == ("pending", clerk_api.user_id)
    assert json.loads(item["request"]) == body


def test_pending_item_has_no_effect_on_ledger(api, buyer):
    upload_entry(api, "sale", build_sale_body(buyer))

    assert api.get_balances(buyer) == {"debt": 0, "deposit": 0}
    assert api.create_sale(buyer)["receiptNo"] == 1


@pytest.mark.parametrize(
    "created_at", ["Invalid Date", "+275760-09-13T00:00:00Z", "2027-01-08T10:00"]
)
def test_entry_with_invalid_time_is_stored(api, buyer, created_at):
    body = build_sale_body(buyer, createdAt=created_at)

    assert upload_entry(api, "sale", body, createdAt=created_at)["status"] == "pending"


def test_repeated_upload_returns_stored_item(api, buyer):
    body = build_upload_body("sale", build_sale_body(buyer))
    first_response = api.post("/review-items", body)

    second_response = api.post("/review-items", body)

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()


def test_upload_of_posted_entry_creates_no_item(api, entry):
    parse_success(api.post(entry.path, entry.body))

    result = upload_entry(api, entry.entry_type, entry.body)

    assert result["status"] is None
    assert list_review_items(api) == []


def test_pending_entry_cannot_be_posted_directly(api, entry):
    upload_entry(api, entry.entry_type, entry.body)

    assert get_refusal(api.post(entry.path, entry.body)) == (409, "review_item_exists")


@pytest.mark.parametrize(
    ("request_text", "expected_request"), UNUSUAL_REQUESTS.values(), ids=UNUSUAL_REQUESTS
)
def test_upload_stores_any_request(api, request_text, expected_request):
    fields = f'"clientId":"{generate_id()}","entryType":"sale","errorCode":"validation_failed"'

    parse_success(api.post_text("/review-items", f'{{{fields},"request":{request_text}}}'))

    [item] = list_review_items(api)
    assert json.loads(item["request"]) == expected_request


@pytest.mark.parametrize("created_at", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"])
def test_item_with_extreme_time_is_readable(api, buyer, created_at):
    result = upload_entry(api, "sale", build_sale_body(buyer), createdAt=created_at)

    assert [item["id"] for item in list_review_items(api)] == [result["id"]]


def test_entry_left_by_removed_member_keeps_its_author(api, clerk_api, buyer):
    [clerk] = [member for member in api.get_snapshot()["members"] if member["role"] == "clerk"]
    assert api.delete(f"/businesses/{api.business_id}/members/{clerk['id']}").is_success

    upload_entry(api, "sale", build_sale_body(buyer), createdBy=clerk_api.user_id)

    [item] = list_review_items(api)
    assert (item["createdBy"], item["uploadedBy"]) == (clerk_api.user_id, api.user_id)


def test_author_who_was_never_a_member_is_replaced_by_caller(api, other_business_api, buyer):
    upload_entry(api, "sale", build_sale_body(buyer), createdBy=other_business_api.user_id)

    assert list_review_items(api)[0]["createdBy"] == api.user_id


def test_each_owner_is_notified_once(api, clerk_api, create_member_api, gateways, buyer):
    second_owner_api = create_member_api("owner", api.business_id)
    body = build_sale_body(buyer)
    gateways.push_gateway.notifications.clear()

    upload_entry(clerk_api, "sale", body)
    upload_entry(clerk_api, "sale", body)

    notified_ids = [str(user_id) for user_id, _ in gateways.push_gateway.notifications]
    assert sorted(notified_ids) == sorted([api.user_id, second_owner_api.user_id])


def test_item_is_hidden_from_another_business(api, other_business_api, buyer):
    upload_entry(api, "sale", build_sale_body(buyer))

    assert list_review_items(other_business_api) == []
