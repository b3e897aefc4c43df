"""Seeds each demo business once, by replaying its trading days through the real services."""

import asyncio
from datetime import date, datetime, time, timedelta
from functools import partial
from random import Random
from uuid import UUID

import time_machine
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.demo import scenarios, trade, truckloads
from dev.demo.business import DemoBusiness, create_buyers, create_demo_business
from dev.demo.catalog import BUYER_PROFILES, PaymentHabit
from stallbook.database import create_database_engine
from stallbook.ledger.trading_days import CHINA_TIME_ZONE
from stallbook.models import businesses, metadata, review_items
from stallbook.spreadsheets.languages import Language

DAY_COUNT = 45
BUSINESS_IDS = {
    Language.ZH: UUID("de300000-0000-4000-8000-000000000001"),
    Language.EN: UUID("de300000-0000-4000-8000-000000000002"),
}


async def seed_demo_data(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        languages = [
            language
            for language, business_id in BUSINESS_IDS.items()
            if not await _is_seeded(engine, business_id)
        ]
        if languages:
            print("Seeding demo data. This happens once and takes about 25 s.", flush=True)
            await _seed_businesses(engine, languages)
    finally:
        await engine.dispose()


def choose_trading_times(random: Random, day: date, now: datetime, count: int) -> list[datetime]:
    """Return ascending times from 03:00 to 08:00, or earlier ones if that is not yet past."""
    midnight = datetime.combine(day, time(), CHINA_TIME_ZONE)
    end = min(timedelta(hours=8), now - midnight)
    start = timedelta(hours=3) if end > timedelta(hours=4) else timedelta()
    return sorted(midnight + start + (end - start) * random.random() for _ in range(count))


async def _is_seeded(engine: AsyncEngine, business_id: UUID) -> bool:
    """The review item is written last and is never deleted, so it marks a complete seed."""
    has_review_item = exists().where(review_items.c.business_id == business_id)
    async with engine.connect() as connection:
        return bool(await connection.scalar(select(has_review_item)))


async def _delete_business(engine: AsyncEngine, business_id: UUID) -> None:
    """Delete what an interrupted seed left."""
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            if "business_id" in table.c:
                await connection.execute(delete(table).where(table.c.business_id == business_id))
        await connection.execute(delete(businesses).where(businesses.c.id == business_id))


async def _seed_businesses(engine: AsyncEngine, languages: list[Language]) -> None:
    random = Random(7)
    now = datetime.now(CHINA_TIME_ZONE)
    created_at = now - timedelta(days=DAY_COUNT)
    # The services read the clock for audit events and settlements, so the clock itself is moved.
    with time_machine.travel(created_at) as clock:
        demos = [
            await _set_up_business(engine, language, created_at.date()) for language in languages
        ]
        for days_ago in reversed(range(DAY_COUNT)):
            day = now.date() - timedelta(days=days_ago)
            actions = _plan_day(random, day, days_ago)
            times = choose_trading_times(random, day, now, len(actions))
            for action, action_time in zip(actions, times, strict=True):
                clock.move_to(action_time)
                await asyncio.gather(*(action(demo) for demo in demos))
        for demo in demos:
            await scenarios.create_pending_review_item(demo)


async def _set_up_business(engine: AsyncEngine, language: Language, day: date) -> DemoBusiness:
    await _delete_business(engine, BUSINESS_IDS[language])
    demo = await create_demo_business(engine, BUSINESS_IDS[language], language)
    await create_buyers(demo, day)
    for supplier in truckloads.FIRST_DAY_SUPPLIERS:
        await truckloads.receive_truckload(demo, supplier, day)
    return demo


def _plan_day(random: Random, day: date, days_ago: int) -> list[scenarios.Action]:
    visitors = [
        profile for profile in BUYER_PROFILES if random.random() < profile.daily_sale_probability
    ]
    actions: list[scenarios.Action] = [trade.create_walk_in_sale] * random.randint(1, 3)
    for profile in visitors:
        actions.append(partial(trade.create_buyer_sale, profile=profile))
        if profile.habit is PaymentHabit.REPAYS_REGULARLY and random.random() < 0.3:
            actions.append(partial(trade.create_repayment, profile=profile))
    actions += scenarios.ACTIONS_BY_DAYS_AGO.get(days_ago, [])
    random.shuffle(actions)
    arrivals = [
        partial(truckloads.receive_truckload, supplier=supplier, arrived_on=day)
        for supplier in truckloads.list_arriving_suppliers(days_ago)
    ]
    return [*arrivals, *actions]
