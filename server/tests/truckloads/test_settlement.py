import pytest

from tests.api_client import generate_id, get_refusal, parse_success

LINE_BODY = {"clientId": generate_id(), "label": "loss", "amount": -100}
CONTENT_WRITES = [
    ("PATCH", "", {"plate": "鲁V·00000"}),
    ("DELETE", "", None),
    ("POST", "/settlement-lines", LINE_BODY),
    ("PATCH", "/settlement-lines/{line_id}", {"amount": -1}),
    ("DELETE", "/settlement-lines/{line_id}", None),
]
STATUS_WRITES = [("POST", "/settle", {"expectedNetAmount": -30_000}), ("POST", "/reopen", None)]


@pytest.fixture
def freight_line(api, truckload):
    return api.create_settlement_line(truckload, "freight", -30_000)


def build_line_path(line):
    return f"/truckloads/{line['truckloadId']}/settlement-lines/{line['id']}"


def send_write(api, line, method, path_suffix, body):
    path = f"/truckloads/{line['truckloadId']}" + path_suffix.format(line_id=line["id"])
    return api.http_client.request(method, path, json=body, headers=api.headers)


@pytest.mark.usefixtures("linked_sale")
@pytest.mark.parametrize(
    ("label", "amount", "expected_net_amount"),
    [
        ("loss", -15_000, 185_000),
        ("freight", -30_000, 170_000),
        ("adjustment", 500, 200_500),
        ("advance", -250_000, -50_000),
    ],
)
def test_net_amount_adds_signed_line(api, truckload, label, amount, expected_net_amount):
    api.create_settlement_line(truckload, label, amount)

    assert api.get_truckload(truckload)["netAmount"] == expected_net_amount


def test_zero_line_is_refused(api, truckload):
    path = f"/truckloads/{truckload['id']}/settlement-lines"

    assert get_refusal(api.post(path, LINE_BODY | {"amount": 0})) == (422, "validation_failed")


def test_repeated_line_is_returned_after_settlement(api, truckload):
    path = f"/truckloads/{truckload['id']}/settlement-lines"
    line = parse_success(api.post(path, LINE_BODY))
    api.settle_truckload(truckload)

    response = api.post(path, LINE_BODY)

    assert (response.status_code, response.json()) == (200, line)


def test_line_update_changes_net_amount(api, truckload, freight_line):
    api.patch(build_line_path(freight_line), {"amount": -25_000})

    assert api.get_truckload(truckload)["netAmount"] == -25_000


def test_deleted_line_is_not_counted(api, truckload, freight_line):
    api.delete(build_line_path(freight_line))

    updated = api.get_truckload(truckload)
    assert (updated["lines"], updated["netAmount"]) == ([], 0)


def test_line_is_not_found_under_another_truckload(api, freight_line):
    path = build_line_path(freight_line | {"truckloadId": api.create_truckload()["id"]})

    assert get_refusal(api.delete(path)) == (404, "not_found")


def test_commission_is_calculated_on_sales_before_costs(api, buyer):
    truckload = api.create_truckload(commissionBasisPoints=600)
    api.create_sale(buyer, total=3_690_000, truckloadId=truckload["id"])
    api.create_settlement_line(truckload, "freight", -300_000)

    updated = api.get_truckload(truckload)

    assert (updated["commissionAmount"], updated["netAmount"]) == (-221_400, 3_168_600)


@pytest.mark.usefixtures("linked_sale")
def test_settle_is_refused_when_net_amount_changed(api, truckload):
    response = api.post(f"/truckloads/{truckload['id']}/settle", {"expectedNetAmount": 0})

    assert get_refusal(response) == (409, "net_amount_changed")
    assert response.json()["details"] == {"netAmount": 200_000}


def test_repeated_settle_returns_settled_truckload(api, truckload):
    settled = api.settle_truckload(truckload)

    assert settled["status"] == "settled"
    assert api.settle_truckload(truckload) == settled


def test_reopen_clears_settlement(api, truckload):
    api.settle_truckload(truckload)

    reopened = parse_success(api.post(f"/truckloads/{truckload['id']}/reopen"))

    assert (reopened["status"], reopened["settledAt"]) == ("open", None)


def test_reopen_of_open_truckload_changes_nothing(api, truckload):
    assert parse_success(api.post(f"/truckloads/{truckload['id']}/reopen")) == truckload


@pytest.mark.parametrize(("method", "path_suffix", "body"), CONTENT_WRITES)
def test_settled_truckload_is_read_only(api, truckload, freight_line, method, path_suffix, body):
    api.settle_truckload(truckload)

    response = send_write(api, freight_line, method, path_suffix, body)

    assert get_refusal(response) == (409, "truckload_settled")


@pytest.mark.parametrize(("method", "path_suffix", "body"), CONTENT_WRITES + STATUS_WRITES)
def test_clerk_cannot_write_truckload(clerk_api, freight_line, method, path_suffix, body):
    response = send_write(clerk_api, freight_line, method, path_suffix, body)

    assert get_refusal(response) == (403, "owner_required")
