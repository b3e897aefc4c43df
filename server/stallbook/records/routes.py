from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from stallbook.dependencies import CallerDep
from stallbook.idempotency import describe_repeat_response
from stallbook.records import creation, details, print_events, updates, voiding
from stallbook.records.requests import (
    CreditNoteCreate,
    DepositCreate,
    DepositRefundCreate,
    PrintEventCreate,
    RecordUpdate,
    RecordVoid,
    RepaymentCreate,
    SaleCreate,
)
from stallbook.records.schemas import (
    AuditEvent,
    CreditNote,
    Deposit,
    DepositRefund,
    LedgerRecord,
    RecordDetail,
    Repayment,
    Sale,
)

router = APIRouter(tags=["records"])

RecordId = Annotated[UUID, Path(alias="recordId")]


@router.post(
    "/sales", status_code=201, response_model=Sale, responses=describe_repeat_response(Sale)
)
async def create_sale(caller: CallerDep, request: SaleCreate, response: Response) -> LedgerRecord:
    result = await creation.create_record(caller, request)
    response.status_code = result.status_code
    return result.row


@router.post(
    "/repayments",
    status_code=201,
    response_model=Repayment,
    responses=describe_repeat_response(Repayment),
)
async def create_repayment(
    caller: CallerDep, request: RepaymentCreate, response: Response
) -> LedgerRecord:
    result = await creation.create_record(caller, request)
    response.status_code = result.status_code
    return result.row


@router.post(
    "/deposits",
    status_code=201,
    response_model=Deposit,
    responses=describe_repeat_response(Deposit),
)
async def create_deposit(
    caller: CallerDep, request: DepositCreate, response: Response
) -> LedgerRecord:
    result = await creation.create_record(caller, request)
    response.status_code = result.status_code
    return result.row


@router.post(
    "/credit-notes",
    status_code=201,
    response_model=CreditNote,
    responses=describe_repeat_response(CreditNote),
)
async def create_credit_note(
    caller: CallerDep, request: CreditNoteCreate, response: Response
) -> LedgerRecord:
    result = await creation.create_record(caller, request)
    response.status_code = result.status_code
    return result.row


@router.post(
    "/deposit-refunds",
    status_code=201,
    response_model=DepositRefund,
    responses=describe_repeat_response(DepositRefund),
)
async def create_deposit_refund(
    caller: CallerDep, request: DepositRefundCreate, response: Response
) -> LedgerRecord:
    result = await creation.create_record(caller, request)
    response.status_code = result.status_code
    return result.row


@router.get("/records/{recordId}")
async def get_record(caller: CallerDep, record_id: RecordId) -> RecordDetail:
    return await details.get_record(caller, record_id)


@router.patch("/records/{recordId}")
async def update_record(
    caller: CallerDep, record_id: RecordId, request: RecordUpdate
) -> LedgerRecord:
    return await updates.update_record(caller, record_id, request)


@router.post("/records/{recordId}/void")
async def void_record(caller: CallerDep, record_id: RecordId, request: RecordVoid) -> LedgerRecord:
    return await voiding.void_record(caller, record_id, request)


@router.post(
    "/records/{recordId}/print-events",
    status_code=201,
    responses=describe_repeat_response(AuditEvent),
)
async def create_print_event(
    caller: CallerDep, record_id: RecordId, request: PrintEventCreate, response: Response
) -> AuditEvent:
    result = await print_events.create_print_event(caller, record_id, request)
    response.status_code = result.status_code
    return result.row
