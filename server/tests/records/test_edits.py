from tests.api_client import (
    build_deposit_body,
    build_repayment_body,
    build_replaced_record,
    build_sale_body,
    get_refusal,
    parse_success,
)


def list_audit_links(api, record):
    trail = api.get_record(record)["auditTrail"]
    return [(event["action"], event["details"]["relatedRecordId"]) for event in trail]


def test_edit_voids_original_and_posts_replacement(api, buyer):
    sale = api.create_sale(buyer, total=10_000)

    replacement = api.create_sale(buyer, total=8_000, replacedRecord=build_replaced_record(sale))

    assert api.get_record(sale)["status"] == "void"
    assert replacement["receiptNo"] == 2
    assert api.get_balances(buyer)["debt"] == 8_000


def test_replacement_keeps_original_author_and_time(api, clerk_api, buyer):
    sale = clerk_api.create_sale(buyer, createdAt="2025-03-01T00:00:00Z")

    replacement = api.create_sale(buyer, replacedRecord=build_replaced_record(sale))

    assert replacement["createdBy"] == clerk_api.user_id
    assert replacement["createdAt"] == "2025-03-01T00:00:00Z"


def test_audit_trails_link_original_and_replacement(api, buyer):
    sale = api.create_sale(buyer)

    replacement = api.create_sale(buyer, replacedRecord=build_replaced_record(sale))

    assert list_audit_links(api, sale)[1:] == [("voided", None), ("replaced_by", replacement["id"])]
    assert list_audit_links(api, replacement) == [("created", None), ("replaces", sale["id"])]


def test_edit_moves_debt_to_another_buyer(api, buyer):
    other_buyer = api.create_buyer("惠民超市")
    sale = api.create_sale(buyer, total=10_000)

    api.create_sale(other_buyer, total=10_000, replacedRecord=build_replaced_record(sale))

    assert (api.get_balances(buyer)["debt"], api.get_balances(other_buyer)["debt"]) == (0, 10_000)


def test_replacement_can_use_deposit_of_original(api):
    buyer = api.create_buyer(openingDeposit=10_000)
    sale = api.create_sale(buyer, total=10_000, depositUsed=10_000)

    api.create_sale(
        buyer, total=9_000, depositUsed=9_000, replacedRecord=build_replaced_record(sale)
    )

    assert api.get_balances(buyer) == {"debt": 0, "deposit": 1_000}


def test_deposit_check_applies_to_final_state(api, buyer):
    deposit = api.create_deposit(buyer, amount=10_000)
    api.create_sale(buyer, depositUsed=8_000)

    api.create_deposit(buyer, amount=9_000, replacedRecord=build_replaced_record(deposit))

    assert api.get_balances(buyer)["deposit"] == 1_000


def test_edit_cannot_leave_deposit_negative(api, buyer):
    deposit = api.create_deposit(buyer, amount=10_000)
    api.create_sale(buyer, depositUsed=8_000)
    body = build_deposit_body(buyer, amount=7_999, replacedRecord=build_replaced_record(deposit))

    assert get_refusal(api.post("/deposits", body)) == (409, "negative_deposit_balance")


def test_edited_repayment_is_allocated_again(api, buyer):
    sales = [api.create_sale(buyer, total=total) for total in (10_000, 8_000)]
    repayment = api.create_repayment(buyer, received=12_000)

    api.create_repayment(buyer, received=1_200, replacedRecord=build_replaced_record(repayment))

    assert [api.get_record(sale)["outstanding"] for sale in sales] == [8_800, 8_000]


def test_refused_replacement_keeps_original(api, buyer):
    sale = api.create_sale(buyer)
    body = build_sale_body(buyer, depositUsed=1, replacedRecord=build_replaced_record(sale))
    state_before = api.get_ledger_state()

    api.post("/sales", body)

    assert api.get_ledger_state() == state_before


def test_repeated_edit_returns_replacement(api, buyer):
    body = build_sale_body(buyer, replacedRecord=build_replaced_record(api.create_sale(buyer)))
    replacement = parse_success(api.post("/sales", body))

    assert parse_success(api.post("/sales", body)) == replacement


def test_void_record_cannot_be_edited(api, buyer):
    sale = api.void_record(api.create_sale(buyer))
    body = build_sale_body(buyer, replacedRecord=build_replaced_record(sale))

    assert get_refusal(api.post("/sales", body)) == (409, "record_already_void")


def test_replacement_must_have_same_type(api, buyer):
    body = build_sale_body(buyer, replacedRecord=build_replaced_record(api.create_deposit(buyer)))

    assert get_refusal(api.post("/sales", body)) == (422, "validation_failed")


def test_clerk_cannot_edit(clerk_api, buyer):
    sale = clerk_api.create_sale(buyer)
    body = build_sale_body(buyer, replacedRecord=build_replaced_record(sale))

    assert get_refusal(clerk_api.post("/sales", body)) == (403, "owner_required")


def test_note_of_repaid_sale_changes_in_place(api, buyer):
    sale = api.create_sale(buyer)
    api.create_repayment(buyer)

    api.patch(f"/records/{sale['id']}", {"note": "下午送货"})

    assert api.get_record(sale)["note"] == "下午送货"


def test_note_change_is_audited(api, buyer):
    deposit = api.create_deposit(buyer, note="订货")

    api.patch(f"/records/{deposit['id']}", {"note": None})

    event = api.get_record(deposit)["auditTrail"][-1]
    assert event["action"] == "note_changed"
    assert (event["details"]["oldValue"], event["details"]["newValue"]) == ("订货", None)


def test_update_with_stored_values_changes_nothing(api, buyer):
    sale = api.create_sale(buyer, note="订货")
    state_before = api.get_ledger_state()

    parse_success(api.patch(f"/records/{sale['id']}", {"note": "订货", "truckloadId": None}))

    assert api.get_ledger_state() == state_before


def test_note_of_void_record_cannot_change(api, buyer):
    sale = api.void_record(api.create_sale(buyer))

    response = api.patch(f"/records/{sale['id']}", {"note": "订货"})

    assert get_refusal(response) == (409, "record_already_void")


def test_clerk_cannot_change_note(clerk_api, buyer):
    sale = clerk_api.create_sale(buyer)

    response = clerk_api.patch(f"/records/{sale['id']}", {"note": "订货"})

    assert get_refusal(response) == (403, "owner_required")


def test_repayment_edit_is_refused_when_open_later_sale_spent_its_excess(api, buyer):
    api.create_sale(buyer, total=10_000)
    repayment = api.create_repayment(buyer, received=15_000)
    api.create_sale(buyer, total=8_000, depositUsed=5_000)
    body = build_repayment_body(
        buyer, received=15_000, method="transfer", replacedRecord=build_replaced_record(repayment)
    )

    assert get_refusal(api.post("/repayments", body)) == (409, "negative_deposit_balance")


def test_repayment_edit_succeeds_once_later_sale_uses_no_deposit(api, buyer):
    api.create_sale(buyer, total=10_000)
    repayment = api.create_repayment(buyer, received=15_000)
    later_sale = api.create_sale(buyer, total=8_000, depositUsed=5_000)
    api.create_sale(buyer, total=8_000, replacedRecord=build_replaced_record(later_sale))

    api.create_repayment(
        buyer, received=15_000, method="transfer", replacedRecord=build_replaced_record(repayment)
    )

    assert api.get_balances(buyer) == {"debt": 3_000, "deposit": 0}
