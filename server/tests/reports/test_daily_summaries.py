from datetime import datetime, timedelta

import pytest

from stallbook.ledger.trading_days import CHINA_TIME_ZONE
from tests.api_client import get_refusal, parse_success
from tests.reports.report_client import build_line, get_report, set_day_start_hour


def get_summary(api, **parameters):
    return parse_success(api.get("/reports/daily-summary", **parameters))


def get_past_instant(day_count):
    return (datetime.now(CHINA_TIME_ZONE) - timedelta(days=day_count)).isoformat()


@pytest.fixture
def trading_day(api, buyer):
    """Records of every type and method on the current day."""
    api.create_deposit(buyer, amount=10_000, method="transfer")
    sale = api.create_sale(buyer, total=30_060, paidNow=5_000, depositUsed=4_000)
    api.create_sale(None, total=2_000, paidNow=2_000, paymentMethod="transfer")
    api.create_repayment(buyer, received=1_000, method="deposit")
    api.create_repayment(buyer, received=20_000, maxWriteOff=60)
    api.create_credit_note(sale, amount=700, method="cash")
    api.create_deposit_refund(buyer, amount=300, method="transfer")
    api.void_record(api.create_sale(buyer, total=99_000, paidNow=99_000))


@pytest.mark.usefixtures("trading_day")
def test_totals_cover_every_record_type(clerk_api):
    assert get_summary(clerk_api)["totals"] == {
        "salesTotal": 32_060,
        "saleCount": 2,
        "paidNow": 7_000,
        "depositUsed": 4_000,
        "newCredit": 21_060,
        "repaymentTotal": 21_000,
        "repaymentCount": 2,
        "repaidFromDeposit": 1_000,
        "writeOff": 60,
        "depositTotal": 10_000,
        "depositCount": 1,
        "creditNoteTotal": 700,
        "creditNoteCount": 1,
        "depositRefundTotal": 300,
        "collected": {"cash": 25_000, "transfer": 12_000, "total": 37_000},
        "paidOut": {"cash": 700, "transfer": 300, "total": 1_000},
        "expectedCash": 24_300,
    }


@pytest.mark.usefixtures("trading_day")
def test_totals_agree_with_the_reports(api):
    totals = get_summary(api)["totals"]
    reports = [get_report(api, tab)["totals"] for tab in ("sales", "repayments", "deposits")]

    summary_amounts = [totals["salesTotal"], totals["repaymentTotal"], totals["depositTotal"]]
    assert summary_amounts == [report["total"] for report in reports]
    assert totals["collected"]["cash"] == sum(report["cashAmount"] for report in reports)


def test_credit_note_that_only_reduces_debt_pays_nothing_out(api, buyer):
    api.create_credit_note(api.create_sale(buyer), amount=700, method="cash")

    assert get_summary(api)["totals"]["paidOut"]["total"] == 0


def test_opening_balances_change_no_total(api):
    expected = get_summary(api)["totals"]

    api.create_buyer(openingDebt=5_000, openingDeposit=1_000)

    assert get_summary(api)["totals"] == expected


def test_collected_amounts_are_split_by_clerk(api, clerk_api, buyer):
    api.create_sale(buyer, paidNow=1_000)
    clerk_api.create_repayment(buyer, received=3_000, method="transfer")

    clerks = get_summary(api)["clerks"]

    assert [(clerk["displayName"], clerk["totals"]["collected"]) for clerk in clerks] == [
        ("clerk", {"cash": 0, "transfer": 3_000, "total": 3_000}),
        ("owner", {"cash": 1_000, "transfer": 0, "total": 1_000}),
    ]


def test_chart_has_thirty_days_including_those_without_sales(api, buyer):
    api.create_sale(buyer, total=1, createdAt="2024-12-31T23:59:00+08:00")
    api.create_sale(buyer, total=100, createdAt="2025-01-01T00:00:00+08:00")
    api.create_sale(buyer, total=300, createdAt="2025-01-30T23:59:00+08:00")
    api.create_sale(buyer, total=1, createdAt="2025-01-31T00:00:00+08:00")

    days = get_summary(api, date="2025-01-30")["dailySales"]

    assert (days[0]["date"], days[-1]["date"]) == ("2025-01-01", "2025-01-30")
    assert [day["salesTotal"] for day in days] == [100, *[0] * 28, 300]


def test_totals_and_chart_follow_the_day_start_hour(api, buyer):
    set_day_start_hour(api, 3)
    api.create_sale(buyer, total=100, createdAt="2025-01-08T02:59:00+08:00")
    api.create_sale(buyer, total=300, createdAt="2025-01-08T03:00:00+08:00")

    summary = get_summary(api, date="2025-01-08")

    assert summary["totals"]["salesTotal"] == 300
    assert [day["salesTotal"] for day in summary["dailySales"][-2:]] == [100, 300]


def test_top_products_are_the_ten_largest_of_the_day(api, buyer):
    api.create_sale(buyer, lines=[build_line(f"货品{price}", "1", price) for price in range(1, 13)])
    api.create_sale(buyer, lines=[build_line("车厘子", "1", 28_000)], createdAt=get_past_instant(1))

    products = get_summary(api)["topProducts"]

    assert [product["amount"] for product in products] == [12, 11, 10, 9, 8, 7, 6, 5, 4, 3]


@pytest.mark.parametrize(
    ("age_days", "expected_min_days"),
    [(0, 0), (7, 0), (8, 8), (30, 8), (31, 31), (60, 31), (61, 61)],
)
def test_outstanding_amount_is_in_the_bucket_of_its_age(api, buyer, age_days, expected_min_days):
    api.create_sale(buyer, total=10_000, paidNow=4_000, createdAt=get_past_instant(age_days))

    buckets = get_summary(api)["debtByAge"]

    amounts = {bucket["minDays"]: bucket["amount"] for bucket in buckets if bucket["amount"]}
    assert amounts == {expected_min_days: 6_000}


def test_debt_is_current_whatever_the_date(api):
    buyer = api.create_buyer(openingDebt=5_000)
    api.create_sale(buyer, total=300)

    assert get_summary(api, date="2020-01-01")["debtTotal"] == 5_300


def test_earliest_date_has_a_full_chart(api):
    assert len(get_summary(api, date="1900-01-01")["dailySales"]) == 30


@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31", "today"])
def test_invalid_date_is_refused(api, date):
    assert get_refusal(api.get("/reports/daily-summary", date=date)) == (422, "validation_failed")
