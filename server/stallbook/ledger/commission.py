"""The stall's commission on a truckload."""

BASIS_POINTS_PER_UNIT = 10_000


def calculate_commission(base_amount: int, basis_points: int) -> int:
    """Return the commission as a settlement amount (<= 0), its magnitude rounded half-up."""
    return -((base_amount * basis_points + BASIS_POINTS_PER_UNIT // 2) // BASIS_POINTS_PER_UNIT)
