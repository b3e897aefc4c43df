"""One exception class per refusal. The app translates `code`; `message` is for developers."""

from enum import StrEnum
from typing import ClassVar

from pydantic import JsonValue


class ErrorCode(StrEnum):
    INVALID_CODE = "invalid_code"
    INVALID_TOKEN = "invalid_token"
    NOT_A_MEMBER = "not_a_member"
    OWNER_REQUIRED = "owner_required"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    INSUFFICIENT_DEPOSIT = "insufficient_deposit"
    NEGATIVE_DEPOSIT_BALANCE = "negative_deposit_balance"
    SALE_HAS_ALLOCATIONS = "sale_has_allocations"
    RECORD_HAS_CREDIT_NOTES = "record_has_credit_notes"
    CREDIT_EXCEEDS_SALE = "credit_exceeds_sale"
    RECORD_ALREADY_VOID = "record_already_void"
    DUPLICATE_BUYER_NAME = "duplicate_buyer_name"
    BUYER_HAS_BALANCE = "buyer_has_balance"
    TRUCKLOAD_SETTLED = "truckload_settled"
    TRUCKLOAD_HAS_SALES = "truckload_has_sales"
    SETTLEMENT_LINE_READ_ONLY = "settlement_line_read_only"
    NET_AMOUNT_CHANGED = "net_amount_changed"
    LAST_OWNER = "last_owner"
    REVIEW_ITEM_EXISTS = "review_item_exists"
    REVIEW_ITEM_RESOLVED = "review_item_resolved"
    SNAPSHOT_REQUIRED = "snapshot_required"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    EXPORT_TOO_LARGE = "export_too_large"
    IMPORT_FILE_INVALID = "import_file_invalid"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    CODE_DELIVERY_FAILED = "code_delivery_failed"
    SMS_NOT_CONFIGURED = "sms_not_configured"
    DATABASE_UNAVAILABLE = "database_unavailable"


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, details: dict[str, JsonValue] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.details = details or {}
        self.headers: dict[str, str] = {}


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit exceeded; retryAfterSeconds={retry_after_seconds}",
            {"retryAfterSeconds": retry_after_seconds},
        )
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InvalidCodeError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_CODE


class InvalidTokenError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_TOKEN


class NotAMemberError(ApiError):
    status_code = 403
    code = ErrorCode.NOT_A_MEMBER


class OwnerRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.OWNER_REQUIRED


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED


class InsufficientDepositError(ApiError):
    status_code = 409
    code = ErrorCode.INSUFFICIENT_DEPOSIT


class NegativeDepositBalanceError(ApiError):
    status_code = 409
    code = ErrorCode.NEGATIVE_DEPOSIT_BALANCE


class SaleHasAllocationsError(ApiError):
    status_code = 409
    code = ErrorCode.SALE_HAS_ALLOCATIONS


class RecordHasCreditNotesError(ApiError):
    status_code = 409
    code = ErrorCode.RECORD_HAS_CREDIT_NOTES


class CreditExceedsSaleError(ApiError):
    status_code = 409
    code = ErrorCode.CREDIT_EXCEEDS_SALE


class RecordAlreadyVoidError(ApiError):
    status_code = 409
    code = ErrorCode.RECORD_ALREADY_VOID


class DuplicateBuyerNameError(ApiError):
    status_code = 409
    code = ErrorCode.DUPLICATE_BUYER_NAME


class BuyerHasBalanceError(ApiError):
    status_code = 409
    code = ErrorCode.BUYER_HAS_BALANCE


class TruckloadSettledError(ApiError):
    status_code = 409
    code = ErrorCode.TRUCKLOAD_SETTLED


class TruckloadHasSalesError(ApiError):
    status_code = 409
    code = ErrorCode.TRUCKLOAD_HAS_SALES


class SettlementLineReadOnlyError(ApiError):
    status_code = 409
    code = ErrorCode.SETTLEMENT_LINE_READ_ONLY


class NetAmountChangedError(ApiError):
    status_code = 409
    code = ErrorCode.NET_AMOUNT_CHANGED


class LastOwnerError(ApiError):
    status_code = 409
    code = ErrorCode.LAST_OWNER


class ReviewItemExistsError(ApiError):
    status_code = 409
    code = ErrorCode.REVIEW_ITEM_EXISTS


class ReviewItemResolvedError(ApiError):
    status_code = 409
    code = ErrorCode.REVIEW_ITEM_RESOLVED


class SnapshotRequiredError(ApiError):
    status_code = 409
    code = ErrorCode.SNAPSHOT_REQUIRED


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class ValidationFailedError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED


class ExportTooLargeError(ApiError):
    status_code = 422
    code = ErrorCode.EXPORT_TOO_LARGE


class ImportFileInvalidError(ApiError):
    status_code = 422
    code = ErrorCode.IMPORT_FILE_INVALID


class InternalError(ApiError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR


class CodeDeliveryFailedError(ApiError):
    status_code = 502
    code = ErrorCode.CODE_DELIVERY_FAILED


class SmsNotConfiguredError(ApiError):
    status_code = 503
    code = ErrorCode.SMS_NOT_CONFIGURED


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE
