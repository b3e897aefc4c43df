import asyncio
from datetime import datetime
from random import Random

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.demo import scenarios, seed
from stallbook.jobs.reconcile import find_differences
from stallbook.ledger.enums import RecordType, SaleStatus
from stallbook.ledger.trading_days import CHINA_TIME_ZONE
from stallbook.spreadsheets.languages import Language
from tests.api_client import ApiClient, parse_success
from tests.servers import create_temporary_database

BUSINESS_ID = seed.BUSINESS_IDS[Language.ZH]


async def interrupt_seed(_demo):
    raise InterruptedError


def sign_in(client, contact):
    client.post("/auth/request-code", json={"contact": contact})
    session = parse_success(client.post("/auth/verify", json=client.get("/dev/latest-code").json()))
    return ApiClient(client, session["accessToken"], session["user"]["id"], BUSINESS_ID)


@pytest.fixture(scope="module")
def demo_client():
    with create_temporary_database() as database_url:
        asyncio.run(seed.seed_demo_data(database_url))
        with TestClient(create_dev_app(database_url)) as client:
            yield client


@pytest.fixture(scope="module")
def ledger(demo_client):
    return sign_in(demo_client, "owner@example.com").get_ledger_state()


@pytest.fixture(scope="module")
def sales(ledger):
    return [row for row in ledger["records"] if row["type"] == "sale" and not row["isOpening"]]


@pytest.mark.parametrize("role", ["owner", "clerk"])
def test_each_login_belongs_to_both_businesses(demo_client, role):
    businesses = parse_success(sign_in(demo_client, f"{role}@example.com").get("/businesses"))

    assert [(business["name"], business["role"]) for business in businesses] == [
        ("陈记果蔬批发", role),
        ("Chen's Produce Wholesale", role),
    ]


def test_every_record_type_is_present(ledger):
    assert {record["type"] for record in ledger["records"]} == set(RecordType)


def test_every_sale_status_is_present(sales):
    assert {sale["status"] for sale in sales} == set(SaleStatus)


def test_each_of_45_days_has_sales(sales):
    instants = [datetime.fromisoformat(sale["createdAt"]) for sale in sales]

    assert len({instant.astimezone(CHINA_TIME_ZONE).date() for instant in instants}) == 45


def test_one_buyer_owes_305_60_on_two_sales(ledger, sales):
    buyer = next(buyer for buyer in ledger["buyers"] if buyer["name"] == "城东老王")

    outstanding = [sale["outstanding"] for sale in sales if sale["buyerId"] == buyer["id"]]

    assert outstanding == [20_000, 10_560]


def test_one_open_truckload_has_a_negative_net_amount(ledger):
    assert [row["status"] for row in ledger["truckloads"] if row["netAmount"] < 0] == ["open"]


def test_one_review_item_is_pending(ledger):
    assert [item["status"] for item in ledger["reviewItems"]] == ["pending"]


def test_balances_agree_with_the_records(demo_client):
    engine = demo_client.app.state.engine

    assert demo_client.portal.call(find_differences, engine, BUSINESS_ID) == []


def test_second_seed_changes_nothing(demo_client, ledger):
    asyncio.run(seed.seed_demo_data(demo_client.app.state.settings.database_url))

    assert sign_in(demo_client, "owner@example.com").get_ledger_state() == ledger


def test_interrupted_seed_is_replaced(empty_database_url, monkeypatch):
    monkeypatch.setattr(seed, "DAY_COUNT", 2)
    with monkeypatch.context() as patch:
        patch.setattr(scenarios, "create_pending_review_item", interrupt_seed)
        with pytest.raises(InterruptedError):
            asyncio.run(seed.seed_demo_data(empty_database_url))

    asyncio.run(seed.seed_demo_data(empty_database_url))

    with TestClient(create_dev_app(empty_database_url)) as client:
        snapshot = sign_in(client, "owner@example.com").get_snapshot()
    assert (len(snapshot["buyers"]), len(snapshot["reviewItems"])) == (25, 1)


def test_seed_just_after_midnight_puts_sales_in_the_past_of_that_day():
    now = datetime(2027, 1, 8, 0, 10, tzinfo=CHINA_TIME_ZONE)

    times = seed.choose_trading_times(Random(1), now.date(), now, 20)

    assert now.replace(minute=0) <= times[0] <= times[-1] <= now
