from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import StreamingResponse

from stallbook.dependencies import CallerDep
from stallbook.reports import (
    daily_summaries,
    pages,
    report_exports,
    statement_exports,
    statements,
    supplier_sheets,
)
from stallbook.reports.requests import (
    DateRange,
    ReportExportQuery,
    ReportQuery,
    ReportTab,
    StatementExportQuery,
    TradingDate,
)
from stallbook.reports.schemas import DailySummary, ReportPage, Statement, SupplierSheet
from stallbook.spreadsheets.downloads import XLSX_RESPONSES, build_download_response

router = APIRouter(tags=["reports"])

BuyerId = Annotated[UUID, Path(alias="buyerId")]
TruckloadId = Annotated[UUID, Path(alias="truckloadId")]


# Declared before /reports/{tab}, which would match this path too.
@router.get("/reports/daily-summary")
async def get_daily_summary(caller: CallerDep, date: TradingDate | None = None) -> DailySummary:
    """`date` defaults to the current trading day."""
    return await daily_summaries.get_daily_summary(caller, date)


@router.get("/reports/{tab}")
async def get_report(
    caller: CallerDep, tab: ReportTab, query: Annotated[ReportQuery, Query()]
) -> ReportPage:
    """List the records that match every given filter, newest first."""
    return await pages.get_report_page(caller, tab, query)


@router.get("/reports/{tab}/export", response_class=StreamingResponse, responses=XLSX_RESPONSES)
async def export_report(
    caller: CallerDep, tab: ReportTab, query: Annotated[ReportExportQuery, Query()]
) -> StreamingResponse:
    """More than 200,000 rows are refused with `export_too_large`."""
    return build_download_response(await report_exports.export_report(caller, tab, query))


@router.get("/buyers/{buyerId}/statement")
async def get_statement(
    caller: CallerDep, buyer_id: BuyerId, date_range: Annotated[DateRange, Query()]
) -> Statement:
    """More than 5,000 movements are refused with `export_too_large`."""
    return await statements.get_statement(caller, buyer_id, date_range)


@router.get(
    "/buyers/{buyerId}/statement/export", response_class=StreamingResponse, responses=XLSX_RESPONSES
)
async def export_statement(
    caller: CallerDep, buyer_id: BuyerId, query: Annotated[StatementExportQuery, Query()]
) -> StreamingResponse:
    """More than 5,000 movements are refused with `export_too_large`."""
    download = await statement_exports.export_statement(caller, buyer_id, query)
    return build_download_response(download)


@router.get("/truckloads/{truckloadId}/supplier-sheet")
async def get_supplier_sheet(caller: CallerDep, truckload_id: TruckloadId) -> SupplierSheet:
    return await supplier_sheets.get_supplier_sheet(caller, truckload_id)
