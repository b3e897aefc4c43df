"""Comparison of buyer and product names."""

import unicodedata

from stallbook.ledger.limits import MAX_NAME_LENGTH


def normalize_name(name: str) -> str:
    """Return the key under which two names count as the same name."""
    return " ".join(unicodedata.normalize("NFKC", name).lower().split())


def add_numeric_suffix(name: str, number: int) -> str:
    """Append `number`, truncating `name` so that the result fits `MAX_NAME_LENGTH`."""
    suffix = f" {number}"
    return name[: MAX_NAME_LENGTH - len(suffix)].rstrip() + suffix
