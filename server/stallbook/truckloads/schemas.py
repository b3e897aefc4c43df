from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from stallbook.ledger import limits
from stallbook.ledger.enums import TruckloadStatus
from stallbook.schemas import ApiModel, Name, Note, SignedFen

MAX_PAGE_SIZE = 200


def reject_zero(amount: int) -> int:
    if amount == 0:
        raise ValueError("amount must not be 0")
    return amount


NonZeroFen = Annotated[SignedFen, AfterValidator(reject_zero)]
BasisPoints = Annotated[int, Field(strict=True, ge=0, le=limits.MAX_BASIS_POINTS)]


class SettlementLine(ApiModel):
    """`label` is typed text, or a key that the app translates, such as `freight`."""

    id: UUID
    truckload_id: UUID
    label: str
    amount: int
    credit_note_id: UUID | None
    created_by: UUID
    created_at: datetime
    version: int


class SettlementLineCreate(ApiModel):
    client_id: UUID
    label: Name
    amount: NonZeroFen


class SettlementLineUpdate(ApiModel):
    label: Name | None = None
    amount: NonZeroFen | None = None


class Truckload(ApiModel):
    """`netAmount = salesTotal + sum(lines.amount) + commissionAmount`; the commission is <= 0."""

    id: UUID
    business_id: UUID
    plate: str
    supplier: str
    arrived_on: date
    status: TruckloadStatus
    commission_basis_points: int | None
    commission_amount: int
    sales_total: int
    sale_count: int
    lines: list[SettlementLine]
    net_amount: int
    settled_at: datetime | None
    created_at: datetime
    deleted: bool
    version: int


class TruckloadCreate(ApiModel):
    client_id: UUID
    plate: Name
    supplier: Name
    arrived_on: date
    commission_basis_points: BasisPoints | None = None


class TruckloadUpdate(ApiModel):
    """An omitted field is unchanged; null clears `commissionBasisPoints`."""

    plate: Name | None = None
    supplier: Name | None = None
    arrived_on: date | None = None
    commission_basis_points: BasisPoints | None = None


class TruckloadSettle(ApiModel):
    expected_net_amount: Annotated[int, Field(strict=True)]


class TruckloadQuery(ApiModel):
    """`search` matches plate or supplier; `beforeId` is the last id of the previous page."""

    status: TruckloadStatus | None = None
    search: Note | None = None
    before_id: UUID | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE
