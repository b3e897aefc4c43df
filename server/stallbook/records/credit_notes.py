"""Posts and reverses credit notes: returns and allowances on one sale."""

from stallbook.errors import CreditExceedsSaleError, RecordAlreadyVoidError, ValidationFailedError
from stallbook.ledger.balances import RecordAmounts
from stallbook.ledger.enums import PaymentMethod, RecordType
from stallbook.models import records
from stallbook.records.posting import Posting, insert_record
from stallbook.records.requests import CreditNoteCreate
from stallbook.rows import TableRow, get_row, update_row
from stallbook.transactions import BusinessWrite
from stallbook.truckloads.lines import delete_credit_note_line, insert_credit_note_line


async def post_credit_note(posting: Posting, request: CreditNoteCreate) -> TableRow:
    write = posting.write
    write.require_owner()
    sale = await get_row(write, records, request.sale_id)
    _validate_request(request, sale)

    debt_reduction = min(request.amount, sale.outstanding)
    amounts = RecordAmounts(
        type=RecordType.CREDIT_NOTE,
        amount=request.amount,
        method=request.method,
        excess_amount=request.amount - debt_reduction,
    )
    credit_note = await insert_record(
        posting,
        request,
        sale.buyer_id,
        amounts,
        sale_id=sale.id,
        reason=request.reason,
        truckload_id=sale.truckload_id if request.deduct_from_truckload else None,
    )
    await update_row(
        write,
        records,
        sale.id,
        outstanding=sale.outstanding - debt_reduction,
        credited_amount=sale.credited_amount + request.amount,
    )
    if credit_note.truckload_id:
        await insert_credit_note_line(write, credit_note)
    return credit_note


async def reverse_credit_note(write: BusinessWrite, credit_note: TableRow) -> None:
    if credit_note.truckload_id:
        await delete_credit_note_line(write, credit_note)
    sale = await get_row(write, records, credit_note.sale_id)
    await update_row(
        write,
        records,
        sale.id,
        outstanding=sale.outstanding + credit_note.amount - credit_note.excess_amount,
        credited_amount=sale.credited_amount - credit_note.amount,
    )


def _validate_request(request: CreditNoteCreate, sale: TableRow) -> None:
    if sale.type is not RecordType.SALE:
        raise ValidationFailedError(f"saleId={sale.id} has type={sale.type}")
    if sale.voided:
        raise RecordAlreadyVoidError(f"saleId={sale.id} is void")
    if sale.buyer_id is None and request.method is PaymentMethod.DEPOSIT:
        raise ValidationFailedError(f"method=deposit requires a buyer; saleId={sale.id} has none")
    if request.deduct_from_truckload and sale.truckload_id is None:
        raise ValidationFailedError(
            f"deductFromTruckload=true requires a truckload; saleId={sale.id} has none"
        )
    max_amount = sale.amount - sale.write_off - sale.credited_amount
    if request.amount > max_amount:
        raise CreditExceedsSaleError(
            f"amount={request.amount} exceeds maxAmount={max_amount}", {"maxAmount": max_amount}
        )
