import pytest

from tests.api_client import get_refusal
from tests.reports.report_client import (
    build_date_range,
    get_ids,
    get_nonzero_totals,
    get_report,
    get_row_ids,
    set_day_start_hour,
)

JANUARY_7 = build_date_range("2025-01-07", "2025-01-07")
JANUARY_8 = build_date_range("2025-01-08", "2025-01-08")


def test_days_are_in_china_time(api, buyer):
    sale = api.create_sale(buyer, createdAt="2025-01-07T19:30:00Z")

    assert get_row_ids(api, "sales", **JANUARY_7) == []
    assert get_row_ids(api, "sales", **JANUARY_8) == [sale["id"]]


def test_range_covers_both_dates_completely(api, buyer):
    api.create_sale(buyer, createdAt="2025-01-06T23:59:59.999+08:00")
    first_sale = api.create_sale(buyer, createdAt="2025-01-07T00:00:00+08:00")
    last_sale = api.create_sale(buyer, createdAt="2025-01-08T23:59:59.999+08:00")
    api.create_sale(buyer, createdAt="2025-01-09T00:00:00+08:00")

    row_ids = get_row_ids(api, "sales", **build_date_range("2025-01-07", "2025-01-08"))

    assert row_ids == get_ids([last_sale, first_sale])


def test_sale_before_the_day_start_hour_belongs_to_the_previous_day(api, buyer):
    set_day_start_hour(api, 3)
    earlier_sale = api.create_sale(buyer, createdAt="2025-01-08T02:59:00+08:00")
    later_sale = api.create_sale(buyer, createdAt="2025-01-08T03:00:00+08:00")

    assert get_row_ids(api, "sales", **JANUARY_7) == [earlier_sale["id"]]
    assert get_row_ids(api, "sales", **JANUARY_8) == [later_sale["id"]]


def test_sale_from_a_fast_device_clock_is_not_reported_in_the_future(api, buyer):
    sale = api.create_sale(buyer, createdAt="2999-01-01T12:00:00+08:00")

    assert get_row_ids(api, "sales", to="2998-12-31") == [sale["id"]]


def test_edited_sale_stays_on_its_original_day(api, buyer):
    sale = api.create_sale(buyer, total=10_000, createdAt="2025-01-07T05:00:00+08:00")
    api.create_sale(buyer, total=8_000, replacedRecord={"id": sale["id"], "reason": "称错了"})

    assert get_nonzero_totals(api, "sales", **JANUARY_7)["total"] == 8_000


@pytest.mark.parametrize(
    "parameters",
    [
        build_date_range("2025-01-08", "2025-01-07"),
        {"from": "0001-01-01"},
        {"to": "9999-12-31"},
        {"buyer": "王姐"},
        {"receiptNo": "\x00"},
        {"limit": 0},
        {"limit": 201},
    ],
)
def test_invalid_filter_is_refused(api, parameters):
    assert get_refusal(api.get("/reports/sales", **parameters)) == (422, "validation_failed")


def test_buyer_filter(api, buyer):
    sale = api.create_sale(buyer)
    api.create_sale(api.create_buyer("二中食堂"))

    assert get_row_ids(api, "sales", buyer=buyer["id"]) == [sale["id"]]


def test_clerk_filter(api, clerk_api, buyer):
    sale = clerk_api.create_sale(buyer)
    api.create_sale(buyer)

    assert get_row_ids(api, "sales", clerk=clerk_api.user_id) == [sale["id"]]


def test_truckload_filter(api, buyer):
    truckload = api.create_truckload()
    sale = api.create_sale(buyer, truckloadId=truckload["id"])
    api.create_sale(buyer)

    assert get_row_ids(api, "sales", truckload=truckload["id"]) == [sale["id"]]


def test_truckload_filter_lists_each_covering_repayment_once_and_whole(api, buyer):
    truckload = api.create_truckload()
    api.create_sale(buyer, total=1_000, truckloadId=truckload["id"])
    api.create_sale(buyer, total=2_000, truckloadId=truckload["id"])
    api.create_sale(buyer, total=9_000)
    covering_repayment = api.create_repayment(buyer, received=5_000)
    api.create_repayment(buyer, received=7_000)

    assert get_report(api, "repayments", truckload=truckload["id"])["rows"] == [covering_repayment]


def test_truckload_filter_totals_only_the_allocations_to_its_sales(api, buyer):
    truckload = api.create_truckload()
    api.create_sale(buyer, total=20_000)
    api.create_sale(buyer, total=10_560, truckloadId=truckload["id"])
    api.create_repayment(buyer, received=30_000, maxWriteOff=560)

    assert get_nonzero_totals(api, "repayments", truckload=truckload["id"]) == {
        "recordCount": 1,
        "total": 10_000,
        "received": 10_000,
        "cashAmount": 10_000,
        "writeOff": 560,
    }


@pytest.mark.parametrize("text", ["2", "No.2", "no. 2", " 2 ", "２", "P-7F3a-12", "p-7f3A-12"])
def test_receipt_number_filter_matches_final_and_provisional_numbers(api, buyer, text):
    api.create_sale(buyer, provisionalNo="P-7F3a-2")
    sale = api.create_sale(buyer, provisionalNo="P-7F3a-12")

    assert get_row_ids(api, "sales", receiptNo=text) == [sale["id"]]


@pytest.mark.parametrize("text", ["9" * 40, "P-%", "No."])
def test_unknown_receipt_number_matches_nothing(api, buyer, text):
    api.create_sale(buyer, provisionalNo="P-7F3A-12")

    assert get_row_ids(api, "sales", receiptNo=text) == []
