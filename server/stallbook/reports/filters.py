"""Translates a report's tab and filter to a query of the `records` table."""

import re
import unicodedata
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select, true

from stallbook.ledger.enums import RecordType
from stallbook.ledger.trading_days import get_trading_day_start
from stallbook.models import allocations, records
from stallbook.records.queries import IS_ALLOCATED_SALE, IS_OPEN_SALE
from stallbook.reports.requests import ReportFilter, ReportTab
from stallbook.reports.sums import RecordSelection, sum_integers
from stallbook.transactions import BusinessRead

# 18 digits always fit a BIGINT.
FINAL_RECEIPT_NO = re.compile(r"[0-9]{1,18}")
RECEIPT_NO_PREFIX = re.compile(r"^(NO[.:]?|#)\s*")

SORT_COLUMNS = (records.c.created_at, records.c.receipt_no)
NEWEST_FIRST = [column.desc() for column in SORT_COLUMNS]

IS_SALE = records.c.type == RecordType.SALE
IS_COUNTED_SALE = IS_SALE & ~records.c.is_opening & ~records.c.voided
TAB_CONDITIONS = {
    ReportTab.SALES: IS_SALE & ~records.c.is_opening,
    ReportTab.UNPAID: IS_OPEN_SALE,
    ReportTab.PAID: IS_SALE & ~IS_OPEN_SALE & ~records.c.voided,
    ReportTab.REPAYMENTS: records.c.type == RecordType.REPAYMENT,
    ReportTab.DEPOSITS: records.c.type == RecordType.DEPOSIT,
    ReportTab.CORRECTIONS: records.c.type.in_([RecordType.CREDIT_NOTE, RecordType.DEPOSIT_REFUND]),
}


def select_records(read: BusinessRead, *conditions: ColumnElement[bool]) -> RecordSelection:
    return select(records).where(records.c.business_id == read.business_id, *conditions)


def select_report_records(
    read: BusinessRead, tab: ReportTab, report_filter: ReportFilter
) -> RecordSelection:
    """Select the report's records with the amounts that its totals count."""
    is_in_range = build_date_condition(read, report_filter.from_date, report_filter.to_date)
    statement = select_records(read, TAB_CONDITIONS[tab], is_in_range)
    if report_filter.buyer:
        statement = statement.where(records.c.buyer_id == report_filter.buyer)
    if report_filter.clerk:
        statement = statement.where(records.c.created_by == report_filter.clerk)
    if report_filter.receipt_no:
        statement = statement.where(_build_receipt_no_condition(report_filter.receipt_no))
    if report_filter.truckload is None:
        return statement
    if tab is ReportTab.REPAYMENTS:
        return _restrict_repayments(read, statement, report_filter.truckload)
    return statement.where(records.c.truckload_id == report_filter.truckload)


def build_date_condition(
    read: BusinessRead, from_date: date | None, to_date: date | None
) -> ColumnElement[bool]:
    """Match the trading days from `from_date` to `to_date`, both inclusive."""
    conditions = []
    if from_date:
        start = get_trading_day_start(from_date, read.day_start_hour)
        conditions.append(records.c.created_at >= start)
    if to_date:
        end = get_trading_day_start(to_date + timedelta(days=1), read.day_start_hour)
        conditions.append(records.c.created_at < end)
    return and_(true(), *conditions)


def _build_receipt_no_condition(text: str) -> ColumnElement[bool]:
    number = RECEIPT_NO_PREFIX.sub("", unicodedata.normalize("NFKC", text).upper())
    if FINAL_RECEIPT_NO.fullmatch(number):
        return records.c.receipt_no == int(number)
    return func.upper(records.c.provisional_no) == number


def _restrict_repayments(
    read: BusinessRead, repayments: RecordSelection, truckload_id: UUID
) -> RecordSelection:
    """Keep the repayments that cover the truckload's sales, with only those allocations' sums."""
    allocated = (
        select(
            allocations.c.repayment_id,
            sum_integers(allocations.c.amount).label("amount"),
            sum_integers(allocations.c.write_off).label("write_off"),
            literal(0).label("excess_amount"),
        )
        .join(records, IS_ALLOCATED_SALE)
        .where(records.c.business_id == read.business_id, records.c.truckload_id == truckload_id)
        .group_by(allocations.c.repayment_id)
        .subquery()
    )
    columns = [allocated.c.get(column.name, column) for column in records.c]
    is_allocated = allocated.c.repayment_id == records.c.id
    return repayments.join_from(records, allocated, is_allocated).with_only_columns(*columns)
