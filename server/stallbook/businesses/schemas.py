from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from stallbook.auth.contacts import Contact
from stallbook.ledger.enums import MemberStatus, Role
from stallbook.schemas import ApiModel, Name, Note


class Business(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    created_at: datetime
    receipt_header: str
    receipt_footer: str
    day_start_hour: int
    next_receipt_no: int
    version: int


class BusinessWithRole(Business):
    role: Role


class BusinessCreate(ApiModel):
    client_id: UUID
    name: Name
    owner_display_name: Name | None = None


class BusinessUpdate(ApiModel):
    name: Name | None = None
    receipt_header: Note | None = None
    receipt_footer: Note | None = None
    day_start_hour: Annotated[int, Field(strict=True, ge=0, le=23)] | None = None


class Member(ApiModel):
    id: UUID
    business_id: UUID
    user_id: UUID | None
    role: Role
    display_name: str
    status: MemberStatus
    invited_contact: str
    created_at: datetime
    version: int


class MemberUpdate(ApiModel):
    role: Role | None = None
    display_name: Name | None = None


class Invite(Member):
    business_name: str


class InviteCreate(ApiModel):
    contact: Contact
    role: Role
    display_name: Name | None = None
