"""Writes and reads the audit trail of a record."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, insert, select
from uuid_utils.compat import uuid7

from stallbook.ledger.enums import AuditAction
from stallbook.models import audit_events
from stallbook.records.schemas import AuditDetails, AuditEvent
from stallbook.transactions import BusinessTransaction, BusinessWrite

INSERT_EVENT = insert(audit_events)
SELECT_EVENTS = select(audit_events).where(
    audit_events.c.business_id == bindparam("business_id"),
    audit_events.c.record_id == bindparam("record_id"),
)


def build_audit_event(
    write: BusinessWrite,
    record_id: UUID,
    action: AuditAction,
    device_id: str | None = None,
    details: AuditDetails | None = None,
) -> dict[str, Any]:
    """Build the column values of an event by the write's user at the write's time."""
    return {
        "business_id": write.business_id,
        "id": uuid7(),
        "record_id": record_id,
        "action": action,
        "user_id": write.user_id,
        "device_id": device_id,
        "occurred_at": write.started_at,
        "details": details.model_dump(mode="json", exclude_none=True) if details else {},
        "version": write.version,
    }


async def insert_audit_event(
    write: BusinessWrite,
    record_id: UUID,
    action: AuditAction,
    device_id: str | None,
    details: AuditDetails | None = None,
    **column_overrides: object,
) -> None:
    values = build_audit_event(write, record_id, action, device_id, details) | column_overrides
    await write.connection.execute(INSERT_EVENT, values)


async def load_audit_trail(transaction: BusinessTransaction, record_id: UUID) -> list[AuditEvent]:
    parameters = {"business_id": transaction.business_id, "record_id": record_id}
    result = await transaction.connection.execute(SELECT_EVENTS, parameters)
    return sorted((AuditEvent.model_validate(row) for row in result), key=_get_sort_key)


def _get_sort_key(event: AuditEvent) -> tuple[bool, int, int]:
    # A receipt printed before its review item was accepted has a lower version than `created`.
    # The events of one write share a version and follow the declaration order of AuditAction.
    is_after_creation = event.action is not AuditAction.CREATED
    return is_after_creation, event.version, list(AuditAction).index(event.action)
