import pytest

from tests.api_client import (
    build_deposit_body,
    build_replaced_record,
    build_sale_body,
    get_refusal,
    parse_success,
)
from tests.reviews.upload_helpers import list_review_items, upload_entry

CREATED_AT = "2025-03-01T00:00:00Z"


@pytest.fixture
def item(api, clerk_api, buyer):
    """Upload a sale that used 10,000 of a deposit of which another device left 2,000."""
    api.create_deposit(buyer, amount=10_000)
    api.create_sale(buyer, total=8_000, depositUsed=8_000)
    body = build_sale_body(buyer, total=15_000, paidNow=2_000, depositUsed=10_000)
    return upload_entry(clerk_api, "sale", body, createdAt=CREATED_AT)


@pytest.fixture
def correction(buyer):
    return build_sale_body(buyer, total=15_000, paidNow=2_000, depositUsed=2_000)


def accept_item(api, item, body):
    return api.post(f"/review-items/{item['id']}/accept", body)


def discard_item(api, item):
    return api.post(f"/review-items/{item['id']}/discard", {"reason": "重复开单"})


def test_accept_posts_corrected_sale(api, buyer, item, correction):
    accept_item(api, item, correction)

    sale = api.get_record(item)
    assert (sale["depositUsed"], sale["outstanding"]) == (2_000, 11_000)
    assert api.get_balances(buyer) == {"debt": 11_000, "deposit": 0}


def test_accepted_sale_keeps_original_author_and_time(api, clerk_api, item, correction):
    accept_item(api, item, correction)

    sale = api.get_record(item)
    assert (sale["createdBy"], sale["createdAt"]) == (clerk_api.user_id, CREATED_AT)


def test_acceptance_is_audited(api, clerk_api, item, correction):
    accept_item(api, item, correction)

    events = [(event["action"], event["userId"]) for event in api.get_record(item)["auditTrail"]]
    assert events == [("created", clerk_api.user_id), ("accepted", api.user_id)]


def test_accept_resolves_item(api, item, correction):
    accepted_item = parse_success(accept_item(api, item, correction))

    assert (accepted_item["status"], accepted_item["resolvedBy"]) == ("accepted", api.user_id)


def test_accepted_entry_counts_as_posted_when_sent_again(api, entry):
    item = upload_entry(api, entry.entry_type, entry.body)

    accept_item(api, item, entry.body)

    assert api.post(entry.path, entry.body).status_code == 200


def test_repeated_accept_changes_nothing(api, item, correction):
    accept_item(api, item, correction)
    state_before = api.get_ledger_state()

    parse_success(accept_item(api, item, correction))

    assert api.get_ledger_state() == state_before


def test_refused_correction_changes_nothing(api, item, correction):
    state_before = api.get_ledger_state()

    response = accept_item(api, item, correction | {"depositUsed": 10_000})

    assert get_refusal(response) == (409, "insufficient_deposit")
    assert api.get_ledger_state() == state_before


def test_correction_must_match_entry_type(api, buyer, item):
    response = accept_item(api, item, build_deposit_body(buyer))

    assert get_refusal(response) == (422, "validation_failed")


def test_correction_cannot_replace_a_record(api, buyer, item, correction):
    body = correction | {"replacedRecord": build_replaced_record(api.create_sale(buyer))}

    assert get_refusal(accept_item(api, item, body)) == (422, "validation_failed")


def test_discarded_item_is_listed_with_reason(api, item):
    discard_item(api, item)

    [listed_item] = list_review_items(api)
    assert (listed_item["status"], listed_item["discardReason"]) == ("discarded", "重复开单")


def test_repeated_discard_returns_stored_item(api, item):
    discarded_item = parse_success(discard_item(api, item))

    assert parse_success(discard_item(api, item)) == discarded_item


def test_discarded_entry_cannot_be_sent_again(api, entry):
    parse_success(discard_item(api, upload_entry(api, entry.entry_type, entry.body)))

    assert get_refusal(api.post(entry.path, entry.body)) == (409, "review_item_exists")


def test_discarded_item_cannot_be_accepted(api, item, correction):
    discard_item(api, item)

    assert get_refusal(accept_item(api, item, correction)) == (409, "review_item_resolved")


def test_accepted_item_cannot_be_discarded(api, item, correction):
    accept_item(api, item, correction)

    assert get_refusal(discard_item(api, item)) == (409, "review_item_resolved")


def test_clerk_cannot_accept(clerk_api, item, correction):
    assert get_refusal(accept_item(clerk_api, item, correction)) == (403, "owner_required")


def test_clerk_cannot_discard(clerk_api, item):
    assert get_refusal(discard_item(clerk_api, item)) == (403, "owner_required")


def test_item_of_another_business_is_not_found(other_business_api, item):
    assert get_refusal(discard_item(other_business_api, item)) == (404, "not_found")
