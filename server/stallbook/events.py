"""The notification that every committed business write publishes through PostgreSQL."""

from enum import StrEnum
from uuid import UUID

from stallbook.schemas import ApiModel

NOTIFICATION_CHANNEL = "business_events"


class EventType(StrEnum):
    RECORD_CREATED = "record.created"
    RECORD_UPDATED = "record.updated"
    RECORD_VOIDED = "record.voided"
    BUYER_UPDATED = "buyer.updated"
    TRUCKLOAD_UPDATED = "truckload.updated"
    BUSINESS_UPDATED = "business.updated"
    MEMBER_UPDATED = "member.updated"
    REVIEW_UPDATED = "review.updated"


class BusinessNotification(ApiModel):
    business_id: UUID
    type: EventType
    version: int
