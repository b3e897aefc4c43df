from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, ValidationError, ValidatorFunctionWrapHandler, field_validator

from stallbook.buyers.schemas import BuyerCreate
from stallbook.ledger.enums import ReviewEntryType, ReviewStatus
from stallbook.records.requests import DepositCreate, RepaymentCreate, SaleCreate
from stallbook.schemas import ApiModel, Identifier, Reason
from stallbook.truckloads.schemas import SettlementLineCreate, TruckloadCreate


class ReviewItem(ApiModel):
    """`request` is the rejected request body as unvalidated JSON text."""

    id: UUID
    entry_type: ReviewEntryType
    request: str
    error_code: str
    status: ReviewStatus
    created_by: UUID
    created_at: datetime
    uploaded_by: UUID
    resolved_by: UUID | None
    resolved_at: datetime | None
    discard_reason: str | None
    version: int


class ReviewItemCreate(ApiModel):
    """`createdBy` differs from the caller for an entry that another user left on the device."""

    client_id: UUID
    entry_type: ReviewEntryType
    request: Any
    error_code: Identifier
    created_by: UUID | None = None
    created_at: AwareDatetime | None = None

    @field_validator("created_at", mode="wrap")
    @classmethod
    def discard_invalid_time(cls, value: object, validate: ValidatorFunctionWrapHandler) -> object:
        """The entry may have been rejected for this value, which must not fail its upload too."""
        try:
            return validate(value)
        except ValidationError:
            return None


class ReviewUploadResult(ApiModel):
    """`status` is null when the entry was already posted, so no review item was created."""

    id: UUID
    status: ReviewStatus | None
    version: int


class SettlementLineCorrection(SettlementLineCreate):
    truckload_id: UUID


CorrectedRequest = (
    SaleCreate
    | RepaymentCreate
    | DepositCreate
    | BuyerCreate
    | TruckloadCreate
    | SettlementLineCorrection
)


class ReviewItemDiscard(ApiModel):
    reason: Reason
