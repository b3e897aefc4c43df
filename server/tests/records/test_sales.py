from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.api_client import build_sale_body, build_sale_line, get_refusal

MAX_AMOUNT = 999_999_999
WEIGHING = {"grossWeights": ["52.5", "51", "53.5"], "packageCount": 3, "tarePerPackage": "3"}

INVALID_FIELDS = {
    "zero total": {"total": 0},
    "total above limit": {"total": MAX_AMOUNT + 1},
    "fractional total": {"total": 100.5},
    "change counted as payment": {"total": 9_500, "paidNow": 10_000},
    "payments above total": {"total": 100, "paidNow": 60, "depositUsed": 41},
    "payment without method": {"paidNow": 100, "paymentMethod": None},
    "payment by deposit": {"paidNow": 100, "paymentMethod": "deposit"},
    "zero quantity": {"lines": [build_sale_line(qty="0.000")]},
    "four decimals": {"lines": [build_sale_line(qty="1.0001")]},
    "line amount above limit": {"lines": [build_sale_line(qty="2", unitPrice=MAX_AMOUNT)]},
    "too many lines": {"lines": [build_sale_line()] * 201},
    "quantity other than net weight": {"lines": [build_sale_line(qty="157", weighing=WEIGHING)]},
}


def test_credit_sale_adds_debt(api, buyer):
    sale = api.create_sale(buyer, total=25_600)

    assert (sale["status"], sale["outstanding"]) == ("unpaid", 25_600)
    assert api.get_balances(buyer) == {"debt": 25_600, "deposit": 0}


def test_sale_paid_in_full_adds_no_debt(api, buyer):
    sale = api.create_sale(buyer, total=9_500, paidNow=9_500, paymentMethod="transfer")

    assert (sale["status"], sale["paymentMethod"]) == ("paid", "transfer")
    assert api.get_balances(buyer)["debt"] == 0


def test_sale_without_payment_stores_no_method(api, buyer):
    assert api.create_sale(buyer, paidNow=0, paymentMethod="cash")["paymentMethod"] is None


def test_deposit_reduces_outstanding_amount(api, buyer):
    api.create_deposit(buyer, amount=10_000)

    sale = api.create_sale(buyer, total=15_000, depositUsed=10_000)

    assert (sale["status"], sale["outstanding"]) == ("partial", 5_000)
    assert api.get_balances(buyer) == {"debt": 5_000, "deposit": 0}


def test_two_sales_share_one_deposit(api, buyer):
    api.create_deposit(buyer, amount=10_000)

    api.create_sale(buyer, total=8_000, depositUsed=8_000)
    api.create_sale(buyer, total=8_000, depositUsed=2_000)

    assert api.get_balances(buyer) == {"debt": 6_000, "deposit": 0}


def test_sale_cannot_use_more_than_deposit_balance(api, buyer):
    api.create_deposit(buyer, amount=2_000)

    response = api.post("/sales", build_sale_body(buyer, depositUsed=2_001))

    assert get_refusal(response) == (409, "insufficient_deposit")
    assert response.json()["details"] == {"depositBalance": 2_000}


def test_refused_sale_changes_nothing(api, buyer):
    body = build_sale_body(buyer, depositUsed=1, truckloadId=api.create_truckload()["id"])
    state_before = api.get_ledger_state()

    api.post("/sales", body)

    assert api.get_ledger_state() == state_before


def test_server_calculates_line_amount(api, buyer):
    sale = api.create_sale(buyer, lines=[build_sale_line(qty="2.3", unitPrice=105, amount=1)])

    assert sale["lines"][0]["amount"] == 242


def test_total_overrides_sum_of_lines(api, buyer):
    truckload = api.create_truckload()
    lines = [build_sale_line(qty="1", unitPrice=25_660)]

    api.create_sale(buyer, lines=lines, total=25_600, truckloadId=truckload["id"])

    assert api.get_balances(buyer)["debt"] == 25_600
    assert api.get_truckload(truckload)["salesTotal"] == 25_600


def test_weighed_line_is_stored_with_gross_and_tare(api, buyer):
    line = build_sale_line(qty="148", unitPrice=280, weighing=WEIGHING)

    sale = api.create_sale(buyer, lines=[line], total=41_440)

    assert api.get_record(sale)["lines"] == [line | {"amount": 41_440}]


def test_debt_can_exceed_limit_of_one_sale(api, buyer):
    for _ in range(3):
        api.create_sale(buyer, total=MAX_AMOUNT)

    assert api.get_balances(buyer)["debt"] == 2_999_999_997


def test_sale_keeps_balances_as_of_its_posting(api):
    buyer = api.create_buyer(openingDebt=5_000, openingDeposit=3_000)
    sale = api.create_sale(buyer, total=10_000, depositUsed=1_000)
    api.create_repayment(buyer)

    stored_sale = api.get_record(sale)

    assert (stored_sale["debtBefore"], stored_sale["debtAfter"]) == (5_000, 14_000)
    assert stored_sale["depositAfter"] == 2_000


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_invalid_sale_is_refused(api, buyer, fields):
    response = api.post("/sales", build_sale_body(buyer, **fields))

    assert get_refusal(response) == (422, "validation_failed")


def test_walk_in_sale_has_no_buyer(clerk_api):
    sale = clerk_api.create_sale(None, total=9_500, paidNow=9_500)

    assert (sale["buyerId"], sale["status"]) == (None, "paid")


@pytest.mark.parametrize("deposit_used", [0, 1])
def test_walk_in_sale_must_be_paid_in_full(api, deposit_used):
    body = build_sale_body(None, total=9_500, paidNow=9_499, depositUsed=deposit_used)

    assert get_refusal(api.post("/sales", body)) == (422, "validation_failed")


def test_concurrent_sales_are_each_numbered_and_counted(api, clerk_api, buyer):
    with ThreadPoolExecutor(max_workers=8) as executor:
        futures = [
            executor.submit(client.create_sale, buyer, total=5_000)
            for client in [api, clerk_api] * 8
        ]

    assert sorted(future.result()["receiptNo"] for future in futures) == list(range(1, 17))
    assert api.get_balances(buyer)["debt"] == 80_000


def test_concurrent_sales_spend_deposit_once(api, buyer):
    api.create_deposit(buyer, amount=10_000)
    bodies = [build_sale_body(buyer, depositUsed=10_000) for _ in range(4)]

    with ThreadPoolExecutor(max_workers=4) as executor:
        futures = [executor.submit(api.post, "/sales", body) for body in bodies]

    assert sorted(future.result().status_code for future in futures) == [201, 409, 409, 409]
