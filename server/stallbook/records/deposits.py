"""Posts deposits and deposit refunds, which change nothing but the deposit balance."""

from stallbook.ledger.balances import RecordAmounts
from stallbook.ledger.enums import RecordType
from stallbook.records.posting import Posting, insert_record
from stallbook.records.requests import DepositCreate, DepositRefundCreate
from stallbook.rows import TableRow


async def post_deposit(posting: Posting, request: DepositCreate) -> TableRow:
    method = None if posting.is_opening else request.method
    amounts = RecordAmounts(RecordType.DEPOSIT, request.amount, method)
    return await insert_record(posting, request, request.buyer_id, amounts)


async def post_deposit_refund(posting: Posting, request: DepositRefundCreate) -> TableRow:
    posting.write.require_owner()
    amounts = RecordAmounts(RecordType.DEPOSIT_REFUND, request.amount, request.method)
    return await insert_record(posting, request, request.buyer_id, amounts)
