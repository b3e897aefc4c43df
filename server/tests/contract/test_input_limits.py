"""Each input limit accepts its largest value and refuses the next one."""

import pytest

from tests.api_client import (
    build_deposit_body,
    build_repayment_body,
    build_sale_body,
    build_sale_line,
    generate_id,
    get_refusal,
)


def post_sale(api, **fields):
    return api.post("/sales", build_sale_body(api.create_buyer(), **fields))


def post_sale_line(api, **fields):
    return post_sale(api, lines=[build_sale_line(**({"qty": "0.001"} | fields))])


def post_repayment(api, **fields):
    return api.post("/repayments", build_repayment_body(api.create_buyer(), **fields))


def post_deposit(api, **fields):
    return api.post("/deposits", build_deposit_body(api.create_buyer(), **fields))


def post_void(api, reason):
    return api.post_void(api.create_sale(api.create_buyer()), reason)


def post_buyer(api, name):
    return api.post("/buyers", {"clientId": generate_id(), "name": name})


def post_settlement_line(api, **fields):
    body = {"clientId": generate_id(), "label": "freight", "amount": -100} | fields
    return api.post(f"/truckloads/{api.create_truckload()['id']}/settlement-lines", body)


def patch_business(api, **fields):
    return api.patch(f"/businesses/{api.business_id}", fields)


# The function that sends the request, the field, its last valid value and its first invalid one.
LIMITS = [
    (post_sale, "lines", [build_sale_line()] * 200, [build_sale_line()] * 201),
    (post_sale, "total", 999_999_999, 1_000_000_000),
    (post_sale, "note", "字" * 200, "字" * 201),
    (post_sale_line, "qty", "0.001", "0"),
    (post_sale_line, "qty", "999999.999", "1000000"),
    (post_sale_line, "unitPrice", 999_999_999, 1_000_000_000),
    (post_sale_line, "product", "字" * 40, "字" * 41),
    (post_sale_line, "unit", "字" * 10, "字" * 11),
    (post_repayment, "received", 999_999_999, 1_000_000_000),
    (post_deposit, "amount", 999_999_999, 1_000_000_000),
    (post_void, "reason", "字" * 200, "字" * 201),
    (post_buyer, "name", "字" * 40, "字" * 41),
    (post_settlement_line, "label", "字" * 40, "字" * 41),
    (post_settlement_line, "amount", -999_999_999, -1_000_000_000),
    (patch_business, "receiptHeader", "字" * 200, "字" * 201),
    (patch_business, "receiptFooter", "字" * 200, "字" * 201),
]


@pytest.fixture(params=LIMITS, ids=lambda limit: f"{limit[0].__name__}-{limit[1]}")
def limit(request):
    return request.param


def test_value_at_the_limit_is_accepted(api, limit):
    send_request, field_name, valid_value, _ = limit

    assert send_request(api, **{field_name: valid_value}).is_success


def test_value_beyond_the_limit_is_refused(api, limit):
    send_request, field_name, _, invalid_value = limit

    response = send_request(api, **{field_name: invalid_value})

    assert get_refusal(response) == (422, "validation_failed")
