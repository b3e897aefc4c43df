"""A review item reserves its id, so that only the Owner's acceptance can post the entry."""

from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Table, exists, select

from stallbook.errors import ReviewItemExistsError
from stallbook.models import review_items
from stallbook.rows import bind_key, match_key
from stallbook.transactions import BusinessWrite


async def detect_repeat(write: BusinessWrite, table: Table, client_id: UUID) -> bool:
    """Return whether `table` already has `client_id`, and if so make `write` rollback-only.

    Raises `ReviewItemExistsError` when a review item holds the id instead.
    """
    result = await write.connection.execute(_build_id_query(table), bind_key(write, client_id))
    is_stored, is_review_item = result.one()
    if is_stored:
        write.set_rollback_only()
        return True
    if is_review_item:
        raise ReviewItemExistsError(f"clientId={client_id} belongs to a review item")
    return False


@cache
def _build_id_query(table: Table) -> Executable:
    return select(exists().where(match_key(table)), exists().where(match_key(review_items)))
