"""The summary of one trading day."""

from collections import defaultdict
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import case, func, select

from stallbook.ledger.enums import RecordType
from stallbook.ledger.trading_days import get_trading_date, get_trading_day_start
from stallbook.models import members, records
from stallbook.records.queries import IS_OPEN_SALE
from stallbook.reports.filters import IS_COUNTED_SALE, build_date_condition, select_records
from stallbook.reports.products import load_product_sales
from stallbook.reports.schemas import ClerkTotals, DailySales, DailySummary, DebtAgeBucket
from stallbook.reports.sums import RecordGroup, load_record_groups, sum_integers
from stallbook.reports.totals import calculate_period_totals
from stallbook.transactions import BusinessRead, Caller, read_business

CHART_DAY_COUNT = 30
TOP_PRODUCT_COUNT = 10
DEBT_AGE_RANGES = [(0, 7), (8, 30), (31, 60), (61, None)]

# Always true, but it lets PostgreSQL read a time range from the index on (type, created_at).
HAS_ANY_TYPE = records.c.type.in_(list(RecordType))


async def get_daily_summary(caller: Caller, trading_date: date | None) -> DailySummary:
    """`trading_date` defaults to the current trading day."""
    async with read_business(caller) as read:
        today = get_trading_date(datetime.now(UTC), read.day_start_hour)
        trading_date = trading_date or today
        day_records = select_records(read, build_date_condition(read, trading_date, trading_date))
        groups = await load_record_groups(
            read, day_records.where(HAS_ANY_TYPE, ~records.c.is_opening)
        )
        products = await load_product_sales(read, day_records.where(IS_COUNTED_SALE))
        debt_by_age = await _load_debt_by_age(read, today)
        return DailySummary(
            date=trading_date,
            totals=calculate_period_totals(groups),
            clerks=await _build_clerk_totals(read, groups),
            daily_sales=await _load_daily_sales(read, trading_date),
            top_products=products[:TOP_PRODUCT_COUNT],
            debt_total=sum(bucket.amount for bucket in debt_by_age),
            debt_by_age=debt_by_age,
            version=read.business.version,
        )


async def _build_clerk_totals(read: BusinessRead, groups: list[RecordGroup]) -> list[ClerkTotals]:
    clerk_names = await _load_clerk_names(read)
    groups_by_clerk = defaultdict(list)
    for group in groups:
        groups_by_clerk[group.created_by].append(group)
    clerks = [
        ClerkTotals(
            user_id=user_id,
            display_name=clerk_names.get(user_id, ""),
            totals=calculate_period_totals(clerk_groups),
        )
        for user_id, clerk_groups in groups_by_clerk.items()
    ]
    return sorted(clerks, key=lambda clerk: (-clerk.totals.collected.total, clerk.display_name))


async def _load_clerk_names(read: BusinessRead) -> dict[UUID, str]:
    """Map user ids to display names, including those of removed members."""
    result = await read.connection.execute(
        select(members.c.user_id, members.c.display_name).where(
            members.c.business_id == read.business_id, members.c.user_id.is_not(None)
        )
    )
    return {row.user_id: row.display_name for row in result}


async def _load_daily_sales(read: BusinessRead, last_date: date) -> list[DailySales]:
    first_date = last_date - timedelta(days=CHART_DAY_COUNT - 1)
    start = get_trading_day_start(first_date, read.day_start_hour)
    is_in_range = build_date_condition(read, first_date, last_date)
    day_index = func.date_part("day", records.c.created_at - start).label("day_index")
    result = await read.connection.execute(
        select_records(read, IS_COUNTED_SALE, is_in_range)
        .with_only_columns(day_index, sum_integers(records.c.amount), func.count())
        .group_by(day_index)
    )
    days = [
        DailySales(date=first_date + timedelta(days=index), sales_total=0, sale_count=0)
        for index in range(CHART_DAY_COUNT)
    ]
    for index, sales_total, sale_count in result:
        days[int(index)].sales_total = sales_total
        days[int(index)].sale_count = sale_count
    return days


async def _load_debt_by_age(read: BusinessRead, today: date) -> list[DebtAgeBucket]:
    today_start = get_trading_day_start(today, read.day_start_hour)
    bounded_buckets = [
        (records.c.created_at >= today_start - timedelta(days=max_days), max_days)
        for _, max_days in DEBT_AGE_RANGES
        if max_days is not None
    ]
    bucket_max_days = case(*bounded_buckets, else_=None).label("max_days")
    result = await read.connection.execute(
        select_records(read, IS_OPEN_SALE)
        .with_only_columns(bucket_max_days, sum_integers(records.c.outstanding).label("amount"))
        .group_by(bucket_max_days)
    )
    amounts = {row.max_days: row.amount for row in result}
    return [
        DebtAgeBucket(min_days=min_days, max_days=max_days, amount=amounts.get(max_days, 0))
        for min_days, max_days in DEBT_AGE_RANGES
    ]
