from datetime import datetime

from stallbook.businesses.schemas import Business, Member
from stallbook.buyers.schemas import Buyer, ProductPrice
from stallbook.records.schemas import LedgerRecord
from stallbook.reviews.schemas import ReviewItem
from stallbook.schemas import ApiModel
from stallbook.truckloads.schemas import Truckload


class ChangeSet(ApiModel):
    """The response of `/snapshot` and `/changes`; `cursor` is the business version it reflects."""

    cursor: int
    server_time: datetime
    business: Business
    members: list[Member]
    buyers: list[Buyer]
    records: list[LedgerRecord]
    truckloads: list[Truckload]
    review_items: list[ReviewItem]
    product_prices: list[ProductPrice]
