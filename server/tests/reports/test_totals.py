from tests.reports.report_client import build_line, get_nonzero_totals


def test_sale_totals_separate_cash_transfer_and_deposit_use(api, buyer):
    api.create_deposit(buyer, amount=3_000)
    api.create_sale(buyer, total=10_000, paidNow=1_000, depositUsed=3_000)
    api.create_sale(buyer, total=5_000, paidNow=2_000, paymentMethod="transfer")

    assert get_nonzero_totals(api, "sales") == {
        "recordCount": 2,
        "total": 15_000,
        "cashAmount": 1_000,
        "transferAmount": 2_000,
        "depositUsed": 3_000,
        "outstanding": 9_000,
    }


def test_sale_totals_separate_repayments_from_write_offs(api, buyer):
    api.create_sale(buyer, total=30_560)
    api.create_repayment(buyer, received=30_000, maxWriteOff=560)

    expected = {"recordCount": 1, "total": 30_560, "repaidAmount": 30_000, "writeOff": 560}
    assert get_nonzero_totals(api, "sales") == expected


def test_credit_beyond_the_outstanding_amount_keeps_the_repaid_amount(api, buyer):
    sale = api.create_sale(buyer, total=10_000)
    api.create_repayment(buyer, received=7_000)
    api.create_credit_note(sale, amount=5_040)

    assert get_nonzero_totals(api, "sales") == {
        "recordCount": 1,
        "total": 10_000,
        "repaidAmount": 7_000,
        "creditedAmount": 5_040,
        "excessAmount": 2_040,
    }


def test_overridden_total_counts_instead_of_the_lines(api, buyer):
    api.create_sale(buyer, lines=[build_line("红富士", "1", 25_660)], total=25_600)

    assert get_nonzero_totals(api, "sales")["total"] == 25_600


def test_total_has_no_cap(api, buyer):
    for _ in range(3):
        api.create_sale(buyer, total=999_999_999)

    assert get_nonzero_totals(api, "sales")["total"] == 2_999_999_997


def test_repayment_totals_separate_the_methods(api, buyer):
    api.create_deposit(buyer, amount=3_000)
    api.create_sale(buyer, total=6_050)
    api.create_repayment(buyer, received=1_000, method="cash")
    api.create_repayment(buyer, received=2_000, method="transfer")
    api.create_repayment(buyer, received=3_000, method="deposit", maxWriteOff=50)

    assert get_nonzero_totals(api, "repayments") == {
        "recordCount": 3,
        "total": 6_000,
        "received": 6_000,
        "cashAmount": 1_000,
        "transferAmount": 2_000,
        "depositUsed": 3_000,
        "writeOff": 50,
    }


def test_repayment_totals_include_the_excess(api, buyer):
    api.create_sale(buyer, total=30_560)
    api.create_repayment(buyer, received=31_000)

    assert get_nonzero_totals(api, "repayments")["excessAmount"] == 440


def test_deposit_totals_separate_the_methods(api, buyer):
    api.create_deposit(buyer, amount=1_000, method="cash")
    api.create_deposit(buyer, amount=2_000, method="transfer")

    assert get_nonzero_totals(api, "deposits") == {
        "recordCount": 2,
        "total": 3_000,
        "received": 3_000,
        "cashAmount": 1_000,
        "transferAmount": 2_000,
    }


def test_correction_totals_show_what_was_paid_out(api, buyer):
    sale = api.create_sale(buyer, total=10_000, paidNow=7_000)
    api.create_credit_note(sale, amount=5_040, method="cash")
    api.create_deposit(buyer, amount=900)
    api.create_deposit_refund(buyer, amount=900, method="transfer")

    assert get_nonzero_totals(api, "corrections") == {
        "recordCount": 2,
        "total": 5_940,
        "creditedAmount": 5_040,
        "depositRefundAmount": 900,
        "excessAmount": 2_040,
        "cashAmount": 2_040,
        "transferAmount": 900,
    }
