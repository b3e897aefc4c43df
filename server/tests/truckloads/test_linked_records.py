import pytest

from tests.api_client import (
    build_credit_note_body,
    build_replaced_record,
    build_sale_body,
    get_refusal,
)


@pytest.fixture
def credit_note(api, linked_sale):
    return api.create_credit_note(linked_sale, amount=50_000, deductFromTruckload=True)


def move_sale(api, sale, truckload_id):
    return api.patch(f"/records/{sale['id']}", {"truckloadId": truckload_id})


def test_void_removes_sale_from_truckload(api, truckload, linked_sale):
    api.void_record(linked_sale)

    updated = api.get_truckload(truckload)
    assert (updated["salesTotal"], updated["saleCount"]) == (0, 0)


def test_edit_replaces_sale_on_truckload(api, buyer, truckload, linked_sale):
    replaced_record = build_replaced_record(linked_sale)

    api.create_sale(buyer, total=500, truckloadId=truckload["id"], replacedRecord=replaced_record)

    updated = api.get_truckload(truckload)
    assert (updated["salesTotal"], updated["saleCount"]) == (500, 1)


def test_repaid_sale_moves_between_open_truckloads(api, buyer, truckload, linked_sale):
    other_truckload = api.create_truckload()
    api.create_repayment(buyer)

    move_sale(api, linked_sale, other_truckload["id"])

    assert api.get_truckload(truckload)["netAmount"] == 0
    assert api.get_truckload(other_truckload)["netAmount"] == 200_000


def test_clerk_links_sale_to_truckload(clerk_api, buyer, truckload):
    sale = clerk_api.create_sale(buyer)

    move_sale(clerk_api, sale, truckload["id"])

    assert clerk_api.get_record(sale)["truckloadId"] == truckload["id"]


def test_truckload_change_is_audited(api, truckload, linked_sale):
    move_sale(api, linked_sale, None)

    event = api.get_record(linked_sale)["auditTrail"][-1]
    assert event["action"] == "truckload_changed"
    assert (event["details"]["oldValue"], event["details"]["newValue"]) == (
        truckload["plate"],
        None,
    )


def test_deposit_cannot_be_linked(api, buyer, truckload):
    response = move_sale(api, api.create_deposit(buyer), truckload["id"])

    assert get_refusal(response) == (422, "validation_failed")


def test_late_sale_for_settled_truckload_is_refused(api, buyer, truckload):
    api.settle_truckload(truckload)

    response = api.post("/sales", build_sale_body(buyer, truckloadId=truckload["id"]))

    assert get_refusal(response) == (409, "truckload_settled")
    assert response.json()["details"] == {"truckloadId": truckload["id"]}


def test_late_sale_for_deleted_truckload_is_refused(api, buyer, truckload):
    api.delete(f"/truckloads/{truckload['id']}")

    response = api.post("/sales", build_sale_body(buyer, truckloadId=truckload["id"]))

    assert get_refusal(response) == (404, "not_found")


def test_settlement_blocks_void_of_sale(api, truckload, linked_sale):
    api.settle_truckload(truckload)

    assert get_refusal(api.post_void(linked_sale)) == (409, "truckload_settled")


def test_settlement_blocks_edit_of_sale(api, buyer, truckload, linked_sale):
    api.settle_truckload(truckload)
    body = build_sale_body(buyer, replacedRecord=build_replaced_record(linked_sale))

    assert get_refusal(api.post("/sales", body)) == (409, "truckload_settled")


def test_settlement_blocks_move_of_sale(api, truckload, linked_sale):
    api.settle_truckload(truckload)

    assert get_refusal(move_sale(api, linked_sale, None)) == (409, "truckload_settled")


def test_settlement_allows_repayment_of_sale(api, buyer, truckload, linked_sale):
    api.settle_truckload(truckload)

    api.create_repayment(buyer, received=200_000)

    assert api.get_record(linked_sale)["status"] == "paid"


def test_credit_note_adds_negative_line(api, truckload, credit_note):
    [line] = api.get_truckload(truckload)["lines"]

    assert (line["label"], line["amount"]) == ("credit_note", -50_000)
    assert line["creditNoteId"] == credit_note["id"]


def test_credit_note_without_deduction_keeps_settled_truckload(api, truckload, linked_sale):
    settled = api.settle_truckload(truckload)

    credit_note = api.create_credit_note(linked_sale, amount=50_000)

    assert credit_note["truckloadId"] is None
    assert api.get_truckload(truckload) == settled


def test_settlement_blocks_deduction(api, truckload, linked_sale):
    api.settle_truckload(truckload)
    body = build_credit_note_body(linked_sale, amount=100, deductFromTruckload=True)

    assert get_refusal(api.post("/credit-notes", body)) == (409, "truckload_settled")


@pytest.mark.usefixtures("credit_note")
def test_credit_note_line_lowers_commission(api, truckload):
    api.patch(f"/truckloads/{truckload['id']}", {"commissionBasisPoints": 600})

    updated = api.get_truckload(truckload)

    assert (updated["commissionAmount"], updated["netAmount"]) == (-9_000, 141_000)


@pytest.mark.usefixtures("credit_note")
def test_credit_note_line_is_read_only(api, truckload):
    [line] = api.get_truckload(truckload)["lines"]
    path = f"/truckloads/{truckload['id']}/settlement-lines/{line['id']}"

    assert get_refusal(api.patch(path, {"amount": -1})) == (409, "settlement_line_read_only")
    assert get_refusal(api.delete(path)) == (409, "settlement_line_read_only")


def test_void_of_credit_note_removes_its_line(api, truckload, credit_note):
    api.void_record(credit_note)

    assert api.get_truckload(truckload)["lines"] == []


def test_settlement_blocks_void_of_credit_note(api, truckload, credit_note):
    api.settle_truckload(truckload)

    assert get_refusal(api.post_void(credit_note)) == (409, "truckload_settled")


@pytest.mark.usefixtures("credit_note")
def test_credit_note_line_blocks_move_of_sale(api, linked_sale):
    assert get_refusal(move_sale(api, linked_sale, None)) == (409, "record_has_credit_notes")


def test_credit_note_without_line_allows_move_of_sale(api, linked_sale):
    api.create_credit_note(linked_sale, amount=100)

    assert move_sale(api, linked_sale, None).status_code == 200
