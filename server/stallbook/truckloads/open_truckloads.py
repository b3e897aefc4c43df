"""Every change to a truckload's fields, sales or lines passes here, and needs it to be open."""

from uuid import UUID

from sqlalchemy import bindparam, update

from stallbook.errors import NotFoundError, TruckloadSettledError
from stallbook.ledger.enums import TruckloadStatus
from stallbook.models import truckloads
from stallbook.rows import bind_key, match_key
from stallbook.transactions import BusinessWrite

UPDATE_SALES = (
    update(truckloads)
    .where(match_key(truckloads), ~truckloads.c.deleted)
    .values(
        sales_total=truckloads.c.sales_total + bindparam("total_change"),
        sale_count=truckloads.c.sale_count + bindparam("count_change"),
        version=bindparam("new_version"),
    )
    .returning(truckloads.c.status)
)


async def link_sale(write: BusinessWrite, truckload_id: UUID, sale_total: int) -> None:
    await _update_open_truckload(write, truckload_id, total_change=sale_total, count_change=1)


async def unlink_sale(write: BusinessWrite, truckload_id: UUID, sale_total: int) -> None:
    await _update_open_truckload(write, truckload_id, total_change=-sale_total, count_change=-1)


async def mark_truckload_changed(write: BusinessWrite, truckload_id: UUID) -> None:
    """Put the truckload in the change feed; refuse if it is settled or deleted."""
    await _update_open_truckload(write, truckload_id, total_change=0, count_change=0)


async def _update_open_truckload(
    write: BusinessWrite, truckload_id: UUID, total_change: int, count_change: int
) -> None:
    parameters = {
        **bind_key(write, truckload_id),
        "total_change": total_change,
        "count_change": count_change,
        "new_version": write.version,
    }
    # Checking after the update saves a round trip; a refusal rolls the update back.
    status = await write.connection.scalar(UPDATE_SALES, parameters)
    if status is None:
        raise NotFoundError(f"truckloadId={truckload_id} does not exist or is deleted")
    if status is TruckloadStatus.SETTLED:
        raise TruckloadSettledError(
            f"truckloadId={truckload_id} is settled", {"truckloadId": str(truckload_id)}
        )
