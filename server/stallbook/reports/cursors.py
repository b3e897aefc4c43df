"""The opaque keyset cursor of a report page."""

import base64
from datetime import UTC, datetime

from stallbook.errors import ValidationFailedError

MAX_RECEIPT_NO = 2**63 - 1


def encode_cursor(created_at: datetime, receipt_no: int) -> str:
    return base64.urlsafe_b64encode(f"{created_at.isoformat()} {receipt_no}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, int]:
    """Return the `created_at` and `receipt_no` of the previous page's last record."""
    try:
        instant_text, number_text = base64.urlsafe_b64decode(cursor).decode().split(" ")
        created_at = datetime.fromisoformat(instant_text).astimezone(UTC)
        receipt_no = int(number_text)
    except (ValueError, OverflowError) as error:
        raise _build_cursor_error() from error
    if not 1 <= receipt_no <= MAX_RECEIPT_NO:
        raise _build_cursor_error()
    return created_at, receipt_no


def _build_cursor_error() -> ValidationFailedError:
    message = "cursor is not the nextCursor of a report page"
    return ValidationFailedError(message, {"fields": {"query.cursor": message}})
