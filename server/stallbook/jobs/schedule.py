"""When each background job runs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from stallbook.jobs.purge import purge_expired_credentials
from stallbook.jobs.reconcile import reconcile_balances
from stallbook.jobs.runner import JobRunner

# 22:00 in UTC+08:00, between two trading days.
RECONCILE_HOUR_UTC = 14


@asynccontextmanager
async def schedule_jobs(runner: JobRunner) -> AsyncIterator[AsyncIOScheduler]:
    # By default, APScheduler skips a job that starts more than one second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(runner.run_job, "cron", [purge_expired_credentials], name="purge", minute=30)
    scheduler.add_job(
        runner.run_job, "cron", [reconcile_balances], name="reconcile", hour=RECONCILE_HOUR_UTC
    )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown(wait=False)
        await runner.release_lock()
