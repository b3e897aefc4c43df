"""Request bodies of the record routes."""

from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from stallbook.ledger import limits
from stallbook.ledger.enums import PaymentMethod
from stallbook.schemas import (
    ApiModel,
    CashOrTransfer,
    Fen,
    Identifier,
    Name,
    Note,
    PositiveFen,
    Quantity,
    Reason,
    Unit,
)


class Weighing(ApiModel):
    """The line's `qty` equals the sum of `grossWeights` less `packageCount * tarePerPackage`."""

    gross_weights: Annotated[
        list[Quantity], Field(min_length=1, max_length=limits.MAX_WEIGHING_COUNT)
    ]
    package_count: Annotated[int, Field(strict=True, ge=0, le=limits.MAX_PACKAGE_COUNT)]
    tare_per_package: Quantity


class SaleLineCreate(ApiModel):
    product: Name
    qty: Quantity
    unit: Unit
    unit_price: Fen
    weighing: Weighing | None = None


class ReplacedRecord(ApiModel):
    id: UUID
    reason: Reason


class RecordCreate(ApiModel):
    client_id: UUID
    device_id: Identifier
    note: Note | None = None
    created_at: AwareDatetime | None = None
    provisional_no: Identifier | None = None


class EditableRecordCreate(RecordCreate):
    replaced_record: ReplacedRecord | None = None


class SaleCreate(EditableRecordCreate):
    """A sale without `buyerId` is a walk-in sale, which must be paid in full."""

    buyer_id: UUID | None = None
    truckload_id: UUID | None = None
    lines: Annotated[list[SaleLineCreate], Field(max_length=limits.MAX_SALE_LINE_COUNT)]
    total: PositiveFen
    paid_now: Fen
    payment_method: CashOrTransfer | None = None
    deposit_used: Fen


class RepaymentCreate(EditableRecordCreate):
    buyer_id: UUID
    received: PositiveFen
    method: PaymentMethod
    max_write_off: Annotated[int, Field(strict=True, ge=0, le=limits.MAX_WRITE_OFF)] = 0


class DepositCreate(EditableRecordCreate):
    buyer_id: UUID
    amount: PositiveFen
    method: CashOrTransfer


class CreditNoteCreate(RecordCreate):
    """`method` applies to the part of `amount` that exceeds the sale's outstanding amount."""

    sale_id: UUID
    amount: PositiveFen
    reason: Reason
    method: PaymentMethod = PaymentMethod.DEPOSIT
    deduct_from_truckload: bool = False


class DepositRefundCreate(RecordCreate):
    buyer_id: UUID
    amount: PositiveFen
    method: CashOrTransfer


class RecordUpdate(ApiModel):
    """An omitted field is unchanged; null clears it."""

    note: Note | None = None
    truckload_id: UUID | None = None
    device_id: Identifier | None = None


class RecordVoid(ApiModel):
    reason: Reason
    device_id: Identifier | None = None


class PrintEventCreate(ApiModel):
    client_id: UUID
    printed_no: Identifier
    printed_at: AwareDatetime
    device_id: Identifier | None = None
