"""Reads one record with its audit trail and linked records."""

from uuid import UUID

from pydantic import TypeAdapter

from stallbook.records.audit import load_audit_trail
from stallbook.records.links import list_linked_records
from stallbook.records.queries import load_record
from stallbook.records.schemas import LinkedRecord, RecordDetail, Sale
from stallbook.transactions import Caller, read_business

RECORD_DETAIL: TypeAdapter[RecordDetail] = TypeAdapter(RecordDetail)


async def get_record(caller: Caller, record_id: UUID) -> RecordDetail:
    async with read_business(caller) as read:
        record = await load_record(read, record_id)
        fields = dict(record)
        fields["audit_trail"] = await load_audit_trail(read, record_id)
        if isinstance(record, Sale):
            links = await list_linked_records(read, record_id)
            fields["linked_records"] = [LinkedRecord.model_validate(link) for link in links]
        return RECORD_DETAIL.validate_python(fields)
