import pytest

from stallbook.reports import statements
from tests.api_client import get_refusal, parse_success
from tests.reports.report_client import (
    build_date_range,
    get_cells_by_header,
    get_column_values,
    load_worksheet,
    set_day_start_hour,
)

FEBRUARY = build_date_range("2025-02-01", "2025-02-28")


def get_statement(api, buyer, **parameters):
    return parse_success(api.get(f"/buyers/{buyer['id']}/statement", **parameters))


def get_movement_values(statement, field_name):
    return [movement[field_name] for movement in statement["movements"]]


@pytest.fixture
def monthly_buyer(api, buyer):
    """A buyer with sales in January, February and March, and a repayment in February."""
    api.create_sale(buyer, total=10_000, createdAt="2025-01-20T05:00:00+08:00")
    api.create_sale(buyer, total=8_000, createdAt="2025-02-03T05:00:00+08:00")
    api.create_repayment(buyer, received=12_000, createdAt="2025-02-10T05:00:00+08:00")
    api.create_sale(buyer, total=500, createdAt="2025-03-01T02:00:00+08:00")
    return buyer


@pytest.fixture
def buyer_with_every_record_type(api):
    buyer = api.create_buyer(openingDebt=5_000, openingDeposit=1_000, openingDebtOn="2025-01-01")
    sale = api.create_sale(buyer, total=10_060, paidNow=2_000, depositUsed=1_000)
    api.create_deposit(buyer, amount=20_000)
    api.create_repayment(buyer, received=12_000, method="deposit", maxWriteOff=60)
    api.create_credit_note(sale, amount=700)
    api.create_deposit_refund(buyer, amount=8_000)
    api.create_sale(buyer, total=300)
    return buyer


def test_opening_debt_is_the_debt_before_the_range(api, monthly_buyer):
    assert get_statement(api, monthly_buyer, **FEBRUARY)["openingDebt"] == 10_000


def test_running_debt_continues_from_the_opening_debt(api, monthly_buyer):
    statement = get_statement(api, monthly_buyer, **FEBRUARY)

    assert get_movement_values(statement, "runningDebt") == [18_000, 6_000]


def test_closing_debt_excludes_later_records(clerk_api, monthly_buyer):
    assert get_statement(clerk_api, monthly_buyer, **FEBRUARY)["closingDebt"] == 6_000


def test_range_follows_the_day_start_hour(api, monthly_buyer):
    set_day_start_hour(api, 3)

    assert get_statement(api, monthly_buyer, **FEBRUARY)["closingDebt"] == 6_500


def test_range_without_records_closes_at_its_opening_balances(api, buyer):
    api.create_sale(buyer, total=900, createdAt="2025-01-20T05:00:00+08:00")
    api.create_deposit(buyer, amount=400, createdAt="2025-01-21T05:00:00+08:00")
    api.create_deposit(buyer, amount=50_000)

    statement = get_statement(api, buyer, **FEBRUARY)

    assert statement["openingDebt"] == statement["closingDebt"] == 900
    assert statement["openingDeposit"] == statement["closingDeposit"] == 400


def test_each_record_type_has_its_debt_change(api, buyer_with_every_record_type):
    statement = get_statement(api, buyer_with_every_record_type)

    assert get_movement_values(statement, "debtChange") == [5_000, 0, 7_060, 0, -12_060, 0, 0, 300]


def test_each_record_type_has_its_deposit_change(api, buyer_with_every_record_type):
    statement = get_statement(api, buyer_with_every_record_type)

    expected = [0, 1_000, -1_000, 20_000, -12_000, 700, -8_000, 0]
    assert get_movement_values(statement, "depositChange") == expected


def test_whole_history_runs_from_zero_to_the_current_balances(api, buyer_with_every_record_type):
    statement = get_statement(api, buyer_with_every_record_type)

    closing_balances = {"debt": statement["closingDebt"], "deposit": statement["closingDeposit"]}
    assert (statement["openingDebt"], statement["openingDeposit"]) == (0, 0)
    assert closing_balances == api.get_balances(buyer_with_every_record_type)


def test_void_record_is_in_no_running_balance(api, buyer):
    void_sale = api.create_sale(buyer, total=10_000)
    api.create_sale(buyer, total=300)
    api.void_record(void_sale)

    assert get_movement_values(get_statement(api, buyer), "runningDebt") == [300]


def test_late_offline_sale_precedes_a_repayment_that_synced_first(api, monthly_buyer):
    api.create_sale(monthly_buyer, total=1_000, createdAt="2025-02-05T05:00:00+08:00")

    statement = get_statement(api, monthly_buyer, **FEBRUARY)

    assert get_movement_values(statement, "runningDebt") == [18_000, 19_000, 7_000]


def test_late_offline_sale_before_the_range_raises_the_opening_debt(api, monthly_buyer):
    api.create_sale(monthly_buyer, total=1_000, createdAt="2025-01-31T05:00:00+08:00")

    assert get_statement(api, monthly_buyer, **FEBRUARY)["openingDebt"] == 11_000


def test_repayment_that_precedes_the_sale_it_covers_gives_a_negative_running_debt(api, buyer):
    api.create_sale(buyer, total=5_000, createdAt="2025-02-03T06:00:00+08:00")
    api.create_repayment(buyer, received=5_000, createdAt="2025-02-03T05:00:00+08:00")

    assert get_movement_values(get_statement(api, buyer), "runningDebt") == [-5_000, 0]


def test_edited_sale_keeps_its_position(api, buyer):
    sale = api.create_sale(buyer, total=10_000)
    api.create_sale(buyer, total=300)
    api.create_sale(buyer, total=8_000, replacedRecord={"id": sale["id"], "reason": "称错了"})

    assert get_movement_values(get_statement(api, buyer), "runningDebt") == [8_000, 8_300]


@pytest.mark.parametrize("path", ["statement", "statement/export"])
def test_statement_over_the_movement_limit_is_refused(api, monthly_buyer, monkeypatch, path):
    monkeypatch.setattr(statements, "MAX_MOVEMENT_COUNT", 3)

    response = api.get(f"/buyers/{monthly_buyer['id']}/{path}")

    assert get_refusal(response) == (422, "export_too_large")
    assert response.json()["details"] == {"maxRowCount": 3}


@pytest.mark.parametrize("path", ["statement", "statement/export"])
def test_buyer_of_another_business_is_not_found(other_business_api, buyer, path):
    response = other_business_api.get(f"/buyers/{buyer['id']}/{path}")

    assert get_refusal(response) == (404, "not_found")


def test_export_runs_from_the_opening_to_the_closing_debt(api, monthly_buyer):
    response = api.get(f"/buyers/{monthly_buyer['id']}/statement/export", language="zh", **FEBRUARY)

    rows = get_cells_by_header(load_worksheet(response), header_row_number=3)

    assert get_column_values(rows, "欠款") == [100, 180, 60, 60]


def test_export_names_each_record_type(api, buyer_with_every_record_type):
    path = f"/buyers/{buyer_with_every_record_type['id']}/statement/export"

    rows = get_cells_by_header(load_worksheet(api.get(path, language="en")), header_row_number=3)

    assert get_column_values(rows, "Type") == [
        "Opening balance",
        "Opening debt",
        "Opening deposit",
        "Sale",
        "Deposit",
        "Repayment",
        "Return or allowance",
        "Deposit refund",
        "Sale",
        "Closing balance",
    ]
