from datetime import UTC, datetime

import pytest

from tests.api_client import generate_id, get_refusal, parse_success


def post_print_event(api, record, **fields):
    body = {"clientId": generate_id(), "printedNo": "P-7F3A-1", "printedAt": "2025-03-01T00:00:00Z"}
    return api.post(f"/records/{record['id']}/print-events", body | fields)


def test_printed_number_is_added_to_audit_trail(clerk_api, buyer):
    sale = clerk_api.create_sale(buyer)

    post_print_event(clerk_api, sale, printedNo="P-7F3A-12")

    event = clerk_api.get_record(sale)["auditTrail"][-1]
    assert (event["action"], event["details"]["printedNo"]) == ("printed", "P-7F3A-12")


def test_repeated_print_event_returns_stored_event(api, buyer):
    sale = api.create_sale(buyer)
    event = parse_success(post_print_event(api, sale))

    response = post_print_event(api, sale, clientId=event["id"])

    assert (response.status_code, response.json()) == (200, event)


def test_print_event_is_accepted_for_review_item(api):
    body = {"clientId": generate_id(), "entryType": "sale", "request": {}, "errorCode": "not_found"}
    item = parse_success(api.post("/review-items", body))

    assert post_print_event(api, item).status_code == 201


def test_print_event_for_unknown_id_is_not_found(api):
    assert get_refusal(post_print_event(api, {"id": generate_id()})) == (404, "not_found")


@pytest.mark.parametrize("printed_at", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"])
def test_extreme_print_time_gives_readable_past_time(api, buyer, printed_at):
    event = parse_success(post_print_event(api, api.create_sale(buyer), printedAt=printed_at))

    assert datetime.fromisoformat(event["occurredAt"]) <= datetime.now(UTC)
