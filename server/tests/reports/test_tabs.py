from tests.reports.report_client import get_ids, get_nonzero_totals, get_report, get_row_ids


def test_empty_report_has_no_rows_and_zero_totals(api):
    report = get_report(api, "sales")

    assert report["rows"] == []
    assert set(report["totals"].values()) == {0}


def test_unpaid_lists_unpaid_and_partial_sales_of_all_dates(api, buyer):
    unpaid_sale = api.create_sale(buyer, createdAt="2020-01-01T00:00:00Z")
    partial_sale = api.create_sale(buyer, paidNow=4_000)
    api.create_sale(buyer, paidNow=10_000)

    assert get_row_ids(api, "unpaid") == get_ids([partial_sale, unpaid_sale])


def test_paid_lists_sales_without_an_outstanding_amount(api, buyer):
    repaid_sale = api.create_sale(buyer)
    api.create_repayment(buyer)
    walk_in_sale = api.create_sale(None, paidNow=10_000)
    api.create_sale(buyer)

    assert get_row_ids(api, "paid") == get_ids([walk_in_sale, repaid_sale])


def test_void_sale_is_listed_in_sales_only(api, buyer):
    sale = api.void_record(api.create_sale(buyer))

    assert get_row_ids(api, "sales") == [sale["id"]]
    assert get_row_ids(api, "unpaid") == []
    assert get_row_ids(api, "paid") == []


def test_void_sale_counts_in_no_total(api, buyer):
    api.void_record(api.create_sale(buyer, paidNow=2_000))

    assert get_nonzero_totals(api, "sales") == {}


def test_void_repayment_is_listed_but_not_counted(api, buyer):
    api.create_sale(buyer)
    repayment = api.void_record(api.create_repayment(buyer, received=9_500, maxWriteOff=500))

    assert get_row_ids(api, "repayments") == [repayment["id"]]
    assert get_nonzero_totals(api, "repayments") == {}


def test_opening_debt_is_not_in_sales(api):
    api.create_buyer(openingDebt=50_000)

    assert get_row_ids(api, "sales") == []
    assert get_nonzero_totals(api, "sales") == {}


def test_opening_debt_is_outstanding_but_not_a_sales_total(api):
    api.create_buyer(openingDebt=50_000)

    expected = {"recordCount": 1, "openingAmount": 50_000, "outstanding": 50_000}
    assert get_nonzero_totals(api, "unpaid") == expected


def test_repaid_opening_debt_is_listed_in_paid(api):
    buyer = api.create_buyer(openingDebt=50_000)
    api.create_repayment(buyer, received=50_000)

    assert [row["isOpening"] for row in get_report(api, "paid")["rows"]] == [True]


def test_opening_deposit_is_not_a_collected_amount(api):
    api.create_buyer(openingDeposit=20_000)

    assert get_nonzero_totals(api, "deposits") == {"recordCount": 1, "openingAmount": 20_000}


def test_corrections_lists_credit_notes_and_deposit_refunds(api, buyer):
    credit_note = api.create_credit_note(api.create_sale(buyer), amount=1_000)
    api.create_deposit(buyer)
    deposit_refund = api.create_deposit_refund(buyer)

    assert get_row_ids(api, "corrections") == get_ids([deposit_refund, credit_note])


def test_version_is_that_of_the_last_write(api, buyer):
    deposit = api.create_deposit(buyer)

    assert get_report(api, "sales")["version"] == deposit["version"]


def test_clerk_reads_the_sales_of_other_members(api, clerk_api, buyer):
    sale = api.create_sale(buyer)

    assert get_report(clerk_api, "sales")["rows"] == [sale]


def test_report_omits_another_business(api, other_business_api, buyer):
    api.create_sale(buyer)

    assert get_row_ids(other_business_api, "sales", buyer=buyer["id"]) == []
    assert get_nonzero_totals(other_business_api, "sales") == {}
