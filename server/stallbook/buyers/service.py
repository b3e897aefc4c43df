"""Reads, updates and deletes buyers."""

from uuid import UUID

from sqlalchemy import select

from stallbook.buyers.schemas import Buyer, BuyerUpdate
from stallbook.buyers.unique_names import require_unique_names
from stallbook.errors import BuyerHasBalanceError, NotFoundError
from stallbook.events import EventType
from stallbook.ledger.names import normalize_name
from stallbook.models import buyers
from stallbook.rows import get_row, update_row
from stallbook.transactions import BusinessTransaction, Caller, read_business, write_business


async def list_buyers(caller: Caller) -> list[Buyer]:
    async with read_business(caller) as read:
        result = await read.connection.execute(
            select(buyers)
            .where(buyers.c.business_id == read.business_id, ~buyers.c.deleted)
            .order_by(buyers.c.normalized_name)
        )
        return [Buyer.model_validate(row._asdict()) for row in result]


async def get_buyer(caller: Caller, buyer_id: UUID) -> Buyer:
    async with read_business(caller) as read:
        return await load_buyer(read, buyer_id)


async def update_buyer(caller: Caller, buyer_id: UUID, request: BuyerUpdate) -> Buyer:
    async with write_business(caller, EventType.BUYER_UPDATED) as write:
        buyer = await get_row(write, buyers, buyer_id)
        if buyer.deleted:
            raise NotFoundError(f"buyerId={buyer_id} is deleted")
        optional_texts = request.model_dump(include={"phone", "note"}, exclude_unset=True)
        values = {field: text or None for field, text in optional_texts.items()}
        if request.name is not None:
            await require_unique_names(write, {buyer_id: request.name})
            values |= {"name": request.name, "normalized_name": normalize_name(request.name)}
        await update_row(write, buyers, buyer_id, **values)
        return await load_buyer(write, buyer_id)


async def delete_buyer(caller: Caller, buyer_id: UUID) -> None:
    async with write_business(caller, EventType.BUYER_UPDATED) as write:
        write.require_owner()
        buyer = await get_row(write, buyers, buyer_id)
        if buyer.deleted:
            write.set_rollback_only()
            return
        if buyer.debt_balance or buyer.deposit_balance:
            raise BuyerHasBalanceError(
                f"debtBalance={buyer.debt_balance} and depositBalance={buyer.deposit_balance} "
                "must both be 0"
            )
        await update_row(write, buyers, buyer_id, deleted=True)


async def load_buyer(transaction: BusinessTransaction, buyer_id: UUID) -> Buyer:
    row = await get_row(transaction, buyers, buyer_id)
    return Buyer.model_validate(row._asdict())
