from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from stallbook.buyers.creation import insert_buyers
from stallbook.buyers.schemas import BuyerCreate
from stallbook.errors import DuplicateBuyerNameError
from stallbook.events import EventType
from stallbook.ledger.trading_days import CHINA_TIME_ZONE
from stallbook.transactions import Caller, write_business
from tests.api_client import build_replaced_record, build_sale_body, generate_id, get_refusal
from tests.reports.report_client import set_day_start_hour
from tests.statement_log import capture_statements


def list_records(api):
    return api.get_ledger_state()["records"]


def insert_buyers_with_balances(api, names):
    caller = Caller(api.http_client.app.state.engine, UUID(api.business_id), UUID(api.user_id))
    requests = [
        BuyerCreate(client_id=uuid4(), name=name, opening_debt=100, opening_deposit=50)
        for name in names
    ]

    async def run_write():
        async with write_business(caller, EventType.BUYER_UPDATED) as write:
            await insert_buyers(write, requests)

    api.http_client.portal.call(run_write)


def test_opening_balances_become_buyer_balances(api):
    buyer = api.create_buyer(openingDebt=120_050, openingDeposit=30_000)

    assert api.get_balances(buyer) == {"debt": 120_050, "deposit": 30_000}


def test_opening_balances_are_numbered_records(api):
    api.create_buyer(openingDebt=120_050, openingDeposit=30_000)

    debt, deposit = list_records(api)

    assert (debt["receiptNo"], debt["isOpening"], debt["outstanding"]) == (1, True, 120_050)
    assert (deposit["receiptNo"], deposit["isOpening"], deposit["method"]) == (2, True, None)


def test_opening_record_has_audit_trail(api):
    api.create_buyer(openingDebt=100)
    [debt] = list_records(api)

    [event] = api.get_record(debt)["auditTrail"]

    assert (event["action"], event["userId"]) == ("created", api.user_id)


def test_opening_debt_is_dated_at_start_of_trading_day(api):
    api.patch(f"/businesses/{api.business_id}", {"dayStartHour": 2})

    api.create_buyer(openingDebt=100, openingDebtOn="2025-03-01")

    assert list_records(api)[0]["createdAt"] == "2025-02-28T18:00:00Z"


@pytest.mark.parametrize("hour", [0, 4, 23])
def test_opening_debt_keeps_its_date_when_day_start_hour_changes(api, hour):
    set_day_start_hour(api, 2)
    buyer = api.create_buyer(openingDebt=100, openingDebtOn="2025-03-01")

    set_day_start_hour(api, hour)

    [debt] = api.get_changes(since=buyer["version"])["records"]
    assert datetime.fromisoformat(debt["createdAt"]) == datetime(
        2025, 3, 1, hour, tzinfo=CHINA_TIME_ZONE
    )


def test_day_start_hour_change_moves_no_opening_debt_to_the_future(create_member_api, time_machine):
    time_machine.move_to(datetime(2025, 3, 1, 3, tzinfo=CHINA_TIME_ZONE))
    api = create_member_api()
    api.create_buyer(openingDebt=100)

    set_day_start_hour(api, 4)

    [debt] = list_records(api)
    assert datetime.fromisoformat(debt["createdAt"]) == datetime(
        2025, 2, 28, 4, tzinfo=CHINA_TIME_ZONE
    )


@pytest.mark.parametrize("opening_date", ["0001-01-01", "9999-12-31"])
def test_extreme_opening_date_gives_readable_past_time(api, opening_date):
    api.create_buyer(openingDebt=100, openingDebtOn=opening_date)

    assert datetime.fromisoformat(list_records(api)[0]["createdAt"]) <= datetime.now(UTC)


def test_opening_debt_is_not_a_last_sale(api):
    buyer = api.create_buyer(openingDebt=100)

    api.void_record(api.create_sale(buyer))

    assert buyer["lastSaleAt"] is None
    assert api.get_buyer(buyer)["lastSaleAt"] is None


def test_opening_debt_is_repaid_first(api):
    buyer = api.create_buyer(openingDebt=5_000)
    api.create_sale(buyer, total=8_000)

    api.create_repayment(buyer, received=6_000)

    debt, sale, _ = list_records(api)
    assert (debt["outstanding"], sale["outstanding"]) == (0, 7_000)


def test_voiding_opening_records_clears_balances(api):
    buyer = api.create_buyer(openingDebt=5_000, openingDeposit=3_000)

    for record in list_records(api):
        api.void_record(record)

    assert api.get_balances(buyer) == {"debt": 0, "deposit": 0}


def test_edited_opening_debt_stays_opening_record(api):
    buyer = api.create_buyer(openingDebt=5_000)
    [debt] = list_records(api)

    replacement = api.create_sale(buyer, total=6_000, replacedRecord=build_replaced_record(debt))

    assert replacement["isOpening"] is True
    assert api.get_buyer(buyer)["lastSaleAt"] is None


def test_edited_opening_deposit_stays_without_method(api):
    buyer = api.create_buyer(openingDeposit=5_000)
    [deposit] = list_records(api)

    replacement = api.create_deposit(buyer, replacedRecord=build_replaced_record(deposit))

    assert (replacement["isOpening"], replacement["method"]) == (True, None)


def test_edit_cannot_add_payment_to_opening_debt(api):
    buyer = api.create_buyer(openingDebt=5_000)
    [debt] = list_records(api)
    body = build_sale_body(buyer, paidNow=100, replacedRecord=build_replaced_record(debt))

    assert get_refusal(api.post("/sales", body)) == (422, "validation_failed")


@pytest.mark.parametrize("field", ["openingDebt", "openingDeposit"])
def test_clerk_cannot_enter_opening_balance(clerk_api, field):
    response = clerk_api.post("/buyers", {"clientId": generate_id(), "name": "老王", field: 100})

    assert get_refusal(response) == (403, "owner_required")


def test_statement_count_is_independent_of_buyer_count(api):
    with capture_statements(api) as statements_for_one:
        insert_buyers_with_balances(api, ["老王"])
    with capture_statements(api) as statements_for_many:
        insert_buyers_with_balances(api, [f"客户{index}" for index in range(300)])

    assert len(statements_for_many) == len(statements_for_one)
    assert len(list_records(api)) == 602


def test_duplicate_name_within_bulk_insert_is_refused(api):
    with pytest.raises(DuplicateBuyerNameError):
        insert_buyers_with_balances(api, ["Corner Shop", "corner shop"])
