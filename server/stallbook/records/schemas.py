"""Responses of the record routes."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from stallbook.ledger.enums import AuditAction, PaymentMethod, RecordType, SaleStatus
from stallbook.records.requests import Weighing
from stallbook.schemas import ApiModel, CashOrTransfer


class RecordBase(ApiModel):
    id: UUID
    client_id: UUID
    business_id: UUID
    receipt_no: int
    provisional_no: str | None
    note: str | None
    debt_before: int
    debt_after: int
    deposit_after: int
    created_by: UUID
    created_at: datetime
    device_id: str | None
    voided: bool
    void_reason: str | None
    version: int


class SaleLine(ApiModel):
    product: str
    qty: str
    unit: str
    unit_price: int
    amount: int
    weighing: Weighing | None = None


class Sale(RecordBase):
    type: Literal[RecordType.SALE]
    buyer_id: UUID | None
    truckload_id: UUID | None
    lines: list[SaleLine]
    total: int
    paid_now: int
    payment_method: CashOrTransfer | None
    deposit_used: int
    outstanding: int
    write_off: int
    credited_amount: int
    status: SaleStatus
    is_opening: bool


class Allocation(ApiModel):
    sale_id: UUID
    sale_receipt_no: int
    sale_created_at: datetime
    amount: int
    write_off: int


class Repayment(RecordBase):
    type: Literal[RecordType.REPAYMENT]
    buyer_id: UUID
    received: int
    method: PaymentMethod
    write_off: int
    excess_amount: int
    allocations: list[Allocation]


class Deposit(RecordBase):
    """An opening deposit has no `method`."""

    type: Literal[RecordType.DEPOSIT]
    buyer_id: UUID
    amount: int
    method: CashOrTransfer | None
    is_opening: bool


class CreditNote(RecordBase):
    """Reduces the debt by `amount - excessAmount`; `excessAmount` is returned by `method`."""

    type: Literal[RecordType.CREDIT_NOTE]
    buyer_id: UUID | None
    sale_id: UUID
    sale_receipt_no: int
    truckload_id: UUID | None
    amount: int
    excess_amount: int
    method: PaymentMethod
    reason: str


class DepositRefund(RecordBase):
    type: Literal[RecordType.DEPOSIT_REFUND]
    buyer_id: UUID
    amount: int
    method: CashOrTransfer


LedgerRecord = Annotated[
    Sale | Repayment | Deposit | CreditNote | DepositRefund, Field(discriminator="type")
]


class AuditDetails(ApiModel):
    """`oldValue` and `newValue` are notes for `note_changed` and plates for `truckload_changed`."""

    reason: str | None = None
    provisional_no: str | None = None
    printed_no: str | None = None
    related_record_id: UUID | None = None
    related_receipt_no: int | None = None
    old_value: str | None = None
    new_value: str | None = None


class AuditEvent(ApiModel):
    id: UUID
    record_id: UUID
    action: AuditAction
    user_id: UUID
    device_id: str | None
    occurred_at: datetime
    details: AuditDetails
    version: int


class LinkedRecord(ApiModel):
    """A repayment or credit note, with the amounts that it applied to one sale."""

    id: UUID
    type: RecordType
    receipt_no: int
    created_at: datetime
    amount: int
    write_off: int
    voided: bool


class SaleDetail(Sale):
    audit_trail: list[AuditEvent]
    linked_records: list[LinkedRecord]


class RepaymentDetail(Repayment):
    audit_trail: list[AuditEvent]


class DepositDetail(Deposit):
    audit_trail: list[AuditEvent]


class CreditNoteDetail(CreditNote):
    audit_trail: list[AuditEvent]


class DepositRefundDetail(DepositRefund):
    audit_trail: list[AuditEvent]


RecordDetail = Annotated[
    SaleDetail | RepaymentDetail | DepositDetail | CreditNoteDetail | DepositRefundDetail,
    Field(discriminator="type"),
]
