"""Rules that every record type shares: idempotency, numbering, time and business isolation."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from tests.api_client import (
    build_credit_note_body,
    build_deposit_body,
    build_repayment_body,
    build_sale_body,
    build_sale_line,
    get_refusal,
)
from tests.statement_log import capture_statements

parametrize_buyer_routes = pytest.mark.parametrize(
    ("path", "build_body"),
    [
        ("/sales", build_sale_body),
        ("/repayments", build_repayment_body),
        ("/deposits", build_deposit_body),
        ("/deposit-refunds", build_deposit_body),
    ],
)


@parametrize_buyer_routes
def test_repeated_create_returns_stored_record(api, path, build_body):
    body = build_body(api.create_buyer(openingDebt=50_000, openingDeposit=50_000))
    first_response = api.post(path, body)

    second_response = api.post(path, body)

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()


def test_repeated_create_changes_nothing(api, buyer):
    sale = api.create_sale(buyer)
    state_before = api.get_ledger_state()

    api.create_sale(buyer, clientId=sale["id"], total=1)

    assert api.get_ledger_state() == state_before


def test_repeat_of_sale_that_spent_deposit_succeeds(api, buyer):
    api.create_deposit(buyer, amount=10_000)
    body = build_sale_body(buyer, depositUsed=10_000)
    api.post("/sales", body)

    assert api.post("/sales", body).status_code == 200


def test_repeat_precedes_role_check(api, clerk_api, buyer):
    body = build_credit_note_body(api.create_sale(buyer), amount=100)
    api.post("/credit-notes", body)

    assert clerk_api.post("/credit-notes", body).status_code == 200


def test_concurrent_repeats_create_one_record(api, buyer):
    body = build_sale_body(buyer)

    with ThreadPoolExecutor(max_workers=4) as executor:
        futures = [executor.submit(api.post, "/sales", body) for _ in range(4)]

    assert sorted(future.result().status_code for future in futures) == [200, 200, 200, 201]


def test_client_id_of_another_record_type_is_refused(api, buyer):
    deposit = api.create_deposit(buyer)

    response = api.post("/sales", build_sale_body(buyer, clientId=deposit["id"]))

    assert get_refusal(response) == (422, "validation_failed")


def test_record_types_share_one_receipt_sequence(api, buyer):
    sale = api.create_sale(buyer)
    records = [
        sale,
        api.create_deposit(buyer),
        api.create_repayment(buyer),
        api.create_credit_note(sale, amount=100),
        api.create_deposit_refund(buyer),
    ]

    assert [record["receiptNo"] for record in records] == [1, 2, 3, 4, 5]


def test_audit_trail_identifies_offline_entry(clerk_api, buyer):
    sale = clerk_api.create_sale(buyer, provisionalNo="P-7F3A-12", deviceId="tablet-2")

    [event] = clerk_api.get_record(sale)["auditTrail"]

    assert (event["userId"], event["deviceId"]) == (clerk_api.user_id, "tablet-2")
    assert event["details"]["provisionalNo"] == "P-7F3A-12"


def test_record_keeps_device_time(api, buyer):
    sale = api.create_sale(buyer, createdAt="2025-03-01T03:30:00+08:00")

    assert sale["createdAt"] == "2025-02-28T19:30:00Z"


def test_future_time_is_capped_at_server_time(api, buyer):
    time_before = datetime.now(UTC)

    sale = api.create_sale(buyer, createdAt="9999-12-31T23:59:59-23:00")

    assert time_before <= datetime.fromisoformat(sale["createdAt"]) <= datetime.now(UTC)


def test_time_before_epoch_is_stored_as_epoch(api, buyer):
    sale = api.create_sale(buyer, createdAt="0001-01-01T00:00:00+23:00")

    assert api.get_record(sale)["createdAt"] == "1970-01-01T00:00:00Z"


@parametrize_buyer_routes
def test_buyer_of_another_business_is_not_found(other_business_api, buyer, path, build_body):
    assert get_refusal(other_business_api.post(path, build_body(buyer))) == (404, "not_found")


def test_truckload_of_another_business_is_not_found(api, other_business_api, buyer):
    body = build_sale_body(buyer, truckloadId=other_business_api.create_truckload()["id"])

    assert get_refusal(api.post("/sales", body)) == (404, "not_found")


def test_record_of_another_business_is_not_found(api, other_business_api, buyer):
    sale = api.create_sale(buyer)

    assert get_refusal(other_business_api.get(f"/records/{sale['id']}")) == (404, "not_found")
    assert get_refusal(other_business_api.post_void(sale)) == (404, "not_found")


def test_client_id_is_scoped_to_its_business(api, other_business_api, buyer):
    sale = api.create_sale(buyer, total=25_600)

    other_sale = other_business_api.create_sale(None, clientId=sale["id"], total=1, paidNow=1)

    assert (other_sale["total"], api.get_record(sale)["total"]) == (1, 25_600)


def test_sale_takes_eight_statements(api, buyer):
    with capture_statements(api) as statements:
        api.create_sale(buyer, lines=[build_sale_line()] * 3)

    assert len(statements) == 8
