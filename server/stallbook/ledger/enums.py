"""Enumerations shared by the rules, the tables and the API."""

from enum import StrEnum


class Role(StrEnum):
    OWNER = "owner"
    CLERK = "clerk"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class RecordType(StrEnum):
    SALE = "sale"
    REPAYMENT = "repayment"
    DEPOSIT = "deposit"
    CREDIT_NOTE = "credit_note"
    DEPOSIT_REFUND = "deposit_refund"


class PaymentMethod(StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"
    DEPOSIT = "deposit"


class SaleStatus(StrEnum):
    UNPAID = "unpaid"
    PARTIAL = "partial"
    PAID = "paid"
    VOID = "void"


class TruckloadStatus(StrEnum):
    OPEN = "open"
    SETTLED = "settled"


class AuditAction(StrEnum):
    CREATED = "created"
    ACCEPTED = "accepted"
    NOTE_CHANGED = "note_changed"
    TRUCKLOAD_CHANGED = "truckload_changed"
    VOIDED = "voided"
    REPLACES = "replaces"
    REPLACED_BY = "replaced_by"
    PRINTED = "printed"


class ReviewEntryType(StrEnum):
    SALE = "sale"
    REPAYMENT = "repayment"
    DEPOSIT = "deposit"
    BUYER = "buyer"
    TRUCKLOAD = "truckload"
    SETTLEMENT_LINE = "settlement_line"


class ReviewStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DISCARDED = "discarded"
