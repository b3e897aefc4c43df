"""Checks that statements, daily summaries and report tabs describe the same ledger."""

from tests.api_client import parse_success


def assert_statement_matches_buyer(api, buyer):
    statement = parse_success(api.get(f"/buyers/{buyer['id']}/statement"))

    assert (statement["openingDebt"], statement["openingDeposit"]) == (0, 0)
    assert statement["closingDebt"] == buyer["debtBalance"]
    assert statement["closingDeposit"] == buyer["depositBalance"]


def assert_daily_summary_matches_reports(api, date):
    summary = parse_success(api.get("/reports/daily-summary", date=date))
    sales, repayments, deposits, corrections = (
        get_report_totals(api, tab, {"from": date, "to": date})
        for tab in ("sales", "repayments", "deposits", "corrections")
    )

    totals = summary["totals"]
    assert totals["salesTotal"] == sales["total"]
    assert totals["depositUsed"] == sales["depositUsed"]
    assert totals["repaymentTotal"] == repayments["received"]
    assert totals["writeOff"] == repayments["writeOff"]
    assert totals["depositTotal"] == deposits["total"]
    assert totals["creditNoteTotal"] == corrections["creditedAmount"]
    assert totals["depositRefundTotal"] == corrections["depositRefundAmount"]
    for method in ("cash", "transfer"):
        field = f"{method}Amount"
        assert totals["collected"][method] == sales[field] + repayments[field] + deposits[field]
        assert totals["paidOut"][method] == corrections[field]
    assert summary["debtTotal"] == get_report_totals(api, "unpaid", {})["outstanding"]


def get_report_totals(api, tab, params):
    return parse_success(api.get(f"/reports/{tab}", **params))["totals"]
