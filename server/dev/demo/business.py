"""Creates a demo business with its team and buyers, and writes to it through the services."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncEngine

from dev.demo.catalog import BUYER_PROFILES, BuyerProfile, Supplier
from dev.logins import CLERK_LOGIN, OWNER_LOGIN
from stallbook.auth.users import get_or_create_user
from stallbook.businesses.invites import accept_invite, create_invite
from stallbook.businesses.schemas import BusinessCreate, BusinessUpdate, InviteCreate
from stallbook.businesses.service import create_business, update_business
from stallbook.buyers.creation import create_buyer
from stallbook.buyers.schemas import Buyer, BuyerCreate
from stallbook.buyers.service import get_buyer
from stallbook.records.creation import RecordRequest, create_record
from stallbook.records.schemas import LedgerRecord
from stallbook.spreadsheets.languages import Label, Language
from stallbook.transactions import Caller

BUSINESS_NAME = Label("陈记果蔬批发", "Chen's Produce Wholesale")
OWNER_NAME = Label("老陈", "Mr Chen")
CLERK_NAME = Label("小陈", "Amy")
RECEIPT_HEADER = Label("农产品批发市场 A区18号", "Stall A18, Wholesale Produce Market")
RECEIPT_FOOTER = Label("货款当面点清，谢谢惠顾", "Please check your goods. Thank you!")
OWNER_DEVICE_ID = "5be0c3a19d427f3a"
CLERK_DEVICE_ID = "9c41e7d2b08a62c9"


@dataclass
class DemoBusiness:
    owner: Caller
    clerk: Caller
    language: Language
    random: Random = field(default_factory=lambda: Random(18))
    buyer_ids: dict[BuyerProfile, UUID] = field(default_factory=dict)
    open_truckload_ids: dict[Supplier, UUID] = field(default_factory=dict)

    def translate(self, text: Label) -> str:
        return text.get_text(self.language)

    async def get_buyer(self, profile: BuyerProfile) -> Buyer:
        return await get_buyer(self.owner, self.buyer_ids[profile])

    async def create_record(
        self, request_class: type[RecordRequest], *, by_owner: bool = False, **fields: object
    ) -> LedgerRecord:
        """The clerk writes most of the records that do not need the Owner."""
        if by_owner or self.random.random() < 0.3:
            caller, device_id = self.owner, OWNER_DEVICE_ID
        else:
            caller, device_id = self.clerk, CLERK_DEVICE_ID
        request = request_class.model_validate(
            {"client_id": uuid4(), "device_id": device_id, **fields}
        )
        return (await create_record(caller, request)).row


async def create_demo_business(
    engine: AsyncEngine, business_id: UUID, language: Language
) -> DemoBusiness:
    async with engine.begin() as connection:
        owner = await get_or_create_user(connection, OWNER_LOGIN.contact)
        clerk = await get_or_create_user(connection, CLERK_LOGIN.contact)
    demo = DemoBusiness(
        Caller(engine, business_id, owner.id), Caller(engine, business_id, clerk.id), language
    )
    business_request = BusinessCreate(
        client_id=business_id,
        name=demo.translate(BUSINESS_NAME),
        owner_display_name=demo.translate(OWNER_NAME),
    )
    await create_business(engine, owner.id, business_request)
    receipt_texts = BusinessUpdate(
        receipt_header=demo.translate(RECEIPT_HEADER), receipt_footer=demo.translate(RECEIPT_FOOTER)
    )
    await update_business(demo.owner, receipt_texts)
    invite_request = InviteCreate(
        contact=clerk.contact, role=CLERK_LOGIN.role, display_name=demo.translate(CLERK_NAME)
    )
    invite = await create_invite(demo.owner, invite_request)
    await accept_invite(engine, clerk.id, invite.row.id)
    return demo


async def create_buyers(demo: DemoBusiness, first_date: date) -> None:
    for profile in BUYER_PROFILES:
        request = BuyerCreate(
            client_id=uuid4(),
            name=demo.translate(profile.name),
            phone=f"13{demo.random.randint(5, 9)}0000{demo.random.randint(1000, 9999)}",
            note=demo.translate(profile.note) if profile.note else None,
            opening_debt=profile.opening_debt,
            opening_debt_on=first_date - timedelta(days=demo.random.randint(20, 40)),
            opening_deposit=profile.opening_deposit,
        )
        await create_buyer(demo.owner, request)
        demo.buyer_ids[profile] = request.client_id
