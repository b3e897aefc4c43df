"""Quantities are decimal strings in the API and integer thousandths in calculations."""

from collections.abc import Iterable

THOUSANDTHS_PER_UNIT = 1000


def parse_quantity(text: str) -> int:
    """Convert an unsigned decimal string with at most three decimals to thousandths."""
    whole, _, fraction = text.partition(".")
    return int(whole) * THOUSANDTHS_PER_UNIT + int(fraction.ljust(3, "0"))


def format_quantity(thousandths: int) -> str:
    sign = "-" if thousandths < 0 else ""
    whole, fraction = divmod(abs(thousandths), THOUSANDTHS_PER_UNIT)
    return f"{sign}{whole}.{fraction:03}".rstrip("0").rstrip(".")


def calculate_net_weight(
    gross_weights: Iterable[str], package_count: int, tare_per_package: str
) -> int:
    """Return thousandths; the result is negative when the tare exceeds the gross weight."""
    gross_weight = sum(parse_quantity(weight) for weight in gross_weights)
    return gross_weight - package_count * parse_quantity(tare_per_package)
