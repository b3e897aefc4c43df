"""Allocation of a repayment to a buyer's open sales."""

from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class SaleAllocation:
    amount: int
    write_off: int


@dataclass(frozen=True)
class AllocationResult:
    """`allocations[index]` applies to the sale at `index`; uncovered sales have no entry."""

    allocations: list[SaleAllocation]
    write_off: int
    excess_amount: int


def allocate_repayment(
    outstanding_amounts: Sequence[int], received: int, max_write_off: int
) -> AllocationResult:
    """Apply `received`, then the write-off, to `outstanding_amounts`, which are oldest first."""
    debt = sum(outstanding_amounts)
    total_write_off = min(max_write_off, max(0, debt - received))

    allocations = []
    remaining_amount = received
    remaining_write_off = total_write_off
    for outstanding in outstanding_amounts:
        if remaining_amount == 0 and remaining_write_off == 0:
            break
        amount = min(remaining_amount, outstanding)
        write_off = min(remaining_write_off, outstanding - amount)
        allocations.append(SaleAllocation(amount, write_off))
        remaining_amount -= amount
        remaining_write_off -= write_off
    return AllocationResult(allocations, total_write_off, excess_amount=remaining_amount)
