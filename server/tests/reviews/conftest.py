from dataclasses import dataclass

import pytest

from tests.api_client import (
    build_deposit_body,
    build_repayment_body,
    build_sale_body,
    build_truckload_body,
    generate_id,
)


@dataclass(frozen=True)
class QueueEntry:
    entry_type: str
    path: str
    body: dict


@pytest.fixture(params=["sale", "repayment", "deposit", "buyer", "truckload", "settlement_line"])
def entry(request, api, buyer):
    """Return a valid create request of each type that a device can queue."""
    truckload_id = api.create_truckload()["id"]
    line = {"clientId": generate_id(), "truckloadId": truckload_id, "label": "loss", "amount": -1}
    paths_and_bodies = {
        "sale": ("/sales", build_sale_body(buyer)),
        "repayment": ("/repayments", build_repayment_body(buyer)),
        "deposit": ("/deposits", build_deposit_body(buyer)),
        "buyer": ("/buyers", {"clientId": generate_id(), "name": "惠民超市"}),
        "truckload": ("/truckloads", build_truckload_body()),
        "settlement_line": (f"/truckloads/{truckload_id}/settlement-lines", line),
    }
    return QueueEntry(request.param, *paths_and_bodies[request.param])
