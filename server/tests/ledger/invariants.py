"""The invariants of docs/ledger-rules.md, checked on the result of `get_ledger_state`.

The sums are calculated here from API fields alone, independently of `stallbook.ledger`.
"""

from decimal import ROUND_HALF_UP, Decimal

CASH_OR_TRANSFER = ("cash", "transfer")


def select_records(state, record_type, **fields):
    """Select the non-void records of `record_type` that have the given field values."""
    expected_fields = {"type": record_type, "voided": False, **fields}
    return [
        record
        for record in state["records"]
        if all(record.get(name) == value for name, value in expected_fields.items())
    ]


def sum_field(rows, field, methods=None):
    return sum(row[field] for row in rows if methods is None or row["method"] in methods)


def assert_buyer_balances(state, buyer):
    sales = select_records(state, "sale", buyerId=buyer["id"])
    repayments = select_records(state, "repayment", buyerId=buyer["id"])
    deposits = select_records(state, "deposit", buyerId=buyer["id"])
    credit_notes = select_records(state, "credit_note", buyerId=buyer["id"])
    refunds = select_records(state, "deposit_refund", buyerId=buyer["id"])

    assert buyer["debtBalance"] == sum_field(sales, "outstanding") >= 0
    assert buyer["depositBalance"] >= 0
    assert buyer["depositBalance"] == (
        sum_field(deposits, "amount")
        + sum_field(repayments, "excessAmount")
        + sum_field(credit_notes, "excessAmount", ["deposit"])
        - sum_field(sales, "depositUsed")
        - sum_field(repayments, "received", ["deposit"])
        - sum_field(refunds, "amount")
    )
    charged_amount = (
        sum_field(sales, "total")
        - sum_field(repayments, "writeOff")
        - sum_field(credit_notes, "amount")
    )
    collected_amount = (
        sum_field(sales, "paidNow")
        + sum_field(repayments, "received", CASH_OR_TRANSFER)
        + sum_field(deposits, "amount")
    )
    credit_paid_out = sum_field(credit_notes, "excessAmount", CASH_OR_TRANSFER)
    assert buyer["debtBalance"] - buyer["depositBalance"] == (
        charged_amount - collected_amount + credit_paid_out + sum_field(refunds, "amount")
    )


def assert_sale_amounts(state, sale):
    credit_notes = select_records(state, "credit_note", saleId=sale["id"])
    allocations = [
        allocation
        for repayment in select_records(state, "repayment")
        for allocation in repayment["allocations"]
        if allocation["saleId"] == sale["id"]
    ]

    assert sale["writeOff"] == sum_field(allocations, "writeOff")
    assert sale["creditedAmount"] == sum_field(credit_notes, "amount")
    assert sale["writeOff"] + sale["creditedAmount"] <= sale["total"]
    assert sale["outstanding"] == (
        sale["total"]
        - sale["paidNow"]
        - sale["depositUsed"]
        - sum_field(allocations, "amount")
        - sale["writeOff"]
        - (sale["creditedAmount"] - sum_field(credit_notes, "excessAmount"))
    )


def assert_repayment_amounts(repayment):
    allocations = repayment["allocations"]

    assert repayment["received"] == sum_field(allocations, "amount") + repayment["excessAmount"]
    assert repayment["writeOff"] == sum_field(allocations, "writeOff") <= 1_000


def assert_truckload_amounts(state, truckload):
    sales = select_records(state, "sale", truckloadId=truckload["id"])
    credit_notes = select_records(state, "credit_note", truckloadId=truckload["id"])
    entered_lines = [line for line in truckload["lines"] if line["creditNoteId"] is None]
    base_amount = sum_field(sales, "total") - sum_field(credit_notes, "amount")
    commission = Decimal(base_amount) * (truckload["commissionBasisPoints"] or 0) / 10_000

    assert truckload["saleCount"] == len(sales)
    assert truckload["netAmount"] == (
        base_amount + sum_field(entered_lines, "amount") - commission.quantize(1, ROUND_HALF_UP)
    )


def assert_receipt_numbers(state):
    receipt_nos = sorted(record["receiptNo"] for record in state["records"])

    assert receipt_nos == list(range(1, state["business"]["nextReceiptNo"]))


def assert_ledger_invariants(state):
    for buyer in state["buyers"]:
        assert_buyer_balances(state, buyer)
    for sale in select_records(state, "sale"):
        assert_sale_amounts(state, sale)
    for repayment in select_records(state, "repayment"):
        assert_repayment_amounts(repayment)
    for truckload in state["truckloads"]:
        assert_truckload_amounts(state, truckload)
    assert_receipt_numbers(state)
