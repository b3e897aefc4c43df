from tests.api_client import get_refusal


def test_void_of_sale_reverses_debt_and_deposit(api):
    buyer = api.create_buyer(openingDeposit=10_000)
    sale = api.create_sale(buyer, total=15_000, paidNow=2_000, depositUsed=10_000)

    api.void_record(sale)

    assert api.get_balances(buyer) == {"debt": 0, "deposit": 10_000}


def test_repeated_void_changes_nothing(api):
    buyer = api.create_buyer(openingDeposit=10_000)
    sale = api.create_sale(buyer, total=15_000, paidNow=2_000, depositUsed=10_000)
    api.void_record(sale)
    state_before = api.get_ledger_state()

    api.void_record(sale, reason="重复作废")

    assert api.get_ledger_state() == state_before


def test_void_sale_stays_readable(api, buyer):
    sale = api.create_sale(buyer, total=10_000)

    api.void_record(sale, reason="客户不要了")

    void_sale = api.get_record(sale)
    assert (void_sale["status"], void_sale["voidReason"]) == ("void", "客户不要了")
    assert (void_sale["total"], void_sale["outstanding"]) == (10_000, 0)


def test_void_is_audited(api, clerk_api, buyer):
    sale = clerk_api.create_sale(buyer)

    api.void_record(sale, reason="客户不要了")

    event = api.get_record(sale)["auditTrail"][-1]
    assert (event["action"], event["userId"]) == ("voided", api.user_id)
    assert event["details"]["reason"] == "客户不要了"


def test_repayment_blocks_void_of_covered_sale(api, buyer):
    sale = api.create_sale(buyer)
    repayment = api.create_repayment(buyer, received=1)

    response = api.post_void(sale)

    assert get_refusal(response) == (409, "sale_has_allocations")
    assert response.json()["details"]["blockingRecords"] == [
        {"id": repayment["id"], "type": "repayment", "receiptNo": 2}
    ]


def test_sale_can_be_voided_after_its_repayment(api, buyer):
    sale = api.create_sale(buyer)
    api.void_record(api.create_repayment(buyer))

    api.void_record(sale)

    assert api.get_balances(buyer) == {"debt": 0, "deposit": 0}


def test_void_of_repayment_restores_written_off_amount(api, buyer):
    sales = [api.create_sale(buyer, total=total) for total in (20_000, 10_560)]
    repayment = api.create_repayment(buyer, received=30_000, maxWriteOff=560)

    api.void_record(repayment)

    assert [api.get_record(sale)["outstanding"] for sale in sales] == [20_000, 10_560]


def test_void_of_repayment_removes_its_excess(api, buyer):
    api.create_sale(buyer, total=10_000)
    repayment = api.create_repayment(buyer, received=15_000)

    api.void_record(repayment)

    assert api.get_balances(buyer) == {"debt": 10_000, "deposit": 0}


def test_void_of_repayment_by_deposit_returns_allocated_amount(api):
    buyer = api.create_buyer(openingDebt=3_000, openingDeposit=10_000)
    repayment = api.create_repayment(buyer, received=5_000, method="deposit")

    api.void_record(repayment)

    assert api.get_balances(buyer) == {"debt": 3_000, "deposit": 10_000}


def test_void_repayment_keeps_its_allocations(api, buyer):
    sale = api.create_sale(buyer)

    repayment = api.void_record(api.create_repayment(buyer))

    assert [allocation["saleId"] for allocation in repayment["allocations"]] == [sale["id"]]


def test_void_cannot_make_deposit_negative(api, buyer):
    deposit = api.create_deposit(buyer, amount=10_000)
    api.create_sale(buyer, depositUsed=8_000)

    response = api.post_void(deposit)

    assert get_refusal(response) == (409, "negative_deposit_balance")
    assert response.json()["details"] == {"depositBalance": 2_000}


def test_refused_void_changes_nothing(api, buyer):
    api.create_sale(buyer, total=10_000)
    repayment = api.create_repayment(buyer, received=15_000)
    api.create_sale(buyer, depositUsed=5_000)
    state_before = api.get_ledger_state()

    api.post_void(repayment)

    assert api.get_ledger_state() == state_before


def test_void_requires_reason(api, buyer):
    response = api.post_void(api.create_sale(buyer), reason=" ")

    assert get_refusal(response) == (422, "validation_failed")


def test_clerk_cannot_void(clerk_api, buyer):
    sale = clerk_api.create_sale(buyer)

    assert get_refusal(clerk_api.post_void(sale)) == (403, "owner_required")
