"""Builders of random write requests. Each is well-formed, but the ledger's state may refuse it.

A builder returns None when the state has no row for it to act on.
"""

from dataclasses import dataclass

from tests.api_client import (
    build_credit_note_body,
    build_deposit_body,
    build_repayment_body,
    build_replaced_record,
    build_sale_body,
    build_truckload_body,
    generate_id,
)
from tests.ledger.invariants import CASH_OR_TRANSFER, select_records

TRADING_DATES = ["2025-03-01", "2025-03-02"]
ALL_METHODS = (*CASH_OR_TRANSFER, "deposit")


@dataclass(frozen=True)
class WriteRequest:
    path: str
    body: dict | None
    method: str = "POST"


def choose_amount(random, boundary):
    """Choose a positive amount, often at or just above `boundary`."""
    return max(1, random.choice([boundary, boundary + 1, random.randint(0, boundary)]))


def choose_time(random):
    return f"{random.choice(TRADING_DATES)}T{random.choice(['00:00', '04:30', '23:59'])}:00+08:00"


def choose_truckload_id(random, state):
    return random.choice([None, *(truckload["id"] for truckload in state["truckloads"])])


def build_buyer_request(random, state):
    body = {
        "clientId": generate_id(),
        "name": f"客户{len(state['buyers'])}",
        "openingDebt": random.choice([0, random.randint(1, 20_000)]),
        "openingDeposit": random.choice([0, random.randint(1, 20_000)]),
        "openingDebtOn": random.choice(TRADING_DATES),
    }
    return WriteRequest("/buyers", body)


def build_sale_request(random, state):
    buyer = random.choice([None, *state["buyers"], *state["buyers"]])
    total = random.randint(1, 20_000)
    paid_now = random.choice([0, 0, random.randint(0, total)]) if buyer else total
    deposit_used = (
        random.choice([0, choose_amount(random, buyer["depositBalance"])]) if buyer else 0
    )
    body = build_sale_body(
        buyer,
        total=total,
        paidNow=paid_now,
        paymentMethod=random.choice(CASH_OR_TRANSFER),
        depositUsed=min(deposit_used, total - paid_now),
        truckloadId=choose_truckload_id(random, state),
        createdAt=choose_time(random),
    )
    return WriteRequest("/sales", body)


def build_repayment_request(random, state):
    buyer = random.choice(state["buyers"])
    body = build_repayment_body(
        buyer,
        received=choose_amount(random, max(0, buyer["debtBalance"] + random.randint(-1_500, 500))),
        method=random.choice(ALL_METHODS),
        maxWriteOff=random.choice([0, 560, 1_000]),
        createdAt=choose_time(random),
    )
    return WriteRequest("/repayments", body)


def build_deposit_request(random, state):
    body = build_deposit_body(
        random.choice(state["buyers"]),
        amount=random.randint(1, 20_000),
        method=random.choice(CASH_OR_TRANSFER),
        createdAt=choose_time(random),
    )
    return WriteRequest("/deposits", body)


def build_refund_request(random, state):
    buyer = random.choice(state["buyers"])
    body = build_deposit_body(
        buyer,
        amount=choose_amount(random, buyer["depositBalance"]),
        method=random.choice(CASH_OR_TRANSFER),
        createdAt=choose_time(random),
    )
    return WriteRequest("/deposit-refunds", body)


def build_credit_note_request(random, state):
    if not (sales := select_records(state, "sale")):
        return None
    sale = random.choice(sales)
    body = build_credit_note_body(
        sale,
        amount=choose_amount(random, random.choice([sale["outstanding"], sale["total"] // 2])),
        method=random.choice(ALL_METHODS if sale["buyerId"] else CASH_OR_TRANSFER),
        deductFromTruckload=sale["truckloadId"] is not None and random.choice([True, False]),
        createdAt=choose_time(random),
    )
    return WriteRequest("/credit-notes", body)


def build_void_request(random, state):
    if not state["records"]:
        return None
    record = random.choice(state["records"])
    return WriteRequest(f"/records/{record['id']}/void", {"reason": "开错了"})


def build_edit_request(random, state):
    builders = {
        "sale": build_sale_request,
        "repayment": build_repayment_request,
        "deposit": build_deposit_request,
    }
    if not (records := [record for record in state["records"] if record["type"] in builders]):
        return None
    record = random.choice(records)
    request = builders[record["type"]](random, state)
    body = request.body
    if record["type"] == "sale" and record["isOpening"]:
        body = build_sale_body(random.choice(state["buyers"]), total=body["total"])
    return WriteRequest(request.path, body | {"replacedRecord": build_replaced_record(record)})


def build_move_request(random, state):
    if not (sales := select_records(state, "sale", isOpening=False)):
        return None
    body = {"truckloadId": choose_truckload_id(random, state)}
    return WriteRequest(f"/records/{random.choice(sales)['id']}", body, "PATCH")


def build_truckload_request(random, _state):
    body = build_truckload_body(commissionBasisPoints=random.choice([None, 333, 600]))
    return WriteRequest("/truckloads", body)


def build_line_request(random, state):
    truckload = random.choice(state["truckloads"])
    amount = random.choice([-1, 1]) * random.randint(1, 20_000)
    body = {"clientId": generate_id(), "label": "adjustment", "amount": amount}
    return WriteRequest(f"/truckloads/{truckload['id']}/settlement-lines", body)


def build_status_request(random, state):
    truckload = random.choice(state["truckloads"])
    if truckload["status"] == "settled":
        return WriteRequest(f"/truckloads/{truckload['id']}/reopen", None)
    body = {"expectedNetAmount": truckload["netAmount"]}
    return WriteRequest(f"/truckloads/{truckload['id']}/settle", body)


BUILDER_WEIGHTS = {
    build_sale_request: 12,
    build_void_request: 9,
    build_repayment_request: 7,
    build_credit_note_request: 7,
    build_edit_request: 7,
    build_deposit_request: 4,
    build_refund_request: 3,
    build_move_request: 3,
    build_status_request: 3,
    build_line_request: 2,
    build_buyer_request: 2,
    build_truckload_request: 1,
}


def build_random_request(random, state):
    [builder] = random.choices(list(BUILDER_WEIGHTS), BUILDER_WEIGHTS.values())
    return builder(random, state) or build_sale_request(random, state)
