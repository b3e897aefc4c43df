"""SQLAlchemy tables."""

from stallbook.models.auth import refresh_tokens, sign_in_attempts, sign_in_codes, users
from stallbook.models.base import metadata
from stallbook.models.businesses import businesses, members
from stallbook.models.buyers import buyers
from stallbook.models.records import allocations, audit_events, records
from stallbook.models.reviews import review_items
from stallbook.models.truckloads import settlement_lines, truckloads

__all__ = [
    "allocations",
    "audit_events",
    "businesses",
    "buyers",
    "members",
    "metadata",
    "records",
    "refresh_tokens",
    "review_items",
    "settlement_lines",
    "sign_in_attempts",
    "sign_in_codes",
    "truckloads",
    "users",
]
