import pytest

from stallbook.ledger.allocation import SaleAllocation, allocate_repayment
from stallbook.ledger.commission import calculate_commission
from stallbook.ledger.quantities import calculate_net_weight, format_quantity, parse_quantity
from stallbook.ledger.sales import calculate_line_amount, get_sale_status
from tests.shared_cases import parametrize_cases


@parametrize_cases("arithmetic.json", "lineAmounts")
def test_line_amounts(case):
    amounts = [
        calculate_line_amount(parse_quantity(line["qty"]), line["unitPrice"])
        for line in case["lines"]
    ]

    assert sum(amounts) == case["expectedTotal"]


@parametrize_cases("arithmetic.json", "saleStatuses")
def test_sale_status(case):
    assert get_sale_status(case["total"], case["outstanding"]) == case["expectedStatus"]


@parametrize_cases("arithmetic.json", "netWeights")
def test_net_weight(case):
    weighing = case["weighing"]

    net_weight = calculate_net_weight(
        weighing["grossWeights"], weighing["packageCount"], weighing["tarePerPackage"]
    )

    assert format_quantity(net_weight) == case["expectedQty"]


@parametrize_cases("arithmetic.json", "commissions")
def test_commission(case):
    assert calculate_commission(case["baseAmount"], case["basisPoints"]) == case["expectedAmount"]


@parametrize_cases("repayments.json", "allocations")
def test_repayment_allocation(case):
    expected = case["expected"]

    result = allocate_repayment(case["outstandingAmounts"], case["received"], case["maxWriteOff"])

    assert result.allocations == [
        SaleAllocation(item["amount"], item["writeOff"]) for item in expected["allocations"]
    ]
    assert result.write_off == expected["writeOff"]
    assert result.excess_amount == expected["excessAmount"]


@pytest.mark.parametrize(
    ("thousandths", "expected_text"), [(0, "0"), (1, "0.001"), (100_000, "100"), (-1_500, "-1.5")]
)
def test_quantity_is_formatted_without_trailing_decimal_zeros(thousandths, expected_text):
    assert format_quantity(thousandths) == expected_text
