import pytest

from tests.api_client import build_deposit_body, get_refusal


def test_deposit_does_not_reduce_debt(clerk_api, buyer):
    clerk_api.create_sale(buyer, total=5_000)

    clerk_api.create_deposit(buyer, amount=10_000)

    assert clerk_api.get_balances(buyer) == {"debt": 5_000, "deposit": 10_000}


@pytest.mark.parametrize("path", ["/deposits", "/deposit-refunds"])
@pytest.mark.parametrize("fields", [{"method": "deposit"}, {"amount": 0}], ids=str)
def test_invalid_method_or_amount_is_refused(api, buyer, path, fields):
    response = api.post(path, build_deposit_body(buyer, **fields))

    assert get_refusal(response) == (422, "validation_failed")


def test_refund_can_take_deposit_to_zero(api, buyer):
    api.create_deposit(buyer, amount=10_000)

    api.create_deposit_refund(buyer, amount=10_000)

    assert api.get_balances(buyer) == {"debt": 0, "deposit": 0}


def test_refund_cannot_exceed_deposit_balance(api, buyer):
    api.create_deposit(buyer, amount=10_000)

    response = api.post("/deposit-refunds", build_deposit_body(buyer, amount=10_001))

    assert get_refusal(response) == (409, "insufficient_deposit")


def test_void_of_refund_restores_deposit(api, buyer):
    api.create_deposit(buyer, amount=10_000)
    refund = api.create_deposit_refund(buyer, amount=4_000)

    api.void_record(refund)

    assert api.get_balances(buyer)["deposit"] == 10_000


def test_clerk_cannot_refund_deposit(clerk_api, buyer):
    clerk_api.create_deposit(buyer)

    response = clerk_api.post("/deposit-refunds", build_deposit_body(buyer))

    assert get_refusal(response) == (403, "owner_required")
