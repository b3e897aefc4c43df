from uuid import UUID

import pytest
from sqlalchemy import update

from stallbook.jobs.reconcile import find_differences, reconcile_balances
from stallbook.models import buyers, records, truckloads


@pytest.fixture
def list_differences(api, run_with_engine):
    def list_for_business():
        differences = run_with_engine(find_differences, UUID(api.business_id))
        return [(item.invariant, item.stored, item.expected) for item in differences]

    return list_for_business


@pytest.fixture
def corrupt_row(sync_engine):
    def update_row(table, row, **values):
        with sync_engine.begin() as connection:
            connection.execute(update(table).where(table.c.id == UUID(row["id"])).values(values))

    return update_row


def test_ledger_with_every_record_type_has_no_difference(api, list_differences):
    buyer = api.create_buyer(openingDebt=3_000, openingDeposit=9_000)
    truckload_id = api.create_truckload()["id"]
    sale = api.create_sale(buyer, paidNow=2_000, depositUsed=1_000, truckloadId=truckload_id)
    api.create_sale(None, paidNow=10_000, truckloadId=truckload_id)
    api.void_record(api.create_sale(buyer, truckloadId=truckload_id))
    api.create_credit_note(sale, amount=500, deductFromTruckload=True)
    api.create_repayment(buyer, received=1_000, method="deposit")
    api.create_repayment(buyer, received=8_000, maxWriteOff=500)
    api.create_repayment(buyer, received=700)
    api.create_credit_note(sale, amount=300, method="deposit")
    api.create_credit_note(sale, amount=200, method="cash")
    api.create_deposit(buyer)
    api.create_deposit_refund(buyer, amount=400)

    assert list_differences() == []


def test_wrong_debt_balance_is_found(api, buyer, corrupt_row, list_differences):
    api.create_sale(buyer, total=100)

    corrupt_row(buyers, buyer, debt_balance=99)

    assert list_differences() == [("buyer_debt", 99, 100), ("buyer_outstanding", 99, 100)]


def test_wrong_outstanding_amount_is_found(api, buyer, corrupt_row, list_differences):
    corrupt_row(records, api.create_sale(buyer, total=100), outstanding=40)

    assert list_differences() == [("buyer_outstanding", 100, 40)]


def test_deposit_balance_without_a_record_is_found(buyer, corrupt_row, list_differences):
    corrupt_row(buyers, buyer, deposit_balance=1)

    assert list_differences() == [("buyer_deposit", 1, 0)]


def test_wrong_truckload_totals_are_found(api, buyer, corrupt_row, list_differences):
    truckload = api.create_truckload()
    api.create_sale(buyer, total=100, truckloadId=truckload["id"])

    corrupt_row(truckloads, truckload, sales_total=7, sale_count=2)

    assert list_differences() == [("truckload_sales_total", 7, 100), ("truckload_sale_count", 2, 1)]


def test_job_logs_the_row_that_differs(buyer, corrupt_row, run_with_engine, caplog):
    corrupt_row(buyers, buyer, deposit_balance=1)

    run_with_engine(reconcile_balances)

    assert buyer["id"] in caplog.text
