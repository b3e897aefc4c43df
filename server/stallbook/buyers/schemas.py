from datetime import date, datetime
from uuid import UUID

from stallbook.schemas import ApiModel, Fen, Name, Note, Phone


class ProductPrice(ApiModel):
    """The unit, price and tare with which a product was last sold."""

    product: str
    unit: str
    unit_price: int
    tare_per_package: str | None
    sale_id: UUID
    sold_at: datetime


class Buyer(ApiModel):
    id: UUID
    business_id: UUID
    name: str
    phone: str | None
    note: str | None
    deposit_balance: int
    debt_balance: int
    last_sale_at: datetime | None
    last_prices: list[ProductPrice]
    created_at: datetime
    deleted: bool
    version: int


class BuyerCreate(ApiModel):
    client_id: UUID
    name: Name
    phone: Phone | None = None
    note: Note | None = None
    opening_debt: Fen = 0
    opening_debt_on: date | None = None
    opening_deposit: Fen = 0


class BuyerUpdate(ApiModel):
    """An omitted field is unchanged; null or empty text clears `phone` or `note`."""

    name: Name | None = None
    phone: Phone | None = None
    note: Note | None = None
