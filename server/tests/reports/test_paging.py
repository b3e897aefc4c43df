import base64

import pytest

from tests.api_client import get_refusal
from tests.reports.report_client import get_ids, get_report, get_row_ids


def encode_base64(text):
    return base64.urlsafe_b64encode(text.encode()).decode()


@pytest.fixture
def sales(api, buyer):
    """Three sales with the same time, oldest first."""
    return [api.create_sale(buyer, createdAt="2025-01-07T05:00:00.123456Z") for _ in range(3)]


def test_rows_are_ordered_by_counter_time_not_by_sync_order(api, buyer):
    newer_sale = api.create_sale(buyer, createdAt="2025-01-07T06:00:00+08:00")
    older_sale = api.create_sale(buyer, createdAt="2025-01-07T05:00:00+08:00")

    assert get_row_ids(api, "sales") == get_ids([newer_sale, older_sale])


def test_pages_list_records_with_equal_times_once(api, sales):
    first_page = get_report(api, "sales", limit=2)
    second_page = get_report(api, "sales", limit=2, cursor=first_page["nextCursor"])

    assert get_ids(first_page["rows"] + second_page["rows"]) == get_ids(reversed(sales))


def test_new_sale_does_not_shift_the_next_page(api, buyer, sales):
    cursor = get_report(api, "sales", limit=2)["nextCursor"]
    api.create_sale(buyer)

    assert get_row_ids(api, "sales", cursor=cursor) == [sales[0]["id"]]


def test_full_last_page_has_no_cursor(api, sales):
    assert get_report(api, "sales", limit=len(sales))["nextCursor"] is None


def test_totals_cover_the_whole_filter(api, sales):
    assert get_report(api, "sales", limit=1)["totals"]["recordCount"] == len(sales)


def test_later_page_has_no_totals(api, sales):
    cursor = get_report(api, "sales", limit=1)["nextCursor"]

    assert get_report(api, "sales", cursor=cursor)["totals"] is None


@pytest.mark.parametrize(
    "cursor",
    [
        "abc",
        "下一页",
        encode_base64("yesterday 1"),
        encode_base64(f"2025-01-07T05:00:00+00:00 {2**63}"),
        encode_base64("0001-01-01T00:00:00+08:00 1"),
    ],
)
def test_invalid_cursor_is_refused(api, cursor):
    assert get_refusal(api.get("/reports/sales", cursor=cursor)) == (422, "validation_failed")
