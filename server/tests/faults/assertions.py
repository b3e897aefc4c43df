from tests.ledger.invariants import assert_ledger_invariants


def assert_each_sale_exists_once(api, writers):
    state = api.get_ledger_state()
    stored_receipt_nos = {record["id"]: record["receiptNo"] for record in state["records"]}

    assert stored_receipt_nos == writers.receipt_nos_by_id
    assert_ledger_invariants(state)
