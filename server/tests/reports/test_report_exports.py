import tempfile

import pytest

from stallbook.errors import InternalError
from stallbook.reports import report_exports
from stallbook.reports.requests import ReportTab
from tests.api_client import get_refusal
from tests.reports.report_client import (
    build_line,
    get_cells_by_header,
    get_column_values,
    load_worksheet,
)


def export_rows(api, tab, **parameters):
    """Return the rows below the header; the last is the row of totals."""
    response = api.get(f"/reports/{tab}/export", language="en", **parameters)
    return get_cells_by_header(load_worksheet(response))


@pytest.fixture
def temporary_directory(tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    return tmp_path


@pytest.mark.parametrize(
    ("language", "expected"),
    [("zh", ["单号", "时间", "客户"]), ("en", ["Receipt no.", "Time", "Buyer"])],
)
def test_headers_are_in_the_requested_language(clerk_api, language, expected):
    worksheet = load_worksheet(clerk_api.get("/reports/sales/export", language=language))

    assert [cell.value for cell in worksheet[1][:3]] == expected


def test_header_row_is_frozen(api):
    assert load_worksheet(api.get("/reports/sales/export")).freeze_panes == "A2"


def test_response_declares_its_length(api):
    response = api.get("/reports/sales/export")

    assert int(response.headers["Content-Length"]) == len(response.content)


def test_sale_row_names_its_buyer_products_clerk_and_truckload(api, clerk_api, buyer):
    truckload = api.create_truckload()
    lines = [build_line("红富士", "120.5", 420)]
    clerk_api.create_sale(buyer, lines=lines, truckloadId=truckload["id"])

    row, _ = export_rows(api, "sales")

    assert row["Buyer"].value == buyer["name"]
    assert row["Products"].value == "红富士 120.5 斤 × 4.20"
    assert row["Clerk"].value == "clerk"
    assert row["Truckload"].value == truckload["plate"]


def test_walk_in_sale_is_labelled(api):
    api.create_sale(None, paidNow=10_000)

    assert export_rows(api, "sales")[0]["Buyer"].value == "Walk-in buyer"


def test_amount_is_a_number_of_yuan(api, buyer):
    api.create_sale(buyer, total=120_050)

    assert export_rows(api, "sales")[0]["Amount"].value == 1200.5


def test_time_is_a_date_cell_in_china_time(api, buyer):
    api.create_sale(buyer, createdAt="2025-01-07T19:30:00Z")

    assert export_rows(api, "sales")[0]["Time"].value.isoformat() == "2025-01-08T03:30:00"


@pytest.mark.parametrize("name", ["=1+1", "{=A1}", "007", "http://example.com", "<r>&</r>"])
def test_name_is_always_text(api, name):
    api.create_sale(api.create_buyer(name))

    cell = export_rows(api, "sales")[0]["Buyer"]

    assert (cell.data_type, cell.value) == ("s", name)


def test_void_row_is_marked(api, buyer):
    api.void_record(api.create_sale(buyer, total=42_000))

    row, _ = export_rows(api, "sales")

    assert (row["Status"].value, row["Void amount"].value) == ("Void", 420)


def test_void_row_is_not_counted(api, buyer):
    api.create_sale(buyer, total=10_000)
    api.void_record(api.create_sale(buyer, total=42_000))

    assert get_column_values(export_rows(api, "sales"), "Amount") == [None, 100, 100]


@pytest.mark.parametrize("tab", list(ReportTab))
def test_total_row_agrees_with_the_report(api, tab):
    buyer = api.create_buyer(openingDebt=500, openingDeposit=700)
    api.create_sale(buyer, total=2_000)
    api.create_credit_note(api.create_sale(buyer, total=9_000), amount=100)
    api.create_repayment(buyer, received=3_000)
    api.create_deposit(buyer, amount=4_000)
    api.create_deposit_refund(buyer, amount=600)

    expected = api.get(f"/reports/{tab}").json()["totals"]["total"] / 100
    assert export_rows(api, tab)[-1]["Amount"].value == expected


def test_repayments_of_a_truckload_show_only_the_allocated_amount(api, buyer):
    truckload = api.create_truckload()
    api.create_sale(buyer, total=3_000, truckloadId=truckload["id"])
    api.create_repayment(buyer, received=5_000)

    rows = export_rows(api, "repayments", truckload=truckload["id"])

    assert get_column_values(rows, "Amount") == [30, 30]


def test_rows_of_every_batch_are_exported_in_order(api, buyer, monkeypatch):
    monkeypatch.setattr(report_exports, "BATCH_ROW_COUNT", 2)
    for _ in range(5):
        api.create_sale(buyer)

    assert get_column_values(export_rows(api, "sales"), "Receipt no.") == [5, 4, 3, 2, 1, "Total"]


def test_export_at_the_row_limit_is_accepted(api, buyer, monkeypatch):
    monkeypatch.setattr(report_exports, "MAX_EXPORT_ROW_COUNT", 1)
    api.create_sale(buyer)

    assert api.get("/reports/sales/export").status_code == 200


def test_export_over_the_row_limit_is_refused(api, buyer, monkeypatch):
    monkeypatch.setattr(report_exports, "MAX_EXPORT_ROW_COUNT", 1)
    api.create_sale(buyer)
    api.create_sale(buyer)

    assert get_refusal(api.get("/reports/sales/export")) == (422, "export_too_large")


def test_export_leaves_no_temporary_file(api, buyer, temporary_directory):
    api.create_sale(buyer)

    export_rows(api, "sales")

    assert list(temporary_directory.iterdir()) == []


def test_failed_export_leaves_no_temporary_file(api, buyer, temporary_directory, monkeypatch):
    def raise_error(*_arguments):
        raise InternalError("write failed")

    monkeypatch.setattr(report_exports.ReportSheet, "write_totals", raise_error)
    api.create_sale(buyer)

    assert api.get("/reports/sales/export").status_code == 500
    assert list(temporary_directory.iterdir()) == []


@pytest.mark.parametrize(("paid_now", "expected"), [(0, None), (10_000, "Cash")])
def test_credit_note_has_a_method_only_with_an_excess(api, buyer, paid_now, expected):
    sale = api.create_sale(buyer, total=10_000, paidNow=paid_now)
    api.create_credit_note(sale, amount=2_000, method="cash")

    assert export_rows(api, "corrections")[0]["Method"].value == expected
