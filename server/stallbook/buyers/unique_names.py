"""Keeps normalized names unique among the non-deleted buyers of a business."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, select

from stallbook.errors import DuplicateBuyerNameError
from stallbook.ledger.names import add_numeric_suffix, normalize_name
from stallbook.models import buyers
from stallbook.transactions import BusinessTransaction

SELECT_IDS_BY_NAME = select(buyers.c.normalized_name, buyers.c.id).where(
    buyers.c.business_id == bindparam("business_id"),
    buyers.c.normalized_name == any_(bindparam("normalized_names", type_=ARRAY(Text))),
    ~buyers.c.deleted,
)


async def require_unique_names(
    transaction: BusinessTransaction, names_by_id: dict[UUID, str]
) -> None:
    """Refuse a name that another buyer has, in the database or in `names_by_id`."""
    ids_by_name = await _find_ids_by_name(transaction, list(names_by_id.values()))
    for buyer_id, name in names_by_id.items():
        existing_id = ids_by_name.setdefault(normalize_name(name), buyer_id)
        if existing_id != buyer_id:
            raise DuplicateBuyerNameError(
                f"name={name!r} is used by buyerId={existing_id}",
                {"existingBuyerId": str(existing_id)},
            )


async def find_unused_name(transaction: BusinessTransaction, name: str) -> str:
    """Return `name` if no buyer has it, or else `name` with the lowest unused numeric suffix."""
    candidate = name
    number = 1
    while await _find_ids_by_name(transaction, [candidate]):
        number += 1
        candidate = add_numeric_suffix(name, number)
    return candidate


async def _find_ids_by_name(
    transaction: BusinessTransaction, names: Sequence[str]
) -> dict[str, UUID]:
    parameters = {
        "business_id": transaction.business_id,
        "normalized_names": [normalize_name(name) for name in names],
    }
    result = await transaction.connection.execute(SELECT_IDS_BY_NAME, parameters)
    return {row.normalized_name: row.id for row in result}
